import { weakMapMemoize } from '@reduxjs/toolkit';

import { createRandom, type Random } from '@domain/random';

import { buildDunes } from './scenes/dunes';
import { buildForest } from './scenes/forest';
import { buildSea } from './scenes/sea';
import { buildSummit } from './scenes/summit';
import { SCENE_LEFT, SCENE_RIGHT } from './scenes/terrain';
import { createGlow, formatPoint, traceDots, traceStar, type Point, type Shape } from './shapes';
import { buildTrail, type Trail } from './trail';

const LANDSCAPE_BUILDERS = {
  summit: buildSummit,
  sea: buildSea,
  forest: buildForest,
  dunes: buildDunes,
};

export type SceneKind = keyof typeof LANDSCAPE_BUILDERS;

type SceneGeometry = { shapes: Shape[]; trail: Trail };

const SCENE_KINDS: SceneKind[] = ['summit', 'sea', 'forest', 'dunes'];

export function getSceneKind(seed: string): SceneKind {
  return SCENE_KINDS[Math.floor(createRandom(seed)(0, SCENE_KINDS.length))] ?? 'summit';
}

/** A quarter of the stars gather around x = 0, so that a narrow container has enough of them. */
function traceStarField(random: Random, count: number): string {
  return traceDots(
    Array.from({ length: count }, (_, index): Point => [
      index % 4 === 0 ? random(-70, 70) : random(SCENE_LEFT, SCENE_RIGHT),
      random(2, 52),
    ]),
  );
}

function traceClouds(random: Random): string {
  let path = '';
  for (let x = SCENE_LEFT; x < SCENE_RIGHT; x += random(30, 70)) {
    const width = Math.round(random(18, 34)) * 2;
    path += `M${formatPoint([x, random(28, 46)])}q${width / 2} -3.4 ${width} 0q${-width / 2} 1 ${-width} 0Z`;
  }
  return path;
}

/** The same `seed` and `kind` give the same geometry on every device. */
export const getSceneGeometry = weakMapMemoize((seed: string, kind: SceneKind): SceneGeometry => {
  const random = createRandom(`${kind}:${seed}`);
  const { shapes, starY, trailEndY } = LANDSCAPE_BUILDERS[kind](random);
  return {
    trail: buildTrail(random, trailEndY),
    shapes: [
      createGlow([0, starY], 74),
      { path: traceStarField(random, 200), stroke: 'light', strokeWidth: 0.7, opacity: 0.45 },
      { path: traceStarField(random, 44), stroke: 'light', strokeWidth: 1.2, opacity: 0.8 },
      { path: traceClouds(random), fill: 'tint', opacity: 0.13 },
      ...shapes,
      { path: traceStar([0, starY], 8), fill: 'light' },
    ],
  };
});
