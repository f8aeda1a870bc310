import { openTab } from '../support/app';
import { openHorse, pressButton } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

test('edit and record', async ({ page }) => {
  await signInToDemoAccount(page);
  await openHorse(page, 'Bijou');
  await openTab(page, 'Care');
  await pressButton(page, /^Eqvalan Duo/);
  await captureScreen(page, 'edit', 'Batch number');
  await pressButton(page, 'Delete care record');
  await captureScreen(page, 'edit-delete-dialog', 'Cancel');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await pressButton(page, 'Record care');
  await captureScreen(page, 'form', 'Save care');
  await pressButton(page, 'Save care');
  await captureScreen(page, 'form-error', /^Enter the vaccine/);
  await pressButton(page, 'Attach a prescription');
  await captureScreen(page, 'form-attach-sheet', 'Take a photo');
  await pressButton(page, 'Use a saved prescription');
  await page.getByRole('checkbox', { name: /1 page/ }).click();
  await captureScreen(page, 'form-saved-prescriptions', 'Saved prescriptions');
  await pressButton(page, 'Done');
  await page.getByRole('switch', { name: /^Schedule next/ }).click();
  await captureScrolledScreen(page, 'form-schedule-next', 'Schedule next');
  await pressButton(page, 'More details');
  await captureScrolledScreen(page, 'form-more-details', /^Withdrawal period/);
});
