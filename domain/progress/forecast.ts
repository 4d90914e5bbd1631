import type { AmountProgress } from './amountProgress';
import { toHundredths } from '../amounts/amounts';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getLatestDate,
  MAX_DATE,
  type LocalDate,
} from '../dates/localDate';
import type { Goal } from '../records/types';

const MIN_FORECAST_DAY_COUNT = 7;

/**
 * The day on which the target is reached at the mean rate from the goal's start to `today`. Null in
 * the first six days, without movement towards the target, and once it is reached.
 */
export function getForecastDate(
  goal: Goal,
  { coveredAmount, remainingAmount }: AmountProgress,
  today: LocalDate,
): LocalDate | null {
  const elapsedDayCount = countDaysBetween(goal.start_date, today) + 1;
  if (goal.status !== 'active' || elapsedDayCount < MIN_FORECAST_DAY_COUNT) return null;
  if (coveredAmount <= 0 || remainingAmount === 0) return null;

  const dayCount = Math.ceil(
    (elapsedDayCount * toHundredths(remainingAmount)) / toHundredths(coveredAmount),
  );
  return addDays(today, Math.min(dayCount, countDaysBetween(today, MAX_DATE)));
}

/** In hundredths: whole units from 10, tenths from 1, and hundredths below that. */
function getRoundingStep(hundredths: number): number {
  if (hundredths >= toHundredths(10)) return toHundredths(1);
  return toHundredths(hundredths >= toHundredths(1) ? 0.1 : 0.01);
}

/**
 * The amount a week, from `today` on, that reaches the target by the deadline, rounded up. Null if
 * at most a week is left.
 */
export function getRequiredWeeklyAmount(
  goal: Goal,
  { remainingAmount }: AmountProgress,
  today: LocalDate,
): number | null {
  const dayCount = countDaysBetween(getLatestDate(today, goal.start_date), goal.deadline) + 1;
  if (dayCount <= DAYS_PER_WEEK) return null;

  const hundredths = (toHundredths(remainingAmount) * DAYS_PER_WEEK) / dayCount;
  const step = getRoundingStep(hundredths);
  return (Math.ceil(hundredths / step) * step) / toHundredths(1);
}
