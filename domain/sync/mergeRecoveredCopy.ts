import { dequal } from 'dequal/lite';

import { mergeFields } from './mergeFields';
import type { Fields } from './mergeValues';
import { getBaseRow, getCreationEdit } from './ops';
import type { OpResult, ValidUpsertOp } from './parseOp';
import {
  collectKnownDigests,
  filterParts,
  getPartId,
  hashValue,
  listParts,
} from './replacedValues';
import { UNWRITTEN_STAMP } from './stamps';
import { findFormerStamps, getFieldStamp, type LiveRecord } from './syncRecord';
import type { Instant } from '../dates/instant';
import {
  expandFieldGroups,
  getMergeKind,
  getParentId,
  listForeignKeys,
  listParentLinks,
  pickFields,
} from '../records/tables';

// A recovered copy is a row as its device had pulled it at `pulled_at`, under the device's own edits
// since then. `base` holds the values that those edits replaced.

export function omitOwnEdits(op: ValidUpsertOp): ValidUpsertOp {
  return { ...op, payload: getBaseRow(op), base: undefined };
}

/** Restores the links that a delete cleared, and the edits that the reviving device lacked. */
export function mergeRecoveredCopy(
  record: LiveRecord,
  op: ValidUpsertOp,
  now: Instant,
): OpResult<LiveRecord> {
  const { revived_at, missing_since = UNWRITTEN_STAMP } = record.state;
  const { pulled_at = UNWRITTEN_STAMP, precedes_restore = false } = op;
  const wasRevived = precedes_restore || (revived_at !== undefined && revived_at >= pulled_at);
  const relinked = restoreLinks(record, op, wasRevived);
  if (!wasRevived) return { ok: true, value: relinked };

  const ownEdit = buildOwnEdit(relinked, op);
  if (pulled_at < missing_since) return mergeFields(relinked, ownEdit, now);
  const merged = mergeFields(relinked, buildPulledEdit(relinked, op), now);
  return merged.ok ? mergeFields(merged.value, ownEdit, now) : merged;
}

function restoreLinks(record: LiveRecord, op: ValidUpsertOp, wasRevived: boolean): LiveRecord {
  const { unlinked_ids, field_stamps } = record.state;
  const links = listParentLinks(op.table, op.payload)
    .filter((link) => getParentId(record.row, link) === null)
    .filter(
      ({ field, parentId }) =>
        unlinked_ids?.[field] === parentId || (wasRevived && !field_stamps?.[field]),
    )
    .map(({ field, parentId }) => [field, parentId]);
  if (links.length === 0) return record;
  return { ...record, row: { ...record.row, ...Object.fromEntries(links) } };
}

/** Leaves out the single values that the record has or has had since it was revived. */
function listNewFields(record: LiveRecord, copied: Fields, fields: readonly string[]): string[] {
  const { table, state } = record;
  const stored: Fields = record.row;
  // An empty link in the copy may be the effect of another delete that has lost.
  const emptyLinks = listForeignKeys(table).filter((link) => !getParentId(copied, link));

  function isNew(field: string): boolean {
    if (dequal(copied[field], stored[field])) return false;
    if (getMergeKind(table, field)) return true;
    const digest = hashValue(copied[field]);
    const wasReplaced = state.replaced_values?.[field]?.some((value) => value.digest === digest);
    return !wasReplaced && !emptyLinks.some((link) => link.field === field);
  }
  return expandFieldGroups(table, fields.filter(isNew));
}

/** Whether the copy has `field` from an earlier reviving copy that is older than the record's. */
function isFromOlderCopy({ state }: LiveRecord, op: ValidUpsertOp, field: string): boolean {
  const formerStamps = findFormerStamps(state, op.pulled_at);
  if (!formerStamps || formerStamps.field_stamps?.[field]) return false;
  return formerStamps.stamp < getFieldStamp(state, field);
}

/** It removes no line or step, because the reviving copy may have held edits that no pull had. */
function buildPulledEdit(record: LiveRecord, op: ValidUpsertOp): ValidUpsertOp {
  const { table } = op;
  const payload = getBaseRow(op);
  const pulled: Fields = payload;
  const setFields = record.state.creation_stamp
    ? getCreationEdit(table, payload).changed
    : op.fields;
  const candidates = op.fields
    .filter((field) => setFields.includes(field))
    .filter((field) => getMergeKind(table, field) ?? !Object.hasOwn(op.base ?? {}, field))
    .filter((field) => getMergeKind(table, field) ?? !isFromOlderCopy(record, op, field));
  const fields = listNewFields(record, payload, candidates);

  // With the stored values as its base, it wins every field that nobody has written since.
  const isLaterCopy = payload.updated_at >= record.state.stamp;
  const base: Fields = isLaterCopy ? pickFields(record.row, fields) : {};
  for (const field of fields.filter((name) => getMergeKind(table, name))) {
    const knownDigests = collectKnownDigests(record, field);
    base[field] = filterParts(pulled[field], (part) => knownDigests.has(hashValue(part)));
  }
  return { ...op, payload, base, fields };
}

/** The edits may have been merged before, so it adds no line or step that the record has had. */
function buildOwnEdit(record: LiveRecord, op: ValidUpsertOp): ValidUpsertOp {
  const base: Fields = op.base ?? {};
  const copied: Fields = op.payload;
  const editedFields = op.fields.filter((field) => Object.hasOwn(base, field));
  const fields = listNewFields(record, copied, editedFields);

  const values: Fields = {};
  for (const field of fields.filter((name) => getMergeKind(op.table, name))) {
    const knownDigests = collectKnownDigests(record, field);
    const baseIds = new Set(listParts(base[field]).map(getPartId));
    values[field] = filterParts(
      copied[field],
      (part) => baseIds.has(getPartId(part)) || !knownDigests.has(hashValue(part)),
    );
  }
  return { ...op, payload: { ...op.payload, ...values }, fields };
}
