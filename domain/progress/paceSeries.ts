import { roundUpToChecks, sumExpectedUnits } from './expectedChecks';
import { sumBy } from '../collections';
import {
  addDays,
  countDaysBetween,
  getEarliestDate,
  getLatestDate,
  type LocalDate,
} from '../dates/localDate';
import type { Goal } from '../records/types';
import { listCheckDates, type RoutineLog } from '../routines/routineLog';

/** Running totals at the end of `date`. */
export type PacePoint = {
  date: LocalDate;
  expectedCount: number;
  /** Null after today, or after the goal's completion. */
  checkCount: number | null;
};

const MAX_SAMPLE_COUNT = 120;

/** Evenly spaced and ascending; always includes `start`, `end` and `requiredDate`. */
function listSampleDates(start: LocalDate, end: LocalDate, requiredDate: LocalDate): LocalDate[] {
  const dayCount = countDaysBetween(start, end) + 1;
  const step = Math.ceil(dayCount / MAX_SAMPLE_COUNT);
  const samples = Array.from({ length: Math.ceil(dayCount / step) }, (_, index) =>
    addDays(start, index * step),
  );
  return [...new Set([...samples, getLatestDate(start, requiredDate), end])].sort();
}

function accumulateExpectedCounts(log: RoutineLog, dates: readonly LocalDate[]): number[] {
  const { routine, activeRange } = log;
  let units = 0;
  let start = activeRange.start;
  return dates.map((date) => {
    units += sumExpectedUnits(routine, { start, end: getEarliestDate(date, activeRange.end) });
    start = getLatestDate(start, addDays(date, 1));
    return roundUpToChecks(units);
  });
}

/**
 * Runs from the earliest start of the goal or its routines to its completion, or else to the later
 * of its deadline and `today`. The last point that has a `checkCount` equals the goal's progress.
 */
export function buildPaceSeries(
  goal: Goal,
  logs: readonly RoutineLog[],
  today: LocalDate,
): PacePoint[] {
  const start = getEarliestDate(goal.start_date, ...logs.map((log) => log.activeRange.start));
  const end = getLatestDate(start, goal.completed_on ?? getLatestDate(goal.deadline, today));
  const lastRecordedDate = getEarliestDate(today, goal.completed_on);
  const dates = listSampleDates(start, end, lastRecordedDate);
  const expectedCounts = logs.map((log) => accumulateExpectedCounts(log, dates));

  return dates.map((date, index) => ({
    date,
    expectedCount: sumBy(expectedCounts, (counts) => counts[index] ?? 0),
    checkCount:
      date > lastRecordedDate
        ? null
        : sumBy(logs, (log) => listCheckDates(log, { start, end: date }).length),
  }));
}
