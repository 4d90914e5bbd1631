import type { Random } from '@domain/random';

import { SCENE_HEIGHT } from './scenes/terrain';
import { traceLine, type Point } from './shapes';

export type Trail = {
  path: string;
  /** The distance along `path` of each of its points, from the foot of the scene. */
  distances: number[];
};

/** Stacked strokes make the glow, because SVG blur filters are slow on phones. */
export const TRAIL_STROKES = [
  { stroke: 'tint', strokeWidth: 6, opacity: 0.12 },
  { stroke: 'tint', strokeWidth: 3, opacity: 0.4 },
  { stroke: 'light', strokeWidth: 1.2, opacity: 1 },
] as const;

const SEGMENT_COUNT = 120;

/** The share of the trail that is lit before any progress, to show where it starts. */
const MIN_LIT_SHARE = 0.07;

/** Switchbacks that narrow and flatten with distance, ending at (0, `endY`). */
export function buildTrail(random: Random, endY: number): Trail {
  const height = SCENE_HEIGHT + 1 - endY;
  const amplitude = random(19, 25) * (random() < 0.5 ? -1 : 1);
  const bendCount = 1.5 + height / 18 + random(0, 0.7);

  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index): Point => {
    const position = index / SEGMENT_COUNT;
    const remainder = 1 - position;
    return [
      amplitude * remainder ** 1.15 * Math.sin(position * bendCount * Math.PI),
      endY + height * remainder * (0.7 + 0.3 * remainder),
    ];
  });

  let distance = 0;
  const distances = points.map(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [x, y];
    distance += Math.hypot(x - previousX, y - previousY);
    return distance;
  });
  return { path: traceLine(points), distances };
}

/** `progress` is clamped to 0–1. */
export function getLitLength(trail: Trail, progress: number): number {
  const share = MIN_LIT_SHARE + (1 - MIN_LIT_SHARE) * Math.min(Math.max(progress, 0), 1);
  return trail.distances[Math.round(share * SEGMENT_COUNT)] ?? 0;
}
