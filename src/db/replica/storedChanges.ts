import { dequal } from 'dequal/lite';

import { TABLE_NAMES } from '@domain/records/tables';

import type { Records, TableBuckets } from '../buckets';
import { replayOps } from './localChanges';
import { updateSync, type Replica } from './Replica';

/** Adds buckets that were loaded after the start. A row that was written meanwhile is newer. */
export function addLoadedBuckets({ records, sync }: Replica, loadedRecords: Records): Replica {
  const tables = TABLE_NAMES.map((table) => {
    const buckets: TableBuckets = records[table];
    const loadedBuckets = Object.entries<object>(loadedRecords[table]).map(([key, bucket]) => [
      key,
      buckets[key] ? { ...bucket, ...buckets[key] } : bucket,
    ]);
    return [
      table,
      loadedBuckets.length > 0 ? { ...buckets, ...Object.fromEntries(loadedBuckets) } : buckets,
    ];
  });
  return { records: Object.fromEntries(tables), sync };
}

/**
 * Adopts what another tab stored, and repeats on it the ops and the account change that this tab
 * has made since `base`. Unsaved pulls and acknowledgements are dropped, because sync repeats them.
 */
export function rebaseReplica(ours: Replica, base: Replica, theirs: Replica): Replica {
  const hasChangedAccount = !dequal(ours.sync.account, base.sync.account);
  if (ours.sync.account?.userId !== theirs.sync.account?.userId) {
    return hasChangedAccount ? ours : theirs;
  }

  const storedIds = new Set([...listOpIds(base), ...listOpIds(theirs)]);
  const unsavedOps = ours.sync.queue.flat().filter((op) => !storedIds.has(op.id));
  const unsavedRejections = ours.sync.rejectedOps.filter(({ op }) => !storedIds.has(op.id));
  const { account } = (hasChangedAccount ? ours : theirs).sync;
  // Unchanged values must keep their references, or the tabs would answer each other's writes.
  let { rejectedOps } = theirs.sync;
  if (unsavedRejections.length > 0) rejectedOps = [...rejectedOps, ...unsavedRejections];
  return replayOps(updateSync(theirs, { account, rejectedOps }), unsavedOps);
}

function listOpIds({ sync }: Replica): string[] {
  return [...sync.queue.flat(), ...sync.rejectedOps.map(({ op }) => op)].map((op) => op.id);
}
