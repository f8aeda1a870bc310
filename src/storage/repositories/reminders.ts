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

export interface ReminderState {
  readonly firstReconciledAt: Timestamp;
  /** The reminders that were next to fire at the latest reconciliation. */
  readonly upcomingIds: readonly string[];
}

/** Before the first reconciliation, returns a state that starts at the transaction's time. */
export async function getReminderState(transaction: Transaction): Promise<ReminderState> {
  const row = await transaction.getFirst<Record<keyof ReminderState, string>>(
    'SELECT firstReconciledAt, upcomingIds FROM reminder_state',
  );
  if (!row) return { firstReconciledAt: transaction.now.toISOString(), upcomingIds: [] };
  return { ...row, upcomingIds: JSON.parse(row.upcomingIds) };
}

export async function saveReminderState(transaction: Transaction, state: ReminderState): Promise<void> {
  await transaction.run(
    null,
    `INSERT INTO reminder_state (id, firstReconciledAt, upcomingIds) VALUES (1, ?, ?)
     ON CONFLICT (id) DO UPDATE SET upcomingIds = excluded.upcomingIds`,
    [state.firstReconciledAt, JSON.stringify(state.upcomingIds)],
  );
}
