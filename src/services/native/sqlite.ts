import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService, SqlConnection } from '../sqlite';

function openDatabase(name: string): Promise<SqlConnection> {
  // By default, repeated opens share a handle that Android closes when any wrapper is garbage-collected.
  return openDatabaseAsync(name, { useNewConnection: true });
}

async function deleteDatabase(name: string): Promise<void> {
  // deleteDatabaseAsync rejects for a missing file and leaves a write-ahead log behind.
  // Opening creates the file, and closing removes the log.
  const connection = await openDatabase(name);
  await connection.closeAsync();
  await deleteDatabaseAsync(name);
}

export function createDatabaseService(): DatabaseService {
  return { open: openDatabase, delete: deleteDatabase };
}
