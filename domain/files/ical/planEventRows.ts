import { addDays, countDaysBetween } from '../../dates/localDate';
import { applyNoteEdit } from '../../events/notes';
import {
  applyOverride,
  copyProperties,
  getEventValues,
  isOverride,
  listChangedProperties,
  setExceptionValues,
  setStartDate,
  type EventProperty,
  type Override,
} from '../../events/overrides';
import { getBaseEvent, type Series } from '../../events/series';
import type { Id } from '../../records/ids';
import { putRow, updateRow, type Mutation } from '../../records/mutations';
import { listChangedFields, pickFields } from '../../records/tables';
import type { CalendarEvent } from '../../records/types';
import { isOccurrenceDate } from '../../recurrence/expand';
import type { AccountIndex } from '../AccountIndex';
import { memoize } from '../memoize';
import {
  DELETED_REASONS,
  indexRows,
  isEdited,
  planItem,
  skipItem,
  type SourceItem,
} from '../planItem';
import { createSnapshot, matchesSnapshot, type Snapshot } from '../snapshots';
import type { PlanContext, PlanItem } from '../types';
import { buildException, type EventInput } from './buildEventRows';
import { findExactSlot, resolveStoredSeries } from './storedSeries';

// A file's exception states every value. Once the user has edited it or its series, the stored one
// inherits some. It is therefore merged as it shows, and the result is converted back.

export type EventItem = Omit<SourceItem, 'rows'> & { rows: readonly EventInput[] };

/** `shownRow` has the values that `row` shows, and inherits none. */
type InheritingException = { row: Override; shownRow: Override };

function findPatch(mutations: readonly Mutation[], id: Id): Partial<CalendarEvent> {
  const update = mutations.find((mutation) => mutation.id === id);
  return update?.kind === 'update' ? (update.patch as Partial<CalendarEvent>) : {};
}

/** Returns a function that gives a stored series as it is after `mutations`. */
function createSeriesFinder(mutations: readonly Mutation[], account: AccountIndex) {
  return memoize((id: Id) => {
    const root = account.findRow('events', id);
    return root ? resolveStoredSeries({ ...root, ...findPatch(mutations, id) }, account) : null;
  });
}

function findBaseEvent(series: Series | null, exception: Override): CalendarEvent | null {
  const slot = series && findExactSlot(series, exception.original_date);
  return slot && getBaseEvent(series, slot);
}

/**
 * The regular occurrence for each exception that the file has withdrawn and the user has edited.
 * Merging it reverts the file's changes, whereas a removal would take the user's with them.
 */
function listRevertedExceptions(
  fileRows: readonly EventInput[],
  snapshots: Record<Id, Snapshot>,
  account: AccountIndex,
): EventInput[] {
  const fileRowsById = new Map(fileRows.map((row) => [row.id, row]));
  return Object.keys(snapshots).flatMap((id) => {
    const row = !fileRowsById.has(id) && account.findRow('events', id);
    if (!row || !isOverride(row) || row.cancelled) return [];
    if (!isEdited('events', row, snapshots[id])) return [];
    const series = fileRowsById.get(row.series_id);
    const date = row.original_date;
    if (!series?.rrule || !isOccurrenceDate(series.rrule, series.date, date)) return [];
    return buildException({ row: series, dayShift: 0 }, date, setStartDate(series, date));
  });
}

function listInheritingExceptions(
  fileRows: readonly EventInput[],
  account: AccountIndex,
): InheritingException[] {
  const findSeries = createSeriesFinder([], account);
  return fileRows.flatMap((fileRow) => {
    const row = account.findRow('events', fileRow.id);
    if (!row?.inherited || !isOverride(row)) return [];
    const base = findBaseEvent(findSeries(row.series_id), row);
    if (!base) return [];
    const values = getEventValues(applyOverride(base, row));
    const shownRow = { ...row, ...values, inherited: null, series_properties: null };
    return { row, shownRow };
  });
}

/** By id: the occurrences of `exceptions` as their series gave them in the last imported file. */
function presumeRegularOccurrences(
  exceptions: readonly InheritingException[],
  snapshots: Record<Id, Snapshot>,
): Record<Id, Snapshot> {
  const entries = exceptions.flatMap(({ row }) => {
    const { series_id, original_date } = row;
    const { rrule, date, end_date, ...details } = snapshots[series_id] ?? {};
    // The file's change to an occurrence that the user deleted remains a conflict.
    if (!rrule || !date || row.cancelled) return [];

    const position = createSnapshot('events', {
      series_id,
      original_date,
      date: original_date,
      end_date: end_date && addDays(original_date, countDaysBetween(date, end_date)),
    });
    return [[row.id, { ...details, ...position }]];
  });
  return Object.fromEntries(entries);
}

/** Makes each of `exceptions` show its merged values under the series that `mutations` leave. */
function fitInheritingExceptions(
  mutations: readonly Mutation[],
  exceptions: readonly InheritingException[],
  account: AccountIndex,
): Mutation[] {
  const findSeries = createSeriesFinder(mutations, account);
  const updates = new Map<Id, Mutation[]>();
  for (const { row, shownRow } of exceptions) {
    const values = { ...shownRow, ...findPatch(mutations, row.id) };
    const base = findBaseEvent(findSeries(row.series_id), row);
    if (!base || values.cancelled) continue;

    const fitted = setExceptionValues({ ...row, cancelled: false }, base, values, 'occurrence');
    const fields = listChangedFields('events', row, fitted);
    const update = updateRow('events', row.id, pickFields(fitted, fields));
    updates.set(row.id, fields.length > 0 ? [update] : []);
  }
  return [...mutations.filter(({ id }) => !updates.has(id)), ...[...updates.values()].flat()];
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
 * takes the user's values and lines wherever it merely repeats its series as the file has it.
 */
function fitNewExceptions(
  mutations: readonly Mutation[],
  fileRows: readonly EventInput[],
  snapshots: Record<Id, Snapshot>,
  account: AccountIndex,
): Mutation[] {
  const findSeries = createSeriesFinder(mutations, account);
  const isSeriesEdited = memoize((id: Id) => {
    const root = account.findRow('events', id);
    const hasRanges = Boolean(findSeries(id)?.ranges.length);
    return root !== undefined && (hasRanges || !matchesSnapshot('events', root, snapshots[id]));
  });

  return mutations.flatMap((mutation) => {
    if (mutation.kind !== 'put' || !('series_id' in mutation.row)) return mutation;
    const { row } = mutation;
    if (!isOverride(row) || !isSeriesEdited(row.series_id)) return mutation;

    const base = findBaseEvent(findSeries(row.series_id), row);
    if (!base) return [];
    if (row.cancelled) return mutation;
    const fileRow = fileRows.find(({ id }) => id === row.series_id);
    const fileSeries = fileRow ? createSnapshot('events', fileRow) : snapshots[row.series_id];
    const inheritedProperties = listChangedProperties(base, row).filter(
      (property) => fileSeries && repeatsSeries(row, property, fileSeries),
    );
    const note = fileRow
      ? applyNoteEdit({ base: fileRow.note, current: base.note, incoming: row.note })
      : row.note;
    const fitted = { ...row, note, inherited: getEventValues(base) };
    return putRow('events', copyProperties(fitted, base, inheritedProperties));
  });
}

/** A cancelled occurrence has no content that could differ. */
export function getCarriedFields(row: EventInput) {
  return row.cancelled ? { id: row.id, cancelled: true } : row;
}

function planFileRows(item: EventItem, context: PlanContext): PlanItem {
  const { account } = context;
  const snapshots = account.findSource(item.key)?.snapshots ?? {};
  const fileRows = [...item.rows, ...listRevertedExceptions(item.rows, snapshots, account)];
  const rows = fileRows.map((row) => ({
    table: 'events' as const,
    fields: getCarriedFields(row),
    initialFields: row,
  }));
  const exceptions = listInheritingExceptions(fileRows, account);
  const shownRows = indexRows<'events'>(exceptions.map(({ shownRow }) => shownRow));
  const presumedBases = item.presumedBases ?? presumeRegularOccurrences(exceptions, snapshots);
  const planned = planItem({ ...item, rows, shownRows, presumedBases }, context);
  if (planned.outcome !== 'changed') return planned;

  const fittedMutations = fitInheritingExceptions(planned.mutations, exceptions, account);
  const mutations = fitNewExceptions(fittedMutations, item.rows, snapshots, account);
  if (mutations.some(({ table }) => table === 'events')) return { ...planned, mutations };
  return { ...planned, outcome: 'unchanged', reason: null, adaptations: [], mutations };
}

/** A deleted event keeps its row, cancelled, if overrides from its former series depend on it. */
export function planEventRows(item: EventItem, context: PlanContext): PlanItem {
  const planned = planFileRows(item, context);
  const root = context.account.findRow('events', item.id);
  const isDeleted = root?.cancelled && !isOverride(root) && item.rows[0]?.id === root.id;
  const isDamaged = planned.outcome === 'skipped' && !planned.isConflict;
  if (!isDeleted || isDamaged) return planned;

  if (!context.prefersFile) {
    return { ...skipItem(item.label, DELETED_REASONS.skipped), isConflict: true };
  }
  const mutations = [...planned.mutations, updateRow('events', root.id, { cancelled: false })];
  const reason = DELETED_REASONS.restored;
  return { ...planned, outcome: 'changed', reason, isConflict: true, mutations };
}
