import ICAL from 'ical.js';

import { addDays, MAX_DATE, MIN_DATE, type LocalDate } from '../../dates/localDate';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../dates/units';
import { MAX_LOCATION_LENGTH } from '../../records/constants';
import type { CalendarEvent } from '../../records/types';
import type { Rule } from '../../recurrence/rule';
import { adaptRule, applySkip } from '../adaptRule';
import { fitTitleAndNote, shortenText, type Adaptations } from '../fitText';
import { getMinuteOfDay, getWallDate, inferMidnightDate, UTC_ZONE } from '../timeZones';
import { getText, listProperties, parseDurationSeconds, type Component } from './components';
import { readReminders } from './reminders';
import {
  getSeriesDate,
  parseTime,
  readTimes,
  toZone,
  type CalendarTime,
  type Zones,
} from './times';

/** One VEVENT, with its times still in the zone that the file gives. */
export type SourceEvent = {
  start: CalendarTime;
  /** Wall-clock milliseconds in the zone of `start`. */
  duration: number;
  details: Pick<CalendarEvent, 'title' | 'note' | 'location' | 'remind_min' | 'second_remind_min'>;
};

const MAX_DURATION_MS = Date.parse(MAX_DATE) - Date.parse(MIN_DATE);

export function isValidDuration(duration: number): boolean {
  return Math.abs(duration) <= MAX_DURATION_MS;
}

export function isCancelled(component: Component): boolean {
  return getText(component, 'status')?.toUpperCase() === 'CANCELLED';
}

/** Returns null without valid dates. An override with no title takes its texts from `series`. */
export function readEvent(
  component: Component,
  zones: Zones,
  adaptations: Adaptations,
  series?: Component,
): SourceEvent | null {
  // Outlook can write an all-day event as midnight to midnight in a time zone.
  const isMarkedAllDay = getText(component, 'x-microsoft-cdo-alldayevent') === 'TRUE';
  const readTime = (name: string) => {
    const [time] = readTimes(component, name, zones, adaptations);
    if (!time || !isMarkedAllDay) return time;
    return parseTime(getSeriesDate(time, { ...time, isDate: true }), zones.device);
  };

  const start = readTime('dtstart') ?? readTime('recurrence-id');
  if (!start) return null;
  const end = readTime('dtend');
  const duration = end
    ? toZone(end, start.zone) - start.wallTime
    : (parseDurationSeconds(getText(component, 'duration') ?? 'PT0S') ?? 0) * MS_PER_SECOND;
  if (!isValidDuration(duration)) return null;

  const defaults = getText(component, 'summary') === undefined ? series : undefined;
  const readText = (name: string) =>
    getText(component, name) ?? (defaults && getText(defaults, name)) ?? '';
  const fullLocation = readText('location')
    .trim()
    .replace(/\s*\n\s*/g, ', ');
  const location = shortenText(fullLocation, MAX_LOCATION_LENGTH);
  const paragraphs = [readText('description'), readText('url')];
  if (location !== fullLocation) {
    adaptations.add('The place was too long, so all of it is in the note.');
    paragraphs.unshift(fullLocation);
  }

  const localStart = toZone(start, zones.device);
  const interval = { start: localStart, end: localStart + duration, isAllDay: start.isDate };
  const details = {
    ...fitTitleAndNote(readText('summary'), paragraphs, adaptations),
    location: location || null,
    ...readReminders(component, interval, zones, adaptations),
  };
  return { start, duration, details };
}

/** The last date on which an occurrence can begin at or before `until`. */
export function getLastDate(until: CalendarTime, start: CalendarTime): LocalDate {
  if (until.isDate) return getWallDate(until.wallTime);
  if (!start.isDate) {
    return getWallDate(toZone(until, start.zone) - getMinuteOfDay(start.wallTime) * MS_PER_MINUTE);
  }
  // An all-day series ends in UTC at either the first or the last second of a local day.
  const nextSecond = until.wallTime + MS_PER_SECOND;
  return until.zone === UTC_ZONE && nextSecond % MS_PER_MINUTE === 0
    ? addDays(inferMidnightDate(nextSecond), -1)
    : getSeriesDate(until, start);
}

/** The first RRULE of `component`, with UNTIL as a date in the zone of `start`. */
export function readRule(
  component: Component,
  start: CalendarTime,
  adaptations: Adaptations,
): Rule | null {
  const [property, ...otherRules] = listProperties(component, 'rrule');
  if (!property) return null;

  const { until: rawUntil, rscale, skip, ...parts } = property[3] as Record<string, unknown>;
  const isGregorian = rscale === undefined || rscale === 'GREGORIAN';
  const rule =
    isGregorian &&
    !component.hasProperty('exrule') &&
    adaptRule(ICAL.Recur.fromData(parts).toString(), adaptations);
  if (!rule) {
    adaptations.add('Waylight can’t follow its repeat, so only its first date comes in.');
    return null;
  }

  if (otherRules.length > 0) adaptations.add('It had several repeats; the first is kept.');
  const until = parseTime(rawUntil, start.zone);
  return {
    ...applySkip(rule, skip, getWallDate(start.wallTime), adaptations),
    until: until && getLastDate(until, start),
  };
}
