import { json, Router } from 'express';

import type { Database } from '../../db/database.js';
import { ApiError } from '../../errors.js';
import { authenticateRequest, requireSession } from '../../middleware/authentication.js';
import { parseInput } from '../../validation.js';
import { getUser } from '../account/users.js';
import { activateReferral } from '../referral/service.js';
import { assertPhoneUnlocked } from './codeAttempts.js';
import { consumeCode, sendCode } from './codes.js';
import { normalizePhone } from './phone.js';
import type { CodeRateLimiter } from './rateLimiter.js';
import { codeRequestSchema, verifyRequestSchema } from './schemas.js';
import { signInUser, signOutSession } from './service.js';
import type { SmsGateway } from './smsGateway.js';

export function createAuthRouter(
  database: Database,
  smsGateway: SmsGateway,
  rateLimiter: CodeRateLimiter,
): Router {
  const router = Router();

  router.post('/auth/code', json(), async (request, response) => {
    const { purpose, ...body } = parseInput(codeRequestSchema, request.body);
    const phone = normalizePhone(body.phone);
    if (purpose !== 'sign_in') {
      const { userId } = await authenticateRequest(database, request);
      if (purpose === 'account_deletion' && phone !== (await getUser(database, userId)).phone) {
        throw new ApiError('phone_mismatch', 'phone must be the number of this account');
      }
    }
    await assertPhoneUnlocked(database, phone);
    await rateLimiter.countRequest(phone, request.ip ?? '');
    await sendCode(database, smsGateway, { phone, purpose });
    response.sendStatus(204);
  });

  router.post('/auth/verify', json(), async (request, response) => {
    const { purpose, code, ...body } = parseInput(verifyRequestSchema, request.body);
    const phone = normalizePhone(body.phone);
    if (purpose === 'sign_in') {
      await consumeCode(database, { phone, purpose }, code);
      response.json(await signInUser(database, phone));
    } else {
      const { userId } = await authenticateRequest(database, request);
      await consumeCode(database, { phone, purpose }, code);
      response.json(await activateReferral(database, userId, phone));
    }
  });

  router.post('/auth/sign-out', requireSession(database), async (_request, response) => {
    await signOutSession(database, response.locals.session);
    response.sendStatus(204);
  });

  return router;
}
