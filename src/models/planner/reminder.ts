import { addSeconds, subMinutes } from 'date-fns';

import type { Timestamp } from '@/utils/dates';

import type { PlannedAct } from '../records';

// The system may fire a notification slightly early; it must not then be scheduled a second time.
const EARLY_DELIVERY_SECONDS = 5;

export type ReminderSource = Pick<PlannedAct, 'id' | 'dueAt' | 'remindMinutes'>;

export function getFireAt({ dueAt, remindMinutes }: Omit<ReminderSource, 'id'>): Timestamp {
  return subMinutes(dueAt, remindMinutes).toISOString();
}

/** A reminder is identified by its act and its time, so only a change of that time makes a new one. */
export function getReminderId(act: ReminderSource): string {
  return `${act.id}/${getFireAt(act)}`;
}

/** Returns the latest reminder time that counts as elapsed at `now`. */
export function getElapsedCutoff(now: Date): Timestamp {
  return addSeconds(now, EARLY_DELIVERY_SECONDS).toISOString();
}
