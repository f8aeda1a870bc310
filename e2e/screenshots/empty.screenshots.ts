import { buildHorse, buildMovement, buildPlace } from '@/test/builders';

import { getField, openTab, signInWithRecords } from '../support/app';
import {
  chooseFromLibrary,
  PHOTO_PATH,
  pressButton,
  selectRadio,
  waitForCameraDenial,
} from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { test } from './support/fixtures';

test('an account without records', async ({ page }) => {
  await signInWithRecords(page);
  await openTab(page, 'Places');
  await captureScreen(page, 'places', 'Add your first holding place');
  await openTab(page, 'Planner');
  await captureScreen(page, 'planner', 'Nothing planned yet');
  await pressButton(page, 'Plan an act');
  await pressButton(page, /^Horses:/);
  await captureScreen(page, 'picker-horses', 'Add one in the Horses tab first.');
  await pressButton(page, 'Done');
  await pressButton(page, 'Close');
  await openTab(page, 'Register');
  await captureScreen(page, 'register', 'No movements yet');
  await openTab(page, 'Present on a date');
  await captureScreen(page, 'register-presence', 'No horses present');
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
  await pressButton(page, 'Add a prescription');
  await waitForCameraDenial(page);
  await chooseFromLibrary(page, PHOTO_PATH);
  await pressButton(page, 'Done');
  await pressButton(page, /^Care record:/);
  await captureScreen(page, 'picker-care', /^You can attach/);
  await pressButton(page, 'Done');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Record entry');
  await captureScreen(page, 'movement-form', 'Add a place first');
});

test('death of the only horse, at the only place', async ({ page }) => {
  const place = buildPlace({ name: 'Main Barn' });
  const horse = buildHorse({ name: 'Sultan' });
  const entry = buildMovement({ horseId: horse.id, placeId: place.id });
  await signInWithRecords(page, { place: [place], horse: [horse], movement: [entry] });
  await selectRadio(page, 'Main Barn 1');
  await pressButton(page, 'Record exit for Sultan');
  await selectRadio(page, 'Move');
  await captureScreen(page, 'move-form', 'Add a place to move to');

  await selectRadio(page, 'Exit');
  await selectRadio(page, 'Death');
  await pressButton(page, 'Save exit');
  await pressButton(page, 'Record death');
  await pressButton(page, 'Back');
  await captureScreen(page, 'horses-filter', 'No living horses');
});
