import { getCharacterPhrases, type SpokenPhrase } from '../../content/phrase';
import type { Poem } from '../../content/types';
import { selectDistractors } from '../../domain/distractors';
import { shuffleItems, type RandomSource } from '../../domain/random';
import type { CheckResult } from '../../domain/recitation';

const DISTRACTORS_PER_LINE = 2;
const LINES_PER_ALLOWED_WRONG_TAP = 2;

type LinePuzzle = { text: string; choices: SpokenPhrase[] };

/** The last step of recitation: the child rebuilds each line from shuffled characters. */
export type RecitationCheck = {
  lines: LinePuzzle[];
  /** Equals `lines.length` once the check is complete. */
  lineIndex: number;
  /** The choices accepted for the current line. */
  usedChoiceIndexes: number[];
  /** The choices rejected for the current character. */
  rejectedChoiceIndexes: number[];
  /** One entry per wrong tap. */
  wrongTapLineIndexes: number[];
};

function createLinePuzzle(poem: Poem, lineIndex: number, random: RandomSource): LinePuzzle {
  const characters = getCharacterPhrases(poem, lineIndex);
  const poemCharacters = poem.lines.flatMap((_, index) => getCharacterPhrases(poem, index));
  const distractors = selectDistractors(poemCharacters, characters, DISTRACTORS_PER_LINE, random);
  return {
    text: poem.lines[lineIndex],
    choices: shuffleItems([...characters, ...distractors], random),
  };
}

export function createCheck(poem: Poem, random: RandomSource): RecitationCheck {
  return {
    lines: poem.lines.map((_, lineIndex) => createLinePuzzle(poem, lineIndex, random)),
    lineIndex: 0,
    usedChoiceIndexes: [],
    rejectedChoiceIndexes: [],
    wrongTapLineIndexes: [],
  };
}

/** Returns null while the check is incomplete. */
export function getCheckResult({
  lines,
  lineIndex,
  wrongTapLineIndexes,
}: RecitationCheck): CheckResult | null {
  if (lineIndex < lines.length) return null;
  return {
    isPassed: wrongTapLineIndexes.length <= lines.length / LINES_PER_ALLOWED_WRONG_TAP,
    missedLineIndexes: [...new Set(wrongTapLineIndexes)],
  };
}

/** A used or rejected choice changes nothing. Identical characters are interchangeable. */
export function chooseCharacter(check: RecitationCheck, choiceIndex: number): RecitationCheck {
  const { lineIndex, usedChoiceIndexes, rejectedChoiceIndexes } = check;
  const line = check.lines.at(lineIndex);
  if (!line || [...usedChoiceIndexes, ...rejectedChoiceIndexes].includes(choiceIndex)) return check;

  const characterIndex = usedChoiceIndexes.length;
  if (line.choices[choiceIndex].text !== line.text[characterIndex]) {
    return {
      ...check,
      rejectedChoiceIndexes: [...rejectedChoiceIndexes, choiceIndex],
      wrongTapLineIndexes: [...check.wrongTapLineIndexes, lineIndex],
    };
  }
  if (characterIndex < line.text.length - 1) {
    return {
      ...check,
      usedChoiceIndexes: [...usedChoiceIndexes, choiceIndex],
      rejectedChoiceIndexes: [],
    };
  }
  return { ...check, lineIndex: lineIndex + 1, usedChoiceIndexes: [], rejectedChoiceIndexes: [] };
}

/** Returns the part of the line at `lineIndex` that the child has rebuilt. */
export function getRebuiltText(check: RecitationCheck, lineIndex: number): string {
  const { text } = check.lines[lineIndex];
  if (lineIndex === check.lineIndex) return text.slice(0, check.usedChoiceIndexes.length);
  return lineIndex < check.lineIndex ? text : '';
}
