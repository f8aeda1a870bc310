import { sql } from 'drizzle-orm';
import { Router } from 'express';

import type { Database } from '../../db/database.js';
import { ApiError } from '../../errors.js';

export function createHealthRouter(database: Database): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await database.execute(sql`select 1`);
    } catch (cause) {
      throw new ApiError('database_unavailable', 'The database is unreachable', { cause });
    }
    response.json({ status: 'ok' });
  });
}
