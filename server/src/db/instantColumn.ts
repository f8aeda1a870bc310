import { customType } from 'drizzle-orm/pg-core';
import pg from 'pg';

// `new Date(text)`, which Drizzle's `timestamp` uses, reads the year 0026 as 2026.
const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ) as (text: string) => Date;

/** A timestamp column that is read and written in the API's format: ISO 8601, UTC, milliseconds. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (text) => parseTimestamp(text).toISOString(),
});
