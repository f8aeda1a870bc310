import { describe, expect, it } from 'vitest';

import { buildHorse, buildMovement, buildPlace } from '@/test/builders';
import { createTestDatabase } from '@/test/testDatabase';

import type { Database } from '../database';
import { deletePlace, listPlaces, savePlace, setPlaceArchived } from './places';

const barn = buildPlace();
const horse = buildHorse();
const entry = buildMovement({ horseId: horse.id, placeId: barn.id });
const exit = buildMovement({ horseId: horse.id, placeId: barn.id, type: 'exit', sequenceNumber: 2 });
const closedStayRecords = { place: [barn], horse: [horse], movement: [entry, exit] };

function setBarnArchived(database: Database, archived: boolean) {
  return database.write((transaction) => setPlaceArchived(transaction, { id: barn.id, archived }));
}

function deleteBarn(database: Database) {
  return database.write((transaction) => deletePlace(transaction, barn.id));
}

describe('savePlace', () => {
  it('keeps an edited place archived', async () => {
    const database = await createTestDatabase({ place: [{ ...barn, archived: true }] });

    await database.write((transaction) => savePlace(transaction, { ...barn, name: 'Old Barn' }));

    expect(await database.read(listPlaces)).toMatchObject([{ name: 'Old Barn', archived: true }]);
  });
});

describe('setPlaceArchived', () => {
  it('archives a place whose horses have left', async () => {
    const database = await createTestDatabase(closedStayRecords);

    await setBarnArchived(database, true);

    expect(await database.read(listPlaces)).toMatchObject([{ archived: true }]);
  });

  it('rejects archiving an occupied place', async () => {
    const database = await createTestDatabase({ ...closedStayRecords, movement: [entry] });

    await expect(setBarnArchived(database, true)).rejects.toThrow('Move the horses at Main Barn first.');
  });

  it('restores a place that has movements and that another device deleted', async () => {
    const database = await createTestDatabase({ ...closedStayRecords, place: [{ ...barn, deleted: true }] });

    await setBarnArchived(database, false);

    expect(await database.read(listPlaces)).toMatchObject([{ archived: false }]);
  });
});

describe('deletePlace', () => {
  it('deletes a place without movements', async () => {
    const database = await createTestDatabase({ place: [barn] });

    await deleteBarn(database);

    expect(await database.read(listPlaces)).toEqual([]);
  });

  it('rejects a place with movements', async () => {
    const database = await createTestDatabase(closedStayRecords);

    await expect(deleteBarn(database)).rejects.toThrow('can be archived, but not deleted');
  });

  it('ignores the movements of a deleted horse', async () => {
    const database = await createTestDatabase({ ...closedStayRecords, horse: [{ ...horse, deleted: true }] });

    await deleteBarn(database);

    expect(await database.read(listPlaces)).toEqual([]);
  });
});
