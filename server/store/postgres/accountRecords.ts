import { DatabaseError, type Pool, type PoolClient } from 'pg';

import { groupBy } from '@domain/collections';
import type { Id } from '@domain/records/ids';
import { FOREIGN_KEYS, TABLE_NAMES } from '@domain/records/tables';
import type { RecordKey, SyncRecord } from '@domain/sync/syncRecord';

import {
  buildChangesSql,
  buildChildrenSql,
  buildCommitSql,
  buildSnapshotSql,
  type FieldColumns,
} from './recordSql';
import {
  InvalidDataError,
  type AccountRecords,
  type ChangePage,
  type Snapshot,
  type VersionedRecord,
} from '../Store';

/**
 * Statements for this many records are prepared, because planning would dominate their cost.
 * Larger ones are planned each time, for the tables' current sizes.
 */
const MAX_PREPARED_RECORDS = 2;

/** SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
const INVALID_DATA_CODE = /^2[23]/;

export type AccountRecordsFactory = (client: Pool | PoolClient, userId: Id) => AccountRecords;

export function createAccountRecordsFactory(columns: FieldColumns): AccountRecordsFactory {
  const changesSql = buildChangesSql(columns);
  const preparedSql = new Map<string, string>();

  function getStatement(name: string, recordCount: number, buildSql: () => string) {
    if (recordCount > MAX_PREPARED_RECORDS) return { text: buildSql() };
    const text = preparedSql.get(name) ?? buildSql();
    preparedSql.set(name, text);
    return { name, text };
  }

  return (client, userId) => ({
    async readSnapshot(keys, checkpoint) {
      const keysByTable = groupBy(keys, (key) => key.table);
      const tables = [...keysByTable.keys()];
      const idLists = [...keysByTable.values()].map(listIds);
      const { rows } = await client.query<{ snapshot: Snapshot }>(
        getStatement(`read ${tables.join()}`, keys.length, () => buildSnapshotSql(columns, tables)),
        [userId, checkpoint?.version, checkpoint?.nonce, ...idLists],
      );
      return rows[0]?.snapshot;
    },

    async readChildren(parents) {
      const lookups = TABLE_NAMES.map((table) => ({
        table,
        parentIds: listIds(parents.filter((key) => key.table === FOREIGN_KEYS[table]?.parentTable)),
      })).filter(({ parentIds }) => parentIds.length > 0);
      if (lookups.length === 0) return [];

      const childTables = lookups.map(({ table }) => table);
      const { rows } = await client.query<{ record: SyncRecord }>(
        buildChildrenSql(columns, childTables),
        [userId, ...lookups.map(({ parentIds }) => parentIds)],
      );
      return rows.map(({ record }) => record);
    },

    async readChanges(version, { maxRows, maxBytes }) {
      const values = [userId, version, maxRows, maxBytes];
      return (await client.query<ChangePage>(changesSql, values)).rows[0];
    },

    async writeCommit(expected, { head, records, createdAt }) {
      const groups = listWriteGroups(records);
      const name = groups.map(({ table, isDelete }) => `${isDelete ? 'delete' : 'put'} ${table}`);
      try {
        const { rowCount } = await client.query(
          getStatement(name.join(), records.length, () => buildCommitSql(columns, groups)),
          [
            userId,
            expected.version,
            expected.nonce,
            head.version,
            head.nonce,
            head.rowCount,
            head.byteCount,
            createdAt,
            ...groups.map((group) => JSON.stringify(group.records.map(toTableRow))),
          ],
        );
        return rowCount === 1;
      } catch (error) {
        if (error instanceof DatabaseError && INVALID_DATA_CODE.test(error.code ?? '')) {
          throw new InvalidDataError('PostgreSQL refused a record', { cause: error });
        }
        throw error;
      }
    },
  });
}

function listIds(keys: readonly RecordKey[]): Id[] {
  return keys.map(({ id }) => id);
}

function listWriteGroups(records: readonly VersionedRecord[]) {
  return [...groupBy(records, (record) => record.table)].flatMap(([table, tableRecords]) =>
    [...groupBy(tableRecords, (record) => record.row === null)].map(([isDelete, groupRecords]) => ({
      table,
      isDelete,
      records: groupRecords,
    })),
  );
}

function toTableRow({ id, row, version, size, state }: VersionedRecord) {
  return { ...row, id, version, size, merge_state: state };
}
