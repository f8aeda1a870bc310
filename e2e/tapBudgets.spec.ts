import type { Page } from '@playwright/test';

import type { Movement } from '@/models/records';
import { buildHorse } from '@/test/builders';
import {
  BARN,
  BIJOU,
  buildEntry,
  buildExit,
  buildHistory,
  ECLAIR,
  MEADOW,
  PLACES,
} from '@/test/movementBuilders';

import { getButton, getText, openTab, signInWithRecords } from './support/app';
import { expect, test } from './support/fixtures';
import { startTapCounter } from './support/taps';

const ARRIVAL = { at: '2024-05-14T09:00:00.000Z' };
const LOAN = { at: '2024-09-01T06:15:00.000Z', reason: 'loan', counterpart: 'Oakfield Stud' } as const;

/** Signs in, then returns a function that reads how many taps the page has received since. */
async function startCountingTaps(page: Page, movements: Movement[], horses = [ECLAIR, BIJOU]) {
  await signInWithRecords(page, { place: PLACES, horse: horses, movement: movements });
  return startTapCounter(page);
}

function startWithFullBarn(page: Page) {
  const horses = Array.from({ length: 12 }, (_, index) => buildHorse({ name: `Horse ${index + 1}` }));
  return startCountingTaps(
    page,
    horses.flatMap((horse) => buildHistory(horse, buildEntry(BARN, ARRIVAL))),
    horses,
  );
}

async function moveBarnToMeadow(page: Page) {
  await openTab(page, 'Places');
  await getButton(page, /^Main Barn/).click();
  await getButton(page, 'Move 12 horses').click();
  await page.getByRole('radio', { name: 'River Meadow' }).click();
  await getButton(page, 'Save move').click();
  await expect(page.getByRole('tab', { name: 'Present 0' })).toBeVisible();
}

test('tap budget: an entry from the row takes 3 taps', async ({ page }) => {
  const getTapCount = await startCountingTaps(page, buildHistory(BIJOU, buildEntry(MEADOW, ARRIVAL)));

  await getButton(page, 'Record entry for Éclair').click();
  await page.getByRole('radio', { name: 'Purchase' }).click();
  await getButton(page, 'Save entry').click();

  await expect(getButton(page, /^Entered River Meadow.*Purchase/)).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test('tap budget: an exit from the row takes 3 taps', async ({ page }) => {
  const getTapCount = await startCountingTaps(page, buildHistory(ECLAIR, buildEntry(BARN, ARRIVAL)));

  await getButton(page, 'Record exit for Éclair').click();
  await page.getByRole('radio', { name: 'Sale' }).click();
  await getButton(page, 'Save exit').click();

  await expect(getButton(page, /^Left Main Barn.*Sale/)).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test('tap budget: a return from a loan takes 2 taps', async ({ page }) => {
  const getTapCount = await startCountingTaps(
    page,
    buildHistory(ECLAIR, buildEntry(BARN, ARRIVAL), buildExit(BARN, LOAN)),
  );

  await getButton(page, 'Record entry for Éclair').click();
  await getButton(page, 'Save entry').click();

  await expect(getButton(page, /^Entered Main Barn.*Loan.*From Oakfield Stud/)).toBeVisible();
  expect(await getTapCount()).toBe(2);
});

test('tap budget: moving one horse takes 4 taps', async ({ page }) => {
  const getTapCount = await startCountingTaps(page, buildHistory(ECLAIR, buildEntry(BARN, ARRIVAL)));

  await getButton(page, /^Éclair/).click();
  await getButton(page, 'Move').click();
  await page.getByRole('radio', { name: 'River Meadow' }).click();
  await getButton(page, 'Save move').click();

  await expect(getButton(page, /^Entered River Meadow.*Transfer.*From Main Barn/)).toBeVisible();
  expect(await getTapCount()).toBe(4);
});

test('tap budget: moving every horse of a place takes 5 taps', async ({ page }) => {
  const getTapCount = await startWithFullBarn(page);

  await moveBarnToMeadow(page);

  await expect(getText(page, '12 horses moved to River Meadow')).toBeVisible();
  expect(await getTapCount()).toBe(5);
});

test('tap budget: Undo takes 1 tap', async ({ page }) => {
  const getTapCount = await startWithFullBarn(page);
  await moveBarnToMeadow(page);
  const tapCountBefore = await getTapCount();

  await getButton(page, 'Undo').click();

  await expect(page.getByRole('tab', { name: 'Present 12' })).toBeVisible();
  expect((await getTapCount()) - tapCountBefore).toBe(1);
});
