import type { Horse } from '@/models/records';
import { groupBy } from '@/utils/collections';

/** Returns the horses that share a microchip. The form rejects a duplicate, but two offline devices can create one. */
export function findMicrochipDuplicates<T extends Pick<Horse, 'microchip'>>(horses: readonly T[]): T[] {
  const horsesByMicrochip = groupBy(horses, (horse) => horse.microchip);
  horsesByMicrochip.delete(null);
  return [...horsesByMicrochip.values()].filter((group) => group.length > 1).flat();
}
