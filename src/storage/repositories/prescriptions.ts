import {
  getPageKeys,
  type LinkedCareAct,
  type PrescriptionDetails,
  type PrescriptionWithLinks,
} from '@/models/prescription';
import { ValidationError } from '@/models/validation';
import type { SqlValue } from '@/services/sqlite';
import { groupBy, setMembership } from '@/utils/collections';

import type { SqlReader, Transaction } from '../database';
import { deleteRecords, findRecords, saveRecords, selectRecords } from '../records';
import { getPhotoStates } from './photos';

const LINKED_CARE_ACT_COLUMNS =
  'act.id, act.horseId, act.kind, act.date, act.product, horses.name AS horseName';
// A picker offers this many of the latest records, and the selected ones whatever their age.
const MAX_OPTION_COUNT = 500;

async function selectPrescriptions(
  reader: SqlReader,
  clauses: string,
  params: SqlValue[],
): Promise<PrescriptionWithLinks[]> {
  const prescriptions = await selectRecords(
    reader,
    'prescription',
    `SELECT * FROM visible_prescriptions ${clauses}`,
    params,
  );
  const statesByKey = await getPhotoStates(reader, prescriptions.flatMap(getPageKeys));
  const acts = await reader.getAll<LinkedCareAct & { prescriptionId: string }>(
    `SELECT link.prescriptionId, ${LINKED_CARE_ACT_COLUMNS} FROM prescription_links AS link
     JOIN care_acts AS act ON act.id = link.careActId
     JOIN horses ON horses.id = act.horseId
     WHERE link.prescriptionId IN (SELECT value FROM json_each(?))
     ORDER BY act.date, horseName`,
    [JSON.stringify(prescriptions.map(({ id }) => id))],
  );
  const actsByPrescriptionId = groupBy(acts, (act) => act.prescriptionId);
  return prescriptions.map((prescription) => ({
    ...prescription,
    pages: getPageKeys(prescription).map((key) => ({
      remoteKey: key,
      state: statesByKey.get(key) ?? 'notDownloaded',
    })),
    careActs: actsByPrescriptionId.get(prescription.id) ?? [],
  }));
}

export async function getPrescription(
  reader: SqlReader,
  prescriptionId: string,
): Promise<PrescriptionWithLinks | null> {
  const [prescription] = await selectPrescriptions(reader, 'WHERE id = ?', [prescriptionId]);
  return prescription ?? null;
}

/** Returns a horse's prescriptions, latest first. */
export function listPrescriptions(reader: SqlReader, horseId: string): Promise<PrescriptionWithLinks[]> {
  return selectPrescriptions(reader, 'WHERE instr(horseIds, ?) ORDER BY date DESC, updatedAt DESC', [
    horseId,
  ]);
}

interface LinkOptionFilter {
  readonly horseIds: readonly string[];
  /** These records come first. */
  readonly selectedIds: readonly string[];
}

/** Returns the prescriptions that care for `horseIds` can be linked to. */
export function listPrescriptionOptions(
  reader: SqlReader,
  { horseIds, selectedIds }: LinkOptionFilter,
): Promise<PrescriptionWithLinks[]> {
  return selectPrescriptions(
    reader,
    `WHERE id IN (SELECT value FROM json_each(?2))
        OR EXISTS (SELECT 1 FROM json_each(horseIds) WHERE value IN (SELECT value FROM json_each(?1)))
     ORDER BY id IN (SELECT value FROM json_each(?2)) DESC, date DESC, id LIMIT ${MAX_OPTION_COUNT}`,
    [JSON.stringify(horseIds), JSON.stringify(selectedIds)],
  );
}

/** Returns the care acts that a prescription for `horseIds` can be linked to. */
export function listCareActOptions(
  reader: SqlReader,
  { horseIds, selectedIds }: LinkOptionFilter,
): Promise<LinkedCareAct[]> {
  return reader.getAll(
    `SELECT ${LINKED_CARE_ACT_COLUMNS} FROM visible_care_acts AS act
     JOIN horses ON horses.id = act.horseId
     WHERE act.horseId IN (SELECT value FROM json_each(?))
     ORDER BY act.id IN (SELECT value FROM json_each(?)) DESC, act.date DESC, horseName LIMIT ${MAX_OPTION_COUNT}`,
    [JSON.stringify(horseIds), JSON.stringify(selectedIds)],
  );
}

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

/** Returns the prescription's id. An edit keeps its hidden horses and care act, which sync can restore. */
export async function savePrescription(
  transaction: Transaction,
  { id = transaction.createId(), date, pageKeys, careActIds, ...input }: PrescriptionInput,
): Promise<string> {
  const horseIds = await requireVisibleHorseIds(transaction, input.horseIds);
  const previous = (await getPrescription(transaction, id)) ?? {
    horseIds: [],
    careActId: null,
    careActs: [],
  };
  const previousActIds = previous.careActs.map((act) => act.id);
  const visibleHorseIds = await findVisibleHorseIds(transaction, previous.horseIds);
  const hiddenHorseIds = previous.horseIds.filter((horseId) => !visibleHorseIds.has(horseId));
  const hiddenCareActId = previousActIds.some((actId) => actId === previous.careActId)
    ? null
    : previous.careActId;

  const acts = await findRecords(transaction, 'careAct', [...previousActIds, ...careActIds]);
  const linkedActs = acts.filter((act) => careActIds.includes(act.id) && horseIds.includes(act.horseId));
  const careActId = hiddenCareActId ?? linkedActs[0]?.id ?? null;
  const pages = pageKeys.map((remoteKey) => ({ remoteKey }));
  await saveRecords(transaction, 'prescription', [
    { id, date, horseIds: [...horseIds, ...hiddenHorseIds], careActId, pages, deleted: false },
  ]);

  // A prescription names at most one act, so its other links are stored on the acts.
  const changedActs = acts
    .filter((act) => act.id !== careActId && act.prescriptionIds.includes(id) !== linkedActs.includes(act))
    .map((act) => ({
      ...act,
      prescriptionIds: [...setMembership(new Set(act.prescriptionIds), [id], linkedActs.includes(act))],
    }));
  await saveRecords(transaction, 'careAct', changedActs);
  return id;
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
