import { describe, expect, it } from 'vitest';

import { CARE_LOG_TABLE, defineMovementTable, defineOpeningStayTable } from './registerTables';
import { CONTENT_WIDTH } from './stylesheet';
import { layoutTable, type TableDefinition } from './table';

type Row = { batch: string; note: string | null };

const TABLE: TableDefinition<Row> = {
  columns: [
    { width: 88, fields: [{ label: 'Date', getText: () => '1 Jun 2026', getStyle: () => 'body' }] },
    { width: 84, fields: [{ label: 'Batch', getText: (row) => row.batch, getStyle: () => 'body' }] },
  ],
  getNote: (row) => row.note,
};

describe('layoutTable', () => {
  it('prints a field that is too long for its column under the row', () => {
    const { rows } = layoutTable(TABLE, [{ batch: '1'.repeat(100), note: null }]);

    expect(rows[0]?.html).toMatch(/See below.*Batch: 1{100}/);
  });

  it('keeps a note of 2,000 wide characters in one row', () => {
    const { rows } = layoutTable(TABLE, [{ batch: 'L1', note: '馬'.repeat(2000) }]);

    expect(rows).toHaveLength(1);
  });

  it('continues a note that has more lines than a page in a further row', () => {
    const { rows } = layoutTable(TABLE, [{ batch: 'L1', note: 'Line\n'.repeat(50) }]);

    expect(rows.map((row) => row.html.match(/Line/g)?.length)).toEqual([35, 15]);
  });
});

describe('table definitions', () => {
  it.each([
    ['opening stay', defineOpeningStayTable(new Set())],
    ['movement', defineMovementTable(new Set())],
    ['care log', CARE_LOG_TABLE],
  ])('fills the page width with the %s columns', (_name, { columns }) => {
    const widths = columns.map((column) => column.width);

    expect(widths.reduce((total, width) => total + width)).toBe(CONTENT_WIDTH);
  });
});
