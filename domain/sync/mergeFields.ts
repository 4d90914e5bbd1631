import { dequal } from 'dequal/lite';

import { isDiaryEntry, stampTexts } from './diaryVersions';
import { mergeValues, type Fields } from './mergeValues';
import { applyFields } from './ops';
import { rejectFields, rejectOp, type OpResult, type ValidUpsertOp } from './parseOp';
import { stampEdit } from './rowStamps';
import { clearSkippedTicks, stampSkip } from './skippedTicks';
import { getGroupStamp, getLaterStamp, isNewerWrite, raiseStamps } from './stamps';
import { getWorkStamp, type LiveRecord, type MergeState } from './syncRecord';
import {
  expandFieldGroups,
  getMergeKind,
  listForeignKeys,
  listWrittenFields,
  pickFields,
} from '../records/tables';
import type { DiaryEntry, Row, TableName } from '../records/types';
import { parseRow, type ParseResult } from '../records/validation';

export const MAX_OTHER_VERSIONS = 50;

export const TOO_MANY_VERSIONS_MESSAGE =
  'This day has too many other versions. Keep or discard some of them first.';

/** Merges an edit: text and checklists against their base, and other fields by their stamps. */
export function mergeFields(record: LiveRecord, op: ValidUpsertOp): OpResult<LiveRecord> {
  const fields = op.fields.filter(
    (field) => isMergedAgainstBase(op, field) || winsField(record, op, field),
  );
  const state = op.is_skip ? stampSkip(record.state, op.payload.updated_at) : record.state;
  return writeFields({ ...record, state }, op, fields);
}

export function isMergedAgainstBase({ table, base = {} }: ValidUpsertOp, field: string): boolean {
  return getMergeKind(table, field) !== undefined && Object.hasOwn(base, field);
}

/**
 * The value by which writes of `field` with one stamp are compared. A link outranks none, because a
 * copy in which a delete cleared a link still has the stamp of the edit that set it.
 */
function getTiebreakValue(table: TableName, row: Fields, field: string): unknown {
  const isLink = listForeignKeys(table).some(
    (key) => key.field === field && key.onDelete === 'unlink',
  );
  return isLink ? (row[field] ?? '') : pickFields(row, expandFieldGroups(table, [field]).sort());
}

function winsField({ row, state }: LiveRecord, op: ValidUpsertOp, field: string): boolean {
  const { table, payload } = op;
  const storedValue = getTiebreakValue(table, { ...row, ...state.unlinked_ids }, field);
  return isNewerWrite(
    { stamp: payload.updated_at, value: getTiebreakValue(table, payload, field) },
    { stamp: getGroupStamp(table, state, field), value: storedValue },
  );
}

/** Writes `fields` of the op. A text or checklist whose merge exceeds its limit is left out. */
function writeFields(
  record: LiveRecord,
  op: ValidUpsertOp,
  fields: readonly string[],
): OpResult<LiveRecord> {
  const stamp = op.payload.updated_at;
  const versions = { base: op.base ?? {}, current: record.row, incoming: op.payload };
  const { values, partStamps } = mergeValues(op.table, fields, versions, stamp, record.state);

  const merged = applyValidFields(record.row, op, fields, values);
  if (!merged.ok) {
    const fittingFields = fields.filter((field) => !(field in values && field in merged.errors));
    if (fittingFields.length === fields.length) return rejectFields(merged.errors);
    const message = 'With what another device added, this is too long. The rest of it was saved.';
    return { message, ...writeFields(record, op, fittingFields) };
  }

  const row = limitDiaryVersions(record.row, merged.value, op);
  if (!row.ok) return row;

  const { field_stamps = {}, is_generated, work_stamp, unlinked_ids } = record.state;
  const replacedFields = fields.filter((field) => !(field in values));
  const replacement = { before: record.row, after: row.value, fields: replacedFields, stamp };
  const state: MergeState = {
    ...stampEdit(op.table, { ...record.state, ...partStamps }, replacement),
    field_stamps: raiseStamps(field_stamps, fields, stamp),
    has_history: true,
    work_stamp: is_generated ? getLaterStamp(getWorkStamp(record), stamp) : work_stamp,
    unlinked_ids: unlinked_ids && omitKeys(unlinked_ids, fields),
  };
  if (isDiaryEntry(record.row) && isDiaryEntry(row.value)) {
    state.line_stamps = stampTexts(record.row, row.value, stamp, state.line_stamps);
  }
  return { ok: true, value: { ...record, row: clearSkippedTicks(row.value, state), state } };
}

function applyValidFields(
  row: Row,
  op: ValidUpsertOp,
  fields: readonly string[],
  mergedValues: Fields,
): ParseResult<Row> {
  const merged = { ...applyFields(row, op, fields), ...mergedValues };
  // Without a concurrent edit the result is the payload, which has been validated.
  if (dequal(merged, op.payload)) return { ok: true, value: merged };

  // A payload may omit members of a group. They keep their values unless the result is invalid.
  const parsed = parseRow(op.table, merged);
  if (parsed.ok) return parsed;
  const groupFields = listWrittenFields(op.table, op.payload, fields);
  return parseRow(op.table, { ...applyFields(row, op, groupFields), ...mergedValues });
}

function omitKeys<Value>(source: Record<string, Value>, keys: readonly string[]) {
  return Object.fromEntries(Object.entries(source).filter(([key]) => !keys.includes(key)));
}

function limitDiaryVersions(before: Row, merged: Row, op: ValidUpsertOp): OpResult<Row> {
  if (!isDiaryEntry(before) || !isDiaryEntry(merged)) return { ok: true, value: merged };
  if (!op.base_hashes) return { ok: true, value: dropPresumedVersions(before, merged) };
  return hasTooManyVersions(before, merged.other_versions)
    ? rejectOp(TOO_MANY_VERSIONS_MESSAGE)
    : { ok: true, value: merged };
}

export function hasTooManyVersions(before: DiaryEntry, versions: readonly string[]): boolean {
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
