import { ApiError } from '../../errors.js';

const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,15})$/;

export interface Cursor {
  readonly epoch: string;
  readonly version: number;
}

export function formatCursor({ epoch, version }: Cursor): string {
  return `${epoch}.${version}`;
}

export function parseCursor(text: string): Cursor {
  const [, epoch, version] = CURSOR_PATTERN.exec(text) ?? [];
  if (!epoch) {
    throw new ApiError('invalid_cursor', 'since must be the cursor of a previous pull');
  }
  return { epoch, version: Number(version) };
}
