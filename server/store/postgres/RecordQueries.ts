import { DatabaseError, type Pool, type PoolClient } from 'pg';

import { groupBy } from '@domain/collections';
import type { Id } from '@domain/records/ids';
import { listChildLinks } from '@domain/records/tables';
import type { TableName } from '@domain/records/types';
import type { RecordKey } from '@domain/sync/syncRecord';

import {
  buildChangesSql,
  buildChildrenSql,
  buildCommitsSql,
  buildSnapshotsSql,
  type FieldColumns,
} from './recordSql';
import {
  InvalidDataError,
  type ChangePage,
  type Checkpoint,
  type Commit,
  type PageLimits,
  type Snapshot,
  type StoredRecord,
} from '../Store';

type SnapshotRequest = { userId: Id; keys: readonly RecordKey[]; checkpoint?: Checkpoint };

type CommitRequest = { userId: Id; expected: Checkpoint; commit: Commit };

/** SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
const INVALID_DATA_CODE = /^2[23]/;

/** The statements behind `AccountRecords`. Each method is one round trip. */
export class RecordQueries {
  constructor(
    private readonly client: Pool | PoolClient,
    private readonly columns: FieldColumns,
  ) {}

  async readSnapshots(requests: readonly SnapshotRequest[]): Promise<(Snapshot | undefined)[]> {
    const tables = [...new Set(requests.flatMap(({ keys }) => keys.map(({ table }) => table)))];
    const lookups = requests.map(({ userId, keys, checkpoint }, index) => ({
      index,
      user_id: userId,
      ...checkpoint,
      ...Object.fromEntries(tables.map((table) => [table, listIds(keys, table)])),
    }));
    const { rows } = await this.client.query<{ snapshot: Snapshot | null }>(
      buildSnapshotsSql(this.columns, tables),
      [JSON.stringify(lookups)],
    );
    return rows.map(({ snapshot }) => snapshot ?? undefined);
  }

  async readChildren(userId: Id, parents: readonly RecordKey[]): Promise<StoredRecord[]> {
    const links = [...new Set(parents.map(({ table }) => table))].flatMap(listChildLinks);
    if (links.length === 0) return [];

    const { rows } = await this.client.query<{ record: StoredRecord }>(
      buildChildrenSql(this.columns, links),
      [userId, ...links.map(({ parentTable }) => listIds(parents, parentTable))],
    );
    return rows.map(({ record }) => record);
  }

  async readChanges(userId: Id, version: number, limits: PageLimits) {
    const values = [userId, version, limits.maxRows, limits.maxBytes];
    return (await this.client.query<ChangePage>(buildChangesSql(this.columns), values)).rows[0];
  }

  /** Returns whether each commit was applied. Of several for one user, only one is attempted. */
  async writeCommits(requests: readonly CommitRequest[]): Promise<boolean[]> {
    const requestsByUser = new Map(requests.map((request) => [request.userId, request]));
    try {
      const userIds = await this.runCommits([...requestsByUser.values()]);
      const applied = new Set(userIds.map((userId) => requestsByUser.get(userId)));
      return requests.map((request) => applied.has(request));
    } catch (error) {
      if (!(error instanceof DatabaseError && INVALID_DATA_CODE.test(error.code ?? ''))) {
        throw error;
      }
      // Each is then retried alone, so that only the invalid commit fails.
      if (requests.length > 1) return requests.map(() => false);
      throw new InvalidDataError('PostgreSQL refused a record', { cause: error });
    }
  }

  private async runCommits(requests: readonly CommitRequest[]): Promise<Id[]> {
    const heads = requests.map(({ userId, expected, commit }) => ({
      user_id: userId,
      expected_version: expected.version,
      expected_nonce: expected.nonce,
      created_at: commit.createdAt,
      ...commit.head,
    }));
    const groups = listWriteGroups(requests);
    const { rows } = await this.client.query<{ user_id: Id }>(
      buildCommitsSql(this.columns, groups),
      [JSON.stringify(heads), ...groups.map(({ writes }) => JSON.stringify(writes))],
    );
    return rows.map(({ user_id }) => user_id);
  }
}

function listIds(keys: readonly RecordKey[], table: TableName): Id[] {
  return keys.filter((key) => key.table === table).map(({ id }) => id);
}

function listWriteGroups(requests: readonly CommitRequest[]) {
  const allWrites = requests.flatMap(({ userId, commit }) =>
    commit.records.map((record) => ({ user_id: userId, ...record })),
  );
  return [...groupBy(allWrites, ({ table }) => table)].flatMap(([table, tableWrites]) =>
    [...groupBy(tableWrites, ({ row }) => row === null)].map(([isDelete, writes]) => ({
      table,
      isDelete,
      writes: writes.map(toTableRow),
    })),
  );
}

/** Flat, because PostgreSQL parses a nested JSON object a second time. */
function toTableRow({ user_id, id, row, version, size, state }: StoredRecord & { user_id: Id }) {
  return { user_id, id, version, size, merge_state: state, ...row };
}
