import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseService } from './sqlite';

const mockConnectionCounts = new Map<string, number>();

// Like the native module, deleting rejects for a database that is missing or open.
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async (name: string) => {
    const previousCount = mockConnectionCounts.get(name) ?? 0;
    mockConnectionCounts.set(name, previousCount + 1);
    return { closeAsync: async () => mockConnectionCounts.set(name, previousCount) };
  }),
  deleteDatabaseAsync: async (name: string) => {
    if (mockConnectionCounts.get(name) !== 0) {
      throw new Error(`Database ${name} is missing or open`);
    }
    mockConnectionCounts.delete(name);
  },
}));

const databases = createDatabaseService();

beforeEach(() => mockConnectionCounts.clear());

it('opens a connection that shares no native handle', async () => {
  await databases.open('user.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('user.db', { useNewConnection: true });
});

it('deletes a closed database', async () => {
  const connection = await databases.open('user.db');
  await connection.closeAsync();

  await databases.delete('user.db');

  expect(mockConnectionCounts.has('user.db')).toBe(false);
});

it('accepts deleting a missing database', async () => {
  await expect(databases.delete('missing.db')).resolves.toBeUndefined();
});
