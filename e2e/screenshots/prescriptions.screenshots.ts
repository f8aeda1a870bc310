import { getText, openTab, takePhoto } from '../support/app';
import { openHorse, pressButton } from './support/actions';
import { captureScreen } from './support/capture';
import { signInToDemoAccount } from './support/demoAccount';
import { test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await signInToDemoAccount(page);
  await openHorse(page, 'Éclair');
  await openTab(page, 'Prescriptions');
});

test('detail, viewer, form and denied camera', async ({ page }) => {
  await pressButton(page, /2 pages/);
  await pressButton(page, 'Page 2, Saved');
  await page.getByRole('img', { name: 'Photo of page 2' }).locator('img').last().waitFor();
  await captureScreen(page, 'viewer', 'Page 2 of 2');
  await pressButton(page, 'Close');
  await captureScreen(page, 'detail', 'Saved');

  await pressButton(page, 'Edit prescription');
  await captureScreen(page, 'edit', 'Add a page');
  await pressButton(page, /^Care record:/);
  await captureScreen(page, 'edit-care-picker', 'Link a care record');
  await pressButton(page, 'Done');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete prescription');
  await captureScreen(page, 'detail-delete-dialog', 'Cancel');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add a prescription');
  await captureScreen(page, 'camera-denied', 'Allow camera in Settings');
});

test('camera and uploads', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await context.setOffline(true);
  await pressButton(page, 'Add a prescription');
  await takePhoto(page);
  await getText(page, '1 page').waitFor();
  await takePhoto(page);
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
  await captureScreen(page, 'camera', '2 pages');
  await pressButton(page, 'Done');
  await captureScreen(page, 'form', 'New prescription');
  await pressButton(page, 'Save prescription');
  await captureScreen(page, 'upload-pending', 'Pending upload');

  await page.route('**/media/*', (route) => route.fulfill({ status: 413 }));
  await context.setOffline(false);
  await captureScreen(page, 'upload-failed', 'Failed');
});
