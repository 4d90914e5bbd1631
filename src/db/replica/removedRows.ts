import { weakMapMemoize } from '@reduxjs/toolkit';

import { groupBy, sumBy } from '@domain/collections';
import { toInstant } from '@domain/dates/instant';
import { MS_PER_DAY } from '@domain/dates/units';
import type { Id } from '@domain/records/ids';
import {
  getDependencyRank,
  getParentId,
  listForeignKeys,
  listParentLinks,
} from '@domain/records/tables';
import type { Row, TableName } from '@domain/records/types';
import { buildWholeRowOp, getOpKey } from '@domain/sync/ops';
import type { Change, PullResponse, UpsertOp } from '@domain/sync/protocol';
import { getLaterStamp } from '@domain/sync/stamps';
import { formatKey, listOwnerKeys, listParentKeys, type RecordKey } from '@domain/sync/syncRecord';

import { findRow } from '../buckets';
import { RecordsTransaction } from '../RecordsTransaction';
import type { RowChange } from '../resolveMutations';
import { mergeRemovedRow } from './mergeRemovedRow';
import { appendItems, type BucketList } from './opQueue';
import { updateSync, type RemovedRow, type Replica } from './Replica';
import { StampIndex, UNSTAMPED_TABLES } from './StampIndex';

// The server keeps no content of deleted rows. If a delete later loses to newer work from a device
// that was offline, the rows and links that it took return from the copies that are kept here.

const RETENTION_MS = 90 * MS_PER_DAY;
const MAX_ENTRY_COUNT = 5000;

/**
 * A diary entry returns only with the text that its deleter never saw. Nothing edits an import's
 * log, and the text that it holds must not outlast it.
 */
const UNRECOVERED_TABLES: readonly TableName[] = ['diary_entries', 'import_logs'];

/** `parentId` is the parent whose deletion caused the removal. */
type Removal = Pick<RemovedRow, 'table' | 'row' | 'removedAt' | 'isUnlink'> & { parentId?: Id };

function getEntryKey({ table, row }: Removal): string {
  return formatKey({ table, id: row.id });
}

/** Buckets are immutable, so each is indexed once. */
const indexBucket = weakMapMemoize((bucket: readonly RemovedRow[]) => ({
  entriesByKey: new Map(bucket.map((entry) => [getEntryKey(entry), entry])),
  parentKeys: new Set(bucket.flatMap(({ parent }) => (parent ? formatKey(parent) : []))),
}));

function findRemovedRow({ sync }: Replica, key: RecordKey): RemovedRow | undefined {
  const entryKey = formatKey(key);
  const bucket = sync.removedRows.findLast((rows) => indexBucket(rows).entriesByKey.has(entryKey));
  return bucket && indexBucket(bucket).entriesByKey.get(entryKey);
}

/** The row that has `key`, or else its last removed version. */
export function findRowCopy(replica: Replica, key: RecordKey): Row | undefined {
  return (
    findRow<TableName>(replica.records[key.table], key.id) ?? findRemovedRow(replica, key)?.row
  );
}

/** `replica` must still hold the rows. */
export function addRemovedRows(replica: Replica, removals: readonly Removal[]): Replica {
  const keptRemovals = removals.filter(({ table }) => !UNRECOVERED_TABLES.includes(table));
  if (keptRemovals.length === 0) return replica;

  const { removedRows, pulledAt, rowStamps } = replica.sync;
  const stampIndex = new StampIndex(rowStamps);
  const entries = keptRemovals.map(({ parentId, ...removal }): RemovedRow => {
    const key = listParentKeys(removal.table, removal.row).find(({ id }) => id === parentId);
    const parent = key && { ...key, createdAt: findRowCopy(replica, key)?.created_at };
    const stamps = stampIndex.getStamps({ table: removal.table, id: removal.row.id });
    return { ...removal, parent, stamps, pulledAt };
  });
  return updateSync(replica, { removedRows: appendItems(removedRows, entries) });
}

/** The Undo of an import is left out, because it can remove any number of rows. */
export function listLocalRemovals(changes: readonly RowChange[]): Removal[] {
  return changes.flatMap(({ table, before, after, stamp, cascadedFrom, importId }): Removal[] => {
    if (!before || importId) return [];
    const removal = { table, row: before, removedAt: stamp };
    if (cascadedFrom) return [{ ...removal, parentId: cascadedFrom, isUnlink: after && true }];
    return after ? [] : [removal];
  });
}

/**
 * The removed row whose own delete has lost, if `change` deletes it with its parent instead. It must
 * return with that parent, and after a move no other device may hold it under that parent.
 */
function findCascadedCopy(replica: Replica, change: Change): Row | undefined {
  if (change.op !== 'delete' || !change.payload.cascaded_from) return undefined;
  const entry = findRemovedRow(replica, getOpKey(change));
  if (!entry || entry.parent) return undefined;
  const ownerIds = listOwnerKeys(entry.table, entry.row).map(({ id }) => id);
  return ownerIds.includes(change.payload.cascaded_from) ? entry.row : undefined;
}

export function listPulledRemovals(replica: Replica, page: PullResponse): Removal[] {
  const { records, sync } = replica;
  const transaction = new RecordsTransaction(records);
  return page.changes.flatMap((change): Removal[] => {
    const { table, row_id, op, payload } = change;
    const emptyLinks = listForeignKeys(table).filter(
      (link) => link.onDelete === 'unlink' && getParentId(payload, link) === null,
    );
    const wasRevived = op === 'upsert' && (change.revived_at ?? '') >= sync.pulledAt;
    const mayRemove = op === 'delete' || wasRevived || emptyLinks.length > 0;
    const row =
      mayRemove && (transaction.getRow(table, row_id) ?? findCascadedCopy(replica, change));
    if (!row) return [];

    const removal = { table, row, removedAt: page.server_time };
    if (op === 'delete') return [{ ...removal, parentId: payload.cascaded_from }];
    // The server ignores the copy if it was a user who cleared the link.
    const clearedLinks = listParentLinks(table, row).filter(({ field }) =>
      emptyLinks.some((link) => link.field === field),
    );
    const unlinks = clearedLinks.map(({ parentId }): Removal => ({
      ...removal,
      parentId,
      isUnlink: true,
    }));
    if (!wasRevived) return unlinks;

    // A delete and a revival can both fall between two pulls.
    const [owner] = listOwnerKeys(table, row);
    const unlinkedRow = {
      ...row,
      ...Object.fromEntries(clearedLinks.map(({ field }) => [field, null])),
    };
    return [{ ...removal, row: unlinkedRow, parentId: owner?.id }, ...unlinks];
  });
}

/** Whether `changes` bring back a removed row or its parent, or cascade from a parent that is back. */
export function mayUndoRemoval(replica: Replica, changes: readonly Change[]): boolean {
  const indexes = replica.sync.removedRows.map((bucket) => indexBucket(bucket));
  return changes.some(({ table, row_id, op, payload }) => {
    if (op === 'delete') return payload.cascaded_from !== undefined;
    const key = formatKey({ table, id: row_id });
    return indexes.some(
      ({ entriesByKey, parentKeys }) => entriesByKey.has(key) || parentKeys.has(key),
    );
  });
}

/**
 * Queues the copies whose delete has lost, and merges them into the device's rows, so that they
 * outlast another delete or a restore before the next pull. `replica` must be up to date with the
 * server.
 */
export function recoverRemovedRows(replica: Replica, opIdPrefix: string): Replica {
  const { records, sync } = replica;
  const transaction = new RecordsTransaction(records);
  const pulledRecords = new RecordsTransaction(records);
  const stampIndex = new StampIndex(sync.rowStamps);
  const resolvedEntries = new Set<RemovedRow>();
  // By record key and `created_at`, because one id can have had several rows.
  const reuseByKey = new Map<string, boolean>();
  const ops: UpsertOp[] = [];

  for (const entry of sortParentsFirst(sync.removedRows.flat())) {
    const { table, row, stamps, pulledAt: pulled_at, precedesRestore: precedes_restore } = entry;
    const current = transaction.getCurrentVersion(table, row);
    // The server may keep a recovered parent deleted, so a link waits until its parent is pulled.
    const parentSource = entry.isUnlink ? pulledRecords : transaction;
    const parentRow = entry.parent && parentSource.getRow(entry.parent.table, entry.parent.id);
    const isReused = isParentIdReused(entry, parentRow, stampIndex, reuseByKey);
    if (entry.parent && !entry.isUnlink) {
      reuseByKey.set(`${getEntryKey(entry)}/${row.created_at}`, isReused);
    }
    if (!isReused && !isRecoverable(entry, current, parentRow)) continue;
    resolvedEntries.add(entry);
    if (isReused) continue;

    const key = { table, id: row.id };
    const merged = mergeRemovedRow(
      entry,
      current && { row: current, stamps: stampIndex.getStamps(key) },
    );
    if (!merged) continue;
    // A value that the server refuses would be replaced by the pull and sent again without end.
    if (!current || !mayBeRefused(replica, entry)) {
      transaction.putRow(table, merged.row);
      stampIndex.setStamps(key, merged.stamps);
    }
    const op = buildWholeRowOp(`${opIdPrefix}${ops.length}`, table, row);
    ops.push({ ...op, intent: 'recover', stamps, pulled_at, precedes_restore });
  }

  const removedRows = filterEntries(sync.removedRows, (entry) => !resolvedEntries.has(entry));
  const queue = appendItems(sync.queue, ops);
  const rowStamps = stampIndex.getBuckets();
  return {
    records: transaction.getRecords(),
    sync: { ...sync, removedRows, isRecoveryDue: false, queue, rowStamps },
  };
}

/** Drops the oldest entries, once they exceed `RETENTION_MS` or `MAX_ENTRY_COUNT`. */
export function pruneRemovedRows(replica: Replica): Replica {
  const { removedRows, pulledAt } = replica.sync;
  const expiry = toInstant(Date.parse(pulledAt) - RETENTION_MS);
  let excessCount = sumBy(removedRows, (bucket) => bucket.length) - MAX_ENTRY_COUNT;
  const isExpired = (entry: RemovedRow) => entry.removedAt < expiry;
  if (excessCount <= 0 && !removedRows[0]?.some(isExpired)) return replica;

  const isKept = (entry: RemovedRow) => excessCount-- <= 0 && !isExpired(entry);
  return updateSync(replica, { removedRows: filterEntries(removedRows, isKept) });
}

/**
 * A derived id can be used again, for a parent that starts without the old children. A parent that
 * was itself removed by a cascade, and so is in `reuseByKey`, is new only if its own parent is.
 */
function isParentIdReused(
  { parent, removedAt }: RemovedRow,
  parentRow: Row | undefined,
  stampIndex: StampIndex,
  reuseByKey: ReadonlyMap<string, boolean>,
): boolean {
  if (!parent) return false;
  const { createdAt } = parent;
  // Another device's creation from before the delete is the same parent, and has no `reset_stamp`.
  const stamps = stampIndex.getStamps(parent);
  const threshold =
    createdAt && stamps && !stamps.reset_stamp ? getLaterStamp(createdAt, removedAt) : createdAt;
  const isNewer = Boolean(parentRow && threshold && parentRow.created_at > threshold);
  return reuseByKey.get(`${formatKey(parent)}/${createdAt}`) ?? isNewer;
}

/**
 * Whether the server can keep a stored value that `entry` replaces on the device: for a row without
 * stamps, and for a link that was cleared although its parent was not removed.
 */
function mayBeRefused(replica: Replica, { table, isUnlink, parent }: RemovedRow): boolean {
  if (UNSTAMPED_TABLES.includes(table)) return true;
  return Boolean(isUnlink && parent && !findRemovedRow(replica, parent));
}

/** A link needs both its row and its parent. A row needs either. */
function isRecoverable({ isUnlink }: RemovedRow, current?: Row, parentRow?: Row): boolean {
  return Boolean(isUnlink ? current && parentRow : (current ?? parentRow));
}

function sortParentsFirst(entries: readonly RemovedRow[]): RemovedRow[] {
  return [...groupBy(entries, ({ table, row }) => getDependencyRank(table, row))]
    .sort(([leftRank], [rightRank]) => leftRank - rightRank)
    .flatMap(([, group]) => group);
}

/** A bucket that keeps all its entries keeps its reference, and so is not stored again. */
function filterEntries(buckets: BucketList<RemovedRow>, isKept: (entry: RemovedRow) => boolean) {
  return buckets
    .map((bucket) => {
      const keptEntries = bucket.filter(isKept);
      return keptEntries.length === bucket.length ? bucket : keptEntries;
    })
    .filter((bucket) => bucket.length > 0);
}
