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
 * Up to `weekCount` weeks of a routine's history. Page 0 holds the latest week, and no page reaches
 * outside `activeRange` or past `today`, which must not precede its start.
 */
export function getHistoryPage(
  activeRange: DateRange,
  { pageIndex, weekCount, today, weekStart }: PageOptions,
): DateRange {
  const dayCount = weekCount * DAYS_PER_WEEK;
  const lastDate = getEarliestDate(today, activeRange.end);
  const start = getLatestDate(
    getWeekRange(activeRange.start, weekStart).start,
    addDays(getWeekRange(lastDate, weekStart).end, 1 - (pageIndex + 1) * dayCount),
  );
  return {
    start: getLatestDate(start, activeRange.start),
    end: getEarliestDate(addDays(start, dayCount - 1), lastDate),
  };
}
