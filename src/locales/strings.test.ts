import { selectLocale, stringsByLocale } from './strings';

it.each([
  ['zh', 'zh-CN'],
  ['en', 'en'],
  ['fr', 'en'],
  [null, 'en'],
])('maps the device language %s to %s', (languageCode, expectedLocale) => {
  expect(selectLocale(languageCode)).toBe(expectedLocale);
});

it.each([
  ['en', 'Jan 4, 2027'],
  ['zh-CN', '2027年1月4日'],
])('formats a stored UTC time as the local date in %s', (locale, expectedText) => {
  expect(stringsByLocale[locale].common.formatDate(new Date('2027-01-05T02:00:00Z'))).toBe(
    expectedText,
  );
});
