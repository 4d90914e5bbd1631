import { groupBy, splitIntoChunks } from '@domain/collections';
import { toInstant } from '@domain/dates/instant';
import { MS_PER_DAY } from '@domain/dates/units';
import {
  getDependencyRank,
  getParentId,
  getTableDefinition,
  listChangedFields,
  listForeignKeys,
} from '@domain/records/tables';
import type { Row } from '@domain/records/types';
import { buildWholeRowOp } from '@domain/sync/ops';
import type { PullResponse, UpsertOp } from '@domain/sync/protocol';
import { formatKey, listOwnerKeys, listParentKeys } from '@domain/sync/syncRecord';

import { findRow, getBucketKey, type Records, type TableBuckets } from '../buckets';
import { RecordsTransaction } from '../RecordsTransaction';
import type { RowChange } from '../resolveMutations';
import { appendItems, BUCKET_SIZE, indexPendingBases, type BucketList } from './opQueue';
import type { RemovedRow, Replica, SyncState } from './Replica';

// The server keeps no content of deleted rows. If a delete later loses to newer work from a device
// that was offline, the rows and links that it took return from the copies that are kept here.

const RETENTION_MS = 90 * MS_PER_DAY;
const MAX_BUCKET_COUNT = 50;

type Removal = Omit<RemovedRow, 'base' | 'pulledAt'>;

type Resolution = 'keep' | 'send' | 'drop';

/** Diary text is left out: an entry returns only with the text that its deleter never saw. */
export function addRemovedRows(
  { removedRows, pulledAt, queue }: SyncState,
  removals: readonly Removal[],
): BucketList<RemovedRow> {
  if (removals.length === 0) return removedRows;
  const pendingBases = indexPendingBases(queue);
  const entries = removals
    .filter(({ table }) => table !== 'diary_entries')
    .map((removal) => {
      const base = pendingBases.get(formatKey({ table: removal.table, id: removal.row.id }));
      return { ...removal, base, pulledAt };
    });
  return appendItems(removedRows, entries);
}

/** The Undo of an import is left out, because it can remove any number of rows. */
export function listLocalRemovals(changes: readonly RowChange[]): Removal[] {
  return changes.flatMap(({ table, before, after, stamp, cascadedFrom, importId }): Removal[] => {
    if (!before) return [];
    const removal = { table, row: before, removedAt: stamp };
    if (cascadedFrom) return [{ ...removal, cause: after ? 'unlink' : 'cascade' }];
    return after || importId ? [] : [{ ...removal, cause: 'delete' }];
  });
}

export function listPulledRemovals(records: Records, page: PullResponse): Removal[] {
  const transaction = new RecordsTransaction(records);
  return page.changes.flatMap(({ table, row_id, op, payload }): Removal[] => {
    const emptyLinks = listForeignKeys(table).filter(
      (link) => link.onDelete === 'unlink' && getParentId(payload, link) === null,
    );
    const row = (op === 'delete' || emptyLinks.length > 0) && transaction.getRow(table, row_id);
    if (!row) return [];

    const removal = { table, row, removedAt: page.server_time };
    if (op === 'delete') {
      const isCascade = listOwnerKeys(table, row).some(({ id }) => id === payload.cascaded_from);
      return [{ ...removal, cause: isCascade ? 'cascade' : 'delete' }];
    }
    // The server ignores the copy if it was a user who cleared the link.
    const isUnlinked = emptyLinks.some((link) => getParentId(row, link) !== null);
    return isUnlinked ? [{ ...removal, cause: 'unlink' }] : [];
  });
}

/** Queues the copies whose delete has lost. The replica must be up to date with the server. */
export function recoverRemovedRows(replica: Replica, opIdPrefix: string): Replica {
  const { sync } = replica;
  const transaction = new RecordsTransaction(replica.records);
  const expiry = toInstant(Date.parse(sync.pulledAt) - RETENTION_MS);
  const resolvedEntries = new Set<RemovedRow>();
  const ops: UpsertOp[] = [];

  for (const entry of sortParentsFirst(sync.removedRows.flat())) {
    const { table, row, base, pulledAt } = entry;
    const current = findCurrentRow(transaction.getRecords(), entry);
    const resolution = resolveEntry(transaction.getRecords(), entry, current);
    if (resolution !== 'keep' || entry.removedAt < expiry) resolvedEntries.add(entry);
    if (resolution !== 'send') continue;

    if (!current) transaction.putRow(table, row);
    const op = buildWholeRowOp(`${opIdPrefix}${ops.length}`, table, row);
    ops.push({ ...op, intent: 'recover', base, pulled_at: pulledAt });
  }
  if (resolvedEntries.size === 0 && sync.removedRows.length <= MAX_BUCKET_COUNT) return replica;

  const removedRows = omitEntries(sync.removedRows, resolvedEntries).slice(-MAX_BUCKET_COUNT);
  return {
    records: transaction.getRecords(),
    sync: { ...sync, removedRows, queue: appendItems(sync.queue, ops) },
  };
}

function resolveEntry(records: Records, entry: RemovedRow, current: Row | undefined): Resolution {
  const { table, row, cause, removedAt } = entry;
  if (!current && cause !== 'cascade') return 'keep';

  const parentKeys = cause === 'unlink' ? listParentKeys(table, row) : listOwnerKeys(table, row);
  const parents = parentKeys.map((key) => findRow<typeof key.table>(records[key.table], key.id));
  // A derived id can be used again, for a parent that starts without the old children.
  if (parents.some((parent) => parent && parent.created_at > removedAt)) return 'drop';
  if (parents.includes(undefined)) return 'keep';
  return !current || listChangedFields(table, current, row).length > 0 ? 'send' : 'drop';
}

function findCurrentRow(records: Records, { table, row }: RemovedRow): Row | undefined {
  const buckets: TableBuckets = records[table];
  return getTableDefinition(table).hasFixedBuckets
    ? buckets[getBucketKey(table, row)]?.[row.id]
    : findRow(buckets, row.id);
}

function sortParentsFirst(entries: readonly RemovedRow[]): RemovedRow[] {
  return [...groupBy(entries, ({ table, row }) => getDependencyRank(table, row))]
    .sort(([leftRank], [rightRank]) => leftRank - rightRank)
    .flatMap(([, group]) => group);
}

/** Buckets before the first omitted entry keep their references, and so are not stored again. */
function omitEntries(buckets: BucketList<RemovedRow>, omitted: Set<RemovedRow>) {
  const start = buckets.findIndex((bucket) => bucket.some((entry) => omitted.has(entry)));
  if (start === -1) return buckets;
  const rest = buckets
    .slice(start)
    .flatMap((bucket) => bucket.filter((entry) => !omitted.has(entry)));
  return [...buckets.slice(0, start), ...splitIntoChunks(rest, BUCKET_SIZE)];
}
