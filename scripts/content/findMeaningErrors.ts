import {
  LOCALES,
  type LocalizedText,
  type Meanings,
  type Poem,
  type WordNote,
} from '../../src/content/types';
import { findPinyinErrors } from './findPoemErrors';

const MIN_NOTE_COUNT = 2;
const MAX_NOTE_COUNT = 4;

function* findMissingTranslations(
  field: string,
  text: LocalizedText | undefined,
): Generator<string> {
  for (const locale of LOCALES) {
    if (!text?.[locale]) yield `${field} has no ${locale} text`;
  }
}

function* findNoteErrors(poem: Poem, notes: WordNote[]): Generator<string> {
  if (notes.length < MIN_NOTE_COUNT || notes.length > MAX_NOTE_COUNT) {
    yield `notes has ${notes.length} entries; expected ${MIN_NOTE_COUNT} to ${MAX_NOTE_COUNT}`;
  }
  const poemText = [poem.title, ...poem.lines].join(' ');
  const poemPinyin = [poem.titlePinyin, ...poem.linePinyin.flat()].join(' ');
  for (const { word, pinyin, meaning } of notes) {
    yield* findPinyinErrors('note', word, pinyin.split(' '));
    yield* findMissingTranslations(`note "${word}"`, meaning);
    if (!poemText.includes(word) || !poemPinyin.includes(pinyin)) {
      yield `note "${word}" with pinyin "${pinyin}" does not occur in the poem`;
    }
  }
}

export function* findMeaningErrors(poem: Poem, meanings: Meanings): Generator<string> {
  yield* findMissingTranslations(`poet "${poem.poet}"`, meanings.poets[poem.poet]?.introduction);

  const meaning = meanings.poems[poem.id];
  if (!meaning) {
    yield 'meanings.json has no entry';
    return;
  }
  if (!meaning.englishTitle) yield 'englishTitle is empty';
  yield* findMissingTranslations('scene', meaning.scene);
  for (const lineIndex of poem.lines.keys()) {
    yield* findMissingTranslations(`meaning of line ${lineIndex + 1}`, meaning.lines[lineIndex]);
  }
  yield* findNoteErrors(poem, meaning.notes);
}
