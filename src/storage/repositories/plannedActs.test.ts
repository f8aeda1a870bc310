import { describe, expect, it } from 'vitest';

import { buildSuccessor } from '@/models/planner/recurrence';
import { groupOccurrencesByDay } from '@/selectors/plannerSections';
import {
  APOLLO,
  BIJOU,
  BOTH_HORSE_IDS,
  buildActDueAt,
  buildDeathRecords,
  buildPlannerRecords,
  WEEKLY,
} from '@/test/plannerRecords';
import { createTestDatabase } from '@/test/testDatabase';

import { deleteRecords } from '../records';
import { listHorses } from './horses';
import {
  getPlannedAct,
  listCalendarActs,
  listDeceasedHorseNames,
  listFinishedPlannedActs,
  listHorseActs,
  listOpenHealthActs,
  listOpenPlannedActs,
  savePlannedAct,
} from './plannedActs';

const sharedAct = buildActDueAt('2027-01-12T08:00', { horseIds: BOTH_HORSE_IDS });
const apolloAct = buildActDueAt('2027-01-10T08:00', { title: 'Lesson' });
const doneAct = buildActDueAt('2027-01-02T08:00', { status: 'done' });
const skippedAct = buildActDueAt('2027-01-03T08:00', { status: 'skipped', horseIds: [BIJOU.id] });
const deletedAct = buildActDueAt('2027-01-04T08:00', { deleted: true });
const RECORDS = buildPlannerRecords(sharedAct, apolloAct, doneAct, skippedAct, deletedAct);
const APOLLO_DEATH = buildDeathRecords(APOLLO);

describe('listOpenPlannedActs', () => {
  it('lists planned acts earliest first', async () => {
    const database = await createTestDatabase(RECORDS);

    const acts = await database.read((reader) => listOpenPlannedActs(reader, {}));

    expect(acts).toMatchObject([apolloAct, sharedAct]);
  });

  it('stops at the limit', async () => {
    const database = await createTestDatabase(RECORDS);

    const acts = await database.read((reader) => listOpenPlannedActs(reader, { limit: 1 }));

    expect(acts).toMatchObject([apolloAct]);
  });

  it.each([
    ['deceased', APOLLO_DEATH],
    ['deleted', { horse: [{ ...APOLLO, deleted: true }, BIJOU] }],
    ['not yet synced', { horse: [BIJOU] }],
  ])('drops a horse that is %s, and keeps a shared act for the others', async (_name, records) => {
    const database = await createTestDatabase({ ...RECORDS, ...records });

    const acts = await database.read((reader) => listOpenPlannedActs(reader, {}));

    expect(acts).toMatchObject([{ id: sharedAct.id, horses: [{ name: 'Bijou' }] }]);
  });
});

describe('listDeceasedHorseNames', () => {
  it('names only the deceased horses of an act', async () => {
    const database = await createTestDatabase({ ...RECORDS, ...APOLLO_DEATH });

    const names = await database.read((reader) => listDeceasedHorseNames(reader, sharedAct.id));

    expect(names).toEqual(['Apollo']);
  });

  it('names no horse of a deleted act', async () => {
    const database = await createTestDatabase({ ...RECORDS, ...APOLLO_DEATH });

    const names = await database.read((reader) => listDeceasedHorseNames(reader, deletedAct.id));

    expect(names).toEqual([]);
  });
});

describe('listHorseActs', () => {
  it('lists the acts that include the horse', async () => {
    const database = await createTestDatabase(RECORDS);

    const acts = await database.read((reader) => listHorseActs(reader, { horseId: BIJOU.id, limit: 10 }));

    expect(acts).toMatchObject({ openActs: [sharedAct], finishedActs: [skippedAct] });
  });

  it('lists only the finished acts of a deceased horse', async () => {
    const database = await createTestDatabase({ ...RECORDS, ...APOLLO_DEATH });

    const acts = await database.read((reader) => listHorseActs(reader, { horseId: APOLLO.id, limit: 10 }));

    expect(acts).toMatchObject({ openActs: [], finishedActs: [doneAct] });
  });
});

describe('listOpenHealthActs', () => {
  it('matches the care kind and any of the horses', async () => {
    const deworming = { category: 'health', careKind: 'deworming' } as const;
    const match = buildActDueAt('2027-01-10T08:00', { ...deworming, horseIds: BOTH_HORSE_IDS });
    const otherHorseAct = buildActDueAt('2027-01-10T08:00', deworming);
    const otherKindAct = buildActDueAt('2027-01-10T08:00', {
      category: 'health',
      careKind: 'vaccination',
      horseIds: [BIJOU.id],
    });
    const database = await createTestDatabase(buildPlannerRecords(match, otherHorseAct, otherKindAct));

    const acts = await database.read((reader) =>
      listOpenHealthActs(reader, { horseIds: [BIJOU.id], careKind: 'deworming' }),
    );

    expect(acts).toMatchObject([match]);
  });
});

describe('listFinishedPlannedActs', () => {
  it('lists the latest first, up to the limit', async () => {
    const database = await createTestDatabase(RECORDS);

    const acts = await database.read((reader) => listFinishedPlannedActs(reader, { limit: 1 }));

    expect(acts).toMatchObject([skippedAct]);
  });
});

describe('listCalendarActs', () => {
  const query = { start: skippedAct.dueAt, end: apolloAct.dueAt, endOfToday: skippedAct.dueAt };

  it('omits the finished acts before the range and the planned acts after it', async () => {
    const database = await createTestDatabase(RECORDS);

    const acts = await database.read((reader) => listCalendarActs(reader, query));

    expect(acts).toMatchObject({ openActs: [apolloAct], finishedActs: [skippedAct] });
  });

  it('includes the overdue acts after a past range', async () => {
    const database = await createTestDatabase(RECORDS);

    const { openActs } = await database.read((reader) =>
      listCalendarActs(reader, { ...query, endOfToday: sharedAct.dueAt }),
    );

    expect(openActs).toMatchObject([apolloAct, sharedAct]);
  });

  it('yields each repeat once when a reopened act still has its successor', async () => {
    const reopenedAct = buildActDueAt('2027-01-10T08:00', WEEKLY);
    const successor = { ...reopenedAct, ...buildSuccessor(reopenedAct) };
    const database = await createTestDatabase(buildPlannerRecords(reopenedAct, successor));
    const range = { ...query, end: '2027-01-25T00:00:00.000Z' };

    const { openActs } = await database.read((reader) => listCalendarActs(reader, range));

    expect(groupOccurrencesByDay(openActs, range, new Date(range.start)).get('2027-01-24')).toHaveLength(1);
  });
});

describe('the next act in listHorses', () => {
  it('is the earliest planned act of each horse', async () => {
    const database = await createTestDatabase(RECORDS);

    expect(await database.read(listHorses)).toMatchObject([
      { id: APOLLO.id, nextAct: { title: 'Lesson', dueAt: apolloAct.dueAt } },
      { id: BIJOU.id, nextAct: { title: 'Farrier', dueAt: sharedAct.dueAt } },
    ]);
  });

  it('is null when every act is finished or deleted', async () => {
    const database = await createTestDatabase(buildPlannerRecords(doneAct, skippedAct, deletedAct));

    expect(await database.read(listHorses)).toMatchObject([{ nextAct: null }, { nextAct: null }]);
  });
});

describe('savePlannedAct', () => {
  it('keeps the status of an act that was finished during the edit', async () => {
    const database = await createTestDatabase(RECORDS);

    await database.write((transaction) => savePlannedAct(transaction, { ...apolloAct, id: doneAct.id }));

    expect(await database.read((reader) => getPlannedAct(reader, doneAct.id))).toMatchObject({
      title: 'Lesson',
      status: 'done',
    });
  });

  it('rejects an act whose only horse is deceased', async () => {
    const database = await createTestDatabase({ ...RECORDS, ...APOLLO_DEATH });

    const result = database.write((transaction) => savePlannedAct(transaction, apolloAct));

    await expect(result).rejects.toThrow('deceased or deleted horse');
  });

  it('keeps a deceased horse, which returns when its death is deleted', async () => {
    const database = await createTestDatabase({ ...RECORDS, ...APOLLO_DEATH });

    await database.write((transaction) =>
      savePlannedAct(transaction, { ...sharedAct, horseIds: [BIJOU.id] }),
    );
    await database.write((transaction) =>
      deleteRecords(transaction, 'movement', [APOLLO_DEATH.movement[0].id]),
    );

    const act = await database.read((reader) => getPlannedAct(reader, sharedAct.id));
    expect(act?.horses).toMatchObject([{ name: 'Apollo' }, { name: 'Bijou' }]);
  });
});
