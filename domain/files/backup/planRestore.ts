import { getExcerpt } from '../../diary/body';
import type { Id } from '../../records/ids';
import { deleteRow, putRow, type Mutation } from '../../records/mutations';
import {
  getDependencyRank,
  listChangedFields,
  listParentLinks,
  pickFields,
} from '../../records/tables';
import type { Row, TableName } from '../../records/types';
import { isLoggedDay } from '../../routines/routineDays';
import { isDiaryEntry } from '../../sync/diaryVersions';
import { UNWRITTEN_STAMP } from '../../sync/stamps';
import { joinNamesakes } from '../../todos/namedLists';
import { getSuccessorId, indexTodos } from '../../todos/rounds';
import { AccountIndex } from '../AccountIndex';
import { saveSource } from '../importSources';
import { skipItem, type ItemLabel } from '../planItem';
import { listContentFields } from '../snapshots';
import { mapItems, mapTasks, runSubtask, type Task } from '../task';
import { addSuccessorChanges, indexOpenRounds, skipDoubledRounds } from '../todoRounds';
import type { ImportPlan, PlanContext, PlanItem } from '../types';
import { BACKUP_TABLES, readBackup, type Backup } from './backupFile';
import { mergeRestoredRow, type RecordSide } from './mergeRestoredRow';
import { matchRowIds, transferRound, transferRow, type IdMap, type IndexedRows } from './rowIds';
import { findRowVersion, getContentStamp, recordRowVersion } from './rowVersions';
import { hasNoDates, isPartOfSeries, listUnsavedOverrides } from './savedSeries';

type RestoreContext = PlanContext & {
  backup: Backup & IndexedRows;
  idMap: IdMap;
  /** The rows that the plan has added so far. */
  addedRows: Map<Id, Row>;
};

const NEWER_VERSION_REASON = 'The version here is newer, so it stays.';

function getTitle(row: Row, parent: Row | undefined): string {
  if ('title' in row) return row.title;
  if (isDiaryEntry(row)) return getExcerpt(row.body) || 'A mood, without words';
  if (parent && 'title' in parent) return parent.title;
  return 'email' in row ? 'Your settings' : 'All routines';
}

function listDifferences(table: TableName, stored: Row, other: Row): string[] {
  return listChangedFields(table, stored, pickFields(other, listContentFields(other)));
}

function getSide(table: TableName, row: Row, account: AccountIndex): RecordSide {
  const restored = findRowVersion('restore', row.id, account);
  return { row, stamp: getContentStamp(table, row, account), restored };
}

function describeChange(
  table: TableName,
  mergedFields: readonly string[],
  replacesNewer: boolean,
): string {
  if (table === 'users') return 'They come from the backup.';
  if (mergedFields.length === 0) return 'It is linked to its goal or list again.';
  if (mergedFields.includes('other_versions'))
    return 'This day already has an entry, so both texts are kept.';
  return replacesNewer
    ? 'The backup’s version replaces a newer one.'
    : 'The backup has a newer version.';
}

function planStoredRow(
  label: ItemLabel,
  stored: Row,
  saved: RecordSide,
  context: RestoreContext,
): PlanItem {
  const { table } = label;
  const { account, addedRows, backup, userId, prefersFile } = context;
  const item = { ...label, reason: null, adaptations: [], mutations: [] };
  const differingFields = listDifferences(table, stored, saved.row);
  if (differingFields.length === 0) return { ...item, outcome: 'unchanged' };

  // Deleting a goal or a list unlinks its to-dos and events, which is no edit of the user's.
  const linkedFields = listParentLinks(table, stored).map(({ field }) => field);
  const relinkedFields = listParentLinks(table, saved.row)
    .filter(({ field, parentId }) => addedRows.has(parentId) && !linkedFields.includes(field))
    .map(({ field }) => field);
  const isEditedField = (field: string) => !relinkedFields.includes(field);

  const options = { isSameAccount: backup.userId === userId, prefersFile };
  const merge = mergeRestoredRow(table, getSide(table, stored, account), saved, options);
  const mergedFields = listDifferences(table, stored, merge.row).filter(isEditedField);
  const isConflict = merge.isConflict && differingFields.some(isEditedField);

  if (mergedFields.length + relinkedFields.length > 0) {
    // The commit keeps `updated_at`, so an edit that has not reached this device still wins.
    const savedValues = pickFields(saved.row, [...relinkedFields, 'updated_at']);
    const restoredRow = {
      ...stored,
      ...pickFields(merge.row, mergedFields),
      ...savedValues,
    } as Row;
    const reason = describeChange(table, mergedFields, isConflict && prefersFile);
    const mutations = [putRow(table, restoredRow)];
    return { ...item, outcome: 'changed', reason, isConflict, mutations };
  }
  if (!isConflict) return { ...item, outcome: 'unchanged' };
  return { ...skipItem(label, NEWER_VERSION_REASON), isConflict };
}

function planRow(table: TableName, savedRow: Row, context: RestoreContext): PlanItem {
  const { account, addedRows, backup, idMap, userId } = context;
  const findParent = (rowTable: TableName, id: Id) =>
    account.findRow(rowTable, id) ?? addedRows.get(id);
  let row = transferRow(table, savedRow, userId, idMap);
  if (row.id !== savedRow.id) idMap.aliases.set(savedRow.id, row.id);

  const links = listParentLinks(table, row);
  const parent = links[0] && findParent(links[0].parentTable, links[0].parentId);
  const label = {
    table,
    title: getTitle(row, parent),
    date: 'date' in row ? row.date : null,
    isDone: 'done' in row && row.done,
  };
  for (const { field, onDelete, parentTable, parentId } of links) {
    if (findParent(parentTable, parentId)) continue;
    if (onDelete === 'cascade') {
      return skipItem(label, 'What it belongs to is missing from the backup.');
    }
    row = { ...row, [field]: null };
  }

  const stored = account.findRow(table, row.id);
  const saved = { ...getSide(table, savedRow, backup.account), row };
  // A row whose id derives from its parent or user was restamped by the same restore.
  const isRestamped = idMap.hasRestampedRows && row.id !== savedRow.id && !saved.restored;
  if (isRestamped && stored) saved.stamp = UNWRITTEN_STAMP;
  const recordVersion = () =>
    recordRowVersion('restore', table, { ...row, updated_at: saved.stamp }, context);

  if (stored) {
    const item = planStoredRow(label, stored, saved, context);
    if (item.outcome !== 'changed') return item;
    return { ...item, mutations: [...item.mutations, ...recordVersion()] };
  }
  addedRows.set(row.id, row);
  const mutations = [putRow(table, row), ...recordVersion()];
  return { ...label, outcome: 'added', reason: null, adaptations: [], mutations };
}

/** The overrides that an older backup brought, and that edits of the series have removed since. */
function listObsoleteOverrides(series: Row, savedOverrides: Row[], context: RestoreContext): Id[] {
  const { account, backup, idMap } = context;
  const mapId = ({ id }: Row) => idMap.aliases.get(id) ?? id;
  const savedIds = new Set(savedOverrides.map(mapId));
  const savedStamps = [series, ...savedOverrides].map((row) =>
    getContentStamp('events', row, backup.account),
  );
  return account.listChildren(mapId(series), 'events').flatMap(({ row }) => {
    if (savedIds.has(row.id)) return [];
    const { stamp, restored } = getSide('events', row, account);
    const isUnedited = stamp === restored?.modifiedAt;
    return isUnedited && savedStamps.some((savedStamp) => savedStamp > stamp) ? row.id : [];
  });
}

/** A series with its overrides is one item, as it is one event everywhere else. */
function planEvent(event: Row, context: RestoreContext): PlanItem {
  const { account, backup, userId, prefersFile } = context;
  const item = planRow('events', event, context);
  const overrides = backup.account.listChildren(event.id, 'events').map(({ row }) => row);
  const parts = [
    item,
    ...overrides
      .filter((override) => isPartOfSeries(override, backup.account))
      .map((override) => planRow('events', override, context)),
  ];
  const obsoleteIds = listObsoleteOverrides(event, overrides, context);
  // In the backup's own account, an override that the backup lacks is a later edit of the series.
  const isSameAccount = backup.userId === userId;
  const unsavedIds = isSameAccount ? listUnsavedOverrides(event, account, backup.account) : [];
  const laterIds = unsavedIds.filter((id) => !obsoleteIds.includes(id));
  const isConflict = laterIds.length > 0 || parts.some((part) => part.isConflict);
  // A later edit may have removed overrides, and restoring only those would double their dates.
  const keepsLaterEdits = isSameAccount && isConflict && !prefersFile;
  const appliedParts = keepsLaterEdits ? parts.filter(({ outcome }) => outcome !== 'added') : parts;
  const deletedIds = prefersFile ? [...obsoleteIds, ...laterIds] : obsoleteIds;
  const mutations = [
    ...appliedParts.flatMap((part) => part.mutations),
    ...deletedIds.map((id) => deleteRow('events', id)),
  ];
  if (item.mutations.length > 0) return { ...item, isConflict, mutations };
  if (mutations.length > 0) {
    const reason = 'The backup has other changes to its dates.';
    return { ...item, outcome: 'changed', reason, isConflict, mutations };
  }
  if (isConflict) return { ...skipItem(item, NEWER_VERSION_REASON), isConflict };
  return parts.find(({ outcome }) => outcome === 'skipped') ?? item;
}

/** A day that is only planned, or was emptied, is no logged day. The preview counts its routine. */
function isUncountedDay(row: Row, { outcome }: PlanItem, context: RestoreContext): boolean {
  if (!('planned' in row) || isLoggedDay(row)) return false;
  return outcome === 'unchanged' || context.addedRows.has(row.routine_id);
}

/** A round that the backup has open takes back the successor that it has gained since. */
function planTodo(todo: Row, context: RestoreContext): PlanItem {
  const { account, backup, idMap } = context;
  const item = planRow('todos', todo, context);
  const stored = account.findRow('todos', idMap.aliases.get(todo.id) ?? todo.id);
  const isReopened = item.outcome === 'changed' && stored?.done && 'done' in todo && !todo.done;
  if (!isReopened) return item;
  const hasSavedSuccessor = backup.account.findRow('todos', getSuccessorId(todo));
  return hasSavedSuccessor ? item : addSuccessorChanges(item, stored, account);
}

/** Carries over what imports of other files read, and which accounts the rows have been in. */
function* restoreSources(items: readonly PlanItem[], context: RestoreContext): Task<Mutation[]> {
  const { account, backup, idMap, now } = context;
  const mapId = (id: Id) => idMap.aliases.get(id) ?? id;
  const writtenIds = new Set<Id>();
  const collecting = mapItems(items, (item) =>
    item.mutations.forEach(({ id }) => writtenIds.add(id)),
  );
  yield* runSubtask(0, 0.5, collecting);

  const copying = mapItems(backup.rows.import_sources, (source) => {
    if (source.kind !== 'item') return [];
    const entries = Object.entries(source.snapshots).map(
      ([id, snapshot]) => [mapId(id), snapshot] as const,
    );
    const stored = account.findRow('import_sources', source.id);
    if (stored && !entries.some(([id]) => writtenIds.has(id))) return [];
    const snapshots = Object.fromEntries(entries);
    return saveSource({ ...source, target_id: mapId(source.target_id), snapshots }, stored, now);
  });
  const itemMutations = (yield* runSubtask(0.5, 1, copying)).flat();
  const accountMutations = backup.account.userIds
    .filter((userId) => !account.userIds.includes(userId))
    .flatMap((userId) => {
      const source = { id: account.getSourceId(`account:${userId}`), target_id: userId };
      return saveSource(
        { ...source, kind: 'account', snapshots: {}, modified_at: null },
        undefined,
        now,
      );
    });
  return [...itemMutations, ...accountMutations];
}

export function* planRestore(bytes: Uint8Array, planContext: PlanContext): Task<ImportPlan> {
  const file = yield* runSubtask(0, 0.4, readBackup(bytes));
  const backup = { ...file, account: new AccountIndex(file) };
  const idMap = yield* runSubtask(0.4, 0.5, matchRowIds(backup, planContext));
  const context = { ...planContext, backup, idMap, addedRows: new Map<Id, Row>() };

  const ranking = mapTasks(
    BACKUP_TABLES.filter((table) => table !== 'import_sources'),
    (table) =>
      mapItems(backup.rows[table], (row: Row) =>
        isPartOfSeries(row, backup.account)
          ? []
          : { table, row, rank: getDependencyRank(table, row) },
      ),
  );
  const entries = (yield* runSubtask(0.5, 0.52, ranking)).flat(2);
  entries.sort((left, right) => left.rank - right.rank);
  const hiddenItems = new Set<PlanItem>();
  const namesakeIds = joinNamesakes(backup.rows.todo_lists).flatMap(
    (list) => list.namesakeIds ?? [],
  );
  const planning = mapItems(entries, ({ table, row }) => {
    if (table === 'todos') return planTodo(row, context);
    const item = table === 'events' ? planEvent(row, context) : planRow(table, row, context);
    if (namesakeIds.includes(row.id) && item.outcome !== 'changed') hiddenItems.add(item);
    if (isUncountedDay(row, item, context)) hiddenItems.add(item);
    if (table !== 'events') return item;
    const differs = item.outcome === 'changed' || item.outcome === 'skipped';
    if (!differs && hasNoDates(row, backup.account)) hiddenItems.add(item);
    return item;
  });
  const rowItems = yield* runSubtask(0.52, 0.95, planning);
  const fileTodos = indexTodos(backup.rows.todos.map((todo) => transferRound(todo, idMap)));
  const openRounds = yield* runSubtask(0.95, 0.96, indexOpenRounds(fileTodos, context));
  const skipping = skipDoubledRounds(rowItems, fileTodos, openRounds, context.account);
  const items = yield* runSubtask(0.96, 0.97, skipping);
  const notices = [
    context.prefersFile
      ? 'Whatever is missing comes back, and the backup’s versions replace newer edits.'
      : 'Whatever is missing comes back, and newer edits stay.',
  ];
  const sourceMutations = yield* runSubtask(0.97, 1, restoreSources(items, context));
  return {
    format: 'backup',
    items: items.filter((item) => !hiddenItems.has(item)),
    mutations: [...[...hiddenItems].flatMap((item) => item.mutations), ...sourceMutations],
    notices,
    ambiguousDate: null,
  };
}
