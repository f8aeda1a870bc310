import type { Page } from '@playwright/test';

import { buildHorse } from '@/test/builders';

import { createPhoneNumber } from './support/accounts';
import {
  enterSmsCode,
  getButton,
  getField,
  getText,
  launchApp,
  openTab,
  signIn,
  signInWithRecords,
} from './support/app';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function openProfileSetup(page: Page, phone: string) {
  await getField(page, 'Phone number').fill(phone);
  await getButton(page, 'Send code').click();
  await enterSmsCode(page, phone);
  await getField(page, 'Name').fill('Les Tilleuls');
}

/** Returns the referral code. */
async function activateReferral(page: Page, phone: string) {
  await openTab(page, 'Settings');
  await getButton(page, 'Referral').click();
  await getButton(page, 'Activate').click();
  await enterSmsCode(page, phone);
  await expect(getButton(page, 'Share code')).toBeVisible();
  return getText(page, /^[A-Z\d]{8}$/).innerText();
}

async function deleteAccount(page: Page, phone: string) {
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Send code').click();
  await enterSmsCode(page, phone);
  await getButton(page, 'Delete my account').click();
  await expect(getText(page, 'Your account has been deleted')).toBeVisible();
}

test('acceptance 1: a Belgian number leads to Profile setup, then to an empty Places screen', async ({
  page,
}) => {
  const phone = createPhoneNumber();
  await launchApp(page);

  await getButton(page, /^Country/).click();
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('belg');
  await page.getByRole('radio', { name: 'Belgium' }).click();
  await getField(page, 'Phone number').fill(phone.replace('+32', '0'));
  await getButton(page, 'Send code').click();
  await enterSmsCode(page, phone);
  await expect(getText(page, 'Set up your profile')).toBeVisible();
  await getField(page, 'Name').fill('Les Tilleuls');
  await getButton(page, 'Continue').click();

  await expect(getText(page, 'Add your first holding place')).toBeVisible();
});

test('acceptance 10: verifying the code activates the referral and creates a notification', async ({
  page,
}) => {
  const { phone } = await signInWithRecords(page);

  const referralCode = await activateReferral(page, phone);

  await expect(getText(page, 'Active')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Notifications, 1 unread').click();
  await expect(getButton(page, /Your referral is active/)).toContainText(referralCode);
});

test('a sign-up with a referral code raises the referrer’s count', async ({ page, createDevice }) => {
  const { phone } = await signInWithRecords(page);
  const referralCode = await activateReferral(page, phone);
  const deviceB = await createDevice();
  await launchApp(deviceB);

  await openProfileSetup(deviceB, createPhoneNumber());
  await getField(deviceB, 'Referral code').fill(` ${referralCode.toLowerCase()} `);
  await getButton(deviceB, 'Continue').click();

  await expect(getText(page, '1 account')).toBeVisible();
});

test('a deleted account signs up again as an empty one, even on a device that held a queue', async ({
  page,
  createDevice,
}) => {
  const { phone } = await signInWithRecords(page, { horse: [buildHorse()] });
  const deviceB = await createDevice();
  await signIn(deviceB, phone);
  await deviceB.context().setOffline(true);
  await openTab(deviceB, 'Settings');
  await getButton(deviceB, /^Test Yard/).click();
  await getButton(deviceB, 'Save details').click();
  await expect(getText(deviceB, '1 pending change')).toBeVisible();

  await deleteAccount(page, phone);
  await deviceB.context().setOffline(false);
  await expect(getText(deviceB, 'Your account has been deleted')).toBeVisible();
  await openProfileSetup(deviceB, phone);
  await getButton(deviceB, 'Continue').click();
  await openTab(deviceB, 'Horses');

  await expect(getText(deviceB, 'No horses yet')).toBeVisible();
});

test('the app reopens with its records while the server is unreachable', async ({ page }) => {
  await signInWithRecords(page, { horse: [buildHorse({ name: 'Bijou' })] });
  await page.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));

  await launchApp(page);

  await expect(getText(page, 'Bijou')).toBeVisible();
});
