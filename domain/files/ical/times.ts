import { isValidDate, type LocalDate } from '../../dates/localDate';
import { MS_PER_SECOND } from '../../dates/units';
import type { Adaptations } from '../fitText';
import {
  convertWallTime,
  getWallDate,
  inferMidnightDate,
  UTC_ZONE,
  type TimeZone,
  type WallTime,
} from '../timeZones';
import { listProperties, parseDurationSeconds, type Component } from './components';

/** A DATE or DATE-TIME value. Dates and floating times carry the device's zone. */
export type CalendarTime = { wallTime: WallTime; zone: TimeZone; isDate: boolean };

export type Zones = { device: TimeZone; findZone(tzid: string): TimeZone | null };

const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d):(\d\d)?(Z)?|T::)?$/;

/** Parses a jCal date or date-time. `zone` applies unless the value is in UTC. */
export function parseTime(value: unknown, zone: TimeZone): CalendarTime | null {
  const [, date = '', time, seconds = '00', utcMarker] = TIME_PATTERN.exec(String(value)) ?? [];
  const wallTime = Date.parse(`${date}T${time ?? '00:00'}:${seconds}Z`);
  if (!isValidDate(date) || Number.isNaN(wallTime)) return null;
  return { wallTime, zone: utcMarker ? UTC_ZONE : zone, isDate: time === undefined };
}

/** A PERIOD has a duration, in wall-clock milliseconds. */
type CalendarPeriod = CalendarTime & { duration?: number };

function parsePeriod(value: unknown, zone: TimeZone): CalendarPeriod | null {
  if (!Array.isArray(value)) return parseTime(value, zone);
  const [start, end] = value.map((part) => parseTime(part, zone));
  if (!start) return null;
  if (end) return { ...start, duration: toZone(end, start.zone) - start.wallTime };
  const seconds = parseDurationSeconds(String(value[1]));
  return seconds === null ? start : { ...start, duration: seconds * MS_PER_SECOND };
}

/** Every valid value of the property `name`. */
export function readTimes(
  component: Component,
  name: string,
  zones: Zones,
  adaptations: Adaptations,
): CalendarPeriod[] {
  return listProperties(component, name).flatMap(([, { tzid }, type, ...values]) => {
    const zone = tzid && type !== 'date' ? zones.findZone(tzid) : zones.device;
    if (!zone) adaptations.add(`Its time zone, ${tzid}, is unknown, so its times are as written.`);
    return values.flatMap((value) => {
      const period = parsePeriod(value, zone ?? zones.device);
      const isUnreadable = !period && /\d/.test(String(value));
      if (isUnreadable) adaptations.add('One of the dates given for it couldn’t be read.');
      return period ?? [];
    });
  });
}

export function toZone(time: CalendarTime, zone: TimeZone): WallTime {
  return time.isDate ? time.wallTime : convertWallTime(time.wallTime, time.zone, zone);
}

/** The date, in the calendar of the series that begins at `start`, that `time` refers to. */
export function getSeriesDate(time: CalendarTime, start: CalendarTime): LocalDate {
  if (!start.isDate) return getWallDate(toZone(time, start.zone));
  // Outlook names an all-day occurrence by its local midnight, in a zone or in UTC.
  return time.zone === UTC_ZONE ? inferMidnightDate(time.wallTime) : getWallDate(time.wallTime);
}
