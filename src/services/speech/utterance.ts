import {
  getPoetPhrase,
  getPunctuatedLinePhrases,
  getTitlePhrase,
  type SpokenPhrase,
} from '../../content/phrase';
import type { Poem } from '../../content/types';

/** `highlightIndex` identifies the line or option that a screen highlights during `text`. */
type SpeechSegment = { text: string; highlightIndex: number | null };

/** The segments of one call to the speech engine. */
export type Utterance = SpeechSegment[];

/** Returns the highlight of the segment that contains `characterIndex` of the joined text. */
export function getHighlightIndex(utterance: Utterance, characterIndex: number): number | null {
  let segmentEndIndex = 0;
  for (const segment of utterance) {
    segmentEndIndex += segment.text.length;
    if (characterIndex < segmentEndIndex) return segment.highlightIndex;
  }
  return null;
}

/** Title, dynasty and poet, as a child announces a poem in class. */
export function createHeadingSegment(poem: Poem): SpeechSegment {
  const title = getTitlePhrase(poem).spokenText;
  const poet = getPoetPhrase(poem).spokenText;
  return { text: `${title}。${poem.dynasty}，${poet}。`, highlightIndex: null };
}

/** The punctuation at the end of each line makes the engine pause. */
export function createLineSegments(poem: Poem): SpeechSegment[] {
  return getPunctuatedLinePhrases(poem).map((line, lineIndex) => ({
    text: line.spokenText,
    highlightIndex: lineIndex,
  }));
}

export function createLineUtterance(poem: Poem, lineIndex: number): Utterance {
  return [createLineSegments(poem)[lineIndex]];
}

export function createPoemUtterance(poem: Poem): Utterance {
  return [createHeadingSegment(poem), ...createLineSegments(poem)];
}

/** One utterance per option, so that each is highlighted on engines that report no boundaries. */
export function createOptionUtterance(option: SpokenPhrase, optionIndex: number): Utterance {
  return [{ text: `${option.spokenText}。`, highlightIndex: optionIndex }];
}
