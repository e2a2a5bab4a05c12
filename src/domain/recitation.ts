import { getStartOfDay } from './calendar';

/** The last interval repeats. */
const REVIEW_INTERVALS_IN_DAYS = [1, 2, 4, 7, 15, 30];

export type CheckResult = { isPassed: boolean; missedLineIndexes: number[] };

export type ReviewSchedule = { intervalIndex: number; intervalStartedAt: string };

export type Recitation = {
  poemId: string;
  practisedAt: string;
  lastCheck: CheckResult | null;
  /** Set by the first passed check and never removed. */
  schedule: ReviewSchedule | null;
};

type PassedRecitation = Recitation & { schedule: ReviewSchedule };

/** A move to another line or step of recitation, or a completed check when `checkResult` is set. */
export type Practice = { poemId: string; practisedAt: string; checkResult?: CheckResult };

export function isKnownByHeart(recitation: Recitation | undefined): recitation is PassedRecitation {
  return Boolean(recitation?.schedule);
}

export function getDueDate({ intervalIndex, intervalStartedAt }: ReviewSchedule): Date {
  return getStartOfDay(new Date(intervalStartedAt), REVIEW_INTERVALS_IN_DAYS[intervalIndex]);
}

export function isReviewDue(schedule: ReviewSchedule, date: Date): boolean {
  return getDueDate(schedule) <= date;
}

function getNextSchedule(
  schedule: ReviewSchedule | null,
  { practisedAt, checkResult }: Practice,
): ReviewSchedule | null {
  if (!checkResult) return schedule;

  const firstInterval = { intervalIndex: 0, intervalStartedAt: practisedAt };
  if (!schedule) return checkResult.isPassed ? firstInterval : null;
  if (!checkResult.isPassed) return firstInterval;
  if (!isReviewDue(schedule, new Date(practisedAt))) return schedule;

  const intervalIndex = Math.min(schedule.intervalIndex + 1, REVIEW_INTERVALS_IN_DAYS.length - 1);
  return { intervalIndex, intervalStartedAt: practisedAt };
}

export function applyPractice(previous: Recitation | undefined, practice: Practice): Recitation {
  return {
    poemId: practice.poemId,
    practisedAt: practice.practisedAt,
    lastCheck: practice.checkResult ?? previous?.lastCheck ?? null,
    schedule: getNextSchedule(previous?.schedule ?? null, practice),
  };
}

export type PoemStatus = 'new' | 'read' | 'learning' | 'known';

export function getPoemStatus(isRead: boolean, recitation: Recitation | undefined): PoemStatus {
  if (isKnownByHeart(recitation)) return 'known';
  if (recitation) return 'learning';
  return isRead ? 'read' : 'new';
}

export function sortByLatestPractice(recitations: Iterable<Recitation>): Recitation[] {
  return [...recitations].sort(
    (first, second) => Date.parse(second.practisedAt) - Date.parse(first.practisedAt),
  );
}
