import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { saveRecords } from '@/storage/records';
import { countUnreadNotifications } from '@/storage/repositories/notifications';
import { savePlannedAct } from '@/storage/repositories/plannedActs';
import { APOLLO, buildActDueAt } from '@/test/plannerRecords';
import { createTestDevice, relaunchTestDevice, signInTestDevice } from '@/test/testAccount';

import { createReminderEngine } from './reminderEngine';

const act = buildActDueAt('2027-01-09T10:30');
const FIRE_AT = new Date('2027-01-09T09:30');

let device: Awaited<ReturnType<typeof signInTestDevice>>;

function flushTasks() {
  return vi.advanceTimersByTimeAsync(0);
}

async function listScheduledTimes() {
  return (await device.services.notifications.listScheduled()).map(({ fireAt }) => fireAt);
}

async function setOffsetOnOtherDevice(remindMinutes: number) {
  const { database, account } = await signInTestDevice(createTestDevice(device.server));
  await database.write((transaction) => savePlannedAct(transaction, { ...act, remindMinutes }));
  await account.sync.syncNow();
}

beforeEach(async () => {
  vi.useFakeTimers({ now: new Date('2027-01-09T09:00') });
  device = await signInTestDevice();
  device.services.notifications.setPermission('granted');
  await device.database.write(async (transaction) => {
    await saveRecords(transaction, 'horse', [APOLLO]);
    await savePlannedAct(transaction, act);
  });
  await flushTasks();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('reminders of a signed-in account', () => {
  it('are scheduled after an edit', async () => {
    expect(await listScheduledTimes()).toEqual([FIRE_AT.toISOString()]);
  });

  it('are scheduled at launch', async () => {
    await device.services.notifications.clearAll();

    await relaunchTestDevice(device);
    await flushTasks();

    expect(await listScheduledTimes()).toEqual([FIRE_AT.toISOString()]);
  });

  it('are scheduled again at launch although the system still lists them', async () => {
    const scheduleSpy = vi.spyOn(device.services.notifications, 'schedule');
    const { database, services } = device;
    const engine = createReminderEngine({ ...services, database });

    await engine.reconcileNow();
    await engine.stop();

    expect(scheduleSpy).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ plannedActId: act.id }));
  });

  it('are scheduled again on foreground although the system still lists them', async () => {
    const scheduleSpy = vi.spyOn(device.services.notifications, 'schedule');

    device.services.appState.emitForeground();
    await flushTasks();

    expect(scheduleSpy).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ plannedActId: act.id }));
  });

  it('are rescheduled when a push message announces an edit', async () => {
    await setOffsetOnOtherDevice(0);

    device.services.push.emitMessage();
    await flushTasks();

    expect(await listScheduledTimes()).toEqual([act.dueAt]);
  });

  it('fire at once when another device moves their time into the past', async () => {
    await setOffsetOnOtherDevice(1440);

    device.services.push.emitMessage();
    await flushTasks();

    expect(device.services.notifications.deliveredNotifications).toMatchObject([{ plannedActId: act.id }]);
  });

  it('do not fire again when another device saves their act afterwards', async () => {
    vi.setSystemTime(FIRE_AT);
    device.services.notifications.deliverDue();
    await setOffsetOnOtherDevice(act.remindMinutes);

    await device.account.runBackgroundWork();

    expect(device.services.notifications.deliveredNotifications).toHaveLength(1);
  });

  it('are rescheduled before the background work resolves', async () => {
    await setOffsetOnOtherDevice(0);

    await device.account.runBackgroundWork();

    expect(await listScheduledTimes()).toEqual([act.dueAt]);
  });

  it('reach the notification centre on foreground', async () => {
    vi.setSystemTime(FIRE_AT);

    device.services.appState.emitForeground();
    await flushTasks();

    expect(await device.database.read(countUnreadNotifications)).toBe(1);
  });

  it('reach the notification centre on time without permission', async () => {
    device.services.notifications.setPermission('denied');

    await vi.advanceTimersByTimeAsync(FIRE_AT.getTime() - Date.now());

    expect(await device.database.read(countUnreadNotifications)).toBe(1);
  });

  it('are cancelled at sign-out, even during a reconciliation', async () => {
    await device.database.write((transaction) =>
      savePlannedAct(transaction, buildActDueAt('2027-01-20T08:00')),
    );

    await device.sessionManager.signOut();
    await flushTasks();

    expect(await listScheduledTimes()).toEqual([]);
  });
});
