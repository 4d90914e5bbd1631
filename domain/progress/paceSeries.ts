import { getGoalProgress } from './progress';
import {
  addDays,
  countDaysBetween,
  getEarliestDate,
  getLatestDate,
  type LocalDate,
} from '../dates/localDate';
import type { Goal } from '../records/types';
import type { RoutineLog } from '../routines/routineLog';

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

  return listSampleDates(start, end, lastRecordedDate).map((date) => {
    const { checkCount, expectedCount } = getGoalProgress(logs, date);
    return { date, expectedCount, checkCount: date > lastRecordedDate ? null : checkCount };
  });
}
