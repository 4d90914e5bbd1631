import type { EventTimes, OccurrenceSummary } from './occurrences';
import {
  END_OF_DAY,
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toMinuteOfDay,
  type LocalTime,
} from '../dates/localTime';

type DayTimes = Pick<EventTimes, 'start_time' | 'end_time'>;

/** The time that the reminder of an all-day event counts back from. */
export const ALL_DAY_START: LocalTime = '09:00';

const DEFAULT_START_MINUTE = 9 * MINUTES_PER_HOUR;
const DEFAULT_DURATION_MINUTES = MINUTES_PER_HOUR;

/** An end before the start that implies a longer duration is taken for an unfinished edit. */
const MAX_OVERNIGHT_MINUTES = 16 * MINUTES_PER_HOUR;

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

/** An `end` that is not after `start` is on the next day, and `END_OF_DAY` counts as midnight. */
export function countMinutesUntil(start: LocalTime, end: LocalTime): number {
  const endMinute = end === END_OF_DAY ? MINUTES_PER_DAY : toMinuteOfDay(end);
  const difference = endMinute - toMinuteOfDay(start);
  return difference > 0 ? difference : difference + MINUTES_PER_DAY;
}

/** The inverse of `countMinutesUntil`. It wraps at midnight. */
export function addMinutesToTime(start: LocalTime, minuteCount: number): LocalTime {
  return fromMinuteOfDay((toMinuteOfDay(start) + minuteCount) % MINUTES_PER_DAY);
}

function getDurationMinutes({ start_time, end_time }: DayTimes): number {
  if (start_time === null || end_time === null) return DEFAULT_DURATION_MINUTES;
  const duration = countMinutesUntil(start_time, end_time);
  const isPlausible = end_time > start_time || duration <= MAX_OVERNIGHT_MINUTES;
  return isPlausible ? duration : DEFAULT_DURATION_MINUTES;
}

/** The end that keeps the duration of `times` from `nextStart`. It may be past midnight. */
export function getFollowingEndTime(times: DayTimes, nextStart: LocalTime): LocalTime {
  return addMinutesToTime(nextStart, getDurationMinutes(times));
}

/** The timed occurrences of one day that share a minute with `times`. Touching is no overlap. */
export function listOverlaps(
  { start_time, end_time }: DayTimes,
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
