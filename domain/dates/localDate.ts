import moment from 'moment';

import { MONTHS_PER_YEAR, MS_PER_DAY } from './units';

/** A floating calendar date, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A calendar month, `YYYY-MM`. */
export type Month = string;

/** 0 is Sunday and 6 is Saturday, for either week start. */
export type Weekday = number;

export type WeekStart = 'mon' | 'sun';

/** Both ends are inclusive. A range whose `end` precedes its `start` is empty. */
export type DateRange = { start: LocalDate; end: LocalDate };

export const MIN_DATE: LocalDate = '1000-01-01';
export const MAX_DATE: LocalDate = '9999-12-31';
export const DAYS_PER_WEEK = 7;

const EPOCH_WEEKDAY = 4;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// Arithmetic runs in UTC, where every day has 24 hours. Moments are built from numbers and read
// by field, because moment's string parser and formatter cost far more than its arithmetic.
function toMoment(date: LocalDate): moment.Moment {
  return moment.utc(Date.parse(date));
}

function fromMoment(value: moment.Moment): LocalDate {
  return buildDate(value.year(), value.month() + 1, value.date());
}

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** `month` is 1–12. */
export function buildDate(year: number, month: number, day: number): LocalDate {
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

export function isValidDate(value: string): boolean {
  return DATE_PATTERN.test(value) && value >= MIN_DATE && fromEpochDay(toEpochDay(value)) === value;
}

/** Days since 1970-01-01, for loops over many days. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  const value = new Date(epochDay * MS_PER_DAY);
  return buildDate(value.getUTCFullYear(), value.getUTCMonth() + 1, value.getUTCDate());
}

/** A five-digit year would break both string order and parsing. */
function clampToMaxDate(date: LocalDate): LocalDate {
  return date.length > MAX_DATE.length ? MAX_DATE : date;
}

/** Never exceeds `MAX_DATE`. */
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return clampToMaxDate(fromEpochDay(toEpochDay(date) + dayCount));
}

/** Clamps to the last day of a shorter month, so always add to the original date. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return clampToMaxDate(fromMoment(toMoment(date).add(monthCount, 'months')));
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Ignores the days. Negative when the month of `to` precedes that of `from`. */
export function countMonthsBetween(from: LocalDate, to: LocalDate): number {
  return (
    (getYear(to) - getYear(from)) * MONTHS_PER_YEAR + getMonthOfYear(to) - getMonthOfYear(from)
  );
}

export function getWeekday(date: LocalDate): Weekday {
  return (((toEpochDay(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

/** 1–12. */
export function getMonthOfYear(date: LocalDate): number {
  return Number(date.slice(5, 7));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getFirstWeekday(weekStart: WeekStart): Weekday {
  return weekStart === 'mon' ? 1 : 0;
}

/** The seven weekdays in display order. */
export function listWeekdays(weekStart: WeekStart): Weekday[] {
  const first = getFirstWeekday(weekStart);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (first + index) % DAYS_PER_WEEK);
}

export function getWeekRange(date: LocalDate, weekStart: WeekStart): DateRange {
  const offset = (getWeekday(date) - getFirstWeekday(weekStart) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const start = addDays(date, -offset);
  return { start, end: addDays(start, DAYS_PER_WEEK - 1) };
}

export function countDaysInMonth(date: LocalDate): number {
  // Day 0 of the next month is the last day of this one.
  return new Date(Date.UTC(getYear(date), Number(date.slice(5, 7)), 0)).getUTCDate();
}

export function getMonthRange(date: LocalDate): DateRange {
  const month = getMonth(date);
  return { start: `${month}-01`, end: `${month}-${countDaysInMonth(date)}` };
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

/** The result ends before it starts if the ranges are disjoint. */
export function intersectRanges(left: DateRange, right: DateRange): DateRange {
  return {
    start: getLatestDate(left.start, right.start),
    end: getEarliestDate(left.end, right.end),
  };
}

export function listDates(range: DateRange): LocalDate[] {
  const firstDay = toEpochDay(range.start);
  const length = toEpochDay(range.end) - firstDay + 1;
  return Array.from({ length }, (_, index) => fromEpochDay(firstDay + index));
}

/** Every month that `range` touches. */
export function listMonths(range: DateRange): Month[] {
  const first = `${getMonth(range.start)}-01`;
  const length =
    range.end < range.start ? 0 : toMoment(range.end).diff(toMoment(first), 'months') + 1;
  return Array.from({ length }, (_, index) => getMonth(addMonths(first, index)));
}

/** Null arguments stand for open ends and are ignored. */
export function getEarliestDate(first: LocalDate, ...rest: (LocalDate | null)[]): LocalDate {
  return rest.reduce<LocalDate>((min, date) => (date !== null && date < min ? date : min), first);
}

/** Null arguments stand for open ends and are ignored. */
export function getLatestDate(first: LocalDate, ...rest: (LocalDate | null)[]): LocalDate {
  return rest.reduce<LocalDate>((max, date) => (date !== null && date > max ? date : max), first);
}
