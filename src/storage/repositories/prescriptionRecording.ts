import type { PrescriptionDetails, PrescriptionWithLinks } from '@/models/prescription';
import type { Prescription } from '@/models/records';
import { ValidationError } from '@/models/validation';
import { setMembership } from '@/utils/collections';

import type { SqlReader, Transaction } from '../database';
import { deleteRecords, findRecords, saveRecords } from '../records';
import { getPrescription } from './prescriptions';

async function findVisibleHorseIds(reader: SqlReader, horseIds: readonly string[]): Promise<Set<string>> {
  const horses = await findRecords(reader, 'horse', horseIds);
  return new Set(horses.filter((horse) => !horse.deleted).map((horse) => horse.id));
}

/** Leaves out the horses that another device deleted while the form was open. Throws if none remains. */
export async function requireVisibleHorseIds(
  reader: SqlReader,
  horseIds: readonly string[],
): Promise<string[]> {
  const visibleIds = await findVisibleHorseIds(reader, horseIds);
  if (visibleIds.size === 0)
    throw new ValidationError('horseIds', 'That horse was deleted on another device.');
  return horseIds.filter((id) => visibleIds.has(id));
}

export interface PrescriptionInput extends PrescriptionDetails {
  /** Absent for a new prescription. */
  readonly id?: string;
}

/** Returns the prescription's id. */
export async function savePrescription(transaction: Transaction, input: PrescriptionInput): Promise<string> {
  const { id = transaction.createId(), date, pageKeys } = input;
  const horseIds = await requireVisibleHorseIds(transaction, input.horseIds);
  const selectedActs = await findRecords(transaction, 'careAct', input.careActIds);
  const linkedActIds = selectedActs.filter((act) => horseIds.includes(act.horseId)).map((act) => act.id);
  const previous = await getPrescription(transaction, id);
  const hidden = await findHiddenLinks(transaction, previous);

  const careActId = hidden.careActId ?? linkedActIds[0] ?? null;
  const pages = pageKeys.map((remoteKey) => ({ remoteKey }));
  await saveRecords(transaction, 'prescription', [
    { id, date, horseIds: [...horseIds, ...hidden.horseIds], careActId, pages, deleted: false },
  ]);

  // A prescription names at most one act, so its other links are stored on the acts.
  const otherActIds = linkedActIds.filter((actId) => actId !== careActId);
  const previousActIds = previous?.careActs.map((act) => act.id) ?? [];
  const unlinkedActIds = previousActIds.filter((actId) => !linkedActIds.includes(actId));
  await updateActLinks(transaction, otherActIds, { prescriptionId: id, isLinked: true });
  await updateActLinks(transaction, unlinkedActIds, { prescriptionId: id, isLinked: false });
  return id;
}

/** Returns the links that the form could not show. An edit keeps them, because sync can restore their records. */
async function findHiddenLinks(
  reader: SqlReader,
  prescription: PrescriptionWithLinks | null,
): Promise<Pick<Prescription, 'horseIds' | 'careActId'>> {
  if (!prescription) return { horseIds: [], careActId: null };
  const { horseIds, careActId, careActs } = prescription;
  const visibleHorseIds = await findVisibleHorseIds(reader, horseIds);
  return {
    horseIds: horseIds.filter((horseId) => !visibleHorseIds.has(horseId)),
    careActId: careActs.some((act) => act.id === careActId) ? null : careActId,
  };
}

async function updateActLinks(
  transaction: Transaction,
  careActIds: readonly string[],
  { prescriptionId, isLinked }: { readonly prescriptionId: string; readonly isLinked: boolean },
): Promise<void> {
  const acts = await findRecords(transaction, 'careAct', careActIds);
  const changedActs = acts
    .filter((act) => act.prescriptionIds.includes(prescriptionId) !== isLinked)
    .map((act) => ({
      ...act,
      prescriptionIds: [...setMembership(new Set(act.prescriptionIds), [prescriptionId], isLinked)],
    }));
  await saveRecords(transaction, 'careAct', changedActs);
}

/** Adds `horseIds` to each prescription that lacks any of them, so that it is listed under those horses. */
export async function addPrescriptionHorses(
  transaction: Transaction,
  prescriptionIds: readonly string[],
  horseIds: readonly string[],
): Promise<void> {
  for (const prescription of await findRecords(transaction, 'prescription', prescriptionIds)) {
    const mergedIds = [...new Set([...prescription.horseIds, ...horseIds])];
    if (mergedIds.length === prescription.horseIds.length) continue;
    await saveRecords(transaction, 'prescription', [{ ...prescription, horseIds: mergedIds }]);
  }
}

export function deletePrescription(transaction: Transaction, prescriptionId: string): Promise<void> {
  return deleteRecords(transaction, 'prescription', [prescriptionId]);
}
