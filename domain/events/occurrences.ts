import { flattenEvents } from './flatten';
import { countExtraDays } from './overrides';
import { groupBy } from '../collections';
import {
  addDays,
  getEarliestDate,
  getLatestDate,
  listDates,
  MAX_DATE,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import { START_OF_DAY } from '../dates/localTime';
import type { Id } from '../records/ids';
import type { CalendarEvent } from '../records/types';
import { findNextOccurrenceDate, listOccurrenceDates } from '../recurrence/expand';
import { getFoldedText } from '../search/matching';
import { compareStrings } from '../text/text';

/** One appearance of an event on the calendar. */
export type Occurrence = {
  /** Unique, and unchanged when an exception replaces the occurrence. */
  key: string;
  /** The flat row that holds the details: a single event, a part of a series, or an exception. */
  event: CalendarEvent;
  date: LocalDate;
  /** Equals `date` unless the event spans days. */
  lastDate: LocalDate;
  /** Set on a continuation, whose `event` has the times after midnight and no reminders. */
  firstPart?: Occurrence;
};

export type EventTimes = Pick<CalendarEvent, 'start_time' | 'end_time' | 'continuation_end_time'>;

/** What an `Occurrence` has in common with an event of a device calendar. */
export type OccurrenceSummary = Omit<Occurrence, 'event'> & {
  event: EventTimes & Pick<CalendarEvent, 'title'>;
};

/** Bounds the work for a series whose long occurrences overlap each other. */
const MAX_LOOKBACK_DAYS = 366;

export function getSlotKey(partId: Id, slotDate: LocalDate | null): string {
  return `${partId}/${slotDate}`;
}

/** How long before a date an occurrence that covers it can start. */
function countLookbackDays(series: CalendarEvent): number {
  return Math.min(countExtraDays(series), MAX_LOOKBACK_DAYS);
}

export function createOccurrence(event: CalendarEvent, date = event.date): Occurrence {
  const lastDate = event.end_date === null ? date : addDays(date, countExtraDays(event));
  if (event.series_id !== null) {
    return { key: getSlotKey(event.series_id, event.original_date), event, date, lastDate };
  }
  const key = event.rrule === null ? event.id : getSlotKey(event.id, date);
  return { key, event, date, lastDate };
}

export function endsAtMidnight({ continuation_end_time }: EventTimes): boolean {
  return continuation_end_time === START_OF_DAY;
}

export function hasContinuation(event: EventTimes): boolean {
  return Boolean(event.continuation_end_time) && !endsAtMidnight(event);
}

/** `occurrence`, and its continuation if it has one. */
function listParts(occurrence: Occurrence): Occurrence[] {
  if (!hasContinuation(occurrence.event) || occurrence.date === MAX_DATE) return [occurrence];

  const date = addDays(occurrence.date, 1);
  const event = {
    ...occurrence.event,
    start_time: START_OF_DAY,
    end_time: occurrence.event.continuation_end_time,
    continuation_end_time: null,
    remind_min: null,
    second_remind_min: null,
  };
  const key = `${occurrence.key}/continuation`;
  return [occurrence, { key, event, date, lastDate: date, firstPart: occurrence }];
}

/** The part that identifies `occurrence` for opening, moving, copying and deleting it. */
export function getFirstPart(occurrence: Occurrence): Occurrence {
  return occurrence.firstPart ?? occurrence;
}

/** Whether `occurrence` ended before `today`, its continuation included. */
export function isPastOccurrence({ event, lastDate }: Occurrence, today: LocalDate): boolean {
  return (hasContinuation(event) ? addDays(lastDate, 1) : lastDate) < today;
}

/** Chronological, with all-day events first on their date. */
export function compareOccurrences(left: OccurrenceSummary, right: OccurrenceSummary): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.event.start_time ?? '', right.event.start_time ?? '') ||
    compareStrings(right.lastDate, left.lastDate) ||
    compareStrings(left.event.title, right.event.title) ||
    compareStrings(left.key, right.key)
  );
}

/** The keys of the occurrences that the exceptions among `events` replace or cancel. */
function collectReplacedKeys(events: readonly CalendarEvent[]): Set<string> {
  return new Set(
    events.flatMap(({ series_id, original_date }) =>
      series_id === null ? [] : getSlotKey(series_id, original_date),
    ),
  );
}

/** The sorted occurrences that touch `range`. `events` must hold each series' overrides. */
export function listOccurrences(events: readonly CalendarEvent[], range: DateRange): Occurrence[] {
  const rows = flattenEvents(events).flat();
  const replacedKeys = collectReplacedKeys(rows);

  function expandEvent(event: CalendarEvent): Occurrence[] {
    if (event.cancelled || event.date > range.end) return [];
    if (event.rrule === null) return [createOccurrence(event)];
    const start = addDays(
      range.start,
      event.continuation_end_time ? -1 : -countLookbackDays(event),
    );
    return listOccurrenceDates(event.rrule, event.date, { start, end: range.end })
      .map((date) => createOccurrence(event, date))
      .filter(({ key }) => !replacedKeys.has(key));
  }

  return rows
    .flatMap(expandEvent)
    .flatMap(listParts)
    .filter(({ date, lastDate }) => lastDate >= range.start && date <= range.end)
    .sort(compareOccurrences);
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
function findRegularOccurrence(
  event: CalendarEvent,
  replacedKeys: ReadonlySet<string>,
  from: LocalDate,
): Occurrence | null {
  if (event.rrule === null) {
    const occurrence = createOccurrence(event);
    return occurrence.lastDate < from ? null : occurrence;
  }
  let date: LocalDate | null = addDays(from, -countLookbackDays(event) - 1);
  do {
    date = findNextOccurrenceDate(event.rrule, event.date, date);
  } while (date !== null && replacedKeys.has(getSlotKey(event.id, date)));
  return date === null ? null : createOccurrence(event, date);
}

/** The first occurrence of the flat `rows` that ends on or after `from`, if `from` is given. */
export function findFirstOccurrence(
  rows: readonly CalendarEvent[],
  from: LocalDate | null = null,
  replacedKeys: ReadonlySet<string> = collectReplacedKeys(rows),
): Occurrence | undefined {
  return rows
    .filter((row) => !row.cancelled)
    .flatMap((row) => findRegularOccurrence(row, replacedKeys, from ?? row.date) ?? [])
    .sort(compareOccurrences)[0];
}

/** A list has one entry for each event, and a search has one for each distinct text of an event. */
type Granularity = 'event' | 'text';

function splitIntoEntries(rows: readonly CalendarEvent[], granularity: Granularity) {
  if (granularity === 'event' || rows.length === 1) return [rows];
  const visibleRows = rows.filter((row) => !row.cancelled);
  return [...groupBy(visibleRows, getFoldedText).values()];
}

/** The last occurrence of the flat `rows`, none of which occurs after `today`. */
function findLastOccurrence(
  rows: readonly CalendarEvent[],
  today: LocalDate,
  replacedKeys: ReadonlySet<string>,
): Occurrence | undefined {
  return rows
    .filter((row) => !row.cancelled)
    .flatMap((row) => {
      if (row.rrule === null) return createOccurrence(row);
      const date = listOccurrenceDates(row.rrule, row.date, { start: row.date, end: today })
        .reverse()
        .find((slotDate) => !replacedKeys.has(getSlotKey(row.id, slotDate)));
      return date === undefined ? [] : createOccurrence(row, date);
    })
    .sort(compareOccurrences)
    .at(-1);
}

function findRepresentative(
  rows: readonly CalendarEvent[],
  today: LocalDate,
  replacedKeys: ReadonlySet<string>,
): Occurrence | undefined {
  return (
    findFirstOccurrence(rows, today, replacedKeys) ?? findLastOccurrence(rows, today, replacedKeys)
  );
}

/** For each entry that the flat `rows` of one event make: its next occurrence, or else its last. */
export function listRepresentatives(
  rows: readonly CalendarEvent[],
  today: LocalDate,
  granularity: Granularity,
): Occurrence[] {
  const replacedKeys = collectReplacedKeys(rows);
  return splitIntoEntries(rows, granularity).flatMap(
    (entryRows) => findRepresentative(entryRows, today, replacedKeys) ?? [],
  );
}

function sortUpcomingFirst(occurrences: Occurrence[], today: LocalDate): Occurrence[] {
  const sorted = [...occurrences].sort(compareOccurrences);
  return [
    ...sorted.filter((occurrence) => !isPastOccurrence(occurrence, today)),
    ...sorted.filter((occurrence) => isPastOccurrence(occurrence, today)).reverse(),
  ];
}

/** The representatives of the stored rows `events`: what is coming, then the past, latest first. */
export function listRepresentativeOccurrences(
  events: readonly CalendarEvent[],
  today: LocalDate,
  granularity: Granularity,
): Occurrence[] {
  const occurrences = flattenEvents(events).flatMap((rows) =>
    listRepresentatives(rows, today, granularity),
  );
  return sortUpcomingFirst(occurrences, today);
}

/** As `listRepresentativeOccurrences`, among the occurrences that belong to the goal `goalId`. */
export function listGoalOccurrences(
  events: readonly CalendarEvent[],
  goalId: Id,
  today: LocalDate,
): Occurrence[] {
  const occurrences = flattenEvents(events).flatMap((rows) => {
    const goalRows = rows.filter((row) => row.goal_id === goalId);
    if (goalRows.length === 0) return [];
    return findRepresentative(goalRows, today, collectReplacedKeys(rows)) ?? [];
  });
  return sortUpcomingFirst(occurrences, today);
}

/** One flat row for each of `listRepresentativeOccurrences`, whatever the date. */
export function listEntryRows(
  events: readonly CalendarEvent[],
  granularity: Granularity,
): CalendarEvent[] {
  return flattenEvents(events).flatMap((rows) => {
    if (rows.length === 1) return rows.filter((row) => !row.cancelled);
    const replacedKeys = collectReplacedKeys(rows);
    return splitIntoEntries(rows, granularity)
      .filter((entryRows) => findFirstOccurrence(entryRows, null, replacedKeys))
      .flatMap((entryRows) => entryRows.slice(0, 1));
  });
}
