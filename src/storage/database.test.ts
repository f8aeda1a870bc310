import { describe, expect, it, vi } from 'vitest';

import { buildHorse } from '@/test/builders';
import { createTestDatabase } from '@/test/testDatabase';

import type { Transaction } from './database';
import { saveRecords } from './records';
import { listHorses } from './repositories/horses';

async function saveHorseThenThrow(transaction: Transaction) {
  await saveRecords(transaction, 'horse', [buildHorse({ name: 'Rolled back' })]);
  throw new Error('operation failed');
}

describe('database', () => {
  it('rolls back a transaction that throws', async () => {
    const database = await createTestDatabase();

    await expect(database.write(saveHorseThenThrow)).rejects.toThrow('operation failed');

    expect(await database.read(listHorses)).toEqual([]);
  });

  it('isolates a write from a concurrent one that fails', async () => {
    const database = await createTestDatabase();

    await Promise.allSettled([
      database.write(saveHorseThenThrow),
      database.write((transaction) => saveRecords(transaction, 'horse', [buildHorse({ name: 'Bijou' })])),
    ]);

    expect(await database.read(listHorses)).toMatchObject([{ name: 'Bijou' }]);
  });

  it('announces the topics of a commit once', async () => {
    const database = await createTestDatabase();
    const listener = vi.fn();
    database.onChange(listener);

    await database.write((transaction) => saveRecords(transaction, 'horse', [buildHorse(), buildHorse()]));

    expect(listener).toHaveBeenCalledExactlyOnceWith(['horse', 'localEdit']);
  });

  it('announces nothing after a rollback', async () => {
    const database = await createTestDatabase();
    const listener = vi.fn();
    database.onChange(listener);

    await Promise.allSettled([database.write(saveHorseThenThrow)]);

    expect(listener).not.toHaveBeenCalled();
  });
});
