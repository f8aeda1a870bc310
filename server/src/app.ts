import { constants as zlibConstants } from 'node:zlib';

import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Database } from './db/database.js';
import { handleError, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createAccountRouter } from './modules/account/routes.js';
import { createCodeRateLimiter, type RateLimits } from './modules/auth/rateLimiter.js';
import { createAuthRouter } from './modules/auth/routes.js';
import type { SmsGateway } from './modules/auth/smsGateway.js';
import { createHealthRouter } from './modules/health/routes.js';
import type { MediaStore } from './modules/media/mediaStore.js';
import { createMediaRouter } from './modules/media/routes.js';
import { createDeviceRouter } from './modules/push/routes.js';
import { createReferralRouter } from './modules/referral/routes.js';
import { createSyncRouter } from './modules/sync/routes.js';

export interface AppDependencies {
  readonly database: Database;
  readonly logger: Logger;
  readonly mediaStore: MediaStore;
  readonly smsGateway: SmsGateway;
  readonly rateLimits: RateLimits;
  readonly trustedProxyCount: number;
}

export function createApp(dependencies: AppDependencies): Express {
  const { database, logger, mediaStore, smsGateway, rateLimits, trustedProxyCount } = dependencies;
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.disable('etag');

  app.use(createRequestLogger(logger), helmet());
  // On a pull page, this level takes half the time of the default for a tenth more bytes.
  app.use(compression({ level: zlibConstants.Z_BEST_SPEED }));
  app.use((_request, response, next) => {
    // A phone's HTTP cache would keep an account's records and images after sign-out.
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createHealthRouter(database));
  app.use(createAuthRouter(database, smsGateway, createCodeRateLimiter(database, rateLimits)));
  app.use(createSyncRouter(database));
  app.use(createMediaRouter(database, mediaStore));
  app.use(createReferralRouter(database));
  app.use(createDeviceRouter(database));
  app.use(createAccountRouter(database, mediaStore));

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
