import { addImpliedParts, getPeriodIndex, getPeriodSpan, listPeriodDays } from './periods';
import { formatRule, parseRule } from './rule';
import {
  addDays,
  fromEpochDay,
  getEarliestDate,
  isInRange,
  MAX_DATE,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';

/**
 * A search stops after examining this many days without a match. The longest gap of a rule that
 * can occur is the 40 years between two 29 Februaries on the same weekday.
 */
const MAX_UNMATCHED_DAYS = 41 * 366;

/** A rule with COUNT is expanded from its start, so its length must be bounded. */
const MAX_COUNTED_DAYS = 200 * 366;

/** As in RFC 5545, `start` is always the first occurrence, and counts towards COUNT. */
export function* iterateDates(
  rrule: string,
  start: LocalDate,
  range: DateRange,
): Generator<LocalDate> {
  if (isInRange(start, range)) yield start;

  const parsedRule = parseRule(rrule);
  if (!parsedRule) return;
  const lastCountedDate = parsedRule.count === null ? null : addDays(start, MAX_COUNTED_DAYS);
  const lastDate = getEarliestDate(range.end, parsedRule.until, lastCountedDate);
  if (lastDate <= start || lastDate < range.start) return;

  const startDay = toEpochDay(start);
  const firstDay = Math.max(toEpochDay(range.start), startDay);
  const lastDay = toEpochDay(lastDate);
  const rule = addImpliedParts(parsedRule, startDay);

  // Only COUNT depends on earlier periods; any other rule skips straight to `range`.
  const startIndex = getPeriodIndex(rule, startDay);
  const skippedCount = rule.count === null ? getPeriodIndex(rule, firstDay) - startIndex : 0;
  const firstIndex = startIndex + Math.ceil(skippedCount / rule.interval) * rule.interval;
  const lastIndex = getPeriodIndex(rule, lastDay);

  let remainingCount = (rule.count ?? Infinity) - 1;
  let unmatchedDays = 0;
  for (let index = firstIndex; index <= lastIndex; index += rule.interval) {
    const days = listPeriodDays(rule, index);
    unmatchedDays = days.length > 0 ? 0 : unmatchedDays + getPeriodSpan(rule, index).length;
    if (unmatchedDays > MAX_UNMATCHED_DAYS) return;

    for (const day of days) {
      if (day <= startDay) continue;
      if (day > lastDay || remainingCount === 0) return;
      remainingCount -= 1;
      if (day >= firstDay) yield fromEpochDay(day);
    }
  }
}

/** The ascending dates within `range` of the series that begins on `start`. */
export function listOccurrenceDates(
  rrule: string,
  start: LocalDate,
  range: DateRange,
): LocalDate[] {
  return [...iterateDates(rrule, start, range)];
}

export function isOccurrenceDate(rrule: string, start: LocalDate, date: LocalDate): boolean {
  return listOccurrenceDates(rrule, start, { start: date, end: date }).length > 0;
}

/** The first occurrence strictly after `after`, or null if the series has none. */
export function findNextOccurrenceDate(
  rrule: string,
  start: LocalDate,
  after: LocalDate,
): LocalDate | null {
  if (after >= MAX_DATE) return null;
  const [date] = iterateDates(rrule, start, { start: addDays(after, 1), end: MAX_DATE });
  return date ?? null;
}

/** The rule that continues a series from its occurrence `nextStart`: COUNT loses those before. */
export function continueRule(rrule: string, start: LocalDate, nextStart: LocalDate): string {
  const rule = parseRule(rrule);
  if (!rule || rule.count === null) return rrule;
  const earlierDates = listOccurrenceDates(rrule, start, { start, end: addDays(nextStart, -1) });
  return formatRule({ ...rule, count: Math.max(rule.count - earlierDates.length, 1) });
}

/** The rule that stops before the occurrence on `date`. */
export function endRuleBefore(rrule: string, date: LocalDate): string {
  const rule = parseRule(rrule);
  return rule ? formatRule({ ...rule, count: null, until: addDays(date, -1) }) : rrule;
}

/** Up to `limit` occurrences that follow `start`. */
export function listNextOccurrenceDates(
  rrule: string,
  start: LocalDate,
  limit: number,
): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const date of iterateDates(rrule, start, { start, end: MAX_DATE })) {
    if (date > start) dates.push(date);
    if (dates.length === limit) break;
  }
  return dates;
}

/** The number of occurrences of a rule that has an end. */
export function countOccurrences(rrule: string, start: LocalDate): number {
  return listOccurrenceDates(rrule, start, { start, end: MAX_DATE }).length;
}
