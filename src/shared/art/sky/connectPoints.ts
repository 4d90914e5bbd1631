import { getDistance } from '@domain/goals/starPositions';

import type { Point } from '../shapes';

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
