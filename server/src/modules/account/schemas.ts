import { z } from 'zod';

import { uuidSchema } from '../../validation.js';
import { verificationCodeSchema } from '../auth/schemas.js';

export const deleteAccountRequestSchema = z.object({ code: verificationCodeSchema });

export const accountStatusQuerySchema = z.object({ userId: uuidSchema });

export const accountStatusResponseSchema = z.object({ isDeleted: z.boolean() }).meta({ id: 'AccountStatus' });
