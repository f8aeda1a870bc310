import type { PlannedActWithHorses } from '@/models/planner/plannedAct';
import { getElapsedCutoff } from '@/models/planner/reminder';
import type { SqlValue } from '@/services/sqlite';
import type { Timestamp } from '@/utils/dates';

import type { SqlReader, Transaction } from '../database';
import { selectPlannedActs } from './plannedActs';

// The SQL form of getFireAt. It must equal the expression of the index open_acts_by_reminder_time.
const FIRE_AT = "strftime('%Y-%m-%dT%H:%M:%fZ', dueAt, '-' || remindMinutes || ' minutes')";

function selectOpenActs(
  reader: SqlReader,
  condition: string,
  params: SqlValue[],
): Promise<PlannedActWithHorses[]> {
  return selectPlannedActs(
    reader,
    `LEFT JOIN elapsed_reminders AS elapsed ON elapsed.plannedActId = acts.id AND elapsed.fireAt = ${FIRE_AT}
     WHERE status = 'planned' AND ${condition}`,
    params,
  );
}

/** Returns the acts whose reminder time has passed without being recorded in `elapsed_reminders`. */
export function listActsWithElapsedReminder(reader: SqlReader, now: Date): Promise<PlannedActWithHorses[]> {
  return selectOpenActs(reader, `elapsed.fireAt IS NULL AND ${FIRE_AT} <= ?`, [getElapsedCutoff(now)]);
}

/** Returns the acts that are still ahead and whose reminder is flagged for immediate delivery. */
export function listActsWithLateReminder(reader: SqlReader, now: Date): Promise<PlannedActWithHorses[]> {
  // The subquery makes SQLite start from the few flagged reminders instead of from every act.
  return selectOpenActs(
    reader,
    `id IN (SELECT plannedActId FROM elapsed_reminders WHERE needsDelivery)
     AND elapsed.needsDelivery AND dueAt > ?`,
    [now.toISOString()],
  );
}

/** Returns the `limit` acts whose reminders fire next, in that order. */
export function listActsWithUpcomingReminder(
  reader: SqlReader,
  limit: number,
): Promise<PlannedActWithHorses[]> {
  return selectOpenActs(reader, `elapsed.fireAt IS NULL ORDER BY ${FIRE_AT}, id LIMIT ?`, [limit]);
}

export function findOpenActs(reader: SqlReader, ids: readonly string[]): Promise<PlannedActWithHorses[]> {
  return selectOpenActs(reader, 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

/** Returns when this device first reconciled reminders, which the first call sets to now. */
export async function ensureFirstReconciledAt(transaction: Transaction): Promise<Timestamp> {
  const state = await transaction.getFirst<{ firstReconciledAt: Timestamp }>(
    'SELECT firstReconciledAt FROM reminder_state',
  );
  if (state) return state.firstReconciledAt;
  const now = transaction.now.toISOString();
  await transaction.run(null, 'INSERT INTO reminder_state (id, firstReconciledAt) VALUES (1, ?)', [now]);
  return now;
}
