import { dequal } from 'dequal/lite';

import { addDays, countDaysBetween, type LocalDate } from '../../dates/localDate';
import { fromMinuteOfDay } from '../../dates/localTime';
import { endsAtMidnight } from '../../events/occurrences';
import {
  copyProperties,
  isOverride,
  listChangedProperties,
  type EventProperty,
  type Override,
} from '../../events/overrides';
import { findSlot, getBaseEvent, resolveSeries, type Series } from '../../events/series';
import type { Id } from '../../records/ids';
import { putRow, type Mutation } from '../../records/mutations';
import type { CalendarEvent } from '../../records/types';
import { getRuleEnd, NO_END, setRuleEnd } from '../../recurrence/rule';
import type { AccountIndex } from '../AccountIndex';
import type { Adaptations } from '../fitText';
import { getExpansionEnd } from '../limits';
import { memoize } from '../memoize';
import { createSnapshot, matchesSnapshot, type Snapshot } from '../snapshots';
import { getMinuteOfDay, getWallDate, type WallTime } from '../timeZones';
import {
  buildException,
  buildSingleRows,
  getSingleId,
  listSegmentIds,
  type EventInput,
} from './buildEventRows';
import type { LocalCalendar } from './daylightSaving';
import type { SourceEvent } from './readEvent';
import { getPartId } from './sourceSeries';
import { getSeriesDate, toZone, type CalendarTime } from './times';

function resolveStoredSeries(root: CalendarEvent, account: AccountIndex): Series {
  const ranges = account
    .listChildren(root.id)
    .flatMap(({ row }) => account.findRow('events', row.id) ?? [])
    .filter(isOverride)
    .filter((override) => override.this_and_following);
  return resolveSeries(root, ranges);
}

function findExactSlot(series: Series, originalDate: LocalDate) {
  const slot = findSlot(series, 'originalDate', originalDate);
  return slot?.originalDate === originalDate ? slot : null;
}

/** The stored segments of each part of the imported event `id`. */
export function listStoredParts(id: Id, account: AccountIndex): CalendarEvent[][] {
  const parts: CalendarEvent[][] = [];
  for (let partId = id; account.findRow('events', partId); partId = getPartId(id, parts.length)) {
    parts.push(listSegmentIds(partId).flatMap((rowId) => account.findRow('events', rowId) ?? []));
  }
  return parts;
}

/**
 * The last date of the series `root`, if another of `events` continues it. That is how release 1.0.0
 * stored an edit of "This and following", and no field links the two.
 */
export function findSplitDate(
  root: CalendarEvent | undefined,
  events: readonly CalendarEvent[],
  account: AccountIndex,
): LocalDate | null {
  const until = root?.rrule && getRuleEnd(root.rrule).until;
  if (!until) return null;
  const snapshot = account.findSourceByTarget('item', root.id)?.snapshots[root.id];
  if (snapshot?.rrule === createSnapshot('events', root).rrule) return null;

  const nextDate = addDays(until, 1);
  const isContinuation = (event: CalendarEvent) =>
    event.series_id === null &&
    event.created_at > root.created_at &&
    (event.date === nextDate || event.title === root.title) &&
    !account.findSourceByTarget('item', event.id);
  return events.some(isContinuation) ? until : null;
}

/** Release 1.0.0 set no end of its own on a series, and stored an end at midnight as 23:59. */
function toReleasedRow(row: EventInput, today: LocalDate): EventInput {
  const until = row.rrule && getRuleEnd(row.rrule).until;
  // The conversion to local dates can move the end a day back.
  const isEndedByImport = (until ?? '') >= addDays(getExpansionEnd(today, today), -1);
  return {
    ...row,
    rrule: row.rrule && isEndedByImport ? setRuleEnd(row.rrule, NO_END) : row.rrule,
    continuation_end_time: endsAtMidnight(row) ? null : row.continuation_end_time,
  };
}

/**
 * By id: the snapshots of the stored rows that are as release 1.0.0 imported `fileRows`. Where they
 * differ from `fileRows`, that is no edit of the user's.
 */
export function presumeReleasedImport(
  fileRows: readonly EventInput[],
  { account, today }: { account: AccountIndex; today: LocalDate },
): Record<Id, Snapshot> {
  const entries = fileRows.flatMap((row) => {
    const stored = account.findRow('events', row.id);
    const releasedRow = toReleasedRow(row, today);
    if (!stored || dequal(releasedRow, row)) return [];
    const snapshot = createSnapshot('events', releasedRow);
    return matchesSnapshot('events', stored, snapshot) ? [[row.id, snapshot]] : [];
  });
  return Object.fromEntries(entries);
}

/** Several parts have a slot on one date if their event repeats within a day. */
function startsAt(root: CalendarEvent | undefined, wallTime: WallTime): boolean {
  return root?.start_time === fromMinuteOfDay(getMinuteOfDay(wallTime));
}

type Occurrence = {
  recurrenceId: CalendarTime;
  /** Null if the occurrence is cancelled. */
  event: SourceEvent | null;
};

/**
 * The rows that an import of the whole series `id` would give for one of its occurrences, and the
 * ids of all the rows that can hold that occurrence.
 */
export function buildOccurrenceRows(
  id: Id,
  { recurrenceId, event }: Occurrence,
  { account, calendar }: { account: AccountIndex; calendar: LocalCalendar },
  adaptations: Adaptations,
): { rows: EventInput[]; scopeIds: Id[] } {
  const main = account.findRow('events', id);
  const localStart = { wallTime: 0, zone: calendar.deviceZone, isDate: main?.all_day ?? false };
  const localDate = getSeriesDate(recurrenceId, localStart);
  const localTime = toZone(recurrenceId, calendar.deviceZone);
  const isMain = main?.rrule === null && main.date === localDate;
  const singleId = isMain ? id : getSingleId(id, getWallDate(recurrenceId.wallTime));
  const rows = event ? buildSingleRows(singleId, event, calendar, adaptations) : [];
  const scopeIds = listSegmentIds(singleId);

  // Daylight saving can move an occurrence across midnight, away from the date of its slot.
  const parts = listStoredParts(id, account).sort(
    (left, right) => Number(startsAt(right[0], localTime)) - Number(startsAt(left[0], localTime)),
  );
  for (const date of [localDate, addDays(localDate, 1), addDays(localDate, -1)]) {
    for (const [root, ...laterSegments] of parts) {
      if (!root || !findExactSlot(resolveStoredSeries(root, account), date)) continue;
      const exceptions = [root, ...laterSegments].map((row, index) =>
        buildException({ row, dayShift: countDaysBetween(root.date, row.date) }, date, rows[index]),
      );
      return { rows: [...exceptions, ...rows.slice(exceptions.length)], scopeIds };
    }
  }
  return { rows, scopeIds };
}

function repeatsSeries(exception: Override, property: EventProperty, series: Snapshot): boolean {
  if (property === 'date') return exception.date === exception.original_date;
  const timingFields = ['start_time', 'end_time', 'continuation_end_time', 'end_date'];
  const fields = property === 'timing' ? timingFields : [property];
  const snapshot = createSnapshot('events', exception);
  return fields.every((field) => snapshot[field] === series[field]);
}

/**
 * Fits the exceptions that `mutations` add to what the user has made of their series. One whose
 * occurrence the user has removed is dropped, since it would show as an event of its own. Any other
 * takes the user's values wherever it merely repeats its series as the file has it.
 */
export function fitNewExceptions(
  mutations: readonly Mutation[],
  fileRows: readonly EventInput[],
  snapshots: Record<Id, Snapshot>,
  account: AccountIndex,
): Mutation[] {
  const findEditedSeries = memoize((id: Id) => {
    const root = account.findRow('events', id);
    if (!root) return null;
    const update = mutations.find((mutation) => mutation.id === id);
    const patch = update?.kind === 'update' && (update.patch as Partial<CalendarEvent>);
    const series = resolveStoredSeries({ ...root, ...patch }, account);
    const isEdited = series.ranges.length > 0 || !matchesSnapshot('events', root, snapshots[id]);
    return isEdited ? series : null;
  });

  return mutations.flatMap((mutation) => {
    if (mutation.kind !== 'put' || !('series_id' in mutation.row)) return mutation;
    const { row } = mutation;
    if (!isOverride(row)) return mutation;
    const series = findEditedSeries(row.series_id);
    if (!series) return mutation;

    const slot = findExactSlot(series, row.original_date);
    if (!slot) return [];
    const fileRow = fileRows.find(({ id }) => id === row.series_id);
    const fileSeries = fileRow ? createSnapshot('events', fileRow) : snapshots[row.series_id];
    const base = getBaseEvent(series, slot);
    const inheritedProperties = listChangedProperties(base, row).filter(
      (property) => fileSeries && repeatsSeries(row, property, fileSeries),
    );
    return putRow('events', copyProperties(row, base, inheritedProperties));
  });
}
