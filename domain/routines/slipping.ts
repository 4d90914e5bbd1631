import { getExpectation, getPeriodTarget } from './expectation';
import { getFrequencyOn, getPeriod, getPeriodUnit, listFrequencySpans } from './frequency';
import { memoizeByLog } from './memoizeByLog';
import { getLifetimeLog, isCheckedOn, listCheckDates, type RoutineLog } from './routineLog';
import { addDays, type LocalDate, type WeekStart } from '../dates/localDate';

const SLIPPING_MISS_COUNT = 3;

/** Looks back over rest days and breaks, but not into an earlier quota. */
function hasMissedLastDueDays(log: RoutineLog, today: LocalDate): boolean {
  let missCount = 0;
  for (let date = addDays(today, -1); missCount < SLIPPING_MISS_COUNT; date = addDays(date, -1)) {
    const expectation = getExpectation(log, date);
    if (expectation === 'rest' || expectation === 'break') continue;
    if (expectation !== 'check' || isCheckedOn(log, date)) return false;
    missCount += 1;
  }
  return true;
}

/** True if the last whole period reached under half its target, and this one has no check. */
function isQuotaSlipping(log: RoutineLog, today: LocalDate, weekStart: WeekStart): boolean {
  const frequency = getFrequencyOn(log.routine, today);
  const period = getPeriod(frequency, today, weekStart);
  const lastPeriod = getPeriod(frequency, addDays(period.start, -1), weekStart);
  const lastFrequency = getFrequencyOn(log.routine, lastPeriod.end);
  const isSameUnit = getPeriodUnit(lastFrequency) === getPeriodUnit(frequency);
  const lastTarget = getPeriodTarget(log, isSameUnit ? lastFrequency : frequency, lastPeriod);
  // A monthly quota asks nothing of any one week.
  const followsMonthlyQuota =
    getPeriodUnit(frequency) === 'week' &&
    listFrequencySpans(log.routine, lastPeriod).some(
      (span) => getPeriodUnit(span.frequency) === 'month',
    );
  return (
    lastPeriod.start >= log.activeRange.start &&
    !followsMonthlyQuota &&
    listCheckDates(log, period).length === 0 &&
    listCheckDates(log, lastPeriod).length < lastTarget / 2
  );
}

/** False for a routine that is not in progress, or is on a break `today`. */
export const isSlipping = memoizeByLog((log, today: LocalDate, weekStart: WeekStart): boolean => {
  if (log.goal.status !== 'active' || isCheckedOn(log, today)) return false;
  switch (getExpectation(log, today)) {
    case 'outside':
    case 'break':
      return false;
    case 'quota':
      return isQuotaSlipping(getLifetimeLog(log), today, weekStart);
    case 'check':
    case 'rest':
      return hasMissedLastDueDays(getLifetimeLog(log), today);
  }
});
