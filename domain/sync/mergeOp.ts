import { dequal } from 'dequal/lite';

import { isDiaryEntry, keepUnseenTexts } from './diaryVersions';
import { applyFields } from './ops';
import {
  rejectFields,
  rejectOp,
  type OpResult,
  type ValidDeleteOp,
  type ValidOp,
  type ValidUpsertOp,
} from './parseOp';
import { getLaterStamp } from './stamps';
import {
  getUpdatedAt,
  UNWRITTEN_STAMP,
  type MergeState,
  type RecordKey,
  type SyncRecord,
} from './syncRecord';
import { toInstant, type Instant } from '../dates/instant';
import { expandFieldGroups } from '../records/tables';
import type { DiaryEntry, Row } from '../records/types';
import { parseRow, type ParseResult } from '../records/validation';

export const MAX_OTHER_VERSIONS = 50;

/**
 * Merges one op into the record that it names, which is undefined if no op has named it before.
 * An op that loses returns `record` itself. Parents and children are the concern of `mergeBatch`.
 */
export function mergeOp(record: SyncRecord | undefined, op: ValidOp): OpResult<SyncRecord> {
  if (op.op === 'delete') return { ok: true, value: mergeDelete(record, op) };
  if (record?.row && op.import_id) return mergeImportedRow(record, record.row, op);
  if (record?.row) return mergeFields(record, record.row, op);

  // An edit presupposes its row, so only a whole row that is newer replaces a tombstone.
  if (record && (op.changed || op.payload.updated_at <= record.state.stamp)) {
    return op.base_hashes && op.fields.includes('body')
      ? rejectOp('This diary entry was deleted on another device.')
      : { ok: true, value: record };
  }
  return { ok: true, value: createRecord(op, record?.state ?? { stamp: UNWRITTEN_STAMP }) };
}

/** The fields that the op does not write keep the stamp of `previous`, so other writes win them. */
function createRecord(op: ValidUpsertOp, previous: MergeState): SyncRecord {
  const stamp = op.payload.updated_at;
  const isPartial = op.changed !== undefined || op.base_hashes !== undefined;
  const state = isPartial ? stampFields(previous, op.fields, stamp) : { ...previous, stamp };
  return {
    table: op.table,
    id: op.row_id,
    row: op.payload,
    state: { ...state, import_id: op.import_id },
  };
}

/** The stored row stays. The text of a diary entry that was begun separately joins its versions. */
function mergeImportedRow(record: SyncRecord, row: Row, op: ValidUpsertOp): OpResult<SyncRecord> {
  const isSeparateEntry = isDiaryEntry(row) && row.created_at !== op.payload.created_at;
  if (!isSeparateEntry) return { ok: true, value: record };
  return mergeFields(record, row, { ...op, payload: { ...op.payload, updated_at: toInstant(0) } });
}

function mergeDelete(record: SyncRecord | undefined, op: ValidDeleteOp): SyncRecord {
  const stamp = op.payload.updated_at;
  if (!record) return buildTombstone({ table: op.table, id: op.row_id }, stamp);
  if (getUpdatedAt(record) > stamp) return record;
  if (op.import_id && op.import_id !== record.state.import_id) return record;

  if (op.base_hashes && record.row && isDiaryEntry(record.row)) {
    const remainder = keepUnseenTexts(record.row, op.base_hashes);
    if (remainder) return { ...record, row: remainder };
  }
  return buildTombstone(record, stamp);
}

export function buildTombstone(
  { table, id, state }: RecordKey & { state?: MergeState },
  stamp: Instant,
): SyncRecord {
  return { table, id, row: null, state: { stamp, receipts: state?.receipts } };
}

function mergeFields(record: SyncRecord, row: Row, op: ValidUpsertOp): OpResult<SyncRecord> {
  const winningFields = op.fields.filter((field) =>
    isNewerThanGroup(op, expandFieldGroups(op.table, [field]), row, record.state),
  );

  const merged = applyValidFields(row, op, winningFields);
  if (!merged.ok) return rejectFields(merged.errors);

  let mergedRow = merged.value;
  if (isDiaryEntry(row) && isDiaryEntry(mergedRow)) {
    if (!op.base_hashes) mergedRow = dropPresumedVersions(row, mergedRow);
    else if (hasTooManyVersions(row, mergedRow.other_versions)) {
      return rejectOp('This day has too many other versions. Keep or discard some of them first.');
    }
  }
  const state = stampFields(record.state, winningFields, op.payload.updated_at);
  return { ok: true, value: { ...record, row: mergedRow, state } };
}

function applyValidFields(row: Row, op: ValidUpsertOp, fields: string[]): ParseResult<Row> {
  const merged = applyFields(row, op, fields);
  // Without a concurrent edit the result is the payload, which has been validated.
  if (dequal(merged, op.payload)) return { ok: true, value: merged };

  // A payload may omit members of a group. They keep their values unless the result is invalid.
  const parsed = parseRow(op.table, merged);
  if (parsed.ok) return parsed;
  return parseRow(op.table, applyFields(row, op, expandFieldGroups(op.table, fields)));
}

/** Between equal stamps the greater JSON wins, so that the order of arrival does not matter. */
function isNewerThanGroup(
  op: ValidUpsertOp,
  group: readonly string[],
  row: Row,
  state: MergeState,
): boolean {
  const groupStamp = group
    .map((field) => state.field_stamps?.[field] ?? state.stamp)
    .reduce(getLaterStamp);
  if (op.payload.updated_at !== groupStamp) return op.payload.updated_at > groupStamp;

  const serializeGroup = (source: Record<string, unknown>) =>
    JSON.stringify(group.map((field) => source[field]));
  return serializeGroup(op.payload) > serializeGroup(row);
}

function stampFields(state: MergeState, fields: readonly string[], stamp: Instant): MergeState {
  if (fields.length === 0) return state;
  const field_stamps = { ...state.field_stamps };
  for (const field of fields) field_stamps[field] = stamp;
  return { ...state, field_stamps };
}

function hasTooManyVersions(before: DiaryEntry, versions: readonly string[]): boolean {
  return versions.length > Math.max(MAX_OTHER_VERSIONS, before.other_versions.length);
}

/**
 * An op without `base_hashes` may or may not have seen the stored text, so its conflict is only
 * presumed. It adds no version that the body contains anyway, and none to a full list.
 */
function dropPresumedVersions(before: DiaryEntry, merged: DiaryEntry): DiaryEntry {
  const versions = merged.other_versions.filter(
    (text) => before.other_versions.includes(text) || !merged.body.includes(text),
  );
  return {
    ...merged,
    other_versions: hasTooManyVersions(before, versions) ? before.other_versions : versions,
  };
}
