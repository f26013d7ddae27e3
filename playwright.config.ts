import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PREVIEW_URL } from './test/browser/chromium';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 1100, height: 900 },
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 30_000,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
  webServer: {
    command: 'npm run organizer && npm run serve:preview',
    url: PREVIEW_URL,
    timeout: 300_000,
  },
});
