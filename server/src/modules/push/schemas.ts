import { z } from 'zod';

import { textSchema, uuidSchema } from '../../validation.js';

export const deviceRequestSchema = z.object({
  pushToken: uuidSchema,
  platform: textSchema.min(1).max(200).meta({ description: 'For example `ios` or `android`.' }),
});

export const socketCredentialsSchema = z.object({ token: z.string(), pushToken: uuidSchema });

export type DeviceRequest = z.infer<typeof deviceRequestSchema>;
export type SocketCredentials = z.infer<typeof socketCredentialsSchema>;
