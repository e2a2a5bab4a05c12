import type { Phrase } from '../content/phrase';
import { selectRandomItem, type RandomSource } from './random';

/** In a line, the tone of these depends on the next syllable. Spoken alone, it does not. */
const ISOLATED_READINGS: Partial<Record<string, string>> = { 一: 'yī', 不: 'bù' };

function getSpokenReading({ text, pinyin }: Phrase): string {
  return ISOLATED_READINGS[text] ?? pinyin;
}

/** Homophones count as equal, because a child who cannot read chooses by sound. */
function areDistinguishable(first: Phrase, second: Phrase): boolean {
  return (
    first.text !== second.text &&
    first.pinyin !== second.pinyin &&
    getSpokenReading(first) !== getSpokenReading(second)
  );
}

/** Samples `count` of `candidates` that differ from `answers` and from each other. */
export function selectDistractors<Candidate extends Phrase>(
  candidates: Candidate[],
  answers: Phrase[],
  count: number,
  random: RandomSource,
): Candidate[] {
  const distractors: Candidate[] = [];
  while (distractors.length < count) {
    const usedPhrases = [...answers, ...distractors];
    const eligibleCandidates = candidates.filter((candidate) =>
      usedPhrases.every((usedPhrase) => areDistinguishable(candidate, usedPhrase)),
    );
    distractors.push(selectRandomItem(eligibleCandidates, random));
  }
  return distractors;
}
