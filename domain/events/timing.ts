import type { OccurrenceSummary } from './occurrences';
import {
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toMinuteOfDay,
  type LocalTime,
} from '../dates/localTime';
import type { CalendarEvent } from '../records/types';

type EventTimes = Pick<CalendarEvent, 'start_time' | 'end_time'>;

/** The time that the reminder of an all-day event counts back from. */
export const ALL_DAY_START: LocalTime = '09:00';

export const START_OF_DAY: LocalTime = '00:00';
export const END_OF_DAY: LocalTime = '23:59';

const DEFAULT_START_MINUTE = 9 * MINUTES_PER_HOUR;
const DEFAULT_DURATION_MINUTES = MINUTES_PER_HOUR;

function getNextHourMinute(time: LocalTime): number {
  const nextHour = Math.floor(toMinuteOfDay(time) / MINUTES_PER_HOUR) + 1;
  return Math.min(nextHour * MINUTES_PER_HOUR, MINUTES_PER_DAY - MINUTES_PER_HOUR);
}

/** One hour, from the first full hour after `now`, or from 09:00 if `now` is null. */
export function getDefaultTimes(now: LocalTime | null) {
  const startMinute = now === null ? DEFAULT_START_MINUTE : getNextHourMinute(now);
  return {
    start_time: fromMinuteOfDay(startMinute),
    end_time: fromMinuteOfDay(startMinute + DEFAULT_DURATION_MINUTES),
  };
}

/** Null for an all-day event, and while the end is not after the start. */
function getDurationMinutes({ start_time, end_time }: EventTimes): number | null {
  if (start_time === null || end_time === null || end_time <= start_time) return null;
  return toMinuteOfDay(end_time) - toMinuteOfDay(start_time);
}

/** The end that keeps the duration of `times` when the start moves to `nextStart`. */
export function getFollowingEndTime(times: EventTimes, nextStart: LocalTime): LocalTime {
  const duration = getDurationMinutes(times) ?? DEFAULT_DURATION_MINUTES;
  return fromMinuteOfDay(toMinuteOfDay(nextStart) + duration);
}

/** The timed occurrences of one day that share a minute with `times`. Touching is no overlap. */
export function listOverlaps(
  { start_time, end_time }: EventTimes,
  occurrences: readonly OccurrenceSummary[],
): OccurrenceSummary[] {
  if (start_time === null || end_time === null || end_time <= start_time) return [];
  return occurrences.filter(
    ({ event }) =>
      event.start_time !== null &&
      event.end_time !== null &&
      event.start_time < end_time &&
      start_time < event.end_time,
  );
}

/**
 * Minutes until the start, by occurrence key, for today's sorted `occurrences`: 0 for those in
 * progress, and a positive number for the next to start. The others have no entry.
 */
export function getCountdowns(occurrences: readonly OccurrenceSummary[], now: LocalTime) {
  const countdowns = new Map<string, number>();
  for (const { key, event } of occurrences) {
    if (event.start_time === null || event.end_time === null || event.end_time <= now) continue;
    countdowns.set(key, Math.max(toMinuteOfDay(event.start_time) - toMinuteOfDay(now), 0));
    if (event.start_time > now) break;
  }
  return countdowns;
}
