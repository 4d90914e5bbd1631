import { sumBy } from '../collections';
import {
  addDays,
  countDaysBetween,
  intersectRanges,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import { countExpectedChecks } from '../routines/expectation';
import type { RoutineLog } from '../routines/routineLog';

/** The first check after `gapDayCount` days without one. */
export type Comeback = { date: LocalDate; gapDayCount: number };

const MIN_LAPSE_DAYS = 7;
const MIN_LAPSE_MISSES = 3;

/** Tells a break from a skip, which lasts one day. */
export function isMultiDayRange({ start, end }: DateRange): boolean {
  return start < end;
}

function hasBreak(logs: readonly RoutineLog[], gap: DateRange): boolean {
  return logs.some(({ breakRanges, activeRange }) =>
    breakRanges.some((range) =>
      isMultiDayRange(intersectRanges(range, intersectRanges(gap, activeRange))),
    ),
  );
}

/** `logs` are one goal's routines. A comeback ends a break or a lapse of all of them. Ascending. */
export function listComebacks(logs: readonly RoutineLog[]): Comeback[] {
  const checkDates = [...new Set(logs.flatMap((log) => log.checkDates))].sort();
  return checkDates.flatMap((date, index) => {
    const previousDate = checkDates[index - 1];
    if (previousDate === undefined) return [];

    const gap = { start: addDays(previousDate, 1), end: addDays(date, -1) };
    const gapDayCount = countDaysBetween(gap.start, date);
    const isLapse =
      gapDayCount >= MIN_LAPSE_DAYS &&
      sumBy(logs, (log) => countExpectedChecks(log, gap)) >= MIN_LAPSE_MISSES;
    return isLapse || hasBreak(logs, gap) ? [{ date, gapDayCount }] : [];
  });
}
