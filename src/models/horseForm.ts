import { z } from 'zod';

import { formatDate } from '@/utils/dateFormat';
import { toDateString, type DateString, type Timestamp } from '@/utils/dates';
import { normalizeDigits, sanitizeText } from '@/utils/text';

import { stripSeparators } from './horse';
import type { MovementDetails } from './movements/drafts';
import { HORSE_SEXES, MOVEMENT_REASONS, type Horse, type HorseSex, type RecordFields } from './records';
import { createRequiredTextSchema, optionalTextSchema } from './validation';

const MAX_NAME_LENGTH = 60;
const MICROCHIP_LENGTH = 15;

export interface HorseInput {
  /** Absent for a new horse. */
  readonly id?: string;
  readonly details: RecordFields<Horse>;
  readonly firstEntry?: MovementDetails;
}

const idNumberSchema = z
  .string()
  .overwrite((text) => normalizeDigits(text).replace(/\s/g, '').toUpperCase())
  .pipe(optionalTextSchema);

const microchipSchema = z
  .string()
  .overwrite((text) => stripSeparators(normalizeDigits(sanitizeText(text))))
  .regex(/^\d*$/, 'A microchip has digits only.')
  .refine((digits) => digits === '' || digits.length === MICROCHIP_LENGTH, {
    error: ({ input }) => `A microchip has ${MICROCHIP_LENGTH} digits. This one has ${String(input).length}.`,
  })
  .transform((digits) => digits || null);

const fieldsSchema = z.object({
  photoKey: z.string().nullable(),
  name: createRequiredTextSchema('Enter the horse’s name.', MAX_NAME_LENGTH),
  sex: z.enum(HORSE_SEXES, 'Choose the horse’s sex.'),
  idNumber: idNumberSchema,
  microchip: microchipSchema,
  birthDate: z.string().nullable(),
  breed: optionalTextSchema,
  colour: optionalTextSchema,
  ownerDetails: optionalTextSchema,
  // The first entry, which is recorded only when placeId is set.
  placeId: z.string().nullable(),
  at: z.string(),
  reason: z.enum(MOVEMENT_REASONS).nullable(),
  counterpart: optionalTextSchema,
});

export const horseFormSchema = fieldsSchema
  .refine(({ placeId, reason }) => !placeId || reason, {
    path: ['reason'],
    error: 'Choose a reason.',
    // By default zod skips this check while another field is invalid.
    when: () => true,
  })
  .transform(({ placeId, at, reason, counterpart, ...details }): HorseInput => ({
    details,
    firstEntry: placeId && reason ? { placeId, at, reason, counterpart, note: null } : undefined,
  }));

export type HorseFormValues = Omit<z.input<typeof fieldsSchema>, 'sex'> & { sex: HorseSex | null };

/** Returns the message that the keeper sees, or null when `birthDate` is valid. */
export function validateBirthDate(
  birthDate: DateString,
  firstMovementAt: Timestamp | undefined,
  now: Date,
): string | null {
  if (birthDate > toDateString(now)) return 'A birth date cannot be in the future.';
  if (firstMovementAt && birthDate > toDateString(new Date(firstMovementAt))) {
    return `This horse’s first movement was on ${formatDate(firstMovementAt)}. Choose that day or earlier, or correct the movement first.`;
  }
  return null;
}
