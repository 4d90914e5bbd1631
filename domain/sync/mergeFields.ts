import { dequal } from 'dequal/lite';

import { isDiaryEntry } from './diaryVersions';
import { mergeValues, type Fields } from './mergeValues';
import { applyFields } from './ops';
import { rejectFields, rejectOp, type OpResult, type ValidUpsertOp } from './parseOp';
import { addReplacedValues } from './replacedValues';
import { getLaterStamp, isNewerWrite, raiseStamps } from './stamps';
import { getFieldStamp, getWorkStamp, type LiveRecord, type MergeState } from './syncRecord';
import type { Instant } from '../dates/instant';
import { expandFieldGroups, getMergeKind, pickFields } from '../records/tables';
import type { DiaryEntry, Row } from '../records/types';
import { parseRow, type ParseResult } from '../records/validation';

export const MAX_OTHER_VERSIONS = 50;

export function getGroupStamp({ table, state }: LiveRecord, field: string): Instant {
  return expandFieldGroups(table, [field])
    .map((member) => getFieldStamp(state, member))
    .reduce(getLaterStamp);
}

/** Merges an edit: text and checklists against their base, and other fields by their stamps. */
export function mergeFields(
  record: LiveRecord,
  op: ValidUpsertOp,
  now: Instant,
): OpResult<LiveRecord> {
  const fields = op.fields.filter(
    (field) => isMergedAgainstBase(op, field) || winsField(record, op, field),
  );
  return writeFields(record, op, fields, now);
}

export function isMergedAgainstBase({ table, base = {} }: ValidUpsertOp, field: string): boolean {
  return getMergeKind(table, field) !== undefined && Object.hasOwn(base, field);
}

function winsField(record: LiveRecord, op: ValidUpsertOp, field: string): boolean {
  const { row, state } = record;
  const group = expandFieldGroups(op.table, [field]).sort();
  const pickGroup = (source: Fields) => pickFields(source, group);

  // The stamp of a copy is only an upper bound for each field that the copy merely held.
  const isFromCopy = state.copy ?? state.revived_at;
  const isMerelyHeld = isFromCopy && group.every((member) => !state.field_stamps?.[member]);
  if (isMerelyHeld && op.base && dequal(pickGroup(op.base), pickGroup(row))) return true;

  return isNewerWrite(
    { stamp: op.payload.updated_at, value: pickGroup(op.payload) },
    { stamp: getGroupStamp(record, field), value: pickGroup(row) },
  );
}

/** Writes `fields` of the op. A text or checklist whose merge exceeds its limit is left out. */
export function writeFields(
  record: LiveRecord,
  op: ValidUpsertOp,
  fields: readonly string[],
  writtenAt: Instant,
): OpResult<LiveRecord> {
  const stamp = op.payload.updated_at;
  const { values, itemStamps, lineStamps } = mergeValues(
    op.table,
    fields,
    { base: op.base ?? {}, current: record.row, incoming: op.payload },
    {
      incomingStamp: stamp,
      getCurrentStamp: (field) => getFieldStamp(record.state, field),
      itemStamps: record.state.item_stamps,
      lineStamps: record.state.line_stamps,
    },
  );

  const merged = applyValidFields(record.row, op, fields, values);
  if (!merged.ok) {
    const fittingFields = fields.filter((field) => !(field in values && field in merged.errors));
    if (fittingFields.length === fields.length) return rejectFields(merged.errors);
    const message = 'With what another device added, this is too long. The rest of it was saved.';
    return { message, ...writeFields(record, op, fittingFields, writtenAt) };
  }

  const row = limitDiaryVersions(record.row, merged.value, op);
  if (!row.ok) return row;

  const { field_stamps = {}, is_generated, work_stamp, unlinked_ids } = record.state;
  const change = { table: op.table, before: record.row, after: row.value };
  const replacedValues = addReplacedLinks(record, fields, writtenAt);
  const state: MergeState = {
    ...record.state,
    field_stamps: raiseStamps(field_stamps, fields, stamp),
    item_stamps: itemStamps,
    line_stamps: lineStamps,
    replaced_values: addReplacedValues(replacedValues, change, writtenAt),
    work_stamp: is_generated ? getLaterStamp(getWorkStamp(record), stamp) : work_stamp,
    unlinked_ids: unlinked_ids && omitKeys(unlinked_ids, fields),
  };
  return { ok: true, value: { ...record, row: row.value, state } };
}

/** Writing a foreign key that a delete cleared also replaces the link that it held before. */
function addReplacedLinks(record: LiveRecord, fields: readonly string[], writtenAt: Instant) {
  const { table, row, state } = record;
  const links = Object.entries(state.unlinked_ids ?? {}).filter(([key]) => fields.includes(key));
  if (links.length === 0) return state.replaced_values;
  const change = { table, before: { ...row, ...Object.fromEntries(links) }, after: row };
  return addReplacedValues(state.replaced_values, change, writtenAt);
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
  const groupFields = expandFieldGroups(op.table, fields);
  return parseRow(op.table, { ...applyFields(row, op, groupFields), ...mergedValues });
}

function omitKeys<Value>(source: Record<string, Value>, keys: readonly string[]) {
  return Object.fromEntries(Object.entries(source).filter(([key]) => !keys.includes(key)));
}

function limitDiaryVersions(before: Row, merged: Row, op: ValidUpsertOp): OpResult<Row> {
  if (!isDiaryEntry(before) || !isDiaryEntry(merged)) return { ok: true, value: merged };
  if (!op.base_hashes) return { ok: true, value: dropPresumedVersions(before, merged) };
  return hasTooManyVersions(before, merged.other_versions)
    ? rejectOp('This day has too many other versions. Keep or discard some of them first.')
    : { ok: true, value: merged };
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
