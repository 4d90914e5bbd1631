import { dequal } from 'dequal/lite';

import { isDiaryEntry } from './diaryVersions';
import { mergeCopies, mergeInitialValues, type RowCopy } from './mergeCopies';
import { hasTooManyVersions, mergeFields, TOO_MANY_VERSIONS_MESSAGE } from './mergeFields';
import type { Fields } from './mergeValues';
import { isCopy, isInsert } from './ops';
import { rejectFields, rejectOp, type OpResult, type ValidUpsertOp } from './parseOp';
import type { Creation } from './protocol';
import { buildBlankRow, canRetract } from './retractions';
import { clampRowStamps, inferStamps, stampEdit, stampInsertion } from './rowStamps';
import {
  getEarlierStamp,
  getLaterStamp,
  getLatestStamp,
  IMPORTED_STAMP,
  raiseStamps,
  UNWRITTEN_STAMP,
  type RowStamps,
} from './stamps';
import {
  getWorkStamp,
  isLive,
  listParentKeys,
  pickRowStamps,
  type LiveRecord,
  type MergeState,
  type SyncRecord,
} from './syncRecord';
import type { Instant } from '../dates/instant';
import { getTableDefinition, listParentLinks, pickFields } from '../records/tables';
import type { Row } from '../records/types';
import { parseRow } from '../records/validation';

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
    return { ok: true, value: stampReinsertion(createRecord(record, op, now), op) };
  }
  if (op.import_id) return mergeImportedRow(record, op);

  switch (op.intent) {
    case 'create':
      return mergeFields(mergeCreation(record, op), op);
    case 'insert':
    case 'reinsert':
      return { ok: true, value: stampReinsertion(mergeInsertion(record, op), op) };
    case 'resend':
      return mergeCopy(record, op);
    case 'recover':
      return mayLackCopy(record, op)
        ? mergeCopy(record, op)
        : { ok: true, value: restoreLinks(record, op) };
    case undefined:
      return mergeFields(record, op);
  }
}

/** Whether the op's row differs from the stored one in `updated_at` at most. */
export function hasSameValues({ row }: LiveRecord, { payload }: ValidUpsertOp): boolean {
  return dequal(row, { ...payload, updated_at: row.updated_at });
}

/** Whether the row was deleted only with one of the parents that `row` has. */
export function isCascadedFromParent({ table, state }: SyncRecord, row: Row): boolean {
  return listParentKeys(table, row).some(({ id }) => id === state.cascaded_from);
}

/** Whether the row had left the parent whose delete took it, by an edit that a restore has lost. */
function restoresLostMove({ state }: SyncRecord, op: ValidUpsertOp): boolean {
  const { cascaded_from, work_stamp } = state;
  if (!cascaded_from || !work_stamp) return false;
  const precedesRestore = op.intent === 'resend' || op.precedes_restore === true;
  return precedesRestore && op.payload.updated_at > work_stamp;
}

function replacesTombstone(tombstone: SyncRecord, op: ValidUpsertOp): boolean {
  // If the op's parent is deleted, `mergeBatch` deletes the row again.
  if (isCascadedFromParent(tombstone, op.payload) || restoresLostMove(tombstone, op)) return true;

  const { stamp, deleted_at = stamp, is_retracted = false, cascaded_from } = tombstone.state;
  if (is_retracted && bringsWork(op, tombstone.state.retracted_creation)) return true;
  if (op.payload.updated_at <= stamp) return false;
  const hasSeenDelete = deleted_at < (op.pulled_at ?? UNWRITTEN_STAMP);
  return op.intent !== 'insert' || is_retracted || hasSeenDelete || cascaded_from !== undefined;
}

/** Whether the op holds work that a retraction, of `creation` if it named one, did not take back. */
function bringsWork({ intent, payload }: ValidUpsertOp, creation?: Creation): boolean {
  if (!creation) return intent === 'create' || intent === 'reinsert' || !canRetract(payload);
  if (intent === 'insert') return false;
  return payload.created_at !== creation.created_at || payload.updated_at > creation.updated_at;
}

/** Whether the op's device wrote the row without knowing that a user had deleted it. */
function hasMissedDelete({ state }: SyncRecord, op: ValidUpsertOp): boolean {
  const { stamp, deleted_at = stamp, is_retracted } = state;
  if (is_retracted || op.follows_delete) return false;
  return op.pulled_at !== undefined && op.pulled_at <= deleted_at;
}

/** The fields that the op does not write stay unstamped, so that any other write wins them. */
function stampNewRow(op: ValidUpsertOp): RowStamps {
  const { table, payload, base = {}, fields } = op;
  const stamp = payload.updated_at;
  if (isCopy(op)) return clampRowStamps(op.stamps ?? inferStamps(table, payload), stamp);
  if (isInsert(op)) return stampInsertion(table, payload);

  const edit = { before: base, after: payload, fields, stamp };
  if (op.intent === 'create') return stampEdit(table, stampInsertion(table, payload), edit);
  // A file's values are no edit, so they yield to an earlier edit of the same row.
  if (op.import_id && !op.changed) return { stamp: UNWRITTEN_STAMP };
  if (op.changed || op.base_hashes) return stampEdit(table, { stamp: UNWRITTEN_STAMP }, edit);
  return { stamp };
}

/** Whether the op brings back the deleted row, or starts a new one under its id. */
function describeReplacement(
  tombstone: SyncRecord,
  op: ValidUpsertOp,
  now: Instant,
): Partial<MergeState> {
  const { stamp, cascaded_from, seen_hashes, work_stamp } = tombstone.state;
  // This creation edits a blank row, so it restores the deleted values as any newer edit does.
  const editsBlankRow = op.intent === 'create' && buildBlankRow(op.table, op.payload);
  if (isCopy(op) || cascaded_from || (editsBlankRow && hasMissedDelete(tombstone, op))) {
    return { revived_at: now, work_stamp };
  }
  return isDiaryEntry(op.payload)
    ? { line_stamps: raiseStamps({}, seen_hashes ?? [], stamp) }
    : { reset_stamp: getEarlierStamp(stamp, op.payload.updated_at) };
}

function createRecord(
  tombstone: SyncRecord | undefined,
  op: ValidUpsertOp,
  now: Instant,
): LiveRecord {
  const state: MergeState = {
    ...stampNewRow(op),
    ...(tombstone && describeReplacement(tombstone, op, now)),
    receipts: tombstone?.state.receipts,
    import_id: op.import_id,
    is_implied: op.is_implied,
  };
  const hasHistory = isCopy(op) ? op.stamps : tombstone || op.changed || isInsert(op);
  if (hasHistory) state.has_history = true;
  if (isInsert(op)) state.is_generated = true;
  // An edit that preceded a user's delete must not overwrite the initial values of the new row.
  if (state.reset_stamp && !tombstone?.state.is_retracted) {
    const fields = Object.keys(getTableDefinition(op.table).getInitialValues?.(op.payload) ?? {});
    state.field_stamps = raiseStamps(state.field_stamps ?? {}, fields, state.reset_stamp);
  }
  return { table: op.table, id: op.row_id, row: op.payload, state };
}

/** A `reinsert` replaces the tombstone of an older delete, so it also wins if that arrives later. */
function stampReinsertion(record: LiveRecord, op: ValidUpsertOp): LiveRecord {
  if (op.intent !== 'reinsert' || op.is_implied) return record;
  const work_stamp = getLaterStamp(getWorkStamp(record), op.payload.updated_at);
  return { ...record, state: { ...record.state, work_stamp } };
}

function toCopy({ row, state }: LiveRecord): RowCopy {
  return { row, stamps: pickRowStamps(state) };
}

function mergeCreation(record: LiveRecord, op: ValidUpsertOp): LiveRecord {
  if (record.state.creation_stamp === undefined) return record;

  const { row, stamps } = mergeInitialValues(toCopy(record), op);
  const state = { ...record.state, ...stamps, has_history: true };
  // A cleared link that came from the replaced creation must not be restored.
  if (state.unlinked_ids && stamps.creation_stamp !== record.state.creation_stamp) {
    const links = Object.entries(state.unlinked_ids);
    state.unlinked_ids = Object.fromEntries(
      links.filter(([field]) => stamps.field_stamps?.[field]),
    );
  }
  return { ...record, row, state };
}

/** The stored row stays if the merge would exceed a limit. */
function mergeInsertion(record: LiveRecord, op: ValidUpsertOp): LiveRecord {
  const merged = mergeCreation(record, op);
  const parsed = parseRow(op.table, merged.row);
  return parsed.ok ? { ...merged, row: parsed.value } : record;
}

function mergeCopy(record: LiveRecord, op: ValidUpsertOp): OpResult<LiveRecord> {
  // A revived row needs even inferred stamps, or any older copy would overwrite it.
  const addsStamps = op.stamps ?? record.state.revived_at;
  const isNewer = op.payload.updated_at > record.row.updated_at;
  if (!addsStamps && !isNewer && hasSameValues(record, op)) return { ok: true, value: record };

  const { unlinked_ids = {} } = record.state;
  const stored = { ...toCopy(record), row: { ...record.row, ...unlinked_ids } };
  const merged = mergeCopies(op.table, stored, { row: op.payload, stamps: stampNewRow(op) });
  const values: Fields = { ...stored.row, ...pickFields(merged.row, [...op.fields, 'updated_at']) };

  // A link that a delete cleared returns only from a copy that has it.
  const clearedLinks = Object.entries(unlinked_ids).filter(
    ([field, id]) => values[field] === id && (op.payload as Fields)[field] !== id,
  );
  for (const [field] of clearedLinks) values[field] = null;
  const parsed = parseRow(op.table, values);
  if (!parsed.ok) return rejectFields(parsed.errors);

  const row = parsed.value;
  const exceedsVersionLimit =
    isDiaryEntry(record.row) &&
    isDiaryEntry(row) &&
    hasTooManyVersions(record.row, row.other_versions);
  if (exceedsVersionLimit) return rejectOp(TOO_MANY_VERSIONS_MESSAGE);

  const state: MergeState = {
    ...record.state,
    ...merged.stamps,
    has_history: true,
    work_stamp: getLaterStamp(getWorkStamp(record), getLatestStamp(merged.stamps.field_stamps)),
    unlinked_ids: Object.fromEntries(clearedLinks),
  };
  return { ok: true, value: { ...record, row, state } };
}

/** False if the server has held the row ever since the device last pulled it. */
function mayLackCopy({ state }: LiveRecord, op: ValidUpsertOp): boolean {
  const { pulled_at = UNWRITTEN_STAMP, precedes_restore = false } = op;
  return precedes_restore || (state.revived_at !== undefined && state.revived_at >= pulled_at);
}

/** Restores the links of the op's copy that a delete has cleared. */
function restoreLinks(record: LiveRecord, { table, payload }: ValidUpsertOp): LiveRecord {
  const fields = listParentLinks(table, payload)
    .filter(({ field, parentId }) => record.state.unlinked_ids?.[field] === parentId)
    .map(({ field }) => field);
  return { ...record, row: { ...record.row, ...pickFields(payload, fields) } as Row };
}

/** The stored row stays. The text of a diary entry that was begun separately joins its versions. */
function mergeImportedRow(record: LiveRecord, op: ValidUpsertOp): OpResult<LiveRecord> {
  const { row } = record;
  const isSeparateEntry = isDiaryEntry(row) && row.created_at !== op.payload.created_at;
  if (!isSeparateEntry) return { ok: true, value: record };
  return mergeFields(record, { ...op, payload: { ...op.payload, updated_at: IMPORTED_STAMP } });
}
