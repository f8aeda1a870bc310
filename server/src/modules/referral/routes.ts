import { json, Router } from 'express';

import type { Database } from '../../db/database.js';
import { requireSession } from '../../middleware/authentication.js';
import { parseInput } from '../../validation.js';
import { redeemRequestSchema } from './schemas.js';
import { redeemReferralCode } from './service.js';

export function createReferralRouter(database: Database): Router {
  return Router().post('/referral/redeem', requireSession(database), json(), async (request, response) => {
    const { code } = parseInput(redeemRequestSchema, request.body);
    await redeemReferralCode(database, response.locals.session.userId, code);
    response.sendStatus(204);
  });
}
