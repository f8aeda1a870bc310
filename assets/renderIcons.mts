import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/colors';

const { primary, background, onPrimary } = LIGHT_COLORS;

// `scale` is the mark's share of the image. Android shows only the central 61% of an adaptive icon for certain.
const ICONS = [
  { name: 'icon', size: 1024, scale: 0.76, color: background, fill: primary },
  { name: 'adaptive-icon', size: 1024, scale: 0.52, color: background },
  { name: 'monochrome-icon', size: 1024, scale: 0.52, color: onPrimary },
  { name: 'notification-icon', size: 96, scale: 0.92, color: onPrimary },
  { name: 'splash-icon', size: 1024, scale: 0.8, color: primary },
  { name: 'splash-icon-dark', size: 1024, scale: 0.8, color: DARK_COLORS.primary },
  { name: 'favicon', size: 48, scale: 0.9, color: background, fill: primary },
];

const svg = readFileSync(join(import.meta.dirname, 'icon.svg'), 'utf8');
const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
});

for (const { name, size, scale, color, fill = 'transparent' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    body { display: grid; place-items: center; height: 100vh; margin: 0; color: ${color}; background: ${fill} }
    svg { width: ${size * scale}px }
  </style>${svg}`);
  await page.screenshot({ path: join(import.meta.dirname, `${name}.png`), omitBackground: true });
}

await browser.close();
