import { sumBy } from '../collections';
import {
  addDays,
  countDaysBetween,
  getEarliestDate,
  listDates,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import { getGoalProgress, getPercent, getRoutineProgress } from '../progress/progress';
import type { Goal } from '../records/types';
import { listPendingDates } from '../routines/dueRule';
import type { RoutineLog } from '../routines/routineLog';
import { getRoutineState } from '../routines/routineState';
import { isSlipping } from '../routines/slipping';

export type PaceStatus = 'on_pace' | 'behind' | 'slipping';

const PACE_STATUS_LABELS: Record<PaceStatus, string> = {
  on_pace: 'On pace',
  behind: 'Behind',
  slipping: 'Slipping',
};

const ON_PACE_PERCENT = 80;

const MAX_CATCH_UP_DAYS = 28;

/** Only an achieved goal reaches 1. */
const MAX_ACTIVE_SHARE = 0.85;

/** The percentage assumed for a goal that expects no checks. */
const UNMEASURED_PERCENT = 50;

/** A vision's share moves in steps, so that most checks do not redraw its scene. */
const VISION_STEP_COUNT = 20;

function isOnPace(percent: number | null): boolean {
  return percent !== null && percent >= ON_PACE_PERCENT;
}

/** `logs` are a goal's routines. Null if none is in progress or nothing is expected yet. */
export function getPaceStatus(
  logs: readonly RoutineLog[],
  today: LocalDate,
  weekStart: WeekStart,
): PaceStatus | null {
  const states = logs.map(({ routine, goal }) => getRoutineState(routine, goal, today));
  if (!states.includes('in_progress')) return null;
  if (logs.some((log) => isSlipping(log, today, weekStart))) return 'slipping';
  const { percent } = getGoalProgress(logs, today);
  if (percent === null) return null;
  return isOnPace(percent) ? 'on_pace' : 'behind';
}

/** Names the routines for a goal with a target, whose forecast can disagree with `status`. */
export function describePaceStatus(goal: Goal, status: PaceStatus): string {
  const label = PACE_STATUS_LABELS[status];
  return goal.target_amount === null ? label : `Routines ${label.toLowerCase()}`;
}

/** Today's check is not missed yet, but one beyond the expectation makes up for an earlier miss. */
function countMissedChecks(log: RoutineLog, today: LocalDate): number {
  const shortfalls = [addDays(today, -1), today].map((date) => {
    const { expectedCount, checkCount } = getRoutineProgress(log, date);
    return expectedCount - checkCount;
  });
  return Math.min(...shortfalls);
}

/**
 * The days from `today` on that put the goal on pace if they get their expected checks and no more.
 * A slipping routine needs one of them. Null if that takes until after the deadline, or more than
 * `MAX_CATCH_UP_DAYS`.
 */
function countCatchUpDays(
  goal: Goal,
  logs: readonly RoutineLog[],
  today: LocalDate,
  weekStart: WeekStart,
): number | null {
  const missedCount = sumBy(logs, (log) => countMissedChecks(log, today));
  const end = getEarliestDate(goal.deadline, addDays(today, MAX_CATCH_UP_DAYS - 1));
  const range = { start: today, end };
  const plans = logs.map((log) => ({ log, dates: listPendingDates(log, range, weekStart) }));
  const index = listDates(range).findIndex((date) => {
    const countAddedChecks = (dates: LocalDate[]) => dates.filter((day) => day <= date).length;
    const { checkCount, expectedCount } = getGoalProgress(logs, date);
    // A quota that is already met asks for no more checks, although its expectation still grows.
    const maxCount = checkCount + sumBy(plans, ({ dates }) => countAddedChecks(dates));
    return (
      isOnPace(getPercent(Math.min(expectedCount - missedCount, maxCount), expectedCount)) &&
      plans.every(
        ({ log, dates }) => countAddedChecks(dates) > 0 || !isSlipping(log, date, weekStart),
      )
    );
  });
  return index < 0 ? null : index + 1;
}

/** Advice for a goal that is behind or slipping. It never asks for more than the plan does. */
export function describeCatchUp(
  goal: Goal,
  logs: readonly RoutineLog[],
  today: LocalDate,
  weekStart: WeekStart,
): string {
  const { checkCount, percent } = getGoalProgress(logs, today);
  if (checkCount === 0) return 'Ready for a first check-off.';
  if (isOnPace(percent)) return 'One check-off gets a routine going again.';

  const dayCount = countCatchUpDays(goal, logs, today, weekStart);
  if (dayCount === null) return 'Every check-off from here counts.';
  const duration = dayCount === 1 ? 'today' : `for ${dayCount} days`;
  return `Keep to your plan ${duration} and you’re back on pace.`;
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
  if (total === counted.length) return 1;
  const stepCount = Math.round((total / counted.length) * VISION_STEP_COUNT);
  return Math.min(stepCount, VISION_STEP_COUNT - 1) / VISION_STEP_COUNT;
}
