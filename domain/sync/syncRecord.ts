import type { Change, Creation } from './protocol';
import { getLaterStamp, UNWRITTEN_STAMP, type RowStamps } from './stamps';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import { listParentLinks, pickFields } from '../records/tables';
import type { Row, TableName } from '../records/types';

export type RecordKey = { table: TableName; id: Id };

/** The row that a migration joined a row into, and the first date of the joined row. */
export type Redirect = { id: Id; date: LocalDate };

type RowState = {
  /** Whether the row's stamps say more than `inferStamps` can tell from the row. */
  has_history?: boolean;
  /** The server time at which a device's copy replaced the tombstone. */
  revived_at?: Instant;
  /** By foreign key: the parent whose deletion cleared it. */
  unlinked_ids?: Record<string, Id>;
  /** A check that the server made from the sum of a day's increments. */
  is_implied?: boolean;
  /** On a routine day: the stamp of the latest Undo of its check. */
  check_undo_stamp?: Instant;
  /** The import that created the row. */
  import_id?: Id;
};

type TombstoneState = {
  /** The server time at which the delete arrived. */
  deleted_at?: Instant;
  /** The parent whose deletion removed the row. */
  cascaded_from?: Id;
  is_retracted?: boolean;
  retracted_creation?: Creation;
  /** The import whose Undo deleted the row. */
  import_id?: Id;
  /** For a diary entry: the `base_hashes` of the delete. */
  seen_hashes?: string[];
  /** On the tombstone of a joined successor routine, or of one of its checks. */
  moved_to?: Redirect;
};

/** The merge metadata of a row, or of a tombstone with the `stamp` of its delete. */
export type MergeState = RowStamps &
  RowState &
  TombstoneState & {
    /** Digests of the latest applied ops whose stamps alone would not make a replay harmless. */
    receipts?: string[];
    /** An `insert` made the row, so its `updated_at` need not stand for a user's work. */
    is_generated?: boolean;
    /** The latest work that `updated_at` does not stand for, such as moving a child away. */
    work_stamp?: Instant;
  };

/** A row with its merge state, or a tombstone if `row` is null. */
export type SyncRecord = RecordKey & { row: Row | null; state: MergeState };

export type LiveRecord = SyncRecord & { row: Row };

export function isLive(record: SyncRecord | undefined): record is LiveRecord {
  return Boolean(record?.row);
}

export function formatKey({ table, id }: RecordKey): string {
  return `${table}/${id}`;
}

export function getUpdatedAt(record: SyncRecord): Instant {
  return record.row?.updated_at ?? record.state.stamp;
}

/** The stamp of a user's latest work on the row itself. An older delete loses to it. */
export function getWorkStamp({ row, state }: SyncRecord): Instant {
  const workStamp = state.work_stamp ?? UNWRITTEN_STAMP;
  return row && !state.is_generated ? getLaterStamp(row.updated_at, workStamp) : workStamp;
}

export const ROW_STAMP_KEYS: readonly (keyof RowStamps)[] = [
  'stamp',
  'field_stamps',
  'item_stamps',
  'line_stamps',
  'creation_stamp',
  'creation_edits_text',
  'reset_stamp',
  'skip_stamp',
];

export function pickRowStamps(state: MergeState): RowStamps {
  return pickFields(state, ROW_STAMP_KEYS) as RowStamps;
}

export function buildTombstone(
  { table, id, state }: RecordKey & { state?: MergeState },
  stamp: Instant,
  details: TombstoneState & Pick<MergeState, 'work_stamp'> = {},
): SyncRecord {
  const { receipts, is_generated, moved_to } = state ?? {};
  return { table, id, row: null, state: { stamp, receipts, is_generated, moved_to, ...details } };
}

export function listParentKeys(table: TableName, row: Partial<Row> | null = null): RecordKey[] {
  return listParentLinks(table, row ?? {}).map(toParentKey);
}

/** The parents that `row` is under: those whose deletion deletes it. */
export function listOwnerKeys(table: TableName, row: Partial<Row> = {}): RecordKey[] {
  return listParentLinks(table, row)
    .filter(({ onDelete }) => onDelete === 'cascade')
    .map(toParentKey);
}

export function isOwnedBy({ table, row }: SyncRecord, owner: RecordKey): boolean {
  return (
    row !== null && listOwnerKeys(table, row).some((key) => formatKey(key) === formatKey(owner))
  );
}

function toParentKey(link: { parentTable: TableName; parentId: Id }): RecordKey {
  return { table: link.parentTable, id: link.parentId };
}

export function toChange({ table, id, row, state }: SyncRecord): Change {
  const { stamp, cascaded_from, revived_at, has_history } = state;
  const stamps = has_history ? pickRowStamps(state) : undefined;
  if (row) return { table, row_id: id, op: 'upsert', payload: row, revived_at, stamps };
  return { table, row_id: id, op: 'delete', payload: { updated_at: stamp, cascaded_from } };
}
