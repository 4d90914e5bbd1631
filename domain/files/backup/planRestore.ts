import { getExcerpt } from '../../diary/body';
import { deriveId, type Id } from '../../records/ids';
import { putRow } from '../../records/mutations';
import { listChangedFields, listParentLinks, pickFields, TABLE_NAMES } from '../../records/tables';
import type { DiaryEntry, Row, TableName } from '../../records/types';
import { isDiaryEntry, listTexts, listVersions } from '../../sync/diaryVersions';
import { memoize } from '../memoize';
import { indexRows, skipItem, type ItemLabel } from '../planItem';
import { mapItems, runSubtask, type Task } from '../task';
import type { ImportContext, ImportPlan, PlanItem } from '../types';
import { readBackup, type BackupRow } from './backupFile';
import { transferRow } from './transferRow';

/** These belong to the account that holds the row, not to its content. */
const IGNORED_FIELDS = ['created_at', 'email'];

function getTitle(row: Row, parent: Row | undefined): string {
  if ('title' in row) return row.title;
  if (isDiaryEntry(row)) return getExcerpt(row.body) || 'A mood, without words';
  return parent && 'title' in parent ? parent.title : 'Your settings';
}

/** Entries begun separately are not edits of each other, so the older text is kept as a version. */
function combineEntries(newer: DiaryEntry, older: DiaryEntry): DiaryEntry {
  const body = newer.body || older.body;
  const other_versions = listVersions(body, [...newer.other_versions, ...listTexts(older)]);
  return { ...newer, body, other_versions, mood: newer.mood ?? older.mood };
}

/** The row that `existing` becomes, and the reason that the preview gives if that is a change. */
function mergeRows(table: TableName, saved: Row, existing: Row, isParentRestored: boolean) {
  // A new account's settings are newer than any backup, although nobody has edited them.
  const hasDefaults = table === 'users' && existing.updated_at === existing.created_at;
  const isBackupNewer = hasDefaults || saved.updated_at > existing.updated_at;
  const [newer, older] = isBackupNewer ? [saved, existing] : [existing, saved];

  if (isDiaryEntry(newer) && isDiaryEntry(older) && saved.created_at !== existing.created_at) {
    return {
      row: combineEntries(newer, older),
      reason: 'This day already has an entry, so both texts are kept.',
    };
  }
  // Deleting a goal unlinks its to-dos, which is no edit of the user's.
  if (!isBackupNewer && isParentRestored && 'checklist' in saved && 'checklist' in existing) {
    return {
      row: { ...existing, goal_id: existing.goal_id ?? saved.goal_id },
      reason: 'It is linked to its goal again.',
    };
  }
  return {
    row: newer,
    reason: hasDefaults ? 'They come from the backup.' : 'The backup has a newer version.',
  };
}

function planExistingRow(
  label: ItemLabel,
  saved: Row,
  existing: Row,
  isParentRestored: boolean,
): PlanItem {
  const { table } = label;
  const { row, reason } = mergeRows(table, saved, existing, isParentRestored);
  const listDifferences = (other: Row) =>
    listChangedFields(table, existing, other).filter((field) => !IGNORED_FIELDS.includes(field));

  const fields = listDifferences(row);
  if (fields.length > 0) {
    // The commit keeps this stamp, so an edit that has not reached this device still wins.
    const restoredRow = { ...existing, ...pickFields(row, [...fields, 'updated_at']) } as Row;
    const mutations = [putRow(table, restoredRow)];
    return { ...label, outcome: 'changed', reason, adaptations: [], mutations };
  }
  if (listDifferences(saved).length > 0) {
    return skipItem(label, 'You have changed it since, so your version stays.');
  }
  return { ...label, outcome: 'unchanged', reason: null, adaptations: [], mutations: [] };
}

export function* planRestore(text: string, context: ImportContext): Task<ImportPlan> {
  const { userId } = context;
  const backup = yield* runSubtask(0, 0.5, readBackup(text));
  const mapId = memoize((id: Id) => deriveId(userId, id));
  const existingRows = indexRows(
    TABLE_NAMES.flatMap((table): readonly Row[] => context.rows[table]),
  );
  const addedRows = new Map<Id, Row>();
  const findRow = (id: Id) => existingRows.get(id) ?? addedRows.get(id);

  function planRow(saved: BackupRow): PlanItem {
    const { table } = saved;
    let row = backup.userId === userId ? saved.row : transferRow(saved, userId, mapId);
    const links = listParentLinks(table, row);
    const parent = links[0] && findRow(links[0].parentId);
    const label = { table, title: getTitle(row, parent), date: 'date' in row ? row.date : null };
    for (const { field, onDelete } of links.filter(({ parentId }) => !findRow(parentId))) {
      if (onDelete === 'cascade') {
        return skipItem(label, 'What it belongs to is missing from the backup.');
      }
      row = { ...row, [field]: null };
    }

    const existing = findRow(row.id);
    const isParentRestored = links.some(({ parentId }) => addedRows.has(parentId));
    if (existing) return planExistingRow(label, row, existing, isParentRestored);
    addedRows.set(row.id, row);
    return {
      ...label,
      outcome: 'added',
      reason: null,
      adaptations: [],
      mutations: [putRow(table, row)],
    };
  }

  const items = yield* runSubtask(0.5, 1, mapItems(backup.rows, planRow));
  const notices = ['Whatever is missing comes back. Nothing is deleted, and newer edits stay.'];
  return { format: 'backup', items, notices, ambiguousDate: null };
}
