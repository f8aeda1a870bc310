import { parseDigits } from 'libphonenumber-js/mobile';

// Unicode normalisation does not decompose these characters.
const REPLACEMENTS: Readonly<Record<string, string>> = {
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
  '‘': "'",
  ʼ: "'",
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SURROGATE_PAIR_OR_LONE_SURROGATE = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Lower-cases `text`, strips accents and collapses whitespace, for searching and sorting. */
export function foldText(text: string): string {
  return collapseWhitespace(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes the invisible characters of pasted text, including those that PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SURROGATE_PAIR_OR_LONE_SURROGATE, '$1')
    .normalize('NFC')
    .trim();
}

/** Replaces the digits of Arabic, Persian and full-width keypads with 0 to 9. */
export function normalizeDigits(text: string): string {
  return text.replace(/\D/g, (character) => parseDigits(character) || character);
}

/** Compares by code unit. Pass `foldText` keys to sort names. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns a copy of `items` in alphabetical order, whatever the case and accents. Equal items keep their order. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: foldText(getText(item)) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ item }) => item);
}

/** `formatCount(2, 'horse')` returns "2 horses". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "A, B and C", or "A, B, C and 2 more" when there are more than `maxCount` names. */
export function formatNameList(names: readonly string[], maxCount = 3): string {
  const items =
    names.length > maxCount ? [...names.slice(0, maxCount), `${names.length - maxCount} more`] : names;
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns "Loan · Oakfield Stud", leaving out the details that are absent. */
export function joinDetails(details: readonly (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
