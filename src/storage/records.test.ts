import { describe, expect, it } from 'vitest';

import { buildHorse, buildPrescription } from '@/test/builders';
import { createTestDatabase, insertRecords } from '@/test/testDatabase';

import type { Database } from './database';
import { deleteRecords, listAllRecords, saveRecords } from './records';
import { getNextBatch } from './repositories/pendingChanges';
import { updateSyncState } from './repositories/syncState';

const NOW = new Date('2027-01-09T10:00:00.000Z');

function listHorseRecords(database: Database) {
  return database.read((reader) => listAllRecords(reader, 'horse'));
}

function listChanges(database: Database, limits = { maxCount: 1000, maxBytes: 1_000_000 }) {
  return database.read((reader) => getNextBatch(reader, limits));
}

describe('saveRecords', () => {
  it('timestamps an edit with the device time plus the server offset', async () => {
    const database = await createTestDatabase({}, () => NOW);
    await database.write((transaction) => updateSyncState(transaction, { serverOffsetMs: -60_000 }));

    await database.write((transaction) => saveRecords(transaction, 'horse', [buildHorse()]));

    expect(await listHorseRecords(database)).toMatchObject([{ updatedAt: '2027-01-09T09:59:00.000Z' }]);
  });

  it('timestamps an edit after the previous copy when the clock is behind it', async () => {
    const horse = buildHorse({ updatedAt: '2030-01-01T00:00:00.000Z' });
    const database = await createTestDatabase({ horse: [horse] }, () => NOW);

    await database.write((transaction) => saveRecords(transaction, 'horse', [horse]));

    expect(await listHorseRecords(database)).toMatchObject([{ updatedAt: '2030-01-01T00:00:00.001Z' }]);
  });

  it('keeps one change for a record edited twice', async () => {
    const horse = buildHorse();
    const database = await createTestDatabase();

    await database.write((transaction) => saveRecords(transaction, 'horse', [horse]));
    await database.write((transaction) => saveRecords(transaction, 'horse', [{ ...horse, name: 'Bijou' }]));

    expect(await listChanges(database)).toMatchObject([{ op: 'upsert', payload: { name: 'Bijou' } }]);
  });

  it('omits derived fields from the payload', async () => {
    const horse = { ...buildHorse(), isDeceased: false };
    const database = await createTestDatabase();

    await database.write((transaction) => saveRecords(transaction, 'horse', [horse]));

    const [change] = await listChanges(database);
    expect(change?.payload).not.toHaveProperty('isDeceased');
  });
});

describe('deleteRecords', () => {
  it('enqueues the whole record as a deletion', async () => {
    const horse = buildHorse();
    const database = await createTestDatabase({ horse: [horse] });

    await database.write((transaction) => deleteRecords(transaction, 'horse', [horse.id]));

    expect(await listChanges(database)).toMatchObject([
      { op: 'delete', payload: { name: horse.name, deleted: true } },
    ]);
  });
});

describe('upsertRecords', () => {
  it.each([
    ['keeps the stored copy over an earlier one', '2025-01-01T00:00:00.000Z', 'Stored'],
    ['takes the incoming copy on a tie', '2026-01-01T00:00:00.000Z', 'Incoming'],
    ['takes a later copy', '2027-01-01T00:00:00.000Z', 'Incoming'],
  ])('%s', async (_title, updatedAt, expectedName) => {
    const horse = buildHorse({ name: 'Stored', updatedAt: '2026-01-01T00:00:00.000Z' });
    const database = await createTestDatabase({ horse: [horse] });

    await insertRecords(database, { horse: [{ ...horse, name: 'Incoming', updatedAt }] });

    expect(await listHorseRecords(database)).toMatchObject([{ name: expectedName }]);
  });

  it('stores digits, quotes and JSON syntax as text', async () => {
    const horse = buildHorse({ name: `{"a":1}'); DROP TABLE horses; 🐴`, microchip: '040098100111917' });

    const database = await createTestDatabase({ horse: [horse] });

    expect(await listHorseRecords(database)).toEqual([horse]);
  });

  it('round-trips array fields', async () => {
    const prescription = buildPrescription();

    const database = await createTestDatabase({ prescription: [prescription] });

    expect(await database.read((reader) => listAllRecords(reader, 'prescription'))).toEqual([prescription]);
  });
});

describe('getNextBatch', () => {
  it.each([
    ['caps a batch by count', { maxCount: 2, maxBytes: 1_000_000 }, 2],
    ['caps a batch by bytes', { maxCount: 1000, maxBytes: 600 }, 2],
    ['returns a single change that exceeds the byte limit', { maxCount: 1000, maxBytes: 1 }, 1],
  ])('%s', async (_title, limits, expectedCount) => {
    const database = await createTestDatabase();
    await database.write((transaction) =>
      saveRecords(transaction, 'horse', [buildHorse(), buildHorse(), buildHorse()]),
    );

    expect(await listChanges(database, limits)).toHaveLength(expectedCount);
  });
});
