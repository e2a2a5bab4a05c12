import { readdirSync } from 'node:fs';
import { collection } from '../../src/content/collection';
import { meanings } from '../../src/content/meanings';
import { findContentErrors } from './findContentErrors';

const validContent = {
  collection,
  meanings,
  bundledImagePaths: ['backdrops', 'stickers'].flatMap((directory) =>
    readdirSync(`assets/${directory}`).map((fileName) => `${directory}/${fileName}`),
  ),
  displayedCharacters: ['诗'],
  fontCharacters: new Set('诗岸'),
};

let content;

beforeEach(() => {
  content = structuredClone(validContent);
});

it('finds no error in the bundled content', () => {
  expect([...findContentErrors(content)]).toEqual([]);
});

it.each([
  ['line 2 "疑是地上霜" has 5 characters and 4 syllables', (poem) => poem.linePinyin[1].pop()],
  [
    'line 1 "床前明月光" has the invalid syllable "guang1"',
    (poem) => (poem.linePinyin[0][4] = 'guang1'),
  ],
  ['title "静夜思" has 3 characters and 2 syllables', (poem) => (poem.titlePinyin = 'jìng yè')],
  ['poet "李白" has 2 characters and 1 syllables', (poem) => (poem.poetPinyin = 'lǐbái')],
  ['linePinyin has 3 entries; expected 4', (poem) => poem.linePinyin.pop()],
  [
    'line 1 "床前明月光" differs from its punctuated text "窗前明月光，"',
    (poem) => (poem.punctuatedLines[0] = '窗前明月光，'),
  ],
  ['form is "seven_quatrain"; expected "five_quatrain"', (poem) => (poem.form = 'seven_quatrain')],
  ['level is "all"; expected "basic" or "advanced"', (poem) => (poem.level = 'all')],
  ['backdropId "desert" is not in backdrops', (poem) => (poem.backdropId = 'desert')],
  [
    'line "地上霜" has 0 possible distractors in its level; expected at least 3',
    (poem) => (poem.lines[1] = '地上霜'),
  ],
  ['meaning of line 4 has no en text', (_, meaning) => meaning.lines.pop()],
  ['notes has 1 entries; expected 2 to 4', (_, meaning) => meaning.notes.splice(1)],
])('names the poem in which %s', (expectedError, corruptPoem) => {
  corruptPoem(content.collection.poems[1], content.meanings.poems['jing-ye-si']);
  expect([...findContentErrors(content)]).toContain(`poem jing-ye-si (静夜思): ${expectedError}`);
});

it.each([
  ['poems has 44 entries; expected 45', () => content.collection.poems.pop()],
  ['sticker koi: order is 9; expected 3', () => (content.collection.stickers[2].order = 9)],
  [
    'assets/stickers/koi.webp is missing or is not imported in src/assets',
    () => (content.bundledImagePaths = []),
  ],
  [
    'the font subset lacks "龘"; run npm run generate:font',
    () => content.displayedCharacters.push('龘'),
  ],
])('reports that %s', (expectedError, corruptContent) => {
  corruptContent();
  expect([...findContentErrors(content)]).toContain(expectedError);
});
