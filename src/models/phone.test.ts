import { getCountries, getExampleNumber } from 'libphonenumber-js/mobile';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, it } from 'vitest';

import { extractPhoneCountry, phoneFormSchema, type PhoneFormValues } from './phone';

describe('phoneFormSchema', () => {
  it.each([
    ['BE', '0470 12 34 56'],
    ['BE', '470123456'],
    ['BE', '+32 470/12.34.56'],
    ['BE', '0032470123456'],
    ['US', '0032470123456'],
    ['FR', '(+32) 470-12-34-56'],
    ['FR', '+32 (0)470 12 34 56'],
    ['FR', '\u202a+32\u00a0470\u202f12\u201134\u00a056\u202c'],
    ['AU', '0011 32 470 12 34 56'],
  ])('reads %s and "%s" as one E.164 number', (country, number) => {
    expect(phoneFormSchema.parse({ country, number })).toBe('+32470123456');
  });

  it.each([
    ['a landline', '02 511 11 11'],
    ['an unassigned range', '+32400123456'],
    ['too few digits', '0470 12'],
    ['words', 'my number'],
    ['oversized input', '4'.repeat(100_000)],
  ])('rejects %s', (_title, number) => {
    expect(phoneFormSchema.safeParse({ country: 'BE', number }).error?.issues).toMatchObject([
      { path: ['number'], message: expect.stringContaining('valid mobile number') },
    ]);
  });
});

describe('extractPhoneCountry', () => {
  it('switches the country for a pasted international number', () => {
    expect(extractPhoneCountry({ country: 'BE', number: '+33612345678' })).toEqual({
      country: 'FR',
      number: '6 12 34 56 78',
    });
  });

  it.each(['+33 6 12', '0470 12 34 56', ''])('leaves "%s" as it was typed', (number) => {
    expect(extractPhoneCountry({ country: 'BE', number })).toEqual({ country: 'BE', number });
  });

  it.each(['+', '00'])('preserves a number of every country that is typed key by key after %s', (prefix) => {
    const phones = getCountries().flatMap((country) => getExampleNumber(country, examples)?.number ?? []);

    const parsedPhones = phones.map((phone) => {
      let values: PhoneFormValues = { country: 'FR', number: prefix };
      for (const digit of phone.slice(1))
        values = extractPhoneCountry({ ...values, number: values.number + digit });
      return phoneFormSchema.safeParse(values).data;
    });

    expect(parsedPhones).toEqual(phones);
  });
});
