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
  type DateRange,
  type LocalDate,
  type Month,
  type WeekStart,
} from '../dates/localDate';

/** `full` is the full-height month with titles. */
export const CALENDAR_VIEWS = ['week', 'month', 'full'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** A page also shows days of the adjacent months, and those must be valid dates too. */
const BROWSABLE_RANGE: DateRange = { start: '1001-01-01', end: '9998-12-31' };

export function isBrowsableDate(value: string): boolean {
  return isValidDate(value) && isInRange(value, BROWSABLE_RANGE);
}

/** The date that is selected when `month` opens. */
export function getOpeningDate(month: Month, today: LocalDate): LocalDate {
  return month === getMonth(today) ? today : `${month}-01`;
}

export function addPages(date: LocalDate, view: CalendarView, pageCount: number): LocalDate {
  return view === 'week' ? addDays(date, pageCount * DAYS_PER_WEEK) : addMonths(date, pageCount);
}

/** The selected date after turning `step` pages. It is unchanged at the ends of the calendar. */
export function turnPage(
  date: LocalDate,
  view: CalendarView,
  step: number,
  today: LocalDate,
): LocalDate {
  const shiftedDate = addPages(date, view, step);
  const nextDate = view === 'week' ? shiftedDate : getOpeningDate(getMonth(shiftedDate), today);
  return isBrowsableDate(nextDate) ? nextDate : date;
}

/** The first date of the week or month that contains `date`. It identifies the page. */
export function getPageStart(date: LocalDate, view: CalendarView, weekStart: WeekStart): LocalDate {
  return view === 'week' ? getWeekRange(date, weekStart).start : getMonthRange(date).start;
}

export function countWeekRows(month: Month, weekStart: WeekStart): number {
  const { start, end } = getMonthRange(`${month}-01`);
  const dayCount = countDaysBetween(getWeekRange(start, weekStart).start, end) + 1;
  return Math.ceil(dayCount / DAYS_PER_WEEK);
}
