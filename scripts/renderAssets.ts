// Renders the icons and the splash image into assets/. Run with `npx tsx scripts/renderAssets.ts`.
import path from 'node:path';

import { chromium } from '@playwright/test';

import {
  createFade,
  createFadeOut,
  createGlow,
  traceDots,
  tracePolygon,
  traceStar,
  type Point,
  type Shape,
} from '@/shared/art/shapes';
import { ART_PALETTES } from '@/theme/artPalettes';

import { findChromium } from './findChromium';
import { serializeShapes } from './serializeShapes';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const STAR_CENTER: Point = [50, 27];
const RIBBON_SEGMENT_COUNT = 160;

/** A winding trail that widens from `topY` to `bottomY`, as a filled outline. */
function traceRibbon(topY: number, bottomY: number, topWidth: number, bottomWidth: number): string {
  const listEdge = (side: number) =>
    Array.from({ length: RIBBON_SEGMENT_COUNT + 1 }, (_, index): Point => {
      const depth = index / RIBBON_SEGMENT_COUNT;
      const centerX = 50 + 21 * depth * Math.sin(depth * 2.9 * Math.PI);
      const width = topWidth + (bottomWidth - topWidth) * depth ** 1.9;
      return [
        centerX + (side * width) / 2,
        topY + (bottomY - topY) * depth * (0.55 + 0.45 * depth),
      ];
    });
  return tracePolygon([...listEdge(1), ...listEdge(-1).reverse()]);
}

// The icon occupies 0–100. The terrain continues to -25–125 for Android's adaptive mask.
const ICON_SHAPES: Shape[] = [
  { path: 'M-25-25H125V125H-25Z', fill: createFade(4, 82, 'sky', 'haze') },
  createGlow(STAR_CENTER, 52),
  {
    path: traceDots([
      [13, 34],
      [21, 17],
      [30, 39],
      [73, 13],
      [80, 30],
      [89, 41],
    ]),
    stroke: 'light',
    strokeWidth: 1,
    opacity: 0.75,
  },
  {
    path: 'M-25 70L-4 58 6 63 17 54 34 68 66 68 82 52 93 62 104 57 125 70V125H-25Z',
    fill: createFade(52, 96, 'far', 'middle'),
  },
  {
    path: 'M-25 104L6 84 22 67 28 66 50 42 65 58 70 59 92 82 125 102V125H-25Z',
    fill: createFade(42, 96, 'middle', 'shadow'),
  },
  {
    path: 'M50 42L65 58 70 59 92 82 72 80 64 66 57 58Z',
    fill: createFadeOut(42, 82, 'haze'),
    opacity: 0.6,
  },
  { path: traceRibbon(43, 101, 0.8, 27), fill: createFade(46, 98, 'light', 'tint') },
  { path: traceStar(STAR_CENTER, 17), fill: 'light' },
];

const ICON_MARKUP = serializeShapes(ICON_SHAPES, ART_PALETTES.gold);

/** Android tints these itself and reads only their alpha channel. */
const GLYPH_MARKUP = `<path fill="#FFFFFF" d="${traceStar([50, 25], 22)}${traceRibbon(51, 96, 3.5, 36)}"/>`;

const ASSETS = [
  { name: 'icon', size: 1024, markup: ICON_MARKUP, margin: 0, cornerRadius: '0' },
  { name: 'adaptive-icon', size: 1024, markup: ICON_MARKUP, margin: 22, cornerRadius: '0' },
  { name: 'monochrome-icon', size: 1024, markup: GLYPH_MARKUP, margin: 45, cornerRadius: '0' },
  { name: 'notification-icon', size: 96, markup: GLYPH_MARKUP, margin: 4, cornerRadius: '0' },
  { name: 'splash', size: 768, markup: ICON_MARKUP, margin: 0, cornerRadius: '50%' },
  { name: 'favicon', size: 96, markup: ICON_MARKUP, margin: 0, cornerRadius: '22%' },
];

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();

  for (const { name, size, markup, margin, cornerRadius } of ASSETS) {
    const viewBox = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block;border-radius:${cornerRadius}" viewBox="${viewBox}">${markup}</svg></body>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderAssets();
