import type { ClockTime, ScheduleParts } from './tokens';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../dates/localTime';

/** The hours that a part of the day covers. Those from 24 on are after midnight. */
type HourRange = { firstHour: number; endHour: number; defaultHour?: number };

/** `startMinute` counts from the start of the named day, so "tonight at 1" exceeds a day. */
type Timing = { startMinute: number | null; durationMinutes: number | null };

const HALF_DAY = MINUTES_PER_DAY / 2;
const MIN_WORKDAY_MINUTES = 7 * MINUTES_PER_HOUR;

const DAY_PART_HOURS: Record<string, HourRange> = {
  morning: { firstHour: 0, endHour: 12, defaultHour: 9 },
  lunchtime: { firstHour: 11, endHour: 15, defaultHour: 12 },
  afternoon: { firstHour: 12, endHour: 19, defaultHour: 14 },
  evening: { firstHour: 16, endHour: 24, defaultHour: 18 },
  night: { firstHour: 17, endHour: 29, defaultHour: 21 },
  tonight: { firstHour: 17, endHour: 29 },
};

/** The first minute from `firstMinute` on at which a clock shows `time`. */
function findMinuteFrom(firstMinute: number, time: ClockTime): number {
  const cycle = time.isTwelveHour ? HALF_DAY : MINUTES_PER_DAY;
  return firstMinute + ((time.minuteOfDay - firstMinute + 2 * MINUTES_PER_DAY) % cycle);
}

function countRangeMinutes(startMinute: number, endTime: ClockTime): number {
  return findMinuteFrom(startMinute + 1, endTime) - startMinute;
}

/**
 * A twelve-hour time is between 08:00 and 19:59, unless the title says otherwise. A range as long as
 * a working day, such as "6-2", starts between 05:00 and 16:59.
 */
function inferFirstHour(text: string, time: ClockTime, endTime?: ClockTime): number {
  if (/\b(?:breakfast|wake|get up|morning|sunrise|early shift)\b/.test(text)) return 3;
  if (/^nights\b|\b(?:dinner|supper|drinks|pub|evening|night|bedtime|to bed)\b/.test(text))
    return 12;
  const isWorkday = endTime && countRangeMinutes(time.minuteOfDay, endTime) >= MIN_WORKDAY_MINUTES;
  return isWorkday && !/\b(?:late|party)\b/.test(text) ? 5 : 8;
}

function findStartMinute(
  parts: ScheduleParts,
  text: string,
  is24HourClock: boolean,
): number | null {
  const { time, endTime, dayPart = '' } = parts;
  const hours = DAY_PART_HOURS[dayPart];
  if (!time) return hours?.defaultHour ? hours.defaultHour * MINUTES_PER_HOUR : null;
  if (hours) return findMinuteFrom(hours.firstHour * MINUTES_PER_HOUR, time);

  // In "7:00-15:00", the end shows which clock the start uses.
  if (!time.isTwelveHour || is24HourClock || endTime?.isTwelveHour === false)
    return time.minuteOfDay;
  return findMinuteFrom(inferFirstHour(text, time, endTime) * MINUTES_PER_HOUR, time);
}

/** Returns null if `parts` contradict each other, as in "tomorrow morning at 8pm". */
export function resolveTime(
  parts: ScheduleParts,
  text: string,
  is24HourClock = false,
): Timing | null {
  const { time, endTime, dayPart = '', durationMinutes = null } = parts;
  const startMinute = findStartMinute(parts, text, is24HourClock);
  const endHour = DAY_PART_HOURS[dayPart]?.endHour ?? Infinity;
  if (startMinute !== null && startMinute > endHour * MINUTES_PER_HOUR) return null;
  if (durationMinutes === 0 || (durationMinutes ?? 0) > MINUTES_PER_DAY) return null;
  if (!endTime) return { startMinute, durationMinutes };

  if (!time || startMinute === null || durationMinutes !== null) return null;
  return { startMinute, durationMinutes: countRangeMinutes(startMinute, endTime) };
}
