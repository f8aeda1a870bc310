import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test, type Locator, type Page } from '@playwright/test';

import { getText } from '../../support/app';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

/** Returns the first screenshot that equals the one before it. */
async function takeStableScreenshot(page: Page) {
  let screenshot = await page.screenshot();
  await expect(async () => {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({ animations: 'disabled' });
    expect(screenshot.equals(previousScreenshot)).toBe(true);
  }).toPass({ intervals: [0], timeout: 15_000 });
  return screenshot;
}

/** Waits for `locator`, then writes screenshots/<project>/<area>-<name>.png. */
export async function captureWhenVisible(locator: Locator, name: string) {
  await expect(locator.last()).toBeVisible();
  const { project, file } = test.info();
  const directory = path.join(OUTPUT_DIRECTORY, project.name);
  const fileName = `${path.basename(file, '.screenshots.ts')}-${name}.png`;
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, fileName), await takeStableScreenshot(locator.page()));
}

export async function captureScreen(page: Page, name: string, expectedText: string | RegExp) {
  await captureWhenVisible(getText(page, expectedText), name);
}

/** Scrolls `expectedText` to the middle of the screen first. */
export async function captureScrolledScreen(page: Page, name: string, expectedText: string | RegExp) {
  await getText(page, expectedText)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name, expectedText);
}
