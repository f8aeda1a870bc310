import { CONTENT_WIDTH, ROW_BORDER_WIDTH, TEXT_STYLES, type TextStyleName } from './stylesheet';
import { wrapText } from './wrapText';

/** HTML whose rendered height, in pixels, is known without a browser. */
export interface Block {
  readonly html: string;
  readonly height: number;
}

export const EMPTY_BLOCK: Block = { html: '', height: 0 };
export const HORIZONTAL_RULE: Block = { html: '<div class="rule"></div>', height: ROW_BORDER_WIDTH };

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function layoutLines(lines: readonly string[], style: TextStyleName): Block {
  if (lines.length === 0) return EMPTY_BLOCK;
  return {
    html: `<p class="${style}">${escapeHtml(lines.join('\n'))}</p>`,
    height: lines.length * TEXT_STYLES[style].lineHeight,
  };
}

/** Lines are broken here and never by the browser, so the height is the same with any font. */
export function layoutText(text: string, style: TextStyleName, width = CONTENT_WIDTH): Block {
  return layoutLines(wrapText(text, width, TEXT_STYLES[style]), style);
}

export function createSpacer(height: number): Block {
  return { html: `<div style="height: ${height}px"></div>`, height };
}

export function stackBlocks(blocks: readonly Block[]): Block {
  return {
    html: blocks.map((block) => block.html).join(''),
    height: blocks.reduce((height, block) => height + block.height, 0),
  };
}

export function getMaxHeight(blocks: readonly Block[]): number {
  return Math.max(...blocks.map((block) => block.height));
}

/** Spreads `blocks` across the page, each in a column of `width` pixels. */
export function layoutColumns(blocks: readonly Block[], width: number): Block {
  const columns = blocks.map((block) => `<div style="width: ${width}px">${block.html}</div>`);
  return { html: `<div class="columns">${columns.join('')}</div>`, height: getMaxHeight(blocks) };
}
