import type { PullResponse, SyncApi } from '@/api/apiClient';
import { hasErrorCode } from '@/api/apiError';
import type { Database, Transaction } from '@/storage/database';
import { getSyncState, updateSyncState } from '@/storage/repositories/syncState';

import { prepareFullResync } from './fullResync';
import { storeRemoteRecords } from './remoteRecords';

// After a longer round trip, for example a suspended app, `serverTime` is too stale to compare.
const MAX_CLOCK_SAMPLE_MS = 10_000;

interface PullOptions {
  readonly getNow: () => Date;
  readonly onPageStored: (recordCount: number) => void;
}

interface Page extends PullResponse {
  /** The server rejected the cursor because of a restore, so this is the first page. */
  readonly wasCursorReset: boolean;
}

/** Stores every record changed since the cursor. A page and its cursor share one transaction. */
export async function pullRemoteChanges(
  database: Database,
  api: SyncApi,
  { getNow, onPageStored }: PullOptions,
): Promise<void> {
  let { cursor } = await database.read(getSyncState);
  for (;;) {
    const requestedAtMs = getNow().getTime();
    const page = await requestPage(api, cursor);
    const receivedAtMs = getNow().getTime();
    await database.write(async (transaction) => {
      await storePage(transaction, page);
      if (receivedAtMs - requestedAtMs <= MAX_CLOCK_SAMPLE_MS) {
        await updateSyncState(transaction, { serverOffsetMs: Date.parse(page.serverTime) - receivedAtMs });
      }
    });
    onPageStored(page.records.length);
    if (!page.hasMore) return;
    cursor = page.cursor;
  }
}

async function requestPage(api: SyncApi, cursor: string | null): Promise<Page> {
  try {
    return { ...(await api.pullRecords(cursor)), wasCursorReset: false };
  } catch (error) {
    if (!hasErrorCode(error, 'epoch_changed')) throw error;
    return { ...(await api.pullRecords(null)), wasCursorReset: true };
  }
}

async function storePage(transaction: Transaction, page: Page): Promise<void> {
  const { epoch } = await getSyncState(transaction);
  // A device that has pushed but never pulled has no cursor to reject; only its epoch reveals the restore.
  if (page.wasCursorReset || (epoch !== null && epoch !== page.epoch)) await prepareFullResync(transaction);
  await storeRemoteRecords(transaction, page.records);
  await updateSyncState(transaction, { cursor: page.cursor, epoch: page.epoch });
}
