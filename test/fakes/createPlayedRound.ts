import { collection } from '../../src/content/collection';
import { createSeededRandom } from '../../src/domain/random';
import {
  advanceQuestion,
  answerQuestion,
  createRound,
  isCorrectOption,
  type ActiveRound,
} from '../../src/domain/round';
import { createQuestions } from '../../src/features/quiz/questions';

type Options = {
  /** Determines the ids and the questions. */
  seed?: number;
  correctCount?: number;
  incorrectCount?: number;
  playedAt?: string;
};

/** Returns a mixed round with `correctCount` correct answers, then `incorrectCount` incorrect. */
export function createPlayedRound({
  seed = 1,
  correctCount = 0,
  incorrectCount = 0,
  playedAt = '2027-01-01T12:00:00.000Z',
}: Options): ActiveRound {
  const id = `round-${seed}`;
  const questions = createQuestions('mixed', collection.poems, createSeededRandom(seed));
  let round = createRound({ id, mode: 'mixed', level: 'all', startedAt: playedAt, questions });

  for (const [index, question] of questions.slice(0, correctCount + incorrectCount).entries()) {
    const [distractor] = question.options.filter((option) => !isCorrectOption(question, option));
    const chosen = index < correctCount ? question.correct : distractor;
    round = advanceQuestion(
      answerQuestion(round, { id: `${id}-answer-${index}`, chosen, answeredAt: playedAt }),
    );
  }
  return round;
}
