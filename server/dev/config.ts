import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { loadConfig, serverConfigSchema } from '../src/config.js';
import type { RateLimits } from '../src/modules/auth/rateLimiter.js';

const { DATABASE_URL, PORT, HOST, MEDIA_DIRECTORY } = serverConfigSchema.shape;

export const DEV_CONFIG = loadConfig(
  z.object({
    DATABASE_URL: DATABASE_URL.default('postgres://postgres:postgres@localhost:5432/equistre'),
    PORT: PORT.default(3000),
    HOST,
    MEDIA_DIRECTORY: MEDIA_DIRECTORY.default(fileURLToPath(new URL('../.data/media', import.meta.url))),
  }),
  process.env,
);

export const RAISED_RATE_LIMITS: RateLimits = { codesPerPhone: 10_000, codesPerAddress: 100_000 };
