import type { SyncApi } from '@/api/apiClient';
import type { Database } from '@/storage/database';
import { getSyncState, updateSyncState } from '@/storage/repositories/syncState';

import { storeRemoteRecords } from './remoteRecords';

// After a longer round trip, for example a suspended app, `serverTime` is too stale to compare.
const MAX_CLOCK_SAMPLE_MS = 10_000;

interface PullOptions {
  readonly getNow: () => Date;
  readonly onPageStored: (recordCount: number) => void;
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
    const page = await api.pullRecords(cursor);
    const receivedAtMs = getNow().getTime();
    await database.write(async (transaction) => {
      await storeRemoteRecords(transaction, page.records);
      await updateSyncState(transaction, {
        cursor: page.cursor,
        epoch: page.epoch,
        ...(receivedAtMs - requestedAtMs <= MAX_CLOCK_SAMPLE_MS && {
          serverOffsetMs: Date.parse(page.serverTime) - receivedAtMs,
        }),
      });
    });
    onPageStored(page.records.length);
    if (!page.hasMore) return;
    cursor = page.cursor;
  }
}
