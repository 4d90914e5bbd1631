import {
  addDays,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getEarliestDate,
  getMonthRange,
  getWeekday,
  toEpochDay,
  type DateRange,
  type Weekday,
} from '../dates/localDate';
import { getPeriodTarget, type Frequency } from '../routines/frequency';

/**
 * The least common multiple of 7, 28, 29, 30 and 31. In these units every day's share of a check
 * is an integer, so sums are exact.
 */
const UNITS_PER_CHECK = 377_580;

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

function sumMonthlyUnits(frequency: Frequency, range: DateRange): number {
  let units = 0;
  let start = range.start;
  for (let remainingDayCount = countDays(range); remainingDayCount > 0;) {
    const month = getMonthRange(start);
    const dayCount = countDays({ start, end: getEarliestDate(month.end, range.end) });
    const unitsPerDay =
      (getPeriodTarget(frequency, start) * UNITS_PER_CHECK) / getDayOfMonth(month.end);
    units += dayCount * unitsPerDay;
    remainingDayCount -= dayCount;
    start = addDays(month.end, 1);
  }
  return units;
}

/** The unrounded expectation for `range`. It is additive over adjacent ranges. */
export function sumExpectedUnits(frequency: Frequency, range: DateRange): number {
  if (range.end < range.start) return 0;
  switch (frequency.freq_type) {
    case 'daily':
    case 'weekly_n':
      return (
        countDays(range) *
        getPeriodTarget(frequency, range.start) *
        (UNITS_PER_CHECK / DAYS_PER_WEEK)
      );
    case 'weekdays':
      return countMatchingDays(frequency.weekdays ?? [], range) * UNITS_PER_CHECK;
    case 'monthly_n':
      return sumMonthlyUnits(frequency, range);
  }
}

export function roundUpToChecks(units: number): number {
  return Math.ceil(units / UNITS_PER_CHECK);
}

/** The matching days in `range`, or the sum of each day's share of a quota, rounded up once. */
export function countExpectedChecks(frequency: Frequency, range: DateRange): number {
  return roundUpToChecks(sumExpectedUnits(frequency, range));
}
