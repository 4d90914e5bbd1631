import type { DeviceOccurrence } from './dayContents';
import { toInstant, toLocalDate, toLocalTime, type Instant } from '../dates/instant';
import {
  getEarliestDate,
  getLatestDate,
  listDates,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import { END_OF_DAY, START_OF_DAY } from '../dates/localTime';
import { compareOccurrences } from '../events/occurrences';

export type DeviceCalendar = { id: string; title: string; accountName: string };

/** One instance of an event in a device calendar. The instances of a series share their `id`. */
export type DeviceEvent = {
  id: string;
  calendarId: string;
  title: string | null;
  location: string | null;
  isFree: boolean;
  isRepeating: boolean;
} & ({ isAllDay: true; dates: DateRange } | { isAllDay: false; start: Instant; end: Instant });

/** The dates from `start` up to the exclusive `end`, in the time zone that `toDate` applies. */
export function getCoveredDates(
  start: Instant,
  end: Instant,
  toDate: (instant: Instant) => LocalDate,
): DateRange {
  const lastInstant = toInstant(Date.parse(end) - 1);
  return { start: toDate(start), end: getLatestDate(toDate(start), toDate(lastInstant)) };
}

function overlapsRange({ date, lastDate }: DeviceOccurrence, range: DateRange): boolean {
  return date <= range.end && range.start <= lastDate;
}

/** A timed event has one segment for each date of `range` that it covers. */
function listSegments(event: DeviceEvent, range: DateRange) {
  if (event.isAllDay) {
    const { start, end } = event.dates;
    const times = { start_time: null, end_time: null, continuation_end_time: null };
    return [{ date: start, lastDate: end, isContinuation: false, ...times }];
  }
  const dates = getCoveredDates(event.start, event.end, toLocalDate);
  const start = getLatestDate(dates.start, range.start);
  const end = getEarliestDate(dates.end, range.end);
  return listDates({ start, end }).map((date) => {
    const isContinuation = date !== dates.start;
    const start_time = isContinuation ? START_OF_DAY : toLocalTime(event.start);
    const endTime = date === toLocalDate(event.end) ? toLocalTime(event.end) : END_OF_DAY;
    // When daylight saving ends, a later instant can have an earlier local time.
    const end_time = endTime < start_time ? start_time : endTime;
    const isMidnightEnd = date === dates.end && date !== toLocalDate(event.end);
    const continuation_end_time = isMidnightEnd ? START_OF_DAY : null;
    return { date, lastDate: date, isContinuation, start_time, end_time, continuation_end_time };
  });
}

/** The distinct occurrences within `range` of those `events` that belong to `calendars`. */
export function listDeviceOccurrences(
  events: readonly DeviceEvent[],
  calendars: readonly DeviceCalendar[],
  range: DateRange,
): DeviceOccurrence[] {
  const occurrences = new Map<string, DeviceOccurrence>();
  for (const event of events) {
    const calendar = calendars.find(({ id }) => id === event.calendarId);
    if (!calendar) continue;

    const details = { title: event.title?.trim() || 'Busy', location: event.location || null };
    const { isFree, isRepeating } = event;
    const source = { calendarTitle: calendar.title, isFree, isRepeating };
    for (const { date, lastDate, isContinuation, ...times } of listSegments(event, range)) {
      const key = ['device', calendar.id, event.id, date, times.start_time].join('/');
      occurrences.set(key, {
        key,
        date,
        lastDate,
        isContinuation,
        ...source,
        event: { ...details, ...times },
      });
    }
  }
  return [...occurrences.values()].filter((occurrence) => overlapsRange(occurrence, range));
}

/** `occurrences`, sorted, with those that overlap `range` replaced by `replacements`. */
export function replaceOccurrencesInRange(
  occurrences: readonly DeviceOccurrence[],
  range: DateRange,
  replacements: readonly DeviceOccurrence[],
): DeviceOccurrence[] {
  const outside = occurrences.filter((occurrence) => !overlapsRange(occurrence, range));
  return [...outside, ...replacements].sort(compareOccurrences);
}
