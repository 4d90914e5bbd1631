import { flattenSeries, listDetachedEvents } from './flatten';
import { findFirstOccurrence, getSlotKey, listRepresentatives } from './occurrences';
import { isOverride } from './overrides';
import { getSeriesEnd } from './reviseSeries';
import { findScheduleSlot, type Slot } from './schedule';
import {
  findPart,
  findSlot,
  getException,
  resolveSeries,
  type Series,
  type SeriesException,
} from './series';
import { addDays, type LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import type { CalendarEvent } from '../records/types';
import { makeRuleExplicit } from '../recurrence/anchor';
import { setRuleEnd } from '../recurrence/rule';
import { getFoldedText } from '../search/matching';

export type EditScope = 'this' | 'following' | 'all';

export type SeriesTarget = {
  series: Series;
  /** Its row is unsaved if the occurrence has not been changed before. */
  exception: SeriesException;
  /** The occurrence as the editor shows it: its own values, under the id and rule of its series. */
  draft: CalendarEvent;
};

export type SingleTarget = {
  series: null;
  draft: CalendarEvent;
  /** Whether overrides from when the event repeated show as single events. */
  hasDetachedEvents: boolean;
};

/** The occurrence that an edit or a delete applies to. */
export type EventTarget = SeriesTarget | SingleTarget;

/** The rule that the editor shows on `date`: the pattern of one part, and the end of the series. */
export function getDraftRule(
  series: Series,
  originalDate: LocalDate,
  date: LocalDate,
): string | null {
  const schedule = findPart(series, originalDate)?.schedule;
  if (!schedule) return null;
  // The editor reads the rule relative to `date`, to which an exception may have moved.
  const isOnSlot = findScheduleSlot(schedule, 'originalDate', originalDate)?.date === date;
  const pattern = isOnSlot ? schedule.rrule : makeRuleExplicit(schedule.rrule, schedule.date);
  return setRuleEnd(pattern, getSeriesEnd(series));
}

export function getSlot({ row, base }: SeriesException): Slot {
  return { date: base.date, originalDate: row.original_date };
}

export function createSeriesTarget(series: Series, slot: Slot): SeriesTarget {
  const exception = getException(series, slot);
  const rrule = getDraftRule(series, slot.originalDate, exception.event.date);
  return { series, exception, draft: { ...exception.event, rrule } };
}

/** The slot of the visible occurrence that the flat row `id` has on `date`, or had until it moved. */
export function findRowSlot(series: Series, id: Id, date: LocalDate): Slot | null {
  const exception = series.exceptions.find(({ row }) => row.id === id);
  if (exception) return exception.row.cancelled ? null : getSlot(exception);

  const part = series.parts.find(({ row }) => row.id === id);
  const slot = part && findScheduleSlot(part.schedule, 'date', date);
  if (slot?.date !== date) return null;
  return getException(series, slot).row.cancelled ? null : slot;
}

/** The slot of the occurrence that a search lists for the row `id`, or else of any other. */
function findListedSlot(series: Series, id: Id, date: LocalDate): Slot | null {
  const rows = flattenSeries(series);
  const row = rows.find((candidate) => candidate.id === id);
  const occurrence =
    listRepresentatives(rows, date, 'text').find(
      ({ event }) => row && getFoldedText(event) === getFoldedText(row),
    ) ?? listRepresentatives(rows, date, 'event')[0];
  return occurrence ? findRowSlot(series, occurrence.event.id, occurrence.date) : null;
}

/**
 * The target for an `Occurrence`'s `event.id` and `date`. Falls back to the occurrence that lists
 * show if there is none on `date`. `events` must hold the row `id` and every row of its series.
 */
export function findEventTarget(
  events: readonly CalendarEvent[],
  id: Id,
  date: LocalDate,
): EventTarget | undefined {
  const row = events.find((event) => event.id === id);
  if (!row) return undefined;
  const root = events.find((event) => event.id === (row.series_id ?? id));
  const overrides = events.filter(isOverride).filter(({ series_id }) => series_id === root?.id);
  if (!root?.rrule) {
    if (row.cancelled) return undefined;
    const hasDetachedEvents = row === root && listDetachedEvents(overrides).length > 0;
    return { series: null, draft: { ...row, rrule: null }, hasDetachedEvents };
  }

  const series = resolveSeries(root, overrides);
  const slot = findRowSlot(series, id, date) ?? findListedSlot(series, id, date);
  return slot ? createSeriesTarget(series, slot) : undefined;
}

/** The `key` of the target's `Occurrence`. */
export function getOccurrenceKey(target: EventTarget): string {
  if (!target.series) return target.draft.id;
  const { row, part, base } = target.exception;
  return part ? getSlotKey(part.row.id, base.date) : row.id;
}

export function isStored({ series, exception }: SeriesTarget): boolean {
  return series.exceptions.includes(exception);
}

/** The `event.id` of the target's `Occurrence`. */
export function getOccurrenceRowId(target: EventTarget): Id {
  if (!target.series) return target.draft.id;
  const { row, part } = target.exception;
  return part && !isStored(target) ? part.row.id : row.id;
}

/** The same occurrence in `series`, a later state of the target's series. */
export function rebaseTarget(target: SeriesTarget, series: Series): SeriesTarget {
  const previousSlot = getSlot(target.exception);
  const slot = findSlot(series, 'originalDate', previousSlot.originalDate);
  const isSameSlot = slot?.originalDate === previousSlot.originalDate;
  return createSeriesTarget(series, isSameSlot ? slot : previousSlot);
}

/** An exception that has outlived every date of its series cannot have a rule of its own. */
export function canRepeat({ series, draft }: EventTarget): boolean {
  return series ? draft.rrule !== null : draft.series_id === null;
}

/**
 * The slot at which "This and following" starts. The scope goes by the dates on which occurrences
 * show, so it leaves out the slots that a moved target has passed.
 */
export function findFollowingSlot({ series, exception, draft }: SeriesTarget): Slot | null {
  const slot = findSlot(series, 'date', draft.date);
  if (!exception.part || exception.base.date >= draft.date) return slot;
  const nextSlot = findSlot(series, 'date', addDays(exception.base.date, 1));
  return nextSlot?.date === slot?.date ? getSlot(exception) : slot;
}

export function isFirstOccurrence({ series, draft }: SeriesTarget): boolean {
  const first = findFirstOccurrence(flattenSeries(series));
  return !first || first.date >= draft.date;
}

/** The scopes that differ in effect. For the first occurrence, "following" is the same as "all". */
export function listScopes(target: EventTarget): EditScope[] {
  if (!target.series) return ['this'];
  return isFirstOccurrence(target) ? ['this', 'all'] : ['this', 'following', 'all'];
}
