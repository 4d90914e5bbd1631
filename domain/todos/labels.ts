import type { TodoSchedule } from './schedule';
import type { Priority } from '../records/constants';
import { describeRule, FREQUENCY_UNITS } from '../recurrence/describe';
import { parseRule, type Frequency } from '../recurrence/rule';

export const PRIORITY_LABELS: Record<Priority, string> = {
  none: 'None',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

const FREQUENCY_LABELS: Record<Frequency, string> = {
  DAILY: 'Daily',
  WEEKLY: 'Weekly',
  MONTHLY: 'Monthly',
  YEARLY: 'Yearly',
};

/** A label short enough for a row: "Monthly", "Every Monday" or "Every 2 weeks". */
export function summarizeRepeat({ rrule, due_date }: TodoSchedule): string | null {
  const rule = rrule && parseRule(rrule);
  if (!rule || !due_date) return null;
  if (rule.interval > 1) return `Every ${rule.interval} ${FREQUENCY_UNITS[rule.frequency]}s`;
  if (rule.frequency !== 'WEEKLY' || rule.byDay.length === 0) {
    return FREQUENCY_LABELS[rule.frequency];
  }
  const description = describeRule(rrule, due_date);
  return description.includes(' and ') ? `${rule.byDay.length} days a week` : description;
}
