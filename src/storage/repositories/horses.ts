import type { HorseRecordCounts, HorseSummary, HorseWithStatus } from '@/models/horse';
import { validateBirthDate, type HorseInput } from '@/models/horseForm';
import type { NextAct } from '@/models/planner/plannedAct';
import type { Horse } from '@/models/records';
import { ValidationError } from '@/models/validation';
import type { DateString, Timestamp } from '@/utils/dates';
import { compareStrings, foldText } from '@/utils/text';

import type { SqlReader, Transaction } from '../database';
import { deleteRecords, saveRecords } from '../records';
import { recordMovements } from './movements';

type HorseSummaryRow = [
  id: string,
  name: string,
  idNumber: string | null,
  microchip: string | null,
  colour: string | null,
  photoKey: string | null,
  isPresent: number,
  lastPlaceId: string | null,
  lastMovementAt: Timestamp | null,
  isDeceased: number,
  nextAct: NextAct | null,
];
type HorseRow = Omit<HorseWithStatus, 'isDeceased' | 'deleted'> & { readonly isDeceased: number };

function decodeSummaryRow([
  id,
  name,
  idNumber,
  microchip,
  colour,
  photoKey,
  isPresent,
  lastPlaceId,
  lastMovementAt,
  isDeceased,
  nextAct,
]: HorseSummaryRow): HorseSummary {
  return {
    id,
    name,
    foldedName: foldText(name),
    idNumber,
    microchip,
    colour,
    photoKey,
    currentPlaceId: isPresent ? lastPlaceId : null,
    lastPlaceId,
    lastMovementAt,
    isDeceased: isDeceased === 1,
    nextAct,
  };
}

/** Returns every horse, deceased ones included, sorted by name. */
export async function listHorses(reader: SqlReader): Promise<HorseSummary[]> {
  // One JSON value is read about twice as fast as one row per horse.
  const result = await reader.getFirst<{ json: string }>(
    `SELECT json_group_array(json_array(
       id, name, idNumber, microchip, colour, photoKey,
       currentPlaceId IS NOT NULL, lastPlaceId, lastMovementAt, isDeceased,
       json((SELECT json_object('title', title, 'dueAt', dueAt) FROM planned_acts_by_horse
             WHERE horseId = horse.id AND status = 'planned' ORDER BY dueAt, title LIMIT 1))
     )) AS json
     FROM visible_horses AS horse`,
  );
  const rows: HorseSummaryRow[] = JSON.parse(result?.json ?? '[]');
  return rows.map(decodeSummaryRow).sort((left, right) => compareStrings(left.foldedName, right.foldedName));
}

export async function getHorse(reader: SqlReader, horseId: string): Promise<HorseWithStatus | null> {
  const row = await reader.getFirst<HorseRow>('SELECT * FROM visible_horses WHERE id = ?', [horseId]);
  return row && { ...row, isDeceased: row.isDeceased === 1, deleted: false };
}

/** Returns a horse other than `horse` that has its microchip. */
export function findHorseWithSameMicrochip(
  reader: SqlReader,
  horse: Pick<Horse, 'id' | 'microchip'>,
): Promise<Pick<Horse, 'id' | 'name'> | null> {
  return reader.getFirst(
    'SELECT id, name FROM horses WHERE microchip = ? AND id <> ? AND deleted = 0 LIMIT 1',
    [horse.microchip, horse.id],
  );
}

async function assertMicrochipIsUnique(
  reader: SqlReader,
  horse: Pick<Horse, 'id' | 'microchip'>,
): Promise<void> {
  const otherHorse = await findHorseWithSameMicrochip(reader, horse);
  if (otherHorse) throw new ValidationError('microchip', `${otherHorse.name} already has this microchip.`);
}

async function assertBirthDateIsValid(
  transaction: Transaction,
  horseId: string,
  birthDate: DateString,
): Promise<void> {
  const firstMovement = await transaction.getFirst<{ at: Timestamp }>(
    'SELECT at FROM visible_movements WHERE horseId = ? ORDER BY at LIMIT 1',
    [horseId],
  );
  const message = validateBirthDate(birthDate, firstMovement?.at, transaction.now);
  if (message) throw new ValidationError('birthDate', message);
}

/** Returns the horse's id. */
export async function saveHorse(
  transaction: Transaction,
  { id = transaction.createId(), details, firstEntry }: HorseInput,
): Promise<string> {
  const { microchip, birthDate } = details;
  const previous = await getHorse(transaction, id);
  // Only changed values are checked, so that a conflict left by sync does not block other edits.
  if (microchip !== previous?.microchip) await assertMicrochipIsUnique(transaction, { id, microchip });
  if (birthDate && birthDate !== previous?.birthDate)
    await assertBirthDateIsValid(transaction, id, birthDate);

  await saveRecords(transaction, 'horse', [{ ...details, id, deleted: false }]);
  if (firstEntry) await recordMovements(transaction, { ...firstEntry, mode: 'entry', horseIds: [id] });
  return id;
}

export async function countHorseRecords(reader: SqlReader, horseId: string): Promise<HorseRecordCounts> {
  const hasNoOtherHorse = `instr(horseIds, ?1) AND NOT EXISTS (
    SELECT 1 FROM json_each(horseIds) AS member
    CROSS JOIN horses ON horses.id = member.value AND horses.deleted = 0
    WHERE member.value <> ?1
  )`;
  const counts = await reader.getFirst<HorseRecordCounts>(
    `SELECT
       (SELECT count(*) FROM visible_movements WHERE horseId = ?1) AS movementCount,
       (SELECT count(*) FROM visible_care_acts WHERE horseId = ?1) AS careActCount,
       (SELECT count(*) FROM prescriptions WHERE deleted = 0 AND ${hasNoOtherHorse}) AS prescriptionCount,
       (SELECT count(*) FROM planned_acts WHERE deleted = 0 AND ${hasNoOtherHorse}) AS plannedActCount`,
    [horseId],
  );
  if (!counts) throw new Error(`The count query returned no row for horse ${horseId}`);
  return counts;
}

/** The views hide the horse's records, which therefore return if a later edit on another device wins. */
export function deleteHorse(transaction: Transaction, horseId: string): Promise<void> {
  return deleteRecords(transaction, 'horse', [horseId]);
}
