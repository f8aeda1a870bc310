import { getField, openTab, signInWithRecords } from '../support/app';
import { pressButton, selectRadio } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { test } from './support/fixtures';

test('an account without records', async ({ page }) => {
  await signInWithRecords(page);
  await openTab(page, 'Places');
  await captureScreen(page, 'places', 'Add your first holding place');
  await openTab(page, 'Planner');
  await captureScreen(page, 'planner', 'Nothing planned yet');
  await openTab(page, 'Register');
  await captureScreen(page, 'register', 'No movements yet');
  await pressButton(page, 'Notifications');
  await captureScreen(page, 'notifications', 'No notifications');
  await pressButton(page, 'Back');
  await openTab(page, 'Horses');
  await captureScreen(page, 'horses', 'No horses yet');

  await pressButton(page, 'Add a horse');
  await getField(page, 'Name').fill('Bijou');
  await selectRadio(page, 'Gelding');
  await pressButton(page, 'Save');
  await captureScrolledScreen(page, 'horse-movements', 'No movements yet');
  await openTab(page, 'Care');
  await captureScrolledScreen(page, 'horse-care', 'No care recorded yet');
  await openTab(page, 'Plan');
  await captureScrolledScreen(page, 'horse-plan', /^Nothing planned/);
  await openTab(page, 'Prescriptions');
  await captureScrolledScreen(page, 'horse-prescriptions', 'No prescriptions yet');
  await pressButton(page, 'Record entry');
  await captureScreen(page, 'movement-form', 'Add a place first');
});
