import { groupBy } from '../collections';
import { getContentKey, pairEditedRows, type UnmatchedItem } from './contentMatching';
import { deriveSourceId, type ImportSource } from './importSources';
import { memoize } from './memoize';
import type { Instant } from '../dates/instant';
import { deriveId, isDerivedId, type Id } from '../records/ids';
import { getParentId, listChildLinks, TABLE_NAMES } from '../records/tables';
import type { Row, RowsByTable, TableName } from '../records/types';
import type { Fields } from '../sync/mergeValues';
import { indexTodos, type TodoIndex } from '../todos/rounds';

/** The part of an item's key that a file without ids has changed. */
type KeyChange = 'rescheduled' | 'renamed';

type ChildRow = { table: TableName; row: Row; isOwned: boolean };

/** Lookups in an account for the duration of one plan. Each index is built on first use. */
export class AccountIndex {
  /** The account's own id, and those of the accounts whose backups it has received. */
  readonly userIds: Id[];

  /** The `created_at` for new sources, if the file is a later copy of an imported one. */
  earlierImportStamp?: Instant;

  private readonly rows: RowsByTable;

  private todoIndex?: TodoIndex;

  /** The rows that belong to an imported item. */
  private readonly claimedIds: Set<Id>;

  /** By item key: the rows that `matchEditedRows` found after an earlier plan. */
  private readonly matchedIds: ReadonlyMap<string, Id>;

  /** The `created_at` of the rows claimed by content. All rows of one import share that stamp. */
  private readonly importStamps = new Set<Instant>();

  private readonly unmatchedItems: (UnmatchedItem & { table: TableName })[] = [];

  /** By item key: the source that was recorded under the item's former key. */
  private readonly reassignedSources = new Map<
    string,
    { source: ImportSource; change: KeyChange }
  >();

  constructor(
    { rows, userId }: { rows: RowsByTable; userId: Id },
    matchedIds: ReadonlyMap<string, Id> = new Map(),
  ) {
    const sources = groupBy(rows.import_sources, ({ kind }) => kind);
    this.rows = rows;
    this.userIds = [userId, ...(sources.get('account') ?? []).map(({ target_id }) => target_id)];
    this.matchedIds = matchedIds;
    this.claimedIds = new Set([
      ...(sources.get('item') ?? []).flatMap(({ snapshots }) => Object.keys(snapshots)),
      ...matchedIds.values(),
    ]);
  }

  private readonly indexTable = memoize(
    (table: TableName) => new Map<Id, Row>(this.rows[table].map((row) => [row.id, row])),
  );

  private readonly indexSources = memoize((kind: ImportSource['kind']) => {
    const sources = this.rows.import_sources.filter((source) => source.kind === kind);
    return new Map(sources.map((source) => [source.target_id, source]));
  });

  /** A row that the user created has a random id, so a derived one may be from an import. */
  private readonly groupDerivedRows = memoize((table: TableName) => {
    const rows: readonly Row[] = this.rows[table];
    const isOverride = (row: Row) => 'series_id' in row && row.series_id !== null;
    return groupBy(
      rows.filter((row) => isDerivedId(row.id) && !isOverride(row)),
      (row) => getContentKey(row),
    );
  });

  /** For each foreign key that refers to `parentTable`: its table's rows, by parent id. */
  private readonly indexChildren = memoize((parentTable: TableName) =>
    listChildLinks(parentTable).map((link) => ({
      table: link.table,
      isOwned: link.onDelete === 'cascade',
      rowsByParent: groupBy(this.rows[link.table], (row: Row) => getParentId(row, link)),
    })),
  );

  findRow<Table extends TableName>(table: Table, id: Id): Row<Table> | undefined {
    return this.indexTable(table).get(id) as Row<Table> | undefined;
  }

  get todos(): TodoIndex {
    return (this.todoIndex ??= indexTodos(this.rows.todos));
  }

  /** Undefined if no table has a row with `id`. */
  findTable(id: Id): TableName | undefined {
    return TABLE_NAMES.find((table) => this.findRow(table, id));
  }

  readonly getSourceId = memoize(deriveSourceId);

  findSource(key: string): ImportSource | undefined {
    return (
      this.findRow('import_sources', this.getSourceId(key)) ??
      this.reassignedSources.get(key)?.source
    );
  }

  reassignSource(source: ImportSource, key: string, change: KeyChange): void {
    this.reassignedSources.set(key, { source, change });
  }

  findKeyChange(key: string): KeyChange | undefined {
    return this.reassignedSources.get(key)?.change;
  }

  findSourceByTarget(kind: ImportSource['kind'], targetId: Id): ImportSource | undefined {
    return this.indexSources(kind).get(targetId);
  }

  /** The rows that refer to `parentId`. */
  listChildren(parentId: Id, parentTable = this.findTable(parentId)): readonly ChildRow[] {
    return (parentTable ? this.indexChildren(parentTable) : []).flatMap(
      ({ rowsByParent, ...link }) =>
        (rowsByParent.get(parentId) ?? []).map((row) => ({ ...link, row })),
    );
  }

  /**
   * The id that the main row of the item `key` has or had here. Release 1.0.0 recorded no sources:
   * it derived that id from the user's id and one of `releasedKeys`.
   */
  findItemId(table: TableName, key: string, releasedKeys = [key]): Id | undefined {
    const knownId = this.findSource(key)?.target_id ?? this.matchedIds.get(key);
    if (knownId || this.groupDerivedRows(table).size === 0) return knownId;
    const releasedIds = releasedKeys.flatMap((releasedKey) => this.listReleasedIds(releasedKey));
    return [this.deriveItemId(key), ...releasedIds].find(
      (id) => this.findRow(table, id) && !this.claimedIds.has(id),
    );
  }

  /**
   * The id for the main row of the item `key`, whose title, date, time and place are in `content`. A
   * new row takes `newId`, or else an id derived from `key`.
   */
  claimItemId(
    table: TableName,
    key: string,
    content: Fields,
    releasedKeys?: string[],
    newId?: Id,
  ): Id {
    const storedId =
      this.findItemId(table, key, releasedKeys) ?? this.claimRowByContent(table, content)?.id;
    if (!storedId) this.addUnmatchedItem(table, key, content);
    const id = storedId ?? newId ?? this.deriveUnclaimedId(key);
    this.claimedIds.add(id);
    return id;
  }

  /** Keeps the rows with `ids` from being matched to another item by their content. */
  claimIds(ids: Iterable<Id>): void {
    for (const id of ids) this.claimedIds.add(id);
  }

  /** Leaves the item `key` to `matchEditedRows`. */
  addUnmatchedItem(table: TableName, key: string, content: Fields): void {
    this.unmatchedItems.push({ table, key, content });
  }

  /** An unclaimed row with the title, date, time and place in `content`. */
  claimRowByContent(table: TableName, content: Fields): Row | undefined {
    const row = this.groupDerivedRows(table)
      .get(getContentKey(content))
      ?.find(({ id }) => !this.claimedIds.has(id));
    if (!row) return undefined;
    this.claimedIds.add(row.id);
    this.importStamps.add(row.created_at);
    return row;
  }

  /**
   * The `matchedIds` for another plan of the same file. Only rows that were imported together with
   * one that was claimed by its content are candidates, so every item must have been claimed.
   */
  matchEditedRows(): Map<string, Id> {
    if (this.importStamps.size === 0) return new Map();
    const itemsByTable = groupBy(this.unmatchedItems, ({ table }) => table);
    const pairs = [...itemsByTable].flatMap(([table, items]) => {
      const candidates = [...this.groupDerivedRows(table).values()]
        .flat()
        .filter((row) => this.importStamps.has(row.created_at) && !this.claimedIds.has(row.id));
      return [...pairEditedRows(items, candidates)];
    });
    return new Map(pairs);
  }

  /** A restore by release 1.0.0 derived the id once more, from the other account's. */
  private listReleasedIds(releasedKey: string): Id[] {
    return this.userIds.flatMap((importerId) => {
      const id = deriveId(importerId, releasedKey);
      const otherUserIds = this.userIds.filter((userId) => userId !== importerId);
      return [id, ...otherUserIds.map((userId) => deriveId(userId, id))];
    });
  }

  /** The id that derives from `key` may belong to an item that had this key before. */
  private deriveUnclaimedId(key: string): Id {
    let id = this.deriveItemId(key);
    while (this.claimedIds.has(id)) id = deriveId(id, 'row');
    return id;
  }

  private readonly deriveItemId = memoize((key: string) => deriveId(this.getSourceId(key), 'row'));
}
