import type { Page } from '@playwright/test';

import { openTab } from '../support/app';
import { openHorse, pressButton } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

async function openPrescriptionsTab(page: Page) {
  await signInToDemoAccount(page);
  await openHorse(page, 'Éclair');
  await openTab(page, 'Prescriptions');
}

test('pages that are not downloaded', async ({ page }) => {
  await page.route('**/media/*', (route) => route.abort());
  await openPrescriptionsTab(page);
  await captureScrolledScreen(page, 'pending-list', /2 pages/);
  await pressButton(page, /2 pages/);
  await captureScreen(page, 'pending', 'Pending download');
  await pressButton(page, 'Page 1, Waiting');
  await captureScreen(page, 'pending-viewer', 'Not on this phone yet');
});

test('pages that another device has not uploaded', async ({ page }) => {
  await page.route('**/media/*', (route) => route.fulfill({ status: 404 }));
  await openPrescriptionsTab(page);
  await pressButton(page, /2 pages/);
  await captureScreen(page, 'not-on-server', /still on another phone/);
});
