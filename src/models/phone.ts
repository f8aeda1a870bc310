import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/mobile';
import { z } from 'zod';

import { collapseWhitespace, sanitizeText } from '@/utils/text';

const DEFAULT_COUNTRY: CountryCode = 'FR';
const INTERNATIONAL_PREFIX_PATTERN = /^[^\d+]*(\+|00)/;

export interface PhoneFormValues {
  readonly country: CountryCode;
  readonly number: string;
}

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

function parseMobileNumber({ country, number }: PhoneFormValues): PhoneNumber | undefined {
  const text = collapseWhitespace(sanitizeText(number));
  // 00 is accepted even where the selected country dials abroad with another prefix.
  return [text, text.replace(INTERNATIONAL_PREFIX_PATTERN, '+')]
    .map((candidate) => parsePhoneNumberFromString(candidate, country))
    .find((phoneNumber) => phoneNumber?.isValid());
}

/** Moves the calling code of a complete international `number` to `country`. Other input is unchanged. */
export function extractPhoneCountry(values: PhoneFormValues): PhoneFormValues {
  const phoneNumber = INTERNATIONAL_PREFIX_PATTERN.test(values.number) && parseMobileNumber(values);
  if (!phoneNumber || !phoneNumber.country) return values;
  return {
    country: phoneNumber.country,
    number: phoneNumber.formatInternational().replace(`+${phoneNumber.countryCallingCode} `, ''),
  };
}

/** Parses a country and a number as typed into E.164. */
export const phoneFormSchema = z
  .object({
    country: z.string().transform(toCountryCode),
    number: z.string().trim().min(1, 'Enter your mobile number.'),
  })
  .transform((values, context) => {
    const phoneNumber = parseMobileNumber(values);
    if (phoneNumber) return phoneNumber.number;
    context.addIssue({
      code: 'custom',
      path: ['number'],
      message: 'That isn’t a valid mobile number. Check the country and the digits.',
    });
    return z.NEVER;
  });

export const codeFormSchema = z.object({ code: z.string().length(6, 'Enter all 6 digits.') });
