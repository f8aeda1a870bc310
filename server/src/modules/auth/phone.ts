import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { ApiError } from '../../errors.js';

/** Returns the E.164 form, so that every spelling of a number shares one account and one attempt count. */
export function normalizePhone(phone: string): string {
  const compactPhone = phone.replace(/[\s\p{Format}]/gu, '').replace(/^00/, '+');
  const phoneNumber = parsePhoneNumberFromString(compactPhone, { extract: false });
  if (!phoneNumber?.isValid()) {
    throw new ApiError('invalid_phone', 'phone must be a mobile number in E.164');
  }
  return phoneNumber.number;
}
