import { json, Router } from 'express';

import type { Database } from '../../db/database.js';
import { requireSession } from '../../middleware/authentication.js';
import { parseInput } from '../../validation.js';
import type { MediaStore } from '../media/mediaStore.js';
import { deleteAccountRequestSchema } from './schemas.js';
import { deleteAccount } from './service.js';

export function createAccountRouter(database: Database, mediaStore: MediaStore): Router {
  return Router().post('/account/delete', requireSession(database), json(), async (request, response) => {
    const { code } = parseInput(deleteAccountRequestSchema, request.body);
    await deleteAccount(database, mediaStore, response.locals.session.userId, code);
    response.sendStatus(204);
  });
}
