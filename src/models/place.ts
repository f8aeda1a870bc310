import { z } from 'zod';

import { PLACE_TYPES } from './records';
import { createRequiredTextSchema, optionalTextSchema } from './validation';

const MAX_NAME_LENGTH = 80;

export const placeFormSchema = z.object({
  name: createRequiredTextSchema('Enter the place’s name.', MAX_NAME_LENGTH),
  type: z.enum(PLACE_TYPES),
  address: optionalTextSchema,
  placeCode: optionalTextSchema,
});

export type PlaceFormValues = z.input<typeof placeFormSchema>;
export type PlaceDetails = z.output<typeof placeFormSchema>;

/** What decides whether a place can be archived or deleted. */
export interface PlaceUsage {
  readonly presentHorseIds: string[];
  readonly hasMovements: boolean;
}
