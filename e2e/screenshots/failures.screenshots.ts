import type { Page } from '@playwright/test';

import { buildHorse, buildPlannedAct } from '@/test/builders';

import { getButton, getField, getText, openTab, signInWithRecords } from '../support/app';
import { openHorse, pressButton, searchFor } from './support/actions';
import { captureScreen, captureScrolledScreen, captureWhenVisible } from './support/capture';
import { test } from './support/fixtures';

const TABS = ['Horses', 'Places', 'Planner', 'Register', 'Settings'];

/** Runs in the browser. Once the tab bar is mounted, statements for the SQLite worker are dropped or invalid. */
function interceptStatements(fault: 'stall' | 'fail') {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    if (message.type === 'prepare' && document.querySelector('[role="tablist"]')) {
      if (fault === 'stall') return;
      message.data.source = 'INVALID STATEMENT';
    }
    postMessage.call(this, message);
  };
}

async function submitPlaceForm(page: Page, fault: 'stall' | 'fail') {
  await page.evaluate(interceptStatements, fault);
  await pressButton(page, 'Save place');
}

// These tests cause console errors on purpose, so the fixture that fails on them is replaced.
test.use({ problems: ({ page: _page }, provideFixture) => provideFixture([]) });

test.beforeEach(async ({ page }) => {
  const horse = buildHorse({ name: 'Bijou' });
  await signInWithRecords(page, { horse: [horse], plannedAct: [buildPlannedAct({ horseIds: [horse.id] })] });
});

test('loading', async ({ page }) => {
  await page.addInitScript(interceptStatements, 'stall' as const);
  await page.reload();
  for (const tab of TABS) {
    await openTab(page, tab);
    await captureScreen(page, `loading-${tab.toLowerCase()}`, tab);
  }
});

test('failed queries', async ({ page }) => {
  await page.addInitScript(interceptStatements, 'fail' as const);
  await page.reload();
  for (const tab of TABS) {
    await openTab(page, tab);
    await captureScreen(page, `error-${tab.toLowerCase()}`, 'Retry');
  }
});

test('failed database open', async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
  await page.reload();
  await captureScreen(page, 'error-database', 'Your register could not be opened');
});

test('loading detail', async ({ page }) => {
  await searchFor(page, 'Bijou');
  await page.evaluate(interceptStatements, 'stall' as const);
  await openHorse(page, 'Bijou');
  await captureWhenVisible(page.getByLabel('Loading'), 'loading-detail');
});

test('failed and loading list under a header', async ({ page }) => {
  await openTab(page, 'Planner');
  await getButton(page, 'Next month').waitFor();
  await page.evaluate(interceptStatements, 'fail' as const);
  await openTab(page, 'List');
  await captureScrolledScreen(page, 'error-list', 'Retry');
  await page.evaluate(interceptStatements, 'stall' as const);
  await pressButton(page, 'Retry');
  await captureWhenVisible(page.getByLabel('Loading'), 'loading-list');
});

test('failed and pending exports', async ({ page }) => {
  await openTab(page, 'Register');
  await pressButton(page, 'Export');
  await page.evaluate(() => localStorage.setItem('documents.failure', 'printTimeout'));
  await pressButton(page, /^PDF document/);
  await captureScreen(page, 'export-timeout', 'The PDF took too long');
  await page.evaluate(() => localStorage.setItem('documents.failure', 'diskFull'));
  await pressButton(page, 'Export as CSV');
  await captureScreen(page, 'export-disk-full', /storage is full/);
  await page.evaluate(interceptStatements, 'fail' as const);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'export-failed', 'Your records have not been changed.');
  await page.evaluate(interceptStatements, 'stall' as const);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'export-pending', 'Register');
});

test('failed action', async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Notifications.*Remind/);
  await getText(page, 'Notify me about').waitFor();
  await page.evaluate(interceptStatements, 'fail' as const);
  await page.getByRole('switch', { name: /^Reminders/ }).click();
  await captureScreen(page, 'action-failed', /try again/i);
  await pressButton(page, /^Default reminder/);
  await pressButton(page, 'Save');
  await captureWhenVisible(page.getByRole('alert'), 'sheet-save-failed');
});

test('failed and pending saves', async ({ page }) => {
  await openTab(page, 'Places');
  await pressButton(page, 'Add a place');
  await getField(page, 'Name').fill('Main Barn');
  await submitPlaceForm(page, 'fail');
  await captureScreen(page, 'save-failed', /try again/i);
  await submitPlaceForm(page, 'stall');
  await captureScreen(page, 'save-pending', 'Save place');
});

test('failed detail and crash', async ({ page }) => {
  await searchFor(page, 'Bijou');
  await page.evaluate(interceptStatements, 'fail' as const);
  await openHorse(page, 'Bijou');
  await captureScreen(page, 'error-detail', 'Retry');
  await pressButton(page, 'Back');

  // Searching calls `normalize` during a render.
  await page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));
  await searchFor(page, 'É');
  await captureScreen(page, 'crash', 'Restart');
});
