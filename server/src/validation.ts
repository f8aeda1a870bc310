import { z } from 'zod';

import { ApiError } from './errors.js';

const MAX_REPORTED_ISSUES = 10;

// With the `u` flag, the surrogate range matches only unpaired surrogates.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

// ISO 8601 has a year 0000; PostgreSQL does not.
function hasStorableYear(isoDate: string): boolean {
  return !isoDate.startsWith('0000');
}

/** Any UUID version, in the lower case that PostgreSQL returns. */
export const uuidSchema = z.guid().toLowerCase();

export const dateSchema = z.iso.date().refine(hasStorableYear, 'Year must be at least 0001');

/** The fixed precision makes string order equal to time order. */
export const instantSchema = z.iso
  .datetime({ precision: 3 })
  .refine(hasStorableYear, 'Year must be at least 0001');

export const textSchema = z.string().refine(isStorableText, 'Text must not contain NUL or a lone surrogate');

export function formatIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Parses a request's body, query or parameters, and throws `invalid_request` on a mismatch. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalid_request', formatIssues(result.error));
  }
  return result.data;
}
