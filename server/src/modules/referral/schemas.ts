import { z } from 'zod';

import { textSchema } from '../../validation.js';

export const redeemRequestSchema = z.object({
  code: textSchema
    .max(200)
    .overwrite((code) => code.replace(/\s/g, '').toUpperCase())
    .meta({ description: 'Case and white space are ignored.' }),
});
