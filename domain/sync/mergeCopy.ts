import { dequal } from 'dequal/lite';

import { getGroupStamp, hashValue, writeFields } from './mergeFields';
import type { Fields } from './mergeValues';
import type { OpResult, ValidUpsertOp } from './parseOp';
import { UNWRITTEN_STAMP } from './stamps';
import type { LiveRecord, MergeState } from './syncRecord';
import type { Instant } from '../dates/instant';
import {
  expandFieldGroups,
  getDefaultValues,
  getMergeKind,
  getParentId,
  listForeignKeys,
  listParentLinks,
  pickFields,
} from '../records/tables';

/** A copy that includes pushes which its device never pulled is news to every other device. */
export function describeCopy(op: ValidUpsertOp, now: Instant): NonNullable<MergeState['copy']> {
  const { pulled_at = UNWRITTEN_STAMP } = op;
  const current_at = op.has_unpulled_push ? now : pulled_at;
  return { updated_at: op.payload.updated_at, pulled_at, current_at };
}

export function mergeResentCopy(
  record: LiveRecord,
  op: ValidUpsertOp,
  now: Instant,
): OpResult<LiveRecord> {
  const copy = describeCopy(op, now);
  const merged = record.state.copy;
  const isSuperseded =
    merged && copy.current_at < merged.pulled_at && copy.updated_at <= merged.updated_at;
  if (isSuperseded) return { ok: true, value: record };

  const result = mergeCopy(record, op, copy.current_at);
  if (!result.ok) return result;
  return { ...result, value: { ...result.value, state: { ...result.value.state, copy } } };
}

/** Restores the links that a delete cleared, and the edits that the reviving copy lacked. */
export function mergeRecoveredCopy(
  record: LiveRecord,
  op: ValidUpsertOp,
  now: Instant,
): OpResult<LiveRecord> {
  const { stamp, revived_at, unlinked_ids } = record.state;
  const links = listParentLinks(op.table, op.payload)
    .filter(({ field, parentId }) => unlinked_ids?.[field] === parentId)
    .map(({ field, parentId }) => [field, parentId]);
  const relinked = { ...record, row: { ...record.row, ...Object.fromEntries(links) } };

  const wasRevived = revived_at !== undefined && revived_at >= (op.pulled_at ?? UNWRITTEN_STAMP);
  if (!wasRevived || op.payload.updated_at <= stamp) return { ok: true, value: relinked };

  // An empty link in the copy may be the effect of another delete that has lost.
  const emptyLinks = listForeignKeys(op.table).filter((link) => !getParentId(op.payload, link));
  const fields = op.fields.filter((field) => !emptyLinks.some((link) => link.field === field));
  return mergeCopy(relinked, { ...op, fields }, now);
}

/**
 * A copy does not say which fields changed. A value that the server replaced after the device's
 * last pull is one that the device merely held; any other difference is a change.
 */
function mergeCopy(
  record: LiveRecord,
  op: ValidUpsertOp,
  writtenAt: Instant,
): OpResult<LiveRecord> {
  const { table, state } = record;
  const { pulled_at: pulledAt = UNWRITTEN_STAMP } = op;
  const stored: Fields = record.row;
  const copied: Fields = op.payload;
  const defaults = getDefaultValues(table);

  // The server knows no former values of a row that it got from another device's copy.
  const isFromUnseenCopy = (field: string) =>
    state.copy !== undefined && state.copy.current_at > pulledAt && !state.field_stamps?.[field];
  const listUnseenDigests = (field: string) =>
    (state.replaced_values?.[field] ?? [])
      .filter(({ replaced_at }) => replaced_at > pulledAt)
      .map(({ digest }) => digest);

  function isChanged(field: string): boolean {
    if (dequal(copied[field], stored[field])) return false;
    if (isFromUnseenCopy(field) && dequal(copied[field], defaults[field])) return false;
    return !listUnseenDigests(field).includes(hashValue(copied[field]));
  }
  const changed = expandFieldGroups(table, op.fields.filter(isChanged));
  if (changed.length === 0 && op.payload.updated_at <= record.row.updated_at) {
    return { ok: true, value: record };
  }

  // With their defaults as the base, texts and checklists that both sides changed are united.
  const unitedFields = changed.filter(
    (field) => getMergeKind(table, field) && listUnseenDigests(field).length > 0,
  );
  const fields = changed.filter(
    (field) =>
      unitedFields.includes(field) ||
      op.payload.updated_at >= getGroupStamp(record, field) ||
      (isFromUnseenCopy(field) && isChanged(field) && dequal(stored[field], defaults[field])),
  );
  const edit = { ...op, changed, base: pickFields(defaults, unitedFields) };
  return writeFields(record, edit, expandFieldGroups(table, fields), writtenAt);
}
