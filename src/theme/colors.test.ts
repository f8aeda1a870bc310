import { describe, expect, it } from 'vitest';

import { type ColorName, DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_PAIRS: ColorPair[] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'surfaceMuted'],
  ['text', 'surfaceRaised'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['onMedia', 'mediaBackground'],
  ...Object.values(TONES).flatMap(({ color, tint, onColor }): ColorPair[] => [
    [color, 'background'],
    [color, 'surface'],
    [color, tint],
    [onColor, color],
  ]),
];

// Relative luminance and contrast ratio as defined by WCAG 2.
function getLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colours', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of at least 5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(5);
  });

  it.each(['background', 'surface'] as const)('gives an outline on %s a contrast of at least 3:1', (name) => {
    expect(getContrastRatio(colors.outline, colors[name])).toBeGreaterThanOrEqual(3);
  });
});
