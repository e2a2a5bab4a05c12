// Writes screenshots/<width>-<locale>/<state>.png for every state of every screen.
import { test } from '@playwright/test';
import { collection } from '../../src/content/collection';
import { PreviewDriver } from '../../test/e2e/PreviewDriver';
import { parentStates } from './parentStates';
import { poemStates } from './poemStates';
import { quizStates } from './quizStates';

const DEFAULT_DELAY_MS = 400;

async function openApp(
  driver: PreviewDriver,
  parameters: Record<string, string> = {},
): Promise<void> {
  const { insets } = test.info().project.metadata;
  await driver.openApp({ scenario: 'fresh', seed: '7', insets, ...parameters });
}

async function captureScreen(
  { page }: PreviewDriver,
  name: string,
  delayMs = DEFAULT_DELAY_MS,
): Promise<void> {
  await page.waitForTimeout(delayMs);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}

for (const [name, state] of Object.entries({ ...poemStates, ...quizStates, ...parentStates })) {
  test(name, async ({ page }, { project }) => {
    const driver = new PreviewDriver(page, project.metadata.locale);
    await openApp(driver, state.parameters);
    for (const runStep of state.steps ?? []) await runStep(driver);
    await captureScreen(driver, name, state.delayMs);
  });
}

test('all-poems', async ({ page }, { project }) => {
  test.slow();
  const driver = new PreviewDriver(page, project.metadata.locale);
  await openApp(driver);
  await driver.openPoem(collection.poems[0].id);
  for (const [index, poem] of collection.poems.entries()) {
    if (index > 0) await driver.getButton(driver.strings.reader.nextPoem).click();
    await driver.skipFadeIn();
    await captureScreen(driver, `poems/${poem.id}`);
  }
});
