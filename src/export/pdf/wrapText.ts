export interface Font {
  readonly fontSize: number;
  readonly isBold: boolean;
}

// Upper bounds of glyph widths, in em, for Helvetica, Arial, Roboto and their fallbacks. The first match applies.
const GLYPH_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[\u0300-\u036f]|\u200d|\ufe0f/, 0],
  [/[ ijlIì-ï.,:;!'’|]/, 0.31],
  [/[ftr()"/·-]/, 0.42],
  [/[mw]/, 0.85],
  [/[a-z0-9à-åç-ëñ-öù-ü–]/, 0.58],
  [/[#$*+<=>?_€£°]/, 0.62],
  [/[MWÆ]/, 1],
  [/[A-ZÀ-Ý&]/, 0.78],
  [/[а-я]/, 0.85],
  // Other Latin, Greek and Cyrillic, common punctuation, and East Asian scripts.
  [/[\u0020-\u04ff\u2010-\u2027\u3000-\ud7af\uff00-\uffef]/, 1.05],
  // Multiple-em dashes and Arabic phrase ligatures.
  [/[\u2e3a\u2e3b\ufdfd]/, 12],
];
// Emoji and every other script.
const DEFAULT_GLYPH_WIDTH = 1.6;
const BOLD_WIDTH_RATIO = 1.08;

const glyphWidthsByCharacter: Record<string, number> = {};

function getGlyphWidth(character: string): number {
  return (glyphWidthsByCharacter[character] ??=
    GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_GLYPH_WIDTH);
}

function measureText(text: string): number {
  let width = 0;
  for (const character of text) width += getGlyphWidth(character);
  return width;
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  if (measureText(paragraph) <= maxWidthEm) return [paragraph];
  // Each segment keeps its trailing spaces. A word that is wider than a line may break anywhere.
  const segments = (paragraph.match(/\S+\s*/g) ?? []).flatMap((word) =>
    measureText(word.trimEnd()) > maxWidthEm ? [...word] : [word],
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    const visibleWidth = measureText(segment.trimEnd());
    if (line && visibleWidth > 0 && lineWidth + visibleWidth > maxWidthEm) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureText(segment);
  }
  return [...lines, line];
}

/** Breaks `text` into lines that fit `maxWidth` pixels. Line breaks are kept, and blank lines dropped. */
export function wrapText(text: string, maxWidth: number, { fontSize, isBold }: Font): string[] {
  const maxWidthEm = maxWidth / (fontSize * (isBold ? BOLD_WIDTH_RATIO : 1));
  return text
    .replace(/[^\S\n]/g, ' ')
    .split('\n')
    .map((paragraph) => paragraph.trim())
    .filter(Boolean)
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidthEm));
}
