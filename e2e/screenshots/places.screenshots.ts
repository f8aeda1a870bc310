import { buildPlace } from '@/test/builders';

import { openTab, signInWithRecords } from '../support/app';
import { pressButton } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

test('list, detail and form', async ({ page, context }) => {
  await signInToDemoAccount(page);
  await openTab(page, 'Places');
  await captureScreen(page, 'list', 'Main Barn');
  await pressButton(page, 'Add a place');
  await captureScreen(page, 'form', 'New place');
  await pressButton(page, 'Save place');
  await captureScreen(page, 'form-error', 'Enter the place’s name.');
  await pressButton(page, 'Close');

  await pressButton(page, /^River Meadow/);
  await captureScreen(page, 'detail', 'Bijou');
  await page.getByRole('checkbox', { name: /^Bijou/ }).click();
  await captureScreen(page, 'detail-selection', /^Move \d/);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Select none');
  await captureScreen(page, 'detail-no-selection', 'Move horses');
  await openTab(page, 'Movements');
  await captureScreen(page, 'detail-movements', /^Transfer/);
  await pressButton(page, 'Edit place');
  await captureScreen(page, 'edit', 'Archive place');
  await pressButton(page, /^Archive place/);
  await captureScreen(page, 'edit-archive-dialog', 'Cancel');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /^Top Field/);
  await captureScreen(page, 'detail-empty', 'Add a new horse here');
  await pressButton(page, 'Back');

  await context.setOffline(true);
  await captureScreen(page, 'list-offline', /^Offline/);
  await pressButton(page, /^Archived places/);
  await captureScreen(page, 'archived-list', 'Old Orchard');
  await pressButton(page, /^Old Orchard/);
  await captureScreen(page, 'archived-detail', /^Transfer/);
});

test('a place without movements', async ({ page }) => {
  await signInWithRecords(page, { place: [buildPlace({ name: 'Main Barn' })] });
  await openTab(page, 'Places');
  await pressButton(page, /^Main Barn/);
  await openTab(page, 'Movements');
  await captureScreen(page, 'detail-no-movements', 'No movements yet');
  await openTab(page, 'Present 0');
  await pressButton(page, 'Edit place');
  await pressButton(page, 'Delete place');
  await captureScreen(page, 'edit-delete-dialog', 'Delete Main Barn?');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Archive place/);
  await captureScreen(page, 'archived-detail-empty', 'Restore this place to record entries.');
  await pressButton(page, 'Back');
  await captureScreen(page, 'list-all-archived', 'Every place is archived');
  await pressButton(page, /^Archived places/);
  await pressButton(page, /^Main Barn/);
  await pressButton(page, 'Edit place');
  await captureScrolledScreen(page, 'archived-edit', 'It takes entries again.');
  await pressButton(page, /^Restore place/);
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'archived-list-empty', 'No archived places');
});
