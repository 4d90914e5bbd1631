import { AccountIndex } from './AccountIndex';
import { recordRowVersion } from './backup/rowVersions';
import { toBatches, type Batch } from './batches';
import { digestRow, readLoggedChanges, type ImportLog, type LoggedChange } from './importLog';
import type { ImportSource } from './importSources';
import { createSnapshot, mergeRow } from './snapshots';
import { mapItems, runSubtask, type Task } from './task';
import type { AccountContext } from './types';
import { groupBy } from '../collections';
import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import { deleteRow, undeleteRow, updateRow, type Mutation } from '../records/mutations';
import {
  getDependencyRank,
  listChangedFields,
  listParentLinks,
  pickFields,
} from '../records/tables';
import type { Row, TableName } from '../records/types';
import { parseRow } from '../records/validation';
import type { Fields } from '../sync/mergeValues';
import { formatKey } from '../sync/syncRecord';

type UndoPlan = {
  batches: Batch[];
  /** Whether a part of the import stays, because it has been edited since. */
  keepsEdits: boolean;
};

/** A logged change, with its row as it is now. */
type Change = LoggedChange & { row: Row | undefined; rank: number; isEdited: boolean };

/**
 * Links each event row to those without which it would be incomplete: the first row of its item to
 * all the others, and each of those to the first.
 */
function linkEventRows(sources: readonly ImportSource[], account: AccountIndex): Map<Id, Id[]> {
  const links = new Map<Id, Id[]>();
  for (const { snapshots } of sources.filter(({ kind }) => kind === 'item')) {
    const [firstId, ...otherIds] = Object.keys(snapshots);
    if (!firstId || !account.findRow('events', firstId)) continue;
    links.set(firstId, otherIds);
    for (const id of otherIds) links.set(id, [firstId]);
  }
  return links;
}

/**
 * The added rows that stay. A row that was edited, or has gained a child, stays whole: with its
 * descendants and the rest of its event or routine. A row that the user's work refers to stays too.
 */
function findKeptIds(changes: readonly Change[], account: AccountIndex): Set<Id> {
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const addedIds = new Set(changes.filter(({ before, row }) => !before && row).map(({ id }) => id));
  const sources = [...addedIds].flatMap((id) => account.findRow('import_sources', id) ?? []);
  const eventLinks = linkEventRows(sources, account);

  // A check and a logged day share their id, so a child is identified by its table too.
  const changesByKey = new Map(changes.map((change) => [formatKey(change), change]));
  const findChange = (table: TableName, { id }: Row) => changesByKey.get(formatKey({ table, id }));
  const listOwnedIds = (id: Id) =>
    account.listChildren(id).flatMap(({ row, isOwned }) => (isOwned ? row.id : []));
  const hasNewChild = (id: Id) =>
    account.listChildren(id).some(({ table, row, isOwned }) => isOwned && !findChange(table, row));
  const isReferenced = (id: Id) =>
    account.listChildren(id).some(({ table, row }) => findChange(table, row)?.isEdited ?? true);

  const keptIds = new Set(
    [...addedIds].filter((id) => changesById.get(id)?.isEdited || hasNewChild(id)),
  );
  function keepRows(ids: readonly Id[]): void {
    for (const id of ids) if (addedIds.has(id)) keptIds.add(id);
  }
  // Iterating over a set also visits the ids that are added meanwhile.
  for (const id of keptIds) {
    const routineChild = account.findRow('routine_days', id) ?? account.findRow('breaks', id);
    const ownerId = account.findRow('events', id)?.series_id ?? routineChild?.routine_id;
    keepRows([ownerId ?? id, ...listOwnedIds(id), ...(eventLinks.get(id) ?? [])]);
  }
  keepRows([...addedIds].filter(isReferenced));
  for (const id of keptIds) {
    const { table, row } = changesById.get(id) ?? {};
    if (table && row) keepRows(listParentLinks(table, row).map(({ parentId }) => parentId));
  }
  // Beside its source, a row that Undo has removed would pass for one that the user deleted.
  const isRemoved = (id: Id) => addedIds.has(id) && !keptIds.has(id);
  for (const { id, target_id, snapshots } of sources) {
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
function revertRemovals(
  changes: readonly Change[],
  otherLogs: readonly ImportLog[],
  account: AccountIndex,
): Batch[] {
  const removals = changes.filter(({ digest, row }) => !digest && !row);
  if (removals.length === 0) return [];

  const removedIds = new Set(removals.map(({ id }) => id));
  const isPresent = (id: Id) => removedIds.has(id) || account.findTable(id) !== undefined;
  const importIds = new Map(
    otherLogs.flatMap((log) =>
      readLoggedChanges(log).flatMap(({ id, before }) =>
        before ? [] : [[id, log.import_id] as const],
      ),
    ),
  );
  const groups = groupBy(removals, ({ id, rank }) => `${rank}/${importIds.get(id)}`);
  return [...groups.values()].flatMap((group) => {
    const mutations = group.flatMap(({ table, before = {} }) => {
      const row = toLinkedRow(table, before, isPresent);
      return row ? undeleteRow(table, row) : [];
    });
    return toBatches(mutations, { importId: group[0] && importIds.get(group[0].id) });
  });
}

function revertEdit(change: Change, account: AccountIndex, now: Instant): Mutation[] {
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

/** Takes back what the import `importId` wrote, except for what has been edited since. */
export function* planUndo(importId: Id, context: AccountContext): Task<UndoPlan> {
  const account = new AccountIndex(context);
  const logs = context.rows.import_logs.filter((log) => log.import_id === importId);
  const otherLogs = context.rows.import_logs.filter((log) => log.import_id !== importId);
  const loggedChanges = yield* runSubtask(0, 0.2, mapItems(logs, readLoggedChanges));
  const comparison = mapItems(loggedChanges.flat(), (change) => {
    const row = account.findRow(change.table, change.id);
    const rank = getDependencyRank(change.table, row ?? change.before ?? {});
    return {
      ...change,
      row,
      rank,
      isEdited: row !== undefined && digestRow(row) !== change.digest,
    };
  });
  const changes = yield* runSubtask(0.2, 1, comparison);
  changes.sort((left, right) => left.rank - right.rank);

  const keptIds = findKeptIds(changes, account);
  const deletions = changes
    .filter(({ id, before, row }) => !before && row && !keptIds.has(id))
    .map(({ table, id }) => deleteRow(table, id))
    .reverse();
  const reversions = changes.flatMap((change) => revertEdit(change, account, context.now));
  return {
    // With kept stamps, an edit that has not reached this device still wins.
    batches: [
      ...revertRemovals(changes, otherLogs, account),
      ...toBatches(reversions, { keepStamps: true }),
      ...toBatches(deletions, { keepStamps: true, importId }),
      ...toBatches(logs.map(({ id }) => deleteRow('import_logs', id))),
    ],
    keepsEdits: keptIds.size > 0 || changes.some(({ isEdited }) => isEdited),
  };
}
