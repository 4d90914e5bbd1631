import { formatShortDate, formatWeekdayName } from '@/shared/format';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  type LocalDate,
} from '@domain/dates/localDate';
import type { Goal } from '@domain/records/types';
import { findCheckBefore, getLifetimeLog, type RoutineLog } from '@domain/routines/routineLog';

const MAX_NAMED_GOAL_COUNT = 2;

const NEAR_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** "tomorrow", "on Sunday" within six days of `today`, or else "on 21 Mar". */
function describeDay(date: LocalDate, today: LocalDate): string {
  const offset = countDaysBetween(today, date);
  if (Math.abs(offset) >= DAYS_PER_WEEK) return `on ${formatShortDate(date, today)}`;
  return NEAR_DAY_NAMES.get(offset) ?? `on ${formatWeekdayName(getWeekday(date))}`;
}

export function describeLastCheck(log: RoutineLog, today: LocalDate): string {
  const date = findCheckBefore(getLifetimeLog(log), today);
  // Part of a daily amount may have been logged since.
  const verb = log.routine.daily_amount === null ? 'did' : 'completed';
  return date
    ? `You last ${verb} “${log.routine.title}” ${describeDay(date, today)}`
    : `“${log.routine.title}” is ready when you are`;
}

export function describeDeadline({ title, deadline }: Goal, today: LocalDate): string {
  return `“${title}” ${deadline < today ? 'was' : 'is'} due ${describeDay(deadline, today)}`;
}

/** One sentence for each of the first two goals, and one that counts the rest. */
export function describeDueGoals(goals: readonly Goal[], today: LocalDate): string {
  const sentences = goals
    .slice(0, MAX_NAMED_GOAL_COUNT)
    .map((goal) => `${describeDeadline(goal, today)}.`);
  const unnamedCount = goals.length - sentences.length;
  if (unnamedCount > 0) sentences.push(`Plan has ${unnamedCount} more.`);
  return sentences.join(' ');
}
