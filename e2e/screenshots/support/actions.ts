import type { FileChooser, Page } from '@playwright/test';

import { getButton, getText } from '../../support/app';

export const PHOTO_PATH = 'server/dev/demo/pages/abscess.jpg';

/** A sheet or a dialog is last in the document, so its button takes precedence over the screen's. */
export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).last().click();
}

export async function selectRadio(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

export async function searchFor(page: Page, text: string) {
  await page.getByRole('searchbox').last().fill(text);
}

/** Searches first, because the virtualised list may not have mounted the row. */
export async function openHorse(page: Page, name: string) {
  await searchFor(page, name);
  await pressButton(page, new RegExp(`^${name}`));
}

export async function chooseFromLibrary(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(files);
}

/** The denial replaces the camera's library button, so a press before it can be lost. */
export async function waitForCameraDenial(page: Page) {
  await getText(page, 'Allow camera in Settings').waitFor();
}

/** A moving preview never gives a stable screenshot. */
export async function pauseCamera(page: Page) {
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
}

/** Answers each request to `url` with an error in the server's format. */
export async function mockApiError(page: Page, url: string, code: string) {
  await page.route(url, (route) => route.fulfill({ status: 400, json: { error: { code, message: code } } }));
}
