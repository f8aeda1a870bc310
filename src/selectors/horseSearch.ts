import { stripSeparators, type HorseSummary } from '@/models/horse';
import { foldText, normalizeDigits, sanitizeText } from '@/utils/text';

/** Returns the horses whose name, ID number or microchip contains `query`, whatever its case and accents. */
export function searchHorses<T extends HorseSummary>(horses: readonly T[], query: string): readonly T[] {
  const nameQuery = foldText(sanitizeText(query));
  if (!nameQuery) return horses;
  const spacedQuery = nameQuery.replaceAll('-', ' ').trim() || nameQuery;
  const identifierQuery = stripSeparators(normalizeDigits(nameQuery)) || nameQuery;
  const matchesName = (name: string): boolean =>
    name.includes(nameQuery) || name.replaceAll('-', ' ').includes(spacedQuery);
  const matchesIdentifier = (identifier: string | null): boolean =>
    identifier !== null && stripSeparators(identifier).toLowerCase().includes(identifierQuery);
  return horses.filter(
    (horse) =>
      matchesName(horse.foldedName) ||
      matchesIdentifier(horse.idNumber) ||
      matchesIdentifier(horse.microchip),
  );
}
