import type { Route } from '@playwright/test';

import { createAccount, createPhoneNumber } from '../support/accounts';
import { enterSmsCode, getField, launchApp, signInWithRecords } from '../support/app';
import { pressButton, searchFor } from './support/actions';
import { captureScreen } from './support/capture';
import { test } from './support/fixtures';

test('sign-in and profile setup', async ({ page, context }) => {
  const phone = createPhoneNumber();
  await launchApp(page);
  await captureScreen(page, 'welcome', 'Send code');
  await pressButton(page, /^Country/);
  await captureScreen(page, 'country-picker', 'Choose a country');
  await searchFor(page, 'zzz');
  await captureScreen(page, 'country-no-results', 'No countries found');
  await pressButton(page, 'Dismiss');

  await getField(page, 'Phone number').fill(phone);
  await context.setOffline(true);
  await pressButton(page, 'Send code');
  await captureScreen(page, 'welcome-offline', 'Sign-in needs a connection');
  await context.setOffline(false);

  await pressButton(page, 'Send code');
  await pressButton(page, 'Hide banner');
  await captureScreen(page, 'code', '6-digit code');
  await getField(page, '6-digit code').fill('000000');
  await captureScreen(page, 'code-wrong', /wrong code/i);

  await enterSmsCode(page, phone);
  await captureScreen(page, 'profile-setup', 'Set up your profile');
});

test('first sync', async ({ page, context }) => {
  const { phone } = await createAccount();
  const pullRoute = new Promise<Route>((resolve) => void page.route('**/sync/pull*', resolve));
  await launchApp(page);
  await getField(page, 'Phone number').fill(phone);
  await pressButton(page, 'Send code');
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
});
