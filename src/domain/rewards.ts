import { collection } from '../content/collection';
import type { QuizAnswer } from './round';

export const CORRECT_ANSWERS_PER_STICKER = 5;

export type StickerAward = { stickerId: string; earnedAt: string; roundId: string };

/** `stickerAwards` is in the order earned. */
export type Rewards = { correctTotal: number; stickerAwards: StickerAward[] };

/** Counts a correct answer. Every fifth awards the next sticker, while any remain. */
export function applyAnswerToRewards(
  rewards: Rewards,
  answer: QuizAnswer,
  roundId: string,
): Rewards {
  if (!answer.isCorrect) return rewards;

  const correctTotal = rewards.correctTotal + 1;
  const sticker = collection.stickers.find(
    ({ order }) => order * CORRECT_ANSWERS_PER_STICKER === correctTotal,
  );
  if (!sticker) return { ...rewards, correctTotal };

  const award = { stickerId: sticker.id, earnedAt: answer.answeredAt, roundId };
  return { correctTotal, stickerAwards: [...rewards.stickerAwards, award] };
}
