import type { HorseStatus } from '@/models/horse';
import type { Place } from '@/models/records';
import { groupBy } from '@/utils/collections';

/** Every filter but `deceased` leaves out the deceased horses. */
export type HorseFilter = 'all' | 'absent' | 'deceased' | `place:${string}`;

export interface HorseFilterOption {
  readonly value: HorseFilter;
  readonly label: string;
}

/** Returns the one filter besides `all` that lists `horse`. */
function getStatusFilter(horse: HorseStatus): HorseFilter {
  if (horse.isDeceased) return 'deceased';
  return horse.currentPlaceId ? `place:${horse.currentPlaceId}` : 'absent';
}

export function filterHorses<T extends HorseStatus>(horses: readonly T[], filter: HorseFilter): T[] {
  return horses.filter((horse) => (filter === 'all' ? !horse.isDeceased : getStatusFilter(horse) === filter));
}

/** Returns `all`, the filters that list a horse, and `selectedFilter` even after its last horse has left. */
export function listHorseFilterOptions(
  horses: readonly HorseStatus[],
  places: readonly Place[],
  selectedFilter: HorseFilter,
): HorseFilterOption[] {
  const horsesByFilter = groupBy(horses, getStatusFilter).set('all', filterHorses(horses, 'all'));
  const createOption = (value: HorseFilter, name: string): HorseFilterOption => ({
    value,
    label: `${name} ${horsesByFilter.get(value)?.length ?? 0}`,
  });
  const options: HorseFilterOption[] = [
    createOption('all', 'All'),
    ...places.map((place) => createOption(`place:${place.id}`, place.name)),
    createOption('absent', 'Not present'),
    { value: 'deceased', label: 'Show deceased' },
  ];
  return options.filter(({ value }) => horsesByFilter.has(value) || value === selectedFilter);
}
