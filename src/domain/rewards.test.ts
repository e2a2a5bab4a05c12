import { createPlayedRound } from '../../test/fakes/createPlayedRound';
import { applyAnswerToRewards } from './rewards';

const NO_REWARDS = { correctTotal: 0, stickerAwards: [] };
const [correctAnswer, incorrectAnswer] = createPlayedRound({
  correctCount: 1,
  incorrectCount: 1,
}).answers;

function applyCorrectAnswers(answerCount) {
  let rewards = NO_REWARDS;
  for (let index = 0; index < answerCount; index++)
    rewards = applyAnswerToRewards(rewards, correctAnswer, 'round-1');
  return rewards;
}

it.each([
  [4, 0],
  [5, 1],
  [59, 11],
  [60, 12],
  [70, 12],
])('%i correct answers earn %i stickers', (answerCount, expectedCount) => {
  expect(applyCorrectAnswers(answerCount).stickerAwards).toHaveLength(expectedCount);
});

it('keeps counting after the last sticker', () => {
  expect(applyCorrectAnswers(70).correctTotal).toBe(70);
});

it('ignores an incorrect answer', () => {
  expect(applyAnswerToRewards(NO_REWARDS, incorrectAnswer, 'round-1')).toBe(NO_REWARDS);
});
