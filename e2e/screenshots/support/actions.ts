import type { Page } from '@playwright/test';

import { getButton } from '../../support/app';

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
