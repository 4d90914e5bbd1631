import { deriveId, type Id } from '../../records/ids';
import { getTableDefinition, listParentLinks } from '../../records/tables';
import type { Row, RowsByTable, TableName, Todo } from '../../records/types';
import { buildGeneratedHash, isEditedRound, isGeneratedRound } from '../../sync/retractions';
import { findListByName } from '../../todos/namedLists';
import { findLaterRound, getSuccessorId } from '../../todos/rounds';
import type { AccountIndex } from '../AccountIndex';
import { mapItems, runSubtask, type Task } from '../task';

// A row keeps its id in any account, because every key on the server starts with the user's id.
// Ids derived from it therefore stay valid, and a backup that comes back finds the same rows.

/** One side of a restore. */
export type IndexedRows = { rows: RowsByTable; account: AccountIndex };

export type IdMap = {
  /** By the id in the backup: the other id that the same record has in the account. */
  aliases: Map<Id, Id>;
  /** Whether release 1.0.0 copied rows of the account into the backup's, under new stamps. */
  hasRestampedRows: boolean;
};

/** A restore by release 1.0.0 derived these rows' ids from the user's id and their former ones. */
const REKEYED_TABLES = ['visions', 'goals', 'routines', 'events', 'todos'] as const;

/** The pairs of a row that only `origin` has and the copy that release 1.0.0 made in `target`. */
function* pairRekeyedRows(origin: IndexedRows, target: IndexedRows): Task<[Id, Id][]> {
  const tables = REKEYED_TABLES.filter((table) => target.rows[table].length > 0);
  const missingRows = tables.flatMap((table) =>
    origin.rows[table].flatMap(({ id }) =>
      target.account.findRow(table, id) ? [] : { table, id },
    ),
  );
  const pairs = yield* mapItems(missingRows, ({ table, id }) =>
    target.account.userIds
      .map((userId): [Id, Id] => [id, deriveId(userId, id)])
      .filter(([, copyId]) => target.account.findRow(table, copyId))
      .filter(([, copyId]) => !origin.account.findRow(table, copyId)),
  );
  return pairs.flat();
}

/** The rows of an item that both sides imported, one of them with release 1.0.0. */
function pairImportedRows(backup: IndexedRows, { account }: IndexedRows): [Id, Id][] {
  return backup.rows.import_sources.flatMap((saved) => {
    const stored = account.findRow('import_sources', saved.id);
    if (saved.kind !== 'item' || !stored || stored.target_id === saved.target_id) return [];

    const storedIds = new Map(
      Object.entries(stored.snapshots)
        .map(([id, { date }]) => [date, id] as const)
        .reverse(),
    );
    return Object.entries(saved.snapshots).flatMap(([id, { date }]): [Id, Id][] => {
      const storedId = id === saved.target_id ? stored.target_id : date && storedIds.get(date);
      return storedId ? [[id, storedId]] : [];
    });
  });
}

/** The later rounds of an aliased to-do take the ids that completing it here would give them. */
function aliasLaterRounds(aliases: Map<Id, Id>, backup: AccountIndex): void {
  // Iterating over a map also visits the entries that are added meanwhile.
  for (const [savedId, id] of aliases) {
    const todo = backup.findRow('todos', savedId);
    const laterRound = todo && findLaterRound(todo, backup.todos);
    let [savedRoundId, roundId] = [savedId, id];
    while (laterRound && savedRoundId !== laterRound.id) {
      savedRoundId = getSuccessorId({ id: savedRoundId });
      roundId = getSuccessorId({ id: roundId });
      if (!aliases.has(savedRoundId)) aliases.set(savedRoundId, roundId);
    }
  }
}

export function* matchRowIds(backup: IndexedRows, stored: IndexedRows): Task<IdMap> {
  const storedCopies = yield* runSubtask(0, 0.5, pairRekeyedRows(backup, stored));
  const savedCopies = yield* runSubtask(0.5, 1, pairRekeyedRows(stored, backup));
  const aliases = new Map([...pairImportedRows(backup, stored), ...storedCopies]);
  for (const [id, copyId] of savedCopies) aliases.set(copyId, id);

  const ownLists = stored.rows.todo_lists.filter(
    ({ id }) => !backup.account.findRow('todo_lists', id),
  );
  for (const { id, title } of backup.rows.todo_lists) {
    const namesake = findListByName(ownLists, title);
    if (namesake && !stored.account.findRow('todo_lists', id)) aliases.set(id, namesake.id);
  }
  aliasLaterRounds(aliases, backup.account);
  return { aliases, hasRestampedRows: savedCopies.length > 0 };
}

/** A generated round's hash covers its id and links, whose aliases are no edit of the user's. */
function rehashRound(saved: Row, transferred: Row): Row {
  if (!isGeneratedRound(transferred) || isEditedRound(saved)) return transferred;
  return { ...transferred, generated_hash: buildGeneratedHash(transferred) };
}

/** Gives a to-do of a backup the id and the `first_round_id` that it has in the account. */
export function transferRound(todo: Todo, { aliases }: IdMap): Todo {
  const mapId = (id: Id) => aliases.get(id) ?? id;
  const { id, first_round_id } = todo;
  return { ...todo, id: mapId(id), first_round_id: first_round_id && mapId(first_round_id) };
}

/** Gives a row of a backup the id and the links that it has in the account `userId`. */
export function transferRow(table: TableName, row: Row, userId: Id, idMap: IdMap): Row {
  const { aliases } = idMap;
  const mapId = (id: Id) => aliases.get(id) ?? id;
  const links = listParentLinks(table, row).map(({ field, parentId }) => [field, mapId(parentId)]);
  const ownRow = 'first_round_id' in row ? transferRound(row, idMap) : row;
  const linkedRow: Row = { ...ownRow, ...Object.fromEntries(links) };
  const id = getTableDefinition(table).getRequiredId?.(linkedRow, userId) ?? mapId(row.id);
  return aliases.size > 0 ? rehashRound(row, { ...linkedRow, id }) : { ...linkedRow, id };
}
