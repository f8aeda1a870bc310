import { type Block, createSpacer, stackBlocks } from './blocks';
import type { Table } from './table';

export interface Section {
  /** The gap above the section, which is left out at the top of a page. */
  readonly marginTop: number;
  /** Never divided, and kept on one page with the table's first row. */
  readonly lead: Block;
  readonly table?: Table & {
    /** Replaces `lead` on the table's further pages. */
    readonly continuationLead: Block;
  };
}

function countFittingRows(rows: readonly Block[], startIndex: number, availableHeight: number): number {
  let rowCount = 0;
  let remainingHeight = availableHeight;
  for (let row = rows[startIndex]; row && row.height <= remainingHeight; row = rows[startIndex + rowCount]) {
    remainingHeight -= row.height;
    rowCount += 1;
  }
  return rowCount;
}

/** Returns the content of each page. A table repeats its column headers on every page that it spans. */
export function paginateSections(sections: readonly Section[], pageHeight: number): Block[] {
  const fullPages: Block[] = [];
  let page = stackBlocks([]);

  function appendBlock(block: Block): void {
    page = stackBlocks([page, block]);
  }

  function startPage(): void {
    fullPages.push(page);
    page = stackBlocks([]);
  }

  function appendTable({ head, rows }: Table, continuationLead: Block): void {
    let startIndex = 0;
    while (startIndex < rows.length) {
      if (countFittingRows(rows, startIndex, pageHeight - page.height - head.height) === 0) {
        startPage();
        appendBlock(continuationLead);
      }
      const rowCount = Math.max(
        1,
        countFittingRows(rows, startIndex, pageHeight - page.height - head.height),
      );
      const { html, height } = stackBlocks([head, ...rows.slice(startIndex, startIndex + rowCount)]);
      appendBlock({ html: `<table>${html}</table>`, height });
      startIndex += rowCount;
    }
  }

  for (const { marginTop, lead, table } of sections) {
    const minHeight = marginTop + lead.height + (table?.head.height ?? 0) + (table?.rows[0]?.height ?? 0);
    if (page.height > 0 && page.height + minHeight > pageHeight) startPage();
    if (page.height > 0) appendBlock(createSpacer(marginTop));
    appendBlock(lead);
    if (table) appendTable(table, table.continuationLead);
  }
  return [...fullPages, page];
}
