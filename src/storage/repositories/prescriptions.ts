import { getPageKeys, type LinkedCareAct, type PrescriptionWithLinks } from '@/models/prescription';
import { sortTiesByHorseName } from '@/selectors/registerOrder';
import type { SqlValue } from '@/services/sqlite';
import { groupBy } from '@/utils/collections';

import type { SqlReader } from '../database';
import { selectRecords } from '../records';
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
     ORDER BY act.date`,
    [JSON.stringify(prescriptions.map(({ id }) => id))],
  );
  const actsByPrescriptionId = groupBy(
    sortTiesByHorseName(acts, (act) => act.date),
    (act) => act.prescriptionId,
  );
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
  return selectPrescriptions(
    reader,
    'WHERE id IN (SELECT id FROM prescriptions_by_horse WHERE horseId = ?) ORDER BY date DESC, updatedAt DESC',
    [horseId],
  );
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
export async function listCareActOptions(
  reader: SqlReader,
  { horseIds, selectedIds }: LinkOptionFilter,
): Promise<LinkedCareAct[]> {
  const acts = await reader.getAll<LinkedCareAct>(
    `SELECT ${LINKED_CARE_ACT_COLUMNS} FROM visible_care_acts AS act
     JOIN horses ON horses.id = act.horseId
     WHERE act.horseId IN (SELECT value FROM json_each(?))
     ORDER BY act.id IN (SELECT value FROM json_each(?)) DESC, act.date DESC LIMIT ${MAX_OPTION_COUNT}`,
    [JSON.stringify(horseIds), JSON.stringify(selectedIds)],
  );
  return sortTiesByHorseName(acts, (act) => `${selectedIds.includes(act.id)}/${act.date}`);
}
