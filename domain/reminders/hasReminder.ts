import type { Row } from '../records/types';

export function hasReminder(row: Row): boolean {
  if ('second_remind_min' in row && row.second_remind_min !== null) return true;
  if ('remind_min' in row) return row.remind_min !== null;
  if ('reminder_time' in row) return row.reminder_time !== null;
  return 'review_time' in row && row.review_time !== null;
}
