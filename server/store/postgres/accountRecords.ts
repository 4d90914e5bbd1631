import type { Pool, PoolClient } from 'pg';

import type { Id } from '@domain/records/ids';

import { batchCalls } from './batchCalls';
import { RecordQueries } from './RecordQueries';
import type { FieldColumns } from './recordSql';
import type { AccountRecords } from '../Store';

/** Concurrent snapshots and commits of different accounts share their statements. */
export function bindAccountRecords(
  client: Pool | PoolClient,
  columns: FieldColumns,
): (userId: Id) => AccountRecords {
  const queries = new RecordQueries(client, columns);
  const readSnapshot = batchCalls(queries.readSnapshots.bind(queries));
  const writeCommit = batchCalls(queries.writeCommits.bind(queries));

  return (userId) => ({
    readSnapshot: (keys, checkpoint) => readSnapshot({ userId, keys, checkpoint }),
    readChildren: (parents) => queries.readChildren(userId, parents),
    readChanges: (version, limits) => queries.readChanges(userId, version, limits),
    writeCommit: (expected, commit) => writeCommit({ userId, expected, commit }),
  });
}
