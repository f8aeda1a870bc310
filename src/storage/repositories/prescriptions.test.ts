import { describe, expect, it } from 'vitest';

import { buildCareAct, buildHorse, buildPrescription } from '@/test/builders';
import { createTestDatabase, type RecordSet } from '@/test/testDatabase';

import { savePrescription, type PrescriptionInput } from './prescriptionRecording';
import {
  getPrescription,
  listCareActOptions,
  listPrescriptionOptions,
  listPrescriptions,
} from './prescriptions';

const bijou = buildHorse({ name: 'Bijou' });
const eden = buildHorse({ name: 'Eden' });
const horseIds = [bijou.id, eden.id];
const bijouAct = buildCareAct({ horseId: bijou.id });
const edenAct = buildCareAct({ horseId: eden.id });
const shared = buildPrescription({ horseIds, careActId: bijouAct.id });
const LINKED_RECORDS = {
  prescription: [shared],
  careAct: [bijouAct, { ...edenAct, prescriptionIds: [shared.id] }],
};

function createDatabase(records: RecordSet = {}) {
  return createTestDatabase({ horse: [bijou, eden], careAct: [bijouAct, edenAct], ...records });
}

async function saveAndReload(records: RecordSet, overrides: Partial<PrescriptionInput>) {
  const database = await createDatabase(records);
  const input = { horseIds, date: '2026-01-01', pageKeys: ['key-1'], careActIds: [], ...overrides };
  const id = await database.write((transaction) => savePrescription(transaction, input));
  return database.read((reader) => getPrescription(reader, id));
}

describe('savePrescription', () => {
  it('keeps the pages in order', async () => {
    const prescription = await saveAndReload({}, { pageKeys: ['key-2', 'key-1'] });

    expect(prescription?.pages).toMatchObject([{ remoteKey: 'key-2' }, { remoteKey: 'key-1' }]);
  });

  it('links several care acts', async () => {
    const prescription = await saveAndReload({}, { careActIds: [bijouAct.id, edenAct.id] });

    expect(prescription?.careActs).toMatchObject([{ horseName: 'Bijou' }, { horseName: 'Eden' }]);
  });

  it('removes links whichever side stores them', async () => {
    const prescription = await saveAndReload(LINKED_RECORDS, { id: shared.id, careActIds: [] });

    expect(prescription?.careActs).toEqual([]);
  });

  it('unlinks the care act of a horse that was removed from it', async () => {
    const prescription = await saveAndReload(LINKED_RECORDS, {
      id: shared.id,
      horseIds: [eden.id],
      careActIds: [bijouAct.id, edenAct.id],
    });

    expect(prescription?.careActs).toMatchObject([{ id: edenAct.id }]);
  });

  it('keeps a deleted horse and its care act, which another device can restore', async () => {
    const records = { ...LINKED_RECORDS, horse: [{ ...bijou, deleted: true }, eden] };

    const prescription = await saveAndReload(records, { id: shared.id, horseIds: [eden.id] });

    expect(prescription).toMatchObject({ horseIds: [eden.id, bijou.id], careActId: bijouAct.id });
  });
});

describe('listPrescriptions', () => {
  it('lists a horse’s own prescriptions, latest first', async () => {
    const latest = buildPrescription({ horseIds: [eden.id], date: '2026-06-01' });
    const database = await createDatabase({
      prescription: [shared, latest, buildPrescription({ horseIds: [bijou.id] })],
    });

    const prescriptions = await database.read((reader) => listPrescriptions(reader, eden.id));

    expect(prescriptions).toMatchObject([{ id: latest.id }, { id: shared.id }]);
  });

  it('keeps a shared prescription after one of its horses is deleted', async () => {
    const database = await createDatabase({
      horse: [{ ...bijou, deleted: true }, eden],
      prescription: [shared],
    });

    expect(await database.read((reader) => listPrescriptions(reader, eden.id))).toHaveLength(1);
  });
});

describe('care acts of one day', () => {
  const records = {
    ...LINKED_RECORDS,
    horse: [
      { ...bijou, name: 'Hermès' },
      { ...eden, name: 'Éclair' },
    ],
  };
  const expectedActs = [{ horseName: 'Éclair' }, { horseName: 'Hermès' }];

  it('are listed on a prescription by horse name, ignoring accents', async () => {
    const database = await createDatabase(records);

    const prescription = await database.read((reader) => getPrescription(reader, shared.id));

    expect(prescription?.careActs).toMatchObject(expectedActs);
  });

  it('are offered by horse name, ignoring accents', async () => {
    const database = await createDatabase(records);

    const options = await database.read((reader) =>
      listCareActOptions(reader, { horseIds, selectedIds: [] }),
    );

    expect(options).toMatchObject(expectedActs);
  });
});

describe('link options', () => {
  it('offers the selected prescriptions, then those of the horses', async () => {
    const own = buildPrescription({ horseIds: [bijou.id], date: '2026-06-01' });
    const selected = buildPrescription({ horseIds: [eden.id] });
    const database = await createDatabase({
      prescription: [own, selected, buildPrescription({ horseIds: [eden.id] })],
    });

    const options = await database.read((reader) =>
      listPrescriptionOptions(reader, { horseIds: [bijou.id], selectedIds: [selected.id] }),
    );

    expect(options).toMatchObject([{ id: selected.id }, { id: own.id }]);
  });

  it('offers the care acts of the horses only', async () => {
    const database = await createDatabase();

    const options = await database.read((reader) =>
      listCareActOptions(reader, { horseIds: [eden.id], selectedIds: [] }),
    );

    expect(options).toMatchObject([{ id: edenAct.id }]);
  });
});
