import { z } from 'zod';

import { createRequiredTextSchema, optionalTextSchema } from './validation';

export const profileFormSchema = z.object({
  displayName: createRequiredTextSchema('Enter your name or your yard’s.'),
  keeperNumber: optionalTextSchema,
  country: z.string(),
});
