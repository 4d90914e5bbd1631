import type { ColumnMetadata, TableMetadata } from 'kysely';

import { FOREIGN_KEYS, TABLE_NAMES } from '@domain/records/tables';
import type { TableName } from '@domain/records/types';

// Only table and column names from the schema are interpolated here; values are parameters.
// In every statement $1 is the user's id.

const SYNC_COLUMNS = ['user_id', 'version', 'size', 'merge_state'];

/** The columns that hold each table's fields. Introspected, so a new field needs no SQL here. */
export type FieldColumns = Record<TableName, ColumnMetadata[]>;

/** The records of one table that a commit writes: all rows, or all tombstones. */
export type WriteGroup = { table: TableName; isDelete: boolean };

export function getFieldColumns(tables: readonly TableMetadata[]): FieldColumns {
  return Object.fromEntries(
    tables.map(({ name, columns }) => [
      name,
      columns.filter((column) => !SYNC_COLUMNS.includes(column.name)),
    ]),
  ) as FieldColumns;
}

/** Selects a column of `stored` in the format that the record schemas use. */
function buildFieldSql({ name, dataType }: ColumnMetadata): string {
  const column = `stored."${name}"`;
  switch (dataType) {
    case 'timestamptz':
      return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${name}"`;
    case 'time':
      return `to_char(${column}, 'HH24:MI') AS "${name}"`;
    default:
      return column;
  }
}

/** A FROM list in which `stored` is the table and `fields` is its row as the API presents it. */
function buildSourceSql(columns: FieldColumns, table: TableName): string {
  return `${table} stored, LATERAL (SELECT ${columns[table].map(buildFieldSql).join(', ')}) fields`;
}

function buildRecordSql(table: TableName, row: 'fields' | 'NULL'): string {
  return `json_build_object('table', '${table}', 'id', stored.id, 'row', ${row}, 'state', merge_state)`;
}

/** $2, $3: the checkpoint's version and nonce. From $4: an array of ids for each of `tables`. */
export function buildSnapshotSql(columns: FieldColumns, tables: readonly TableName[]): string {
  const lookups = tables.map(
    (table, index) => `
      SELECT found.record FROM unnest($${index + 4}::uuid[]) named(id), LATERAL (
        SELECT ${buildRecordSql(table, 'fields')} FROM ${buildSourceSql(columns, table)}
        WHERE user_id = $1 AND stored.id = named.id
        UNION ALL
        SELECT ${buildRecordSql(table, 'NULL')} FROM tombstones stored
        WHERE user_id = $1 AND stored.id = named.id AND table_name = '${table}'
        LIMIT 1
      ) found(record)`,
  );
  return `
    SELECT json_build_object(
      'head', json_build_object(
        'version', version, 'nonce', nonce, 'rowCount', row_count, 'byteCount', byte_count
      ),
      'hasCheckpoint', $2::bigint IS NULL OR (version, nonce) = ($2, $3) OR EXISTS (
        SELECT FROM checkpoints WHERE (user_id, version, nonce) = ($1, $2, $3)
      ),
      'records', ARRAY(${lookups.join(' UNION ALL ') || 'SELECT NULL WHERE false'})
    ) AS snapshot
    FROM accounts WHERE id = $1`;
}

/** From $2: an array of parent ids for each of `childTables`. */
export function buildChildrenSql(columns: FieldColumns, childTables: readonly TableName[]): string {
  return childTables
    .map(
      (table, index) => `
        SELECT ${buildRecordSql(table, 'fields')} AS record FROM ${buildSourceSql(columns, table)}
        WHERE user_id = $1 AND stored.${FOREIGN_KEYS[table]?.field} = ANY($${index + 2})`,
    )
    .join(' UNION ALL ');
}

/** $2: the version to start after. $3, $4: the maximum numbers of rows and bytes. */
export function buildChangesSql(columns: FieldColumns): string {
  // `version > 0` selects the partial indexes on (user_id, version).
  const afterCursor = 'user_id = $1 AND version > 0 AND version > $2';
  const inPage = `${afterCursor} AND version <= (SELECT last_version FROM page)`;
  const sizes = [...TABLE_NAMES, 'tombstones'].map(
    (table) =>
      `(SELECT version, size FROM ${table} WHERE ${afterCursor} ORDER BY version LIMIT $3)`,
  );
  const upserts = TABLE_NAMES.map(
    (table) => `
      SELECT concat(
        '{"table":"${table}","row_id":"', stored.id, '","op":"upsert","payload":',
        row_to_json(fields), '}'
      ) FROM ${buildSourceSql(columns, table)} WHERE ${inPage}`,
  );
  const deletes = `
    SELECT concat(
      '{"table":"', table_name, '","row_id":"', id, '","op":"delete","payload":{"updated_at":',
      merge_state -> 'stamp', '}}'
    ) FROM tombstones WHERE ${inPage}`;
  return `
    WITH page AS MATERIALIZED (
      SELECT max(version) AS last_version FROM (
        SELECT version, size, sum(size) OVER (ORDER BY version) AS total_size
        FROM (${sizes.join(' UNION ALL ')} ORDER BY version LIMIT $3) sizes
      ) totals
      WHERE total_size <= $4 OR total_size = size
    )
    SELECT
      json_build_object('version', version, 'nonce', nonce) AS head,
      to_json(coalesce((SELECT last_version FROM page), version)) AS "lastVersion",
      (
        SELECT concat('[', string_agg(change, ','), ']')
        FROM (${[...upserts, deletes].join(' UNION ALL ')}) changes(change)
      ) AS "changesJson"
    FROM accounts WHERE id = $1`;
}

function buildUpsertSql(columns: FieldColumns, table: TableName, parameter: string): string {
  const names = [
    ...columns[table].map(({ name }) => `"${name}"`),
    'version',
    'size',
    'merge_state',
  ];
  const assignments = names
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);
  return `
    written_${table} AS (
      INSERT INTO ${table} (user_id, ${names.join(', ')})
      SELECT $1, ${names.join(', ')} FROM json_populate_recordset(NULL::${table}, ${parameter})
      WHERE EXISTS (SELECT FROM account)
      ON CONFLICT (user_id, id) DO UPDATE SET ${assignments.join(', ')}
      RETURNING id
    ),
    restored_${table} AS (
      DELETE FROM tombstones
      WHERE user_id = $1 AND table_name = '${table}'
        AND id = ANY(ARRAY(SELECT id FROM written_${table}))
    )`;
}

function buildDeleteSql(table: TableName, parameter: string): string {
  return `
    tombstoned_${table} AS (
      INSERT INTO tombstones (user_id, table_name, id, version, size, merge_state)
      SELECT $1, '${table}', id, version, size, merge_state
      FROM json_populate_recordset(NULL::tombstones, ${parameter})
      WHERE EXISTS (SELECT FROM account)
      ON CONFLICT (user_id, id, table_name) DO UPDATE
      SET version = excluded.version, size = excluded.size, merge_state = excluded.merge_state
      RETURNING id
    ),
    deleted_${table} AS (
      DELETE FROM ${table} WHERE user_id = $1 AND id = ANY(ARRAY(SELECT id FROM tombstoned_${table}))
    )`;
}

/**
 * One statement, and so one transaction and one round trip. The UPDATE locks the account's row
 * until the commit; if the head has moved it matches nothing, and nothing else is written.
 *
 * $2, $3: the expected version and nonce. $4 to $7: the new head. $8: the time of the commit.
 * From $9: a JSON array of table rows for each of `groups`.
 */
export function buildCommitSql(columns: FieldColumns, groups: readonly WriteGroup[]): string {
  const writes = groups.map(({ table, isDelete }, index) => {
    const parameter = `$${index + 9}`;
    return isDelete ? buildDeleteSql(table, parameter) : buildUpsertSql(columns, table, parameter);
  });
  return `
    WITH account AS (
      UPDATE accounts SET version = $4, nonce = $5, row_count = $6, byte_count = $7
      WHERE id = $1 AND version = $2 AND nonce = $3
      RETURNING id
    ), ${writes.join(', ')}
    INSERT INTO checkpoints (user_id, version, nonce, created_at)
    SELECT id, $4, $5, $8 FROM account`;
}
