import type { NextFunction, Request, Response } from 'express';

import { ApiError, STATUS_BY_ERROR_CODE } from '../errors.js';

/** Express and its body parsers mark the errors that the client caused with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number; limit?: number } {
  return (
    error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isClientError(error)) {
    return new ApiError('internal_error', 'Unexpected server error', { cause: error });
  }
  return error.status === 413
    ? new ApiError('payload_too_large', `Request body must be at most ${error.limit} bytes`)
    : new ApiError('invalid_request', error.message);
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(error: unknown, _request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = convertToApiError(error);
  const status = STATUS_BY_ERROR_CODE[apiError.code];
  if (status >= 500) {
    // pino-http adds `response.err` to the request's log line.
    response.err = apiError;
  }
  if (apiError.retryAfterMs !== undefined) {
    response.set('Retry-After', String(Math.ceil(apiError.retryAfterMs / 1000)));
  }
  response.status(status).json({ error: { code: apiError.code, message: apiError.message } });
}
