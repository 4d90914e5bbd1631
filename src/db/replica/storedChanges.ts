import { dequal } from 'dequal/lite';

import { OPEN_TODOS_BUCKET } from '@domain/records/registry';
import { TABLE_NAMES } from '@domain/records/tables';
import type { SyncOp } from '@domain/sync/protocol';

import type { Records, TableBuckets } from '../buckets';
import { RecordsTransaction } from '../RecordsTransaction';
import { replayOps } from './localChanges';
import { removeOps } from './opQueue';
import { updateSync, type EditorDraft, type Replica, type SyncState } from './Replica';

export type LoadedBuckets = { records: Records } & Pick<SyncState, 'removedRows'>;

/** Completing a round can insert a successor that is already stored, as done, in an unloaded bucket. */
function omitDoubledTodos(records: Records, loaded: Records): Records {
  const openTodos = records.todos[OPEN_TODOS_BUCKET] ?? {};
  const doubledIds = Object.values(loaded.todos)
    .flatMap((bucket) => Object.keys(bucket))
    .filter((id) => Object.hasOwn(openTodos, id));
  const transaction = new RecordsTransaction(records);
  for (const id of doubledIds) transaction.deleteRow('todos', id);
  return transaction.getRecords();
}

/** Adds buckets that were loaded after the start. A row that was written meanwhile is newer. */
export function addLoadedBuckets(current: Replica, loaded: LoadedBuckets): Replica {
  const { sync } = current;
  const records = omitDoubledTodos(current.records, loaded.records);
  const tables = TABLE_NAMES.map((table) => {
    const buckets: TableBuckets = records[table];
    const loadedBuckets = Object.entries<object>(loaded.records[table]).map(([key, bucket]) => [
      key,
      buckets[key] ? { ...bucket, ...buckets[key] } : bucket,
    ]);
    return [
      table,
      loadedBuckets.length > 0 ? { ...buckets, ...Object.fromEntries(loadedBuckets) } : buckets,
    ];
  });
  const replica = { records: Object.fromEntries(tables), sync };
  if (loaded.removedRows.length === 0) return replica;
  return updateSync(replica, { removedRows: [...loaded.removedRows, ...sync.removedRows] });
}

/**
 * Adopts what another tab stored, and repeats on it this tab's ops, and changes of drafts and of the
 * account, since `base`. Unsaved pulls and acknowledgements are dropped, because sync repeats them.
 */
export function rebaseReplica(ours: Replica, base: Replica, theirs: Replica): Replica {
  if (ours.sync.account?.userId !== theirs.sync.account?.userId) {
    return hasChangedSession(base, ours) ? ours : theirs;
  }

  const hasChangedAccount = !dequal(ours.sync.account, base.sync.account);
  const knownIds = collectOpIds([base, theirs]);
  const unsavedRejections = ours.sync.rejectedOps.filter(({ op }) => !knownIds.has(op.id));
  const { account } = (hasChangedAccount ? ours : theirs).sync;
  // Unchanged values must keep their references, or each tab's save would trigger another.
  let { rejectedOps } = theirs.sync;
  if (unsavedRejections.length > 0) rejectedOps = [...rejectedOps, ...unsavedRejections];
  const editorDrafts = rebaseDrafts(ours.sync, base.sync, theirs.sync);
  const adopted = updateSync(theirs, { account, rejectedOps, editorDrafts });
  return applyQueueDiff(adopted, diffQueues(base, ours));
}

function rebaseDrafts(ours: SyncState, base: SyncState, theirs: SyncState): readonly EditorDraft[] {
  const omitDrafts = ({ editorDrafts }: SyncState, other: SyncState) =>
    editorDrafts.filter((draft) => !other.editorDrafts.some((known) => dequal(known, draft)));
  const savedDrafts = omitDrafts(ours, base);
  const changedIds = new Set([...savedDrafts, ...omitDrafts(base, ours)].map(({ id }) => id));
  if (changedIds.size === 0) return theirs.editorDrafts;
  return [...theirs.editorDrafts.filter(({ id }) => !changedIds.has(id)), ...savedDrafts];
}

/** A sign-in or sign-out. A lesser change must not bring back an account that another tab removed. */
function hasChangedSession({ sync: base }: Replica, { sync: current }: Replica): boolean {
  const hasSignedIn = current.account?.hasSession === true && !base.account?.hasSession;
  return hasSignedIn || current.account?.userId !== base.account?.userId;
}

export type QueueDiff = { addedOps: SyncOp[]; removedOps: SyncOp[] };

/** The ops queued since `base`, and its last op if that has been combined with a later one or sent. */
export function diffQueues(base: Replica, current: Replica): QueueDiff {
  const combinableOps = base.sync.queue.flat().filter(({ id }) => id === base.sync.unsentOpId);
  return {
    addedOps: omitKnownOps(current.sync.queue.flat(), base),
    removedOps: omitKnownOps(combinableOps, current),
  };
}

export function applyQueueDiff(replica: Replica, { addedOps, removedOps }: QueueDiff): Replica {
  const queue = removeOps(replica.sync.queue, removedOps);
  return replayOps(updateSync(replica, { queue }), omitKnownOps(addedOps, replica));
}

function omitKnownOps(ops: readonly SyncOp[], replica: Replica): SyncOp[] {
  const knownIds = collectOpIds([replica]);
  return ops.filter((op) => !knownIds.has(op.id));
}

function collectOpIds(replicas: Replica[]): Set<string> {
  const ops = replicas.flatMap(({ sync }) => [
    ...sync.queue.flat(),
    ...sync.rejectedOps.map(({ op }) => op),
  ]);
  return new Set(ops.map((op) => op.id));
}
