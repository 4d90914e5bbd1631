import { isBlankOverride, isSuperseded } from './orphans';
import { isOverride, listChangedProperties, type Override } from './overrides';
import { hasSchedule } from './schedule';
import { getBaseEvent, resolveSeries, type Series } from './series';
import { groupBy } from '../collections';
import type { CalendarEvent } from '../records/types';

// A flat row inherits nothing and has no moved schedule. It is a single event, one part of a series
// with a rule of its own, or an exception that names that part and the date that it replaces. This
// is RFC 5545 without RANGE. A flat row has the id of the stored row that it comes from.

const SINGLE_EVENT_FIELDS = {
  rrule: null,
  original_schedule: null,
  series_id: null,
  original_date: null,
  inherited: null,
  series_properties: null,
  detached: false,
};

function toFlatRow(event: CalendarEvent, row: CalendarEvent): CalendarEvent {
  const { id, updated_at, cancelled } = row;
  return { ...event, ...SINGLE_EVENT_FIELDS, id, updated_at, cancelled };
}

/** An exception that changes nothing, as after its Undo, has no flat row. */
export function flattenSeries(series: Series): CalendarEvent[] {
  const partRows = series.parts.map(({ row, schedule, firstSlot }) => ({
    ...toFlatRow(getBaseEvent(series, firstSlot), row),
    rrule: schedule.rrule,
  }));
  const exceptionRows = series.exceptions.flatMap(({ row, part, base, event }) => {
    if (!part) return row.cancelled ? [] : toFlatRow(event, row);
    if (!row.cancelled && listChangedProperties(base, event).length === 0) return [];
    return { ...toFlatRow(event, row), series_id: part.row.id, original_date: base.date };
  });
  return [...partRows, ...exceptionRows];
}

/** An override outlives the rule of its series, which another device removed, as a single event. */
export function listDetachedEvents(overrides: readonly Override[]): CalendarEvent[] {
  const ranges = overrides.filter((row) => row.this_and_following);
  return overrides
    .filter((row) => !row.cancelled && !isBlankOverride(row) && !isSuperseded(row, ranges))
    .map((row) => toFlatRow(row, row));
}

function flattenEvent(root: CalendarEvent, overrides?: readonly Override[]): CalendarEvent[] {
  if (overrides && hasSchedule(root)) return flattenSeries(resolveSeries(root, overrides));
  if (root.cancelled) return [];
  return [root.original_schedule ? { ...root, original_schedule: null } : root];
}

// Arrays of rows are immutable, so a result is valid for as long as its input is reachable.
const flatEventCache = new WeakMap<readonly CalendarEvent[], CalendarEvent[][]>();

/** The flat rows of each event or series. `events` must hold the overrides of each series. */
export function flattenEvents(events: readonly CalendarEvent[]): CalendarEvent[][] {
  const cachedGroups = flatEventCache.get(events);
  if (cachedGroups) return cachedGroups;

  const overridesBySeries = groupBy(events.filter(isOverride), (row) => row.series_id);
  const roots = events.filter((event) => !isOverride(event));
  const groups = roots.map((root) => flattenEvent(root, overridesBySeries.get(root.id)));

  // A root without a rule is in the bucket of its month, so `events` can lack it.
  const seriesIds = new Set(events.filter(hasSchedule).map(({ id }) => id));
  for (const [seriesId, overrides] of overridesBySeries) {
    if (!seriesIds.has(seriesId)) groups.push(...listDetachedEvents(overrides).map((row) => [row]));
  }
  flatEventCache.set(events, groups);
  return groups;
}
