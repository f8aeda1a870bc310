import type { Page } from '@playwright/test';

import { buildHorse } from '@/test/builders';

import { getButton, getText, openTab, signIn, signInWithRecords, takePhoto } from './support/app';
import { expect, test } from './support/fixtures';

const PAGE_FILES = ['server/dev/demo/pages/abscess.jpg', 'server/dev/demo/pages/aftercare.jpg'];

async function openPrescriptionsTab(page: Page) {
  await getButton(page, /^Éclair/).click();
  await openTab(page, 'Prescriptions');
}

async function signInAndOpenCamera(page: Page) {
  const account = await signInWithRecords(page, { horse: [buildHorse()] });
  await openPrescriptionsTab(page);
  await getButton(page, 'Add a prescription').click();
  return account;
}

async function pickTwoPages(page: Page) {
  await expect(getText(page, 'Allow camera in Settings')).toBeVisible();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(PAGE_FILES);
  await expect(getText(page, '2 pages')).toBeVisible();
}

async function savePrescription(page: Page) {
  await getButton(page, 'Done').click();
  await getButton(page, 'Save prescription').click();
}

function getPagePhoto(page: Page, pageNumber: number) {
  return page
    .getByRole('img', { name: `Photo of page ${pageNumber}` })
    .locator('img')
    .last();
}

async function expectPageToLoad(page: Page, pageNumber: number) {
  await expect
    .poll(() => getPagePhoto(page, pageNumber).evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
}

test('acceptance 5: with the camera denied, the Settings message shows and the library works', async ({
  page,
}) => {
  await signInAndOpenCamera(page);
  await expect(getText(page, 'Allow camera in Settings')).toBeVisible();

  await pickTwoPages(page);
  await savePrescription(page);

  await expect(getButton(page, /^Page \d, Saved/)).toHaveCount(2);
});

test('acceptance 6: pages attached offline upload on reconnection and open on a second device', async ({
  page,
  context,
  createDevice,
}) => {
  const { phone } = await signInAndOpenCamera(page);
  await context.setOffline(true);
  await pickTwoPages(page);
  await savePrescription(page);
  await expect(getText(page, 'Pending upload')).toBeVisible();
  await expect(getButton(page, /^Page \d, Waiting/)).toHaveCount(2);

  await context.setOffline(false);

  await expect(getButton(page, /^Page \d, Saved/)).toHaveCount(2);
  await expect(getText(page, 'Pending upload')).toBeHidden();
  const deviceB = await createDevice();
  await signIn(deviceB, phone);
  await openPrescriptionsTab(deviceB);
  await getButton(deviceB, /2 pages/).click();
  await getButton(deviceB, 'Page 2, Saved').click();
  await expectPageToLoad(deviceB, 2);
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('photographed pages zoom on a double tap and turn on a swipe', async ({ page }) => {
    const getPhotoWidth = async () => (await getPagePhoto(page, 1).boundingBox())?.width;
    await signInAndOpenCamera(page);
    await takePhoto(page);
    await expect(getText(page, '1 page')).toBeVisible();
    await takePhoto(page);
    await savePrescription(page);
    await getButton(page, 'Page 1, Saved').click();
    await expectPageToLoad(page, 1);

    await page.mouse.dblclick(195, 400);
    await expect.poll(getPhotoWidth).toBe(3 * 390);

    await page.mouse.dblclick(195, 400);
    await expect.poll(getPhotoWidth).toBe(390);
    await page.mouse.down();
    await page.mouse.move(20, 400, { steps: 8 });
    await page.mouse.up();
    await expectPageToLoad(page, 2);
  });
});
