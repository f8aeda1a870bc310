import { isAxiosError } from 'axios';

import type { components } from './schema';

/** The server's error codes, plus two for requests that got no usable response. */
export type ApiErrorCode = components['schemas']['ErrorCode'] | 'unreachable' | 'unexpected_response';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status, or null without a response. */
    readonly status: number | null = null,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`Request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<components['schemas']['ErrorResponse']> | null>(error) || !error.response) {
    return new ApiError('unreachable');
  }
  const { data, status, headers } = error.response;
  return new ApiError(
    data?.error?.code ?? 'unexpected_response',
    status,
    Number(headers['retry-after']) || null,
  );
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasHttpStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
