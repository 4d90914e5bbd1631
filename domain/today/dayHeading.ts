import { countDaysBetween, type LocalDate } from '../dates/localDate';
import type { LocalTime } from '../dates/localTime';

function getGreeting(time: LocalTime): string {
  if (time < '04:00' || time >= '18:00') return 'Good evening';
  return time < '12:00' ? 'Good morning' : 'Good afternoon';
}

/** The heading of the Today tab: a greeting for today, and the direction for any other date. */
export function getDayHeading(date: LocalDate, today: LocalDate, time: LocalTime): string {
  const offset = countDaysBetween(today, date);
  if (offset === 0) return getGreeting(time);
  if (offset === -1) return 'Yesterday';
  if (offset === 1) return 'Tomorrow';
  return offset < 0 ? 'Looking back' : 'Looking ahead';
}
