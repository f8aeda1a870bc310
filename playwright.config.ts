import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, findChromium, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  webServer: [
    {
      command: 'npm run dev:temporary --prefix server',
      url: `${API_URL}/health`,
      env: { PORT: String(API_PORT), HOST: '127.0.0.1' },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npm run export && npx expo serve --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      url: PREVIEW_URL,
      env: { EXPO_OFFLINE: '1' },
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
