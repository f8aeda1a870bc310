import type { Change, ChangeResult, SyncApi } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import type { EntityRecord } from '@/models/records';

const PAGE_SIZE = 1000;

export interface InMemorySyncStore extends SyncApi {
  /** Writes a record as the server itself would, whatever its `updatedAt`. */
  putRecord(entityRecord: EntityRecord): void;
  listRecords(): EntityRecord[];
  /** Changes to these records are rejected. The store does not validate payloads itself. */
  readonly rejectedRecordIds: Set<string>;
}

/** One account's records behind the two sync routes. */
export function createInMemorySyncStore(getEpoch: () => string = () => 'epoch-1'): InMemorySyncStore {
  // Map order is version order, because a rewritten record is deleted and set again.
  const rows = new Map<string, { version: number; value: EntityRecord }>();
  const rejectedRecordIds = new Set<string>();
  let latestVersion = 0;

  function putRecord(value: EntityRecord): void {
    const key = `${value.entity}/${value.record.id}`;
    rows.delete(key);
    rows.set(key, { version: ++latestVersion, value });
  }

  function applyChange({ id, entity, recordId, op, payload, updatedAt }: Change): ChangeResult {
    if (rejectedRecordIds.has(recordId)) {
      return { id, status: 'rejected', error: { code: 'invalid_change', message: 'payload is invalid' } };
    }
    const stored = rows.get(`${entity}/${recordId}`)?.value;
    if (stored && stored.entity !== 'referral' && stored.record.updatedAt >= updatedAt) {
      return { id, status: 'superseded', record: stored.record };
    }
    putRecord({ entity, record: op === 'delete' ? { ...payload, deleted: true } : payload } as EntityRecord);
    return { id, status: 'accepted' };
  }

  return {
    putRecord,
    rejectedRecordIds,
    listRecords: () => [...rows.values()].map((row) => row.value),
    pushChanges: async (changes) => ({
      results: changes.map(applyChange),
      serverTime: new Date().toISOString(),
    }),
    pullRecords: async (cursor) => {
      const epoch = getEpoch();
      const [cursorEpoch = epoch, sinceVersion = '0'] = cursor?.split(':') ?? [];
      if (cursorEpoch !== epoch) throw new ApiError('epoch_changed', 409);
      const changedRows = [...rows.values()].filter((row) => row.version > Number(sinceVersion));
      const page = changedRows.slice(0, PAGE_SIZE);
      return {
        records: page.map((row) => row.value),
        cursor: `${epoch}:${page.at(-1)?.version ?? sinceVersion}`,
        hasMore: changedRows.length > PAGE_SIZE,
        epoch,
        serverTime: new Date().toISOString(),
      };
    },
  };
}
