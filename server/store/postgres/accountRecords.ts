import type { Pool, PoolClient } from 'pg';

import { groupBy } from '@domain/collections';
import type { Id } from '@domain/records/ids';
import { listChildLinks } from '@domain/records/tables';
import type { TableName } from '@domain/records/types';
import type { RecordKey } from '@domain/sync/syncRecord';

import {
  buildChangesSql,
  buildChildrenSql,
  buildCommitSql,
  buildSnapshotSql,
  type FieldColumns,
} from './recordSql';
import type { ChangePage, LockedRecords, Snapshot, StoredRecord } from '../Store';

/** Each method is one statement. */
export function createAccountRecords(
  client: Pool | PoolClient,
  columns: FieldColumns,
  userId: Id,
): LockedRecords {
  return {
    async readSnapshot(keys, checkpoint) {
      const tables = listTables(keys);
      const { rows } = await client.query<Snapshot>(buildSnapshotSql(columns, tables), [
        userId,
        checkpoint?.version,
        checkpoint?.nonce,
        ...tables.map((table) => listIds(keys, table)),
      ]);
      return rows[0];
    },

    async readChildren(parents) {
      const links = listTables(parents).flatMap(listChildLinks);
      if (links.length === 0) return [];

      const { rows } = await client.query<{ record: StoredRecord }>(
        buildChildrenSql(columns, links),
        [userId, ...links.map(({ parentTable }) => listIds(parents, parentTable))],
      );
      return rows.map(({ record }) => record);
    },

    async readChanges(version, { maxRows, maxBytes }) {
      const values = [userId, version, maxRows, maxBytes];
      return (await client.query<ChangePage>(buildChangesSql(columns), values)).rows[0];
    },

    async writeCommit({ head, records, createdAt }) {
      const groups = listWriteGroups(records);
      await client.query(buildCommitSql(columns, groups), [
        userId,
        head.version,
        head.nonce,
        head.rowCount,
        head.byteCount,
        createdAt,
        ...groups.map(({ tableRows }) => JSON.stringify(tableRows)),
      ]);
    },
  };
}

function listTables(keys: readonly RecordKey[]): TableName[] {
  return [...new Set(keys.map(({ table }) => table))];
}

function listIds(keys: readonly RecordKey[], table: TableName): Id[] {
  return keys.filter((key) => key.table === table).map(({ id }) => id);
}

function listWriteGroups(records: readonly StoredRecord[]) {
  return [...groupBy(records, ({ table }) => table)].flatMap(([table, tableRecords]) =>
    [...groupBy(tableRecords, ({ row }) => row === null)].map(([isDelete, groupRecords]) => ({
      table,
      isDelete,
      tableRows: groupRecords.map(toTableRow),
    })),
  );
}

/** Flat, because PostgreSQL parses a nested JSON object a second time. */
function toTableRow({ id, row, version, size, state }: StoredRecord) {
  return { id, version, size, merge_state: state, ...row };
}
