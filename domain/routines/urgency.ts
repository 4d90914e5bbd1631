import { getPeriodCount } from './dueRule';
import { getExpectation } from './expectation';
import { getDayStatus } from './routineDays';
import type { RoutineLog } from './routineLog';
import { addDays, listDates, type LocalDate, type WeekStart } from '../dates/localDate';
import { formatCount } from '../text/text';

/**
 * "2 to go, 2 days left", or null unless the quota needs every remaining day of its period.
 * It never asks for more checks than there are days left.
 * Toggling today's check changes the text but never removes it, so a row keeps its height.
 */
export function describeUrgency(
  log: RoutineLog,
  today: LocalDate,
  weekStart: WeekStart,
): string | null {
  const { goal, activeRange } = log;
  if (goal.status !== 'active' || getExpectation(log, today) !== 'quota') return null;

  const { period, unit, checkCount, target } = getPeriodCount(log, today, weekStart);
  const remainingCheckCount = target - checkCount;
  const remainingDayCount = listDates({ start: today, end: period.end }).filter(
    (date) => getDayStatus(log, date, today) === 'future',
  ).length;
  if (remainingDayCount > remainingCheckCount) return null;

  // A routine that starts or ends inside the period is not held to a quota that does not fit.
  const isPartialPeriod = activeRange.start > period.start || activeRange.end < period.end;
  if (isPartialPeriod && remainingCheckCount > remainingDayCount) return null;

  if (remainingCheckCount === 0) return 'Made it just in time';
  if (remainingDayCount === 0) {
    const nextExpectation = getExpectation(log, addDays(period.end, 1));
    if (nextExpectation === 'outside' || nextExpectation === 'break')
      return `No days left this ${unit}`;
    return `A fresh start ${today === period.end ? 'tomorrow' : `next ${unit}`}`;
  }
  if (remainingCheckCount > remainingDayCount) return `Room for ${remainingDayCount} more`;
  return `${remainingCheckCount} to go, ${formatCount(remainingDayCount, 'day')} left`;
}
