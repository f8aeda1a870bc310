import { describe, expect, it } from 'vitest';

import type { Movement } from '@/models/records';
import { buildHorse, buildPlace } from '@/test/builders';
import { buildEntryAt, buildExitAt, buildScope, buildTransferAt } from '@/test/registerBuilders';
import { createTestDatabase } from '@/test/testDatabase';

import type { Database, SqlReader } from '../database';
import {
  countMovementsByPlace,
  getRegisterPage,
  listPlaceMovements,
  REGISTER_PAGE_SIZE,
  type RegisterCursor,
  type RegisterPage,
  type RegisterQuery,
} from './registerMovements';

const stable = buildPlace({ name: 'Écurie' });
const meadow = buildPlace({ name: 'River Meadow' });
const archivedPlace = buildPlace({ name: 'Old Barn', archived: true });
const horse = buildHorse();
const deletedHorse = buildHorse({ deleted: true });

function createYard(movement: readonly Movement[]) {
  return createTestDatabase({
    place: [meadow, archivedPlace, stable],
    horse: [horse, deletedHorse],
    movement,
  });
}

async function readPages(
  database: Database,
  query: RegisterQuery,
  cursor: RegisterCursor | null = null,
): Promise<RegisterPage[]> {
  const page = await database.read((reader) => getRegisterPage(reader, query, cursor));
  return page.nextCursor ? [page, ...(await readPages(database, query, page.nextCursor))] : [page];
}

async function readRegister(movements: readonly Movement[], query: RegisterQuery = buildScope()) {
  const pages = await readPages(await createYard(movements), query);
  return pages.flatMap((page) => page.movements);
}

function getIds(movements: readonly { id: string }[]) {
  return movements.map((movement) => movement.id);
}

/** Seven movements share each timestamp, so that pages end within a tie. */
function buildSeries(place = stable, length = REGISTER_PAGE_SIZE + 20) {
  return Array.from({ length }, (_, index) =>
    buildEntryAt(horse, place, `${2000 + Math.floor(index / 7)}-01-01T10:00`, { sequenceNumber: index }),
  );
}

describe('getRegisterPage', () => {
  it('orders by place name, then by date, across pages', async () => {
    const expectedMovements = [...buildSeries(stable), ...buildSeries(meadow)];

    const movements = await readRegister([...expectedMovements].reverse());

    expect(getIds(movements)).toEqual(getIds(expectedMovements));
  });

  it('pages from the latest movement when the order is newestFirst', async () => {
    const series = buildSeries();

    const movements = await readRegister(series, { ...buildScope(), order: 'newestFirst' });

    expect(getIds(movements)).toEqual(getIds(series).reverse());
  });

  it('fills a page from several places', async () => {
    const database = await createYard([
      ...buildSeries(stable, 10),
      ...buildSeries(meadow, REGISTER_PAGE_SIZE),
    ]);

    const pages = await readPages(database, buildScope());

    expect(pages.map((page) => page.movements.length)).toEqual([REGISTER_PAGE_SIZE, 10]);
  });

  it('ends when the place of the cursor no longer exists', async () => {
    const database = await createYard(buildSeries(meadow));
    const cursor = buildEntryAt(horse, buildPlace(), '2020-01-01T10:00');

    const pages = await readPages(database, buildScope(), cursor);

    expect(pages).toEqual([{ movements: [], nextCursor: null }]);
  });

  it('includes both end days in local time', async () => {
    const times = ['2026-05-31T23:59', '2026-06-01T00:00', '2026-06-30T23:59', '2026-07-01T00:00'];
    const series = times.map((time) => buildEntryAt(horse, stable, time));

    const movements = await readRegister(
      series,
      buildScope({ startDate: '2026-06-01', endDate: '2026-06-30' }),
    );

    expect(getIds(movements)).toEqual(getIds(series.slice(1, 3)));
  });

  it('follows the place filter', async () => {
    const [exit, entry] = buildTransferAt(horse, stable, meadow, '2026-06-15T09:00');

    const movements = await readRegister([exit, entry], buildScope({ placeId: meadow.id }));

    expect(getIds(movements)).toEqual([entry.id]);
  });

  it('gives each half of a transfer the place of the other as its counterpart', async () => {
    const movements = await readRegister(buildTransferAt(horse, stable, meadow, '2026-06-15T09:00'));

    expect(movements).toMatchObject([
      { type: 'exit', counterpart: 'River Meadow' },
      { type: 'entry', counterpart: 'Écurie' },
    ]);
  });

  it('gives a transfer no counterpart once its other half is deleted', async () => {
    const [exit, entry] = buildTransferAt(horse, stable, meadow, '2026-06-15T09:00');

    const movements = await readRegister([exit, { ...entry, deleted: true }]);

    expect(movements).toMatchObject([{ id: exit.id, counterpart: null }]);
  });

  it('keeps a deceased horse at an archived place', async () => {
    const death = buildExitAt(horse, archivedPlace, '2026-06-15T09:00', { reason: 'death' });

    const movements = await readRegister([death]);

    expect(getIds(movements)).toEqual([death.id]);
  });

  it('excludes a deleted horse', async () => {
    const movements = await readRegister([buildEntryAt(deletedHorse, stable, '2026-06-15T09:00')]);

    expect(movements).toEqual([]);
  });
});

describe('listPlaceMovements', () => {
  it.each(['oldestFirst', 'newestFirst'] as const)('neither scans nor sorts for %s', async (order) => {
    const database = await createYard([]);
    const cursor = buildEntryAt(horse, stable, '2026-06-15T09:00');

    const queryPlan = await database.read((reader) => {
      const planReader: SqlReader = {
        ...reader,
        getAll: (sql, params) => reader.getAll(`EXPLAIN QUERY PLAN ${sql}`, params),
      };
      return listPlaceMovements(planReader, { ...buildScope(), placeId: stable.id, order, cursor });
    });

    expect(JSON.stringify(queryPlan)).toContain('movements_by_place');
    expect(JSON.stringify(queryPlan)).not.toMatch(/SCAN|TEMP B-TREE/);
  });
});

describe('countMovementsByPlace', () => {
  it('counts the visible movements of each place in the period', async () => {
    const database = await createYard([
      buildEntryAt(horse, stable, '2025-06-15T09:00'),
      ...buildTransferAt(horse, stable, meadow, '2026-06-15T09:00'),
      buildExitAt(horse, meadow, '2026-07-15T09:00'),
      buildEntryAt(deletedHorse, stable, '2026-06-15T09:00'),
    ]);
    const scope = buildScope({ startDate: '2026-01-01' });

    const counts = await database.read((reader) => countMovementsByPlace(reader, scope));

    expect(counts).toEqual({ [stable.id]: 1, [meadow.id]: 2, [archivedPlace.id]: 0 });
  });
});
