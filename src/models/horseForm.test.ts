import { describe, expect, it } from 'vitest';

import { horseFormSchema, validateBirthDate, type HorseFormValues } from './horseForm';

const NOW = new Date('2027-01-09T08:41:00.000Z');

function parseForm(overrides: Partial<HorseFormValues>) {
  return horseFormSchema.safeParse({
    photoKey: null,
    name: 'Éclair',
    sex: 'gelding',
    idNumber: '',
    microchip: '',
    birthDate: null,
    breed: '',
    colour: '',
    ownerDetails: '',
    placeId: null,
    at: NOW.toISOString(),
    reason: null,
    counterpart: '',
    ...overrides,
  });
}

describe('horseFormSchema', () => {
  it.each([
    ['250 259 806 114 372', '250259806114372'],
    ['250-259.806/114372\n', '250259806114372'],
    ['\u202a250\u00a0259806114372\u202c', '250259806114372'],
    ['\u2066250\u200c259\u00ad806114372\u2069', '250259806114372'],
    ['٢٥٠٢٥٩٨٠٦١١٤٣٧٢', '250259806114372'],
    ['040098100111917', '040098100111917'],
    ['  ', null],
  ])('reads the microchip %j as %j', (microchip, expectedMicrochip) => {
    expect(parseForm({ microchip }).data?.details.microchip).toBe(expectedMicrochip);
  });

  it('removes the spaces of an ID number and capitalises its letters', () => {
    expect(parseForm({ idNumber: ' 250 001 17482930k' }).data?.details.idNumber).toBe('25000117482930K');
  });

  it('converts the full-width digits of an ID number', () => {
    expect(parseForm({ idNumber: '２９３０K' }).data?.details.idNumber).toBe('2930K');
  });

  it.each<[string, Partial<HorseFormValues>, string]>([
    ['a blank name', { name: ' ' }, 'Enter the horse’s name.'],
    ['a name of 61 characters', { name: 'a'.repeat(61) }, 'Use at most 60 characters.'],
    ['a missing sex', { sex: null }, 'Choose the horse’s sex.'],
    ['a short microchip', { microchip: '250 259 806 114 37' }, 'A microchip has 15 digits. This one has 14.'],
    ['a letter in a microchip', { microchip: '25O259806114372' }, 'A microchip has digits only.'],
    [
      'an ID number that is too long in capitals',
      { idNumber: 'ß'.repeat(101) },
      'Use at most 200 characters.',
    ],
    ['a first entry without a reason', { placeId: 'barn' }, 'Choose a reason.'],
  ])('rejects %s', (_description, values, expectedMessage) => {
    expect(parseForm(values).error?.issues[0]?.message).toBe(expectedMessage);
  });

  it('reports a missing reason together with the other errors', () => {
    const { error } = parseForm({ sex: null, placeId: 'barn' });

    expect(error?.issues.map(({ path }) => path)).toEqual([['sex'], ['reason']]);
  });

  it('returns no first entry without a place', () => {
    const { data } = parseForm({ reason: 'purchase' });

    expect(data).toEqual({ details: expect.anything(), firstEntry: undefined });
  });
});

describe('validateBirthDate', () => {
  it('accepts today', () => {
    expect(validateBirthDate('2027-01-09', undefined, NOW)).toBeNull();
  });

  it('rejects tomorrow', () => {
    expect(validateBirthDate('2027-01-10', undefined, NOW)).toMatch(/future/);
  });

  it('accepts the local day of the first movement', () => {
    const firstMovementAt = new Date('2026-05-02T00:30').toISOString();

    expect(validateBirthDate('2026-05-02', firstMovementAt, NOW)).toBeNull();
  });

  it('rejects a day after the first movement and gives that movement’s date', () => {
    expect(validateBirthDate('2026-05-03', '2026-05-02T10:00:00.000Z', NOW)).toMatch(/2\sMay\s2026/);
  });
});
