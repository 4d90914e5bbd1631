import { groupBy, sumBy } from '../collections';
import type { CompletedGoal } from './completedGoals';
import {
  buildDate,
  getMonth,
  getYear,
  listMonths,
  type DateRange,
  type LocalDate,
  type Month,
} from '../dates/localDate';
import type { Id } from '../records/ids';
import type { Goal, Routine } from '../records/types';
import { compareStrings } from '../text/text';

export type MonthGoals = { month: Month; goals: CompletedGoal[] };
export type VisionGoals = { visionId: Id; goals: CompletedGoal[] };

export type YearReview = {
  goals: CompletedGoal[];
  /** All twelve months, in order. */
  byMonth: MonthGoals[];
  /** The vision with the most goals comes first. */
  byVision: VisionGoals[];
};

type CheckSummary = {
  checkCount: number;
  activeDayCount: number;
  busiestMonth: Month | null;
};

const MAX_CONSECUTIVE_YEARS = 50;

export function getYearRange(year: number): DateRange {
  return { start: buildDate(year, 1, 1), end: buildDate(year, 12, 31) };
}

/**
 * From the current year back to the first year with a completed goal or a routine. Beyond
 * `MAX_CONSECUTIVE_YEARS`, only years with a completed goal are listed.
 */
export function listReviewYears(
  goals: readonly Goal[],
  routines: readonly Routine[],
  today: LocalDate,
): number[] {
  const currentYear = getYear(today);
  const goalYears = goals.map((goal) => getYear(goal.completed_on ?? today));
  const startYears = routines.map((routine) => getYear(routine.start_date));
  const firstYear = Math.min(...new Set([currentYear, ...goalYears, ...startYears]));
  const length = Math.min(currentYear - firstYear + 1, MAX_CONSECUTIVE_YEARS);
  const recentYears = Array.from({ length }, (_, index) => currentYear - index);
  return [...new Set([...recentYears, ...goalYears])].sort((left, right) => right - left);
}

export function buildYearReview(
  completedGoals: readonly CompletedGoal[],
  year: number,
): YearReview {
  const goals = completedGoals.filter((goal) => getYear(goal.completed_on) === year);
  const goalsByMonth = groupBy(goals, (goal) => getMonth(goal.completed_on));
  return {
    goals,
    byMonth: listMonths(getYearRange(year)).map((month) => ({
      month,
      goals: goalsByMonth.get(month) ?? [],
    })),
    byVision: [...groupBy(goals, (goal) => goal.vision_id)]
      .map(([visionId, visionGoals]) => ({ visionId, goals: visionGoals }))
      .sort((left, right) => right.goals.length - left.goals.length),
  };
}

/** The earliest month wins a tie for `busiestMonth`. */
export function summarizeChecks(countsByDate: ReadonlyMap<LocalDate, number>): CheckSummary {
  const months = [...groupBy(countsByDate, ([date]) => getMonth(date))]
    .map(([month, days]) => ({ month, checkCount: sumBy(days, ([, count]) => count) }))
    .sort(
      (left, right) =>
        right.checkCount - left.checkCount || compareStrings(left.month, right.month),
    );
  return {
    checkCount: sumBy(months, (month) => month.checkCount),
    activeDayCount: countsByDate.size,
    busiestMonth: months[0]?.month ?? null,
  };
}
