import { collectReplacedKeys, countExtraDays, getRepresentativeOccurrence } from './occurrences';
import { addDays, type LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import type { CalendarEvent } from '../records/types';
import { makeRuleExplicit } from '../recurrence/anchor';
import { isOccurrenceDate } from '../recurrence/expand';

export type EditScope = 'this' | 'following' | 'all';

/** The occurrence that an edit or a delete applies to, with the rows that it may change. */
export type EventTarget = {
  /** A single event or a series, never an exception. */
  root: CalendarEvent;
  exceptions: readonly CalendarEvent[];
  /** The date on which `root` generates the occurrence. */
  originalDate: LocalDate;
  /** The occurrence as the editor shows it: its own dates and details, and the series' rule. */
  draft: CalendarEvent;
};

/** `event` starting on `date`, with the same number of days. */
export function setStartDate<Event extends Pick<CalendarEvent, 'date' | 'end_date'>>(
  event: Event,
  date: LocalDate,
): Event {
  return { ...event, date, end_date: event.end_date && addDays(date, countExtraDays(event)) };
}

export function toException(
  event: CalendarEvent,
  seriesId: Id,
  originalDate: LocalDate,
): CalendarEvent {
  const id = deriveId(seriesId, originalDate);
  return { ...event, id, rrule: null, series_id: seriesId, original_date: originalDate };
}

export function toSingleEvent(event: CalendarEvent, id: Id): CalendarEvent {
  return { ...event, id, rrule: null, series_id: null, original_date: null, cancelled: false };
}

/** Falls back to the occurrence that lists show if `root` does not occur on `requestedDate`. */
export function resolveTarget(
  root: CalendarEvent,
  exceptions: readonly CalendarEvent[],
  requestedDate: LocalDate,
): EventTarget {
  const { rrule } = root;
  if (rrule === null) return { root, exceptions, originalDate: root.date, draft: root };

  const findException = (date: LocalDate) => exceptions.find((row) => row.original_date === date);
  const requestedException = findException(requestedDate);
  const isVisible = requestedException
    ? !requestedException.cancelled
    : isOccurrenceDate(rrule, root.date, requestedDate);
  const originalDate = isVisible
    ? requestedDate
    : getRepresentativeOccurrence(root, collectReplacedKeys(exceptions), requestedDate).date;

  const event = findException(originalDate) ?? setStartDate(root, originalDate);
  // The editor reads the rule relative to the draft's date, which an exception may have moved.
  const draftRule = event.date === originalDate ? rrule : makeRuleExplicit(rrule, root.date);
  const draft = { ...toSingleEvent(event, root.id), rrule: draftRule };
  return { root, exceptions, originalDate, draft };
}

/** The scopes that differ in effect. For the first occurrence, "following" is the same as "all". */
export function listScopes({ root, originalDate }: EventTarget): EditScope[] {
  if (root.rrule === null) return ['all'];
  return originalDate === root.date ? ['this', 'all'] : ['this', 'following', 'all'];
}

export function listFollowingExceptions({ exceptions, originalDate }: EventTarget) {
  return exceptions.filter((row) => (row.original_date ?? row.date) >= originalDate);
}
