import type { Page } from '@playwright/test';

import { buildHorse, buildPlace } from '@/test/builders';

import { getButton, getField, getText, openTab, signIn, signInWithRecords } from './support/app';
import { expect, test } from './support/fixtures';

async function renameHorse(page: Page, newName: string) {
  await getButton(page, /^Éclair/).click();
  await getButton(page, 'Edit horse').click();
  await getField(page, 'Name').fill(newName);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, newName)).toBeVisible();
}

async function reconnectAndSync(page: Page) {
  await openTab(page, 'Settings');
  await expect(getText(page, '1 pending change')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getText(page, '1 pending change')).toBeHidden();
  await openTab(page, 'Horses');
}

test('acceptance 8: searching for "ecl" lists only Éclair', async ({ page }) => {
  await signInWithRecords(page, { horse: ['Éclair', 'Bijou', 'Eden'].map((name) => buildHorse({ name })) });
  const listedNames = getText(page, /^(Éclair|Bijou|Eden)$/);
  await expect(listedNames).toHaveText(['Bijou', 'Éclair', 'Eden']);

  await page.getByRole('searchbox', { name: 'Search horses' }).pressSequentially('ecl');

  await expect(listedNames).toHaveText(['Éclair']);
});

test('acceptance 11: the later of two offline edits is kept on both devices', async ({
  page: deviceA,
  createDevice,
}) => {
  const { phone } = await signInWithRecords(deviceA, { horse: [buildHorse({ name: 'Éclair' })] });
  const deviceB = await createDevice();
  await signIn(deviceB, phone);
  await deviceA.context().setOffline(true);
  await deviceB.context().setOffline(true);
  await renameHorse(deviceA, 'Earlier edit');
  await renameHorse(deviceB, 'Later edit');

  // The earlier edit reaches the server last, so the order of arrival cannot explain the result.
  await reconnectAndSync(deviceB);
  await reconnectAndSync(deviceA);

  await expect(getText(deviceA, 'Later edit')).toBeVisible();
  await expect(getText(deviceB, 'Later edit')).toBeVisible();
});

test('a birth date saved in Paris reads the same in Martinique', async ({ page, createDevice }) => {
  const { phone } = await signInWithRecords(page, { horse: [buildHorse({ birthDate: '2017-05-20' })] });
  const martiniqueDevice = await createDevice({ timezoneId: 'America/Martinique' });
  await signIn(martiniqueDevice, phone);
  await getButton(martiniqueDevice, /^Éclair/).click();
  await getButton(martiniqueDevice, 'More details').click();

  await getButton(page, /^Éclair/).click();
  await getButton(page, 'Edit horse').click();
  await getButton(page, /^Birth date/).click();
  await page.getByLabel('1 May 2017', { exact: true }).click();
  await getButton(page, 'Set date').click();
  await getButton(page, 'Save').click();

  await expect(getText(martiniqueDevice, '1 May 2017')).toBeVisible();
});

test('the tabs of Horse detail keep their scroll position on a switch', async ({ page }) => {
  await signInWithRecords(page, { horse: [buildHorse()] });
  await getButton(page, /^Éclair/).click();
  await expect(getText(page, 'No movements yet')).toBeVisible();
  const planTab = page.getByRole('tab', { name: 'Plan', exact: true });
  await planTab.evaluate((tab) => tab.scrollIntoView());
  // The bar repeats the name once the screen has handled the scroll.
  await expect(page.getByRole('heading', { name: 'Éclair' })).toHaveCount(2);
  const expectedY = (await planTab.boundingBox())?.y;

  await planTab.click();

  await expect(getButton(page, 'Plan an act')).toBeVisible();
  expect(await planTab.boundingBox()).toMatchObject({ y: expectedY });
});

test('a scrolled list keeps its rows after a movement is saved', async ({ page }) => {
  const horses = Array.from({ length: 100 }, (_, index) => buildHorse({ name: `Horse ${100 + index}` }));
  await signInWithRecords(page, { horse: horses, place: [buildPlace()] });
  // Row by row, because the list mounts only the rows near the viewport.
  for (const { name } of horses.slice(0, 40)) await getText(page, name).scrollIntoViewIfNeeded();

  await getButton(page, 'Record entry for Horse 140').click();
  await page.getByRole('radio', { name: 'Purchase' }).click();
  await getButton(page, 'Save entry').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Record exit for Horse 140')).toBeInViewport();
});
