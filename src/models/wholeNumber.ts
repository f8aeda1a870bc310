import type { z } from 'zod';

import { normalizeDigits, sanitizeText } from '@/utils/text';

// A comma or a point is not accepted between groups, because either can be a decimal separator.
const GROUP_SEPARATORS = /\s(?=\d{3}\b)/g;

interface WholeNumberOptions {
  readonly min: number;
  readonly max: number;
  /** The field that an issue is reported on. */
  readonly field: string;
}

/** Parses typed `text` within a zod transform, and adds an issue unless it is a whole number in range. */
export function parseWholeNumber(
  text: string,
  { min, max, field }: WholeNumberOptions,
  context: z.RefinementCtx,
): number {
  const digits = normalizeDigits(sanitizeText(text)).replace(GROUP_SEPARATORS, '');
  const value = Number(digits);
  if (!/^\d+$/.test(digits) || value < min || value > max) {
    context.addIssue({
      code: 'custom',
      path: [field],
      message: `Enter a whole number from ${min} to ${max}.`,
    });
  }
  return value;
}
