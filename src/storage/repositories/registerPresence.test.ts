import { describe, expect, it } from 'vitest';

import type { Movement } from '@/models/records';
import { buildHorse, buildPlace } from '@/test/builders';
import { buildEntryAt, buildExitAt, buildScope, buildTransferAt } from '@/test/registerBuilders';
import { createTestDatabase } from '@/test/testDatabase';

import { listOpeningStays, listPresentHorses } from './registerPresence';

const barn = buildPlace({ name: 'Main Barn' });
const meadow = buildPlace({ name: 'River Meadow' });
const eclair = buildHorse({ name: 'Éclair' });
const galopin = buildHorse({ name: 'Galopin' });
const deletedHorse = buildHorse({ deleted: true });
const firstEntry = buildEntryAt(eclair, barn, '2018-03-14T10:00');
const JUNE_15 = { startDate: '2026-06-15', endDate: '2026-06-15' };

function createYard(movement: Movement[]) {
  return createTestDatabase({ place: [barn, meadow], horse: [galopin, eclair, deletedHorse], movement });
}

async function readPresentHorses(movements: Movement[], scope = buildScope(JUNE_15)) {
  return (await createYard(movements)).read((reader) => listPresentHorses(reader, scope));
}

async function readOpeningStays(movements: Movement[], scope = buildScope(JUNE_15)) {
  return (await createYard(movements)).read((reader) => listOpeningStays(reader, scope));
}

describe('listPresentHorses', () => {
  it('includes a horse that arrived years before', async () => {
    const horses = await readPresentHorses([firstEntry]);

    expect(horses).toMatchObject([
      { horseId: eclair.id, placeId: barn.id, enteredAt: firstEntry.at, leftAt: null },
    ]);
  });

  it('excludes a horse that left the day before', async () => {
    const horses = await readPresentHorses([firstEntry, buildExitAt(eclair, barn, '2026-06-14T23:59')]);

    expect(horses).toEqual([]);
  });

  it('excludes a horse that arrived the day after', async () => {
    const horses = await readPresentHorses([buildEntryAt(eclair, barn, '2026-06-16T00:00')]);

    expect(horses).toEqual([]);
  });

  it('includes a horse that died on a later day', async () => {
    const death = buildExitAt(eclair, barn, '2026-08-01T10:00', { reason: 'death' });

    const horses = await readPresentHorses([firstEntry, death]);

    expect(horses).toMatchObject([{ horseId: eclair.id, leftAt: null }]);
  });

  it('lists a horse at both places on the day of its transfer', async () => {
    const [exit, entry] = buildTransferAt(eclair, barn, meadow, '2026-06-15T09:00');

    const horses = await readPresentHorses([firstEntry, exit, entry]);

    expect(horses).toMatchObject([
      { placeId: barn.id, leftAt: exit.at },
      { placeId: meadow.id, leftAt: null },
    ]);
  });

  it('lists a horse once when it left and returned on the day', async () => {
    const exit = buildExitAt(eclair, barn, '2026-06-15T09:00');
    const secondEntry = buildEntryAt(eclair, barn, '2026-06-15T18:00');

    const horses = await readPresentHorses([firstEntry, exit, secondEntry]);

    expect(horses).toMatchObject([{ enteredAt: secondEntry.at, leftAt: null }]);
  });

  it('counts a transfer dated after midnight at once', async () => {
    const transfer = buildTransferAt(eclair, barn, meadow, '2026-06-16T00:15');

    const horses = await readPresentHorses(
      [firstEntry, ...transfer],
      buildScope(JUNE_15, '2026-06-15T23:30'),
    );

    expect(horses.filter((horse) => horse.leftAt === null)).toMatchObject([{ placeId: meadow.id }]);
  });

  it('follows the later of two entries in a row', async () => {
    const horses = await readPresentHorses([firstEntry, buildEntryAt(eclair, meadow, '2020-01-01T10:00')]);

    expect(horses).toMatchObject([{ placeId: meadow.id }]);
  });

  it('follows the place filter', async () => {
    const transfer = buildTransferAt(eclair, barn, meadow, '2026-06-15T09:00');
    const scope = buildScope({ ...JUNE_15, placeId: meadow.id });

    const horses = await readPresentHorses([firstEntry, ...transfer], scope);

    expect(horses).toMatchObject([{ placeId: meadow.id }]);
  });

  it('excludes a deleted horse', async () => {
    const horses = await readPresentHorses([buildEntryAt(deletedHorse, barn, '2020-01-01T10:00')]);

    expect(horses).toEqual([]);
  });

  it('sorts names whatever their accents', async () => {
    const horses = await readPresentHorses([buildEntryAt(galopin, barn, '2010-01-01T10:00'), firstEntry]);

    expect(horses.map((horse) => horse.horseName)).toEqual(['Éclair', 'Galopin']);
  });
});

describe('listOpeningStays', () => {
  it('includes a horse that leaves in the first minute of the period', async () => {
    const stays = await readOpeningStays([firstEntry, buildExitAt(eclair, barn, '2026-06-15T00:00')]);

    expect(stays).toMatchObject([{ horseId: eclair.id, enteredAt: firstEntry.at }]);
  });

  it('excludes a horse that arrives in the first minute of the period', async () => {
    const stays = await readOpeningStays([buildEntryAt(eclair, barn, '2026-06-15T00:00')]);

    expect(stays).toEqual([]);
  });

  it('is empty when the period has no first day', async () => {
    const stays = await readOpeningStays([firstEntry], buildScope());

    expect(stays).toEqual([]);
  });
});
