import { applyPractice } from '../../domain/recitation';
import { listPoemProgress } from './poemProgress';

const PASSED_CHECK = { isPassed: true, missedLineIndexes: [] };

const rows = listPoemProgress({
  readPoemIds: new Set(['yong-e', 'chu-sai', 'ma-shi']),
  recitations: new Map([
    [
      'chu-sai',
      applyPractice(undefined, {
        poemId: 'chu-sai',
        practisedAt: '2027-01-01T00:00:00Z',
        checkResult: PASSED_CHECK,
      }),
    ],
    ['ma-shi', applyPractice(undefined, { poemId: 'ma-shi', practisedAt: '2027-01-02T00:00:00Z' })],
  ]),
});

it.each([
  ['feng', 'new'],
  ['yong-e', 'read'],
  ['ma-shi', 'learning'],
  ['chu-sai', 'known'],
])('gives %s the status "%s"', (poemId, expectedStatus) => {
  expect(rows.find(({ poem }) => poem.id === poemId).status).toBe(expectedStatus);
});

it('lists the latest practised poems first', () => {
  expect(rows.slice(0, 2).map(({ poem }) => poem.id)).toEqual(['ma-shi', 'chu-sai']);
});

it('lists the other poems by grade', () => {
  const grades = rows.slice(2).map(({ poem }) => poem.textbookVolume[0]);
  expect(grades.join('')).toMatch(/^1+2+3+4+5+6+$/);
});
