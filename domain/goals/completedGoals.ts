import type { Instant } from '../dates/instant';
import {
  countDaysBetween,
  getEarliestDate,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import type { GoalStatus } from '../records/constants';
import type { Id } from '../records/ids';
import type { Goal, Vision } from '../records/types';
import { getFoldedText } from '../search/matching';
import { foldText, matchesTerms } from '../text/search';
import { compareStrings, formatCount } from '../text/text';

export type GoalOutcome = Exclude<GoalStatus, 'active'>;

export type CompletedGoal = Goal & {
  status: GoalOutcome;
  completed_at: Instant;
  completed_on: LocalDate;
};

/** A null `visionId` matches every vision. `terms` come from `parseSearchTerms`. */
type GoalFilter = { visionId: Id | null; terms: readonly string[] };

type OutcomeCounts = Record<GoalOutcome, number>;

export const GOAL_STATUS_LABELS: Record<GoalStatus, string> = {
  active: 'Active',
  achieved: 'Achieved',
  abandoned: 'Abandoned',
};

/** The schema guarantees both completion fields for a goal that is not active. */
export function isCompleted(goal: Goal): goal is CompletedGoal {
  return goal.status !== 'active';
}

/** Newest completion first. */
export function listCompletedGoals(goals: readonly Goal[]): CompletedGoal[] {
  return goals
    .filter(isCompleted)
    .sort(
      (left, right) =>
        compareStrings(right.completed_at, left.completed_at) || compareStrings(left.id, right.id),
    );
}

/** Terms match the goal's title, its closing note and its vision's title. */
export function filterCompletedGoals(
  goals: readonly CompletedGoal[],
  visions: readonly Vision[],
  { visionId, terms }: GoalFilter,
): CompletedGoal[] {
  const visionTitles = new Map(visions.map((vision) => [vision.id, foldText(vision.title)]));
  const getSearchText = (goal: Goal) =>
    [getFoldedText(goal), visionTitles.get(goal.vision_id)].join(' ');

  return goals.filter(
    (goal) =>
      (visionId === null || goal.vision_id === visionId) &&
      (terms.length === 0 || matchesTerms(getSearchText(goal), terms)),
  );
}

export function filterAchievedGoals(goals: readonly CompletedGoal[]): CompletedGoal[] {
  return goals.filter((goal) => goal.status === 'achieved');
}

export function countOutcomes(goals: readonly CompletedGoal[]): OutcomeCounts {
  const achieved = filterAchievedGoals(goals).length;
  return { achieved, abandoned: goals.length - achieved };
}

/** Negative for a goal completed after its deadline. */
export function countDaysEarly(goal: CompletedGoal): number {
  return countDaysBetween(goal.completed_on, goal.deadline);
}

/** "12 days early", "Right on time" or "3 days after the deadline". */
export function describeTiming(goal: CompletedGoal): string {
  const dayCount = countDaysEarly(goal);
  if (dayCount === 0) return 'Right on time';
  const days = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0 ? `${days} early` : `${days} after the deadline`;
}

/** From start to completion. A goal completed before its start covers the completion day only. */
export function getActualRange(goal: CompletedGoal): DateRange {
  return { start: getEarliestDate(goal.start_date, goal.completed_on), end: goal.completed_on };
}

/** Includes both the first and the last day. */
export function countDaysSpent(goal: CompletedGoal): number {
  const { start, end } = getActualRange(goal);
  return countDaysBetween(start, end) + 1;
}

/** "2 achieved, 1 abandoned", or "none closed". */
export function describeOutcomes({ achieved, abandoned }: OutcomeCounts): string {
  const parts = [achieved > 0 && `${achieved} achieved`, abandoned > 0 && `${abandoned} abandoned`];
  return parts.filter(Boolean).join(', ') || 'none closed';
}
