/** For a statement that always returns exactly one row. */
export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new RangeError(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
