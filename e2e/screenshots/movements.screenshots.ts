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

test('refused exits', async ({ page }) => {
  await pressButton(page, 'Record entry for Caramel');
  await selectRadio(page, 'Exit');
  await captureScrolledScreen(page, 'exit-refused', 'Caramel is not at any of your places.');
  await pressButton(page, /^Horses:/);
  await page.getByRole('checkbox', { name: /^Apollo/ }).click();
  await pressButton(page, 'Done');
  await captureScrolledScreen(page, 'exit-refused-group', 'Edit last exit');

  await pressButton(page, 'Continue without Caramel');
  await pressButton(page, /^Date:/);
  await pressButton(page, 'Choose year and month');
  await selectRadio(page, String(new Date().getFullYear() - 2));
  await selectRadio(page, 'March');
  await page.getByRole('radio', { name: '14 March' }).click();
  await pressButton(page, 'Set date');
  await captureScrolledScreen(page, 'exit-refused-time', /^This must follow/);
  await pressButton(page, 'Use that time');
  await pressButton(page, 'Add a note');
  await captureScrolledScreen(page, 'exit-note', /^Note/);
});

test('corrections to an old entry', async ({ page }) => {
  await openHorse(page, 'Caramel');
  await pressButton(page, /^Entered Main Barn/);
  await selectRadio(page, 'Top Field');
  await captureScreen(page, 'edit-place', /^This also changes/);
  await pressButton(page, 'Save entry');
  await captureScreen(page, 'edit-old-record-dialog', 'Save anyway');
  await pressButton(page, 'Save anyway');
  await pressButton(page, 'Back');

  await openHorse(page, 'Olympe');
  await pressButton(page, /^Left Main Barn/);
  await pressButton(page, 'Delete exit');
  await captureScreen(page, 'edit-delete-pair-dialog', 'Cancel');
  await page.reload();

  await openHorse(page, 'Hermès');
  await pressButton(page, /^Entered Main Barn/);
  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'edit-delete-refused-dialog', 'This can’t be deleted yet');
});
