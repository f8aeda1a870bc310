import { LIGHT_COLORS as COLORS } from '@/theme/colors';

import type { Font } from './wrapText';

// Sizes are CSS pixels. Android prints 96 to the inch, so landscape A4 is 1122.7 by 793.3. On iOS, WebKit
// lays out 1052 across and shrinks wider content to fit, which gives the same scale. The box is slightly
// shorter than the sheet, so that rounding never adds a blank page.
export const PAGE_WIDTH = 1122;
const PAGE_HEIGHT = 790;
const PAGE_PADDING_X = 40;
const PAGE_PADDING_Y = 32;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_PADDING_X;
export const CONTENT_HEIGHT = PAGE_HEIGHT - 2 * PAGE_PADDING_Y;
export const CELL_PADDING_X = 6;

interface TextStyle extends Font {
  readonly lineHeight: number;
  readonly color: string;
}

const BODY_STYLE: TextStyle = { fontSize: 11, lineHeight: 14, isBold: false, color: COLORS.text };

export const TEXT_STYLES = {
  title: { fontSize: 26, lineHeight: 34, isBold: true, color: COLORS.primary },
  heading: { fontSize: 16, lineHeight: 22, isBold: true, color: COLORS.primary },
  value: { fontSize: 13, lineHeight: 18, isBold: true, color: COLORS.text },
  label: { fontSize: 10, lineHeight: 14, isBold: true, color: COLORS.textMuted },
  body: BODY_STYLE,
  strong: { ...BODY_STYLE, isBold: true },
  muted: { ...BODY_STYLE, color: COLORS.textMuted },
  entry: { ...BODY_STYLE, isBold: true, color: COLORS.primary },
  exit: { ...BODY_STYLE, isBold: true, color: COLORS.accent },
  warning: { ...BODY_STYLE, color: COLORS.danger },
} as const satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, { fontSize, lineHeight, isBold, color }]) =>
    `.${name} { font-size: ${fontSize}px; line-height: ${lineHeight}px; font-weight: ${isBold ? 700 : 400}; color: ${color} }`,
);

export const ROW_PADDING_Y = 4;
export const ROW_BORDER_WIDTH = 1;

export const STYLESHEET = `
@page { margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { width: ${PAGE_WIDTH}px; font-family: Helvetica, Arial, Roboto, sans-serif }
p { white-space: pre }
${TEXT_RULES.join('\n')}
.title { font-family: Georgia, serif }
.page { display: flex; flex-direction: column; justify-content: space-between; height: ${PAGE_HEIGHT}px; padding: ${PAGE_PADDING_Y}px ${PAGE_PADDING_X}px }
.page + .page { page-break-before: always }
footer { display: flex; justify-content: space-between; align-items: flex-end }
table { width: ${CONTENT_WIDTH}px; table-layout: fixed; border-spacing: 0 }
td { padding: 0 ${CELL_PADDING_X}px ${ROW_PADDING_Y}px; vertical-align: top }
tr:first-child td { padding-top: ${ROW_PADDING_Y}px }
tr:last-child td { border-bottom: ${ROW_BORDER_WIDTH}px solid ${COLORS.border} }
thead tr:last-child td { background: ${COLORS.surfaceMuted}; border-color: ${COLORS.outline} }
.columns { display: flex; justify-content: space-between }
.rule { border-top: ${ROW_BORDER_WIDTH}px solid ${COLORS.outline} }
`;
