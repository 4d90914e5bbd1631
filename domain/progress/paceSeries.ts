import { getGoalProgress } from './progress';
import { addDays, countDaysBetween, getEarliestDate, type LocalDate } from '../dates/localDate';
import type { Goal } from '../records/types';
import type { RoutineLog } from '../routines/routineLog';

/** Running totals at the end of `date`. */
export type PacePoint = { date: LocalDate; expectedCount: number; checkCount: number };

const MAX_SAMPLE_COUNT = 120;

/** Evenly spaced and ascending; always includes `start` and `end`. */
function listSampleDates(start: LocalDate, end: LocalDate): LocalDate[] {
  const dayCount = countDaysBetween(start, end) + 1;
  const step = Math.ceil(dayCount / MAX_SAMPLE_COUNT);
  const samples = Array.from({ length: Math.ceil(dayCount / step) }, (_, index) =>
    addDays(start, index * step),
  );
  return [...new Set([...samples, end])];
}

/**
 * Runs from the earliest start of the goal or its routines to `today`, or to the goal's completion.
 * The last point equals the goal's progress.
 */
export function buildPaceSeries(
  goal: Goal,
  logs: readonly RoutineLog[],
  today: LocalDate,
): PacePoint[] {
  const end = getEarliestDate(today, goal.completed_on);
  const start = getEarliestDate(end, goal.start_date, ...logs.map((log) => log.activeRange.start));

  return listSampleDates(start, end).map((date) => {
    const { checkCount, expectedCount } = getGoalProgress(logs, date);
    return { date, expectedCount, checkCount };
  });
}
