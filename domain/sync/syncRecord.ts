import type { ItemStamps, LineStamps } from './mergeValues';
import type { Change } from './protocol';
import type { ReplacedValues } from './replacedValues';
import { getEarlierStamp, getLaterStamp, UNWRITTEN_STAMP } from './stamps';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import { listParentLinks } from '../records/tables';
import type { Row, TableName } from '../records/types';

export type RecordKey = { table: TableName; id: Id };

/** The row that a migration joined a row into, and the first date of the joined row. */
export type Redirect = { id: Id; date: LocalDate };

type RowState = {
  field_stamps?: Record<string, Instant>;
  item_stamps?: ItemStamps;
  line_stamps?: LineStamps;
  /** The stamp of the `create` or `insert` whose values the unwritten fields hold. */
  creation_stamp?: Instant;
  /** Whether that creation edited a text among its initial values. */
  creation_edits_text?: boolean;
  /** They tell a value that a device's copy merely holds from one that it changed. */
  replaced_values?: ReplacedValues;
  /** The latest resent copy that was merged, and the server time as of which it was current. */
  copy?: { updated_at: Instant; pulled_at: Instant; current_at: Instant };
  /** The lines and steps that resends have reported as removed. */
  removed_hashes?: string[];
  /** The lines and steps that the row keeps only because no removal of them is known. */
  retained_hashes?: string[];
  /** The server time at which a device's copy replaced the tombstone. */
  revived_at?: Instant;
  /** By foreign key: the parent whose deletion cleared it. */
  unlinked_ids?: Record<string, Id>;
  /** The import that created the row. */
  import_id?: Id;
};

type FieldStamps = Pick<RowState, 'field_stamps'> & { stamp: Instant };

type TombstoneState = {
  /** The server time at which the delete arrived. */
  deleted_at?: Instant;
  /** The parent whose deletion removed the row. */
  cascaded_from?: Id;
  is_retracted?: boolean;
  /** For a diary entry: the `base_hashes` of the delete. */
  seen_hashes?: string[];
  /** On the tombstone of a joined successor routine, or of one of its checks. */
  moved_to?: Redirect;
};

/** The merge metadata of a row or a tombstone. It holds no user content. */
export type MergeState = RowState &
  TombstoneState & {
    /** The stamp of a tombstone, or of every field that `field_stamps` does not list. */
    stamp: Instant;
    /** Digests of the latest applied ops whose stamps alone would not make a replay harmless. */
    receipts?: string[];
    /** An `insert` made the row, so its `updated_at` need not stand for a user's work. */
    is_generated?: boolean;
    /** The latest work that `updated_at` does not stand for, such as moving a child away. */
    work_stamp?: Instant;
    /** The row was revived from a copy that lacks what other devices pushed after this time. */
    missing_since?: Instant;
    /** A copy that was pulled before this server time has no value from a reviving copy. */
    first_revived_at?: Instant;
    /** The stamps that the row had when it was deleted again after a revival. */
    former_revival?: FieldStamps & { revived_at: Instant };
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

export function getFieldStamp(state: MergeState, field: string): Instant {
  return state.field_stamps?.[field] ?? state.stamp;
}

export function buildTombstone(
  { table, id, state }: RecordKey & { state?: MergeState },
  stamp: Instant,
  details: TombstoneState & Pick<MergeState, 'work_stamp'> = {},
): SyncRecord {
  const { receipts, is_generated, missing_since, first_revived_at, moved_to } = state ?? {};
  const former_revival = state && describeFormerRevival(state);
  const keptState = { receipts, is_generated, missing_since, first_revived_at, moved_to };
  return { table, id, row: null, state: { stamp, ...keptState, former_revival, ...details } };
}

function describeFormerRevival(state: MergeState): MergeState['former_revival'] {
  const { revived_at, stamp, field_stamps } = state;
  return revived_at ? { revived_at, stamp, field_stamps } : state.former_revival;
}

/**
 * The field stamps of a copy that was pulled after an earlier revival, or else undefined. Such a
 * copy's `updated_at` says nothing about the fields that it has from the reviving copy.
 */
export function findFormerStamps(
  { former_revival }: MergeState,
  pulledAt = UNWRITTEN_STAMP,
): FieldStamps | undefined {
  return former_revival && pulledAt >= former_revival.revived_at ? former_revival : undefined;
}

/**
 * The state of a row that replaces `tombstone`, from a copy that was current at `pulledAt`. A copy
 * that was pulled after an earlier revival also lacks what that revival lacked. Without `pulledAt`,
 * the copy may come from a revival of any age.
 */
export function describeRevival(
  tombstone: SyncRecord | undefined,
  now: Instant,
  pulledAt = UNWRITTEN_STAMP,
): Pick<MergeState, 'revived_at' | 'missing_since' | 'first_revived_at' | 'former_revival'> {
  const state: Partial<MergeState> = tombstone?.state ?? {};
  const { missing_since = pulledAt, first_revived_at = now, former_revival } = state;
  const followsRevival = pulledAt >= first_revived_at;
  return {
    revived_at: now,
    missing_since: followsRevival ? getEarlierStamp(missing_since, pulledAt) : pulledAt,
    first_revived_at: pulledAt === UNWRITTEN_STAMP ? UNWRITTEN_STAMP : first_revived_at,
    former_revival,
  };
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
  const { stamp, cascaded_from, revived_at } = state;
  if (row) return { table, row_id: id, op: 'upsert', payload: row, revived_at };
  return { table, row_id: id, op: 'delete', payload: { updated_at: stamp, cascaded_from } };
}
