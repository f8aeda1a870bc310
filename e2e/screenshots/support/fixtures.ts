import { simulateFontScale } from './fontScale';
import { test as base } from '../../support/fixtures';

export interface ScreenshotOptions {
  /** The simulated text size setting of the phone. */
  fontScale: number;
}

export const test = base.extend<ScreenshotOptions>({
  fontScale: [1, { option: true }],
  page: async ({ page, fontScale }, provideFixture) => {
    if (fontScale !== 1) await simulateFontScale(page, fontScale);
    await provideFixture(page);
  },
});
