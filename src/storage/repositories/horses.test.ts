import { describe, expect, it } from 'vitest';

import type { MovementDetails } from '@/models/movements/drafts';
import type { Horse } from '@/models/records';
import {
  buildCareAct,
  buildHorse,
  buildMovement,
  buildPlace,
  buildPlannedAct,
  buildPrescription,
} from '@/test/builders';
import { createTestDatabase, insertRecords } from '@/test/testDatabase';

import type { Database } from '../database';
import { countHorseRecords, deleteHorse, listHorses, saveHorse } from './horses';

const MICROCHIP = '250259806114372';

const barn = buildPlace();
const eclair = buildHorse({ microchip: MICROCHIP });
const bijou = buildHorse({ name: 'Bijou' });
const entry = buildMovement({ horseId: eclair.id, placeId: barn.id });
const presentHorseRecords = { place: [barn], horse: [eclair], movement: [entry] };

function writeHorse(database: Database, horse: Horse, firstEntry?: MovementDetails) {
  return database.write((transaction) =>
    saveHorse(transaction, { id: horse.id, details: horse, firstEntry }),
  );
}

describe('listHorses', () => {
  it('returns each field of a horse’s summary', async () => {
    const details = {
      idNumber: '0123',
      microchip: '040098100111917',
      colour: 'Bay',
      photoKey: 'portrait',
    };
    const database = await createTestDatabase({ ...presentHorseRecords, horse: [{ ...eclair, ...details }] });

    const horses = await database.read(listHorses);

    expect(horses).toEqual([
      {
        ...details,
        id: eclair.id,
        name: 'Éclair',
        foldedName: 'eclair',
        currentPlaceId: barn.id,
        lastPlaceId: barn.id,
        lastMovementAt: entry.at,
        isDeceased: false,
        nextAct: null,
      },
    ]);
  });
});

describe('saveHorse', () => {
  it('records the first entry with the horse', async () => {
    const database = await createTestDatabase({ place: [barn] });

    await writeHorse(database, eclair, entry);

    expect(await database.read(listHorses)).toMatchObject([
      { currentPlaceId: barn.id, lastMovementAt: entry.at },
    ]);
  });

  it('stores no horse when its first entry breaks a rule', async () => {
    const database = await createTestDatabase({ place: [barn] });

    const result = writeHorse(database, { ...eclair, birthDate: '2026-01-02' }, entry);

    await expect(result).rejects.toMatchObject({ field: 'at' });
    expect(await database.read(listHorses)).toEqual([]);
  });

  it('rejects a duplicate microchip and names the horse that has it', async () => {
    const database = await createTestDatabase({ horse: [eclair] });

    const result = writeHorse(database, { ...bijou, microchip: MICROCHIP });

    await expect(result).rejects.toMatchObject({
      field: 'microchip',
      message: 'Éclair already has this microchip.',
    });
  });

  it('accepts the microchip of a deleted horse', async () => {
    const database = await createTestDatabase({ horse: [{ ...eclair, deleted: true }] });

    await writeHorse(database, { ...bijou, microchip: MICROCHIP });

    expect(await database.read(listHorses)).toMatchObject([{ name: 'Bijou', microchip: MICROCHIP }]);
  });

  it('accepts a second horse without a microchip', async () => {
    const database = await createTestDatabase({ horse: [bijou] });

    await writeHorse(database, buildHorse());

    expect(await database.read(listHorses)).toHaveLength(2);
  });

  it('accepts other edits to a horse whose microchip sync duplicated', async () => {
    const database = await createTestDatabase({ horse: [eclair, { ...bijou, microchip: MICROCHIP }] });

    await writeHorse(database, { ...eclair, name: 'Zéphyr' });

    expect(await database.read(listHorses)).toMatchObject([{ name: 'Bijou' }, { name: 'Zéphyr' }]);
  });

  it('rejects a birth date between the first movement and a later one', async () => {
    const exit = { ...entry, id: 'exit', type: 'exit', at: '2026-03-01T09:00:00.000Z' } as const;
    const database = await createTestDatabase({ ...presentHorseRecords, movement: [exit, entry] });

    const result = writeHorse(database, { ...eclair, birthDate: '2026-01-02' });

    await expect(result).rejects.toMatchObject({ field: 'birthDate' });
  });

  it('accepts other edits when sync left a movement before the birth date', async () => {
    const horse = { ...eclair, birthDate: '2026-01-02' };
    const database = await createTestDatabase({ ...presentHorseRecords, horse: [horse] });

    await writeHorse(database, { ...horse, colour: 'Bay' });

    expect(await database.read(listHorses)).toMatchObject([{ colour: 'Bay' }]);
  });
});

describe('countHorseRecords', () => {
  it('counts the records that belong to the horse alone', async () => {
    const database = await createTestDatabase({
      ...presentHorseRecords,
      horse: [eclair, { ...bijou, deleted: true }],
      careAct: [buildCareAct({ horseId: eclair.id }), buildCareAct({ horseId: eclair.id, deleted: true })],
      prescription: [buildPrescription({ horseIds: [eclair.id, bijou.id] })],
      plannedAct: [buildPlannedAct({ horseIds: [eclair.id] }), buildPlannedAct({ horseIds: [bijou.id] })],
    });

    const counts = await database.read((reader) => countHorseRecords(reader, eclair.id));

    expect(counts).toEqual({ movementCount: 1, careActCount: 1, prescriptionCount: 1, plannedActCount: 1 });
  });

  it('leaves out the records shared with another horse', async () => {
    const horseIds = [eclair.id, bijou.id];
    const database = await createTestDatabase({
      horse: [eclair, bijou],
      prescription: [buildPrescription({ horseIds })],
      plannedAct: [buildPlannedAct({ horseIds })],
    });

    const counts = await database.read((reader) => countHorseRecords(reader, eclair.id));

    expect(counts).toMatchObject({ prescriptionCount: 0, plannedActCount: 0 });
  });
});

describe('deleteHorse', () => {
  it('removes the horse from the list', async () => {
    const database = await createTestDatabase(presentHorseRecords);

    await database.write((transaction) => deleteHorse(transaction, eclair.id));

    expect(await database.read(listHorses)).toEqual([]);
  });

  it('lets a later edit from another device restore the horse with its history', async () => {
    const database = await createTestDatabase(presentHorseRecords);
    await database.write((transaction) => deleteHorse(transaction, eclair.id));

    await insertRecords(database, { horse: [{ ...eclair, updatedAt: '2999-01-01T00:00:00.000Z' }] });

    expect(await database.read(listHorses)).toMatchObject([{ currentPlaceId: barn.id }]);
  });
});
