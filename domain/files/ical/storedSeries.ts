import { dequal } from 'dequal/lite';

import { addDays, countDaysBetween, type LocalDate } from '../../dates/localDate';
import { fromMinuteOfDay } from '../../dates/localTime';
import { endsAtMidnight } from '../../events/occurrences';
import { isOverride } from '../../events/overrides';
import { findSlot, resolveSeries, type Series } from '../../events/series';
import type { Id } from '../../records/ids';
import type { CalendarEvent } from '../../records/types';
import { getRuleEnd, NO_END, setRuleEnd } from '../../recurrence/rule';
import type { AccountIndex } from '../AccountIndex';
import type { Adaptations } from '../fitText';
import { getExpansionEnd } from '../limits';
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

export function resolveStoredSeries(root: CalendarEvent, account: AccountIndex): Series {
  const ranges = account
    .listChildren(root.id)
    .flatMap(({ row }) => account.findRow('events', row.id) ?? [])
    .filter(isOverride)
    .filter((override) => override.this_and_following);
  return resolveSeries(root, ranges);
}

export function findExactSlot(series: Series, originalDate: LocalDate) {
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
