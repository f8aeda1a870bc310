import type { Page } from '@playwright/test';

import { BARN, buildEntry, buildHistory, ECLAIR, MEADOW } from '@/test/movementBuilders';

import { getButton, getField, getText, openTab, signIn, signInWithRecords } from './support/app';
import { expect, test } from './support/fixtures';

async function recordFromRow(page: Page, type: string, reason: string) {
  await getButton(page, `Record ${type} for Éclair`).click();
  await page.getByRole('radio', { name: reason }).click();
  await getButton(page, `Save ${type}`).click();
  await expect(getButton(page, new RegExp(`Main Barn.*${reason}`))).toBeVisible();
  await getButton(page, 'Back').click();
}

test('acceptance 2: an entry recorded offline shows at once and syncs on reconnect', async ({
  page,
  context,
}) => {
  await signInWithRecords(page, { place: [BARN], horse: [ECLAIR] });
  await context.setOffline(true);

  await recordFromRow(page, 'entry', 'Purchase');

  await expect(getButton(page, /^Éclair.*Main Barn/)).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getText(page, '1 pending change')).toBeVisible();

  await context.setOffline(false);

  await expect(getText(page, '0 pending changes')).toBeVisible({ timeout: 30_000 });
});

test('acceptance 3: a double entry is refused with a Record exit shortcut', async ({ page }) => {
  const history = buildHistory(ECLAIR, buildEntry(BARN, { at: '2024-05-14T09:00:00.000Z' }));
  await signInWithRecords(page, { place: [BARN, MEADOW], horse: [ECLAIR], movement: history });
  await getButton(page, /^Éclair/).click();

  await getButton(page, 'Record entry').click();
  await page.getByRole('radio', { name: 'River Meadow' }).click();
  await page.getByRole('radio', { name: 'Boarding' }).click();
  await getField(page, 'Origin').fill('Oakfield Stud');
  await getButton(page, 'Save entry').click();

  await expect(getText(page, 'Record exit from Main Barn first.')).toBeVisible();

  await getButton(page, 'Record exit').click();
  await page.getByRole('radio', { name: 'Sale' }).click();
  await getButton(page, 'Save exit').click();
  await getButton(page, 'Save entry').click();

  await expect(getButton(page, /^Entered River Meadow.*Boarding.*From Oakfield Stud/)).toBeVisible();
});

test('an entry and an exit recorded offline appear on a second device', async ({
  page,
  context,
  createDevice,
}) => {
  const { phone } = await signInWithRecords(page, { place: [BARN], horse: [ECLAIR] });
  await context.setOffline(true);
  await recordFromRow(page, 'entry', 'Purchase');
  await recordFromRow(page, 'exit', 'Sale');

  await context.setOffline(false);
  const deviceB = await createDevice();
  await signIn(deviceB, phone);
  await getButton(deviceB, /^Éclair/).click();

  await expect(getButton(deviceB, /^(Entered|Left) /)).toHaveText([
    /Left Main Barn.*Sale/,
    /Entered Main Barn.*Purchase/,
  ]);
});
