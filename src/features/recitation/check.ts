import { getCharacterPhrases, type SpokenPhrase } from '../../content/phrase';
import type { Poem } from '../../content/types';
import { selectDistractors } from '../../domain/distractors';
import { shuffleItems, type RandomSource } from '../../domain/random';
import type { CheckResult } from '../../domain/recitation';

const DISTRACTORS_PER_LINE = 2;
const LINES_PER_ALLOWED_INCORRECT_TAP = 2;

type LineChoices = { text: string; choices: SpokenPhrase[] };

/** The last step of recitation: the child rebuilds each line from shuffled characters. */
export type RecitationCheck = {
  lines: LineChoices[];
  /** Equals `lines.length` once the check is complete. */
  lineIndex: number;
  /** The choices accepted for the current line. */
  usedChoiceIndexes: number[];
  /** The choices rejected for the current character. */
  rejectedChoiceIndexes: number[];
  /** One entry per wrong tap. */
  incorrectTapLineIndexes: number[];
};

function createLineChoices(poem: Poem, lineIndex: number, random: RandomSource): LineChoices {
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
    lines: poem.lines.map((_, lineIndex) => createLineChoices(poem, lineIndex, random)),
    lineIndex: 0,
    usedChoiceIndexes: [],
    rejectedChoiceIndexes: [],
    incorrectTapLineIndexes: [],
  };
}

/** Returns null while the check is incomplete. */
export function getCheckResult({
  lines,
  lineIndex,
  incorrectTapLineIndexes,
}: RecitationCheck): CheckResult | null {
  if (lineIndex < lines.length) return null;
  return {
    isPassed: incorrectTapLineIndexes.length <= lines.length / LINES_PER_ALLOWED_INCORRECT_TAP,
    missedLineIndexes: [...new Set(incorrectTapLineIndexes)],
  };
}

/**
 * Returns the index of the choice that a tap on `tappedIndex` uses, or -1 if the tap is incorrect.
 * A child who chooses by sound cannot tell 项 from 向, so a homophone selects the expected character.
 */
function findAcceptedIndex(
  { text, choices }: LineChoices,
  usedChoiceIndexes: number[],
  tappedIndex: number,
): number {
  const expectedCharacter = text[usedChoiceIndexes.length];
  const tappedChoice = choices[tappedIndex];
  if (tappedChoice.text === expectedCharacter) return tappedIndex;
  return choices.findIndex(
    (choice, index) =>
      choice.text === expectedCharacter &&
      choice.pinyin === tappedChoice.pinyin &&
      !usedChoiceIndexes.includes(index),
  );
}

/** A used or rejected choice changes nothing. Identical characters are interchangeable. */
export function chooseCharacter(check: RecitationCheck, choiceIndex: number): RecitationCheck {
  const { lineIndex, usedChoiceIndexes, rejectedChoiceIndexes } = check;
  const line = check.lines.at(lineIndex);
  if (!line || [...usedChoiceIndexes, ...rejectedChoiceIndexes].includes(choiceIndex)) return check;

  const acceptedIndex = findAcceptedIndex(line, usedChoiceIndexes, choiceIndex);
  if (acceptedIndex === -1) {
    return {
      ...check,
      rejectedChoiceIndexes: [...rejectedChoiceIndexes, choiceIndex],
      incorrectTapLineIndexes: [...check.incorrectTapLineIndexes, lineIndex],
    };
  }
  if (usedChoiceIndexes.length < line.text.length - 1) {
    return {
      ...check,
      usedChoiceIndexes: [...usedChoiceIndexes, acceptedIndex],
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
