import { MAX_PAGE_COUNT } from '@/models/prescription';

import { getText, openTab, takePhoto } from '../support/app';
import {
  chooseFromLibrary,
  openHorse,
  pauseCamera,
  PHOTO_PATH,
  pressButton,
  waitForCameraDenial,
} from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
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

test('library', async ({ page }) => {
  await pressButton(page, 'Add a prescription');
  await waitForCameraDenial(page);
  await chooseFromLibrary(page, { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await captureScreen(page, 'library-unreadable', /couldn’t be read/);
  await chooseFromLibrary(page, PHOTO_PATH);
  await captureScreen(page, 'library-selection', '1 page');
  await pressButton(page, 'Done');
  await pressButton(page, 'Remove page 1');
  await pressButton(page, 'Save prescription');
  await captureScreen(page, 'form-error', 'Add at least one page.');
});

test('page limit', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await pressButton(page, 'Add a prescription');
  await chooseFromLibrary(page, Array<string>(MAX_PAGE_COUNT).fill(PHOTO_PATH));
  await pauseCamera(page);
  await captureScreen(page, 'camera-page-limit', /holds up to/);
  await pressButton(page, 'Done');
  await captureScreen(page, 'form-page-limit', 'New prescription');
});

test('camera in use by another app', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  // The permission request passes `video: true`; the preview passes constraints.
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (constraints?.video === true) return new MediaStream();
      throw new DOMException('Could not start video source', 'NotReadableError');
    };
  });
  await pressButton(page, 'Add a prescription');
  await captureScreen(page, 'camera-failed', 'The camera didn’t start');
});

test('camera and uploads', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await context.setOffline(true);
  await pressButton(page, 'Add a prescription');
  await takePhoto(page);
  await getText(page, '1 page').waitFor();
  await takePhoto(page);
  await pauseCamera(page);
  await captureScreen(page, 'camera', '2 pages');
  await pressButton(page, 'Done');
  await captureScreen(page, 'form', 'New prescription');
  await pressButton(page, 'Save prescription');
  await captureScreen(page, 'upload-pending', 'Pending upload');

  await page.route('**/media/*', (route) => route.fulfill({ status: 413 }));
  await context.setOffline(false);
  await captureScreen(page, 'upload-failed', 'Failed');
  // Only uploads stall, because they would wait behind a stalled download.
  await page.route('**/media/*', (route) =>
    route.request().method() === 'GET' ? route.continue() : undefined,
  );
  await pressButton(page, 'Retry 2 pages');
  await captureScreen(page, 'upload-in-progress', 'Sending');

  await pressButton(page, 'Back');
  await captureScrolledScreen(page, 'upload-pending-list', 'Pending upload');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await captureScrolledScreen(page, 'upload-pending-settings', '2 pending photos');
});
