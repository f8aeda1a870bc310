import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/mobile';

import { compareStrings, foldText } from '@/utils/text';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export interface Country {
  readonly code: CountryCode;
  readonly name: string;
}

/** "+32" */
export function formatCallingCode(code: CountryCode): string {
  return `+${getCountryCallingCode(code)}`;
}

export function getFlagEmoji(code: CountryCode): string {
  return String.fromCodePoint(...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET));
}

/** Returns every country that has a calling code, by name. */
export function listCountries(nameByCode: Readonly<Partial<Record<string, string>>>): Country[] {
  return getCountries()
    .map((code) => ({ code, name: nameByCode[code] ?? code }))
    .sort((left, right) => compareStrings(foldText(left.name), foldText(right.name)));
}

/** Matches the start of a calling code, an ISO code or part of a name. Names that start with `query` lead. */
export function searchCountries(countries: readonly Country[], query: string): Country[] {
  const text = foldText(query);
  const callingCodePrefix = text.replace(/^(\+|00)?\s*/, '+');
  const bestMatches = countries.filter(
    ({ code, name }) =>
      foldText(name).startsWith(text) ||
      code.toLowerCase() === text ||
      formatCallingCode(code).startsWith(callingCodePrefix),
  );
  return [...new Set([...bestMatches, ...countries.filter(({ name }) => foldText(name).includes(text))])];
}
