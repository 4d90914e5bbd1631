import {
  addDays,
  fromEpochDay,
  getLatestDate,
  getWeekRange,
  toEpochDay,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import type { Todo } from '../records/types';
import { moveRule } from '../recurrence/choices';
import {
  continueRule,
  findNextOccurrenceDate,
  listNextOccurrenceDates,
  listOccurrenceDates,
} from '../recurrence/expand';
import { getPeriodIndex, getPeriodSpan } from '../recurrence/periods';
import { formatRule, parseRule, type Rule } from '../recurrence/rule';

/** The fields that say when a to-do is due. */
export type TodoSchedule = Pick<
  Todo,
  'due_date' | 'due_time' | 'remind_min' | 'rrule' | 'repeat_from' | 'series_date'
>;

/** The remainder of a series: `start` is its first date, and the rule's COUNT includes it. */
type Series = { start: LocalDate; rrule: string };

type NextRound = { due_date: LocalDate; rrule: string; series_date: null };

export const EMPTY_SCHEDULE: TodoSchedule = {
  due_date: null,
  due_time: null,
  remind_min: null,
  rrule: null,
  repeat_from: 'due',
  series_date: null,
};

export function getNextWeekStart(today: LocalDate, weekStart: WeekStart): LocalDate {
  return addDays(getWeekRange(today, weekStart).end, 1);
}

/** The date from which the rule of `schedule` is expanded. */
export function getSeriesDate({ rrule, series_date, due_date }: TodoSchedule): LocalDate | null {
  return rrule === null ? due_date : (series_date ?? due_date);
}

/** Whether `schedule` stands for a round after the one that was due on `date`, as after a skip. */
export function isLaterRound(schedule: TodoSchedule, date: LocalDate): boolean {
  const { rrule, due_date } = schedule;
  return rrule !== null && due_date !== date && (getSeriesDate(schedule) ?? date) > date;
}

/** Dates that were missed up to `completedOn` are skipped. */
function advanceFromSeriesDate({ rrule, start }: Series, completedOn: LocalDate): Series | null {
  const nextDate = findNextOccurrenceDate(rrule, start, getLatestDate(start, completedOn));
  return nextDate ? { start: nextDate, rrule: continueRule(rrule, start, nextDate) } : null;
}

function getPeriodEnd(rule: Rule, date: LocalDate): LocalDate {
  const { firstDay, length } = getPeriodSpan(rule, getPeriodIndex(rule, toEpochDay(date)));
  return fromEpochDay(firstDay + length - 1);
}

/**
 * Weekdays that the rule names are kept. Any other day follows `completedOn`. The result starts
 * neither on the series date nor on the `dueDate` of the completed round.
 */
function advanceFromCompletion(
  series: Series,
  completedOn: LocalDate,
  dueDate: LocalDate | null,
): Series | null {
  const namesWeekdays = series.rrule.includes('BYDAY');
  const rule = parseRule(
    namesWeekdays ? series.rrule : moveRule(series.rrule, series.start, completedOn),
  );
  if (!rule || rule.count === 1) return null;

  const uncountedRule = formatRule({ ...rule, count: null });
  const findDateAfter = (date: LocalDate) =>
    findNextOccurrenceDate(uncountedRule, completedOn, date);

  // A completion in another period stands for that whole period, so the full interval follows.
  const periodEnd = getPeriodEnd(rule, completedOn);
  const skipsPeriod = rule.interval > 1 && periodEnd !== getPeriodEnd(rule, series.start);
  let nextDate = findDateAfter(skipsPeriod ? periodEnd : completedOn);
  while (nextDate && [series.start, dueDate].includes(nextDate)) nextDate = findDateAfter(nextDate);
  if (!nextDate) return null;
  return { start: nextDate, rrule: formatRule({ ...rule, count: rule.count && rule.count - 1 }) };
}

/** Returns null if `schedule` does not repeat or its series has ended. */
export function findNextRound(schedule: TodoSchedule, completedOn: LocalDate): NextRound | null {
  const start = getSeriesDate(schedule);
  if (start === null || schedule.rrule === null) return null;

  const series = { start, rrule: schedule.rrule };
  const next =
    schedule.repeat_from === 'due'
      ? advanceFromSeriesDate(series, completedOn)
      : advanceFromCompletion(series, completedOn, schedule.due_date);
  return next && { due_date: next.start, rrule: next.rrule, series_date: null };
}

/** The first `limit` due dates that follow this round if it is completed on `completedOn`. */
export function listNextDueDates(
  schedule: TodoSchedule,
  completedOn: LocalDate,
  limit: number,
): LocalDate[] {
  const next = findNextRound(schedule, completedOn);
  if (!next) return [];
  return [next.due_date, ...listNextOccurrenceDates(next.rrule, next.due_date, limit - 1)];
}

/** The dates in `range` that follow this round even if it is never completed. */
export function listFollowingDates(schedule: TodoSchedule, range: DateRange): LocalDate[] {
  if (schedule.due_date === null || schedule.repeat_from === 'completion') return [];
  const next = findNextRound(schedule, schedule.due_date);
  return next ? listOccurrenceDates(next.rrule, next.due_date, range) : [];
}

/** Whether removing the due date would also remove a time or a repeat. */
export function hasTimeOrRepeat({ due_time, rrule }: TodoSchedule): boolean {
  return due_time !== null || rrule !== null;
}

/** The fields that move one round to `date` and leave its series where it is. */
export function moveRound(schedule: TodoSchedule, date: LocalDate | null): Partial<TodoSchedule> {
  if (date === null) return EMPTY_SCHEDULE;
  const seriesDate = schedule.rrule === null ? null : getSeriesDate(schedule);
  return { due_date: date, series_date: seriesDate === date ? null : seriesDate };
}

/** The fields that restart the series: "every Tuesday" moved to a Friday is "every Friday". */
export function moveSeries(schedule: TodoSchedule, date: LocalDate | null): Partial<TodoSchedule> {
  if (date === null) return EMPTY_SCHEDULE;
  if (date === schedule.due_date) return {};
  const start = getSeriesDate(schedule);
  const rrule = schedule.rrule && start && moveRule(schedule.rrule, start, date);
  return { due_date: date, rrule, series_date: null };
}

/** The fields that set the repeat. A first repeat starts from the due date, or else from `today`. */
export function changeRepeat(
  schedule: TodoSchedule,
  rrule: string | null,
  today: LocalDate,
): Partial<TodoSchedule> {
  if (rrule === null) return { rrule, series_date: null };
  if (schedule.rrule !== null) return { rrule };
  return { rrule, due_date: schedule.due_date ?? today, series_date: null };
}
