import { json, Router } from 'express';

import type { Database } from '../../db/database.js';
import { requireSession } from '../../middleware/authentication.js';
import { parseInput } from '../../validation.js';
import { parseCursor } from './cursor.js';
import { pullRecords } from './pull.js';
import { pushChanges } from './push.js';
import { MAX_PUSH_BYTES, pullQuerySchema, pushEnvelopeSchema } from './schemas.js';

export function createSyncRouter(database: Database): Router {
  const router = Router();

  router.post(
    '/sync/push',
    requireSession(database),
    json({ limit: MAX_PUSH_BYTES }),
    async (request, response) => {
      const { changes } = parseInput(pushEnvelopeSchema, request.body);
      response.json(await pushChanges(database, response.locals.session, changes));
    },
  );

  router.get('/sync/pull', requireSession(database), async (request, response) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    const cursor = since ? parseCursor(since) : undefined;
    response.json(await pullRecords(database, response.locals.session.userId, cursor));
  });

  return router;
}
