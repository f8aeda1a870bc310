import type { Request, RequestHandler } from 'express';

import type { Database } from '../db/database.js';
import { createUnauthorizedError, findSession, type Session } from '../modules/auth/sessions.js';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireSession`. */
    session: Session;
  }
}

export async function authenticateRequest(database: Database, request: Request): Promise<Session> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSession(database, token));
  if (!session) {
    throw createUnauthorizedError();
  }
  return session;
}

/** List this before a body parser, so that only signed-in clients can make the server read a large body. */
export function requireSession(database: Database): RequestHandler {
  return async (request, response, next) => {
    response.locals.session = await authenticateRequest(database, request);
    next();
  };
}
