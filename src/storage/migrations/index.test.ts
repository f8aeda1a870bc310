import { describe, expect, it } from 'vitest';

import { createFakeDatabases } from '@/test/fakes/databases';

import { applyMigrations } from '.';

const CREATE_TABLE = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('first');";
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN note TEXT;';

describe('applyMigrations', () => {
  it('applies only the migrations that a database lacks', async () => {
    const connection = await createFakeDatabases().open('test.db');
    await applyMigrations(connection, [CREATE_TABLE]);

    await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);

    expect(await connection.getAllAsync('SELECT * FROM items', [])).toEqual([{ name: 'first', note: null }]);
  });

  it('rolls back a migration that fails midway', async () => {
    const connection = await createFakeDatabases().open('test.db');

    await expect(applyMigrations(connection, [CREATE_TABLE, `${ADD_COLUMN} INVALID;`])).rejects.toThrow();

    expect(await connection.getAllAsync('SELECT * FROM items', [])).toEqual([{ name: 'first' }]);
  });

  it('rejects a database written by a later release', async () => {
    const connection = await createFakeDatabases().open('test.db');
    await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);

    await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow('at most 1, received 2');
  });
});
