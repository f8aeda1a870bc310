import path from 'node:path';

import { defineConfig } from '@playwright/test';

import rootConfig from '../../playwright.config';
import type { ScreenshotOptions } from './support/fixtures';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SMALL_VIEWPORT = { width: 320, height: 568 };

export default defineConfig<ScreenshotOptions>({
  ...rootConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  globalSetup: './support/globalSetup.ts',
  timeout: 240_000,
  expect: { timeout: 60_000 },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small-light', use: { colorScheme: 'light', viewport: SMALL_VIEWPORT } },
    { name: 'small-dark', use: { colorScheme: 'dark', viewport: SMALL_VIEWPORT } },
    { name: 'large-text', use: { colorScheme: 'light', fontScale: 2 } },
  ],
  webServer: [rootConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: path.join(ROOT_DIRECTORY, server.cwd ?? '') })),
});
