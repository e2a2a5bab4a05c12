import { expect, test } from '@playwright/test';
import { PreviewDriver } from './PreviewDriver';

// The tests share one session on real SQLite, whose file only one page can open.
test.describe.configure({ mode: 'serial' });

const requestOrigins = new Set();
const pageErrors = [];
let page;
let driver;

test.beforeAll('read, recite, play a round and clear a mistake', async ({ browser }) => {
  page = await browser.newPage();
  page.context().on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  page.on('pageerror', (error) => pageErrors.push(error.message));
  driver = new PreviewDriver(page);

  await driver.openApp();
  await driver.openPoem('yong-e');
  await driver.tapButton('Recite');
  await driver.tapRadio('Test me');
  await driver.tapCharacters('鹅鹅鹅曲项向天歌白毛浮绿水红掌拨清波');
  await driver.tapButton('Done');
  await driver.tapButton('Back');

  await driver.startRound('mixed');
  await driver.finishRound(6);
  await driver.tapButton('Review mistakes');
  await expect(driver.getVisible('mistake-row')).toHaveCount(2);
  await driver.tapButton('Got it');
  await expect(driver.getVisible('mistake-row')).toHaveCount(1);
});

test.beforeEach('reload', () => driver.openApp());

test('keeps the star and the seal', async () => {
  await expect(driver.getButton('咏鹅, 唐·骆宾王, Read, Known by heart')).toBeVisible();
});

test('keeps the sticker', async () => {
  await driver.tapButton('Stickers');
  await expect(page.getByText('1/12')).toBeVisible();
});

test('keeps only the uncleared mistake', async () => {
  await driver.tapButton('Mistakes');
  await expect(driver.getVisible('mistake-row')).toHaveCount(1);
});

test('keeps the finished round', async () => {
  await driver.openSettings();
  await expect(page.getByLabel('Accuracy: 75%')).toBeVisible();
});

test('sends no request to another origin', ({ baseURL }) => {
  expect([...requestOrigins]).toEqual([baseURL]);
});

test('raises no uncaught error', () => {
  expect(pageErrors).toEqual([]);
});
