import {
  addDays,
  DAYS_PER_WEEK,
  getEarliestDate,
  getLatestDate,
  getWeekRange,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';

type PageOptions = { pageIndex: number; weekCount: number; today: LocalDate; weekStart: WeekStart };

/**
 * `weekCount` whole weeks of a routine's history. Page 0 holds the latest week, and no page starts
 * before the routine's first week.
 */
export function getHistoryPage(
  activeRange: DateRange,
  { pageIndex, weekCount, today, weekStart }: PageOptions,
): DateRange {
  const dayCount = weekCount * DAYS_PER_WEEK;
  const firstWeek = getWeekRange(activeRange.start, weekStart);
  const lastWeek = getWeekRange(getEarliestDate(today, activeRange.end), weekStart);
  const start = getLatestDate(
    firstWeek.start,
    addDays(lastWeek.end, 1 - (pageIndex + 1) * dayCount),
  );
  return { start, end: addDays(start, dayCount - 1) };
}
