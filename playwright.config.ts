import { defineConfig } from '@playwright/test';

import { PORTS } from './dev/config';
import { cityConfig } from './domain/cityConfig';
import { getLaunchOptions } from './e2e/support/chromium';

const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig({
  testDir: 'e2e',
  // The tests share one database.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    locale: 'fr-CH',
    timezoneId: cityConfig.timeZone,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: { viewport: REGULAR_PHONE } },
    ...[REGULAR_PHONE, SMALL_PHONE].map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testMatch: '*.screenshots.ts',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: {
    command: 'node --import tsx e2e/support/startServers.ts',
    port: PORTS.preview,
    // While `npm run dev` is running, the tests use its preview and its database.
    reuseExistingServer: !process.env.CI,
    timeout: 15 * 60_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 60_000 },
  },
});
