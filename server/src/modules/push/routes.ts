import { json, Router } from 'express';

import type { Database } from '../../db/database.js';
import { requireSession } from '../../middleware/authentication.js';
import { parseInput } from '../../validation.js';
import { registerDevice } from './devices.js';
import { deviceRequestSchema } from './schemas.js';

export function createDeviceRouter(database: Database): Router {
  return Router().put('/devices', requireSession(database), json(), async (request, response) => {
    await registerDevice(database, response.locals.session.id, parseInput(deviceRequestSchema, request.body));
    response.sendStatus(204);
  });
}
