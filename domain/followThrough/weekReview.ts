import { dismissSlip, listEasierFrequencies } from './slips';
import { groupBy, sumBy } from '../collections';
import type { Instant } from '../dates/instant';
import {
  addDays,
  DAYS_PER_WEEK,
  getEarliestDate,
  getLatestDate,
  getWeekday,
  getWeekRange,
  listDates,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import { updateRow, type Mutation } from '../records/mutations';
import type { DiaryEntry, Goal, User } from '../records/types';
import { skipWeek } from '../routines/breaks';
import { isWholeDayBreak } from '../routines/dueRule';
import { getImmediateEndDate } from '../routines/endRoutine';
import { changeFrequency } from '../routines/frequencyChange';
import { countPlannedChecks } from '../routines/plannedChecks';
import { getLifetimeLog, listCheckDates, type RoutineLog } from '../routines/routineLog';
import { formatCount } from '../text/text';

export type CheckTotals = {
  keptCount: number;
  /** The checks beyond what was planned for their routine. */
  extraCount: number;
  plannedCount: number;
  hasBreak: boolean;
};

export type GoalWeek = { goal: Goal; totals: CheckTotals; previousTotals: CheckTotals };

export type SlipDecision = 'keep' | 'ease' | 'break' | 'end';

/** The latest week whose last day is not after `today`. */
export function getReviewWeek(today: LocalDate, weekStart: WeekStart): DateRange {
  return getWeekRange(addDays(today, 1 - DAYS_PER_WEEK), weekStart);
}

export function getPreviousWeek({ start }: DateRange): DateRange {
  return { start: addDays(start, -DAYS_PER_WEEK), end: addDays(start, -1) };
}

/** True on the last day of a week and the day after it, until that week has been reviewed. */
export function isReviewDue(user: User, today: LocalDate): boolean {
  const { end } = getReviewWeek(today, user.week_start);
  return today <= addDays(end, 1) && (user.reviewed_week_end ?? '') < end;
}

/** A routine and its continuation in `logs` become one log, so that their share is rounded once. */
function joinContinuedLogs(logs: readonly RoutineLog[]): RoutineLog[] {
  const listPredecessorIds = ({ lineage }: RoutineLog) =>
    lineage?.predecessors.map(({ id }) => id) ?? [];
  const routineIds = new Set(logs.map(({ routine }) => routine.id));
  const predecessorIds = new Set(logs.flatMap(listPredecessorIds));
  const hasPredecessor = (log: RoutineLog) =>
    listPredecessorIds(log).some((id) => routineIds.has(id));
  return logs
    .filter(({ routine }) => !predecessorIds.has(routine.id))
    .map((log) => (hasPredecessor(log) ? getLifetimeLog(log) : log));
}

/** The lifetime log of the last continuation of `log` among `logs`, or else its own. */
function findWholeLog(log: RoutineLog, logs: readonly RoutineLog[]): RoutineLog {
  const { id } = log.routine;
  const continuation = logs.find(({ lineage }) => lineage?.predecessors.at(-1)?.id === id);
  return continuation ? findWholeLog(continuation, logs) : getLifetimeLog(log);
}

function countWeekPlan(
  log: RoutineLog,
  allLogs: readonly RoutineLog[],
  week: DateRange,
  today: LocalDate,
): number {
  const range = { start: week.start, end: getEarliestDate(week.end, today) };
  const weekStart = getWeekday(week.start) === 0 ? 'sun' : 'mon';
  return countPlannedChecks(log, range, weekStart, findWholeLog(log, allLogs));
}

/** Counts the days of `week` up to `today`. `allLogs` also holds the continuations of `logs`. */
export function sumChecks(
  logs: readonly RoutineLog[],
  week: DateRange,
  today: LocalDate,
  allLogs = logs,
): CheckTotals {
  const range = { start: week.start, end: getEarliestDate(week.end, today) };
  const counts = joinContinuedLogs(logs).map((log) => ({
    checkCount: listCheckDates(log, range).length,
    plannedCount: countWeekPlan(log, allLogs, week, today),
  }));
  return {
    keptCount: sumBy(counts, ({ checkCount, plannedCount }) => Math.min(checkCount, plannedCount)),
    extraCount: sumBy(counts, ({ checkCount, plannedCount }) =>
      Math.max(checkCount - plannedCount, 0),
    ),
    plannedCount: sumBy(counts, ({ plannedCount }) => plannedCount),
    hasBreak: listDates(range).some((date) => isWholeDayBreak(logs, date)),
  };
}

export function describeCheckTotals(totals: CheckTotals): string {
  const { keptCount, extraCount, plannedCount, hasBreak } = totals;
  if (plannedCount === 0) {
    if (extraCount > 0) return formatCount(extraCount, 'check-off');
    return hasBreak ? 'On a break' : 'Nothing planned';
  }
  const kept = `${keptCount} of ${plannedCount} kept`;
  if (extraCount === 0) return kept;
  return keptCount < plannedCount
    ? `${kept}, ${extraCount}\u00A0extra`
    : `${keptCount + extraCount} done, ${plannedCount} planned`;
}

/** Whether `sumChecks` has a `plannedCount` above zero. It stops at the first log that has one. */
export function hasPlannedChecks(
  logs: readonly RoutineLog[],
  week: DateRange,
  today: LocalDate,
): boolean {
  return joinContinuedLogs(logs).some((log) => countWeekPlan(log, logs, week, today) > 0);
}

/** The goals with anything planned or kept in `week`. `logs` must also cover the week before. */
export function listGoalWeeks(
  logs: readonly RoutineLog[],
  week: DateRange,
  today: LocalDate,
): GoalWeek[] {
  return [...groupBy(logs, ({ goal }) => goal)]
    .map(([goal, goalLogs]) => ({
      goal,
      totals: sumChecks(goalLogs, week, today, logs),
      previousTotals: sumChecks(goalLogs, getPreviousWeek(week), today, logs),
    }))
    .filter(({ totals }) => totals.plannedCount > 0 || totals.extraCount > 0);
}

/** The mean of the moods in `entries`, rounded to a mood. Null if they have none. */
export function getMeanMood(entries: readonly DiaryEntry[]): number | null {
  const moods = entries.flatMap(({ mood }) => mood ?? []);
  return moods.length === 0 ? null : Math.round(sumBy(moods, (mood) => mood) / moods.length);
}

/** Has no effect before the last day of `week`, so that the whole week is still offered then. */
export function markWeekReviewed(user: User, week: DateRange, today: LocalDate): Mutation[] {
  if (today < week.end) return [];
  const reviewed_week_end = getLatestDate(week.end, user.reviewed_week_end);
  return [updateRow('users', user.id, { reviewed_week_end })];
}

function applyDecision(
  log: RoutineLog,
  decision: SlipDecision,
  today: LocalDate,
  now: Instant,
): Mutation[] {
  switch (decision) {
    case 'keep':
      return [];
    case 'ease': {
      const [frequency] = listEasierFrequencies(log.routine);
      return frequency ? changeFrequency(log.routine, frequency, 'fromNow', today) : [];
    }
    case 'break':
      return skipWeek(log, today, now);
    case 'end':
      return [updateRow('routines', log.routine.id, { end_date: getImmediateEndDate(log, today) })];
  }
}

/** Deciding about the slipping routines also answers Today's prompt about them. */
export function finishReview(
  user: User,
  week: DateRange,
  decisions: readonly { log: RoutineLog; decision: SlipDecision }[],
  today: LocalDate,
  now: Instant,
): Mutation[] {
  return [
    ...markWeekReviewed(user, week, today),
    ...(decisions.length > 0 ? [dismissSlip(user.id, today)] : []),
    ...decisions.flatMap(({ log, decision }) => applyDecision(log, decision, today, now)),
  ];
}
