import { DAYS_PER_WEEK } from '../dates/localDate';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../dates/localTime';
import { formatCount } from '../text/text';

export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

/** "40 min", "1 hour", "1 h 30 min", "2 days" or "1 week". `minuteCount` must be positive. */
export function describeDuration(minuteCount: number): string {
  if (minuteCount % MINUTES_PER_WEEK === 0)
    return formatCount(minuteCount / MINUTES_PER_WEEK, 'week');

  const days = Math.floor(minuteCount / MINUTES_PER_DAY);
  const hours = Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  const parts = [
    days > 0 && formatCount(days, 'day'),
    hours > 0 && (minutes > 0 ? `${hours} h` : formatCount(hours, 'hour')),
    minutes > 0 && `${minutes} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

export function describeReminder(minutesBefore: number): string {
  return minutesBefore === 0 ? 'At the time' : `${describeDuration(minutesBefore)} before`;
}

export function describeCountdown(minutesUntilStart: number): string {
  return minutesUntilStart === 0 ? 'Now' : `in ${describeDuration(minutesUntilStart)}`;
}
