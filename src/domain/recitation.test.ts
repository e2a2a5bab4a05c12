import { applyPractice, getDueDate, isReviewDue } from './recitation';

const DAY_MS = 24 * 60 * 60 * 1000;

function applyCheck(recitation, date, isPassed) {
  return applyPractice(recitation, {
    poemId: 'yong-e',
    practisedAt: date.toISOString(),
    checkResult: { isPassed, missedLineIndexes: [] },
  });
}

const firstPass = applyCheck(undefined, new Date(2027, 0, 4, 23, 59), true);
const secondPass = applyCheck(firstPass, new Date(2027, 0, 5), true);

it('schedules reviews after 1, 2, 4, 7, 15 and then every 30 days', () => {
  const intervals = [];
  let recitation;
  let date = new Date(2027, 0, 4);
  while (intervals.length < 7) {
    recitation = applyCheck(recitation, date, true);
    const dueDate = getDueDate(recitation.schedule);
    intervals.push(Math.round((dueDate - date) / DAY_MS));
    date = dueDate;
  }
  expect(intervals).toEqual([1, 2, 4, 7, 15, 30, 30]);
});

it('makes a review due at the next local midnight, not after 24 hours', () => {
  expect(isReviewDue(firstPass.schedule, new Date(2027, 0, 5, 0, 0))).toBe(true);
});

it('counts a 25-hour day at the end of daylight saving time as one day', () => {
  const { schedule } = applyCheck(undefined, new Date(2027, 10, 7, 0, 10), true);
  expect(getDueDate(schedule)).toEqual(new Date(2027, 10, 8));
});

it('keeps the schedule after an early pass', () => {
  expect(applyCheck(secondPass, new Date(2027, 0, 6), true).schedule).toEqual(secondPass.schedule);
});

it('restarts at one day after a failed review', () => {
  const { schedule } = applyCheck(secondPass, new Date(2027, 0, 7), false);
  expect(getDueDate(schedule)).toEqual(new Date(2027, 0, 8));
});

it('schedules nothing after a failed first check', () => {
  expect(applyCheck(undefined, new Date(2027, 0, 4), false).schedule).toBeNull();
});
