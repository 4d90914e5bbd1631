import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { joinRoutines, toChainMember, type ChainMember } from '@domain/migrations/routineChains';
import { upgradeOp, upgradeQueue, upgradeQueueWithoutRows } from '@domain/migrations/upgradeOps';
import { upgradeRow } from '@domain/migrations/upgradeRow';
import type { Id } from '@domain/records/ids';
import { mapTables } from '@domain/records/tables';
import type { RoutineCheck, Row, TableName } from '@domain/records/types';
import { INITIAL_CURSOR } from '@domain/sync/protocol';

import { getBucketKey, type Records } from '../../buckets';
import { appendItems } from '../../replica/opQueue';
import type { SyncState } from '../../replica/Replica';
import { createStorageId, readChunks, writeChunks, type Buckets, type ChunkRef } from '../chunks';
import { removeUnreferencedKeys, type Manifest } from '../manifest';
import {
  joinState,
  LIST_PREFIXES,
  RECORDS_PREFIX,
  SETTINGS_NAME,
  splitState,
  SYNC_NAME,
} from '../storedState';

/** Version 1 had no log, and kept the settings and the small sync fields in its manifest. */
type Version1Manifest = {
  header: { settings: object; sync: { cursor: string; cascadedParentIds: Id[] } };
  locations: Record<string, ChunkRef>;
};

export async function migrateVersion1Store(
  storage: KeyValueStorage,
  manifestJson: string,
): Promise<Manifest> {
  const { header, locations: refs } = JSON.parse(manifestJson) as Version1Manifest;
  const { cascadedParentIds, ...syncFields } = header.sync;
  // Version 1 did not keep the children of a deleted parent. If it survived, a full pull has them.
  if (cascadedParentIds.length > 0) syncFields.cursor = INITIAL_CURSOR;

  const buckets: Buckets = new Map([
    [SETTINGS_NAME, header.settings],
    [SYNC_NAME, syncFields],
  ]);
  const rows = mapTables((): Row[] => []);
  const corruptRefs = new Map(Object.entries(refs));
  await readChunks(storage, Object.entries(refs), (bucket, _ref, name) => {
    corruptRefs.delete(name);
    if (!name.startsWith(RECORDS_PREFIX)) {
      buckets.set(name, bucket);
      return;
    }
    const table = name.split('/')[1] as TableName;
    for (const row of Object.values(bucket)) {
      rows[table].push(table === 'routines' ? toChainMember(row) : upgradeRow(table, row));
    }
  });

  const members = rows.routines as ChainMember[];
  const { redirects, ...joinedRows } = joinRoutines(members, rows.routine_checks as RoutineCheck[]);
  const { sync, settings } = joinState(buckets);
  const state = {
    records: buildRecords({ ...rows, ...joinedRows }),
    sync: { ...upgradeStoredOps(sync, members), joinedRoutines: Object.fromEntries(redirects) },
    settings,
  };

  // Frees the space that an interrupted attempt took.
  await removeUnreferencedKeys(storage, [{ buckets: refs }]);
  const nextRefs = await writeChunks(storage, splitState(state));
  // Corrupt buckets stay in the manifest, so that loading them starts their recovery.
  for (const [name, ref] of corruptRefs) {
    const { queue } = LIST_PREFIXES;
    nextRefs[name.startsWith(queue) ? `${queue}${state.sync.queue.length}` : name] = ref;
  }
  return { version: 2, logId: createStorageId(), buckets: nextRefs };
}

function buildRecords(rows: Record<TableName, readonly Row[]>): Records {
  return mapTables((table) => {
    const buckets: Record<string, Record<Id, Row>> = {};
    for (const row of rows[table]) (buckets[getBucketKey(table, row)] ??= {})[row.id] = row;
    return buckets;
  }) as Records;
}

function upgradeStoredOps(sync: SyncState, routines: readonly ChainMember[]): SyncState {
  const { ops, rejectedOps } = upgradeQueue(sync.queue.flat(), routines);
  const inactiveQueues = Object.entries(sync.inactiveQueues).map(([userId, queue]) => [
    userId,
    appendItems([], upgradeQueueWithoutRows(queue.flat())),
  ]);
  return {
    ...sync,
    queue: appendItems([], ops),
    rejectedOps: [
      ...sync.rejectedOps.map((rejected) => ({ ...rejected, op: upgradeOp(rejected.op) })),
      ...rejectedOps,
    ],
    inactiveQueues: Object.fromEntries(inactiveQueues),
    // A full pull reverts the local effect of the ops that will not be sent.
    cursor: rejectedOps.length > 0 ? INITIAL_CURSOR : sync.cursor,
  };
}
