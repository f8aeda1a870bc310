import type { SqlConnection } from '@/services/sqlite';

export async function withTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await operation();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails and must not mask the cause.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
