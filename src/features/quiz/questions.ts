import { collection } from '../../content/collection';
import {
  BLANK,
  getCharacterPhrases,
  getLinePhrases,
  getLinePhraseWithBlank,
  getPoetPhrase,
  type SpokenPhrase,
} from '../../content/phrase';
import type { Poem } from '../../content/types';
import { selectDistractors } from '../../domain/distractors';
import {
  getRandomInteger,
  selectRandomItem,
  shuffleItems,
  type RandomSource,
} from '../../domain/random';
import {
  QUESTION_TYPES,
  QUESTIONS_PER_ROUND,
  type Question,
  type QuizMode,
} from '../../domain/round';

const OPTION_COUNT = 4;

type QuestionDraft = Pick<Question, 'prompt' | 'correct' | 'lineIndex'> & {
  distractorCandidates: SpokenPhrase[];
};

function createCoupletDraft(poem: Poem, otherPoems: Poem[], random: RandomSource): QuestionDraft {
  const lineIndex = 2 * getRandomInteger(0, poem.lines.length / 2 - 1, random);
  const [prompt, correct] = getLinePhrases(poem).slice(lineIndex);
  const distractorCandidates = otherPoems
    .flatMap((otherPoem) => getLinePhrases(otherPoem).filter((_, index) => index % 2 === 1))
    .filter((secondLine) => secondLine.text.length === correct.text.length);
  return { lineIndex, prompt, correct, distractorCandidates };
}

/** A character that its line repeats is never a blank, because the line would show the answer. */
function getBlankPositions(poem: Poem): { lineIndex: number; blankIndex: number }[] {
  return poem.lines.flatMap((line, lineIndex) =>
    [...line]
      .filter((character) => line.indexOf(character) === line.lastIndexOf(character))
      .map((character) => ({ lineIndex, blankIndex: line.indexOf(character) })),
  );
}

function createBlankDraft(poem: Poem, otherPoems: Poem[], random: RandomSource): QuestionDraft {
  const { lineIndex, blankIndex } = selectRandomItem(getBlankPositions(poem), random);
  const prompt = getLinePhraseWithBlank(poem, lineIndex, blankIndex);
  const correct = getCharacterPhrases(poem, lineIndex)[blankIndex];
  const distractorCandidates = otherPoems
    .flatMap((otherPoem) =>
      getCharacterPhrases(otherPoem, getRandomInteger(0, otherPoem.lines.length - 1, random)),
    )
    .filter((character) => !poem.variantLines.includes(prompt.text.replace(BLANK, character.text)));
  return { lineIndex, prompt, correct, distractorCandidates };
}

function createAuthorDraft(poem: Poem, otherPoems: Poem[], random: RandomSource): QuestionDraft {
  const linesWithoutPoet = poem.lines.filter((line) => !line.includes(poem.poet));
  const lineIndex = poem.lines.indexOf(selectRandomItem(linesWithoutPoet, random));
  const poolPoets = new Set([poem, ...otherPoems].map(({ poet }) => poet));
  const distractorPoems = poolPoets.size >= OPTION_COUNT ? otherPoems : collection.poems;
  return {
    lineIndex,
    prompt: getLinePhrases(poem)[lineIndex],
    correct: getPoetPhrase(poem),
    distractorCandidates: distractorPoems.map(getPoetPhrase),
  };
}

const draftFactories = {
  couplet: createCoupletDraft,
  blank: createBlankDraft,
  author: createAuthorDraft,
};

/** Creates the questions of one round. A poem repeats only when `pool` has fewer than eight. */
export function createQuestions(mode: QuizMode, pool: Poem[], random: RandomSource): Question[] {
  const poems = shuffleItems(pool, random);

  return Array.from({ length: QUESTIONS_PER_ROUND }, (_, questionIndex) => {
    const poem = poems[questionIndex % poems.length];
    const otherPoems = pool.filter((otherPoem) => otherPoem !== poem);
    const type = mode === 'mixed' ? QUESTION_TYPES[questionIndex % QUESTION_TYPES.length] : mode;

    const { distractorCandidates, ...draft } = draftFactories[type](poem, otherPoems, random);
    const distractors = selectDistractors(
      distractorCandidates,
      [draft.correct],
      OPTION_COUNT - 1,
      random,
    );
    const options = shuffleItems([draft.correct, ...distractors], random);
    return { ...draft, type, poemId: poem.id, options };
  });
}
