import { ENTITIES } from '@/models/records';
import type { SqlConnection, SqlValue } from '@/services/sqlite';
import { createSerialQueue } from '@/utils/concurrency';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

import { applyMigrations } from './migrations';
import { withTransaction } from './withTransaction';

// Storing one pulled page of a large account changes more than SQLite's default of 2,000 KiB.
const PAGE_CACHE_KIB = 16_384;

export const CHANGE_TOPICS = [
  ...ENTITIES,
  'localEdit',
  'pendingChange',
  'syncState',
  'notification',
  'photo',
] as const;

/**
 * A kind of stored data whose readers need to refresh when it changes. The sync queue has two:
 * `localEdit` when a change is enqueued, and `pendingChange` when the server has answered one.
 */
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

export interface SqlReader {
  getAll<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends SqlReader {
  /** The device's time when the transaction began. */
  readonly now: Date;
  createId(): string;
  /** Returns the number of changed rows. If there are any, `topic` is announced after the commit. */
  run(topic: ChangeTopic | null, sql: string, params?: SqlValue[]): Promise<number>;
}

export interface Database {
  read<Result>(operation: (reader: SqlReader) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, which is rolled back if it throws. */
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed data, whether by a local edit or by sync. */
  onChange(listener: (topics: readonly ChangeTopic[]) => void): Unsubscribe;
  close(): Promise<void>;
}

export interface DatabaseDependencies {
  readonly createId: () => string;
  readonly getNow: () => Date;
}

/**
 * Migrates `connection` and serialises all access to it: expo-sqlite lets unrelated statements
 * join an open transaction. An operation must not call `read` or `write`, which would deadlock.
 */
export async function openDatabase(
  connection: SqlConnection,
  { createId, getNow }: DatabaseDependencies,
): Promise<Database> {
  try {
    await connection.execAsync(
      `PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;
       PRAGMA cache_size = -${PAGE_CACHE_KIB};`,
    );
    await applyMigrations(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const enqueueTask = createSerialQueue();
  const changes = createEmitter<readonly ChangeTopic[]>();
  const reader = createReader(connection);

  async function runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const topics = new Set<ChangeTopic>();
    const result = await withTransaction(connection, () =>
      operation({
        ...reader,
        now: getNow(),
        createId,
        run: async (topic, sql, params = []) => {
          const { changes: rowCount } = await connection.runAsync(sql, params);
          if (topic && rowCount > 0) topics.add(topic);
          return rowCount;
        },
      }),
    );
    if (topics.size > 0) changes.emit([...topics]);
    return result;
  }

  return {
    read: (operation) => enqueueTask(() => operation(reader)),
    write: (operation) => enqueueTask(() => runTransaction(operation)),
    onChange: changes.subscribe,
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}

function createReader(connection: SqlConnection): SqlReader {
  return {
    getAll: (sql, params = []) => connection.getAllAsync(sql, params),
    getFirst: async <Row>(sql: string, params: SqlValue[] = []) =>
      (await connection.getAllAsync<Row>(sql, params))[0] ?? null,
  };
}
