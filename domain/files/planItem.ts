import { describeMerge, ROW_SET_FIELD } from './describeMerge';
import type { Adaptations } from './fitText';
import { saveSource } from './importSources';
import { findRowByKey, getRowKey } from './rowKeys';
import {
  createSnapshot,
  listContentFields,
  matchesSnapshot,
  mergeRow,
  type BaseHints,
  type Snapshot,
} from './snapshots';
import type { PlanContext, PlanItem } from './types';
import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import { deleteRow, putRow, updateRow, type Mutation } from '../records/mutations';
import { listChangedFields, listParentLinks, pickFields } from '../records/tables';
import type { Row, RowInput, TableName } from '../records/types';
import { parseRow, type FieldErrors } from '../records/validation';
import type { Fields } from '../sync/mergeValues';
import { MAX_TEXT_LENGTH } from '../text/text';

export type ItemLabel = Pick<PlanItem, 'table' | 'title' | 'date' | 'schedule' | 'isDone'>;

type RowIndex<Table extends TableName> = ReadonlyMap<Id, Row<Table>>;

export type SourceRow = {
  [Table in TableName]: {
    table: Table;
    /** What the file says. A field that it does not carry stays undefined, and is never reset. */
    fields: Partial<RowInput<Table>> & { id: Id };
    /** What only a new row takes, such as the date that "tomorrow" means today. */
    initialFields?: Partial<RowInput<Table>>;
  };
}[TableName];

/** One entry of a file, as the rows that hold it. */
export type SourceItem = {
  /** Identifies the item across files and accounts. Unique within a file. */
  key: string;
  /** The id of the main row, from `AccountIndex.claimItemId`. */
  id: Id;
  label: ItemLabel;
  /** Parents precede their children. A row that an earlier import had and this lacks is removed. */
  rows: readonly SourceRow[];
  adaptations: Adaptations;
  modifiedAt?: Instant | null;
  /** Set if the file holds only a part of the item: the only rows that it can remove. */
  scopeIds?: readonly Id[];
  /** A row that the user began separately, such as a diary entry, gains the file's values. */
  isAdditive?: boolean;
  /** Set if the item's rows are missing because of a retraction, which is no delete by the user. */
  isRetracted?: boolean;
  /** What the rows that `rows` lacks are presumed to have been, if no import recorded them. */
  presumedSnapshots?: Record<Id, Snapshot>;
  /** What the file is presumed to have said of its rows before, if no import recorded that. */
  presumedBases?: Record<Id, Snapshot>;
  baseHints?: BaseHints;
  /** Merged in place of the stored rows: an exception as it shows, or a repeat's current round. */
  shownRows?: ReadonlyMap<Id, Row>;
  /** Digests of the main row's `initialFields` that are recorded with those of its `fields`. */
  initialSnapshot?: Snapshot;
};

/** `row` is whole, and `incoming` is the part of it that the file carries. */
type ParsedRow = { table: TableName; row: Row; incoming: Fields };

/** What merging does to one row. `conflictFields` are those that the user changed too. */
type RowMerge = {
  mutations?: Mutation[];
  changedFields?: string[];
  conflictFields?: string[];
  errors?: FieldErrors;
};

export function indexRows<Table extends TableName>(rows: readonly Row<Table>[]): RowIndex<Table> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function skipItem(label: ItemLabel, reason: string): PlanItem {
  return { ...label, outcome: 'skipped', reason, adaptations: [], mutations: [] };
}

/** For an item of the file that the user has deleted since an earlier import. */
export const DELETED_REASONS = {
  skipped: 'You deleted it, so it stays deleted.',
  restored: 'You deleted it, and it comes back.',
};

function describeErrors(errors: FieldErrors): string {
  return 'note' in errors || 'body' in errors
    ? `Its text would be over ${MAX_TEXT_LENGTH.toLocaleString('en')} characters. Shorten it, then import again.`
    : `It can’t be saved. ${Object.values(errors).join(' ')}`;
}

/** The fields of `values`. Cancelling or restoring `current` counts as removing or adding a row. */
function listDescribedFields(current: Fields, values: Fields): string[] {
  const changesRowSet = 'cancelled' in values && values.cancelled !== current.cancelled;
  return changesRowSet ? [...Object.keys(values), ROW_SET_FIELD] : Object.keys(values);
}

function mergeStoredRow(
  { table, incoming }: ParsedRow,
  current: Row,
  baseVersion: BaseHints & { base: Snapshot | undefined },
  { now, prefersFile }: PlanContext,
): RowMerge {
  const { patch, conflicts } = mergeRow(table, { ...baseVersion, current, incoming });
  const conflictFields = listDescribedFields(current, conflicts);
  const changes = { ...patch, ...(prefersFile && conflicts) };
  if (Object.keys(changes).length === 0) return { conflictFields };

  const merged = parseRow(table, { ...current, ...changes, updated_at: now });
  if (!merged.ok) return { errors: merged.errors };
  const values = pickFields(merged.value, listChangedFields(table, current, merged.value));
  const changedFields = listDescribedFields(current, values);
  if (changedFields.length === 0) return { conflictFields };
  const mutations = [updateRow(table, current.id, values)];
  return { mutations, changedFields, conflictFields };
}

/** An addition or a removal. In a conflict it needs the user's consent. */
function changeRowSet(mutations: Mutation[], isConflict: boolean, context: PlanContext): RowMerge {
  const conflictFields = isConflict ? [ROW_SET_FIELD] : [];
  if (isConflict && !context.prefersFile) return { conflictFields };
  return { mutations, changedFields: [ROW_SET_FIELD], conflictFields };
}

export function isEdited(table: TableName, row: Row, snapshot: Snapshot | undefined): boolean {
  // The snapshot of a cancelled occurrence holds nothing else.
  if (snapshot?.cancelled && 'cancelled' in row) return !row.cancelled;
  if (!('inherited' in row) || !row.inherited || row.sequence > 0) {
    return !matchesSnapshot(table, row, snapshot);
  }

  // What an exception has inherited from an edit of its series is no edit of the exception.
  const digests = createSnapshot(table, row);
  const inheritedDigests = createSnapshot(table, row.inherited);
  return Object.keys(row.inherited).some(
    (field) => ![inheritedDigests[field], snapshot?.[field]].includes(digests[field]),
  );
}

/** Removes a row that the file no longer has. The user's work on it or under it is a conflict. */
function removeRow(
  key: string,
  snapshots: Record<string, Snapshot>,
  context: PlanContext,
): RowMerge {
  const { account } = context;
  const stored = findRowByKey(key, account);
  if (!stored) return {};

  const rows = [...account.listChildren(key).filter(({ isOwned }) => isOwned), stored];
  return changeRowSet(
    rows.map(({ table, row }) => deleteRow(table, row.id)),
    rows.some(({ table, row }) => isEdited(table, row, snapshots[getRowKey(table, row.id)])),
    context,
  );
}

/** Merges an item of which the account has at least one row. */
function mergeStoredItem(item: SourceItem, rows: readonly ParsedRow[], context: PlanContext) {
  const { account } = context;
  const snapshots = account.findSource(item.key)?.snapshots;
  const merges = new Map<string, RowMerge>();

  function addRow({ table, row }: ParsedRow): RowMerge {
    const parentIds = listParentLinks(table, row)
      .map(({ parentId }) => parentId)
      .filter((id) => merges.has(id));
    const isAbsent = (id: Id) => !account.findTable(id) && !merges.get(id)?.mutations;
    if (snapshots?.[getRowKey(table, row.id)] || parentIds.some(isAbsent)) return {};

    // Without snapshots the user may have deleted the row, or moved it with its parent.
    const hasConflict = (id: Id) => Boolean(merges.get(id)?.conflictFields?.length);
    const isKnownToBeNew = snapshots !== undefined || item.isAdditive || item.scopeIds;
    const hasOtherId =
      !isKnownToBeNew && parentIds.length === 0 && account.claimRowByContent(table, row);
    if (hasOtherId) return {};
    const isConflict = !isKnownToBeNew && (parentIds.length === 0 || parentIds.some(hasConflict));
    return changeRowSet([putRow(table, row)], isConflict, context);
  }

  /** Undefined unless the file has cancelled the occurrence `row` or restored it. */
  function mergeCancellation({ table, row }: ParsedRow, base: Snapshot): RowMerge | undefined {
    const stored = account.findRow('events', row.id);
    if (!stored || !('cancelled' in row) || row.cancelled === stored.cancelled) return undefined;
    if (row.cancelled === Boolean(base.cancelled)) return undefined;
    if (!row.cancelled) return changeRowSet([putRow(table, row)], false, context);
    const cancellation = updateRow('events', row.id, { cancelled: true });
    return changeRowSet([cancellation], stored.sequence > 0, context);
  }

  for (const parsed of rows) {
    const key = getRowKey(parsed.table, parsed.row.id);
    const current =
      item.shownRows?.get(parsed.row.id) ?? account.findRow(parsed.table, parsed.row.id);
    const base =
      snapshots?.[key] ?? item.presumedBases?.[key] ?? (item.isAdditive ? {} : undefined);
    const merge = current
      ? ((base && mergeCancellation(parsed, base)) ??
        mergeStoredRow(parsed, current, { ...item.baseHints, base }, context))
      : addRow(parsed);
    merges.set(key, merge);
  }
  const formerSnapshots = { ...item.presumedSnapshots, ...snapshots };
  for (const key of item.scopeIds ?? Object.keys(formerSnapshots)) {
    if (!merges.has(key)) merges.set(key, removeRow(key, formerSnapshots, context));
  }
  return [...merges.values()];
}

function planStoredItem(item: SourceItem, rows: ParsedRow[], context: PlanContext): PlanItem {
  const merges = mergeStoredItem(item, rows, context);
  const errors = merges.find((merge) => merge.errors)?.errors;
  if (errors) return skipItem(item.label, describeErrors(errors));

  const mutations = merges.flatMap((merge) => merge.mutations ?? []);
  const conflictFields = merges.flatMap((merge) => merge.conflictFields ?? []);
  const changedFields = merges.flatMap((merge) => merge.changedFields ?? []);
  const reason = describeMerge(changedFields, context.prefersFile ? [] : conflictFields) || null;
  const isConflict = conflictFields.length > 0;
  const planned = { ...item.label, reason, isConflict, adaptations: [], mutations };
  if (mutations.length === 0) return { ...planned, outcome: isConflict ? 'skipped' : 'unchanged' };
  return { ...planned, outcome: 'changed', adaptations: [...item.adaptations] };
}

function planRows(item: SourceItem, rows: ParsedRow[], context: PlanContext): PlanItem {
  const { account, prefersFile } = context;
  const formerIds = Object.keys(account.findSource(item.key)?.snapshots ?? {});
  const isStored =
    rows.some(({ table, row }) => item.shownRows?.has(row.id) || account.findRow(table, row.id)) ||
    [item.id, ...formerIds].some((id) => account.findRow(item.label.table, id));
  if (isStored || rows.length === 0) return planStoredItem(item, rows, context);

  const isConflict = formerIds.length > 0 && !item.isRetracted;
  if (isConflict && !prefersFile) {
    return { ...skipItem(item.label, DELETED_REASONS.skipped), isConflict };
  }
  return {
    ...item.label,
    outcome: 'added',
    reason: isConflict ? DELETED_REASONS.restored : null,
    isConflict,
    adaptations: [...item.adaptations],
    mutations: rows.map(({ table, row }) => putRow(table, row)),
  };
}

/**
 * Plans what the file changed in `item` since an import last read it, and leaves what the user did.
 * The mutations also record this reading.
 */
export function planItem(item: SourceItem, context: PlanContext): PlanItem {
  const { account, now, prefersFile } = context;
  const rows: ParsedRow[] = [];
  for (const { table, fields, initialFields } of item.rows) {
    const carriedFields = ['id', ...listContentFields(fields)];
    const input = { ...initialFields, ...pickFields<Fields>(fields, carriedFields) };
    const parsed = parseRow(table, { ...input, updated_at: now });
    if (!parsed.ok) return skipItem(item.label, describeErrors(parsed.errors));
    rows.push({ table, row: parsed.value, incoming: pickFields(parsed.value, carriedFields) });
  }

  const planned = planRows(item, rows, context);
  if (planned.outcome === 'skipped' && !planned.isConflict) return planned;

  const stored = account.findSource(item.key);
  const { modifiedAt = null } = item;
  if (modifiedAt && stored?.modified_at && modifiedAt < stored.modified_at) {
    if (planned.mutations.length === 0) return planned;
    const reason = 'You have imported a newer version of it.';
    if (!prefersFile) return { ...skipItem(item.label, reason), isConflict: true };
    planned.isConflict = true;
  }

  const snapshots = { ...(item.scopeIds && stored?.snapshots) };
  for (const id of item.scopeIds ?? []) delete snapshots[id];
  for (const { table, row, incoming } of rows) {
    const initial = row.id === item.id && item.initialSnapshot;
    snapshots[getRowKey(table, row.id)] = { ...initial, ...createSnapshot(table, incoming) };
  }
  const source = { id: account.getSourceId(item.key), kind: 'item' as const, target_id: item.id };
  const sourceMutations = saveSource(
    { ...source, snapshots, modified_at: modifiedAt, created_at: account.earlierImportStamp },
    stored,
    now,
  );
  const mutations = [...planned.mutations, ...sourceMutations];
  const keyChange = account.findKeyChange(item.key);
  if (!stored || !keyChange) return { ...planned, mutations };
  return {
    ...planned,
    reason: planned.reason && `It was ${keyChange} since the last import. ${planned.reason}`,
    mutations: [...mutations, deleteRow('import_sources', stored.id)],
  };
}
