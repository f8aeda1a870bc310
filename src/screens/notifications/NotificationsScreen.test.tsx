import { act, screen } from '@testing-library/react-native';

import { getNotificationPrefs } from '@/storage/repositories/notificationPrefs';
import {
  addNotification,
  listNotifications,
  type NotificationDraft,
} from '@/storage/repositories/notifications';
import { APOLLO, buildActDueAt, buildDeathRecords, buildPlannerRecords } from '@/test/plannerRecords';
import { flushUpdates, openTab, pressButton, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testAccount';
import { insertRecords } from '@/test/testDatabase';

const plannedAct = buildActDueAt('2027-01-10T08:30');
const RECORDS = buildPlannerRecords(plannedAct);
const REMINDER = {
  type: 'reminder',
  title: 'Farrier',
  body: 'Apollo',
  targetType: 'plannedAct',
  targetId: plannedAct.id,
} as const;
const SYNC_PROBLEM = {
  type: 'sync',
  title: 'Sync problem',
  body: '1 change is safe on this phone.',
} as const;

async function openCentre(...drafts: NotificationDraft[]) {
  const device = await renderApp(RECORDS);
  for (const draft of drafts)
    await act(() => device.database.write((transaction) => addNotification(transaction, draft)));
  await pressButton(/^Notifications/);
  return device;
}

describe('notification centre', () => {
  it('opens the act of a reminder', async () => {
    await openCentre(REMINDER);

    await pressButton(/^Farrier tomorrow at 08:30/);

    expect(screen.getByRole('heading', { name: 'Farrier' })).toBeOnTheScreen();
  });

  it('says that the act of a reminder was deleted', async () => {
    await openCentre({ ...REMINDER, targetId: 'deleted-act' });

    await pressButton(/^Farrier/);

    expect(screen.getByText('This planned act was deleted')).toBeOnTheScreen();
  });

  it('says that the only horse of a reminder is deceased', async () => {
    const { database } = await openCentre(REMINDER);
    await act(() => insertRecords(database, buildDeathRecords(APOLLO)));

    await pressButton(/^Farrier/);

    expect(screen.getByText('Apollo is recorded as deceased.')).toBeOnTheScreen();
  });

  it('opens Settings for a sync problem', async () => {
    await openCentre(SYNC_PROBLEM);

    await pressButton(/^Sync problem/);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('lowers the count on the bell when an item is opened', async () => {
    await openCentre(REMINDER, SYNC_PROBLEM);

    await pressButton(/^Sync problem/);

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });

  it('marks all as read', async () => {
    await openCentre(REMINDER, SYNC_PROBLEM);

    await pressButton('Mark all as read');

    expect(screen.queryAllByRole('button', { name: /unread$/ })).toEqual([]);
  });
});

describe('notification settings', () => {
  it('switches a category off', async () => {
    const { database } = await openCentre();
    await pressButton('Notification settings');

    await pressButton(/Sync problems/, 'switch');

    expect(await database.read(getNotificationPrefs)).toMatchObject({ reminders: true, sync: false });
  });

  it('applies the default reminder to a new act', async () => {
    await renderApp();
    await openTab('Planner');
    await pressButton('Notifications');
    await pressButton('Notification settings');

    await pressButton(/Default reminder/);
    await pressButton('2 days', 'radio');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Plan an act');

    expect(screen.getByRole('radio', { name: '2 days' })).toBeChecked();
  });
});

describe('a tapped system notification', () => {
  it('opens its act from a cold start', async () => {
    const device = createTestDevice();
    device.services.notifications.emitPress({
      ...REMINDER,
      id: 'reminder-1',
      plannedActId: plannedAct.id,
      fireAt: plannedAct.dueAt,
    });

    await renderApp(RECORDS, device);

    expect(await screen.findByRole('heading', { name: 'Farrier' })).toBeOnTheScreen();
  });

  it('is marked read in the notification centre', async () => {
    const { services, database } = await renderApp(RECORDS);
    await openTab('Planner');
    await pressButton('Allow notifications');
    const [reminder] = await services.notifications.listScheduled();
    jest.setSystemTime(new Date(reminder!.fireAt));

    act(() => services.notifications.emitPress(reminder!));
    await flushUpdates();

    expect(await database.read((reader) => listNotifications(reader, 10))).toMatchObject([{ read: true }]);
  });
});
