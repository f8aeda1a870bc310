import type { HorseSummary, HorseWithStatus } from '@/models/horse';
import type { Horse } from '@/models/records';
import { compareStrings, foldText } from '@/utils/text';

import type { SqlReader } from '../database';

type HorseSummaryRow = Omit<HorseSummary, 'isDeceased' | 'foldedName'> & { readonly isDeceased: number };
type HorseRow = Omit<HorseWithStatus, 'isDeceased' | 'deleted'> & { readonly isDeceased: number };

/** Returns every horse, deceased ones included, sorted by name. */
export async function listHorses(reader: SqlReader): Promise<HorseSummary[]> {
  const rows = await reader.getAll<HorseSummaryRow>(
    `SELECT id, name, idNumber, microchip, birthDate, colour, photoKey,
            currentPlaceId, lastPlaceId, lastMovementAt, isDeceased
     FROM visible_horses`,
  );
  return rows
    .map((row) => ({ ...row, isDeceased: row.isDeceased === 1, foldedName: foldText(row.name) }))
    .sort((left, right) => compareStrings(left.foldedName, right.foldedName));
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
