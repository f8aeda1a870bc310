import { describe, expect, it } from 'vitest';

import { createFakeDatabases } from '@/test/fakes/databases';

import { buildArrayIndexSql } from './arrayIndex';

const SCHEMA = `
  CREATE TABLE acts (id TEXT PRIMARY KEY, horseIds TEXT, title TEXT, deleted INTEGER);
  ${buildArrayIndexSql({
    name: 'acts_by_horse',
    table: 'acts',
    arrayColumn: 'horseIds',
    elementColumn: 'horseId',
    includedColumns: ['title'],
  })}
  INSERT INTO acts VALUES ('act', '["a", "b"]', 'Farrier', 0);`;

async function listIndexRowsAfter(sql: string) {
  const connection = await createFakeDatabases().open('test.db');
  await connection.execAsync(SCHEMA + sql);
  return connection.getAllAsync('SELECT * FROM acts_by_horse', []);
}

describe('buildArrayIndexSql', () => {
  it('indexes each element of an inserted record', async () => {
    expect(await listIndexRowsAfter('')).toEqual([
      { horseId: 'a', id: 'act', title: 'Farrier' },
      { horseId: 'b', id: 'act', title: 'Farrier' },
    ]);
  });

  it('replaces the elements when the array changes', async () => {
    const rows = await listIndexRowsAfter(`UPDATE acts SET horseIds = '["b", "c"]'`);

    expect(rows).toMatchObject([{ horseId: 'b' }, { horseId: 'c' }]);
  });

  it('indexes a repeated element once', async () => {
    const rows = await listIndexRowsAfter(`UPDATE acts SET horseIds = '["a", "a"]'`);

    expect(rows).toMatchObject([{ horseId: 'a' }]);
  });

  it('updates an included column', async () => {
    const rows = await listIndexRowsAfter("UPDATE acts SET title = 'Lesson'");

    expect(rows).toMatchObject([{ title: 'Lesson' }, { title: 'Lesson' }]);
  });

  it('removes the rows of a deleted record and no others', async () => {
    const rows = await listIndexRowsAfter(`
      INSERT INTO acts VALUES ('other', '["a"]', 'Lesson', 0);
      UPDATE acts SET deleted = 1 WHERE id = 'act'`);

    expect(rows).toMatchObject([{ id: 'other' }]);
  });

  it('indexes a restored record again', async () => {
    const rows = await listIndexRowsAfter('UPDATE acts SET deleted = 1; UPDATE acts SET deleted = 0');

    expect(rows).toHaveLength(2);
  });
});
