import { describe, expect, it } from 'vitest';

import { careFormSchema, toCareFormValues } from '@/models/care/careForm';
import { DEFAULT_NOTIFICATION_PREFS } from '@/models/notification';
import type { Entity } from '@/models/records';
import { ValidationError } from '@/models/validation';
import { buildCareAct, buildHorse, buildPlannedAct, buildPrescription } from '@/test/builders';
import { createTestDatabase, type RecordSet } from '@/test/testDatabase';

import type { Database } from '../database';
import { listAllRecords } from '../records';
import { saveCare, type CareInput } from './careRecording';

const bijou = buildHorse({ name: 'Bijou' });
const eden = buildHorse({ name: 'Eden' });
const horseIds = [bijou.id, eden.id];
const booster = buildPlannedAct({ horseIds, category: 'health', careKind: 'vaccination' });

function createDatabase(records: RecordSet = {}) {
  return createTestDatabase({ horse: [bijou, eden], ...records });
}

function saveVaccination(database: Database, overrides: Partial<CareInput> = {}) {
  const input = careFormSchema.parse({
    ...toCareFormValues(),
    horseIds,
    date: '2026-01-05',
    product: 'Tetapur',
  });
  return database.write((transaction) => saveCare(transaction, { ...input, ...overrides }));
}

function listRecords<E extends Entity>(database: Database, entity: E) {
  return database.read((reader) => listAllRecords(reader, entity));
}

describe('recording care', () => {
  it('stores one act for each horse', async () => {
    const database = await createDatabase();

    await saveVaccination(database);

    expect(await listRecords(database, 'careAct')).toMatchObject(
      horseIds.map((horseId) => ({ horseId, product: 'Tetapur' })),
    );
  });

  it('rejects care whose only horse was deleted meanwhile', async () => {
    const database = await createDatabase({ horse: [{ ...bijou, deleted: true }] });

    await expect(saveVaccination(database, { horseIds: [bijou.id] })).rejects.toThrow(ValidationError);
  });

  it('does not count a horse that was deleted meanwhile', async () => {
    const database = await createDatabase({ horse: [{ ...bijou, deleted: true }, eden] });

    expect(await saveVaccination(database)).toBe(1);
  });

  it('creates one prescription from new pages and links every act to it', async () => {
    const database = await createDatabase();

    await saveVaccination(database, { pageKeys: ['key-1'] });

    const prescriptions = await listRecords(database, 'prescription');
    const prescriptionIds = prescriptions.map(({ id }) => id);
    expect(prescriptions).toMatchObject([{ horseIds, date: '2026-01-05', pages: [{ remoteKey: 'key-1' }] }]);
    expect(await listRecords(database, 'careAct')).toMatchObject([{ prescriptionIds }, { prescriptionIds }]);
  });

  it('adds its horses to an attached prescription', async () => {
    const prescription = buildPrescription({ horseIds: [bijou.id] });
    const database = await createDatabase({ prescription: [prescription] });

    await saveVaccination(database, { prescriptionIds: [prescription.id] });

    expect(await listRecords(database, 'prescription')).toMatchObject([{ horseIds }]);
  });

  it('schedules the next care with the default reminder', async () => {
    const database = await createDatabase();
    const dueAt = '2099-07-01T07:00:00.000Z';

    await saveVaccination(database, { nextDueAt: dueAt });

    expect(await listRecords(database, 'plannedAct')).toMatchObject([
      {
        horseIds,
        careKind: 'vaccination',
        dueAt,
        remindMinutes: DEFAULT_NOTIFICATION_PREFS.defaultRemindMinutes,
      },
    ]);
  });

  it('marks a planned act done with the care act of one of its horses', async () => {
    const database = await createDatabase({ plannedAct: [{ ...booster, horseIds: [eden.id] }] });

    await saveVaccination(database, { completions: [{ plannedActId: booster.id, horseIds: [eden.id] }] });

    const careAct = (await listRecords(database, 'careAct')).find((act) => act.horseId === eden.id);
    expect(await listRecords(database, 'plannedAct')).toMatchObject([
      { status: 'done', doneCareActId: careAct?.id },
    ]);
  });

  it('stores no care when the next occurrence cannot be stored', async () => {
    const database = await createDatabase({
      plannedAct: [{ ...booster, repeatUnit: 'months', repeatEvery: 6 }],
    });
    await database.write((transaction) =>
      transaction.run(
        null,
        `CREATE TRIGGER reject_successor AFTER INSERT ON planned_acts
         BEGIN SELECT raise(ABORT, 'insert rejected'); END`,
      ),
    );

    const saving = saveVaccination(database, { completions: [{ plannedActId: booster.id, horseIds }] });

    await expect(saving).rejects.toThrow('insert rejected');
    expect(await listRecords(database, 'careAct')).toEqual([]);
  });
});

describe('editing care', () => {
  const act = buildCareAct({ horseId: bijou.id });
  const edit = { id: act.id, horseIds: [bijou.id] };

  it('replaces the act', async () => {
    const database = await createDatabase({ careAct: [act] });

    await saveVaccination(database, edit);

    expect(await listRecords(database, 'careAct')).toMatchObject([{ id: act.id, product: 'Tetapur' }]);
  });

  it('removes both sides of the link to a detached prescription', async () => {
    const prescription = buildPrescription({ horseIds: [bijou.id], careActId: act.id });
    const database = await createDatabase({
      careAct: [{ ...act, prescriptionIds: [prescription.id] }],
      prescription: [prescription],
    });

    await saveVaccination(database, { ...edit, prescriptionIds: [] });

    expect(await listRecords(database, 'careAct')).toMatchObject([{ prescriptionIds: [] }]);
    expect(await listRecords(database, 'prescription')).toMatchObject([{ careActId: null }]);
  });

  it('keeps the link to a prescription that has not been pulled yet', async () => {
    const database = await createDatabase({ careAct: [{ ...act, prescriptionIds: ['prescription-1'] }] });

    await saveVaccination(database, { ...edit, prescriptionIds: [] });

    expect(await listRecords(database, 'careAct')).toMatchObject([{ prescriptionIds: ['prescription-1'] }]);
  });
});
