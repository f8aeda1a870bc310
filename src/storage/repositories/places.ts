import type { PlaceDetails, PlaceUsage } from '@/models/place';
import type { Place } from '@/models/records';
import { ValidationError } from '@/models/validation';
import { sortByText } from '@/utils/text';

import type { SqlReader, Transaction } from '../database';
import { deleteRecords, saveRecords, selectRecords } from '../records';

/** Returns every place, archived ones included, sorted by name. */
export async function listPlaces(reader: SqlReader): Promise<Place[]> {
  const places = await selectRecords(reader, 'place', 'SELECT * FROM visible_places');
  return sortByText(places, (place) => place.name);
}

export function findPlaces(reader: SqlReader, placeIds: readonly string[]): Promise<Place[]> {
  const sql = 'SELECT * FROM visible_places WHERE id IN (SELECT value FROM json_each(?))';
  return selectRecords(reader, 'place', sql, [JSON.stringify(placeIds)]);
}

export async function getPlace(reader: SqlReader, placeId: string): Promise<Place | null> {
  const [place] = await findPlaces(reader, [placeId]);
  return place ?? null;
}

export interface PlaceInput extends PlaceDetails {
  /** Absent for a new place. */
  readonly id?: string;
}

export async function savePlace(
  transaction: Transaction,
  { id = transaction.createId(), ...details }: PlaceInput,
): Promise<void> {
  const archived = (await getPlace(transaction, id))?.archived ?? false;
  await saveRecords(transaction, 'place', [{ ...details, id, archived, deleted: false }]);
}

export async function getPlaceUsage(reader: SqlReader, placeId: string): Promise<PlaceUsage> {
  const presentHorses = await reader.getAll<{ id: string }>(
    'SELECT id FROM visible_horses WHERE currentPlaceId = ?',
    [placeId],
  );
  const movement = await reader.getFirst('SELECT 1 FROM visible_movements WHERE placeId = ? LIMIT 1', [
    placeId,
  ]);
  return { presentHorseIds: presentHorses.map(({ id }) => id), hasMovements: movement !== null };
}

export async function setPlaceArchived(
  transaction: Transaction,
  { id, archived }: Pick<Place, 'id' | 'archived'>,
): Promise<void> {
  const place = await getPlace(transaction, id);
  if (!place) throw new ValidationError('id', 'This place was deleted.');
  if (archived && (await getPlaceUsage(transaction, id)).presentHorseIds.length > 0) {
    throw new ValidationError('archived', `Move the horses at ${place.name} first.`);
  }
  await saveRecords(transaction, 'place', [{ ...place, archived }]);
}

export async function deletePlace(transaction: Transaction, placeId: string): Promise<void> {
  if ((await getPlaceUsage(transaction, placeId)).hasMovements) {
    throw new ValidationError('id', 'A place with movements can be archived, but not deleted.');
  }
  await deleteRecords(transaction, 'place', [placeId]);
}
