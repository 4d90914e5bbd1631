import type { Random } from '@domain/random';

import { createFade, createFadeOut, formatPoint, type Point } from '../shapes';
import { SCENE_HEIGHT, SCENE_LEFT, SCENE_RIGHT, type Landscape } from './terrain';

const CREST_Y = 47;
const MOON_PATH = 'M20 33a6 6 0 1 0 6.5 8.2a5.2 5.2 0 0 1 -6.5 -8.2Z';

/** The tips of a palm's fronds, relative to its crown, for a palm of height 1. */
const FROND_TIPS: Point[] = [
  [-0.36, 0.26],
  [-0.46, 0.02],
  [-0.26, -0.2],
  [0.2, -0.24],
  [0.46, -0.02],
  [0.38, 0.24],
];

type DuneRow = { crestX: number; crestY: number; height: number; spacing: number };

/** A row of dunes with one crest at exactly (`crestX`, `crestY`), and their shaded slip faces. */
function traceDuneRow(random: Random, { crestX, crestY, height, spacing }: DuneRow) {
  const troughY = crestY + height;
  const firstX = crestX - Math.ceil((crestX - SCENE_LEFT) / spacing) * spacing;
  let body = `M${firstX - spacing / 2} ${SCENE_HEIGHT + 1}V${troughY}`;
  let shade = '';

  for (let centerX = firstX; centerX < SCENE_RIGHT + spacing; centerX += spacing) {
    const shift = centerX === crestX ? 0 : random(-0.1, 0.1);
    const rise = centerX === crestX ? height : height * random(0.55, 1.1);
    const formatOffset = (offsetX: number, offsetY: number) =>
      formatPoint([centerX + offsetX * spacing, troughY - offsetY * rise]);

    const ascent = `C${formatOffset(-0.3, 0)} ${formatOffset(shift - 0.12, 0.75)} ${formatOffset(shift, 1)}`;
    body += `${ascent}C${formatOffset(shift + 0.14, 0.9)} ${formatOffset(0.3, 0)} ${formatOffset(0.5, 0)}`;
    shade += [
      `M${formatOffset(-0.5, 0)}${ascent}`,
      `C${formatOffset(shift - 0.08, 0.45)} ${formatOffset(shift + 0.12, 0.25)} ${formatOffset(shift + 0.04, -0.2)}`,
      `S${formatOffset(-0.4, -0.9)} ${formatOffset(-0.9, -1)}Q${formatOffset(-0.7, -0.1)} ${formatOffset(-0.5, 0)}Z`,
    ].join('');
  }
  return { body: `${body}V${SCENE_HEIGHT + 1}Z`, shade };
}

function tracePalm([x, y]: Point, height: number, lean: number): string {
  const formatOffset = (offsetX: number, offsetY: number) =>
    formatPoint([x + (lean + offsetX) * height, y + (offsetY - 1) * height]);
  const crown = formatOffset(0, 0);
  const trunk = `M${crown}Q${formatOffset(0.05 - lean, 0.4)} ${formatOffset(0.04 - lean, 1)}L${formatOffset(-0.04 - lean, 1)}Q${formatOffset(-0.04 - lean, 0.35)} ${crown}`;
  const fronds = FROND_TIPS.map(
    ([tipX, tipY]) =>
      `M${crown}Q${formatOffset(tipX * 0.7, tipY / 2 - 0.2)} ${formatOffset(tipX, tipY)}Q${formatOffset(tipX / 2, tipY / 2 - 0.04)} ${crown}`,
  );
  return trunk + fronds.join('');
}

export function buildDunes(random: Random): Landscape {
  const far = traceDuneRow(random, {
    crestX: Math.round(random(38, 52)),
    crestY: 49,
    height: 9,
    spacing: 92,
  });
  const middle = traceDuneRow(random, { crestX: 0, crestY: CREST_Y, height: 22, spacing: 170 });
  const near = traceDuneRow(random, {
    crestX: Math.round(random(-84, -62)),
    crestY: 74,
    height: 19,
    spacing: 164,
  });
  const palmX = random(34, 40);

  return {
    starY: 27,
    trailEndY: CREST_Y + 1,
    shapes: [
      { path: MOON_PATH, fill: 'light', opacity: 0.8 },
      { path: far.body, fill: createFade(44, 76, 'far', 'haze') },
      { path: far.shade, fill: createFadeOut(46, 68, 'middle'), opacity: 0.6 },
      { path: middle.body, fill: createFade(CREST_Y, 90, 'haze', 'middle') },
      { path: middle.shade, fill: createFade(CREST_Y, 92, 'near', 'middle'), opacity: 0.9 },
      { path: near.body, fill: createFade(72, 100, 'far', 'near') },
      { path: near.shade, fill: 'shadow', opacity: 0.75 },
      {
        path: tracePalm([palmX, 94], 29, 0.14) + tracePalm([palmX - 4, 94], 19, -0.2),
        fill: 'shadow',
      },
    ],
  };
}
