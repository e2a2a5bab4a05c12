import { breakAtPunctuation } from './breakAtPunctuation';

it.each([
  ['keeps text that fits', 9, '天亮了，鸟儿叫了。'],
  ['breaks longer text after its comma', 8, '天亮了，\n鸟儿叫了。'],
  ['keeps text whose second part would not fit', 4, '天亮了，鸟儿叫了。'],
])('%s', (_, rowLength, expectedText) => {
  expect(breakAtPunctuation('天亮了，鸟儿叫了。', rowLength)).toBe(expectedText);
});
