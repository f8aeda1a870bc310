import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'invalid_phone',
    'invalid_change',
    'invalid_cursor',
    'invalid_image',
    'wrong_code',
    'code_expired',
    'unauthorized',
    'phone_mismatch',
    'not_found',
    'epoch_changed',
    'referral_code_invalid',
    'referral_own_code',
    'referral_already_redeemed',
    'referral_phone_in_use',
    'payload_too_large',
    'too_many_attempts',
    'rate_limited',
    'internal_error',
    'sms_unavailable',
    'database_unavailable',
  ])
  .meta({ id: 'ErrorCode' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const STATUS_BY_ERROR_CODE: Readonly<Record<ErrorCode, number>> = {
  invalid_request: 400,
  invalid_phone: 400,
  invalid_change: 400,
  invalid_cursor: 400,
  invalid_image: 415,
  wrong_code: 400,
  code_expired: 400,
  unauthorized: 401,
  phone_mismatch: 403,
  not_found: 404,
  epoch_changed: 409,
  referral_code_invalid: 400,
  referral_own_code: 400,
  referral_already_redeemed: 409,
  referral_phone_in_use: 409,
  payload_too_large: 413,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  sms_unavailable: 502,
  database_unavailable: 503,
};

export const errorDetailSchema = z.object({ code: errorCodeSchema, message: z.string() });

export const errorResponseSchema = z.object({ error: errorDetailSchema }).meta({ id: 'ErrorResponse' });

interface ApiErrorOptions extends ErrorOptions {
  readonly retryAfterMs?: number;
}

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterMs: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterMs = options.retryAfterMs;
  }
}
