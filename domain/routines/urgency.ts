import { getPeriodCount } from './dueRule';
import { getExpectation } from './expectation';
import { isCheckedOn, type RoutineLog } from './routineLog';
import {
  countDaysBetween,
  getEarliestDate,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import { formatCount } from '../text/text';

/**
 * "2 to go, 2 days left", or null unless the quota needs every remaining day of its period.
 * Toggling today's check changes the text but never removes it, so a row keeps its height.
 */
export function describeUrgency(
  log: RoutineLog,
  today: LocalDate,
  weekStart: WeekStart,
): string | null {
  const { goal, activeRange } = log;
  if (goal.status !== 'active' || getExpectation(log, today) !== 'quota') return null;

  const { period, checkCount, target } = getPeriodCount(log, today, weekStart);
  const lastDate = getEarliestDate(period.end, activeRange.end);
  const remainingCheckCount = target - checkCount;
  const remainingDayCount = countDaysBetween(today, lastDate) + (isCheckedOn(log, today) ? 0 : 1);
  if (remainingDayCount > remainingCheckCount) return null;

  // A routine that starts or ends inside the period is not held to a quota that does not fit.
  const isPartialPeriod = activeRange.start > period.start || activeRange.end < period.end;
  if (isPartialPeriod && remainingCheckCount > remainingDayCount) return null;

  if (remainingCheckCount === 0) return 'Made it just in time';
  if (remainingDayCount === 0) return 'A fresh start tomorrow';
  return `${remainingCheckCount} to go, ${formatCount(remainingDayCount, 'day')} left`;
}
