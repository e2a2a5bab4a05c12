import { expect, test } from '@playwright/test';
import { QUESTION_TYPES } from '../../src/domain/round';
import { PreviewDriver } from './PreviewDriver';

test.use({ viewport: { width: 375, height: 667 } });

for (const type of QUESTION_TYPES) {
  test(`a ${type} question, its options and Next fit without scrolling`, async ({ page }) => {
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

test('the controls of every main screen are at least 48 points wide and high', async ({ page }) => {
  const driver = new PreviewDriver(page);
  await driver.openApp({ scenario: 'progress' });
  const tour = [
    'Review: 咏鹅',
    'Back',
    '咏鹅, 唐·骆宾王, Read, Known by heart',
    'Back',
    'Mistakes',
    'Back',
    'Stickers',
    'Back',
    'Settings',
    'Back',
    'Play',
    'Mixed',
  ];

  for (const buttonName of tour) {
    await driver.tapButton(buttonName);
    const controls = page.getByRole('button').or(page.getByRole('radio'));
    const smallControlNames = await controls.evaluateAll((elements) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 48)
        .map((element) => element.ariaLabel),
    );
    expect(smallControlNames).toEqual([]);
  }
});
