import { openTab } from '../support/app';
import { pressButton, selectRadio } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

test.beforeEach(({ page }) => signInToDemoAccount(page));

test('views, filters and export', async ({ page }) => {
  await openTab(page, 'Register');
  await captureScreen(page, 'movements', /\d+ movements/);
  await pressButton(page, 'Export');
  await captureScreen(page, 'export-sheet', 'PDF document');
  await pressButton(page, /^PDF document/);
  await captureScreen(page, 'export-share', 'Print or save as PDF');
  await pressButton(page, 'Dismiss');
  await openTab(page, 'Present on a date');
  await captureScreen(page, 'presence', /^Since/);

  await openTab(page, 'Movements');
  await pressButton(page, /^Place:/);
  await captureScreen(page, 'filter-place', /^Archived/);
  await selectRadio(page, /^Old Orchard/);
  await pressButton(page, /^Dates:/);
  await captureScreen(page, 'filter-dates', 'Show these dates');
  await selectRadio(page, 'This year');
  await captureScreen(page, 'no-results', 'No movements found');
});

test('export without a keeper number', async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Les Tilleuls/);
  await page.getByRole('textbox', { name: 'Keeper number' }).clear();
  await pressButton(page, 'Save details');
  await openTab(page, 'Register');
  await pressButton(page, 'Export');
  await captureScrolledScreen(page, 'export-no-keeper-number', 'No keeper number');
});
