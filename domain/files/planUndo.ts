import { AccountIndex } from './AccountIndex';
import { recordRowVersion } from './backup/rowVersions';
import { orderBatches, toBatches, type Batch } from './batches';
import { digestRow, readLoggedChanges, type ComparedChange, type ImportLog } from './importLog';
import type { ImportSource } from './importSources';
import { createSnapshot, mergeRow } from './snapshots';
import { groupItems, mapItems, mapTasks, runSubtask, type Task } from './task';
import type { AccountContext } from './types';
import {
  findIrreplaceableRound,
  findObsoleteSuccessorId,
  linkRounds,
  omitDoubledRound,
} from './undoRounds';
import { groupBy } from '../collections';
import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import {
  buildEditMutation,
  deleteRow,
  undeleteRow,
  updateRow,
  type Mutation,
} from '../records/mutations';
import {
  getDependencyRank,
  listChangedFields,
  listParentLinks,
  pickFields,
  type ForeignKey,
} from '../records/tables';
import type { Row, TableName } from '../records/types';
import { parseRow } from '../records/validation';
import { omitTexts } from '../sync/diaryVersions';
import type { Fields } from '../sync/mergeValues';
import type { TableRow } from '../sync/protocol';
import { getFieldStamp, IMPORTED_STAMP, type RowStamps } from '../sync/stamps';
import type { RecordKey } from '../sync/syncRecord';

type UndoContext = AccountContext & { findStamps: (key: RecordKey) => RowStamps | undefined };

type UndoPlan = {
  batches: Batch[];
  /** Whether a part of the import stays, because it has been edited since. */
  keepsEdits: boolean;
};

/**
 * Whether the rows of `table` are parts of the parent in `link`, as checks are of a routine. An Undo
 * leaves them to the cascade, so that a parent that survives for another device's work stays whole.
 */
export function isPartLink(table: TableName, link: ForeignKey): boolean {
  return link.onDelete === 'cascade' && table !== 'goals' && table !== 'routines';
}

/**
 * Links each event row to those without which it would be incomplete: the first row of its item to
 * all the others, and each of those to the first.
 */
function* linkEventRows(
  sources: readonly ImportSource[],
  account: AccountIndex,
): Task<Map<Id, Id[]>> {
  const links = new Map<Id, Id[]>();
  yield* mapItems(sources, ({ kind, snapshots }) => {
    const [firstId, ...otherIds] = Object.keys(snapshots);
    if (kind !== 'item' || !firstId || !account.findRow('events', firstId)) return;
    links.set(firstId, otherIds);
    for (const id of otherIds) links.set(id, [firstId]);
  });
  return links;
}

/**
 * The added rows that stay. A row that was edited, or has gained a child, stays whole: with its
 * descendants and the rest of its event, routine or repeat. A row that the user's work refers to
 * stays too.
 */
function* findKeptIds(changes: readonly ComparedChange[], account: AccountIndex): Task<Set<Id>> {
  // A check and a logged day share their id.
  const changesById = yield* runSubtask(
    0,
    0.3,
    groupItems(changes, ({ id }) => id),
  );
  const listChanges = (id: Id) => changesById.get(id) ?? [];
  const findChange = ({ table, row }: TableRow) =>
    listChanges(row.id).find((change) => change.table === table);

  const addedIds = new Set<Id>();
  const keptIds = new Set<Id>();
  const referencedIds: Id[] = [];
  const sources: ImportSource[] = [];
  const roundIds: Id[] = [];
  const inspection = mapItems(changes, (loggedChange) => {
    const { table, id, before, row } = loggedChange;
    const round = findIrreplaceableRound(loggedChange, account);
    if (round) roundIds.push(round.id);
    if (before || !row) return;
    addedIds.add(id);
    if ('snapshots' in row) sources.push(row);
    const children = account.listChildren(id, table);
    const hasNewChild = children.some((child) => child.isOwned && !findChange(child));
    if (hasNewChild || listChanges(id).some(({ isEdited }) => isEdited)) keptIds.add(id);
    if (children.some((child) => findChange(child)?.isEdited ?? true)) referencedIds.push(id);
  });
  yield* runSubtask(0.3, 0.8, inspection);
  const roundLinks = yield* runSubtask(0.8, 0.9, linkRounds(changes, account));
  const eventLinks = yield* runSubtask(0.9, 1, linkEventRows(sources, account));

  const listOwnedIds = (id: Id) =>
    account.listChildren(id).flatMap(({ row, isOwned }) => (isOwned ? row.id : []));
  function keepRows(ids: readonly Id[]): void {
    for (const id of ids) if (addedIds.has(id)) keptIds.add(id);
  }
  keepRows(roundIds);
  // Iterating over a set also visits the ids that are added meanwhile.
  for (const id of keptIds) {
    const routineChild = account.findRow('routine_days', id) ?? account.findRow('breaks', id);
    const ownerId = account.findRow('events', id)?.series_id ?? routineChild?.routine_id;
    const linkedIds = eventLinks.get(id) ?? roundLinks.get(id) ?? [];
    keepRows([ownerId ?? id, ...listOwnedIds(id), ...linkedIds]);
  }
  keepRows(referencedIds);
  for (const id of keptIds) {
    const links = listChanges(id).flatMap(({ table, row }) => listParentLinks(table, row ?? {}));
    keepRows(links.map(({ parentId }) => parentId));
  }
  // Beside its source, a row that Undo has removed would pass for one that the user deleted.
  const isRemoved = (id: Id) => addedIds.has(id) && !keptIds.has(id);
  for (const { id, target_id, snapshots } of sources) {
    if (isRemoved(target_id)) keptIds.delete(id);
    if (keptIds.has(target_id) && !Object.keys(snapshots).some(isRemoved)) keptIds.add(id);
  }
  return keptIds;
}

/** `fields` as a valid row without links to missing rows, or undefined if its owner is missing. */
function toLinkedRow(table: TableName, fields: Fields, isPresent: (id: Id) => boolean) {
  const brokenLinks = listParentLinks(table, fields).filter(({ parentId }) => !isPresent(parentId));
  if (brokenLinks.some(({ onDelete }) => onDelete === 'cascade')) return undefined;
  const clearedLinks = Object.fromEntries(brokenLinks.map(({ field }) => [field, null]));
  const parsed = parseRow(table, { ...fields, ...clearedLinks });
  return parsed.ok ? parsed.value : undefined;
}

/** A row comes back under the id of the import that added it, whose Undo can then remove it. */
function* revertRemovals(
  changes: readonly ComparedChange[],
  otherLogs: readonly ImportLog[],
  account: AccountIndex,
): Task<Batch[]> {
  const removals = changes.filter(({ before, digest, row }) => before && !digest && !row);
  if (removals.length === 0) return [];

  const importIds = new Map<Id, Id>();
  const reading = mapItems(otherLogs, (log) => {
    for (const { id, before } of readLoggedChanges(log))
      if (!before) importIds.set(id, log.import_id);
  });
  yield* runSubtask(0, 0.5, reading);

  const removedIds = new Set(removals.map(({ id }) => id));
  const isPresent = (id: Id) => removedIds.has(id) || account.findTable(id) !== undefined;
  const linking = mapItems(removals, ({ table, before = {} }) => {
    const row = toLinkedRow(table, before, isPresent);
    return row ? { table, row, rank: getDependencyRank(table, row) } : [];
  });
  const entries = (yield* runSubtask(0.5, 1, linking)).flat();
  entries.sort((left, right) => left.rank - right.rank);
  const groups = groupBy(entries, ({ row, rank }) => `${rank}/${importIds.get(row.id)}`);
  return [...groups.values()].flatMap((group) => {
    const mutations = group.map(({ table, row }) => undeleteRow(table, row));
    return toBatches(mutations, { importId: group[0] && importIds.get(group[0].row.id) });
  });
}

function revertEdit(change: ComparedChange, account: AccountIndex, now: Instant): Mutation[] {
  const { table, id, before, after, row, isEdited } = change;
  if (!before || !after || !row) return [];

  const base = createSnapshot(table, after);
  const { patch } = mergeRow(table, { base, current: row, incoming: before });
  const fields = { ...row, ...patch, updated_at: before.updated_at };
  const reverted = toLinkedRow(table, fields, (parentId) => Boolean(account.findTable(parentId)));
  if (!reverted) return [];

  const update = updateRow(
    table,
    id,
    pickFields(reverted, listChangedFields(table, row, reverted)),
  );
  if (isEdited || table === 'import_sources') return [update];
  return [update, ...recordRowVersion('reversion', table, reverted, { account, now })];
}

/**
 * A diary entry that was begun without sight of the imported one holds both texts as versions. The
 * imported text and mood go, and so does their `source`, so that the next import adds them again.
 */
function revertDiaryVersion(
  source: ImportSource,
  account: AccountIndex,
  { findStamps }: UndoContext,
): Mutation[] {
  const entry = account.findRow('diary_entries', source.target_id);
  const imported = source.snapshots[source.target_id];
  const reverted =
    entry &&
    omitTexts(entry, (body) => createSnapshot('diary_entries', { body }).body === imported?.body);
  if (!reverted) return [];

  // Only its stamp tells the imported mood from an equal one that the user chose.
  const stamps = findStamps({ table: 'diary_entries', id: entry.id });
  const hasImportedMood =
    String(entry.mood) === imported?.mood &&
    stamps !== undefined &&
    getFieldStamp(stamps, 'mood') <= IMPORTED_STAMP;
  const mood = hasImportedMood ? null : entry.mood;
  return [
    buildEditMutation('diary_entries', entry, { ...reverted, mood }),
    deleteRow('import_sources', source.id),
  ];
}

/** Takes back what the import `importId` wrote, except for what has been edited since. */
export function* planUndo(importId: Id, context: UndoContext): Task<UndoPlan> {
  const account = new AccountIndex(context);
  const logs = context.rows.import_logs.filter((log) => log.import_id === importId);
  const otherLogs = context.rows.import_logs.filter((log) => log.import_id !== importId);
  const loggedChanges = yield* runSubtask(0, 0.2, mapItems(logs, readLoggedChanges));
  const comparison = mapItems(loggedChanges.flat(), (change): ComparedChange => {
    const { table, id, digest } = change;
    const row = account.findRow(table, id);
    return { ...change, row, isEdited: row !== undefined && digestRow(table, row) !== digest };
  });
  const allChanges = yield* runSubtask(0.2, 0.6, comparison);
  const keptIds = yield* runSubtask(0.6, 0.73, findKeptIds(allChanges, account));

  const isDeleted = ({ id, before, row }: ComparedChange) => !before && row && !keptIds.has(id);
  const deletedIds = new Set(allChanges.filter(isDeleted).map(({ id }) => id));
  const obsoleteIds = new Set(
    allChanges.flatMap((change) => findObsoleteSuccessorId(change) ?? []),
  );
  const importedAt = logs[0]?.created_at ?? context.now;
  const scope = { account, importedAt, keptIds, deletedIds, obsoleteIds };
  const omitting = mapItems(allChanges, (change) => omitDoubledRound(change, scope));
  const changes = yield* runSubtask(0.73, 0.75, omitting);

  const isCascaded = (table: TableName, row: Row) =>
    listParentLinks(table, row).some(
      (link) => isPartLink(table, link) && deletedIds.has(link.parentId),
    );

  const deletions: Mutation[] = [];
  const reversions: Mutation[] = [];
  const reverting = mapItems(changes, (change) => {
    const { table, id, before, row } = change;
    if (before) reversions.push(...revertEdit(change, account, context.now));
    else if (row && deletedIds.has(id)) {
      if (!isCascaded(table, row)) deletions.push(deleteRow(table, id));
    } else if (row && 'snapshots' in row && row.kind === 'item') {
      reversions.push(...revertDiaryVersion(row, account, context));
    }
  });
  yield* runSubtask(0.75, 0.85, reverting);

  // With kept stamps, an edit that has not reached this device still wins.
  const stages = [
    revertRemovals(changes, otherLogs, account),
    orderBatches(reversions, { keepStamps: true }, account),
    orderBatches(deletions, { keepStamps: true, importId }, account),
  ];
  const batches = yield* runSubtask(
    0.85,
    1,
    mapTasks(stages, (stage) => stage),
  );
  return {
    batches: [...batches.flat(), ...toBatches(logs.map(({ id }) => deleteRow('import_logs', id)))],
    keepsEdits:
      keptIds.size > 0 ||
      changes.some(({ table, isEdited }) => isEdited && table !== 'import_sources'),
  };
}
