import type { Place } from '@/models/records';
import type { HorseIdentity } from '@/models/register/rows';
import { groupBy } from '@/utils/collections';
import { sortByText } from '@/utils/text';

export interface PlaceGroup<Row> {
  readonly place: Place;
  readonly rows: readonly Row[];
}

/** Rows of one horse keep their order. */
export function sortByHorseName<Row extends Pick<HorseIdentity, 'horseName'>>(rows: readonly Row[]): Row[] {
  return sortByText(rows, (row) => row.horseName);
}

/** Keeps the date order of `rows` and sorts those that share a date, such as a group's move, by name. */
export function sortTiesByHorseName<Row extends Pick<HorseIdentity, 'horseName'>>(
  rows: readonly Row[],
  getDate: (row: Row) => string,
): Row[] {
  return [...groupBy(rows, getDate).values()].flatMap(sortByHorseName);
}

/** Returns a group for each of `places` that has rows, in the order of `places`. */
export function groupByPlace<Row extends { readonly placeId: string }>(
  rows: readonly Row[],
  places: readonly Place[],
): PlaceGroup<Row>[] {
  const rowsByPlaceId = groupBy(rows, (row) => row.placeId);
  return places.flatMap((place) => {
    const placeRows = rowsByPlaceId.get(place.id);
    return placeRows ? [{ place, rows: placeRows }] : [];
  });
}
