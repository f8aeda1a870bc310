import { customType } from 'drizzle-orm/pg-core';

/** Converts `2026-03-01 08:00:00.12+00`, the output of a session in UTC, to `2026-03-01T08:00:00.120Z`. */
function convertToIso(timestamp: string): string {
  const milliseconds = timestamp.slice(20, -3).padEnd(3, '0');
  return `${timestamp.slice(0, 10)}T${timestamp.slice(11, 19)}.${milliseconds}Z`;
}

/**
 * A timestamp column that is read and written in the API's format. Drizzle's `timestamp` goes through
 * `new Date(text)`, which is slower and reads the year 0001 as 2001.
 */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: convertToIso,
});
