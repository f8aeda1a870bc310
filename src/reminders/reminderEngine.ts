import type { Services } from '@/services/services';
import type { ChangeTopic, Database } from '@/storage/database';
import { coalesceCalls } from '@/utils/concurrency';

import { reconcileReminders } from './reconcileReminders';

// Movements and places decide whether a horse is deceased.
const REMINDER_TOPICS: readonly ChangeTopic[] = [
  'plannedAct',
  'notificationPrefs',
  'horse',
  'movement',
  'place',
];
const MAX_TIMER_DELAY_MS = 3_600_000;

export interface ReminderEngine {
  /** Never rejects: a failed reconciliation is repeated by the next one. */
  reconcileNow(): Promise<void>;
  /** Resolves once no reconciliation is running. Scheduled notifications are left as they are. */
  stop(): Promise<void>;
}

interface ReminderEngineDependencies extends Pick<Services, 'appState' | 'notifications'> {
  readonly database: Database;
}

/** Reconciles reminders after an edit or a pull, on foreground, and when one fires. */
export function createReminderEngine({
  database,
  appState,
  notifications,
}: ReminderEngineDependencies): ReminderEngine {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  // Android still lists the alarms that a force-stop cancelled, and an alarm stays inexact after the
  // keeper allows exact ones. Every reminder is therefore scheduled again at launch and on foreground.
  let shouldRescheduleAll = true;

  const reconcileNow = coalesceCalls(async () => {
    clearTimeout(timer);
    if (isStopped) return;
    const options = { shouldRescheduleAll };
    shouldRescheduleAll = false;
    const nextFireAt = await reconcileReminders(database, notifications, options).catch(() => undefined);
    // Without permission the system reports nothing, so a timer keeps the notification centre current.
    const delayMs = nextFireAt ? Date.parse(nextFireAt) - Date.now() : Infinity;
    timer = setTimeout(() => void reconcileNow(), Math.min(delayMs, MAX_TIMER_DELAY_MS));
  });

  const subscriptions = [
    database.onChange((topics) => {
      if (topics.some((topic) => REMINDER_TOPICS.includes(topic))) void reconcileNow();
    }),
    appState.onForeground(() => {
      shouldRescheduleAll = true;
      void reconcileNow();
    }),
    notifications.onReceived(() => void reconcileNow()),
  ];

  return {
    reconcileNow,
    stop: () => {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      // This run follows any current one and only clears its timer.
      return reconcileNow();
    },
  };
}
