import { Platform } from 'react-native';

import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const Notifications = jest.requireMock('expo-notifications');

const REMINDER = {
  id: 'reminder-1',
  title: 'Deworming',
  body: 'Éclair',
  plannedActId: 'act-1',
  fireAt: '2027-03-01T09:00:00.000Z',
};
const REQUEST = {
  identifier: 'reminder-1',
  content: { title: 'Deworming', body: 'Éclair', data: { plannedActId: 'act-1', fireAt: REMINDER.fireAt } },
};
const RESPONSE = { notification: { request: REQUEST } };

function setLastResponse(response: typeof RESPONSE | null) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-03-01T08:00:00Z') });
  Notifications.clearLastNotificationResponse.mockImplementation(() => setLastResponse(null));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  ])('maps %j to %s before any request', async (response, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotificationService().getPermission()).toBe(expectedStatus);
  });

  it('stays denied after a refusal that Android allows to be asked again', async () => {
    const response = { status: 'denied', canAskAgain: true };
    Notifications.requestPermissionsAsync.mockResolvedValue(response);
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    const notifications = createNotificationService();

    await notifications.requestPermission();

    expect(await notifications.getPermission()).toBe('denied');
  });

  it('creates the Android channel before requesting permission', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

    await createNotificationService().requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

describe('scheduling', () => {
  it('schedules a future reminder under its id, with a date trigger', async () => {
    await createNotificationService().schedule(REMINDER);

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      ...REQUEST,
      trigger: { type: 'date', date: new Date(REMINDER.fireAt), channelId: 'reminders' },
    });
  });

  it.each(['2027-03-01T07:00:00.000Z', '2027-03-01T08:00:00.900Z'])(
    'fires a reminder for %s immediately',
    async (fireAt) => {
      await createNotificationService().schedule({ ...REMINDER, fireAt });

      expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
        channelId: 'reminders',
      });
    },
  );

  it('lists the scheduled reminders', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);

    expect(await createNotificationService().listScheduled()).toEqual([REMINDER]);
  });

  it('clears scheduled and delivered notifications', async () => {
    await createNotificationService().clearAll();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('delivery', () => {
  it('shows a banner while the app is in the foreground', async () => {
    createNotificationService();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it('passes a received reminder to the listener', () => {
    const listener = jest.fn();
    createNotificationService().onReceived(listener);
    const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;

    emitNotification({ request: REQUEST });

    expect(listener).toHaveBeenCalledWith(REMINDER);
  });

  it('returns the launch press once', () => {
    setLastResponse(RESPONSE);
    const notifications = createNotificationService();

    const presses = [notifications.consumeLaunchPress(), notifications.consumeLaunchPress()];

    expect(presses).toEqual([REMINDER, null]);
  });

  it('delivers a press to the listener instead of keeping it as the launch press', () => {
    const listener = jest.fn();
    const notifications = createNotificationService();
    notifications.onPressed(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    setLastResponse(RESPONSE);

    emitResponse(RESPONSE);

    expect(listener).toHaveBeenCalledWith(REMINDER);
    expect(notifications.consumeLaunchPress()).toBeNull();
  });
});
