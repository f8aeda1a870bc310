import { ValidationError } from '@/models/validation';
import { DiskFullError } from '@/services/errors';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** Returns the text that the keeper sees after a failed local write. */
export function getSaveErrorMessage(error: unknown): string {
  if (error instanceof ValidationError) return error.message;
  if (error instanceof DiskFullError || String(error).includes(SQLITE_FULL_MESSAGE)) {
    return 'This phone’s storage is full. Free some space and try again.';
  }
  return 'That couldn’t be saved. Please try again.';
}
