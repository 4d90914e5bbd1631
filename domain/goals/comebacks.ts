import { sumBy } from '../collections';
import {
  addDays,
  countDaysBetween,
  intersectRanges,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import { countPlannedChecks } from '../routines/plannedChecks';
import { getLifetimeLog, omitPredecessors, type RoutineLog } from '../routines/routineLog';

/** The first check after `gapDayCount` days without one. */
export type Comeback = { date: LocalDate; gapDayCount: number };

const MIN_BREAK_DAYS = 2;
const MIN_LAPSE_DAYS = 7;
const MIN_LAPSE_MISSES = 3;

/** Tells a break from a skip, which lasts one day. */
export function isMultiDayRange({ start, end }: DateRange): boolean {
  return start < end;
}

function hasBreak(logs: readonly RoutineLog[], gap: DateRange): boolean {
  return logs.some(({ breakRanges, activeRange }) => {
    const activeGap = intersectRanges(gap, activeRange);
    return breakRanges.some((range) => isMultiDayRange(intersectRanges(range, activeGap)));
  });
}

function listGapEnds(logs: readonly RoutineLog[], weekStart: WeekStart): Comeback[] {
  const checkDates = [...new Set(logs.flatMap((log) => log.checkDates))].sort();
  return checkDates.flatMap((date, index) => {
    const previousDate = checkDates[index - 1];
    if (previousDate === undefined) return [];
    const gapDayCount = countDaysBetween(previousDate, date) - 1;
    if (gapDayCount < MIN_BREAK_DAYS) return [];

    const gap = { start: addDays(previousDate, 1), end: addDays(date, -1) };
    const isLapse =
      gapDayCount >= MIN_LAPSE_DAYS &&
      sumBy(logs, (log) => countPlannedChecks(log, gap, weekStart)) >= MIN_LAPSE_MISSES;
    return isLapse || hasBreak(logs, gap) ? [{ date, gapDayCount }] : [];
  });
}

/**
 * `logs` are one goal's routines. A comeback ends a break or a lapse of all of them. A gap that holds
 * the start of a continuation is measured with that routine's checks under its previous goal.
 */
export function listComebacks(logs: readonly RoutineLog[], weekStart: WeekStart): Comeback[] {
  const continuationStarts = logs.filter((log) => log.lineage).map((log) => log.routine.start_date);
  if (continuationStarts.length === 0) return listGapEnds(logs, weekStart);

  const spansContinuationStart = ({ date, gapDayCount }: Comeback) =>
    continuationStarts.some((start) => addDays(date, -gapDayCount) <= start && start <= date);
  const lifetimeLogs = omitPredecessors(logs).map(getLifetimeLog);
  return [
    ...listGapEnds(logs, weekStart).filter((comeback) => !spansContinuationStart(comeback)),
    ...listGapEnds(lifetimeLogs, weekStart).filter(spansContinuationStart),
  ];
}
