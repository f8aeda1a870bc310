import { openTab } from '../support/app';
import { pressButton } from './support/actions';
import { captureScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

test('list, detail and form', async ({ page, context }) => {
  await signInToDemoAccount(page);
  await openTab(page, 'Places');
  await captureScreen(page, 'list', 'Main Barn');
  await pressButton(page, 'Add a place');
  await captureScreen(page, 'form', 'New place');
  await pressButton(page, 'Close');

  await pressButton(page, /^River Meadow/);
  await captureScreen(page, 'detail', 'Bijou');
  await page.getByRole('checkbox', { name: /^Bijou/ }).click();
  await captureScreen(page, 'detail-selection', /^Move \d/);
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
