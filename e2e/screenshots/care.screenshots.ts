import { openTab } from '../support/app';
import { chooseFromLibrary, openHorse, PHOTO_PATH, pressButton, selectRadio } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

test.beforeEach(({ page }) => signInToDemoAccount(page));

test('edit and record', async ({ page }) => {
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

test('group care with a new prescription', async ({ page }) => {
  await openTab(page, 'Places');
  await pressButton(page, /^River Meadow/);
  await pressButton(page, 'Care');
  await selectRadio(page, 'Deworming');
  await captureScreen(page, 'form-group', 'Mark as done in the planner');
  await pressButton(page, 'Attach a prescription');
  await chooseFromLibrary(page, PHOTO_PATH);
  await captureScrolledScreen(page, 'form-new-prescription', 'Add a page');
});
