import { type Database, runTransaction, type Transaction } from '../../db/database.js';
import { ApiError } from '../../errors.js';
import { getUser } from '../account/users.js';
import { type Cursor, formatCursor } from './cursor.js';
import { getEpoch } from './epoch.js';
import { entitySchema } from './recordSchemas.js';
import { selectRecordsByVersion, summarizePage } from './recordStore.js';
import { MAX_RECORDS_PER_PULL, type PulledRecord, type PullResponse } from './schemas.js';

async function readPage(
  transaction: Transaction,
  userId: string,
  cursor: Cursor | undefined,
): Promise<PullResponse> {
  const epoch = await getEpoch(transaction);
  const { syncVersion } = await getUser(transaction, userId);
  // A cursor ahead of the account reveals a restore whose epoch was not rotated.
  if (cursor && (cursor.epoch !== epoch || cursor.version > syncVersion)) {
    throw new ApiError('epoch_changed', 'The database was restored after this cursor was issued');
  }

  const afterVersion = cursor?.version ?? 0;
  const { entities, recordCount, lastVersion } = await summarizePage(
    transaction,
    userId,
    afterVersion,
    MAX_RECORDS_PER_PULL,
  );
  const records: PulledRecord[] = [];
  for (const entity of entitySchema.options.filter((option) => entities.includes(option))) {
    const entityRecords = await selectRecordsByVersion(transaction, userId, entity, {
      afterVersion,
      lastVersion,
    });
    records.push(...entityRecords.map((record) => ({ entity, record })));
  }

  return {
    records,
    cursor: formatCursor({ epoch, version: lastVersion }),
    hasMore: recordCount === MAX_RECORDS_PER_PULL && lastVersion < syncVersion,
    epoch,
    serverTime: new Date().toISOString(),
  };
}

/** Reads every table in one snapshot, so a write between two queries cannot be skipped. */
export function pullRecords(
  database: Database,
  userId: string,
  cursor: Cursor | undefined,
): Promise<PullResponse> {
  return runTransaction(database, (transaction) => readPage(transaction, userId, cursor), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
