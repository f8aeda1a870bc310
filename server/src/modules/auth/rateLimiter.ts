import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../../db/database.js';
import { rateLimitCounters } from '../../db/tables/accounts.js';
import { ApiError } from '../../errors.js';
import { hashText } from '../../hash.js';

const PHONE_WINDOW_SECONDS = 15 * 60;
const ADDRESS_WINDOW_SECONDS = 60 * 60;

export interface RateLimits {
  /** Codes sent to one number in 15 minutes. */
  readonly codesPerPhone: number;
  /** Codes requested from one IP address in an hour. */
  readonly codesPerAddress: number;
}

export interface CodeRateLimiter {
  /** Throws `rate_limited` when `phone` or `address` is over its limit. */
  countRequest(phone: string, address: string): Promise<void>;
}

export function createCodeRateLimiter(database: Database, limits: RateLimits): CodeRateLimiter {
  const store = {
    storeClient: database.$client,
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
  };
  const phoneLimiter = new RateLimiterPostgres({
    ...store,
    keyPrefix: 'phone',
    points: limits.codesPerPhone,
    duration: PHONE_WINDOW_SECONDS,
  });
  const addressLimiter = new RateLimiterPostgres({
    ...store,
    keyPrefix: 'address',
    points: limits.codesPerAddress,
    duration: ADDRESS_WINDOW_SECONDS,
  });

  return {
    async countRequest(phone, address) {
      try {
        // Keys are hashed because a counter outlives the deletion of its account.
        await addressLimiter.consume(hashText(address));
        await phoneLimiter.consume(hashText(phone));
      } catch (error) {
        if (error instanceof RateLimiterRes) {
          throw new ApiError('rate_limited', 'Too many codes were requested', {
            retryAfterMs: error.msBeforeNext,
          });
        }
        throw error;
      }
    },
  };
}
