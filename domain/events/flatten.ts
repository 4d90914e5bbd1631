import { isBlankOverride, isSuperseded } from './orphans';
import { isOverride, type Override } from './overrides';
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

export function flattenSeries(series: Series): CalendarEvent[] {
  const partRows = series.parts.map(({ row, schedule, firstSlot }) => ({
    ...toFlatRow(getBaseEvent(series, firstSlot), row),
    rrule: schedule.rrule,
  }));
  const exceptionRows = series.exceptions.flatMap(({ row, part, base, event }) => {
    if (!part) return row.cancelled ? [] : toFlatRow(event, row);
    return { ...toFlatRow(event, row), series_id: part.row.id, original_date: base.date };
  });
  return [...partRows, ...exceptionRows];
}

/** An override outlives the rule of its series, which another device removed, as a single event. */
function listDetachedEvents(overrides: readonly Override[]): CalendarEvent[][] {
  const ranges = overrides.filter((row) => row.this_and_following);
  return overrides
    .filter((row) => !row.cancelled && !isBlankOverride(row) && !isSuperseded(row, ranges))
    .map((row) => [toFlatRow(row, row)]);
}

// Arrays of rows are immutable, so a result is valid for as long as its input is reachable.
const flatEventCache = new WeakMap<readonly CalendarEvent[], CalendarEvent[][]>();

/** The flat rows of each event or series. `events` must hold the overrides of each series. */
export function flattenEvents(events: readonly CalendarEvent[]): CalendarEvent[][] {
  const cachedGroups = flatEventCache.get(events);
  if (cachedGroups) return cachedGroups;

  const overridesBySeries = groupBy(events.filter(isOverride), (row) => row.series_id);
  const groups = events.flatMap((event) => {
    if (event.series_id !== null) return [];
    const overrides = overridesBySeries.get(event.id);
    if (!overrides)
      return [[event.original_schedule ? { ...event, original_schedule: null } : event]];
    if (event.rrule === null) return [[event], ...listDetachedEvents(overrides)];
    return [flattenSeries(resolveSeries(event, overrides))];
  });
  flatEventCache.set(events, groups);
  return groups;
}
