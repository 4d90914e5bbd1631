import type { AmountProgress } from './amountProgress';
import { getForecastDate } from './forecast';
import {
  addDays,
  countDaysBetween,
  getEarliestDate,
  getLatestDate,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import type { Goal } from '../records/types';

/** An amount at the end of `date`. */
export type AmountPoint = { date: LocalDate; amount: number };

export type AmountSeries = {
  range: DateRange;
  /** From the day before `range` to `current`. */
  recorded: AmountPoint[];
  /** Today, or the day of the goal's completion. */
  current: AmountPoint;
  /** The straight line from the start to the deadline, as far as `range` goes. */
  planned: AmountPoint[];
  /** The straight line from `current` to the forecast date, as far as `range` goes. */
  forecast: AmountPoint[];
  /** Where the forecast, or else the planned line, reaches the target within `range`. */
  target: AmountPoint | null;
};

/** The range extends to the deadline once this share of the goal's days has passed. */
const MIN_ELAPSED_SHARE = 0.4;

function getRangeEnd(goal: Goal, start: LocalDate, currentDate: LocalDate): LocalDate {
  if (goal.status !== 'active' || currentDate >= goal.deadline) return currentDate;
  const elapsedDayCount = countDaysBetween(start, currentDate) + 1;
  const totalDayCount = countDaysBetween(start, goal.deadline) + 1;
  if (elapsedDayCount / totalDayCount >= MIN_ELAPSED_SHARE) return goal.deadline;
  return addDays(currentDate, Math.ceil(elapsedDayCount / 2));
}

function clipLine(from: AmountPoint, to: AmountPoint, endDate: LocalDate): AmountPoint[] {
  if (from.date >= endDate) return [];
  if (to.date <= endDate) return [from, to];
  const share = countDaysBetween(from.date, endDate) / countDaysBetween(from.date, to.date);
  return [from, { date: endDate, amount: from.amount + (to.amount - from.amount) * share }];
}

/** History items before the goal's start or after `current` are plotted on those days. */
export function buildAmountSeries(
  goal: Goal,
  progress: AmountProgress,
  today: LocalDate,
): AmountSeries {
  const current = { date: goal.completed_on ?? today, amount: progress.amount };
  const start = getEarliestDate(goal.start_date, current.date);
  const end = getRangeEnd(goal, start, current.date);

  const amountsByDate = new Map([[addDays(start, -1), goal.start_amount]]);
  for (const { date, goalAmount } of progress.history) {
    amountsByDate.set(getEarliestDate(getLatestDate(date, start), current.date), goalAmount);
  }
  amountsByDate.set(current.date, current.amount);

  const plannedStart = { date: addDays(goal.start_date, -1), amount: goal.start_amount };
  const plannedEnd = { date: goal.deadline, amount: progress.targetAmount };
  const forecastDate = getForecastDate(goal, progress, today);
  const forecastEnd = forecastDate === null ? null : { ...plannedEnd, date: forecastDate };

  return {
    range: { start, end },
    recorded: Array.from(amountsByDate, ([date, amount]) => ({ date, amount })),
    current,
    planned: clipLine(plannedStart, plannedEnd, end),
    forecast: forecastEnd ? clipLine(current, forecastEnd, end) : [],
    target: [forecastEnd, plannedEnd].find((point) => point && point.date <= end) ?? null,
  };
}
