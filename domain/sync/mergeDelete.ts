import {
  hashText,
  isDiaryEntry,
  keepUnseenTexts,
  listTexts,
  omitTexts,
  stampTexts,
} from './diaryVersions';
import { getOpKey, hashTexts, isCopy } from './ops';
import type { ValidDeleteOp, ValidUpsertOp } from './parseOp';
import type { Creation } from './protocol';
import { canRetract, isEditedRound } from './retractions';
import {
  getFieldStamp,
  getLaterStamp,
  getLatestStamp,
  IMPORTED_STAMP,
  raiseStamps,
  UNWRITTEN_STAMP,
} from './stamps';
import {
  buildTombstone,
  getUpdatedAt,
  getWorkStamp,
  isOwnedBy,
  listOwnerKeys,
  type SyncRecord,
} from './syncRecord';
import type { WorkingSet } from './WorkingSet';
import type { Instant } from '../dates/instant';
import { listForeignKeys } from '../records/tables';
import type { DiaryEntry } from '../records/types';

/** A delete: the tombstone that it leaves if it wins, and the diary texts that its device saw. */
export type Deletion = { tombstone: SyncRecord; seenHashes?: readonly string[] };

const BLANK_TEXT_HASH = hashText('');

export function buildDeletion(record: SyncRecord, op: ValidDeleteOp, now: Instant): Deletion {
  const { stamp, deleted_at = now } = record.state;
  const isReplay = stamp === op.payload.updated_at;
  const details = {
    deleted_at: isReplay ? deleted_at : now,
    is_retracted: op.is_retraction,
    retracted_creation: op.creation,
    seen_hashes: op.base_hashes,
    import_id: op.import_id,
  };
  return {
    tombstone: buildTombstone(record, op.payload.updated_at, details),
    seenHashes: op.base_hashes,
  };
}

/**
 * The stamp of the latest work on `root` or under it. An insert counts as work on what it is
 * under, but not against a user's delete of the generated row itself. An implied check does count
 * there, because it has the stamp of the step that completed it.
 */
export function getSubtreeWorkStamp(
  workingSet: WorkingSet,
  root: SyncRecord,
  isRetraction = false,
): Instant {
  if (!root.row) return root.state.cascaded_from ? getWorkStamp(root) : root.state.stamp;

  const subtree = workingSet.listSubtree(root);
  const countsInserts = isRetraction || !root.state.is_generated || root.state.is_implied;
  return [...subtree.map(getWorkStamp), ...(countsInserts ? subtree.map(getUpdatedAt) : [])].reduce(
    getLaterStamp,
  );
}

/** The state of `record` after the delete, which wins unless there is newer work. */
export function mergeDelete(
  workingSet: WorkingSet,
  record: SyncRecord,
  { tombstone, seenHashes }: Deletion,
): SyncRecord {
  if (!seenHashes && outranksRetraction(record, tombstone)) return record;
  if (!seenHashes && outranksRetraction(tombstone, record)) return tombstone;

  const { stamp, is_retracted, retracted_creation } = tombstone.state;
  const isSpared = retracted_creation
    ? hasOtherWork(workingSet, record, retracted_creation)
    : is_retracted && mayHoldWork(record);
  if (isSpared || (tombstone.state.import_id && isLinkTarget(workingSet, record))) return record;

  // A retraction follows its creation, also one from the future that was clamped to a later time.
  const effectiveStamp = getLaterStamp(stamp, retracted_creation?.created_at ?? stamp);
  const wins = effectiveStamp >= getSubtreeWorkStamp(workingSet, record, is_retracted);
  if (!seenHashes || !record.row || !isDiaryEntry(record.row)) return wins ? tombstone : record;

  const remainder = keepUnseenTexts(record.row, seenHashes);
  // The Undo of an import leaves a mood that a user chose at any time.
  const removalStamp = tombstone.state.import_id ? IMPORTED_STAMP : stamp;
  if (wins) return remainder ? reduceEntry(record, remainder, removalStamp) : tombstone;

  // Emptying or moving an entry is an edit of what its device saw, although it is sent as a delete.
  const isEdit = is_retracted || seenHashes.every((hash) => hash === BLANK_TEXT_HASH);
  if (!isEdit) return record;
  const edited = reduceEntry(
    record,
    remainder ?? { ...record.row, body: '', other_versions: [] },
    stamp,
  );
  return remainder || (edited.row as DiaryEntry).mood !== null ? edited : tombstone;
}

/**
 * Whether `record` is the tombstone of a user's delete and `other` that of a retraction. The stamps
 * do not decide between these, because a retraction lets older edits revive the row.
 */
function outranksRetraction({ row, state }: SyncRecord, other: SyncRecord): boolean {
  if (row || state.is_retracted || state.cascaded_from) return false;
  return state.stamp !== UNWRITTEN_STAMP && other.state.is_retracted === true;
}

function mayHoldWork({ table, row, state }: SyncRecord): boolean {
  if (!row) return state.cascaded_from !== undefined;
  // A row that an Undo or a copy brought back has no `unlinked_ids`.
  const hasEditedLink = listForeignKeys(table).some(({ field }) => state.field_stamps?.[field]);
  return hasEditedLink ? !canRetract({ ...row, ...state.unlinked_ids }) : isEditedRound(row);
}

/**
 * Whether deleting `root` would unlink a row. The Undo of an import deletes children first, so such a
 * row is one that stays for a user's work.
 */
function isLinkTarget(workingSet: WorkingSet, root: SyncRecord): boolean {
  return workingSet
    .listSubtree(root)
    .some((record) => workingSet.listChildren(record).some((child) => !isOwnedBy(child, record)));
}

/** Whether `root` or a row under it has a write, or a delete, that `creation` does not cover. */
function hasOtherWork(workingSet: WorkingSet, root: SyncRecord, creation: Creation): boolean {
  if (!root.row) return root.state.stamp !== UNWRITTEN_STAMP && !root.state.cascaded_from;

  return workingSet.listSubtree(root).some((record) => {
    // A generated root follows from an edit of another row, which the same Undo reverts.
    const isGeneratedRoot = record === root && record.state.is_generated;
    if (!isGeneratedRoot && record.row?.created_at !== creation.created_at) return true;
    return ![UNWRITTEN_STAMP, creation.updated_at].includes(getEditStamp(record));
  });
}

/** The stamp of the latest write after the row's first creation, or else `UNWRITTEN_STAMP`. */
function getEditStamp(record: SyncRecord): Instant {
  const { creation_stamp, field_stamps, is_generated } = record.state;
  if (is_generated || !creation_stamp) return getLatestStamp(field_stamps);
  return getUpdatedAt(record) > creation_stamp ? getUpdatedAt(record) : UNWRITTEN_STAMP;
}

/**
 * A row that a user creates under an imported row's id is theirs. The Undo of the import then spares
 * it in either order of arrival, although the creation can be older than the import.
 */
export function detachFromImport(workingSet: WorkingSet, op: ValidUpsertOp): void {
  const record = workingSet.getRecord(getOpKey(op));
  if (!record?.state.import_id || op.import_id || op.changed || isCopy(op)) return;
  if (!record.row) return workingSet.writeRecord(buildTombstone(record, IMPORTED_STAMP));

  const line_stamps = raiseStamps(
    record.state.line_stamps ?? {},
    hashTexts(record.row),
    IMPORTED_STAMP,
  );
  workingSet.writeRecord({
    ...record,
    state: { ...record.state, line_stamps, import_id: undefined },
  });
}

/**
 * A parent that is imported again after an Undo starts without the rows that the Undo cascaded to.
 * Their tombstones then stand by themselves, so that no device's copy replaces them.
 */
export function detachFromUndoneParent(workingSet: WorkingSet, op: ValidUpsertOp): void {
  const record = workingSet.getRecord(getOpKey(op));
  if (!record || record.row || !record.state.import_id) return;

  const { cascaded_from, stamp, import_id } = record.state;
  const parentKey = listOwnerKeys(op.table, op.payload).find(({ id }) => id === cascaded_from);
  const parent = parentKey && workingSet.getRecord(parentKey);
  if (parent?.row && parent.state.import_id) {
    workingSet.writeRecord(buildTombstone(record, stamp, { import_id }));
  }
}

/** The Undo of an import takes its text out of a diary entry that stays for a user's text or mood. */
export function omitImportedTexts(record: SyncRecord, op: ValidDeleteOp): SyncRecord {
  const { row, state } = record;
  if (!op.import_id || !row || !isDiaryEntry(row)) return record;

  const importedHashes = (op.base_hashes ?? []).filter(
    (hash) => state.import_id === op.import_id || state.line_stamps?.[hash] === IMPORTED_STAMP,
  );
  const isImported = (text: string) => importedHashes.includes(hashText(text));
  const beganAsMood = state.import_id !== op.import_id && listTexts(row).every(isImported);
  const entry = beganAsMood ? { ...row, body: '', other_versions: [] } : omitTexts(row, isImported);
  return entry ? reduceEntry(record, entry, IMPORTED_STAMP) : record;
}

/** `record` with only the texts of `entry`, and without its mood unless that is newer than `stamp`. */
function reduceEntry(record: SyncRecord, entry: DiaryEntry, stamp: Instant): SyncRecord {
  const line_stamps = stampTexts(record.row as DiaryEntry, entry, stamp, record.state.line_stamps);
  const state = { ...record.state, line_stamps, has_history: true };
  if (getFieldStamp(state, 'mood') > stamp) return { ...record, row: entry, state };
  const field_stamps = raiseStamps(state.field_stamps ?? {}, ['mood'], stamp);
  const updated_at = getLaterStamp(entry.updated_at, stamp);
  return {
    ...record,
    row: { ...entry, mood: null, updated_at },
    state: { ...state, field_stamps },
  };
}
