import {
  addDays,
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonth,
  getMonthRange,
  getWeekRange,
  isInRange,
  isValidDate,
  listDates,
  type DateRange,
  type LocalDate,
  type Month,
  type WeekStart,
} from '../dates/localDate';

/** `full` is the full-height month with titles. */
export type CalendarView = 'week' | 'month' | 'full';

/** A page also shows days of the adjacent months, and those must be valid dates too. */
const BROWSABLE_RANGE: DateRange = { start: '1001-01-01', end: '9998-12-31' };

export function isBrowsableDate(value: string): boolean {
  return isValidDate(value) && isInRange(value, BROWSABLE_RANGE);
}

/** The date that is selected when `month` opens. */
export function getOpeningDate(month: Month, today: LocalDate): LocalDate {
  return month === getMonth(today) ? today : `${month}-01`;
}

/** The selected date after turning `step` pages. It is unchanged at the ends of the calendar. */
export function turnPage(
  date: LocalDate,
  view: CalendarView,
  step: number,
  today: LocalDate,
): LocalDate {
  const nextDate =
    view === 'week'
      ? addDays(date, step * DAYS_PER_WEEK)
      : getOpeningDate(getMonth(addMonths(date, step)), today);
  return isBrowsableDate(nextDate) ? nextDate : date;
}

/** Includes every date on the pages of `month` and of the months before and after it. */
export function listNearbyDates(month: Month): LocalDate[] {
  const start = addDays(addMonths(`${month}-01`, -1), -DAYS_PER_WEEK);
  const end = addDays(addMonths(`${month}-01`, 2), DAYS_PER_WEEK);
  return listDates({ start, end });
}

export function countWeekRows(month: Month, weekStart: WeekStart): number {
  const { start, end } = getMonthRange(`${month}-01`);
  const dayCount = countDaysBetween(getWeekRange(start, weekStart).start, end) + 1;
  return Math.ceil(dayCount / DAYS_PER_WEEK);
}
