import { buildRemainder, buildSuccessor, type PlannedActDraft } from '@/models/planner/recurrence';
import type { PlannedAct } from '@/models/records';

import type { Transaction } from '../database';
import { RECORD_TABLES } from '../recordTables';
import { findRecords, saveGeneratedRecords, saveRecords, selectRecords } from '../records';
import { recordReminderIfElapsed } from './elapsedReminders';
import { getPlannedAct } from './plannedActs';

export interface CompletionInput {
  readonly plannedActId: string;
  /** The horses that the act was done for; by default, all of its horses. */
  readonly horseIds?: readonly string[];
  readonly careActId?: string;
}

/**
 * Marks the act done and creates its next occurrence. Its other horses keep a planned act of their
 * own. Does nothing if the act is no longer planned or includes none of `horseIds`.
 */
export function completePlannedAct(transaction: Transaction, input: CompletionInput): Promise<void> {
  return finishPlannedAct(transaction, input, 'done');
}

/** Marks the act skipped and creates its next occurrence. */
export function skipPlannedAct(transaction: Transaction, plannedActId: string): Promise<void> {
  return finishPlannedAct(transaction, { plannedActId }, 'skipped');
}

async function finishPlannedAct(
  transaction: Transaction,
  { plannedActId, horseIds, careActId }: CompletionInput,
  status: 'done' | 'skipped',
): Promise<void> {
  const act = await getPlannedAct(transaction, plannedActId);
  if (act?.status !== 'planned') return;
  const requestedIds = new Set(horseIds ?? act.horseIds);
  const finishedIds = new Set(act.horses.map((horse) => horse.id).filter((id) => requestedIds.has(id)));
  if (finishedIds.size === 0) return;

  const finishedAct = { ...act, horseIds: [...finishedIds], status, doneCareActId: careActId ?? null };
  const remainingIds = act.horseIds.filter((id) => !finishedIds.has(id));
  await saveRecords(transaction, 'plannedAct', [finishedAct]);
  await createDerivedAct(transaction, buildSuccessor(finishedAct));
  await createDerivedAct(transaction, buildRemainder(act, remainingIds));
}

/** An existing copy is kept, because the keeper may have edited or finished it. */
async function createDerivedAct(transaction: Transaction, draft: PlannedActDraft | null): Promise<void> {
  if (!draft) return;
  const [existing] = await findRecords(transaction, 'plannedAct', [draft.id]);
  if (existing && !existing.deleted) return;
  await saveGeneratedRecords(transaction, 'plannedAct', [draft]);
  // The keeper has just dealt with this act, so a reminder that is already due would be a repeat.
  await recordReminderIfElapsed(transaction, draft, { needsDelivery: false });
}

/** Makes a done or skipped act planned again, and deletes its next occurrence unless that has changed. */
export async function reopenPlannedAct(transaction: Transaction, plannedActId: string): Promise<void> {
  const act = await getPlannedAct(transaction, plannedActId);
  if (!act || act.status === 'planned') return;
  await saveRecords(transaction, 'plannedAct', [{ ...act, status: 'planned', doneCareActId: null }]);
  await revokeSuccessor(transaction, act);
}

async function revokeSuccessor(transaction: Transaction, predecessor: PlannedAct): Promise<void> {
  const generated = buildSuccessor(predecessor);
  if (!generated) return;
  const stored = await getPlannedAct(transaction, generated.id);
  if (!stored || serializeFields(stored) !== serializeFields(generated)) return;
  await saveGeneratedRecords(transaction, 'plannedAct', [{ ...stored, deleted: true }]);
  await transaction.run(
    null,
    'INSERT OR REPLACE INTO revoked_successors SELECT id, updatedAt, ? FROM planned_acts WHERE id = ?',
    [predecessor.id, stored.id],
  );
}

function serializeFields(act: PlannedActDraft): string {
  return JSON.stringify(act, Object.keys(RECORD_TABLES.plannedAct.columns));
}

/**
 * Recreates the successors that this device revoked while another device finished their predecessor.
 * The deletion supersedes that device's generated copy, which would otherwise end the series.
 */
export async function restoreRevokedSuccessors(transaction: Transaction): Promise<void> {
  const predecessors = await selectRecords(
    transaction,
    'plannedAct',
    `SELECT predecessor.* FROM revoked_successors AS revoked
     CROSS JOIN planned_acts AS successor ON successor.id = revoked.id AND successor.updatedAt = revoked.updatedAt
     CROSS JOIN planned_acts AS predecessor ON predecessor.id = revoked.predecessorId
     WHERE predecessor.deleted = 0 AND predecessor.status != 'planned'`,
  );
  for (const predecessor of predecessors) await createDerivedAct(transaction, buildSuccessor(predecessor));
}
