import { collection } from '../src/content/collection';
import { getStartOfDay } from '../src/domain/calendar';
import { QUESTIONS_PER_ROUND } from '../src/domain/round';
import type { ProgressRepository } from '../src/storage/ProgressRepository';
import { createMemoryRepository } from '../test/fakes/createMemoryRepository';
import { createPlayedRound } from '../test/fakes/createPlayedRound';

const PASSED_CHECK = { isPassed: true, missedLineIndexes: [] };
const FAILED_CHECK = { isPassed: false, missedLineIndexes: [1, 3] };

function getPastTimestamp(dayCount: number): string {
  return getStartOfDay(new Date(), -dayCount).toISOString();
}

/** Stores one finished round per entry of `correctCounts`, one a day, ending today. */
async function seedRounds(correctCounts: number[]): Promise<ProgressRepository> {
  const repository = createMemoryRepository();
  for (const [index, correctCount] of correctCounts.entries()) {
    const incorrectCount = QUESTIONS_PER_ROUND - correctCount;
    const playedAt = getPastTimestamp(correctCounts.length - 1 - index);
    await repository.saveRound(
      createPlayedRound({ seed: index, correctCount, incorrectCount, playedAt }),
    );
  }
  return repository;
}

/** The next correct answer earns a sticker; two reviews due; one poem being learned. */
export async function seedPartialProgress(): Promise<ProgressRepository> {
  const repository = await seedRounds([7, 7, 5]);
  for (const poem of collection.poems.filter((_, index) => index < 3 || index % 4 === 0)) {
    await repository.saveReadMark(poem.id, getPastTimestamp(3));
  }
  await repository.savePractice({
    poemId: 'yong-e',
    practisedAt: getPastTimestamp(2),
    checkResult: PASSED_CHECK,
  });
  await repository.savePractice({
    poemId: 'jing-ye-si',
    practisedAt: getPastTimestamp(1),
    checkResult: PASSED_CHECK,
  });
  await repository.savePractice({
    poemId: 'chun-xiao',
    practisedAt: getPastTimestamp(0),
    checkResult: FAILED_CHECK,
  });
  return repository;
}

export async function seedCompleteProgress(): Promise<ProgressRepository> {
  const repository = await seedRounds(Array(8).fill(QUESTIONS_PER_ROUND));
  for (const { id: poemId } of collection.poems) {
    await repository.saveReadMark(poemId, getPastTimestamp(0));
    await repository.savePractice({
      poemId,
      practisedAt: getPastTimestamp(0),
      checkResult: PASSED_CHECK,
    });
  }
  return repository;
}

/** 400 rounds with 2,000 mistakes. */
export function seedLargeHistory(): Promise<ProgressRepository> {
  return seedRounds(Array(400).fill(3));
}
