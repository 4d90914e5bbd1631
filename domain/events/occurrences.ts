import {
  addDays,
  getEarliestDate,
  getLatestDate,
  listDates,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import type { Id } from '../records/ids';
import type { CalendarEvent } from '../records/types';
import { findNextOccurrenceDate, listOccurrenceDates } from '../recurrence/expand';
import { omitRedundantExceptions } from '../search/matching';
import { compareStrings } from '../text/text';

/** One appearance of an event on the calendar. */
export type Occurrence = {
  /** Unique, and unchanged when an exception replaces the occurrence. */
  key: string;
  /** The row that holds the details: a single event, a series, or an exception. */
  event: CalendarEvent;
  date: LocalDate;
  /** Equals `date` unless the event spans days. */
  lastDate: LocalDate;
};

/** Bounds the work for a series whose long occurrences overlap each other. */
const MAX_LOOKBACK_DAYS = 366;

function getSeriesKey(seriesId: Id, originalDate: LocalDate | null): string {
  return `${seriesId}/${originalDate}`;
}

/** The number of days from the first date of `event` to its last. */
export function countExtraDays({ date, end_date }: Pick<CalendarEvent, 'date' | 'end_date'>) {
  return end_date === null ? 0 : toEpochDay(end_date) - toEpochDay(date);
}

/** How long before a date an occurrence that covers it can start. */
function countLookbackDays(series: CalendarEvent): number {
  return Math.min(countExtraDays(series), MAX_LOOKBACK_DAYS);
}

export function createOccurrence(event: CalendarEvent, date = event.date): Occurrence {
  const lastDate = event.end_date === null ? date : addDays(date, countExtraDays(event));
  if (event.series_id !== null) {
    return { key: getSeriesKey(event.series_id, event.original_date), event, date, lastDate };
  }
  const key = event.rrule === null ? event.id : getSeriesKey(event.id, date);
  return { key, event, date, lastDate };
}

/** Chronological, with all-day events first on their date. */
export function compareOccurrences(left: Occurrence, right: Occurrence): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.event.start_time ?? '', right.event.start_time ?? '') ||
    compareStrings(right.lastDate, left.lastDate) ||
    compareStrings(left.event.title, right.event.title) ||
    compareStrings(left.key, right.key)
  );
}

/** The keys of the occurrences that the exceptions among `events` replace or cancel. */
export function collectReplacedKeys(events: readonly CalendarEvent[]): Set<string> {
  return new Set(
    events.flatMap(({ series_id, original_date }) =>
      series_id === null ? [] : getSeriesKey(series_id, original_date),
    ),
  );
}

/** The sorted occurrences that touch `range`. `events` must hold each series' exceptions. */
export function listOccurrences(events: readonly CalendarEvent[], range: DateRange): Occurrence[] {
  const replacedKeys = collectReplacedKeys(events);

  function expandEvent(event: CalendarEvent): Occurrence[] {
    if (event.cancelled || event.date > range.end) return [];
    if (event.rrule === null || event.series_id !== null) {
      return (event.end_date ?? event.date) < range.start ? [] : [createOccurrence(event)];
    }
    const start = addDays(range.start, -countLookbackDays(event));
    return listOccurrenceDates(event.rrule, event.date, { start, end: range.end })
      .map((date) => createOccurrence(event, date))
      .filter(({ key }) => !replacedKeys.has(key));
  }

  return events.flatMap(expandEvent).sort(compareOccurrences);
}

/** Lists each occurrence under every date of `range` that it covers, in the given order. */
export function groupOccurrencesByDate(
  occurrences: readonly Occurrence[],
  range: DateRange,
): Map<LocalDate, Occurrence[]> {
  const groups = new Map(listDates(range).map((date): [LocalDate, Occurrence[]] => [date, []]));
  for (const occurrence of occurrences) {
    const start = getLatestDate(occurrence.date, range.start);
    const end = getEarliestDate(occurrence.lastDate, range.end);
    const dates = start === end ? [start] : listDates({ start, end });
    dates.forEach((date) => groups.get(date)?.push(occurrence));
  }
  return groups;
}

/** The first occurrence of `event` that ends on or after `from` and has no exception. */
export function findRegularOccurrence(
  event: CalendarEvent,
  replacedKeys: ReadonlySet<string>,
  from: LocalDate,
): Occurrence | null {
  if (event.rrule === null) {
    return (event.end_date ?? event.date) < from ? null : createOccurrence(event);
  }
  let date: LocalDate | null = addDays(from, -countLookbackDays(event) - 1);
  do {
    date = findNextOccurrenceDate(event.rrule, event.date, date);
  } while (date !== null && replacedKeys.has(getSeriesKey(event.id, date)));
  return date === null ? null : createOccurrence(event, date);
}

/** The occurrence that represents `event` in a list: its next one, or else its first. */
export function getRepresentativeOccurrence(
  event: CalendarEvent,
  replacedKeys: ReadonlySet<string>,
  today: LocalDate,
): Occurrence {
  return (
    findRegularOccurrence(event, replacedKeys, today) ??
    findRegularOccurrence(event, replacedKeys, event.date) ??
    createOccurrence(event)
  );
}

/** One occurrence for each visible row: upcoming ones, soonest first, then the past, latest first. */
export function listRepresentativeOccurrences(
  events: readonly CalendarEvent[],
  today: LocalDate,
): Occurrence[] {
  const replacedKeys = collectReplacedKeys(events);
  const occurrences = omitRedundantExceptions(events)
    .filter((event) => !event.cancelled)
    .map((event) => getRepresentativeOccurrence(event, replacedKeys, today))
    .sort(compareOccurrences);
  return [
    ...occurrences.filter(({ lastDate }) => lastDate >= today),
    ...occurrences.filter(({ lastDate }) => lastDate < today).reverse(),
  ];
}
