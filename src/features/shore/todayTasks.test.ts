import { applyPractice } from '../../domain/recitation';
import { getTodayTasks } from './todayTasks';

const TODAY = new Date(2027, 0, 10);
const PASSED_CHECK = { isPassed: true, missedLineIndexes: [] };

function createRecitation(dayOfMonth, checkResult = undefined) {
  const practisedAt = new Date(2027, 0, dayOfMonth, 12).toISOString();
  return applyPractice(undefined, { poemId: `poem-${dayOfMonth}`, practisedAt, checkResult });
}

it('offers only the latest poem that is being learned', () => {
  expect(getTodayTasks([createRecitation(3), createRecitation(5)], TODAY)).toEqual([
    { poemId: 'poem-5', kind: 'learning' },
  ]);
});

it('offers the three most overdue reviews', () => {
  const recitations = [8, 2, 6, 4].map((dayOfMonth) => createRecitation(dayOfMonth, PASSED_CHECK));
  expect(getTodayTasks(recitations, TODAY).map(({ poemId }) => poemId)).toEqual([
    'poem-2',
    'poem-4',
    'poem-6',
  ]);
});

it('offers no review before its due date', () => {
  expect(getTodayTasks([createRecitation(10, PASSED_CHECK)], TODAY)).toEqual([]);
});
