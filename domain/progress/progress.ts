import { sumBy } from '../collections';
import type { LocalDate } from '../dates/localDate';
import { countExpectedChecks } from '../routines/expectation';
import { listCheckDates, type RoutineLog } from '../routines/routineLog';

export type Progress = {
  checkCount: number;
  expectedCount: number;
  /** A whole number from 0 to 100, or null while nothing is expected. */
  percent: number | null;
};

/** Rounds to the nearest whole percent, but never up to 100. */
export function getPercent(checkCount: number, expectedCount: number): number | null {
  if (expectedCount === 0) return null;
  if (checkCount >= expectedCount) return 100;
  return Math.min(Math.round((checkCount * 100) / expectedCount), 99);
}

function buildProgress(checkCount: number, expectedCount: number): Progress {
  return { checkCount, expectedCount, percent: getPercent(checkCount, expectedCount) };
}

/** Covers the routine's active range up to and including `today`. */
export function getRoutineProgress(log: RoutineLog, today: LocalDate): Progress {
  const range = { start: log.activeRange.start, end: today };
  return buildProgress(listCheckDates(log, range).length, countExpectedChecks(log, range));
}

/** `logs` are the goal's routines. The result for a completed goal no longer depends on `today`. */
export function getGoalProgress(logs: readonly RoutineLog[], today: LocalDate): Progress {
  const parts = logs.map((log) => getRoutineProgress(log, today));
  return buildProgress(
    sumBy(parts, (part) => part.checkCount),
    sumBy(parts, (part) => part.expectedCount),
  );
}

/** "83%", or "–" while nothing is expected. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`;
}
