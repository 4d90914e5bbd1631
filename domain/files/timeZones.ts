import { memoize } from './memoize';
import { DAYS_PER_WEEK, fromEpochDay, type LocalDate } from '../dates/localDate';
import { MS_PER_DAY, MS_PER_MINUTE } from '../dates/units';

/** A wall-clock date and time, encoded as the epoch milliseconds that it would have in UTC. */
export type WallTime = number;

/** Returns the zone's UTC offset, in milliseconds, at the instant `epochMs`. */
export type TimeZone = (epochMs: number) => number;

const MS_PER_WEEK = DAYS_PER_WEEK * MS_PER_DAY;

/** Adding this to a UTC instant reaches the local date for offsets from -10 to +13 hours. */
const MIDNIGHT_TOLERANCE_MS = 13 * 3_600_000;

export const UTC_ZONE: TimeZone = () => 0;

function readOffset(format: Intl.DateTimeFormat, epochMs: number): number {
  const parts = format.formatToParts(epochMs);
  const getPart = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  const [year, month, day] = [getPart('year'), getPart('month'), getPart('day')];
  return Date.UTC(year, month - 1, day, getPart('hour') % 24, getPart('minute')) - epochMs;
}

function createNamedZone(name: string): TimeZone | null {
  let format: Intl.DateTimeFormat;
  try {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone: name,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  } catch {
    return null;
  }

  // Intl is slow, so it is called once a week, and by the minute only in the week of a transition.
  const getWeekOffset = memoize((epochWeek: number) => readOffset(format, epochWeek * MS_PER_WEEK));
  const getMinuteOffset = memoize((epochMinute: number) =>
    readOffset(format, epochMinute * MS_PER_MINUTE),
  );
  return (epochMs) => {
    const epochWeek = Math.floor(epochMs / MS_PER_WEEK);
    const offset = getWeekOffset(epochWeek);
    if (offset === getWeekOffset(epochWeek + 1)) return offset;
    return getMinuteOffset(Math.floor(epochMs / MS_PER_MINUTE));
  };
}

/** Returns null if the platform does not support the name. Equal names give the same reference. */
export const findNamedZone = memoize(createNamedZone);

/** A device can be set to a bare offset that has no IANA name; `Date` still reports that offset. */
export function getDeviceZone(name: string): TimeZone {
  return (
    findNamedZone(name) ?? ((epochMs) => -new Date(epochMs).getTimezoneOffset() * MS_PER_MINUTE)
  );
}

export function toWallTime(epochMs: number, zone: TimeZone): WallTime {
  return epochMs + zone(epochMs);
}

/** As in RFC 5545, a repeated or skipped wall time takes the offset before the transition. */
export function toEpochMs(wallTime: WallTime, zone: TimeZone): number {
  const offsetBefore = zone(wallTime - MS_PER_DAY);
  const offsets = [offsetBefore, zone(wallTime + MS_PER_DAY)];
  return wallTime - (offsets.find((offset) => zone(wallTime - offset) === offset) ?? offsetBefore);
}

export function convertWallTime(wallTime: WallTime, from: TimeZone, to: TimeZone): WallTime {
  return from === to ? wallTime : toWallTime(toEpochMs(wallTime, from), to);
}

export function getEpochDay(wallTime: WallTime): number {
  return Math.floor(wallTime / MS_PER_DAY);
}

export function getWallDate(wallTime: WallTime): LocalDate {
  return fromEpochDay(getEpochDay(wallTime));
}

export function getMinuteOfDay(wallTime: WallTime): number {
  return Math.floor((wallTime - getEpochDay(wallTime) * MS_PER_DAY) / MS_PER_MINUTE);
}

/** The date that begins at `epochMs`, a local midnight in a zone that the file does not name. */
export function inferMidnightDate(epochMs: number): LocalDate {
  return getWallDate(epochMs + MIDNIGHT_TOLERANCE_MS);
}
