import type { Change } from './protocol';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import { listParentLinks } from '../records/tables';
import type { Row, TableName } from '../records/types';

export type RecordKey = { table: TableName; id: Id };

/** The row that a migration joined a row into, and the first date of the joined row. */
export type Redirect = { id: Id; date: LocalDate };

/** The merge metadata of a row. It holds no user content. */
export type MergeState = {
  /** The stamp of a tombstone, or of every field that `field_stamps` does not list. */
  stamp: Instant;
  field_stamps?: Record<string, Instant>;
  /** Digests of the latest applied ops whose stamps alone would not make a replay harmless. */
  receipts?: string[];
  /** The import that created the row. */
  import_id?: Id;
  /** On the tombstone of a joined successor routine, or of one of its checks. */
  moved_to?: Redirect;
};

/** A row with its merge state, or a tombstone if `row` is null. */
export type SyncRecord = RecordKey & { row: Row | null; state: MergeState };

/** The stamp of a field that no op has written. It sorts before every instant. */
export const UNWRITTEN_STAMP: Instant = '';

export function formatKey({ table, id }: RecordKey): string {
  return `${table}/${id}`;
}

export function getUpdatedAt(record: SyncRecord): Instant {
  return record.row?.updated_at ?? record.state.stamp;
}

export function listParentKeys(table: TableName, row: Row | null | undefined): RecordKey[] {
  const links = row ? listParentLinks(table, row) : [];
  return links.map(({ parentTable, parentId }) => ({ table: parentTable, id: parentId }));
}

export function toChange({ table, id, row, state }: SyncRecord): Change {
  return row
    ? { table, row_id: id, op: 'upsert', payload: row }
    : { table, row_id: id, op: 'delete', payload: { updated_at: state.stamp } };
}
