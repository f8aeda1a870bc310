import { z } from 'zod';

import type { Timestamp } from '@/utils/dates';

import { MOVEMENT_REASONS, type MovementReason } from '../records';
import { horseIdsSchema, noteSchema, optionalTextSchema } from '../validation';
import type { MovementMode } from './drafts';

/** The values of the forms that record, edit and repair a movement. */
export interface MovementFormValues {
  readonly horseIds: readonly string[];
  readonly mode: MovementMode;
  readonly placeId: string | null;
  readonly reason: MovementReason | null;
  readonly at: Timestamp;
  readonly counterpart: string;
  readonly note: string;
}

const commonFieldsSchema = z.object({
  horseIds: horseIdsSchema,
  placeId: z.string('Choose a place.'),
  reason: z.enum(MOVEMENT_REASONS, 'Choose a reason.'),
  at: z.string(),
  note: noteSchema,
});

export const movementFormSchema = z.discriminatedUnion('mode', [
  commonFieldsSchema.extend({ mode: z.enum(['entry', 'exit']), counterpart: optionalTextSchema }),
  // A move hides the counterpart field, so text left in it must neither be saved nor fail validation.
  commonFieldsSchema.extend({ mode: z.literal('move'), counterpart: z.string().transform(() => null) }),
]);

export type MovementFormOutput = z.output<typeof movementFormSchema>;
