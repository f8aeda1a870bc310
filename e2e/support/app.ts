import { expect, type Locator, type Page } from '@playwright/test';

import type { RecordSet } from '@/test/testDatabase';

import { createAccount, readSmsCode } from './accounts';
import { API_PORT } from './environment';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Ignores the text of the screens and tabs that are mounted behind the current one. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *, [inert] *)'));
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** In a browser, expo-camera reports that it is ready before its video has a frame to capture. */
export async function takePhoto(page: Page) {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await getButton(page, 'Take photo').click();
}

export async function launchApp(page: Page) {
  await page.goto(`/?apiPort=${API_PORT}`);
}

/** Types the latest code sent to `phone`, once a code field is on the screen. */
export async function enterSmsCode(page: Page, phone: string) {
  await expect(getField(page, '6-digit code')).toBeVisible();
  await getField(page, '6-digit code').fill(await readSmsCode(phone));
}

/** Signs in to an existing account and waits for the Horses tab. */
export async function signIn(page: Page, phone: string) {
  await launchApp(page);
  await getField(page, 'Phone number').fill(phone);
  await getButton(page, 'Send code').click();
  await enterSmsCode(page, phone);
  await expect(page.getByRole('heading', { name: 'Horses', exact: true })).toBeVisible();
}

/** Creates an account that holds `records` and signs in to it. */
export async function signInWithRecords(page: Page, records: RecordSet = {}) {
  const account = await createAccount(records);
  await signIn(page, account.phone);
  return account;
}
