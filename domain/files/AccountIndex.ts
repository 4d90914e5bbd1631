import { version as getUuidVersion } from 'uuid';

import { groupBy } from '../collections';
import { deriveId, type Id } from '../records/ids';
import { getParentId, listChildLinks, TABLE_NAMES } from '../records/tables';
import type { Row, RowsByTable, TableName } from '../records/types';
import type { Fields } from '../sync/mergeValues';
import { deriveSourceId, type ImportSource } from './importSources';
import { memoize } from './memoize';

type ChildRow = { table: TableName; row: Row; isOwned: boolean };

function getContentKey({ title, date, due_date, start_time, location }: Fields): string {
  return [title, date, due_date, start_time, location].join('\n');
}

/** Lookups in an account for the duration of one plan. Each index is built on first use. */
export class AccountIndex {
  /** The account's own id, and those of the accounts whose backups it has received. */
  readonly userIds: Id[];

  private readonly rows: RowsByTable;

  /** The rows that belong to an imported item. */
  private readonly claimedIds: Set<Id>;

  constructor({ rows, userId }: { rows: RowsByTable; userId: Id }) {
    const sources = groupBy(rows.import_sources, ({ kind }) => kind);
    this.rows = rows;
    this.userIds = [userId, ...(sources.get('account') ?? []).map(({ target_id }) => target_id)];
    this.claimedIds = new Set(
      sources.get('item')?.flatMap(({ snapshots }) => Object.keys(snapshots)),
    );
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
      rows.filter((row) => getUuidVersion(row.id) === 5 && !isOverride(row)),
      getContentKey,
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

  /** Undefined if no table has a row with `id`. */
  findTable(id: Id): TableName | undefined {
    return TABLE_NAMES.find((table) => this.findRow(table, id));
  }

  readonly getSourceId = memoize(deriveSourceId);

  findSource(key: string): ImportSource | undefined {
    return this.findRow('import_sources', this.getSourceId(key));
  }

  findSourceByTarget(kind: ImportSource['kind'], targetId: Id): ImportSource | undefined {
    return this.indexSources(kind).get(targetId);
  }

  /** The rows that refer to `parentId`. */
  listChildren(parentId: Id): readonly ChildRow[] {
    const parentTable = this.findTable(parentId);
    return (parentTable ? this.indexChildren(parentTable) : []).flatMap(
      ({ rowsByParent, ...link }) =>
        (rowsByParent.get(parentId) ?? []).map((row) => ({ ...link, row })),
    );
  }

  /**
   * The id that the main row of the item `key` has or had here. Release 1.0.0 recorded no sources:
   * it derived that id from the user's id and `releasedKey`.
   */
  findItemId(table: TableName, key: string, releasedKey = key): Id | undefined {
    const source = this.findSource(key);
    if (source || this.rows[table].length === 0) return source?.target_id;
    return [this.deriveItemId(key), ...this.userIds.map((id) => deriveId(id, releasedKey))].find(
      (id) => this.findRow(table, id) && !this.claimedIds.has(id),
    );
  }

  /**
   * The id for the main row of the item `key`, whose title, date, time and place are in `content`.
   * A restore by release 1.0.0 replaced ids, so such a row is found only by its content.
   */
  claimItemId(table: TableName, key: string, content: Fields, releasedKey = key): Id {
    const id =
      this.findItemId(table, key, releasedKey) ??
      this.groupDerivedRows(table)
        .get(getContentKey(content))
        ?.find((row) => !this.claimedIds.has(row.id))?.id ??
      this.deriveItemId(key);
    this.claimedIds.add(id);
    return id;
  }

  private deriveItemId(key: string): Id {
    return deriveId(this.getSourceId(key), 'row');
  }
}
