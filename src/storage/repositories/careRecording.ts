import type { Treatment } from '@/models/care/careAct';
import type { CareFormOutput } from '@/models/care/careForm';
import { getNextActTitle } from '@/models/care/nextCare';
import type { Timestamp } from '@/utils/dates';

import type { Transaction } from '../database';
import { findRecords, saveRecords } from '../records';
import { getCareAct } from './careActs';
import { getNotificationPrefs } from './notificationPrefs';
import { completePlannedAct } from './plannedActStatus';
import { savePlannedAct } from './plannedActs';
import { addPrescriptionHorses, requireVisibleHorseIds, savePrescription } from './prescriptionRecording';

export interface CareInput extends Omit<CareFormOutput, 'acceptedActIds'> {
  /** The act to edit. Absent for new acts. */
  readonly id?: string;
  /** The planned acts to mark done, each for some of `horseIds`. */
  readonly completions?: readonly { readonly plannedActId: string; readonly horseIds: readonly string[] }[];
}

/** Stores one act for each horse, with their prescription and planned acts. Returns the number of acts. */
export async function saveCare(transaction: Transaction, input: CareInput): Promise<number> {
  const { id, treatment, prescriptionIds, pageKeys, prescriptionDate, completions = [], nextDueAt } = input;
  const horseIds = await requireVisibleHorseIds(transaction, input.horseIds);

  await addPrescriptionHorses(transaction, prescriptionIds, horseIds);
  const linkedIds = [...prescriptionIds];
  if (pageKeys.length > 0) {
    const date = prescriptionDate ?? treatment.date;
    linkedIds.push(await savePrescription(transaction, { horseIds, pageKeys, date, careActIds: [] }));
  }
  const storedIds = id ? await replacePrescriptionLinks(transaction, id, linkedIds) : linkedIds;

  const acts = horseIds.map((horseId) => ({
    ...treatment,
    id: id ?? transaction.createId(),
    horseId,
    prescriptionIds: storedIds,
    deleted: false,
  }));
  await saveRecords(transaction, 'careAct', acts);

  for (const completion of completions) {
    const careActId = acts.find((act) => completion.horseIds.includes(act.horseId))?.id;
    await completePlannedAct(transaction, { ...completion, careActId });
  }
  if (nextDueAt) await scheduleNextCare(transaction, treatment, horseIds, nextDueAt);
  return acts.length;
}

/**
 * Unlinks the act from the prescriptions outside `linkedIds`, and returns its new `prescriptionIds`.
 * They keep the ids of hidden prescriptions, which sync can deliver or restore later.
 */
async function replacePrescriptionLinks(
  transaction: Transaction,
  careActId: string,
  linkedIds: string[],
): Promise<string[]> {
  const previous = await getCareAct(transaction, careActId);
  if (!previous) return linkedIds;
  const removedIds = previous.linkedPrescriptionIds.filter((id) => !linkedIds.includes(id));
  const removed = await findRecords(transaction, 'prescription', removedIds);
  await saveRecords(
    transaction,
    'prescription',
    removed
      .filter((record) => record.careActId === careActId)
      .map((record) => ({ ...record, careActId: null })),
  );
  return [...new Set([...previous.prescriptionIds, ...linkedIds])].filter((id) => !removedIds.includes(id));
}

async function scheduleNextCare(
  transaction: Transaction,
  treatment: Treatment,
  horseIds: string[],
  dueAt: Timestamp,
): Promise<void> {
  const { defaultRemindMinutes } = await getNotificationPrefs(transaction);
  await savePlannedAct(transaction, {
    horseIds,
    category: 'health',
    careKind: treatment.kind,
    title: getNextActTitle(treatment),
    dueAt,
    remindMinutes: defaultRemindMinutes,
    repeatUnit: null,
    repeatEvery: null,
  });
}
