import { expect, test } from '@playwright/test';
import { PreviewDriver } from './PreviewDriver';

test('a double tap on a mode card leaves the first question unanswered', async ({ page }) => {
  const driver = new PreviewDriver(page);
  await driver.openApp({ scenario: 'fresh' });
  await driver.tapButton('Play');

  // Explicit timestamps keep the two taps 100 ms apart on a machine of any speed.
  const { x, y } = await driver.getButton('Who wrote it').boundingBox();
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (const timestamp of [startSeconds, startSeconds + 0.1]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        timestamp,
        x: x + 60,
        y: y + 40,
        button: 'left',
        clickCount: 1,
      });
    }
    await expect(driver.getVisible('answer-option')).toHaveCount(4);
  }

  await expect(driver.getVisible('answer-option').first()).toBeEnabled();
});
