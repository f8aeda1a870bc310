import { openTab } from '../support/app';
import { pressButton, selectRadio } from './support/actions';
import { captureScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

test('views, filters and export', async ({ page }) => {
  await signInToDemoAccount(page);
  await openTab(page, 'Register');
  await captureScreen(page, 'movements', /\d+ movements/);
  await pressButton(page, 'Export');
  await captureScreen(page, 'export-sheet', 'PDF document');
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
