import { z } from 'zod';

import { toDateString } from '@/utils/dates';
import { collapseWhitespace, sanitizeText } from '@/utils/text';

// The server enforces the same limits.
const MAX_TEXT_LENGTH = 200;
const MAX_NOTE_LENGTH = 2000;
const MAX_HORSE_COUNT = 5000;

/** A rule violation that a form shows under `field`. `message` is shown to the keeper. */
export class ValidationError extends Error {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
    this.name = 'ValidationError';
  }
}

function formatTooLongMessage(maxLength: number): string {
  return `Use at most ${maxLength} characters.`;
}

function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => collapseWhitespace(sanitizeText(text)))
    .max(maxLength, formatTooLongMessage(maxLength));
}

/** One line of text that must not be blank. */
export function createRequiredTextSchema(blankMessage: string, maxLength = MAX_TEXT_LENGTH): z.ZodString {
  return createLineSchema(maxLength).min(1, blankMessage);
}

/** One line of text; blank becomes null. */
export const optionalTextSchema = createLineSchema(MAX_TEXT_LENGTH).transform((text) => text || null);

/** Text that keeps its line breaks; blank becomes null. */
export const noteSchema = z
  .string()
  .overwrite(sanitizeText)
  .max(MAX_NOTE_LENGTH, formatTooLongMessage(MAX_NOTE_LENGTH))
  .transform((text) => text || null);

export const horseIdsSchema = z
  .array(z.string())
  .min(1, 'Choose at least one horse.')
  .max(MAX_HORSE_COUNT, `Choose at most ${MAX_HORSE_COUNT} horses.`);

/** A `DateString` that is today or earlier in the device's time zone. */
export const pastDateSchema = z
  .string()
  .refine((date) => date <= toDateString(new Date()), 'The date cannot be in the future.');
