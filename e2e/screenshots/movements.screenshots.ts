import { openHorse, pressButton, searchFor, selectRadio } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

test.beforeEach(({ page }) => signInToDemoAccount(page));

test('entry and pickers', async ({ page }) => {
  await pressButton(page, 'Record entry for Caramel');
  await captureScreen(page, 'entry', 'Save entry');
  await pressButton(page, /^Date:/);
  await captureScreen(page, 'picker-date', 'Set date');
  await pressButton(page, 'Dismiss');
  await pressButton(page, /^Time:/);
  await captureScreen(page, 'picker-time', 'Set time');
  await pressButton(page, 'Dismiss');
  await pressButton(page, /^Horses:/);
  await captureScreen(page, 'picker-horses', '1 selected');
  await searchFor(page, 'zzz');
  await captureScreen(page, 'picker-horses-no-results', 'No horses found');
});

test('refused entry, move, edit and exit', async ({ page }) => {
  await openHorse(page, 'Apollo');
  await pressButton(page, 'Record entry');
  await selectRadio(page, 'River Meadow');
  await captureScrolledScreen(page, 'entry-refused', 'Record exit from Main Barn first.');
  await pressButton(page, 'Move instead');
  await captureScreen(page, 'move', 'Save move');
  await pressButton(page, 'Save move');
  await captureScreen(page, 'move-saved', 'Entered River Meadow');

  await pressButton(page, /^Entered Top Field/);
  await captureScreen(page, 'edit', 'Edit move');
  await pressButton(page, 'Delete move');
  await captureScreen(page, 'edit-delete-dialog', 'Cancel');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await pressButton(page, 'Record exit');
  await captureScreen(page, 'exit', 'Save exit');
  await selectRadio(page, 'Death');
  await pressButton(page, 'Save exit');
  await captureScreen(page, 'exit-death-dialog', 'Record death');
});
