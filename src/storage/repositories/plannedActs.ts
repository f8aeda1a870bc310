import type { PlannedActDetails, PlannedActHorse, PlannedActWithHorses } from '@/models/planner/plannedAct';
import { getNextDueAt, getSuccessorId } from '@/models/planner/recurrence';
import type { CareKind } from '@/models/records';
import { ValidationError } from '@/models/validation';
import type { SqlValue } from '@/services/sqlite';
import { groupBy } from '@/utils/collections';
import type { Timestamp } from '@/utils/dates';
import { sortByText } from '@/utils/text';

import type { SqlReader, Transaction } from '../database';
import { deleteRecords, saveRecords, selectRecords } from '../records';
import { recordReminderIfElapsed } from './elapsedReminders';

const NO_LIMIT = -1;
const HAS_ANY_HORSE =
  'id IN (SELECT id FROM planned_acts_by_horse WHERE horseId IN (SELECT value FROM json_each(?)))';

/** Selects from `visible_planned_acts AS acts` with `clauses`, and adds each act's horses. */
export async function selectPlannedActs(
  reader: SqlReader,
  clauses: string,
  params: SqlValue[],
): Promise<PlannedActWithHorses[]> {
  const acts = await selectRecords(
    reader,
    'plannedAct',
    `SELECT acts.* FROM visible_planned_acts AS acts ${clauses}`,
    params,
  );
  const rows = await reader.getAll<PlannedActHorse & { plannedActId: string }>(
    'SELECT * FROM planned_act_horses WHERE plannedActId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(acts.map((act) => act.id))],
  );
  const sortedRows = sortByText(rows, (row) => row.name);
  const horsesByActId = groupBy(sortedRows, (row) => row.plannedActId);
  return acts.map((act) => ({ ...act, horses: horsesByActId.get(act.id) ?? [] }));
}

export async function getPlannedAct(
  reader: SqlReader,
  plannedActId: string,
): Promise<PlannedActWithHorses | null> {
  const [act] = await selectPlannedActs(reader, 'WHERE id = ?', [plannedActId]);
  return act ?? null;
}

/** Returns the names of an act's deceased horses, or none if the act is deleted. */
export async function listDeceasedHorseNames(reader: SqlReader, plannedActId: string): Promise<string[]> {
  const horses = await reader.getAll<{ name: string }>(
    `SELECT horses.name FROM planned_acts AS acts, json_each(acts.horseIds) AS member
     CROSS JOIN visible_horses AS horses ON horses.id = member.value
     WHERE acts.id = ? AND acts.deleted = 0 AND horses.isDeceased`,
    [plannedActId],
  );
  return horses.map((horse) => horse.name);
}

/** Returns the earliest `limit` acts that are still planned. */
export function listOpenPlannedActs(
  reader: SqlReader,
  { limit = NO_LIMIT }: { readonly limit?: number },
): Promise<PlannedActWithHorses[]> {
  return selectPlannedActs(reader, "WHERE status = 'planned' ORDER BY dueAt, id LIMIT ?", [limit]);
}

interface HealthActFilter {
  readonly horseIds: readonly string[];
  readonly careKind: CareKind;
}

/** Returns the planned health acts of `careKind` that include any of `horseIds`, earliest first. */
export async function listOpenHealthActs(
  reader: SqlReader,
  { horseIds, careKind }: HealthActFilter,
): Promise<PlannedActWithHorses[]> {
  const acts = await selectPlannedActs(
    reader,
    `WHERE status = 'planned' AND category = 'health' AND careKind = ? AND ${HAS_ANY_HORSE} ORDER BY dueAt, id`,
    [careKind, JSON.stringify(horseIds)],
  );
  return filterByHorses(acts, horseIds);
}

/** Unlike `HAS_ANY_HORSE`, ignores the horses that an act hides. */
function filterByHorses(acts: PlannedActWithHorses[], horseIds: readonly string[]): PlannedActWithHorses[] {
  const ids = new Set(horseIds);
  return acts.filter((act) => act.horses.some((horse) => ids.has(horse.id)));
}

/** Returns the latest `limit` done and skipped acts. */
export function listFinishedPlannedActs(
  reader: SqlReader,
  { limit }: { readonly limit: number },
): Promise<PlannedActWithHorses[]> {
  return selectPlannedActs(reader, "WHERE status != 'planned' ORDER BY dueAt DESC, id LIMIT ?", [limit]);
}

/** Both lists come from one read, so an act that changes status is never in both or in neither. */
interface PlannedActLists {
  readonly openActs: PlannedActWithHorses[];
  readonly finishedActs: PlannedActWithHorses[];
}

/** Returns a horse's planned acts and its latest `limit` finished ones. */
export async function listHorseActs(
  reader: SqlReader,
  { horseId, limit }: { readonly horseId: string; readonly limit: number },
): Promise<PlannedActLists> {
  const horseIdsJson = JSON.stringify([horseId]);
  const openClauses = `WHERE status = 'planned' AND ${HAS_ANY_HORSE} ORDER BY dueAt, id`;
  const finishedClauses = `WHERE status != 'planned' AND ${HAS_ANY_HORSE} ORDER BY dueAt DESC, id LIMIT ?`;
  return {
    openActs: filterByHorses(await selectPlannedActs(reader, openClauses, [horseIdsJson]), [horseId]),
    finishedActs: await selectPlannedActs(reader, finishedClauses, [horseIdsJson, limit]),
  };
}

interface CalendarQuery {
  readonly start: Timestamp;
  readonly end: Timestamp;
  readonly endOfToday: Timestamp;
}

/**
 * Returns the finished acts that were due from `start` to `end`, inclusive, and the planned ones
 * that can occur in that range or be overdue.
 */
export async function listCalendarActs(
  reader: SqlReader,
  { start, end, endOfToday }: CalendarQuery,
): Promise<PlannedActLists> {
  const openClauses = "WHERE status = 'planned' AND dueAt <= max(?, ?) ORDER BY dueAt, id";
  const finishedClauses = "WHERE status != 'planned' AND dueAt BETWEEN ? AND ?";
  const openActs = await selectPlannedActs(reader, openClauses, [end, endOfToday]);
  return {
    openActs: await markActsWithSuccessor(reader, openActs, end),
    finishedActs: await selectPlannedActs(reader, finishedClauses, [start, end]),
  };
}

async function markActsWithSuccessor(
  reader: SqlReader,
  acts: readonly PlannedActWithHorses[],
  end: Timestamp,
): Promise<PlannedActWithHorses[]> {
  // Each successor id costs a hash, so only the acts that repeat by `end` are checked.
  const repeatingActs = acts.filter((act) => {
    const nextDueAt = getNextDueAt(act.dueAt, act);
    return nextDueAt !== null && nextDueAt <= end;
  });
  const successorIds = repeatingActs.map(({ id }) => [id, getSuccessorId(id)]);
  const rows = await reader.getAll<{ id: string }>(
    `SELECT link.key AS id FROM json_each(?) AS link
     CROSS JOIN planned_acts AS successor ON successor.id = link.value AND successor.deleted = 0`,
    [JSON.stringify(Object.fromEntries(successorIds))],
  );
  const ids = new Set(rows.map(({ id }) => id));
  return acts.map((act) => ({ ...act, hasSuccessor: ids.has(act.id) }));
}

/** Returns whether any act exists, whatever its status. */
export async function hasPlannedActs(reader: SqlReader): Promise<boolean> {
  return (await reader.getFirst('SELECT 1 FROM visible_planned_acts LIMIT 1')) !== null;
}

/** Throws if the act that was just saved would be hidden from every plan. */
export async function assertActHasLivingHorse(reader: SqlReader, plannedActId: string): Promise<void> {
  if (!(await getPlannedAct(reader, plannedActId))) {
    throw new ValidationError('horseIds', 'An act can’t be planned for a deceased or deleted horse.');
  }
}

interface PlannedActInput extends PlannedActDetails {
  /** Absent for a new act. */
  readonly id?: string;
}

/** Returns the act's id. An edit keeps the act's status and its hidden horses. */
export async function savePlannedAct(
  transaction: Transaction,
  { id = transaction.createId(), ...details }: PlannedActInput,
): Promise<string> {
  const previous = await getPlannedAct(transaction, id);
  const visibleHorseIds = new Set(previous?.horses.map((horse) => horse.id));
  const hiddenHorseIds = previous?.horseIds.filter((horseId) => !visibleHorseIds.has(horseId)) ?? [];
  const act = {
    ...details,
    id,
    horseIds: [...new Set([...details.horseIds, ...hiddenHorseIds])],
    status: previous?.status ?? 'planned',
    doneCareActId: previous?.doneCareActId ?? null,
    deleted: false,
  };
  await saveRecords(transaction, 'plannedAct', [act]);
  await assertActHasLivingHorse(transaction, id);
  await recordReminderIfElapsed(transaction, act, { needsDelivery: true });
  return id;
}

export function deletePlannedAct(transaction: Transaction, plannedActId: string): Promise<void> {
  return deleteRecords(transaction, 'plannedAct', [plannedActId]);
}
