import { addDays, addMonths, countDaysBetween, MAX_DATE, type LocalDate } from '../dates/localDate';
import type { Goal } from '../records/types';
import { formatCount } from '../text/text';

const DEFAULT_MONTH_COUNT = 3;

export type GoalDates = Pick<Goal, 'start_date' | 'deadline'>;

/** True from the day after the deadline. A passed deadline never changes the goal's status. */
export function isGoalOverdue(goal: Goal, today: LocalDate): boolean {
  return goal.status === 'active' && goal.deadline < today;
}

/** "73 days left", "Due today" or "Overdue by 7 days". */
export function describeTimeLeft(deadline: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, deadline);
  if (dayCount === 0) return 'Due today';
  const days = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0 ? `${days} left` : `Overdue by ${days}`;
}

/** A span as long as `dates` that begins on `startDate`. */
export function moveGoalDates(dates: GoalDates, startDate: LocalDate): GoalDates {
  const dayCount = Math.min(
    countDaysBetween(dates.start_date, dates.deadline),
    countDaysBetween(startDate, MAX_DATE),
  );
  return { start_date: startDate, deadline: addDays(startDate, dayCount) };
}

export function getDefaultDeadline(startDate: LocalDate): LocalDate {
  return addMonths(startDate, DEFAULT_MONTH_COUNT);
}

/** The goal's own deadline, or one a month from `today` if that has passed. */
export function suggestDeadline(goal: Goal, today: LocalDate): LocalDate {
  return goal.deadline < today ? addMonths(today, 1) : goal.deadline;
}
