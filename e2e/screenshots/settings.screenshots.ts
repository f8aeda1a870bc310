import { buildHorse } from '@/test/builders';

import { enterSmsCode, getButton, getField, openTab, signInWithRecords } from '../support/app';
import { mockApiError, openHorse, pressButton } from './support/actions';
import { captureScreen, captureWhenVisible } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

const FAILURE_COUNT_TO_NOTIFY = 5;

test('overview and account', async ({ page }) => {
  await signInToDemoAccount(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'overview', 'Les Tilleuls');
  await pressButton(page, /^Les Tilleuls/);
  await captureScreen(page, 'account-details', 'Save details');
  await pressButton(page, 'Close');
  await pressButton(page, /^Referral/);
  await captureScreen(page, 'referral-active', 'Share code');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-dialog', 'Sign out?');
});

test('referral activation and account deletion', async ({ page, context }) => {
  const { phone } = await signInWithRecords(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Referral/);
  await captureScreen(page, 'referral-inactive', 'Not active');
  await context.setOffline(true);
  await captureScreen(page, 'referral-offline', /needs a connection/);
  await context.setOffline(false);
  await mockApiError(page, '**/auth/code', 'sms_unavailable');
  await pressButton(page, 'Activate');
  await captureScreen(page, 'referral-error', /^We couldn’t send/);
  await page.unroute('**/auth/code');
  await pressButton(page, 'Activate');
  await pressButton(page, 'Hide banner');
  await captureScreen(page, 'referral-code', '6-digit code');
  await enterSmsCode(page, phone);
  await getButton(page, 'Share code').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Notifications, 1 unread');
  await captureScreen(page, 'referral-notification', 'Mark all as read');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account', 'Keep a copy first');
  await pressButton(page, 'Send code');
  await pressButton(page, 'Hide banner');
  await enterSmsCode(page, phone);
  await captureScreen(page, 'delete-account-code', 'Delete my account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-done', 'Your account has been deleted');
});

test('pending and rejected changes', async ({ page, context }) => {
  await signInWithRecords(page, { horse: [buildHorse({ name: 'Bijou' })] });
  await context.setOffline(true);
  await openHorse(page, 'Bijou');
  await pressButton(page, 'Edit horse');
  await getField(page, 'Colour').fill('Grey');
  await pressButton(page, /^Save/);
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await captureScreen(page, 'sync-pending', '1 pending change');
  await pressButton(page, 'Sync now');
  await captureScreen(page, 'sync-offline', /^You’re offline/);
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-pending-dialog', 'Stay signed in');
  await pressButton(page, 'Stay signed in');

  // The server rejects a horse whose name is empty.
  await page.route('**/sync/push', (route) =>
    route.continue({ postData: route.request().postData()?.replace('Bijou', '') }),
  );
  await context.setOffline(false);
  await captureScreen(page, 'sync-rejected', '1 rejected change');
  await pressButton(page, /^1 rejected change/);
  await captureScreen(page, 'sync-rejected-list', 'Open and fix');
  await page.unroute('**/sync/push');
  await pressButton(page, 'Send again');
  await captureScreen(page, 'sync-rejected-empty', 'Nothing to fix');
});

test('unreachable server', async ({ page }) => {
  await signInToDemoAccount(page);
  await openTab(page, 'Settings');
  await page.route('**/sync/pull*', (route) => route.abort());
  await pressButton(page, 'Sync now');
  await captureScreen(page, 'sync-failed', /^The last sync failed/);
  for (let attempt = 0; attempt < FAILURE_COUNT_TO_NOTIFY; attempt += 1) await pressButton(page, 'Sync now');
  await pressButton(page, /^Notifications.*unread/);
  await captureScreen(page, 'sync-problem-notification', 'Sync problem');
  await pressButton(page, 'Back');

  await page.route('**/sync/pull*', () => undefined);
  await pressButton(page, 'Sync now');
  await captureWhenVisible(getButton(page, 'Syncing…'), 'sync-in-progress');
});

test('referral that has not been pulled', async ({ page }) => {
  await page.route('**/sync/pull*', async (route) => {
    const response = await route.fetch();
    const body: { records: { entity: string }[] } = await response.json();
    const records = body.records.filter(({ entity }) => entity !== 'referral');
    await route.fulfill({ response, json: { ...body, records } });
  });
  await signInWithRecords(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Referral/);
  await captureScreen(page, 'referral-missing', 'No referral code yet');
});
