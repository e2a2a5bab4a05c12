import type { Poem } from '../../src/content/types';

/** Keyed by `<line count>x<characters per line>`. Any other shape has the form `other`. */
const FORMS_BY_SHAPE: Partial<Record<string, string>> = {
  '4x5': 'five_quatrain',
  '4x7': 'seven_quatrain',
  '8x5': 'five_regulated',
  '8x7': 'seven_regulated',
};
const SYLLABLE_PATTERN = /^[a-zāáǎàēéěèīíǐìōóǒòūúǔùüǖǘǚǜ]+$/;

function removePunctuation(text: string): string {
  return text.replace(/\P{Script=Han}/gu, '');
}

export function* findPinyinErrors(
  field: string,
  text: string,
  syllables: string[],
): Generator<string> {
  const characterCount = removePunctuation(text).length;
  if (syllables.length !== characterCount) {
    yield `${field} "${text}" has ${characterCount} characters and ${syllables.length} syllables`;
  }
  for (const syllable of syllables) {
    if (!SYLLABLE_PATTERN.test(syllable))
      yield `${field} "${text}" has the invalid syllable "${syllable}"`;
  }
}

function* findLineErrors(poem: Poem): Generator<string> {
  if (poem.lines.length % 2 !== 0)
    yield `lines has ${poem.lines.length} entries; couplets need an even count`;
  for (const field of ['linePinyin', 'punctuatedLines'] as const) {
    if (poem[field].length !== poem.lines.length) {
      yield `${field} has ${poem[field].length} entries; expected ${poem.lines.length}`;
      return;
    }
  }
  for (const [lineIndex, line] of poem.lines.entries()) {
    const field = `line ${lineIndex + 1}`;
    const punctuatedLine = poem.punctuatedLines[lineIndex];
    yield* findPinyinErrors(field, line, poem.linePinyin[lineIndex]);
    if (removePunctuation(punctuatedLine) !== line) {
      yield `${field} "${line}" differs from its punctuated text "${punctuatedLine}"`;
    }
  }
}

function getExpectedForm({ lines }: Poem): string {
  const lineLengths = [...new Set(lines.map((line) => line.length))];
  return FORMS_BY_SHAPE[`${lines.length}x${lineLengths.join()}`] ?? 'other';
}

export function* findPoemErrors(poem: Poem): Generator<string> {
  yield* findPinyinErrors('title', poem.title, poem.titlePinyin.split(' '));
  yield* findPinyinErrors('poet', poem.poet, poem.poetPinyin.split(' '));
  yield* findPinyinErrors('dynasty', poem.dynasty, poem.dynastyPinyin.split(' '));
  yield* findLineErrors(poem);

  const expectedForm = getExpectedForm(poem);
  if (poem.form !== expectedForm) yield `form is "${poem.form}"; expected "${expectedForm}"`;
  if (!['basic', 'advanced'].includes(poem.level))
    yield `level is "${poem.level}"; expected "basic" or "advanced"`;
  if (!/^[1-6][ab]$/.test(poem.textbookVolume))
    yield `textbookVolume is "${poem.textbookVolume}"; expected "1a" to "6b"`;
}
