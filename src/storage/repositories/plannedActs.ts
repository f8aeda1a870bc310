import type {
  NextAct,
  PlannedActDetails,
  PlannedActHorse,
  PlannedActWithHorses,
} from '@/models/planner/plannedAct';
import type { CareKind } from '@/models/records';
import type { SqlValue } from '@/services/sqlite';
import { groupBy } from '@/utils/collections';
import type { Timestamp } from '@/utils/dates';
import { compareStrings, foldText } from '@/utils/text';

import type { SqlReader, Transaction } from '../database';
import { deleteRecords, saveRecords, selectRecords } from '../records';
import { recordReminderIfElapsed } from './elapsedReminders';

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
  const sortedRows = rows
    .map((row) => ({ ...row, foldedName: foldText(row.name) }))
    .sort((left, right) => compareStrings(left.foldedName, right.foldedName));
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

/** Returns the acts that are still planned, earliest first, for one horse or for all. */
export async function listOpenPlannedActs(
  reader: SqlReader,
  { horseId }: { readonly horseId?: string },
): Promise<PlannedActWithHorses[]> {
  const acts = await selectPlannedActs(
    reader,
    "WHERE status = 'planned' AND instr(horseIds, ?) ORDER BY dueAt, id",
    [horseId ?? ''],
  );
  return horseId ? filterByHorses(acts, [horseId]) : acts;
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
    "WHERE status = 'planned' AND category = 'health' AND careKind = ? ORDER BY dueAt, id",
    [careKind],
  );
  return filterByHorses(acts, horseIds);
}

function filterByHorses(acts: PlannedActWithHorses[], horseIds: readonly string[]): PlannedActWithHorses[] {
  const ids = new Set(horseIds);
  return acts.filter((act) => act.horses.some((horse) => ids.has(horse.id)));
}

/** Returns the latest `limit` done and skipped acts, for one horse or for all. */
export function listFinishedPlannedActs(
  reader: SqlReader,
  { horseId, limit }: { readonly horseId?: string; readonly limit: number },
): Promise<PlannedActWithHorses[]> {
  return selectPlannedActs(
    reader,
    "WHERE status != 'planned' AND instr(horseIds, ?) ORDER BY dueAt DESC, id LIMIT ?",
    [horseId ?? '', limit],
  );
}

/** Both lists come from one read, so an act that changes status is never in both or in neither. */
interface PlannedActLists {
  readonly openActs: PlannedActWithHorses[];
  readonly finishedActs: PlannedActWithHorses[];
}

/** Returns a horse's planned acts and its latest `limit` finished ones. */
export async function listHorseActs(
  reader: SqlReader,
  filter: { readonly horseId: string; readonly limit: number },
): Promise<PlannedActLists> {
  return {
    openActs: await listOpenPlannedActs(reader, filter),
    finishedActs: await listFinishedPlannedActs(reader, filter),
  };
}

/** Returns every planned act, and the finished ones that were due from `start` to `end`, inclusive. */
export async function listCalendarActs(
  reader: SqlReader,
  { start, end }: { readonly start: Timestamp; readonly end: Timestamp },
): Promise<PlannedActLists> {
  const clauses = "WHERE status != 'planned' AND dueAt BETWEEN ? AND ?";
  return {
    openActs: await listOpenPlannedActs(reader, {}),
    finishedActs: await selectPlannedActs(reader, clauses, [start, end]),
  };
}

/** Returns whether any act exists, whatever its status. */
export async function hasPlannedActs(reader: SqlReader): Promise<boolean> {
  return (await reader.getFirst('SELECT 1 FROM visible_planned_acts LIMIT 1')) !== null;
}

/** Returns each horse's earliest planned act, by horse id. */
export async function getNextPlannedActs(reader: SqlReader): Promise<Record<string, NextAct>> {
  // Grouping by horse here is faster than with json_each and GROUP BY.
  const rows = await reader.getAll<NextAct & { horseIds: string }>(
    "SELECT title, dueAt, horseIds FROM planned_acts WHERE deleted = 0 AND status = 'planned' ORDER BY dueAt",
  );
  const nextActs: Record<string, NextAct> = {};
  for (const { title, dueAt, horseIds } of rows) {
    for (const horseId of JSON.parse(horseIds)) nextActs[horseId] ??= { title, dueAt };
  }
  const deceasedHorses = await reader.getAll<{ id: string }>('SELECT id FROM deceased_horse_ids');
  for (const { id } of deceasedHorses) delete nextActs[id];
  return nextActs;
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
  await recordReminderIfElapsed(transaction, act, { needsDelivery: true });
  return id;
}

export function deletePlannedAct(transaction: Transaction, plannedActId: string): Promise<void> {
  return deleteRecords(transaction, 'plannedAct', [plannedActId]);
}
