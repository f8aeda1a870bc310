import { buildRemainder, buildSuccessor, type PlannedActDraft } from '@/models/planner/recurrence';
import type { PlannedAct } from '@/models/records';

import type { Transaction } from '../database';
import { RECORD_TABLES } from '../recordTables';
import { findRecords, saveGeneratedRecords, saveRecords } from '../records';
import { recordReminderIfElapsed, type ElapsedReminderOptions } from './elapsedReminders';
import { assertActHasLivingHorse, getPlannedAct } from './plannedActs';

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
  await createDerivedAct(transaction, buildSuccessor(finishedAct), { needsDelivery: true });
  // The remainder has the reminder time of `act`, so an elapsed reminder has already fired.
  await createDerivedAct(transaction, buildRemainder(act, remainingIds), { needsDelivery: false });
}

/** An existing copy is kept, because the keeper may have edited or finished it. */
async function createDerivedAct(
  transaction: Transaction,
  draft: PlannedActDraft | null,
  reminderOptions: ElapsedReminderOptions,
): Promise<void> {
  if (!draft) return;
  const [existing] = await findRecords(transaction, 'plannedAct', [draft.id]);
  if (existing && !existing.deleted) return;
  await saveGeneratedRecords(transaction, 'plannedAct', [draft]);
  await recordReminderIfElapsed(transaction, draft, reminderOptions);
}

/** Makes a done or skipped act planned again, and deletes its next occurrence unless that has changed. */
export async function reopenPlannedAct(transaction: Transaction, plannedActId: string): Promise<void> {
  const act = await getPlannedAct(transaction, plannedActId);
  if (!act || act.status === 'planned') return;
  await saveRecords(transaction, 'plannedAct', [{ ...act, status: 'planned', doneCareActId: null }]);
  await assertActHasLivingHorse(transaction, plannedActId);
  await deleteGeneratedSuccessor(transaction, act);
}

async function deleteGeneratedSuccessor(transaction: Transaction, predecessor: PlannedAct): Promise<void> {
  const generated = buildSuccessor(predecessor);
  if (!generated) return;
  const stored = await getPlannedAct(transaction, generated.id);
  if (!stored || serializeFields(stored) !== serializeFields(generated)) return;
  // Not an edit, so a device that finishes `predecessor` later restores the successor.
  await saveGeneratedRecords(transaction, 'plannedAct', [{ ...stored, deleted: true }]);
}

function serializeFields(act: PlannedActDraft): string {
  return JSON.stringify(act, Object.keys(RECORD_TABLES.plannedAct.columns));
}
