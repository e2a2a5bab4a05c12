import type { Poem } from './types';

/** Chinese text with its reading. `pinyin` has one space-separated syllable per Han character. */
export type Phrase = { text: string; pinyin: string };

/** `spokenText` is `text` after the speech substitutions of its poem. */
export type SpokenPhrase = Phrase & { spokenText: string };

/** One character with its syllable and the punctuation that must stay on its row. */
export type PhraseCell = { prefix: string; character: string; syllable: string; suffix: string };

/** Marks the missing character of a question. It occupies a cell and has no syllable. */
export const BLANK = '＿';

const CELL_PATTERN = /(（?)([\u4e00-\u9fff＿])([^\u4e00-\u9fff＿（]*)/g;

export function splitIntoCells({ text, pinyin }: Phrase): PhraseCell[] {
  const syllables = pinyin.split(' ');
  let syllableIndex = 0;
  return Array.from(text.matchAll(CELL_PATTERN), ([, prefix, character, suffix]) => {
    const syllable = character === BLANK ? '' : syllables[syllableIndex++];
    return { prefix, character, syllable, suffix };
  });
}

/** Replaces the blank with 什么 ("what"), for the speech engine and screen readers. */
export function verbalizeBlank(text: string): string {
  return text.replace(BLANK, '什么');
}

function createSpokenPhrase(poem: Poem, text: string, pinyin: string): SpokenPhrase {
  const spokenCharacters = [...text].map(
    (character) => poem.speechSubstitutions[character] ?? character,
  );
  return { text, pinyin, spokenText: verbalizeBlank(spokenCharacters.join('')) };
}

export function getTitlePhrase(poem: Poem): SpokenPhrase {
  return createSpokenPhrase(poem, poem.title, poem.titlePinyin);
}

export function getPoetPhrase(poem: Poem): SpokenPhrase {
  return createSpokenPhrase(poem, poem.poet, poem.poetPinyin);
}

export function getBylinePhrase(poem: Poem): Phrase {
  return {
    text: `${poem.dynasty}·${poem.poet}`,
    pinyin: `${poem.dynastyPinyin} ${poem.poetPinyin}`,
  };
}

export function getLinePhrases(poem: Poem): SpokenPhrase[] {
  return poem.lines.map((line, lineIndex) =>
    createSpokenPhrase(poem, line, poem.linePinyin[lineIndex].join(' ')),
  );
}

export function getPunctuatedLinePhrases(poem: Poem): SpokenPhrase[] {
  return getLinePhrases({ ...poem, lines: poem.punctuatedLines });
}

/** Returns each character of a line with the reading that it has in that line. */
export function getCharacterPhrases(poem: Poem, lineIndex: number): SpokenPhrase[] {
  return [...poem.lines[lineIndex]].map((character, characterIndex) =>
    createSpokenPhrase(poem, character, poem.linePinyin[lineIndex][characterIndex]),
  );
}

export function getLinePhraseWithBlank(
  poem: Poem,
  lineIndex: number,
  blankIndex: number,
): SpokenPhrase {
  const line = poem.lines[lineIndex];
  const text = line.slice(0, blankIndex) + BLANK + line.slice(blankIndex + 1);
  const syllables = poem.linePinyin[lineIndex].filter((_, index) => index !== blankIndex);
  return createSpokenPhrase(poem, text, syllables.join(' '));
}
