import { type Block, createSpacer, EMPTY_BLOCK, stackBlocks } from './blocks';
import type { Table } from './table';

export interface Section {
  /** The gap above the section, which is left out at the top of a page. */
  readonly marginTop: number;
  /** Never divided, and kept on one page with the table's first row. */
  readonly lead: Block;
  /** Printed above `lead` when the section starts a page. */
  readonly pageHeading?: Block;
  readonly table?: Table & {
    /** Replaces `lead` on the table's further pages. */
    readonly continuationLead: Block;
  };
}

function renderTable(head: Block, body: Block): Block {
  if (body.height === 0) return EMPTY_BLOCK;
  return { html: `<table>${head.html}${body.html}</table>`, height: head.height + body.height };
}

/** Returns the content of each page. A table repeats its column headers on every page that it spans. */
export function paginateSections(sections: readonly Section[], pageHeight: number): Block[] {
  const fullPages: Block[] = [];
  let page = EMPTY_BLOCK;

  function appendBlock(block: Block): void {
    page = stackBlocks([page, block]);
  }

  function startPage(): void {
    fullPages.push(page);
    page = EMPTY_BLOCK;
  }

  function appendTable({ head, rows }: Table, continuationLead: Block): void {
    let body = EMPTY_BLOCK;
    for (const row of rows) {
      if (page.height + head.height + body.height + row.height > pageHeight) {
        appendBlock(renderTable(head, body));
        startPage();
        appendBlock(continuationLead);
        body = EMPTY_BLOCK;
      }
      body = stackBlocks([body, row]);
    }
    appendBlock(renderTable(head, body));
  }

  for (const { marginTop, lead, pageHeading, table } of sections) {
    const minHeight = marginTop + lead.height + (table?.head.height ?? 0) + (table?.rows[0]?.height ?? 0);
    if (page.height > 0 && page.height + minHeight > pageHeight) startPage();
    if (page.height > 0) appendBlock(createSpacer(marginTop));
    else if (pageHeading) appendBlock(pageHeading);
    appendBlock(lead);
    if (table) appendTable(table, table.continuationLead);
  }
  return [...fullPages, page];
}
