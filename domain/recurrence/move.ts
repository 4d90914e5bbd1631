import { dequal } from 'dequal/lite';

import { listPatternDatesNear } from './anchor';
import { moveRule, parseChoices } from './choices';
import { isOccurrenceDate, listNextOccurrenceDates, listOccurrenceDates } from './expand';
import { formatRule, MAX_COUNT, NO_END, parseRule, setRuleEnd, type Rule } from './rule';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  listWeekdays,
  type LocalDate,
} from '../dates/localDate';

/** A rule and the date on which it starts. */
type Recurrence = { date: LocalDate; rrule: string };

/** The occurrence on `from` moves by `dayCount` days, and takes its series along. */
export type SeriesMove = { from: LocalDate; dayCount: number };

/** Two cycles of the densest weekly pattern. */
const SAMPLE_LENGTH = 2 * DAYS_PER_WEEK;

function listFirstDates({ date, rrule }: Recurrence, length: number): LocalDate[] {
  return [date, ...listNextOccurrenceDates(rrule, date, length - 1)];
}

/** Of several weekdays only the moved one changes, unless the move is by whole weeks. */
export function getDayShift(
  rrule: string,
  { from, dayCount }: SeriesMove,
  date: LocalDate,
): number {
  const weekdayCount = parseRule(rrule)?.byDay.length ?? 0;
  const movesOneWeekday =
    weekdayCount > 1 && weekdayCount < DAYS_PER_WEEK && dayCount % DAYS_PER_WEEK !== 0;
  return movesOneWeekday && getWeekday(date) !== getWeekday(from) ? 0 : dayCount;
}

/** For a daily or weekly `pattern`. */
function moveByDays(pattern: Rule, start: LocalDate, move: SeriesMove): Recurrence | undefined {
  const rrule = formatRule(pattern);
  const moveDate = (date: LocalDate) => addDays(date, getDayShift(rrule, move, date));
  const moveWeekday = (weekday: number) =>
    getWeekday(moveDate(addDays(start, weekday - getWeekday(start))));
  const byDay = pattern.byDay
    .map((day) => ({ ...day, weekday: moveWeekday(day.weekday) }))
    .sort((left, right) => left.weekday - right.weekday);
  const expectedDates = listFirstDates({ date: start, rrule }, SAMPLE_LENGTH).map(moveDate);

  // When weeks are skipped, a weekday that crosses the start of the week needs another WKST.
  return [pattern.firstWeekday, ...listWeekdays('sun')]
    .map((firstWeekday) => ({
      date: moveDate(start),
      rrule: formatRule({ ...pattern, byDay, firstWeekday }),
    }))
    .find((moved) => dequal(listFirstDates(moved, SAMPLE_LENGTH), expectedDates));
}

/** For a monthly or yearly `pattern`, which takes its day from where the moved occurrence lands. */
function moveByPosition(pattern: Rule, start: LocalDate, move: SeriesMove): Recurrence | undefined {
  const rrule = formatRule(pattern);
  const from = isOccurrenceDate(rrule, start, move.from) ? move.from : start;
  const to = addDays(from, move.dayCount);
  const describedDate = [from, start].find((date) => parseChoices(rrule, date));
  if (!describedDate) return undefined;

  const movedRule = moveRule(rrule, describedDate, to);
  const position = listOccurrenceDates(rrule, start, { start, end: from }).length;
  return listPatternDatesNear(movedRule, to, addDays(start, move.dayCount))
    .map((date) => ({ date, rrule: movedRule }))
    .find((moved) => listFirstDates(moved, position).at(-1) === to);
}

/** `shiftedUntil`, unless `moved` needs another end to have as many occurrences as `recurrence`. */
function getMovedUntil(recurrence: Recurrence, moved: Recurrence, shiftedUntil: LocalDate) {
  const { length } = listFirstDates(recurrence, MAX_COUNT);
  if (length === MAX_COUNT) return shiftedUntil;
  const [lastDate = shiftedUntil, nextDate] = listFirstDates(moved, length + 1).slice(length - 1);
  const keepsCount = shiftedUntil >= lastDate && (!nextDate || shiftedUntil < nextDate);
  return keepsCount ? shiftedUntil : lastDate;
}

/**
 * The moved recurrence, whose occurrences keep their number and their order. Returns null if no
 * rule can express that, as when one of several weekdays moves onto or past another.
 */
export function moveRecurrence(recurrence: Recurrence, move: SeriesMove): Recurrence | null {
  const rule = parseRule(recurrence.rrule);
  if (!rule) return null;

  const isDayBased = rule.frequency === 'DAILY' || rule.frequency === 'WEEKLY';
  const movePattern = isDayBased ? moveByDays : moveByPosition;
  const moved = movePattern({ ...rule, ...NO_END }, recurrence.date, move);
  if (!moved) return null;

  const until = rule.until && getMovedUntil(recurrence, moved, addDays(rule.until, move.dayCount));
  return { date: moved.date, rrule: setRuleEnd(moved.rrule, { until, count: rule.count }) };
}
