import { sumBy } from '../collections';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import type { Progress } from '../progress/progress';
import type { Goal } from '../records/types';
import { formatCount } from '../text/text';

const ON_PACE_PERCENT = 80;

/** Only an achieved goal reaches 1. */
const MAX_ACTIVE_SHARE = 0.85;

/** The percentage assumed for a goal that expects no checks. */
const UNMEASURED_PERCENT = 50;

/** A vision's share moves in steps, so that most checks do not redraw its scene. */
const VISION_STEP_COUNT = 20;

export function isOnPace({ percent }: Progress): boolean {
  return percent !== null && percent >= ON_PACE_PERCENT;
}

/** "On pace" or "4 check-offs to catch up". */
export function describePace(progress: Progress): string {
  if (isOnPace(progress)) return 'On pace';
  if (progress.checkCount === 0) return 'Ready for a first step';
  return `${formatCount(progress.expectedCount - progress.checkCount, 'check-off')} to catch up`;
}

/** The lit share of a goal's trail, 0–1: the elapsed share of its dates, weighted by progress. */
export function getGoalTrailShare(goal: Goal, percent: number | null, today: LocalDate): number {
  if (goal.status === 'achieved') return 1;
  const elapsedDayCount = countDaysBetween(goal.start_date, goal.completed_on ?? today) + 1;
  const totalDayCount = countDaysBetween(goal.start_date, goal.deadline) + 1;
  const elapsedShare = Math.min(Math.max(elapsedDayCount / totalDayCount, 0), 1);
  return (MAX_ACTIVE_SHARE * elapsedShare * (percent ?? UNMEASURED_PERCENT)) / 100;
}

/** The mean share of `goals` that are not abandoned. `getPercent` receives only active goals. */
export function getVisionTrailShare(
  goals: readonly Goal[],
  getPercent: (goal: Goal) => number | null,
  today: LocalDate,
): number {
  const counted = goals.filter((goal) => goal.status !== 'abandoned');
  if (counted.length === 0) return 0;
  const total = sumBy(counted, (goal) =>
    goal.status === 'active' ? getGoalTrailShare(goal, getPercent(goal), today) : 1,
  );
  return Math.round((total / counted.length) * VISION_STEP_COUNT) / VISION_STEP_COUNT;
}
