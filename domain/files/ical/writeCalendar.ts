import ICAL from 'ical.js';

import { groupBy } from '../../collections';
import { addDays, getEarliestDate, MAX_DATE, type LocalDate } from '../../dates/localDate';
import type { LocalTime } from '../../dates/localTime';
import { listReminderMinutes } from '../../events/eventFields';
import { flattenEvents } from '../../events/flatten';
import type { VisionColor } from '../../records/constants';
import type { CalendarEvent, Goal } from '../../records/types';
import { isPatternDate } from '../../recurrence/anchor';
import { listOccurrenceDates } from '../../recurrence/expand';
import { getRuleEnd, setRuleEnd } from '../../recurrence/rule';
import { compareStrings } from '../../text/text';
import { getVisionColor } from '../../visions/visionColor';
import { mapItems, type Task } from '../task';
import type { RawProperty } from './components';
import { ALL_DAY_ANCHOR_MINUTES } from './reminders';

const HEADER = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  'PRODID:-//Waylight//EN',
  'X-WR-CALNAME:Waylight',
];

/** The COLOR property of RFC 7986 takes a CSS color name. */
const CSS_COLOR_NAMES: Record<VisionColor, string> = {
  gold: 'gold',
  violet: 'mediumpurple',
  rose: 'hotpink',
  teal: 'turquoise',
  sky: 'cornflowerblue',
  ember: 'coral',
};

/** Times are written as floating, which is how they are stored. */
function buildTimeProperty(name: string, date: LocalDate, time: LocalTime | null): RawProperty {
  return time === null ? [name, {}, 'date', date] : [name, {}, 'date-time', `${date}T${time}:00`];
}

function buildTextProperties(texts: Record<string, string | null>): RawProperty[] {
  return Object.entries(texts).flatMap(([name, text]): RawProperty[] =>
    text ? [[name, {}, 'text', text.replace(/\r\n?/g, '\n')]] : [],
  );
}

/** ical.js does not know COLOR, and would add a VALUE parameter for any other value type. */
function buildColorProperties({ color }: CalendarEvent): RawProperty[] {
  return color ? [['color', {}, 'unknown', CSS_COLOR_NAMES[getVisionColor({ color })]]] : [];
}

function buildRuleProperty(rrule: string, isAllDay: boolean): RawProperty {
  // UNTIL must have the same value type as DTSTART.
  const text = rrule.replace(/(UNTIL=\d{8})[^;]*/, isAllDay ? '$1' : '$1T235959');
  return ['rrule', {}, 'recur', ICAL.Recur.fromString(text).toJSON()];
}

function buildAlarm({ all_day, title }: CalendarEvent, leadMinutes: number) {
  const offsetMinutes = (all_day ? ALL_DAY_ANCHOR_MINUTES : 0) - leadMinutes;
  const trigger = [
    'trigger',
    {},
    'duration',
    ICAL.Duration.fromSeconds(offsetMinutes * 60).toString(),
  ];
  return [
    'valarm',
    [...buildTextProperties({ action: 'DISPLAY', description: title }), trigger],
    [],
  ];
}

function writeEvent(
  event: CalendarEvent,
  goals: readonly Goal[],
  recurrenceProperties: RawProperty[],
): string {
  const stamp = `${event.updated_at.slice(0, 19)}Z`;
  const lastDate = getEarliestDate(event.end_date ?? event.date, addDays(MAX_DATE, -1));
  const endDate = event.all_day || event.continuation_end_time ? addDays(lastDate, 1) : event.date;
  const properties = [
    ['uid', {}, 'text', event.series_id ?? event.id],
    ['dtstamp', {}, 'date-time', stamp],
    buildTimeProperty('dtstart', event.date, event.start_time),
    buildTimeProperty('dtend', endDate, event.continuation_end_time ?? event.end_time),
    ...buildTextProperties({
      summary: event.title,
      description: event.note,
      location: event.location,
      categories: goals.find(({ id }) => id === event.goal_id)?.title ?? null,
    }),
    ...buildColorProperties(event),
    ...recurrenceProperties,
  ];
  const alarms = listReminderMinutes(event).map((minutes) => buildAlarm(event, minutes));
  return new ICAL.Component(['vevent', properties, alarms]).toString();
}

/** RFC 5545 leaves it to the reader whether such a start is an occurrence, and whether it counts. */
function startsOffPattern({ rrule, date }: CalendarEvent): boolean {
  return rrule !== null && !isPatternDate(rrule, date, date);
}

function replaceAmbiguousCount(event: CalendarEvent): CalendarEvent {
  const { rrule, date } = event;
  if (rrule === null || getRuleEnd(rrule).count === null || !startsOffPattern(event)) return event;
  const until = listOccurrenceDates(rrule, date, { start: date, end: MAX_DATE }).at(-1) ?? date;
  return { ...event, rrule: setRuleEnd(rrule, { until, count: null }) };
}

/** Each part of a series is exported as a series of its own, since few readers support RANGE. */
export function listExportedRows(events: readonly CalendarEvent[]): CalendarEvent[] {
  return flattenEvents(events).flat().map(replaceAmbiguousCount);
}

function writeSeries(
  event: CalendarEvent,
  exceptions: readonly CalendarEvent[],
  goals: readonly Goal[],
): string[] {
  if (event.rrule === null) return [writeEvent(event, goals, [])];

  const overrides = exceptions.filter(({ cancelled }) => !cancelled);
  const buildReference = (name: string, exception: CalendarEvent) =>
    buildTimeProperty(name, exception.original_date ?? exception.date, event.start_time);
  const exclusions = exceptions
    .filter(({ cancelled }) => cancelled)
    .map((exception) => buildReference('exdate', exception));
  const inclusions = startsOffPattern(event)
    ? [buildTimeProperty('rdate', event.date, event.start_time)]
    : [];
  return [
    writeEvent(event, goals, [
      buildRuleProperty(event.rrule, event.all_day),
      ...inclusions,
      ...exclusions,
    ]),
    ...overrides.map((exception) =>
      writeEvent(exception, goals, [buildReference('recurrence-id', exception)]),
    ),
  ];
}

export function* writeCalendar(
  events: readonly CalendarEvent[],
  goals: readonly Goal[],
): Task<string> {
  const sorted = listExportedRows(events).sort((left, right) =>
    compareStrings(left.date, right.date),
  );
  const bySeries = groupBy(sorted, (event) => event.series_id);
  const roots = (bySeries.get(null) ?? []).filter(({ cancelled }) => !cancelled);
  const blocks = yield* mapItems(roots, (event) =>
    writeSeries(event, bySeries.get(event.id) ?? [], goals),
  );
  return [...HEADER, ...blocks.flat(), 'END:VCALENDAR', ''].join('\r\n');
}
