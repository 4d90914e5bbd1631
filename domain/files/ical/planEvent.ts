import { groupBy } from '../../collections';
import { deriveId, type Id } from '../../records/ids';
import type { CalendarEvent } from '../../records/types';
import { toSingleLine, type Adaptations } from '../fitText';
import { skipItem, type ItemLabel } from '../planItem';
import { createSnapshot, mergeRow } from '../snapshots';
import { getWallDate } from '../timeZones';
import type { PlanContext, PlanItem } from '../types';
import { buildEventRows, buildSingleRows, type EventInput } from './buildEventRows';
import { getText, listProperties } from './components';
import type { LocalCalendar } from './daylightSaving';
import { getModifiedAt, toOccurrenceGroup, type EventGroup } from './eventGroups';
import { getCarriedFields, planEventRows, type EventItem } from './planEventRows';
import { isCancelled, readEvent, type SourceEvent } from './readEvent';
import { readSeries } from './sourceSeries';
import {
  buildOccurrenceRows,
  findSplitDate,
  listStoredParts,
  presumeReleasedImport,
} from './storedSeries';
import { readTimes, toZone, type Zones } from './times';
import { listExportedRows } from './writeCalendar';

type EventContext = PlanContext & {
  zones: Zones;
  /** Memoized for the duration of one plan. */
  indexExportedRows: typeof indexExportedRows;
};

const CHANGED_SERIES_REASON = 'Its series has been changed here, so it stays as it is.';
const SPLIT_REASON = 'Its later dates are an event of their own here, so they stay as they are.';

/** The rows that importing the account's own export would give. */
export function indexExportedRows(events: readonly CalendarEvent[]) {
  const rows = listExportedRows(events);
  const getImportedId = ({ id, series_id, original_date }: CalendarEvent) =>
    series_id && original_date ? deriveId(series_id, original_date) : id;
  return {
    rowsById: new Map(rows.map((row) => [getImportedId(row), row])),
    exceptionsBySeries: groupBy(rows, (row) => row.series_id),
  };
}

export function getSourceKey(groupKey: string): string {
  return `event:${groupKey}`;
}

function getLabel(event: EventInput): ItemLabel {
  const { title, date, start_time, end_time, continuation_end_time, rrule } = event;
  const schedule = { startTime: start_time, endTime: continuation_end_time ?? end_time, rrule };
  return { table: 'events', title, date, schedule };
}

/**
 * Release 1.0.0 imported the part of the event `id` after midnight as a second row, and more series
 * as single events.
 */
function getCalendar(id: Id, { account, zones, today }: EventContext): LocalCalendar {
  const hasSegmentRows = listStoredParts(id, account).some((segments) => segments.length > 1);
  const hasSingleRows =
    account.findRow('events', id)?.rrule === null &&
    !account.findSourceByTarget('item', id)?.snapshots[id];
  return { deviceZone: zones.device, today, hasSegmentRows, hasSingleRows };
}

/** The fields by which a row is matched to `event` if its id is unknown. */
function getContent(event: SourceEvent, { userId, zones, today }: EventContext) {
  return buildSingleRows(userId, event, { deviceZone: zones.device, today }, new Set())[0] ?? {};
}

/** Waylight's own export uses row ids as UIDs. */
function findStoredId(uid: string, { account }: EventContext): Id | undefined {
  return account.findRow('events', uid)?.id ?? account.findItemId('events', getSourceKey(uid));
}

/** The first remaining row of the event `id`, which may be stored as several single events. */
function findStoredRow(id: Id, uid: string, { account }: EventContext): CalendarEvent | undefined {
  const rowIds = [id, ...Object.keys(account.findSource(getSourceKey(uid))?.snapshots ?? {})];
  return rowIds.flatMap((rowId) => account.findRow('events', rowId) ?? [])[0];
}

/** Removes what an import added for `group`. Undefined if nothing of it is here. */
function planRemoval(
  group: EventGroup,
  cause: string,
  context: EventContext,
): PlanItem | undefined {
  const { zones } = context;
  const id = findStoredId(group.key, context);
  if (!id) return undefined;

  const key = getSourceKey(group.key);
  const stored = findStoredRow(id, group.key, context);
  if (!stored) return undefined;

  // A row without a snapshot counts as unedited if it is as the file describes it.
  const adaptations: Adaptations = new Set();
  const event = readEvent(group.main, zones, adaptations);
  const presumedSnapshots = presumeEdited(id, context);
  for (const series of event ? readSeries(id, group, event, context, adaptations) : []) {
    const rows = buildEventRows(series, getCalendar(id, context), adaptations);
    for (const row of rows) {
      presumedSnapshots[row.id] = createSnapshot('events', getCarriedFields(row));
    }
    Object.assign(presumedSnapshots, presumeReleasedImport(rows, context));
  }

  const item = { key, id, label: getLabel(stored), modifiedAt: getModifiedAt([group.main]) };
  const planned = planEventRows(
    { ...item, rows: [], adaptations: new Set(), presumedSnapshots },
    context,
  );
  return planned.outcome === 'changed'
    ? { ...planned, reason: `${cause}, so it is removed.`, isRemoval: true }
    : { ...planned, reason: `${cause}, but it has changed here, so it stays.` };
}

/** No row matches an empty snapshot, so none of the event `id` is removed without consent. */
function presumeEdited(id: Id, { account }: EventContext) {
  const rows = listStoredParts(id, account).flat();
  return Object.fromEntries(rows.map((row) => [row.id, {}]));
}

/** Applies an occurrence that came without its series to the series `id`, which is already here. */
function planOccurrence(
  id: Id,
  { main, seriesUid = '' }: EventGroup,
  label: ItemLabel,
  context: EventContext,
): PlanItem {
  const { account, zones } = context;
  const adaptations: Adaptations = new Set();
  const [recurrenceId] = readTimes(main, 'recurrence-id', zones, adaptations);
  if (!recurrenceId) return skipItem(label, 'The date that it changes can’t be read.');
  if (listProperties(main, 'recurrence-id')[0]?.[1].range) {
    adaptations.add('To change the dates after this one too, import the whole calendar.');
  }

  const event = isCancelled(main) ? null : readEvent(main, zones, adaptations);
  const series = account.findRow('events', id);
  const splitDate = findSplitDate(series, context.rows.events, account);
  if (splitDate && getWallDate(toZone(recurrenceId, zones.device)) > splitDate) {
    return skipItem(label, SPLIT_REASON);
  }
  if (series && getText(main, 'summary') === undefined) {
    const { title, note, location } = series;
    if (event) event.details = { ...event.details, title, note, location };
    label = { ...label, title };
    adaptations.clear();
  }

  const destination = { account, calendar: getCalendar(id, context) };
  const built = buildOccurrenceRows(id, { recurrenceId, event }, destination, adaptations);
  const item = { key: getSourceKey(seriesUid), id, label, modifiedAt: getModifiedAt([main]) };
  const planned = planEventRows({ ...item, ...built, adaptations }, context);
  if (planned.outcome !== 'changed') return planned;
  if (!event) return { ...planned, reason: 'One of its dates is cancelled.' };

  const isMoved = toZone(event.start, zones.device) !== toZone(recurrenceId, zones.device);
  return { ...planned, reason: `One of its dates is ${isMoved ? 'moved' : 'changed'}.` };
}

/** The item for the account's own export of a series that it stores in another shape, if it is one. */
function planOwnExport(id: Id, label: ItemLabel, rows: EventInput[], context: EventContext) {
  const { account } = context;
  const { rowsById, exceptionsBySeries } = context.indexExportedRows(context.rows.events);
  const isCurrent = rows.every((row) => {
    const current = rowsById.get(row.id);
    const versions = current && { base: undefined, current, incoming: getCarriedFields(row) };
    return versions && Object.keys(mergeRow('events', versions).conflicts).length === 0;
  });
  const storedExceptions = (rowsById.get(id)?.rrule && exceptionsBySeries.get(id)) || [];
  const lacksException =
    storedExceptions.length > rows.filter((row) => row.series_id === id).length;
  if (isCurrent && lacksException) return skipItem(label, CHANGED_SERIES_REASON);
  if (isCurrent) return { ...skipItem(label, ''), outcome: 'unchanged' as const, reason: null };

  const row = account.findRow('events', id);
  const hasRanges = account
    .listChildren(id)
    .some((child) => 'this_and_following' in child.row && child.row.this_and_following);
  return (row?.series_id ?? row?.original_schedule ?? hasRanges)
    ? skipItem(label, CHANGED_SERIES_REASON)
    : undefined;
}

/** The file's rule would repeat the dates of the second half, so it is never offered. */
function planSplitSeries(item: EventItem, context: EventContext): PlanItem {
  const planned = planEventRows(item, { ...context, prefersFile: false });
  if (!planned.isConflict && planned.mutations.length === 0) return planned;
  const isChanged = planned.outcome === 'changed';
  return {
    ...planned,
    outcome: isChanged ? 'changed' : 'skipped',
    reason: isChanged ? `${planned.reason} ${SPLIT_REASON}` : SPLIT_REASON,
    isConflict: false,
  };
}

function planWholeEvent(
  group: EventGroup,
  event: SourceEvent,
  adaptations: Adaptations,
  context: EventContext,
): PlanItem | undefined {
  const { account } = context;
  const key = getSourceKey(group.key);
  const isOwnExport = account.findRow('events', group.key) !== undefined;
  const content = getContent(event, context);
  const id = isOwnExport
    ? group.key
    : account.claimItemId('events', key, content, [getSourceKey(group.releasedKey ?? group.key)]);

  const rows = readSeries(id, group, event, context, adaptations).flatMap((series) =>
    buildEventRows(series, getCalendar(id, context), adaptations),
  );
  if (!rows[0]) return undefined;

  const label = getLabel(rows[0]);
  const ownItem = isOwnExport ? planOwnExport(id, label, rows, context) : undefined;
  if (ownItem) return ownItem;

  const modifiedAt = getModifiedAt([group.main, ...group.overrides]);
  const presumptions = !account.findSource(key) && {
    presumedSnapshots: presumeEdited(id, context),
    presumedBases: presumeReleasedImport(rows, context),
  };
  const item = { key, id, label, rows, adaptations, modifiedAt, ...presumptions };
  const root = account.findRow('events', id);
  const isSplit =
    root?.rrule !== rows[0].rrule && findSplitDate(root, context.rows.events, account);
  return isSplit ? planSplitSeries(item, context) : planEventRows(item, context);
}

function planCancellation(
  group: EventGroup,
  event: SourceEvent | null,
  label: ItemLabel,
  context: EventContext,
): PlanItem {
  // A claim by content could take the row of an identical event that replaces this one.
  if (event && !findStoredId(group.key, context)) {
    context.account.addUnmatchedItem('events', getSourceKey(group.key), getContent(event, context));
  }
  return planRemoval(group, 'It was cancelled', context) ?? skipItem(label, 'It was cancelled.');
}

export function planEvent(group: EventGroup, context: EventContext): PlanItem[] {
  const { zones } = context;
  const adaptations: Adaptations = new Set();
  const event = readEvent(group.main, zones, adaptations);
  const label = {
    table: 'events' as const,
    title:
      event?.details.title ?? (toSingleLine(getText(group.main, 'summary') ?? '') || 'Untitled'),
    date: event && getWallDate(toZone(event.start, zones.device)),
  };
  const isWithdrawn = isCancelled(group.main);
  if (!event && !isWithdrawn) {
    return [skipItem(label, 'It has no start date or length that can be read.')];
  }

  const seriesId = group.seriesUid && findStoredId(group.seriesUid, context);
  if (seriesId && !findStoredRow(seriesId, group.seriesUid ?? '', context)) {
    return [skipItem(label, 'Its series is no longer in your calendar.')];
  }
  if (seriesId) return [planOccurrence(seriesId, group, label, context)];

  const item = event && !isWithdrawn && planWholeEvent(group, event, adaptations, context);
  if (!item) return [planCancellation(group, event, label, context)];
  if (item.outcome === 'skipped') return [item];

  // An occurrence that came before its series was added as an event of its own.
  const removals = group.overrides.flatMap(
    (override) =>
      planRemoval(toOccurrenceGroup(group.key, override), 'Its series now has it', context) ?? [],
  );
  return [item, ...removals];
}
