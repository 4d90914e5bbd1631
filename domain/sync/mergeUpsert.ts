import { isDiaryEntry } from './diaryVersions';
import { mergeFields } from './mergeFields';
import { mergeRecoveredCopy, omitOwnEdits } from './mergeRecoveredCopy';
import { describeCopy, mergeResentCopy } from './mergeResentCopy';
import { mergeValues, rebasePatch } from './mergeValues';
import { getCreationEdit, isInsert } from './ops';
import type { OpResult, ValidUpsertOp } from './parseOp';
import { addReplacedValues } from './replacedValues';
import { buildBlankRow, canRetract } from './retractions';
import { getLaterStamp, isNewerWrite, raiseStamps, UNWRITTEN_STAMP } from './stamps';
import {
  describeRevival,
  isLive,
  listParentKeys,
  type LiveRecord,
  type MergeState,
  type SyncRecord,
} from './syncRecord';
import { toInstant, type Instant } from '../dates/instant';
import { getMergeKind, getTableDefinition, listChangedFields, pickFields } from '../records/tables';
import type { Row } from '../records/types';

/**
 * Merges an upsert into the record that it names, which is undefined if no op has named it before.
 * An op that loses returns `record` itself. Parents and children are the concern of `mergeBatch`.
 */
export function mergeUpsert(
  record: SyncRecord | undefined,
  op: ValidUpsertOp,
  now: Instant,
): OpResult<SyncRecord> {
  if (!isLive(record)) {
    if (record && !replacesTombstone(record, op)) return { ok: true, value: record };
    if (op.intent !== 'recover') return { ok: true, value: createRecord(record, op, now) };
    return mergeRecoveredCopy(createRecord(record, omitOwnEdits(op), now), op, now);
  }
  if (op.import_id) return mergeImportedRow(record, op, now);

  switch (op.intent) {
    case 'create':
      return mergeFields(mergeCreation(record, op), op, now);
    case 'insert':
    case 'reinsert':
      return { ok: true, value: mergeCreation(record, op) };
    case 'resend':
      return mergeResentCopy(record, op, now);
    case 'recover':
      return mergeRecoveredCopy(record, op, now);
    case undefined:
      return mergeFields(record, op, now);
  }
}

/** Whether the row was deleted only with one of the parents that `row` has. */
export function isCascadedFromParent({ table, state }: SyncRecord, row: Row): boolean {
  return listParentKeys(table, row).some(({ id }) => id === state.cascaded_from);
}

function replacesTombstone(tombstone: SyncRecord, op: ValidUpsertOp): boolean {
  // If that parent is still deleted, `mergeBatch` deletes the row again.
  if (isCascadedFromParent(tombstone, op.payload)) return true;

  const { stamp, deleted_at = stamp, is_retracted = false } = tombstone.state;
  const bringsWork = op.intent === 'create' || !canRetract(op.table, op.payload);
  if (is_retracted && bringsWork) return true;
  if (op.payload.updated_at <= stamp) return false;
  const hasSeenDelete = deleted_at < (op.pulled_at ?? UNWRITTEN_STAMP);
  return op.intent !== 'insert' || is_retracted || hasSeenDelete;
}

/** Whether the op's device wrote the row without knowing that a user had deleted it. */
function hasMissedDelete({ state }: SyncRecord, op: ValidUpsertOp): boolean {
  const { stamp, deleted_at = stamp, is_retracted } = state;
  if (is_retracted || op.follows_delete) return false;
  return op.pulled_at !== undefined && op.pulled_at <= deleted_at;
}

/** The fields that the op does not write stay unstamped, so that any other write wins them. */
function createRecord(
  tombstone: SyncRecord | undefined,
  op: ValidUpsertOp,
  now: Instant,
): LiveRecord {
  const stamp = op.payload.updated_at;
  const state: MergeState = { stamp, receipts: tombstone?.state.receipts, import_id: op.import_id };
  const isCreation = op.intent === 'create' || isInsert(op);

  if (isCreation || op.changed || op.base_hashes) {
    state.stamp = UNWRITTEN_STAMP;
    if (!isInsert(op)) state.field_stamps = raiseStamps({}, op.fields, stamp);
  }
  // A file's values are no edit, so they yield to an earlier edit of the same imported row.
  if (op.import_id) state.stamp = UNWRITTEN_STAMP;
  if (isCreation) Object.assign(state, describeCreation(op));
  if (op.intent === 'create') Object.assign(state, stampCreatedParts(op));
  const blankRow = op.intent === 'create' && buildBlankRow(op.table, op.payload);
  if (blankRow) {
    const change = { table: op.table, before: blankRow, after: op.payload };
    state.replaced_values = addReplacedValues(undefined, change, now);
  }
  if (isInsert(op)) state.is_generated = true;
  if (op.intent === 'resend') {
    state.copy = describeCopy(op, now);
    state.removed_hashes = op.removed_hashes;
  }
  const { cascaded_from, is_retracted, missing_since } = tombstone?.state ?? {};
  const lacksWork = is_retracted && missing_since !== undefined;
  // This creation edits a blank row, so it restores the deleted values as any newer edit does.
  const overridesDelete = blankRow && tombstone && hasMissedDelete(tombstone, op);
  if (op.intent === 'resend' && tombstone) {
    // The restore has erased the revival that the copy comes from, and what that revival lacked.
    Object.assign(state, describeRevival(tombstone, now));
  } else if (op.intent === 'recover' || cascaded_from || lacksWork || overridesDelete) {
    Object.assign(state, describeRevival(tombstone, now, isCreation ? undefined : op.pulled_at));
  }
  return { table: op.table, id: op.row_id, row: op.payload, state };
}

/** Lets the lines and items of several creations of one row merge by their age. */
function stampCreatedParts({ table, fields, base = {}, payload }: ValidUpsertOp) {
  const stamps = { incomingStamp: payload.updated_at, getCurrentStamp: () => UNWRITTEN_STAMP };
  const merged = mergeValues(table, fields, { base, current: base, incoming: payload }, stamps);
  return { item_stamps: merged.itemStamps, line_stamps: merged.lineStamps };
}

function describeCreation({ table, payload }: ValidUpsertOp) {
  const initialRow = { ...payload, ...getTableDefinition(table).getInitialValues?.(payload) };
  const editsText = listChangedFields(table, initialRow, payload).some(
    (field) => getMergeKind(table, field) === 'lines',
  );
  return { creation_stamp: payload.updated_at, creation_edits_text: editsText || undefined };
}

/**
 * Of all creations of one row, the earliest supplies the fields that nobody has written. Those that
 * edit an inherited text take precedence, so that it keeps the lines that its writer saw.
 */
function mergeCreation(record: LiveRecord, op: ValidUpsertOp): LiveRecord {
  const { table, payload } = op;
  const { row, state } = record;
  if (state.creation_stamp === undefined) return record;

  const fields = Object.keys(payload).filter(
    (field) => field !== 'updated_at' && !state.field_stamps?.[field],
  );
  const stored = { stamp: state.creation_stamp, value: pickFields(row, fields) };
  const incoming = { stamp: payload.updated_at, value: pickFields(payload, fields) };
  const creation = describeCreation(op);
  const takesPrecedence =
    creation.creation_edits_text === state.creation_edits_text
      ? isNewerWrite(stored, incoming)
      : creation.creation_edits_text;
  const updated_at = getLaterStamp(row.updated_at, payload.updated_at);
  const merged = { ...row, ...(takesPrecedence && incoming.value), updated_at } as Row;

  // A text that has been written keeps its edits, on the initial lines of that creation.
  const getInitialValues = (source: Row) => getCreationEdit(table, source).base;
  const writtenTexts = Object.keys(state.field_stamps ?? {}).filter(
    (field) => getMergeKind(table, field) === 'lines',
  );
  const versions = {
    base: getInitialValues(row),
    current: row,
    incoming: pickFields(getInitialValues(merged), writtenTexts),
  };
  return {
    ...record,
    row: { ...merged, ...rebasePatch(table, versions, updated_at) },
    state: { ...state, ...(takesPrecedence && creation) },
  };
}

/** The stored row stays. The text of a diary entry that was begun separately joins its versions. */
function mergeImportedRow(
  record: LiveRecord,
  op: ValidUpsertOp,
  now: Instant,
): OpResult<LiveRecord> {
  const { row } = record;
  const isSeparateEntry = isDiaryEntry(row) && row.created_at !== op.payload.created_at;
  if (!isSeparateEntry) return { ok: true, value: record };
  return mergeFields(record, { ...op, payload: { ...op.payload, updated_at: toInstant(0) } }, now);
}
