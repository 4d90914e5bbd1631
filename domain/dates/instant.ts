import { buildDate, type LocalDate } from './localDate';
import { buildTime, type LocalTime } from './localTime';
import { MS_PER_MINUTE } from './units';

/** A UTC timestamp in `Date.prototype.toISOString` format. String order is chronological order. */
export type Instant = string;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return toInstant(Date.parse(instant) + minuteCount * MS_PER_MINUTE);
}

/** The calendar date of `instant` in the runtime's time zone. */
export function toLocalDate(instant: Instant): LocalDate {
  const value = new Date(instant);
  return buildDate(value.getFullYear(), value.getMonth() + 1, value.getDate());
}

/** The wall-clock time of `instant` in the runtime's time zone. */
export function toLocalTime(instant: Instant): LocalTime {
  const value = new Date(instant);
  return buildTime(value.getHours(), value.getMinutes());
}

/**
 * Resolves a floating date and time in the runtime's time zone. A time skipped by a daylight
 * saving transition moves forward, and a repeated time resolves to its first occurrence.
 */
export function resolveInstant(date: LocalDate, time: LocalTime): Instant {
  return new Date(`${date}T${time}:00`).toISOString();
}
