// Regenerates assets/*.png: npx tsx scripts/drawIcons.ts
import { chromium } from '@playwright/test';
import { colors } from '@/src/theme/colors';
import { getChromiumLaunchOptions } from './chromium';

// Seven lit cells, one per data bit of a MIDI byte, form the digit 7.
const CELL_ROWS = ['1111', '0001', '0010', '0100'];

const ICON_FILES = [
  {
    name: 'icon',
    pixelSize: 1024,
    scale: 0.62,
    background: colors.bar,
    lit: colors.accent,
    unlit: colors.band,
  },
  {
    name: 'adaptive-icon',
    pixelSize: 1024,
    scale: 0.42,
    background: 'none',
    lit: colors.accent,
    unlit: colors.band,
  },
  {
    name: 'monochrome-icon',
    pixelSize: 1024,
    scale: 0.42,
    background: 'none',
    lit: colors.text,
    unlit: 'none',
  },
  {
    name: 'favicon',
    pixelSize: 96,
    scale: 0.82,
    background: colors.bar,
    lit: colors.accent,
    unlit: colors.band,
  },
];

function createSvg({ pixelSize, scale, background, lit, unlit }: (typeof ICON_FILES)[number]): string {
  const cells = CELL_ROWS.flatMap((bits, row) =>
    [...bits].map(
      (bit, column) =>
        `<rect x="${column - 1.93}" y="${row - 1.93}" width=".86" height=".86" rx=".2" fill="${bit === '1' ? lit : unlit}"/>`,
    ),
  );
  return `<svg width="${pixelSize}" height="${pixelSize}" viewBox="-2 -2 4 4" style="background:${background}">
    <g transform="scale(${scale})">${cells.join('')}</g></svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const file of ICON_FILES) {
    await page.setContent(createSvg(file));
    await page.locator('svg').screenshot({ path: `assets/${file.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
