import { getElapsedCutoff, getFireAt, type ReminderSource } from '@/models/planner/reminder';

import type { Transaction } from '../database';

export interface ElapsedReminderOptions {
  /** Whether the next reconciliation fires the reminder, provided that its act is still ahead. */
  readonly needsDelivery: boolean;
}

/** Records the reminder of an act being saved if its time has passed, unless it is already recorded. */
export async function recordReminderIfElapsed(
  transaction: Transaction,
  act: ReminderSource,
  { needsDelivery }: ElapsedReminderOptions,
): Promise<void> {
  const fireAt = getFireAt(act);
  if (fireAt > getElapsedCutoff(transaction.now)) return;
  await transaction.run(
    null,
    'INSERT OR IGNORE INTO elapsed_reminders (plannedActId, fireAt, needsDelivery) VALUES (?, ?, ?)',
    [act.id, fireAt, Number(needsDelivery)],
  );
}

/** Records that the reminders of `acts` must never be scheduled or delivered again. */
export async function markRemindersFired(
  transaction: Transaction,
  acts: readonly ReminderSource[],
): Promise<void> {
  await transaction.run(
    null,
    `INSERT OR REPLACE INTO elapsed_reminders (plannedActId, fireAt, needsDelivery)
     SELECT value ->> 'id', value ->> 'fireAt', 0 FROM json_each(?)`,
    [JSON.stringify(acts.map((act) => ({ id: act.id, fireAt: getFireAt(act) })))],
  );
}
