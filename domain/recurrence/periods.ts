import type { Rule } from './rule';
import { DAYS_PER_WEEK, type Weekday } from '../dates/localDate';
import { MONTHS_PER_YEAR, MS_PER_DAY } from '../dates/units';

// A period is one day, week, month or year, according to the rule's frequency. Days are epoch days
// and periods have consecutive indexes, so any period is reached without visiting earlier ones.

const ALL_MONTHS = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => index + 1);

/** The epoch day of Sunday 4 January 1970. */
const FIRST_SUNDAY = 3;

/** A week belongs to the year that contains its fourth day. */
const MIDWEEK_OFFSET = 3;

/** Consecutive epoch days. */
type DaySpan = { firstDay: number; length: number };

function getDateParts(epochDay: number) {
  const value = new Date(epochDay * MS_PER_DAY);
  return {
    year: value.getUTCFullYear(),
    month: value.getUTCMonth() + 1,
    dayOfMonth: value.getUTCDate(),
    weekday: value.getUTCDay(),
  };
}

function getMonthSpan(year: number, month: number, monthCount = 1): DaySpan {
  const firstDay = Date.UTC(year, month - 1) / MS_PER_DAY;
  return { firstDay, length: Date.UTC(year, month - 1 + monthCount) / MS_PER_DAY - firstDay };
}

function getYearSpan(year: number): DaySpan {
  return getMonthSpan(year, 1, MONTHS_PER_YEAR);
}

function getWeekIndex(epochDay: number, firstWeekday: Weekday): number {
  return Math.floor((epochDay - FIRST_SUNDAY - firstWeekday) / DAYS_PER_WEEK);
}

function getWeekSpan(weekIndex: number, firstWeekday: Weekday): DaySpan {
  const firstDay = weekIndex * DAYS_PER_WEEK + FIRST_SUNDAY + firstWeekday;
  return { firstDay, length: DAYS_PER_WEEK };
}

export function getPeriodIndex(rule: Rule, epochDay: number): number {
  if (rule.frequency === 'DAILY') return epochDay;
  if (rule.frequency === 'WEEKLY') return getWeekIndex(epochDay, rule.firstWeekday);
  const { year, month } = getDateParts(epochDay);
  return rule.frequency === 'MONTHLY' ? year * MONTHS_PER_YEAR + month - 1 : year;
}

export function getPeriodSpan(rule: Rule, index: number): DaySpan {
  switch (rule.frequency) {
    case 'DAILY':
      return { firstDay: index, length: 1 };
    case 'WEEKLY':
      return getWeekSpan(index, rule.firstWeekday);
    case 'MONTHLY':
      return getMonthSpan(Math.floor(index / MONTHS_PER_YEAR), (index % MONTHS_PER_YEAR) + 1);
    case 'YEARLY':
      return getYearSpan(index);
  }
}

/** Makes explicit the parts that RFC 5545 derives from the start date when `rule` omits them. */
export function addImpliedParts(rule: Rule, startDay: number): Rule {
  const selectsDays = rule.byDay.length + rule.byMonthDay.length + rule.byYearDay.length > 0;
  if (selectsDays || rule.frequency === 'DAILY') return rule;

  const { month, dayOfMonth, weekday } = getDateParts(startDay);
  if (rule.frequency === 'WEEKLY' || rule.byWeekNo.length > 0) {
    return { ...rule, byDay: [{ weekday, ordinal: 0 }] };
  }
  const impliesMonth = rule.frequency === 'YEARLY' && rule.byMonth.length === 0;
  return { ...rule, byMonthDay: [dayOfMonth], byMonth: impliesMonth ? [month] : rule.byMonth };
}

/** `position` counts from 1, or backwards from -1; `index` counts from 0. */
function isAtPosition(position: number, index: number, length: number): boolean {
  return position === index + 1 || position === index - length;
}

function matchesDayPosition(positions: readonly number[], epochDay: number, span: DaySpan) {
  const index = epochDay - span.firstDay;
  return (
    positions.length === 0 ||
    positions.some((position) => isAtPosition(position, index, span.length))
  );
}

/** Whether `epochDay` is at `ordinal` among the days of `span` that have its weekday. */
function isAtWeekOrdinal(ordinal: number, epochDay: number, span: DaySpan): boolean {
  const earlierCount = Math.floor((epochDay - span.firstDay) / DAYS_PER_WEEK);
  const laterCount = Math.floor((span.firstDay + span.length - 1 - epochDay) / DAYS_PER_WEEK);
  return isAtPosition(ordinal, earlierCount, earlierCount + 1 + laterCount);
}

function matchesWeekNumber({ byWeekNo, firstWeekday }: Rule, epochDay: number): boolean {
  if (byWeekNo.length === 0) return true;
  const week = getWeekSpan(getWeekIndex(epochDay, firstWeekday), firstWeekday);
  const midweekDay = week.firstDay + MIDWEEK_OFFSET;
  const yearSpan = getYearSpan(getDateParts(midweekDay).year);
  return byWeekNo.some((weekNumber) => isAtWeekOrdinal(weekNumber, midweekDay, yearSpan));
}

function matchesDay(rule: Rule, epochDay: number): boolean {
  const { year, month, dayOfMonth, weekday } = getDateParts(epochDay);
  // Rejects most days of a monthly or yearly rule before any span is computed.
  const isOtherDay = (position: number) => position > 0 && position !== dayOfMonth;
  if (rule.byMonthDay.length > 0 && rule.byMonthDay.every(isOtherDay)) return false;

  const weekdayParts = rule.byDay.filter((part) => part.weekday === weekday);
  if (rule.byDay.length > 0 && weekdayParts.length === 0) return false;
  if (rule.byMonth.length > 0 && !rule.byMonth.includes(month)) return false;

  const monthSpan = getMonthSpan(year, month);
  const yearSpan = getYearSpan(year);
  const ordinalSpan =
    rule.frequency === 'YEARLY' && rule.byMonth.length === 0 ? yearSpan : monthSpan;
  const matchesOrdinal =
    weekdayParts.length === 0 ||
    weekdayParts.some(
      ({ ordinal }) => ordinal === 0 || isAtWeekOrdinal(ordinal, epochDay, ordinalSpan),
    );
  return (
    matchesOrdinal &&
    matchesDayPosition(rule.byMonthDay, epochDay, monthSpan) &&
    matchesDayPosition(rule.byYearDay, epochDay, yearSpan) &&
    matchesWeekNumber(rule, epochDay)
  );
}

/** The parts of a period that can hold an occurrence: a yearly rule skips its other months. */
function listCandidateSpans(rule: Rule, index: number): DaySpan[] {
  if (rule.frequency !== 'YEARLY' || rule.byMonth.length === 0) return [getPeriodSpan(rule, index)];
  const months = ALL_MONTHS.filter((month) => rule.byMonth.includes(month));
  return months.map((month) => getMonthSpan(index, month));
}

/** The ascending epoch days that `rule`, with its implied parts, selects in the period `index`. */
export function listPeriodDays(rule: Rule, index: number): number[] {
  const days: number[] = [];
  for (const { firstDay, length } of listCandidateSpans(rule, index)) {
    for (let day = firstDay; day < firstDay + length; day += 1) {
      if (matchesDay(rule, day)) days.push(day);
    }
  }
  if (rule.bySetPos.length === 0) return days;
  return days.filter((_, dayIndex) =>
    rule.bySetPos.some((position) => isAtPosition(position, dayIndex, days.length)),
  );
}
