import type { Timestamp } from '@/utils/dates';

import type { SqlReader, Transaction } from '../database';

export interface SyncState {
  /** The user who owns this database; null until the first sign-in completes. */
  readonly userId: string | null;
  /** Changes when the server is restored from a backup. */
  readonly epoch: string | null;
  readonly cursor: string | null;
  /** Server time minus device time. */
  readonly serverOffsetMs: number;
  /** Null until this device holds all of the account's records. */
  readonly lastSyncedAt: Timestamp | null;
  /** Consecutive failed syncs. */
  readonly failureCount: number;
  readonly retryAt: Timestamp | null;
}

export async function getSyncState(reader: SqlReader): Promise<SyncState> {
  const state = await reader.getFirst<SyncState>(
    'SELECT userId, epoch, cursor, serverOffsetMs, lastSyncedAt, failureCount, retryAt FROM sync_state',
  );
  if (!state) throw new Error('sync_state must have one row, found none');
  return state;
}

export async function updateSyncState(transaction: Transaction, changes: Partial<SyncState>): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await transaction.run(
    'syncState',
    `UPDATE sync_state SET ${assignments.join(', ')}`,
    Object.values(changes),
  );
}

export async function getUserId(reader: SqlReader): Promise<string> {
  const { userId } = await getSyncState(reader);
  if (!userId) throw new Error('sync_state.userId must be set before records are written');
  return userId;
}
