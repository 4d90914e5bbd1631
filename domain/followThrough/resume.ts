import { resolveInstant, type Instant } from '../dates/instant';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getLatestDate,
  listDates,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import { listRoutineMoves, moveRoutines } from '../goals/routineMoves';
import { deriveId, type Id } from '../records/ids';
import { putRow, updateRow, type Mutation } from '../records/mutations';
import type { Break, Goal, Todo } from '../records/types';
import { buildRow } from '../records/validation';
import { listBreakRanges } from '../routines/breakRanges';
import { canSkipOn } from '../routines/breaks';
import { addCheck } from '../routines/checks';
import {
  getLifetimeLog,
  isEndedByGoal,
  omitPredecessors,
  type RoutineLog,
} from '../routines/routineLog';
import { getCurrentStreak } from '../routines/streaks';
import { rescheduleTodo } from '../todos/actions';
import { sortTodos } from '../todos/sorting';

const MAX_CHECKABLE_DAY_COUNT = 28;
const NEAR_DEADLINE_DAY_COUNT = 30;

/** What the user chose to do about `absence`. */
type Resumption = {
  userId: Id;
  absence: DateRange;
  isBreak: boolean;
  checks: readonly { log: RoutineLog; dates: readonly LocalDate[] }[];
  todosToSpread: readonly Todo[];
  goalsToPostpone: readonly { goal: Goal; logs: readonly RoutineLog[] }[];
};

/** Its id derives from the first day, so that two devices make one break. */
function buildAbsenceBreak(userId: Id, { start, end }: DateRange, now: Instant): Break {
  const id = deriveId(userId, `absence/${start}`);
  return buildRow('breaks', { id, start_date: start, end_date: end }, now);
}

/** The streaks of ongoing routines that `absence` ends, and that a break over it would keep. */
export function countKeptStreaks(
  logs: readonly RoutineLog[],
  userId: Id,
  absence: DateRange,
  weekStart: WeekStart,
): number {
  const returnDate = addDays(absence.end, 1);
  const row = buildAbsenceBreak(userId, absence, resolveInstant(returnDate, '00:00'));
  const getLength = (log: RoutineLog, date = returnDate) =>
    getCurrentStreak(log, date, weekStart).length;
  const ongoingLogs = omitPredecessors(logs).filter(
    (log) => !isEndedByGoal(log) && (log.isContinued || log.activeRange.end >= returnDate),
  );
  return ongoingLogs.map(getLifetimeLog).filter((log) => {
    const breakRanges = listBreakRanges([...log.breaks, row], log.checkDates);
    return getLength(log, absence.start) > 0 && getLength({ ...log, breakRanges }) > getLength(log);
  }).length;
}

/** The unchecked days that expected something, within the last four weeks of `absence`. */
export function listCheckableDates(log: RoutineLog, absence: DateRange): LocalDate[] {
  const start = getLatestDate(absence.start, addDays(absence.end, 1 - MAX_CHECKABLE_DAY_COUNT));
  return listDates({ start, end: absence.end }).filter((date) => canSkipOn(log, date));
}

/** The goals that had begun by the end of `absence`, and are overdue or due within 30 days. */
export function listPostponableGoals(
  activeGoals: readonly Goal[],
  absence: DateRange,
  today: LocalDate,
): Goal[] {
  const lastDeadline = addDays(today, NEAR_DEADLINE_DAY_COUNT);
  return activeGoals.filter(
    (goal) => goal.start_date <= absence.end && goal.deadline <= lastDeadline,
  );
}

/** Later by the days that the goal lost to `absence`, and at least a week from `today`. */
export function getPostponedDeadline(goal: Goal, absence: DateRange, today: LocalDate): LocalDate {
  const firstLostDate = getLatestDate(absence.start, goal.start_date);
  const lostDayCount = countDaysBetween(firstLostDate, absence.end) + 1;
  return getLatestDate(addDays(goal.deadline, lostDayCount), addDays(today, DAYS_PER_WEEK));
}

/** The number of days, from today on, over which `spreadTodos` distributes those that do not repeat. */
export function countSpreadDays(todos: readonly Todo[]): number {
  return Math.min(todos.filter(({ rrule }) => rrule === null).length, DAYS_PER_WEEK);
}

/**
 * Distributes `todos` evenly over the seven days from `today`, highest priority first. A repeating
 * one goes to `today`, because a later date would skip its next rounds.
 */
function spreadTodos(todos: readonly Todo[], today: LocalDate): Mutation[] {
  const repeating = todos.filter(({ rrule }) => rrule !== null);
  const single = sortTodos(todos, 'priority').filter(({ rrule }) => rrule === null);
  const dayCount = countSpreadDays(todos);
  return [
    ...repeating.map((todo) => rescheduleTodo(todo, today)),
    ...single.map((todo, index) =>
      rescheduleTodo(todo, addDays(today, Math.floor((index * dayCount) / single.length))),
    ),
  ];
}

function postponeGoal(
  goal: Goal,
  logs: readonly RoutineLog[],
  deadline: LocalDate,
  today: LocalDate,
  now: Instant,
): Mutation[] {
  return [
    updateRow('goals', goal.id, { deadline }),
    ...moveRoutines(listRoutineMoves(logs, { ...goal, deadline }, today), now),
  ];
}

export function dismissAbsence(userId: Id, today: LocalDate): Mutation {
  return updateRow('users', userId, { absence_dismissed_on: today });
}

/** Includes the dismissal, so that undoing the result also brings the offer back. */
export function resumeAfterAbsence(
  { userId, absence, isBreak, checks, todosToSpread, goalsToPostpone }: Resumption,
  today: LocalDate,
  now: Instant,
): Mutation[] {
  return [
    dismissAbsence(userId, today),
    ...(isBreak ? [putRow('breaks', buildAbsenceBreak(userId, absence, now))] : []),
    ...checks.flatMap(({ log, dates }) => dates.flatMap((date) => addCheck(log, date, today, now))),
    ...spreadTodos(todosToSpread, today),
    ...goalsToPostpone.flatMap(({ goal, logs }) =>
      postponeGoal(goal, logs, getPostponedDeadline(goal, absence, today), today, now),
    ),
  ];
}
