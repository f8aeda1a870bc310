import { buildHorse, buildMovement, buildPlace } from '@/test/builders';

import { pushRecords } from '../support/accounts';
import { openTab, signInWithRecords } from '../support/app';
import { openHorse, pressButton } from './support/actions';
import { captureScreen, captureScrolledScreen } from './support/capture';
import { test } from './support/fixtures';

const barn = buildPlace({ name: 'Main Barn' });
const meadow = buildPlace({ name: 'River Meadow', type: 'pasture' });
const apollo = buildHorse({ name: 'Apollo', colour: 'Bay' });
const bijou = buildHorse({ name: 'Bijou', colour: 'Grey', microchip: '250259806114372' });
const eden = buildHorse({ name: 'Eden', colour: 'Black', microchip: bijou.microchip });
const consecutiveEntries = [
  buildMovement({ horseId: apollo.id, placeId: barn.id }),
  buildMovement({ horseId: apollo.id, placeId: meadow.id, at: '2026-03-01T09:00:00.000Z' }),
];
const missingExit = buildMovement({
  horseId: apollo.id,
  placeId: barn.id,
  type: 'exit',
  at: '2026-02-01T09:00:00.000Z',
});

test('conflicting edits from another device', async ({ page }) => {
  const { api } = await signInWithRecords(page, {
    place: [barn, meadow],
    horse: [apollo, bijou, eden],
    movement: consecutiveEntries,
  });
  await captureScreen(page, 'horses', 'Needs review');
  await openTab(page, 'Register');
  await captureScreen(page, 'register', '1 movement');
  await pressButton(page, 'Export');
  await captureScreen(page, 'export-sheet', 'Review records');

  await pressButton(page, 'Review records');
  await captureScrolledScreen(page, 'movements', 'Add missing exit');
  await pressButton(page, 'Delete the extra one');
  await captureScreen(page, 'movements-delete-sheet', 'Which one is extra?');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Add missing exit');
  await captureScreen(page, 'movements-repair', 'Save exit');
  await pushRecords(api, { movement: [missingExit] });
  await captureScreen(page, 'movements-repaired', 'Nothing is missing');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Back');

  await openTab(page, 'Horses');
  await openHorse(page, 'Bijou');
  await captureScreen(page, 'microchip', 'Open the other');
  await pushRecords(api, { horse: [{ ...bijou, deleted: true, updatedAt: new Date().toISOString() }] });
  await captureScreen(page, 'deleted-record', 'This horse was deleted');
});
