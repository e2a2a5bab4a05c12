import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 8083);

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 120_000,
  fullyParallel: true,
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `expo serve dev/dist --port ${port}`,
    cwd: __dirname,
    port,
    reuseExistingServer: 'PREVIEW_PORT' in process.env,
  },
});
