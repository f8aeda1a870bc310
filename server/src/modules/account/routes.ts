import { json, Router } from 'express';

import type { Database } from '../../db/database.js';
import { requireSession } from '../../middleware/authentication.js';
import { parseInput } from '../../validation.js';
import type { MediaStore } from '../media/mediaStore.js';
import { accountStatusQuerySchema, deleteAccountRequestSchema } from './schemas.js';
import { deleteAccount, isAccountDeleted } from './service.js';

export function createAccountRouter(database: Database, mediaStore: MediaStore): Router {
  const router = Router();

  router.post('/account/delete', requireSession(database), json(), async (request, response) => {
    const { code } = parseInput(deleteAccountRequestSchema, request.body);
    await deleteAccount(database, mediaStore, response.locals.session.userId, code);
    response.sendStatus(204);
  });

  // Takes no token, because the deletion revoked them all. A user id is random and known only to its devices.
  router.get('/account/status', async (request, response) => {
    const { userId } = parseInput(accountStatusQuerySchema, request.query);
    response.json({ isDeleted: await isAccountDeleted(database, userId) });
  });

  return router;
}
