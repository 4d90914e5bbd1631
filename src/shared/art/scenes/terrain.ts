import { tracePolygon, type Point, type Shape } from '../shapes';

// A scene is 100 units high with its star at x = 0. It extends far to the left, so that a wider
// container reveals more terrain instead of stretching it.
export const SCENE_HEIGHT = 100;
export const SCENE_LEFT = -520;
export const SCENE_RIGHT = 240;

export type Landscape = {
  /** From back to front. */
  shapes: Shape[];
  starY: number;
  trailEndY: number;
};

/** Samples densely near x = 0, which a square container magnifies the most. */
export function sampleProfile(getY: (x: number) => number, left: number, right: number): Point[] {
  const points: Point[] = [];
  for (let x = left; x < right; x += 1 + Math.abs(x) / 50) points.push([x, getY(x)]);
  return [...points, [right, getY(right)]];
}

/** The area between the profile `getY` and `baseY`. */
export function traceRidge(getY: (x: number) => number, baseY = SCENE_HEIGHT + 1): string {
  return tracePolygon([
    [SCENE_LEFT, baseY],
    ...sampleProfile((x) => Math.min(getY(x), baseY), SCENE_LEFT, SCENE_RIGHT),
    [SCENE_RIGHT, baseY],
  ]);
}

/** A Gaussian that is 1 at x = 0. */
export function getBellHeight(x: number, width: number): number {
  return Math.exp(-((x / width) ** 2));
}
