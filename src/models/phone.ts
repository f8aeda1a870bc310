import { isSupportedCountry, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/mobile';
import { z } from 'zod';

const DEFAULT_COUNTRY: CountryCode = 'FR';

export function toCountryCode(regionCode: string | null | undefined): CountryCode {
  return regionCode && isSupportedCountry(regionCode) ? regionCode : DEFAULT_COUNTRY;
}

export function getPhoneCountry(phone: string): CountryCode {
  return toCountryCode(parsePhoneNumberFromString(phone)?.country);
}

/** Returns an E.164 number with its country's spacing. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Parses a country and a number as typed into E.164. */
export const phoneFormSchema = z
  .object({ country: z.string(), number: z.string() })
  .transform(({ country, number }, context) => {
    const phoneNumber = parsePhoneNumberFromString(number, toCountryCode(country));
    if (phoneNumber?.isValid()) return phoneNumber.number;
    context.addIssue({ code: 'custom', path: ['number'], message: 'Enter a valid mobile number.' });
    return z.NEVER;
  });
