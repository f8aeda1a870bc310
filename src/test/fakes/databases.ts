import sqlite, { type Database } from 'node-sqlite3-wasm';

import type { DatabaseService, SqlConnection, SqlValue } from '@/services/sqlite';

export interface FakeDatabases extends DatabaseService {
  listNames(): string[];
}

interface StoredDatabase {
  readonly database: Database;
  readonly connections: Set<SqlConnection>;
}

function openConnection({ database, connections }: StoredDatabase): SqlConnection {
  function getOpenDatabase(): Database {
    if (!connections.has(connection)) {
      throw new Error('Access to closed resource');
    }
    return database;
  }

  const connection: SqlConnection = {
    execAsync: async (sql) => getOpenDatabase().exec(sql),
    runAsync: async (sql, params) => getOpenDatabase().run(sql, params),
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => getOpenDatabase().all(sql, params) as Row[],
    closeAsync: async () => {
      if (getOpenDatabase().inTransaction) {
        database.exec('ROLLBACK');
      }
      connections.delete(connection);
    },
  };
  connections.add(connection);
  return connection;
}

/** Real SQLite in memory. A database keeps its data across close and reopen, until it is deleted. */
export function createFakeDatabases(): FakeDatabases {
  const databasesByName = new Map<string, StoredDatabase>();
  return {
    open: async (name) => {
      const stored = databasesByName.get(name) ?? { database: new sqlite.Database(), connections: new Set() };
      databasesByName.set(name, stored);
      return openConnection(stored);
    },
    delete: async (name) => {
      const stored = databasesByName.get(name);
      if (stored && stored.connections.size > 0) {
        throw new Error(`Unable to delete the database ${name} that is currently open`);
      }
      stored?.database.close();
      databasesByName.delete(name);
    },
    listNames: () => [...databasesByName.keys()],
  };
}
