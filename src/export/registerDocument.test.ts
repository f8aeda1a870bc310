import { describe, expect, it } from 'vitest';

import type { RegisterFilter } from '@/models/register/filter';
import { buildCareAct, buildHorse, buildPlace, buildPrescription } from '@/test/builders';
import { buildEntryAt, buildExitAt, NO_FILTER } from '@/test/registerBuilders';
import { createTestDatabase, type RecordSet } from '@/test/testDatabase';

import { loadRegisterDocument } from './registerDocument';

const barn = buildPlace({ name: 'Main Barn' });
const meadow = buildPlace({ name: 'River Meadow' });
const bijou = buildHorse({ name: 'Bijou' });
const eclair = buildHorse({ name: 'Éclair' });
const galopin = buildHorse({ name: 'Galopin' });
const JUNE = { startDate: '2026-06-01', endDate: '2026-06-30' };
const careAct = buildCareAct({ horseId: eclair.id, date: '2026-06-15' });

async function loadDocument(records: RecordSet, filter: Partial<RegisterFilter> = {}) {
  const database = await createTestDatabase(
    { place: [barn, meadow], horse: [bijou, eclair, galopin], ...records },
    () => new Date('2027-01-09T23:30'),
  );
  return database.write((transaction) => loadRegisterDocument(transaction, { ...NO_FILTER, ...filter }, []));
}

describe('places', () => {
  it('contains only the selected place', async () => {
    const { placeRegisters } = await loadDocument({}, { placeId: meadow.id });

    expect(placeRegisters).toMatchObject([{ place: meadow }]);
  });

  it('separates the horses present at the start from the movements of the period', async () => {
    const movement = [
      buildEntryAt(eclair, barn, '2018-03-14T10:00'),
      buildEntryAt(bijou, barn, '2026-06-10T10:00'),
    ];

    const { placeRegisters } = await loadDocument({ movement }, JUNE);

    expect(placeRegisters).toMatchObject([
      { openingStays: [{ horseName: 'Éclair' }], movements: [{ horseName: 'Bijou' }] },
      { openingStays: [], movements: [] },
    ]);
  });

  it('orders the movements of one minute by horse name', async () => {
    const movement = [galopin, eclair, bijou].map((horse, sequenceNumber) =>
      buildEntryAt(horse, barn, '2026-06-10T10:00', { sequenceNumber }),
    );

    const { placeRegisters } = await loadDocument({ movement });

    expect(placeRegisters[0]?.movements.map((row) => row.horseName)).toEqual(['Bijou', 'Éclair', 'Galopin']);
  });

  it('counts a movement dated after midnight in a period that ends today', async () => {
    const entry = buildEntryAt(eclair, barn, '2027-01-10T00:15');

    const { placeRegisters } = await loadDocument({ movement: [entry] }, { endDate: '2027-01-09' });

    expect(placeRegisters[0]?.movements).toMatchObject([{ id: entry.id }]);
  });
});

describe('care log', () => {
  it('lists the acts of the period by date, both end days included', async () => {
    const dates = ['2026-07-01', '2026-06-30', '2026-06-01', '2026-05-31'];
    const acts = dates.map((date) => buildCareAct({ horseId: eclair.id, date }));

    const { careActs } = await loadDocument({ careAct: acts }, JUNE);

    expect(careActs.map((act) => act.date)).toEqual(['2026-06-01', '2026-06-30']);
  });

  it('covers a horse without movements when no place is selected', async () => {
    const { careActs } = await loadDocument({ careAct: [careAct] });

    expect(careActs).toHaveLength(1);
  });

  it.each([
    ['includes a horse present throughout', barn, '2018-03-14T10:00', '2026-12-01T10:00', 1],
    ['includes a horse that arrived in the period', barn, '2026-06-30T10:00', '2026-12-01T10:00', 1],
    ['includes a horse that left in the period', barn, '2018-03-14T10:00', '2026-06-01T10:00', 1],
    ['excludes a horse that left before the period', barn, '2018-03-14T10:00', '2026-05-31T10:00', 0],
    ['excludes a horse that arrived after the period', barn, '2026-07-01T10:00', '2026-12-01T10:00', 0],
    ['excludes a horse at another place', meadow, '2018-03-14T10:00', '2026-12-01T10:00', 0],
  ])('with a place filter, %s', async (_title, place, entryTime, exitTime, expectedCount) => {
    const movement = [buildEntryAt(eclair, place, entryTime), buildExitAt(eclair, place, exitTime)];

    const { careActs } = await loadDocument({ movement, careAct: [careAct] }, { ...JUNE, placeId: barn.id });

    expect(careActs).toHaveLength(expectedCount);
  });

  it('excludes a deleted horse', async () => {
    const { careActs } = await loadDocument({ horse: [{ ...eclair, deleted: true }], careAct: [careAct] });

    expect(careActs).toEqual([]);
  });

  it('gives the dates of the prescriptions that are linked from either side', async () => {
    const namedByAct = buildPrescription({ horseIds: [eclair.id], date: '2026-06-13' });
    const namingAct = buildPrescription({ horseIds: [eclair.id], date: '2026-06-14', careActId: careAct.id });

    const { careActs } = await loadDocument({
      careAct: [{ ...careAct, prescriptionIds: [namedByAct.id] }],
      prescription: [namingAct, namedByAct],
    });

    expect(careActs).toMatchObject([{ prescriptionDates: ['2026-06-13', '2026-06-14'] }]);
  });

  it('ignores a deleted prescription', async () => {
    const prescription = [buildPrescription({ horseIds: [eclair.id], careActId: careAct.id, deleted: true })];

    const { careActs } = await loadDocument({ careAct: [careAct], prescription });

    expect(careActs).toMatchObject([{ prescriptionDates: [] }]);
  });
});

it('flags the horses that share a microchip', async () => {
  const horse = [bijou, eclair].map((record) => ({ ...record, microchip: '250259806114372' }));

  const { flaggedHorseIds } = await loadDocument({ horse });

  expect(flaggedHorseIds).toEqual(new Set([bijou.id, eclair.id]));
});
