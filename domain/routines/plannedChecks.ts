import { countExpectedChecks, getExpectation, getPeriodTarget } from './expectation';
import { roundUpToChecks, sumExpectedUnits } from './expectedUnits';
import { getFrequencyOn, getPeriod } from './frequency';
import { getLifetimeLog, isCheckedOn, listCheckDates, type RoutineLog } from './routineLog';
import { sumBy } from '../collections';
import { intersectRanges, listDates, type DateRange, type WeekStart } from '../dates/localDate';

/** Each period's share of `range`, but no more than the period's checks on other days leave. */
function countQuotaChecks(log: RoutineLog, range: DateRange, weekStart: WeekStart): number {
  const quotasByPeriod = new Map<string, { shareUnits: number; remainder: number }>();
  for (const date of listDates(range).filter((day) => getExpectation(log, day) === 'quota')) {
    const frequency = getFrequencyOn(log.routine, date);
    const period = getPeriod(frequency, date, weekStart);
    const key = `${period.start}/${period.end}`;
    const quota = quotasByPeriod.get(key) ?? {
      shareUnits: 0,
      remainder: getPeriodTarget(log, frequency, period) - listCheckDates(log, period).length,
    };
    quota.shareUnits += sumExpectedUnits(frequency, { start: date, end: date });
    quota.remainder += Number(isCheckedOn(log, date));
    quotasByPeriod.set(key, quota);
  }
  return sumBy([...quotasByPeriod.values()], ({ shareUnits, remainder }) =>
    Math.min(roundUpToChecks(shareUnits), Math.max(remainder, 0)),
  );
}

/**
 * As goal progress expects, except that a quota asks no more than its periods still need.
 * `wholeLog` holds the checks of those periods under other goals.
 */
export function countPlannedChecks(
  log: RoutineLog,
  range: DateRange,
  weekStart: WeekStart,
  wholeLog = getLifetimeLog(log),
): number {
  const activeRange = intersectRanges(range, log.activeRange);
  const dueDates = listDates(activeRange).filter((date) => getExpectation(log, date) === 'check');
  const maxCount = dueDates.length + countQuotaChecks(wholeLog, activeRange, weekStart);
  return Math.min(countExpectedChecks(log, activeRange), maxCount);
}
