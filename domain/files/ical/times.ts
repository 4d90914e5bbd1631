import ICAL from 'ical.js';

import { isValidDate, type LocalDate } from '../../dates/localDate';
import { MS_PER_DAY, MS_PER_SECOND } from '../../dates/units';
import type { Adaptations } from '../fitText';
import { memoize } from '../memoize';
import {
  convertWallTime,
  findNamedZone,
  getDeviceZone,
  getEpochDay,
  getWallDate,
  inferMidnightDate,
  UTC_ZONE,
  type TimeZone,
  type WallTime,
} from '../timeZones';
import { getText, listProperties, type Component } from './components';

/** A DATE or DATE-TIME value. Dates and floating times carry the device's zone. */
export type CalendarTime = { wallTime: WallTime; zone: TimeZone; isDate: boolean };

export type Zones = { device: TimeZone; findZone(tzid: string): TimeZone | null };

const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d):(\d\d)?(Z)?|T::)?$/;

/** ical.js expands a VTIMEZONE up to the year that it is asked for. */
const LATEST_LOOKUP_MS = Date.UTC(2100, 0);

/** Any other rule could make ical.js compute millions of transitions. */
function hasYearlyRules(definition: Component): boolean {
  return definition
    .getAllSubcomponents()
    .flatMap((observance) => observance.getAllProperties('rrule'))
    .map((property) => property.toICALString())
    .every((rule) => rule.includes('FREQ=YEARLY') && !/BY(HOUR|MINUTE|SECOND)=\d+,/.test(rule));
}

function createDefinedZone(definition: Component): TimeZone | null {
  const timezone = new ICAL.Timezone(definition);
  const getWallOffset = (wallTime: WallTime) => {
    const time = ICAL.Time.fromJSDate(new Date(Math.min(wallTime, LATEST_LOOKUP_MS)), true);
    return timezone.utcOffset(time) * MS_PER_SECOND;
  };
  try {
    if (!hasYearlyRules(definition)) return null;
    getWallOffset(LATEST_LOOKUP_MS);
  } catch {
    return null;
  }

  const getDayOffset = memoize((epochDay: number) => getWallOffset(epochDay * MS_PER_DAY));
  return (epochMs) => {
    const offset = getDayOffset(getEpochDay(epochMs) - 1);
    const nextOffset = getDayOffset(getEpochDay(epochMs) + 2);
    // ical.js places a transition at the earlier of its two wall times.
    return offset === nextOffset ? offset : getWallOffset(epochMs + Math.min(offset, nextOffset));
  };
}

/** The platform's rules win for an IANA name, because files often define only the current ones. */
export function createZones(definitions: readonly Component[], deviceZoneName: string): Zones {
  const findZone = memoize((tzid: string) => {
    const definition = definitions.find((candidate) => getText(candidate, 'tzid') === tzid);
    const namedZone = tzid.includes('/') || !definition ? findNamedZone(tzid) : null;
    return namedZone ?? (definition ? createDefinedZone(definition) : null);
  });
  return { device: getDeviceZone(deviceZoneName), findZone };
}

/** Parses a jCal date or date-time. `zone` applies unless the value is in UTC. */
export function parseTime(value: unknown, zone: TimeZone): CalendarTime | null {
  const [, date = '', time, seconds = '00', utcMarker] = TIME_PATTERN.exec(String(value)) ?? [];
  const wallTime = Date.parse(`${date}T${time ?? '00:00'}:${seconds}Z`);
  if (!isValidDate(date) || Number.isNaN(wallTime)) return null;
  return { wallTime, zone: utcMarker ? UTC_ZONE : zone, isDate: time === undefined };
}

/** Every valid value of the property `name`. A PERIOD gives its start. */
export function readTimes(
  component: Component,
  name: string,
  zones: Zones,
  adaptations: Adaptations,
): CalendarTime[] {
  return listProperties(component, name).flatMap(([, { tzid }, type, ...values]) => {
    const zone = tzid && type !== 'date' ? zones.findZone(tzid) : zones.device;
    if (!zone) adaptations.add(`Its time zone, ${tzid}, is unknown, so its times are as written.`);
    return values.flatMap(
      (value) => parseTime(Array.isArray(value) ? value[0] : value, zone ?? zones.device) ?? [],
    );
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
