import {
  hashText,
  includesDiaryText,
  isDiaryEntry,
  listTexts,
  mergeOtherVersions,
} from './diaryVersions';
import type { DeleteOp, SyncOp, UpsertOp } from './protocol';
import { getLaterStamp } from './stamps';
import type { RecordKey } from './syncRecord';
import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import {
  getDefaultValues,
  getTableDefinition,
  listChangedFields,
  listParentLinks,
  pickFields,
} from '../records/tables';
import type { Row, TableName } from '../records/types';

export function getOpKey(op: Pick<SyncOp, 'table' | 'row_id'>): RecordKey {
  return { table: op.table, id: op.row_id };
}

export function isInsert({ intent }: Pick<UpsertOp, 'intent'>): boolean {
  return intent === 'insert' || intent === 'reinsert';
}

export function isCopy({ intent }: Pick<UpsertOp, 'intent'>): boolean {
  return intent === 'resend' || intent === 'recover';
}

/** The links of a `recover` op's row that a parent's delete can have cleared. Empty for other ops. */
export function listRecoveredLinkFields({ table, payload, intent }: UpsertOp): string[] {
  if (intent !== 'recover') return [];
  return listParentLinks(table, payload)
    .filter(({ onDelete }) => onDelete === 'unlink')
    .map(({ field }) => field);
}

/** The op that turns `before` into `after`. Without `before` it creates the row. */
export function buildUpsertOp(id: string, table: TableName, after: Row, before?: Row): UpsertOp {
  const op = buildWholeRowOp(id, table, after);
  if (before) {
    op.changed = listChangedFields(table, before, after);
    // `base_hashes` stands for diary text, which is saved on every keystroke.
    const baseFields = op.changed.filter((field) => !includesDiaryText([field]));
    op.base = pickFields(before, [...baseFields, 'updated_at']);
  }
  if (isDiaryEntry(after) && includesDiaryText(op.changed)) op.base_hashes = hashTexts(before);
  return op;
}

export function buildWholeRowOp(id: string, table: TableName, row: Row): UpsertOp {
  return { id, table, row_id: row.id, op: 'upsert', payload: row, created_at: row.updated_at };
}

/** With `before`, deleting a diary entry removes only the texts that the device has seen. */
export function buildDeleteOp(
  id: string,
  table: TableName,
  rowId: Id,
  stamp: Instant,
  before?: Row,
): DeleteOp {
  const payload = { updated_at: stamp };
  const op: DeleteOp = { id, table, row_id: rowId, op: 'delete', payload, created_at: stamp };
  if (before && isDiaryEntry(before)) op.base_hashes = hashTexts(before);
  return op;
}

export function hashTexts(row: Row | undefined): string[] {
  return row && isDiaryEntry(row) ? listTexts(row).map(hashText) : [];
}

/** The creation of `row` as an edit of the values that it started from. */
export function getCreationEdit(
  table: TableName,
  row: Row,
): Required<Pick<UpsertOp, 'changed' | 'base'>> {
  const initialValues = getTableDefinition(table).getInitialValues?.(row);
  const base = { ...getDefaultValues(table), ...initialValues, created_at: row.created_at };
  return { base, changed: listChangedFields(table, base, row) };
}

/** The op's row as it was on the device before the edit. */
export function getBaseRow({ payload, base }: Pick<UpsertOp, 'payload' | 'base'>): Row {
  return { ...payload, ...base } as Row;
}

/**
 * One op with the effect of two consecutive edits of one row. `earlier` must never have been
 * sent, and `later` must change every field that `earlier` changes.
 */
export function combineEdits(earlier: UpsertOp, later: UpsertOp): UpsertOp {
  return {
    ...later,
    base: earlier.base && { ...later.base, ...earlier.base },
    base_hashes: earlier.base_hashes ?? later.base_hashes,
  };
}

/** Copies `fields` from the op's payload to `row`. Diary text that either side loses is kept. */
export function applyFields(
  row: Row,
  op: Pick<UpsertOp, 'payload' | 'changed' | 'base_hashes'>,
  fields: readonly string[],
): Row {
  const { payload, changed } = op;
  const updated_at = getLaterStamp(row.updated_at, payload.updated_at);
  const merged = { ...row, ...pickFields(payload, fields), updated_at } as Row;
  if (!isDiaryEntry(row) || !isDiaryEntry(payload) || !includesDiaryText(changed)) return merged;

  const edit = {
    entry: payload,
    baseHashes: op.base_hashes ?? [],
    writesBody: changed?.includes('body') ?? true,
  };
  const body = fields.includes('body') ? payload.body : row.body;
  return { ...merged, other_versions: mergeOtherVersions(row, edit, body) } as Row;
}
