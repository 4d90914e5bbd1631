import type { Fields } from './mergeValues';
import type { ValidUpsertOp } from './parseOp';
import {
  collectKnownDigests,
  getPartId,
  hashValue,
  listParts,
  listValuesReplacedSince,
  MAX_REPLACED_VALUES,
} from './replacedValues';
import type { LiveRecord } from './syncRecord';
import { getMergeKind, getTableDefinition } from '../records/tables';
import type { TableName } from '../records/types';
import { parseRow } from '../records/validation';

// A part is a line of a text or a step of a checklist. After a revival or an earlier restore, the
// later of two copies can lack a part that no user removed. A resend therefore drops a part only if
// the server or a device has seen its removal.

export const MAX_REMOVED_HASHES = 2000;

/** Excludes `increments`: a retained one that a user had replaced would imply a false check. */
export function listTextFields(table: TableName): string[] {
  const { mergeKinds = {} } = getTableDefinition(table);
  return Object.keys(mergeKinds).filter((field) => field !== 'increments');
}

/** The hashes of the parts that `before` has and `after` lacks. */
export function hashRemovedParts(table: TableName, before: Fields, after: Fields): string[] {
  return listTextFields(table)
    .filter((field) => before[field] !== after[field])
    .flatMap((field) => subtractParts(before[field], after[field]))
    .map(hashPart);
}

/**
 * Appends to `merged`, the merge of `stored` and a resend, the parts that it dropped without a known
 * removal. Removes the parts retained earlier whose removal the resend reports.
 */
export function retainParts(stored: LiveRecord, merged: LiveRecord, op: ValidUpsertOp): LiveRecord {
  const { removed_hashes: earlierHashes = [] } = stored.state;
  const removedHashes = new Set([...earlierHashes, ...(op.removed_hashes ?? [])]);
  const retainedHashes = new Set(stored.state.retained_hashes);
  const isRemoved = (part: unknown) => removedHashes.has(hashPart(part));
  const storedRow: Fields = stored.row;
  const mergedRow: Fields = merged.row;

  const values: Fields = {};
  for (const field of listTextFields(op.table)) {
    const candidates = [...listParts(storedRow[field]), ...listUnknownParts(stored, op, field)];
    const retained = subtractParts(candidates, mergedRow[field]).filter((part) => !isRemoved(part));
    const obsolete = subtractParts(mergedRow[field], (op.payload as Fields)[field]).filter(
      (part) => retainedHashes.has(hashPart(part)) && isRemoved(part),
    );
    if (retained.length === 0 && obsolete.length === 0) continue;

    for (const part of retained) retainedHashes.add(hashPart(part));
    for (const part of obsolete) retainedHashes.delete(hashPart(part));
    const parts = [...listParts(mergedRow[field]), ...retained].filter(
      (part) => !obsolete.includes(part),
    );
    values[field] = getMergeKind(op.table, field) === 'items' ? parts : parts.join('\n') || null;
  }

  const state = { ...merged.state };
  if (op.removed_hashes) state.removed_hashes = [...removedHashes].slice(-MAX_REMOVED_HASHES);
  if (Object.keys(values).length === 0) return { ...merged, state };

  // Parsing fails if the retained parts exceed a field's length limit.
  const parsed = parseRow(op.table, { ...merged.row, ...values });
  if (!parsed.ok) return { ...merged, state };
  const retained_hashes = [...retainedHashes].slice(-MAX_REMOVED_HASHES);
  return { ...merged, row: parsed.value, state: { ...state, retained_hashes } };
}

function hashPart(part: unknown): string {
  return hashValue(getPartId(part));
}

/** The parts of `value` that `other` lacks, except blank lines. */
function subtractParts(value: unknown, other: unknown): unknown[] {
  const excludedIds = new Set(['', ...listParts(other).map(getPartId)]);
  return listParts(value).filter((part) => !excludedIds.has(getPartId(part)));
}

/** The parts of the resend that `record` never had. None if its history is too short to tell. */
function listUnknownParts(record: LiveRecord, op: ValidUpsertOp, field: string): unknown[] {
  const parts = subtractParts((op.payload as Fields)[field], (record.row as Fields)[field]);
  const history = listValuesReplacedSince(record.state.replaced_values, field, op.pulled_at);
  const isHistoryComplete =
    history.length < MAX_REPLACED_VALUES && history.every((value) => value.part_digests);
  if (parts.length === 0 || !isHistoryComplete) return [];

  const knownHashes = new Set([
    ...collectKnownDigests(record, field),
    ...Object.keys(record.state.item_stamps ?? {}).map(hashValue),
  ]);
  return parts.filter((part) => !knownHashes.has(hashPart(part)));
}
