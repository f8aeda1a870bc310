import { expect, type Page, type Route } from '@playwright/test';

import { createAccount, createPhoneNumber } from '../support/accounts';
import { enterSmsCode, getField, launchApp, signInWithRecords } from '../support/app';
import { mockApiError, pressButton, searchFor } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { test } from './support/fixtures';

const MAX_CODE_ATTEMPTS = 5;

async function requestCode(page: Page, phone: string) {
  await getField(page, 'Phone number').fill(phone);
  await pressButton(page, 'Send code');
}

async function submitWrongCode(page: Page) {
  await getField(page, '6-digit code').fill('000000');
  await expect(getField(page, '6-digit code')).toBeEmpty();
}

test('sign-in and profile setup', async ({ page, context }) => {
  const phone = createPhoneNumber();
  await launchApp(page);
  await captureScreen(page, 'welcome', 'Send code');
  await pressButton(page, /^Country/);
  await captureScreen(page, 'country-picker', 'Choose a country');
  await searchFor(page, 'zzz');
  await captureScreen(page, 'country-no-results', 'No countries found');
  await pressButton(page, 'Dismiss');

  await requestCode(page, '12345');
  await captureScrolledScreen(page, 'welcome-invalid-number', /mobile number/);
  await context.setOffline(true);
  await requestCode(page, phone);
  await captureScreen(page, 'welcome-offline', 'Sign-in needs a connection');
  await context.setOffline(false);

  await pressButton(page, 'Send code');
  await pressButton(page, 'Hide banner');
  await captureScreen(page, 'code', '6-digit code');
  await submitWrongCode(page);
  await captureScreen(page, 'code-wrong', /wrong code/i);

  await enterSmsCode(page, phone);
  await captureScreen(page, 'profile-setup', 'Set up your profile');
  await getField(page, 'Name').fill('Les Tilleuls');
  await page.getByRole('textbox', { name: 'Referral code' }).fill('ZZZZZZZZ');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'profile-setup-error', /^That referral code/);
});

test('expired, resent and locked code', async ({ page }) => {
  await page.clock.install();
  await launchApp(page);
  await requestCode(page, createPhoneNumber());
  await pressButton(page, 'Hide banner');
  await page.clock.fastForward('05:00');
  await mockApiError(page, '**/auth/verify', 'code_expired');
  await submitWrongCode(page);
  await captureScreen(page, 'code-expired', /^Code expired/);

  await page.unroute('**/auth/verify');
  await pressButton(page, 'Resend code');
  await pressButton(page, 'Hide banner');
  await captureScreen(page, 'code-resent', 'New code sent');
  for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS; attempt += 1) await submitWrongCode(page);
  await captureScreen(page, 'code-locked', /^Too many tries/);
});

test('first sync', async ({ page, context }) => {
  const { phone } = await createAccount();
  const pullRoute = new Promise<Route>((resolve) => void page.route('**/sync/pull*', resolve));
  await launchApp(page);
  await requestCode(page, phone);
  await enterSmsCode(page, phone);
  await captureScreen(page, 'first-sync', 'Fetching your register');

  await (await pullRoute).abort();
  await captureScreen(page, 'first-sync-error', 'Retry');

  await context.setOffline(true);
  await captureScreen(page, 'first-sync-offline', 'Waiting for a connection');
});

test('expired session', async ({ page }) => {
  await signInWithRecords(page);
  await page.route('**/sync/pull*', (route) => route.continue({ headers: {} }));
  await page.reload();
  await captureScreen(page, 'session-expired', 'Please sign in again');
  await pressButton(page, 'Remove my data from this phone');
  await captureScreen(page, 'session-expired-remove-dialog', 'Remove your data?');
});
