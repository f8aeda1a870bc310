import { z } from 'zod';

import { uuidSchema } from '../../validation.js';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export const mediaParamsSchema = z.object({ key: uuidSchema });

export const uploadResponseSchema = z.object({ remoteKey: uuidSchema });
