import { dequal } from 'dequal/lite';

import { getGroupStamp, writeFields } from './mergeFields';
import type { Fields } from './mergeValues';
import type { OpResult, ValidUpsertOp } from './parseOp';
import {
  collectKnownDigests,
  filterParts,
  hashValue,
  listValuesReplacedSince,
  MAX_REPLACED_VALUES,
  rebuildValue,
} from './replacedValues';
import { retainParts } from './retainedParts';
import { UNWRITTEN_STAMP } from './stamps';
import type { LiveRecord, MergeState } from './syncRecord';
import type { Instant } from '../dates/instant';
import { expandFieldGroups, getDefaultValues, getMergeKind } from '../records/tables';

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
  if (isSuperseded) return { ok: true, value: retainParts(record, record, op) };

  const result = mergeCopy(record, op, copy.current_at);
  if (!result.ok) return result;
  const value = retainParts(record, result.value, op);
  return { ...result, value: { ...value, state: { ...value.state, copy } } };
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
  const unlinkedIds: Fields = op.unlinked_ids ?? {};
  const defaults = getDefaultValues(table);

  // The server knows no former values of what it got from another device's copy.
  const hasUnseenCopy = state.copy !== undefined && state.copy.current_at > pulledAt;
  const isFromUnseenCopy = (field: string) => hasUnseenCopy && !state.field_stamps?.[field];
  const listUnseenValues = (field: string) =>
    listValuesReplacedSince(state.replaced_values, field, pulledAt);

  function isKnownValue(field: string, value: unknown): boolean {
    if (dequal(value, stored[field])) return true;
    const digest = hashValue(value);
    return listUnseenValues(field).some((unseen) => unseen.digest === digest);
  }

  function isChanged(field: string): boolean {
    if (isKnownValue(field, copied[field])) return false;
    if (isFromUnseenCopy(field) && dequal(copied[field], defaults[field])) return false;
    // Unlinking is no edit. The parent's delete clears the link again if it still wins.
    return !(field in unlinkedIds && isKnownValue(field, unlinkedIds[field]));
  }
  const changed = expandFieldGroups(table, op.fields.filter(isChanged));
  if (changed.length === 0 && op.payload.updated_at <= record.row.updated_at) {
    return { ok: true, value: record };
  }

  const base: Fields = {};
  for (const field of changed.filter((name) => getMergeKind(table, name))) {
    const unseenValues = listUnseenValues(field);
    if (unseenValues.length === 0) {
      // Edits that cancel each other raise the stamp and replace no value.
      if ((state.field_stamps?.[field] ?? UNWRITTEN_STAMP) > op.payload.updated_at) {
        const knownDigests = collectKnownDigests(record, field);
        base[field] = filterParts(copied[field], (part) => knownDigests.has(hashValue(part)));
      }
      continue;
    }
    const isBaseKnown = !hasUnseenCopy && unseenValues.length < MAX_REPLACED_VALUES;
    const digests = isBaseKnown && unseenValues[0]?.part_digests;
    // With the default as its base, a merge keeps every line or step of both sides.
    base[field] = digests ? rebuildValue(digests, [stored[field], copied[field]]) : defaults[field];
  }
  const fields = changed.filter(
    (field) =>
      field in base ||
      op.payload.updated_at >= getGroupStamp(record, field) ||
      (isFromUnseenCopy(field) && isChanged(field) && dequal(stored[field], defaults[field])),
  );
  return writeFields(record, { ...op, changed, base }, expandFieldGroups(table, fields), writtenAt);
}
