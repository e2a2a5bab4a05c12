import { expect, test } from '@playwright/test';
import { QUESTION_TYPES } from '../../src/domain/round';
import { PreviewDriver } from './PreviewDriver';

test.use({ viewport: { width: 375, height: 667 } });

for (const type of QUESTION_TYPES) {
  test(`the ${type} question, its options and Next fit without scrolling`, async ({ page }) => {
    const driver = new PreviewDriver(page);
    await driver.openApp({ scenario: 'write-failure', insets: '20,0', seed: '7' });
    await driver.startRound(type);
    await driver.answerQuestion(false);

    const options = await driver.getVisible('answer-option').all();
    for (const element of [
      driver.getVisible('question-prompt'),
      ...options,
      driver.getButton('Next'),
    ]) {
      await expect(element).toBeInViewport({ ratio: 0.99 });
    }
  });
}

test('Next lies below every option of the following question', async ({ page }) => {
  const driver = new PreviewDriver(page);
  await driver.openApp({ scenario: 'fresh', insets: '20,0' });
  await driver.startRound('couplet');
  await driver.answerQuestion(true);
  const nextButton = await driver.getButton('Next').boundingBox();
  await driver.tapButton('Next');

  const lastOption = await driver.getVisible('answer-option').last().boundingBox();
  expect(lastOption.y + lastOption.height).toBeLessThan(nextButton.y);
});

const BUTTON_PATHS_BY_SCREEN = {
  Shore: [],
  Reader: ['咏鹅, 唐·骆宾王, Read, Known by heart'],
  Recite: ['Review: 咏鹅'],
  Quiz: ['Play', 'Mixed'],
  Mistakes: ['Mistakes'],
  Stickers: ['Stickers'],
  'Parent Gate': ['Settings'],
};

for (const [screenName, buttonNames] of Object.entries(BUTTON_PATHS_BY_SCREEN)) {
  test(`every control of ${screenName} is at least 48 points wide and high`, async ({ page }) => {
    const driver = new PreviewDriver(page);
    await driver.openApp({ scenario: 'progress' });
    for (const buttonName of buttonNames) await driver.tapButton(buttonName);

    const controls = page.getByRole('button').or(page.getByRole('radio'));
    const smallControlNames = await controls.evaluateAll((elements) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 48)
        .map((element) => element.ariaLabel),
    );
    expect(smallControlNames).toEqual([]);
  });
}
