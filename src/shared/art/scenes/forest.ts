import type { Random } from '@domain/random';

import { createNoise } from '../noise';
import { createFade, formatPoint, traceDots, type Point } from '../shapes';
import { getBellHeight, SCENE_LEFT, SCENE_RIGHT, traceRidge, type Landscape } from './terrain';

/** The right half of a pine of height 1, from its tip down. */
const PINE_OUTLINE: Point[] = [
  [0.07, 0.22],
  [0.03, 0.21],
  [0.12, 0.43],
  [0.06, 0.41],
  [0.17, 0.65],
  [0.09, 0.62],
  [0.22, 0.88],
  [0.025, 0.85],
  [0.025, 1.1],
];
const DISTANT_PINE_OUTLINE: Point[] = [[0.3, 1.2]];

type TreeLine = {
  getY: (x: number) => number;
  outline: Point[];
  treeHeight: number;
  /** No tree stands within this distance of x = 0. */
  clearingRadius: number;
};

/** Relative commands that start at the tip, so that one string serves every pine of `height`. */
function tracePine(outline: Point[], height: number): string {
  const points = [...outline, ...outline.map(([x, y]): Point => [-x, y]).reverse()];
  const steps = points.map(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [0, 0];
    return formatPoint([(x - previousX) * height, (y - previousY) * height]);
  });
  return `l${steps.join(' ')}Z`;
}

function traceTreeLine(random: Random, { getY, outline, treeHeight, clearingRadius }: TreeLine) {
  const pinesByHeight = new Map<number, string>();
  let path = traceRidge(getY);

  for (let x = SCENE_LEFT; x < SCENE_RIGHT; x += Math.round(treeHeight * random(0.25, 0.6))) {
    if (Math.abs(x) <= clearingRadius) continue;
    const height = Math.round(treeHeight * random(0.65, 1.25));
    const pine = pinesByHeight.get(height) ?? tracePine(outline, height);
    pinesByHeight.set(height, pine);
    path += `M${x} ${Math.round(getY(x) - height * 0.9)}${pine}`;
  }
  return path;
}

export function buildForest(random: Random): Landscape {
  const hillNoise = createNoise(random, 64);
  const farNoise = createNoise(random, 70);
  const middleNoise = createNoise(random, 80);
  const fireflies = Array.from({ length: 26 }, (): Point => [random(-130, 90), random(64, 96)]);

  return {
    starY: 28,
    trailEndY: 58,
    shapes: [
      {
        path: traceRidge(
          (x) => 42 + 13 * hillNoise(x) * (1 - getBellHeight(x, 20)) + 7 * getBellHeight(x, 30),
        ),
        fill: createFade(26, 62, 'far', 'haze'),
        opacity: 0.9,
      },
      {
        path: traceTreeLine(random, {
          getY: (x) => 57 + 9 * farNoise(x) * (1 - getBellHeight(x, 30)),
          outline: DISTANT_PINE_OUTLINE,
          treeHeight: 8,
          clearingRadius: 5,
        }),
        fill: createFade(58, 96, 'far', 'haze'),
      },
      {
        path: traceTreeLine(random, {
          getY: (x) => 75 + 7 * middleNoise(x),
          outline: PINE_OUTLINE,
          treeHeight: 20,
          clearingRadius: 17,
        }),
        fill: createFade(70, 112, 'middle', 'far'),
      },
      {
        path: traceTreeLine(random, {
          getY: (x) => 93 + 9 * getBellHeight(x, 38),
          outline: PINE_OUTLINE,
          treeHeight: 45,
          clearingRadius: 40,
        }),
        fill: createFade(45, 100, 'near', 'shadow'),
      },
      { path: traceDots(fireflies), stroke: 'tint', strokeWidth: 3.4, opacity: 0.16 },
      { path: traceDots(fireflies), stroke: 'tint', strokeWidth: 1 },
    ],
  };
}
