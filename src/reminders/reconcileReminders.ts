import { isOverdue, type PlannedActWithHorses } from '@/models/planner/plannedAct';
import { getElapsedCutoff, getFireAt, getReminderId } from '@/models/planner/reminder';
import { formatHorseNames, formatReminderTitle } from '@/selectors/plannedActText';
import type { LocalNotification, NotificationService } from '@/services/notifications';
import type { Database, Transaction } from '@/storage/database';
import { markRemindersFired, recordReminderIfElapsed } from '@/storage/repositories/elapsedReminders';
import { getNotificationPrefs } from '@/storage/repositories/notificationPrefs';
import { addNotification } from '@/storage/repositories/notifications';
import {
  findOpenActs,
  getReminderState,
  listActsWithElapsedReminder,
  listActsWithLateReminder,
  listActsWithUpcomingReminder,
  saveReminderState,
  type ReminderState,
} from '@/storage/repositories/reminders';
import { indexById } from '@/utils/collections';
import type { Timestamp } from '@/utils/dates';

// iOS keeps at most 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;

interface ReminderPlan {
  /** The notifications that the system should hold or fire at once. */
  readonly expected: readonly LocalNotification[];
  /** Elapsed reminders that the system has yet to fire: an inexact Android alarm can be an hour late. */
  readonly delayedIds: readonly string[];
  /** The reminders that are next to fire, whether or not they can be delivered. */
  readonly upcoming: readonly LocalNotification[];
}

/**
 * Adds elapsed reminders to the notification centre, and makes the system's schedule match the
 * planned acts. Returns the time of the next reminder. With `shouldRescheduleAll`, the notifications
 * that the system already lists are scheduled again.
 */
export async function reconcileReminders(
  database: Database,
  notifications: NotificationService,
  { shouldRescheduleAll = false } = {},
): Promise<Timestamp | undefined> {
  const hasPermission = (await notifications.getPermission()) === 'granted';
  // Read before the transaction's time is taken, so a reminder that has just fired counts as elapsed.
  const scheduled = await notifications.listScheduled();
  const plan = await database.write(async (transaction) => {
    const state = await getReminderState(transaction);
    await recordElapsedReminders(transaction, state);
    const nextPlan = await buildPlan(transaction, scheduled, hasPermission);
    await saveReminderState(transaction, { ...state, upcomingIds: nextPlan.upcoming.map(({ id }) => id) });
    return nextPlan;
  });
  const obsolete = listObsoleteReminders(scheduled, plan);
  const unscheduled = shouldRescheduleAll ? plan.expected : listChangedReminders(scheduled, plan);
  // One rejected notification must not block the others; the next reconciliation retries it.
  await Promise.allSettled(obsolete.map(({ id }) => notifications.cancel(id)));
  await Promise.allSettled(unscheduled.map((reminder) => notifications.schedule(reminder)));
  return plan.upcoming[0]?.fireAt;
}

/** No listener runs while the app is closed, so the centre's rows are derived from reminder times. */
async function recordElapsedReminders(transaction: Transaction, state: ReminderState): Promise<void> {
  const firedActs: PlannedActWithHorses[] = [];
  for (const act of await listActsWithElapsedReminder(transaction, transaction.now)) {
    if (wasPulledLate(act, state, transaction.now)) {
      await recordReminderIfElapsed(transaction, act, { needsDelivery: true });
    } else {
      firedActs.push(act);
    }
  }
  await markRemindersFired(transaction, firedActs);
  // A new device lists no reminder for the acts that were already overdue when it signed in.
  for (const act of firedActs.filter(({ dueAt }) => dueAt >= state.firstReconciledAt)) {
    await addReminderToCentre(transaction, buildReminder(act, getFireAt(act)));
  }
}

/** Returns whether `act` is still ahead and was edited since sign-in, too late for its reminder to be scheduled. */
function wasPulledLate(act: PlannedActWithHorses, state: ReminderState, now: Date): boolean {
  return (
    !isOverdue(act, now) &&
    act.updatedAt >= state.firstReconciledAt &&
    !state.upcomingIds.includes(getReminderId(act))
  );
}

async function buildPlan(
  transaction: Transaction,
  scheduled: readonly LocalNotification[],
  hasPermission: boolean,
): Promise<ReminderPlan> {
  const canDeliver = hasPermission && (await getNotificationPrefs(transaction)).reminders;
  const late = await claimLateReminders(transaction, canDeliver);
  const upcomingActs = await listActsWithUpcomingReminder(transaction, MAX_SCHEDULED_COUNT);
  const upcoming = upcomingActs.map((act) => buildReminder(act, getFireAt(act)));
  return {
    expected: canDeliver ? [...late, ...upcoming] : [],
    delayedIds: canDeliver ? await listDelayedIds(transaction, scheduled) : [],
    upcoming,
  };
}

/** A late reminder stays flagged until `canDeliver`, because permission is requested after the first save. */
async function claimLateReminders(
  transaction: Transaction,
  canDeliver: boolean,
): Promise<LocalNotification[]> {
  const acts = await listActsWithLateReminder(transaction, transaction.now);
  const reminders = acts.map((act) => buildReminder(act, transaction.now.toISOString()));
  for (const reminder of reminders) await addReminderToCentre(transaction, reminder);
  if (canDeliver) await markRemindersFired(transaction, acts);
  return reminders;
}

async function listDelayedIds(
  transaction: Transaction,
  scheduled: readonly LocalNotification[],
): Promise<string[]> {
  const cutoff = getElapsedCutoff(transaction.now);
  const actIds = scheduled.filter(({ fireAt }) => fireAt <= cutoff).map(({ plannedActId }) => plannedActId);
  return (await findOpenActs(transaction, actIds)).map(getReminderId);
}

function buildReminder(act: PlannedActWithHorses, fireAt: Timestamp): LocalNotification {
  return {
    id: getReminderId(act),
    title: formatReminderTitle(act, new Date(fireAt)),
    body: formatHorseNames(act),
    plannedActId: act.id,
    fireAt,
  };
}

function addReminderToCentre(
  transaction: Transaction,
  { plannedActId, fireAt, ...content }: LocalNotification,
): Promise<void> {
  return addNotification(transaction, {
    ...content,
    type: 'reminder',
    targetType: 'plannedAct',
    targetId: plannedActId,
    createdAt: fireAt,
  });
}

function listObsoleteReminders(
  scheduled: readonly LocalNotification[],
  { expected, delayedIds }: ReminderPlan,
): LocalNotification[] {
  const retainedIds = new Set([...expected.map(({ id }) => id), ...delayedIds]);
  return scheduled.filter(({ id }) => !retainedIds.has(id));
}

function listChangedReminders(
  scheduled: readonly LocalNotification[],
  { expected }: ReminderPlan,
): LocalNotification[] {
  const scheduledById = indexById(scheduled);
  return expected.filter(({ id, title, body }) => {
    const current = scheduledById.get(id);
    return current?.title !== title || current.body !== body;
  });
}
