import { dequal } from 'dequal/lite';

import type { Instant } from '../../dates/instant';
import type { DiaryEntry, Row, TableName } from '../../records/types';
import { parseRow } from '../../records/validation';
import { isDiaryEntry, listTexts, listVersions } from '../../sync/diaryVersions';
import { matchesSnapshot, mergeRow } from '../snapshots';
import type { RowVersion } from './rowVersions';

/** A record as the account, or the backup, has it. */
export type RecordSide = {
  row: Row;
  /** When a user last edited it. */
  stamp: Instant;
  /** What the last restore into that side read. */
  restored: RowVersion | undefined;
};

type MergeOptions = { isSameAccount: boolean; prefersFile: boolean };

/** `isConflict`: the backup has a value that contradicts a later edit in the account. */
type RestoreMerge = { row: Row; isConflict: boolean };

/** Keeps every text of `older` that the body does not contain as another version. */
function combineEntries(newer: DiaryEntry, older: DiaryEntry): DiaryEntry {
  const body = newer.body || older.body;
  const olderTexts = listTexts(older).filter((text) => !body.includes(text));
  const other_versions = listVersions(body, [...newer.other_versions, ...olderTexts]);
  return { ...newer, body, other_versions, mood: newer.mood ?? older.mood };
}

/** The version from which both sides descend, if a restore in either direction recorded it. */
function findCommonVersion(stored: RecordSide, saved: RecordSide): RowVersion | undefined {
  const [version, descendant] = stored.restored
    ? [stored.restored, saved]
    : [saved.restored, stored];
  return version && version.modifiedAt <= descendant.stamp ? version : undefined;
}

/** The row that a restore of `saved` makes of `stored`. */
export function mergeRestoredRow(
  table: TableName,
  stored: RecordSide,
  saved: RecordSide,
  { isSameAccount, prefersFile }: MergeOptions,
): RestoreMerge {
  // Within one account, a restore that both sides have seen is merely part of their history.
  const hasSameHistory =
    isSameAccount && stored.restored && dequal(stored.restored, saved.restored);
  const base = hasSameHistory ? undefined : findCommonVersion(stored, saved)?.snapshot;
  const isEditedBack = hasSameHistory && stored.stamp === stored.restored?.modifiedAt;
  // A new account's settings are newer than any backup, although nobody has edited them.
  const hasDefaults = table === 'users' && stored.stamp === stored.row.created_at;
  const isSavedNewer =
    hasDefaults || saved.stamp > (isEditedBack ? stored.row.updated_at : stored.stamp);
  const takesSaved = isSavedNewer || prefersFile;

  const isAlreadyRead =
    !hasSameHistory && matchesSnapshot(table, saved.row, stored.restored?.snapshot);
  if (isAlreadyRead) return { row: stored.row, isConflict: false };

  if (isDiaryEntry(stored.row) && isDiaryEntry(saved.row)) {
    const [newer, older] = takesSaved ? [saved.row, stored.row] : [stored.row, saved.row];
    const isSameEntry = stored.row.created_at === saved.row.created_at;
    const isConflict = isSameEntry && isSameAccount && !base && !isSavedNewer;
    const isSuperseded =
      isSameEntry && (base ? matchesSnapshot(table, older, base) : isSameAccount);
    const keepsOlder = !isSuperseded || (isConflict && prefersFile);
    return { row: keepsOlder ? combineEntries(newer, older) : newer, isConflict };
  }

  if (!base && (isSameAccount || hasDefaults || !isSavedNewer)) {
    return { row: takesSaved ? saved.row : stored.row, isConflict: !isSavedNewer };
  }
  // Against an empty base, the lines and steps of both sides stay.
  const versions = { base: base ?? {}, current: stored.row, incoming: saved.row };
  const { patch, conflicts } = mergeRow(table, versions);
  const merged = parseRow(table, { ...stored.row, ...patch, ...(takesSaved && conflicts) });
  if (!merged.ok) return { row: prefersFile ? saved.row : stored.row, isConflict: true };
  return { row: merged.value, isConflict: !isSavedNewer && Object.keys(conflicts).length > 0 };
}
