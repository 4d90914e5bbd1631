import type { Batch } from './batches';
import { createSnapshot, mergeRow } from './snapshots';
import { buildEditMutation, updateRow, type Mutation } from '../records/mutations';
import { listChangedFields } from '../records/tables';
import type { Row, TableName } from '../records/types';
import { parseRow } from '../records/validation';
import { isDiaryEntry, listTexts, listVersions } from '../sync/diaryVersions';

/** A row as it was when a batch was planned, and as it is now. */
type RowVersions = { planned: Row | undefined; current: Row | undefined };

export function isEditedSince(table: TableName, planned: Row | undefined, current: Row): boolean {
  if (table === 'import_sources' || current.updated_at === planned?.updated_at) return false;
  return !planned || listChangedFields(table, planned, current).length > 0;
}

/** As on the server, a row that was begun separately stays, and a diary entry gains a version. */
function rebaseAddition(current: Row, added: Row): Mutation[] {
  if (!isDiaryEntry(current) || !isDiaryEntry(added)) return [];
  const other_versions = listVersions(current.body, [...listTexts(current), ...listTexts(added)]);
  return [updateRow('diary_entries', current.id, { other_versions })];
}

function rebaseMutation(mutation: Mutation, planned: Row | undefined, current: Row): Mutation[] {
  if (mutation.kind === 'delete') return [];
  if (!planned) return 'row' in mutation ? rebaseAddition(current, mutation.row) : [mutation];

  const { table } = mutation;
  const incoming = 'row' in mutation ? mutation.row : mutation.patch;
  const { patch } = mergeRow(table, { base: createSnapshot(table, planned), current, incoming });
  const merged = parseRow(table, { ...current, ...patch });
  return merged.ok ? [buildEditMutation(table, current, merged.value)] : [];
}

/** A long import commits in the background. The result overwrites no edit that was made meanwhile. */
export function rebaseBatch(
  { mutations, options }: Batch,
  getVersions: (mutation: Mutation) => RowVersions,
): Batch[] {
  const unchanged: Mutation[] = [];
  const rebased: Mutation[] = [];
  for (const mutation of mutations) {
    const { planned, current } = getVersions(mutation);
    if (!current || !isEditedSince(mutation.table, planned, current)) unchanged.push(mutation);
    else rebased.push(...rebaseMutation(mutation, planned, current));
  }
  return [
    { mutations: unchanged, options },
    { mutations: rebased, options: { keepStamps: true } },
  ];
}
