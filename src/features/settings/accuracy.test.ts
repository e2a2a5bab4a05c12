import { formatAccuracy } from './accuracy';

it.each([
  { roundCount: 0, correctCount: 0, expected: '—' },
  { roundCount: 1, correctCount: 0, expected: '0%' },
  { roundCount: 3, correctCount: 8, expected: '33%' },
  { roundCount: 1, correctCount: 1, expected: '13%' },
  { roundCount: 25, correctCount: 29, expected: '15%' },
])(
  'formats $correctCount correct answers in $roundCount rounds as $expected',
  ({ expected, ...totals }) => {
    expect(formatAccuracy(totals)).toBe(expected);
  },
);
