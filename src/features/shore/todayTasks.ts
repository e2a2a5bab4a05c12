import {
  getDueDate,
  isKnownByHeart,
  isReviewDue,
  sortByLatestPractice,
  type Recitation,
} from '../../domain/recitation';

const MAX_REVIEW_COUNT = 3;

export type TodayTask = { poemId: string; kind: 'learning' | 'review' };

/** Returns the poem most recently being learned, then the most overdue reviews. */
export function getTodayTasks(recitations: Recitation[], today: Date): TodayTask[] {
  const learningTasks = sortByLatestPractice(recitations)
    .filter((recitation) => !isKnownByHeart(recitation))
    .slice(0, 1)
    .map(({ poemId }): TodayTask => ({ poemId, kind: 'learning' }));

  const reviewTasks = recitations
    .filter(isKnownByHeart)
    .filter(({ schedule }) => isReviewDue(schedule, today))
    .sort(
      (first, second) =>
        getDueDate(first.schedule).getTime() - getDueDate(second.schedule).getTime(),
    )
    .slice(0, MAX_REVIEW_COUNT)
    .map(({ poemId }): TodayTask => ({ poemId, kind: 'review' }));

  return [...learningTasks, ...reviewTasks];
}
