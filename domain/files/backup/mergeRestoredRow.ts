import { dequal } from 'dequal/lite';

import type { Instant } from '../../dates/instant';
import type { DiaryEntry, Row, TableName } from '../../records/types';
import { buildRow, parseRow } from '../../records/validation';
import { isDiaryEntry, listTexts, listVersions } from '../../sync/diaryVersions';
import { matchesSnapshot, mergeRow, type Snapshot } from '../snapshots';
import type { RowVersion } from './rowVersions';

const SETTING_FIELDS = ['week_start', 'review_time', 'notify'] as const;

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

/** How the two sides of a record are related. */
type Lineage = {
  /** The version from which both descend, if a restore in either direction recorded it. */
  base?: Snapshot;
  /** Whether one side descends from the other, so that the newer one supersedes the older. */
  isLinear: boolean;
  isSavedNewer: boolean;
};

function getLineage(stored: RecordSide, saved: RecordSide, isSameAccount: boolean): Lineage {
  // Within one account, a restore that both sides have seen is merely part of their history.
  if (isSameAccount && stored.restored && dequal(stored.restored, saved.restored)) {
    const isEditedBack = stored.stamp === stored.restored.modifiedAt;
    const storedStamp = isEditedBack ? stored.row.updated_at : stored.stamp;
    return { isLinear: true, isSavedNewer: saved.stamp > storedStamp };
  }

  const isSavedNewer = saved.stamp > stored.stamp;
  if (stored.restored) {
    return saved.stamp < stored.restored.modifiedAt
      ? { isLinear: true, isSavedNewer }
      : { base: stored.restored.snapshot, isLinear: false, isSavedNewer };
  }
  return saved.restored && saved.restored.modifiedAt <= stored.stamp
    ? { base: saved.restored.snapshot, isLinear: false, isSavedNewer }
    : { isLinear: isSameAccount, isSavedNewer };
}

/** A text goes only if the other side is known to be an edit of it. */
function mergeEntries(
  stored: DiaryEntry,
  saved: DiaryEntry,
  { base, isLinear, isSavedNewer }: Lineage,
  prefersFile: boolean,
): RestoreMerge {
  const isSameEntry = stored.created_at === saved.created_at;
  if (isSameEntry && isLinear && !isSavedNewer) {
    return { row: prefersFile ? combineEntries(saved, stored) : stored, isConflict: true };
  }
  const [newer, older] = isSavedNewer ? [saved, stored] : [stored, saved];
  const isSuperseded = isSameEntry && (isLinear || matchesSnapshot('diary_entries', older, base));
  return { row: isSuperseded ? newer : combineEntries(newer, older), isConflict: false };
}

/** By value, because confirming the e-mail address also changes a user's `updated_at`. */
function hasDefaultSettings(row: Row): boolean {
  if (!('week_start' in row)) return false;
  const defaults = buildRow('users', { id: row.id }, row.created_at);
  return SETTING_FIELDS.every((field) => row[field] === defaults[field]);
}

/** The row that a restore of `saved` makes of `stored`. */
export function mergeRestoredRow(
  table: TableName,
  stored: RecordSide,
  saved: RecordSide,
  { isSameAccount, prefersFile }: MergeOptions,
): RestoreMerge {
  // A new account's settings are newer than any backup, although nobody has edited them.
  const isFirstTransfer = !isSameAccount && !stored.restored;
  if (isFirstTransfer && hasDefaultSettings(stored.row))
    return { row: saved.row, isConflict: false };

  const lineage = getLineage(stored, saved, isSameAccount);
  const { base, isLinear, isSavedNewer } = lineage;
  const isAlreadyRead = stored.restored && matchesSnapshot(table, saved.row, base);
  if (isAlreadyRead) return { row: stored.row, isConflict: false };
  if (isDiaryEntry(stored.row) && isDiaryEntry(saved.row)) {
    return mergeEntries(stored.row, saved.row, lineage, prefersFile);
  }

  const takesSaved = isSavedNewer || prefersFile;
  if (isLinear || (!base && !isSavedNewer)) {
    return { row: takesSaved ? saved.row : stored.row, isConflict: !isSavedNewer };
  }
  // Against an empty base, the lines and steps of both sides stay.
  const versions = { base: base ?? {}, current: stored.row, incoming: saved.row };
  const { patch, conflicts } = mergeRow(table, versions);
  const merged = parseRow(table, { ...stored.row, ...patch, ...(takesSaved && conflicts) });
  if (!merged.ok) return { row: prefersFile ? saved.row : stored.row, isConflict: true };
  return { row: merged.value, isConflict: !isSavedNewer && Object.keys(conflicts).length > 0 };
}
