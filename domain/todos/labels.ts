import { getSeriesDate, type TodoSchedule } from './schedule';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import type { Priority } from '../records/constants';
import { describeRule, describeRuleFrequency } from '../recurrence/describe';
import { parseRule } from '../recurrence/rule';

export const PRIORITY_LABELS: Record<Priority, string> = {
  none: 'None',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

/** "Due tomorrow" or "Due in 5 days". `dueDate` must be after `today`. */
export function describeDaysUntilDue(dueDate: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  return dayCount === 1 ? 'Due tomorrow' : `Due in ${dayCount} days`;
}

/** A label short enough for a row: "Monthly", "Every Monday" or "3 days a week". */
export function summarizeRepeat(schedule: TodoSchedule): string | null {
  const { rrule } = schedule;
  const seriesDate = getSeriesDate(schedule);
  const rule = rrule && parseRule(rrule);
  if (!rule || !seriesDate) return null;

  const hasOneWeekday =
    rule.frequency === 'WEEKLY' && rule.interval === 1 && rule.byDay.length === 1;
  return hasOneWeekday ? describeRule(rrule, seriesDate) : describeRuleFrequency(rrule);
}
