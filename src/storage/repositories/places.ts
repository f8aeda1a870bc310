import type { PlaceDetails } from '@/models/place';
import type { Place } from '@/models/records';
import { compareStrings, foldText } from '@/utils/text';

import type { SqlReader, Transaction } from '../database';
import { saveRecords, selectRecords } from '../records';

/** Returns every place, archived ones included, sorted by name. */
export async function listPlaces(reader: SqlReader): Promise<Place[]> {
  const places = await selectRecords(reader, 'place', 'SELECT * FROM visible_places');
  return places.sort((left, right) => compareStrings(foldText(left.name), foldText(right.name)));
}

export async function getPlace(reader: SqlReader, placeId: string): Promise<Place | null> {
  const [place] = await selectRecords(reader, 'place', 'SELECT * FROM visible_places WHERE id = ?', [
    placeId,
  ]);
  return place ?? null;
}

export interface PlaceInput extends PlaceDetails {
  /** Absent for a new place. */
  readonly id?: string;
}

/** Returns the place's id. */
export async function savePlace(
  transaction: Transaction,
  { id = transaction.createId(), ...details }: PlaceInput,
): Promise<string> {
  const archived = (await getPlace(transaction, id))?.archived ?? false;
  await saveRecords(transaction, 'place', [{ ...details, id, archived, deleted: false }]);
  return id;
}
