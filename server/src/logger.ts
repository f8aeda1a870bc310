import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

const DATA_EXCEPTION_SQLSTATE_CLASS = '22';

/** Keeps only what cannot hold a phone number, a code or a token. */
function serializeError(error: unknown): object | undefined {
  if (error instanceof DrizzleQueryError) {
    // Its message and stack contain the bound parameters.
    return { type: 'DrizzleQueryError', query: error.query, cause: serializeError(error.cause) };
  }
  if (error instanceof pg.DatabaseError) {
    // `detail` quotes row values, and so does the message of a data exception.
    const message = error.code?.startsWith(DATA_EXCEPTION_SQLSTATE_CLASS) ? undefined : error.message;
    return { type: 'DatabaseError', code: error.code, message };
  }
  if (error instanceof Error) {
    const code = 'code' in error ? error.code : undefined;
    return {
      type: error.name,
      code,
      message: error.message,
      stack: error.stack,
      cause: serializeError(error.cause),
    };
  }
  return undefined;
}

export const LOG_SERIALIZERS = { err: serializeError };

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: LOG_SERIALIZERS }, destination);
}
