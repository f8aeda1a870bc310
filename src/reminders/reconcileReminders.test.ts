import { addHours } from 'date-fns';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { PlannedAct } from '@/models/records';
import type { Database, Transaction } from '@/storage/database';
import { saveRecords } from '@/storage/records';
import { updateNotificationPrefs } from '@/storage/repositories/notificationPrefs';
import { listNotifications } from '@/storage/repositories/notifications';
import { completePlannedAct } from '@/storage/repositories/plannedActStatus';
import { deletePlannedAct, savePlannedAct } from '@/storage/repositories/plannedActs';
import { createFakeNotifications, type FakeNotifications } from '@/test/fakes/notifications';
import {
  APOLLO,
  BOTH_HORSE_IDS,
  buildActDueAt,
  buildDeathRecords,
  buildPlannerRecords,
} from '@/test/plannerRecords';
import { createTestDatabase, insertRecords } from '@/test/testDatabase';

import { reconcileReminders } from './reconcileReminders';

const act = buildActDueAt('2027-01-10T08:30', { horseIds: BOTH_HORSE_IDS });
const FIRE_AT = new Date('2027-01-10T07:30');
const imminentAct = buildActDueAt('2027-01-09T10:00');

let database: Database;
let notifications: FakeNotifications;

beforeEach(async () => {
  vi.useFakeTimers({ now: new Date('2027-01-09T09:41') });
  database = await createTestDatabase(buildPlannerRecords());
  notifications = createFakeNotifications();
  notifications.setPermission('granted');
});

afterEach(() => {
  vi.useRealTimers();
});

function runReconciliation() {
  return reconcileReminders(database, notifications);
}

async function applyEdit(operation: (transaction: Transaction) => Promise<unknown>) {
  await database.write(operation);
  await runReconciliation();
}

function saveAct(plannedAct: PlannedAct) {
  return applyEdit((transaction) => savePlannedAct(transaction, plannedAct));
}

async function advanceClockTo(time: Date) {
  vi.setSystemTime(time);
  notifications.deliverDue();
  await runReconciliation();
}

function listCentreRows() {
  return database.read((reader) => listNotifications(reader, 100));
}

describe('the schedule', () => {
  it('holds a reminder at dueAt minus remindMinutes, worded for that time', async () => {
    await saveAct(act);

    expect(await notifications.listScheduled()).toMatchObject([
      {
        plannedActId: act.id,
        fireAt: FIRE_AT.toISOString(),
        title: 'Farrier today at 08:30',
        body: 'Apollo and Bijou',
      },
    ]);
  });

  it('holds the nearest 60 of 120 reminders', async () => {
    // The later an act is due, the earlier its reminder fires.
    const acts = Array.from({ length: 120 }, (_, index) =>
      buildActDueAt(addHours('2027-02-01T08:00', -index).toISOString(), {
        remindMinutes: 10_080 - index * 70,
      }),
    );
    await insertRecords(database, { plannedAct: acts });

    await runReconciliation();

    expect(await notifications.listScheduled()).toMatchObject(
      acts.slice(0, 60).map(({ id }) => ({ plannedActId: id })),
    );
  });

  it('moves the reminder of an edited act', async () => {
    await saveAct(act);

    await saveAct({ ...act, remindMinutes: 0 });

    expect(await notifications.listScheduled()).toMatchObject([{ fireAt: act.dueAt }]);
  });

  it('follows a renamed horse', async () => {
    await saveAct(act);

    await applyEdit((transaction) => saveRecords(transaction, 'horse', [{ ...APOLLO, name: 'Zeus' }]));

    expect(await notifications.listScheduled()).toMatchObject([{ body: 'Bijou and Zeus' }]);
  });

  it('drops a deceased horse from a shared reminder', async () => {
    await saveAct(act);
    await insertRecords(database, buildDeathRecords(APOLLO));

    await runReconciliation();

    expect(await notifications.listScheduled()).toMatchObject([{ body: 'Bijou' }]);
  });

  it.each<[string, (transaction: Transaction) => Promise<void>]>([
    ['its act is done', (transaction) => completePlannedAct(transaction, { plannedActId: act.id })],
    ['its act is deleted', (transaction) => deletePlannedAct(transaction, act.id)],
    [
      'reminders are switched off',
      (transaction) => updateNotificationPrefs(transaction, { reminders: false }),
    ],
  ])('loses a reminder when %s', async (_name, operation) => {
    await saveAct(act);

    await applyEdit(operation);

    expect(await notifications.listScheduled()).toEqual([]);
  });

  it('is left alone when nothing changed', async () => {
    await saveAct(act);
    const scheduleSpy = vi.spyOn(notifications, 'schedule');

    await runReconciliation();

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('gets the other reminders when the system rejects one', async () => {
    const laterAct = buildActDueAt('2027-01-20T08:00');
    await insertRecords(database, { plannedAct: [act, laterAct] });
    vi.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Invalid trigger'));

    await runReconciliation();

    expect(await notifications.listScheduled()).toMatchObject([{ plannedActId: laterAct.id }]);
  });

  it('keeps a reminder that the system is late in firing', async () => {
    await saveAct(act);
    vi.setSystemTime('2027-01-10T07:45');

    await runReconciliation();

    expect(await notifications.listScheduled()).toHaveLength(1);
  });
});

describe('a reminder whose time has passed at Save', () => {
  it('fires at once when the act is still ahead', async () => {
    await saveAct(imminentAct);

    expect(notifications.deliveredNotifications).toMatchObject([{ title: 'Farrier today at 10:00' }]);
  });

  it('does not fire when the act is past', async () => {
    await saveAct(buildActDueAt('2027-01-09T09:00'));

    expect(notifications.deliveredNotifications).toEqual([]);
  });

  it('fires at once for the next occurrence of a daily act', async () => {
    const dailyAct = buildActDueAt('2027-01-09T08:00', { repeatUnit: 'days', remindMinutes: 1440 });
    await saveAct(dailyAct);

    await applyEdit((transaction) => completePlannedAct(transaction, { plannedActId: dailyAct.id }));

    expect(notifications.deliveredNotifications).toMatchObject([{ title: 'Farrier tomorrow at 08:00' }]);
  });

  it('does not fire without permission', async () => {
    notifications.setPermission('undetermined');

    await saveAct(imminentAct);

    expect(notifications.deliveredNotifications).toEqual([]);
  });

  it('fires once permission is granted', async () => {
    notifications.setPermission('undetermined');
    await saveAct(imminentAct);

    await notifications.requestPermission();
    await runReconciliation();

    expect(notifications.deliveredNotifications).toHaveLength(1);
  });

  it('does not fire again when the act is renamed', async () => {
    await saveAct(imminentAct);

    await saveAct({ ...imminentAct, title: 'New shoes' });

    expect(notifications.deliveredNotifications).toHaveLength(1);
  });
});

describe('a reminder that has fired', () => {
  beforeEach(async () => {
    await saveAct(act);
    await advanceClockTo(FIRE_AT);
  });

  it('has one unread row in the notification centre', async () => {
    await runReconciliation();

    expect(await listCentreRows()).toMatchObject([
      { type: 'reminder', targetId: act.id, createdAt: FIRE_AT.toISOString(), read: false },
    ]);
  });

  it('does not fire again when its act is saved', async () => {
    await saveAct({ ...act, title: 'New shoes' });

    expect(notifications.deliveredNotifications).toHaveLength(1);
  });

  it('is not scheduled again when the clock is set back', async () => {
    await advanceClockTo(addHours(FIRE_AT, -1));

    expect(await notifications.listScheduled()).toEqual([]);
  });

  it('is not repeated for a horse that was left out of the completion', async () => {
    await applyEdit((transaction) =>
      completePlannedAct(transaction, { plannedActId: act.id, horseIds: [APOLLO.id] }),
    );

    expect(notifications.deliveredNotifications).toHaveLength(1);
    expect(await listCentreRows()).toHaveLength(1);
  });
});

describe('a reminder that the system fires a second early', () => {
  it('is not scheduled again', async () => {
    await saveAct(act);
    await notifications.clearAll();

    await advanceClockTo(new Date(FIRE_AT.getTime() - 1000));

    expect(await notifications.listScheduled()).toEqual([]);
  });
});

describe('the notification centre', () => {
  it('gets a reminder that fired days ago, while the app was closed', async () => {
    await saveAct(act);

    await advanceClockTo(new Date('2027-01-15T12:00'));

    expect(await listCentreRows()).toMatchObject([{ createdAt: FIRE_AT.toISOString() }]);
  });

  it('starts on a new device with only the reminders of acts that are still ahead', async () => {
    await insertRecords(database, { plannedAct: [buildActDueAt('2027-01-02T08:00'), imminentAct] });

    await runReconciliation();

    expect(await listCentreRows()).toMatchObject([{ targetId: imminentAct.id }]);
    expect(notifications.deliveredNotifications).toEqual([]);
  });

  it('gets no reminder that elapsed while reminders were switched off', async () => {
    await saveAct(act);
    await applyEdit((transaction) => updateNotificationPrefs(transaction, { reminders: false }));
    await advanceClockTo(FIRE_AT);

    await applyEdit((transaction) => updateNotificationPrefs(transaction, { reminders: true }));

    expect(await listCentreRows()).toEqual([]);
  });
});
