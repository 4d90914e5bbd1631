import type { Random } from '@domain/random';

import { createNoise } from '../noise';
import { createFade, formatPoint, traceEllipse, tracePolygon, type Gradient } from '../shapes';
import {
  getBellHeight,
  SCENE_HEIGHT,
  SCENE_LEFT,
  SCENE_RIGHT,
  traceRidge,
  type Landscape,
} from './terrain';

const HORIZON_Y = 59;
const LAMP_Y = 27;
const WATER_PATH = `M${SCENE_LEFT} ${HORIZON_Y}H${SCENE_RIGHT}V${SCENE_HEIGHT + 1}H${SCENE_LEFT}Z`;
const TOWER_PATH = 'M-3.8 55L-2.2 36H-3.6V34.4H-2V32.6H2V34.4H3.6V36H2.2L3.4 50 7 47.6 11 50.4V56Z';
const TOWER_STRIPES_PATH =
  'M-2.45 39H2.45L2.7 42H-2.7ZM-2.95 45H2.95L3.2 48H-3.2ZM6.4 50.6H8V52.4H6.4Z';
const BEAM_PATH = `M0 ${LAMP_Y}l-84 -9v17ZM0 ${LAMP_Y}l84 -9v17Z`;

const BEAM_FILL: Gradient = {
  kind: 'radial',
  center: [0, LAMP_Y],
  radius: 80,
  stops: [
    [0, 'light', 0.45],
    [1, 'tint', 0],
  ],
};
const REFLECTION_FILL: Gradient = {
  kind: 'radial',
  center: [0, HORIZON_Y],
  radius: 56,
  stops: [
    [0, 'tint', 0.4],
    [1, 'tint', 0],
  ],
};

/** Horizontal dashes that lengthen and spread out towards the viewer. */
function traceRipples(random: Random, count: number, getX: (depth: number) => number): string {
  return Array.from({ length: count }, (_, index) => {
    const depth = ((index + 1) / count) ** 1.5;
    const length = random(2, 7) * (1 + depth * 1.6);
    const start = formatPoint([getX(depth) - length / 2, HORIZON_Y + 3 + depth * 37]);
    return `M${start}h${length.toFixed(1)}`;
  }).join('');
}

function traceSailboat(x: number, y: number): string {
  return [
    tracePolygon([
      [x - 4, y - 1.4],
      [x + 4, y - 1.4],
      [x + 2.6, y],
      [x - 3, y],
    ]),
    tracePolygon([
      [x - 0.3, y - 11],
      [x - 0.3, y - 2],
      [x - 4.2, y - 2],
    ]),
    tracePolygon([
      [x + 0.4, y - 9],
      [x + 3.6, y - 2],
      [x + 0.4, y - 2],
    ]),
  ].join('');
}

export function buildSea(random: Random): Landscape {
  const farNoise = createNoise(random, 46);
  const coastNoise = createNoise(random, 38);
  const rockNoise = createNoise(random, 6);

  const getFarY = (x: number) => 48 + 9 * farNoise(x) + 22 * getBellHeight(x, 52);
  const getCoastY = (x: number) => 47 + 12 * coastNoise(x) + 44 * getBellHeight(x - 6, 88);
  const getIslandY = (x: number) => 64 - (11 + 2.5 * rockNoise(x)) * getBellHeight(x - 2, 19);

  return {
    starY: LAMP_Y,
    trailEndY: HORIZON_Y + 3,
    shapes: [
      { path: BEAM_PATH, fill: BEAM_FILL },
      { path: traceEllipse([0, LAMP_Y], 13), stroke: 'light', strokeWidth: 0.4, opacity: 0.25 },
      { path: traceRidge(getFarY, HORIZON_Y + 1), fill: createFade(38, 70, 'far', 'haze') },
      { path: WATER_PATH, fill: createFade(HORIZON_Y, 96, 'far', 'near') },
      { path: WATER_PATH, fill: REFLECTION_FILL },
      {
        path: traceRipples(random, 130, () => random(SCENE_LEFT, SCENE_RIGHT)),
        stroke: 'haze',
        strokeWidth: 0.6,
        opacity: 0.6,
      },
      {
        path: traceRipples(random, 30, (depth) => random(-1, 1) * (12 + depth * 26)),
        stroke: 'tint',
        strokeWidth: 0.6,
        opacity: 0.4,
      },
      { path: traceRidge(getCoastY, HORIZON_Y + 5), fill: createFade(38, 66, 'middle', 'near') },
      { path: TOWER_PATH + traceRidge(getIslandY, HORIZON_Y + 2.5), fill: 'near' },
      { path: TOWER_STRIPES_PATH, fill: 'tint', opacity: 0.6 },
      { path: traceSailboat(random(33, 42), random(69, 75)), fill: 'light', opacity: 0.7 },
    ],
  };
}
