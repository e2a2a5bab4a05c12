import { applyAnswerToRewards, type Rewards, type StickerAward } from '../../domain/rewards';
import type { QuizAnswer } from '../../domain/round';
import type { SqlDatabase } from '../SqlDatabase';

export async function loadRewards(database: SqlDatabase): Promise<Rewards> {
  const counters = await database.getAllAsync<{ value: number }>(
    `SELECT value FROM counter WHERE key = 'correctTotal'`,
    [],
  );
  const stickerAwards = await database.getAllAsync<StickerAward>(
    `SELECT sticker_id AS stickerId, earned_at AS earnedAt, round_id AS roundId
     FROM sticker_award ORDER BY rowid`,
    [],
  );
  return { correctTotal: counters.at(0)?.value ?? 0, stickerAwards };
}

/** Must run inside the transaction that inserts `answer`. */
export async function updateRewards(
  database: SqlDatabase,
  answer: QuizAnswer,
  roundId: string,
): Promise<void> {
  const storedRewards = await loadRewards(database);
  const { correctTotal, stickerAwards } = applyAnswerToRewards(storedRewards, answer, roundId);

  await database.runAsync(`REPLACE INTO counter (key, value) VALUES ('correctTotal', ?)`, [
    correctTotal,
  ]);
  for (const award of stickerAwards.slice(storedRewards.stickerAwards.length)) {
    await database.runAsync(
      'INSERT INTO sticker_award (sticker_id, earned_at, round_id) VALUES (?, ?, ?)',
      [award.stickerId, award.earnedAt, award.roundId],
    );
  }
}
