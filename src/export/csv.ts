const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@]/;
// Semicolons and tabs are quoted too, because spreadsheets in many locales also split on them.
const QUOTED_CHARACTER_PATTERN = /[",;\t\r\n]/;

/** An `identifier` is text that a spreadsheet must not read as a number. */
export type CsvValue = string | number | null | { readonly identifier: string | null };

export type CsvRow = readonly CsvValue[];

function toSpreadsheetText(value: CsvValue): string {
  if (value === null) return '';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return FORMULA_PATTERN.test(value) ? `'${value}` : value;
  const { identifier } = value;
  return identifier && /^\d+$/.test(identifier) ? `="${identifier}"` : toSpreadsheetText(identifier);
}

function formatField(value: CsvValue): string {
  const text = toSpreadsheetText(value);
  return QUOTED_CHARACTER_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Returns RFC 4180 text. Short rows are padded, because every record must have the same field count. */
export function formatCsv(rows: readonly CsvRow[]): string {
  const fieldCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
  const lines = rows.map((row) =>
    Array.from({ length: fieldCount }, (_, index) => formatField(row[index] ?? null)).join(','),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
