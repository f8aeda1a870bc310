import { z } from 'zod';

import { optionalReferralCodeSchema } from './referral';
import { createRequiredTextSchema, optionalTextSchema } from './validation';

export const profileFormSchema = z.object({
  displayName: createRequiredTextSchema('Enter your name or your yard’s.'),
  keeperNumber: optionalTextSchema,
  country: z.string(),
});

export const profileSetupSchema = profileFormSchema.extend({ referralCode: optionalReferralCodeSchema });

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileSetupValues = z.input<typeof profileSetupSchema>;

/** Returns the first character of the first and last words: "HT" for "Haras des Tilleuls". */
export function getInitials(displayName: string): string {
  const [first, ...others] = displayName.split(' ').map(([character]) => character);
  return [first, others.at(-1)].join('').toUpperCase();
}
