import type { Frequency } from './frequency';
import { sumBy } from '../collections';
import {
  addDays,
  countDaysInMonth,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthOfYear,
  getWeekday,
  getYear,
  toEpochDay,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../dates/localDate';
import { SHORTEST_MONTH_LENGTH } from '../dates/units';

/**
 * The least common multiple of 7, 28, 29, 30 and 31. In these units every day's share of a check
 * is an integer, so sums are exact.
 */
const UNITS_PER_CHECK = 377_580;

const COMMON_YEAR_MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const FEBRUARY_INDEX = 1;

function countDays({ start, end }: DateRange): number {
  return toEpochDay(end) - toEpochDay(start) + 1;
}

function countMatchingDays(weekdays: readonly Weekday[], range: DateRange): number {
  const dayCount = countDays(range);
  const firstWeekday = getWeekday(range.start);
  const remainder = weekdays.filter(
    (weekday) =>
      (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK < dayCount % DAYS_PER_WEEK,
  );
  return Math.floor(dayCount / DAYS_PER_WEEK) * weekdays.length + remainder.length;
}

function countLeapYearsThrough(year: number): number {
  return Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);
}

/** The units that `count` checks a month accumulate from the year 0 to the end of `date`. */
function sumMonthlyUnitsThrough(count: number, date: LocalDate): number {
  const sumTargets = (lengths: number[]) => sumBy(lengths, (length) => Math.min(count, length));
  const year = getYear(date);
  const monthIndex = getMonthOfYear(date) - 1;
  const leapDayCount = countLeapYearsThrough(monthIndex > FEBRUARY_INDEX ? year : year - 1);
  const earlierCheckCount =
    year * sumTargets(COMMON_YEAR_MONTH_LENGTHS) +
    sumTargets(COMMON_YEAR_MONTH_LENGTHS.slice(0, monthIndex)) +
    (count > SHORTEST_MONTH_LENGTH ? leapDayCount : 0);

  const monthLength = countDaysInMonth(date);
  const unitsPerDay = (Math.min(count, monthLength) * UNITS_PER_CHECK) / monthLength;
  return earlierCheckCount * UNITS_PER_CHECK + getDayOfMonth(date) * unitsPerDay;
}

/** The unrounded expectation for `range`. It is additive over adjacent ranges. */
export function sumExpectedUnits(frequency: Frequency, range: DateRange): number {
  if (range.end < range.start) return 0;
  const count = frequency.freq_count ?? 0;
  switch (frequency.freq_type) {
    case 'daily':
      return countDays(range) * UNITS_PER_CHECK;
    case 'weekdays':
      return countMatchingDays(frequency.weekdays ?? [], range) * UNITS_PER_CHECK;
    case 'weekly_n':
      return countDays(range) * count * (UNITS_PER_CHECK / DAYS_PER_WEEK);
    case 'monthly_n':
      return (
        sumMonthlyUnitsThrough(count, range.end) -
        sumMonthlyUnitsThrough(count, addDays(range.start, -1))
      );
  }
}

export function roundUpToChecks(units: number): number {
  return Math.ceil(units / UNITS_PER_CHECK);
}
