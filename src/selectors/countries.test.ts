import { describe, expect, it } from 'vitest';

import { getFlagEmoji, listCountries, searchCountries } from './countries';

const NAME_BY_CODE = { RO: 'Romania', RE: 'Réunion', IE: 'Ireland', GB: 'United Kingdom', BE: 'Belgium' };
const COUNTRIES = listCountries(NAME_BY_CODE).filter(({ code }) => code in NAME_BY_CODE);

describe('searchCountries', () => {
  it.each([
    ['lists every country by name, ignoring accents', '', ['BE', 'IE', 'RE', 'RO', 'GB']],
    ['ignores case, accents and spaces', ' REUNION ', ['RE']],
    ['puts a name that starts with the query first', 're', ['RE', 'IE']],
    ['matches an ISO code', 'gb', ['GB']],
    ['matches a calling code', '32', ['BE']],
    ['matches a calling code after +', '+44', ['GB']],
    ['matches a calling code after 00', '00353', ['IE']],
  ])('%s', (_title, query, expectedCodes) => {
    expect(searchCountries(COUNTRIES, query).map(({ code }) => code)).toEqual(expectedCodes);
  });
});

describe('getFlagEmoji', () => {
  it('returns the regional indicators of the code', () => {
    expect(getFlagEmoji('BE')).toBe('🇧🇪');
  });
});
