import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { LOCALES } from '../../src/content/types';

const DEVICES = [
  { viewport: { width: 320, height: 568 }, insets: '20,0' },
  { viewport: { width: 390, height: 844 }, insets: '47,34' },
  { viewport: { width: 820, height: 1180 }, insets: '24,20' },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  reporter: 'dot',
  workers: '100%',
  projects: DEVICES.flatMap(({ viewport, insets }) =>
    LOCALES.map((locale) => ({
      name: `${viewport.width}-${locale}`,
      metadata: { insets, locale },
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ),
});
