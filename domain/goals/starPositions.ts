import { filterAchievedGoals, listCompletedGoals } from './completedGoals';
import { isNewlyAchieved } from './statusChange';
import { createRandom } from '../random';
import type { Id } from '../records/ids';
import { updateRow, type Mutation } from '../records/mutations';
import type { Goal } from '../records/types';

type Point = readonly [x: number, y: number];

/** Both coordinates of `position` are in 0–1. */
type PlacedStar = { goal: Goal; position: [x: number, y: number] };

// The layout's own units, which are about one point each on a phone.
const FIELD_WIDTH = 330;
const FIELD_HEIGHT = 180;

const MAX_ATTEMPTS = 300;
const POSITION_DECIMALS = 4;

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
function findFreePoint(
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

/** A position for `goal` that avoids `stars`. A vision's first star is its center. */
function placeStar(goal: Goal, stars: readonly PlacedStar[]): PlacedStar {
  const points: Point[] = [];
  const centers = new Map<Id, Point>();
  for (const {
    goal: { vision_id },
    position: [x, y],
  } of stars) {
    const point: Point = [x * FIELD_WIDTH, y * FIELD_HEIGHT];
    points.push(point);
    if (!centers.has(vision_id)) centers.set(vision_id, point);
  }
  const center = centers.get(goal.vision_id) ?? placeCenter(goal.vision_id, [...centers.values()]);
  const [x, y] = findFreePoint(goal.id, center, [...centers.values()], points);
  const roundShare = (share: number) => Number(share.toFixed(POSITION_DECIMALS));
  return { goal, position: [roundShare(x / FIELD_WIDTH), roundShare(y / FIELD_HEIGHT)] };
}

/** The stars of the achieved ones of `goals`. Those without a `star_position` are placed last. */
export function placeStars(goals: readonly Goal[]): PlacedStar[] {
  const achievedGoals = filterAchievedGoals(listCompletedGoals(goals)).reverse();
  const stars = achievedGoals.flatMap((goal): PlacedStar[] =>
    goal.star_position ? [{ goal, position: goal.star_position }] : [],
  );
  for (const goal of achievedGoals) {
    if (!goal.star_position) stars.push(placeStar(goal, stars));
  }
  return stars;
}

function storeStar({ goal, position }: PlacedStar): Mutation {
  return updateRow('goals', goal.id, { star_position: position });
}

/** Places the star of a newly achieved goal among those of the other `goals`. */
export function updateStarPosition(before: Goal, after: Goal, goals: readonly Goal[]): Mutation[] {
  if (!isNewlyAchieved(before, after)) return [];
  return [storeStar(placeStar(after, placeStars(goals.filter(({ id }) => id !== after.id))))];
}

/**
 * Stores the positions that `placeStars` derives for goals from release 1.0.0 or from the API.
 * Commit the result with `keepStamps`, or it would revive a goal that another device has deleted.
 */
export function storeMissingPositions(goals: readonly Goal[]): Mutation[] {
  return placeStars(goals)
    .filter(({ goal }) => !goal.star_position)
    .map(storeStar);
}
