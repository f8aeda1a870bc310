import { z } from 'zod';

import { verificationCodeSchema } from '../auth/schemas.js';

export const deleteAccountRequestSchema = z.object({ code: verificationCodeSchema });
