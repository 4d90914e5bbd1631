import type { DayParts } from './tokens';
import { addOffset } from './vocabulary';
import {
  addDays,
  getDayOfMonth,
  getMonthOfYear,
  getWeekday,
  isInRange,
  isValidDate,
  listDates,
  type LocalDate,
} from '../dates/localDate';

/** Four years, which include a 29 February. */
const MAX_SEARCH_DAYS = 4 * 366;

function matchesMonthDay({ month, dayOfMonth }: DayParts, date: LocalDate): boolean {
  return (
    (month === undefined || month === getMonthOfYear(date)) &&
    (dayOfMonth === undefined || dayOfMonth === getDayOfMonth(date))
  );
}

function matchesParts(parts: DayParts, date: LocalDate): boolean {
  return (
    matchesMonthDay(parts, date) &&
    (parts.weekday === undefined || parts.weekday === getWeekday(date)) &&
    (parts.period === undefined || isInRange(date, parts.period))
  );
}

function findCandidate(parts: DayParts, earliestDate: LocalDate): LocalDate | null | undefined {
  const { date, period, weekday, dayOfMonth } = parts;
  if (date) return date;
  if (weekday === undefined && dayOfMonth === undefined) {
    return period ? period.defaultDate : earliestDate;
  }
  if (period) {
    const matches = listDates(period).filter((candidate) => matchesParts(parts, candidate));
    return matches.length === 1 ? matches[0] : null;
  }

  // Beside a day of the month, a weekday only confirms the date, so a wrong one selects nothing.
  const isMatch = dayOfMonth === undefined ? matchesParts : matchesMonthDay;
  for (let dayCount = 0; dayCount < MAX_SEARCH_DAYS; dayCount += 1) {
    const candidate = addDays(earliestDate, dayCount);
    if (isMatch(parts, candidate)) return candidate;
  }
  return null;
}

/**
 * The date that `parts` select, or null if they contradict each other. Parts that recur, such as a
 * weekday, select their first match from `earliestDate` on.
 */
export function resolveDay(parts: DayParts, earliestDate: LocalDate): LocalDate | null {
  const date = findCandidate(parts, earliestDate);
  if (!date || !isValidDate(date) || !matchesParts(parts, date)) return null;
  const shiftedDate = parts.offset ? addOffset(date, parts.offset) : date;
  return isValidDate(shiftedDate) ? shiftedDate : null;
}
