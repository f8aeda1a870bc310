import { z } from 'zod';

import { sanitizeText } from '@/utils/text';

/** A code as typed, in any case and with any spacing; blank becomes null. */
export const optionalReferralCodeSchema = z
  .string()
  .overwrite((text) => sanitizeText(text).replace(/[\s-]/g, '').toUpperCase())
  .regex(/^([A-Z\d]{8})?$/, 'A referral code has 8 letters and digits.')
  .transform((code) => code || null);

export function formatInvitation(code: string): string {
  return `I keep my horses’ register and health log in Equistre. When you sign up, enter my referral code: ${code}`;
}
