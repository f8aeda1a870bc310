import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  APOLLO,
  BIJOU,
  BOTH_HORSE_IDS,
  buildActDueAt,
  buildDeathRecords,
  buildPlannerRecords,
  WEEKLY,
} from '@/test/plannerRecords';
import { createTestDevice, signInTestDevice } from '@/test/testAccount';
import { createTestDatabase, insertRecords } from '@/test/testDatabase';

import type { Database } from '../database';
import { deleteRecords, saveRecords } from '../records';
import { countUnreadNotifications } from './notifications';
import {
  completePlannedAct,
  reopenPlannedAct,
  skipPlannedAct,
  type CompletionInput,
} from './plannedActStatus';
import { deletePlannedAct, getPlannedAct, listOpenPlannedActs, savePlannedAct } from './plannedActs';

const act = buildActDueAt('2027-01-10T08:00', { ...WEEKLY, horseIds: BOTH_HORSE_IDS });
const NEXT_DUE_AT = new Date('2027-01-17T08:00').toISOString();
const RECORDS = buildPlannerRecords(act);

function completeAct(database: Database, input: Partial<CompletionInput> = {}) {
  return database.write((transaction) => completePlannedAct(transaction, { plannedActId: act.id, ...input }));
}

function reopenAct(database: Database) {
  return database.write((transaction) => reopenPlannedAct(transaction, act.id));
}

function readAct(database: Database) {
  return database.read((reader) => getPlannedAct(reader, act.id));
}

function listOpenActs(database: Database) {
  return database.read((reader) => listOpenPlannedActs(reader, {}));
}

async function getSuccessor(database: Database) {
  return (await listOpenActs(database)).find(({ dueAt }) => dueAt === NEXT_DUE_AT)!;
}

async function renameSuccessor(database: Database, title: string) {
  const successor = await getSuccessor(database);
  await database.write((transaction) => savePlannedAct(transaction, { ...successor, title }));
}

describe('completePlannedAct', () => {
  it('marks the act done and links its care act', async () => {
    const database = await createTestDatabase(RECORDS);

    await completeAct(database, { careActId: 'care-1' });

    expect(await readAct(database)).toMatchObject({ status: 'done', doneCareActId: 'care-1' });
  });

  it('creates the next occurrence', async () => {
    const database = await createTestDatabase(RECORDS);

    await completeAct(database);

    expect(await listOpenActs(database)).toMatchObject([{ dueAt: NEXT_DUE_AT, horseIds: BOTH_HORSE_IDS }]);
  });

  it('keeps a planned act for a horse that was left out', async () => {
    const database = await createTestDatabase(RECORDS);

    await completeAct(database, { horseIds: [APOLLO.id] });

    expect(await listOpenActs(database)).toMatchObject([
      { ...WEEKLY, dueAt: act.dueAt, horseIds: [BIJOU.id] },
      { ...WEEKLY, dueAt: NEXT_DUE_AT, horseIds: [APOLLO.id] },
    ]);
  });

  it('keeps the plan of a horse whose death is deleted afterwards', async () => {
    const death = buildDeathRecords(BIJOU);
    const database = await createTestDatabase({ ...RECORDS, ...death });

    await completeAct(database);
    await database.write((transaction) => deleteRecords(transaction, 'movement', [death.movement[0].id]));

    expect(await listOpenActs(database)).toMatchObject([{ horseIds: [BIJOU.id] }, { horseIds: [APOLLO.id] }]);
  });

  it('leaves the act planned when it includes none of the horses', async () => {
    const database = await createTestDatabase(RECORDS);

    await completeAct(database, { horseIds: ['other-horse'] });

    expect(await listOpenActs(database)).toMatchObject([act]);
  });

  it('leaves a finished act unchanged', async () => {
    const database = await createTestDatabase(RECORDS);
    await completeAct(database, { careActId: 'care-1' });

    await completeAct(database, { careActId: 'care-2' });

    expect(await readAct(database)).toMatchObject({ doneCareActId: 'care-1' });
  });
});

describe('skipPlannedAct', () => {
  it('replaces the act with its next occurrence', async () => {
    const database = await createTestDatabase(RECORDS);

    await database.write((transaction) => skipPlannedAct(transaction, act.id));

    expect(await listOpenActs(database)).toMatchObject([{ dueAt: NEXT_DUE_AT }]);
  });
});

describe('reopenPlannedAct', () => {
  let database: Database;

  beforeEach(async () => {
    database = await createTestDatabase(RECORDS);
    await completeAct(database);
  });

  it('restores the act and removes its next occurrence', async () => {
    await reopenAct(database);

    expect(await listOpenActs(database)).toMatchObject([{ id: act.id }]);
  });

  it('keeps a next occurrence that was edited', async () => {
    await renameSuccessor(database, 'New shoes');

    await reopenAct(database);

    expect(await listOpenActs(database)).toMatchObject([{ id: act.id }, { title: 'New shoes' }]);
  });

  it('rejects an act whose horses are all deceased, and keeps it in the history', async () => {
    await insertRecords(database, buildDeathRecords(APOLLO));
    await insertRecords(database, buildDeathRecords(BIJOU));

    await expect(reopenAct(database)).rejects.toThrow('deceased or deleted horse');

    expect(await readAct(database)).toMatchObject({ status: 'done' });
  });

  it('lets a second completion create the next occurrence again', async () => {
    await reopenAct(database);

    await completeAct(database);

    expect(await listOpenActs(database)).toMatchObject([{ dueAt: NEXT_DUE_AT }]);
  });
});

describe('an act finished on two offline devices', () => {
  type Device = Awaited<ReturnType<typeof signInTestDevice>>;
  let deviceA: Device;
  let deviceB: Device;

  async function syncInOrder(...devices: Device[]) {
    for (const device of devices) {
      device.services.network.setConnected(true);
      await vi.advanceTimersByTimeAsync(1000);
      device.services.network.setConnected(false);
    }
  }

  async function completeLater({ database }: Device) {
    await vi.advanceTimersByTimeAsync(1000);
    await completeAct(database);
  }

  beforeEach(async () => {
    vi.useFakeTimers({ now: new Date('2027-01-09T09:00') });
    deviceA = await signInTestDevice();
    deviceB = await signInTestDevice(createTestDevice(deviceA.server));
    await deviceA.database.write(async (transaction) => {
      await saveRecords(transaction, 'horse', [APOLLO, BIJOU]);
      await saveRecords(transaction, 'plannedAct', [act]);
    });
    for (const device of [deviceA, deviceB]) {
      await device.account.sync.syncNow();
      device.services.network.setConnected(false);
    }
    await completeLater(deviceA);
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  it('has one successor', async () => {
    await completeLater(deviceB);

    await syncInOrder(deviceA, deviceB);

    expect(await listOpenActs(deviceB.database)).toMatchObject([{ dueAt: NEXT_DUE_AT }]);
  });

  it('keeps an edit of the successor over a late duplicate', async () => {
    await renameSuccessor(deviceA.database, 'New shoes');
    await completeLater(deviceB);

    await syncInOrder(deviceA, deviceB);

    expect(await listOpenActs(deviceB.database)).toMatchObject([{ title: 'New shoes' }]);
  });

  it('reports no replaced edit for a late duplicate', async () => {
    await renameSuccessor(deviceA.database, 'New shoes');
    await completeLater(deviceB);

    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.database.read(countUnreadNotifications)).toBe(0);
  });

  it('keeps the completion of the successor over a late duplicate', async () => {
    await completeAct(deviceA.database, { plannedActId: (await getSuccessor(deviceA.database)).id });
    await completeLater(deviceB);

    await syncInOrder(deviceA, deviceB);

    expect(await listOpenActs(deviceB.database)).toMatchObject([
      { dueAt: new Date('2027-01-24T08:00').toISOString() },
    ]);
  });

  it('keeps its successor when an earlier Undo syncs first', async () => {
    await reopenAct(deviceA.database);
    await completeLater(deviceB);

    await syncInOrder(deviceA, deviceB, deviceA, deviceB);

    expect(await listOpenActs(deviceB.database)).toMatchObject([{ dueAt: NEXT_DUE_AT }]);
  });

  it('keeps its successor when an earlier Undo syncs last', async () => {
    await reopenAct(deviceA.database);
    await completeLater(deviceB);

    await syncInOrder(deviceB, deviceA, deviceB);

    expect(await listOpenActs(deviceB.database)).toMatchObject([{ dueAt: NEXT_DUE_AT }]);
  });

  it('has no successor when the Undo is later than both completions', async () => {
    await completeLater(deviceB);
    await vi.advanceTimersByTimeAsync(1000);
    await reopenAct(deviceA.database);

    await syncInOrder(deviceA, deviceB);

    expect(await listOpenActs(deviceB.database)).toMatchObject([{ id: act.id }]);
  });

  it('reports no replaced edit for a successor that was generated twice', async () => {
    await renameSuccessor(deviceA.database, 'New shoes');
    await completeLater(deviceB);
    await reopenAct(deviceB.database);
    await completeLater(deviceB);

    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.database.read(countUnreadNotifications)).toBe(0);
  });

  it('does not restore a successor that the keeper deleted', async () => {
    await reopenAct(deviceA.database);
    await completeLater(deviceB);
    const successor = await getSuccessor(deviceB.database);
    await deviceB.database.write((transaction) => deletePlannedAct(transaction, successor.id));

    await syncInOrder(deviceB, deviceA);

    expect(await listOpenActs(deviceA.database)).toEqual([]);
  });
});
