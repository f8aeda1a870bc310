import { type Block, createSpacer, EMPTY_BLOCK, stackBlocks } from './blocks';
import type { Table } from './table';

export interface Section {
  /** The gap above the section, which is left out at the top of a page. */
  readonly marginTop: number;
  /** Never divided, and kept on one page with the table's first row. */
  readonly lead: Block;
  /** Printed above `lead` when the section starts a page. */
  readonly pageHeading?: Block;
  /** For a section without a table: when it moves to a new page, the preceding row moves with it. */
  readonly keepWithPrevious?: boolean;
  readonly table?: Table & {
    /** Replaces `lead` on the table's further pages. */
    readonly continuationLead: Block;
  };
}

function renderTable(head: Block, body: Block): Block {
  if (body.height === 0) return EMPTY_BLOCK;
  return { html: `<table>${head.html}${body.html}</table>`, height: head.height + body.height };
}

/** Returns the height of the `keepWithPrevious` sections that follow one another from `startIndex`. */
function getKeptHeight(sections: readonly Section[], startIndex: number): number {
  const section = sections[startIndex];
  if (!section?.keepWithPrevious) return 0;
  return section.marginTop + section.lead.height + getKeptHeight(sections, startIndex + 1);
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

  function appendTable({ head, rows }: Table, continuationLead: Block, keptHeight: number): void {
    let body = EMPTY_BLOCK;
    for (const row of rows) {
      // A first row stays under its lead, for which the page was chosen.
      const reservedHeight = row === rows.at(-1) && body.height > 0 ? keptHeight : 0;
      if (page.height + head.height + body.height + row.height + reservedHeight > pageHeight) {
        appendBlock(renderTable(head, body));
        startPage();
        appendBlock(continuationLead);
        body = EMPTY_BLOCK;
      }
      body = stackBlocks([body, row]);
    }
    appendBlock(renderTable(head, body));
  }

  for (const [index, { marginTop, lead, pageHeading, table }] of sections.entries()) {
    const keptHeight = getKeptHeight(sections, index + 1);
    const reservedHeight = table && table.rows.length > 1 ? 0 : keptHeight;
    const minHeight = marginTop + lead.height + (table?.head.height ?? 0) + (table?.rows[0]?.height ?? 0);
    if (page.height > 0 && page.height + minHeight + reservedHeight > pageHeight) startPage();
    if (page.height > 0) appendBlock(createSpacer(marginTop));
    else if (pageHeading) appendBlock(pageHeading);
    appendBlock(lead);
    if (table) appendTable(table, table.continuationLead, keptHeight);
  }
  return [...fullPages, page];
}
