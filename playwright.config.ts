import { defineConfig } from '@playwright/test';

import { API_PORT_STORAGE_KEY } from './dev/api-port';
import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';
import { findChromium } from './scripts/find-chromium.mts';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  use: {
    baseURL: APP_URL,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: APP_URL,
          localStorage: [{ name: API_PORT_STORAGE_KEY, value: String(API_PORT) }],
        },
      ],
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  webServer: [
    {
      command: 'poetry -C server run python -m dev.temporary',
      url: `${API_URL}/health`,
      timeout: 120_000,
      // By default Playwright kills the server, which would leave its database behind.
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
      env: { PORT: String(API_PORT) },
    },
    {
      command: `expo start dev --port ${APP_PORT}`,
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
});
