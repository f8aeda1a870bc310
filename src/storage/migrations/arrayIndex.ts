interface ArrayIndex {
  readonly name: string;
  readonly table: string;
  /** A column of `table` that holds a JSON array of ids. */
  readonly arrayColumn: string;
  readonly elementColumn: string;
  /** Further columns of `table` to copy, besides `id`. */
  readonly includedColumns?: readonly string[];
}

/**
 * SQLite cannot index the elements of a JSON array. Returns the SQL of a table with one row per element
 * of each record that is not deleted, and of the triggers that maintain it like an index.
 */
export function buildArrayIndexSql({
  name,
  table,
  arrayColumn,
  elementColumn,
  includedColumns = [],
}: ArrayIndex): string {
  const columns = ['id', ...includedColumns];
  const insertRows = `
    INSERT INTO ${name}
    SELECT DISTINCT value, ${columns.map((column) => `NEW.${column}`).join(', ')}
    FROM json_each(NEW.${arrayColumn}) WHERE NEW.deleted = 0;`;
  return `
    CREATE TABLE ${name} (
      ${[elementColumn, ...columns].map((column) => `${column} TEXT NOT NULL`).join(', ')},
      PRIMARY KEY (${elementColumn}, id)
    ) WITHOUT ROWID;
    CREATE TRIGGER ${name}_insert AFTER INSERT ON ${table} BEGIN ${insertRows} END;
    CREATE TRIGGER ${name}_update AFTER UPDATE ON ${table} BEGIN
      DELETE FROM ${name}
      WHERE ${elementColumn} IN (SELECT value FROM json_each(OLD.${arrayColumn})) AND id = OLD.id;
      ${insertRows}
    END;`;
}
