import { type Block, getMaxHeight, layoutLines, layoutText, stackBlocks } from './blocks';
import {
  CELL_PADDING_X,
  CONTENT_WIDTH,
  ROW_BORDER_WIDTH,
  ROW_PADDING_Y,
  TEXT_STYLES,
  type TextStyleName,
} from './stylesheet';
import { wrapText } from './wrapText';

// A field that needs more lines in its column is printed across the page, under the row.
const MAX_FIELD_LINE_COUNT = 6;
// What a page holds under a heading and the column headers.
const MAX_ROW_LINE_COUNT = 36;

export interface Field<Row> {
  readonly label: string;
  readonly getText: (row: Row) => string | null;
  readonly getStyle: (row: Row) => TextStyleName;
}

export interface Column<Row> {
  /** Defaults to the label of the first field. */
  readonly header?: string;
  /** The widths of a table's columns add up to `CONTENT_WIDTH`. */
  readonly width: number;
  /** Printed one under another. */
  readonly fields: readonly [Field<Row>, ...Field<Row>[]];
}

export interface TableDefinition<Row> {
  readonly columns: readonly [Column<Row>, ...Column<Row>[]];
  /** Printed across the page, under the row. */
  readonly getNote?: (row: Row) => string | null;
}

/** The children of a `<table>`, which can be divided between pages after any row. */
export interface Table {
  readonly head: Block;
  readonly rows: readonly Block[];
}

interface Cell extends Block {
  readonly overflowTexts: readonly string[];
}

function layoutCell<Row>({ width, fields }: Column<Row>, row: Row): Cell {
  const overflowTexts: string[] = [];
  const blocks = fields.map(({ label, getText, getStyle }) => {
    const text = getText(row) ?? '';
    const style = getStyle(row);
    const lines = wrapText(text, width - 2 * CELL_PADDING_X, TEXT_STYLES[style]);
    if (lines.length <= MAX_FIELD_LINE_COUNT) return layoutLines(lines, style);
    overflowTexts.push(`${label}: ${text}`);
    return layoutLines(['See below'], 'muted');
  });
  return { ...stackBlocks(blocks), overflowTexts };
}

function layoutRowGroup(
  tagName: 'thead' | 'tbody',
  cells: readonly Block[],
  noteLines: readonly string[],
): Block {
  const cellRow = {
    html: `<tr>${cells.map((cell) => `<td>${cell.html}</td>`).join('')}</tr>`,
    height: getMaxHeight(cells) + 2 * ROW_PADDING_Y,
  };
  const note = layoutLines(noteLines, 'muted');
  const noteRow = {
    html: `<tr><td></td><td colspan="${cells.length - 1}">${note.html}</td></tr>`,
    height: note.height + ROW_PADDING_Y,
  };
  const { html, height } = stackBlocks(noteLines.length > 0 ? [cellRow, noteRow] : [cellRow]);
  return { html: `<${tagName}>${html}</${tagName}>`, height: height + ROW_BORDER_WIDTH };
}

/** Returns one block, unless the row is taller than a page: its remaining lines then follow in further rows. */
function layoutRowParts(cells: readonly Block[], noteLines: readonly string[]): Block[] {
  const lineCount = MAX_ROW_LINE_COUNT - Math.ceil(getMaxHeight(cells) / TEXT_STYLES.muted.lineHeight);
  const firstPart = layoutRowGroup('tbody', cells, noteLines.slice(0, lineCount));
  if (noteLines.length <= lineCount) return [firstPart];
  const continuationCells = cells.map((_, index) => layoutLines(index === 0 ? ['(continued)'] : [], 'muted'));
  return [firstPart, ...layoutRowParts(continuationCells, noteLines.slice(lineCount))];
}

function layoutRow<Row>({ columns, getNote }: TableDefinition<Row>, row: Row): Block[] {
  const cells = columns.map((column) => layoutCell(column, row));
  const note = getNote?.(row);
  const noteText = [...cells.flatMap((cell) => cell.overflowTexts), note ? `Note: ${note}` : ''].join('\n');
  const noteWidth = CONTENT_WIDTH - columns[0].width - 2 * CELL_PADDING_X;
  return layoutRowParts(cells, wrapText(noteText, noteWidth, TEXT_STYLES.muted));
}

export function layoutTable<Row>(definition: TableDefinition<Row>, rows: readonly Row[]): Table {
  const { columns } = definition;
  const headerCells = columns.map(({ header, fields, width }) =>
    layoutText(header ?? fields[0].label, 'label', width - 2 * CELL_PADDING_X),
  );
  const { html, height } = layoutRowGroup('thead', headerCells, []);
  const columnTags = columns.map(({ width }) => `<col style="width: ${width}px">`).join('');
  return {
    head: { html: `<colgroup>${columnTags}</colgroup>${html}`, height },
    rows: rows.flatMap((row) => layoutRow(definition, row)),
  };
}
