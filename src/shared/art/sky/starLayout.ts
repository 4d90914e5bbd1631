import type { Id } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';
import { compareStrings } from '@domain/text/text';

import { createRandom } from '../random';
import type { Point } from '../shapes';

// The layout's own units, which are about one point each on a phone.
const FIELD_WIDTH = 330;
const FIELD_HEIGHT = 180;

const MAX_ATTEMPTS = 300;

/** Exact in IEEE 754, unlike `Math.hypot`, so that every engine computes the same layout. */
export function getDistance([fromX, fromY]: Point, [toX, toY]: Point): number {
  return Math.sqrt((toX - fromX) * (toX - fromX) + (toY - fromY) * (toY - fromY));
}

function isClearOf(points: readonly Point[], candidate: Point, clearance: number): boolean {
  return points.every((point) => getDistance(point, candidate) >= clearance);
}

/** A superellipse, so that a full sky has no corners. */
function isInField([x, y]: Point): boolean {
  const offsetX = Math.abs((2 * x) / FIELD_WIDTH - 1);
  const offsetY = Math.abs((2 * y) / FIELD_HEIGHT - 1);
  return offsetX * offsetX * offsetX + offsetY * offsetY * offsetY <= 1;
}

function placeCenter(visionId: Id, centers: readonly Point[]): Point {
  const random = createRandom(visionId);
  for (let clearance = 150; ; clearance -= 2) {
    const candidate: Point = [random(0.15, 0.85) * FIELD_WIDTH, random(0.2, 0.8) * FIELD_HEIGHT];
    if (isClearOf(centers, candidate, clearance)) return candidate;
  }
}

/**
 * Finds a free point that is nearer to `center` than to any other of `centers`. Each attempt
 * searches further out, and accepts closer neighbors.
 */
function placeStar(
  goalId: Id,
  center: Point,
  centers: readonly Point[],
  stars: readonly Point[],
): Point {
  const random = createRandom(goalId);
  const [x, y] = center;
  const initialClearance = random(44, 72);
  for (let attempt = 0; ; attempt++) {
    const reach = Math.min(30 + attempt * 3, 130);
    const clearance = initialClearance / (1 + attempt / 30);
    const candidate: Point = [
      random(Math.max(x - reach, 0), Math.min(x + reach, FIELD_WIDTH)),
      random(Math.max(y - reach, 0), Math.min(y + reach, FIELD_HEIGHT)),
    ];
    const isAcceptable =
      isInField(candidate) &&
      isClearOf(centers, candidate, getDistance(center, candidate)) &&
      isClearOf(stars, candidate, clearance);
    if (isAcceptable || attempt === MAX_ATTEMPTS) return candidate;
  }
}

/**
 * The position of each goal's star, with both coordinates in 0–1. `goals` are all goals, of any
 * status. They are placed in order of creation, so neither a new goal nor an achievement, whatever
 * its date, moves another star.
 */
export function placeStars(goals: readonly Goal[]): ReadonlyMap<Id, Point> {
  const centers = new Map<Id, Point>();
  const stars = new Map<Id, Point>();
  const orderedGoals = [...goals].sort(
    (left, right) =>
      compareStrings(left.created_at, right.created_at) || compareStrings(left.id, right.id),
  );
  for (const { id, vision_id } of orderedGoals) {
    const center = centers.get(vision_id) ?? placeCenter(vision_id, [...centers.values()]);
    centers.set(vision_id, center);
    stars.set(id, placeStar(id, center, [...centers.values()], [...stars.values()]));
  }
  return new Map([...stars].map(([id, [x, y]]) => [id, [x / FIELD_WIDTH, y / FIELD_HEIGHT]]));
}

/** The edges of the minimum spanning tree of `points` (Prim), which never cross one another. */
export function connectPoints([first, ...others]: readonly Point[]): [Point, Point][] {
  if (!first) return [];
  const edges: [Point, Point][] = [];
  let candidates = others.map((point): [Point, Point] => [first, point]);
  while (candidates.length > 0) {
    const shortest = candidates.reduce((best, edge) =>
      getDistance(...edge) < getDistance(...best) ? edge : best,
    );
    const [, added] = shortest;
    edges.push(shortest);
    candidates = candidates
      .filter((edge) => edge !== shortest)
      .map(([from, to]) => [getDistance(added, to) < getDistance(from, to) ? added : from, to]);
  }
  return edges;
}
