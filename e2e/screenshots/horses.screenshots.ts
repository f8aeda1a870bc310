import { getField, openTab, takePhoto } from '../support/app';
import { openHorse, pauseCamera, pressButton, searchFor, selectRadio } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

test.beforeEach(({ page }) => signInToDemoAccount(page));

test('list and detail', async ({ page }) => {
  await captureScreen(page, 'list', 'Apollo');
  await searchFor(page, 'zzz');
  await captureScreen(page, 'no-results', 'No horses found');

  await selectRadio(page, /^Main Barn/);
  await searchFor(page, 'Bijou');
  await captureScreen(page, 'filter-no-match', 'No match in this filter');
  await pressButton(page, 'Show all horses');

  await openHorse(page, 'Éclair');
  await captureScreen(page, 'detail', 'Entered River Meadow');
  await openTab(page, 'Care');
  await captureScrolledScreen(page, 'detail-care', 'Last vaccination');
  await openTab(page, 'Plan');
  await captureScrolledScreen(page, 'detail-plan', 'Flu booster');
  await openTab(page, 'Prescriptions');
  await captureScrolledScreen(page, 'detail-prescriptions', /2 pages/);
  await pressButton(page, 'More details');
  await captureScrolledScreen(page, 'detail-expanded', 'Birth date');
  await pressButton(page, 'Back');

  await searchFor(page, 'Sultan');
  await captureScreen(page, 'deceased-match', 'No living horse matches');
  await pressButton(page, 'Show deceased');
  await captureScreen(page, 'deceased-list', 'Deceased');
  await openHorse(page, 'Sultan');
  await captureScreen(page, 'deceased-detail', 'Kept in the register');
});

test('forms', async ({ page }) => {
  await pressButton(page, 'Add a horse');
  await captureScreen(page, 'form', 'New horse');
  await pressButton(page, 'Add a photo');
  await captureScreen(page, 'form-photo-sheet', 'Take a photo');
  await pressButton(page, 'Dismiss');
  await getField(page, 'Microchip').fill('250');
  await pressButton(page, 'Save');
  await captureScreen(page, 'form-errors', /15 digits/);
  await selectRadio(page, 'Main Barn');
  await captureScrolledScreen(page, 'form-first-entry', 'Reason');
  await pressButton(page, 'Close');
  await captureScreen(page, 'form-discard-dialog', 'Discard changes?');
  await pressButton(page, 'Discard');

  await openHorse(page, 'Éclair');
  await pressButton(page, 'Edit horse');
  await captureScreen(page, 'edit', 'Edit horse');
  await pressButton(page, 'Delete horse');
  await captureScreen(page, 'edit-delete-dialog', 'Cancel');
});

test('portrait', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await pressButton(page, 'Add a horse');
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Take a photo');
  await takePhoto(page);
  await pauseCamera(page);
  await captureScreen(page, 'form-camera', 'Done');
  await pressButton(page, 'Done');
  await pressButton(page, 'Change photo');
  await captureScreen(page, 'form-change-photo-sheet', 'Remove photo');
  await pressButton(page, 'Dismiss');

  await getField(page, 'Name').fill('Quartz');
  await selectRadio(page, 'Gelding');
  await pressButton(page, 'Save and add another');
  await captureScreen(page, 'form-add-another', /^Quartz/);
});
