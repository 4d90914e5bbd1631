import {
  addDays,
  getLatestDate,
  getWeekRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import type { Todo } from '../records/types';
import { makeRuleExplicit } from '../recurrence/anchor';
import { moveRule } from '../recurrence/choices';
import { continueRule, findNextOccurrenceDate } from '../recurrence/expand';

/** The fields that say when a to-do is due. They are valid only together. */
export type TodoSchedule = Pick<
  Todo,
  'due_date' | 'due_time' | 'remind_min' | 'rrule' | 'repeat_from'
>;

type TodoOccurrence = { due_date: LocalDate; rrule: string };

export const EMPTY_SCHEDULE: TodoSchedule = {
  due_date: null,
  due_time: null,
  remind_min: null,
  rrule: null,
  repeat_from: 'due',
};

export function getNextWeekStart(today: LocalDate, weekStart: WeekStart): LocalDate {
  return addDays(getWeekRange(today, weekStart).end, 1);
}

/** Occurrences that were missed up to `completedOn` are skipped. */
function findNextFromDueDate(
  current: TodoOccurrence,
  completedOn: LocalDate,
): TodoOccurrence | null {
  const { rrule, due_date: start } = current;
  const nextDate = findNextOccurrenceDate(rrule, start, getLatestDate(start, completedOn));
  return nextDate ? { due_date: nextDate, rrule: continueRule(rrule, start, nextDate) } : null;
}

function findNextFromCompletion(
  current: TodoOccurrence,
  completedOn: LocalDate,
): TodoOccurrence | null {
  const rrule = moveRule(current.rrule, current.due_date, completedOn);
  return findNextFromDueDate({ due_date: completedOn, rrule }, completedOn);
}

/** Returns null if `schedule` does not repeat or its series has ended. */
export function findNextOccurrence(
  { due_date, rrule, repeat_from }: TodoSchedule,
  completedOn: LocalDate,
): TodoOccurrence | null {
  if (due_date === null || rrule === null) return null;
  const findNext = repeat_from === 'due' ? findNextFromDueDate : findNextFromCompletion;
  return findNext({ due_date, rrule }, completedOn);
}

/**
 * The fields that move one occurrence to `date`. The day that the rule took from the old due date
 * is written into the rule, so postponing "monthly on the 1st" does not shift later occurrences.
 */
export function moveOccurrence(
  schedule: TodoSchedule,
  date: LocalDate | null,
): Partial<TodoSchedule> {
  if (date === null) return EMPTY_SCHEDULE;

  const { due_date: start, rrule, repeat_from } = schedule;
  if (!rrule || !start || start === date || repeat_from !== 'due') return { due_date: date };
  return { due_date: date, rrule: makeRuleExplicit(rrule, start) };
}

/** The fields that move the whole series: "every Tuesday" moved to a Friday is "every Friday". */
export function moveSeries(
  { due_date: start, rrule }: TodoSchedule,
  date: LocalDate | null,
): Partial<TodoSchedule> {
  if (date === null) return EMPTY_SCHEDULE;
  return { due_date: date, rrule: rrule && start && moveRule(rrule, start, date) };
}
