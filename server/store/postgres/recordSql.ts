import type { ColumnMetadata, TableMetadata } from 'kysely';

import { TABLE_NAMES } from '@domain/records/tables';
import type { TableName } from '@domain/records/types';
import { ROW_STAMP_KEYS } from '@domain/sync/syncRecord';

import { MAX_SNAPSHOT_BYTES } from '../Store';

// Only constants and names from the schema are interpolated here; all input is in parameters.

/** Devices keep only recent stamps, so a pull leaves them out before the account's latest versions. */
const STAMPED_VERSION_COUNT = 10_000;

const SYNC_COLUMNS = ['user_id', 'version', 'size', 'merge_state'];

/** The columns that hold each table's fields. Introspected, so a new field needs no SQL here. */
export type FieldColumns = Record<TableName, ColumnMetadata[]>;

/** The records of one table that a commit writes: all rows, or all tombstones. */
type WriteGroup = { table: TableName; isDelete: boolean };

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
  return `json_build_object(
    'table', '${table}', 'id', stored.id, 'row', ${row},
    'state', merge_state, 'version', stored.version, 'size', size
  )`;
}

/** $1: the user. $2, $3: a checkpoint's version and nonce. From $4: ids for each of `tables`. */
export function buildSnapshotSql(columns: FieldColumns, tables: readonly TableName[]): string {
  const records = tables.map(
    (table, index) => `
      SELECT found.* FROM unnest($${index + 4}::uuid[]) named(id), LATERAL (
        SELECT ${buildRecordSql(table, 'fields')}, size FROM ${buildSourceSql(columns, table)}
        WHERE (stored.user_id, stored.id) = ($1, named.id)
        UNION ALL
        SELECT ${buildRecordSql(table, 'NULL')}, size FROM tombstones stored
        WHERE (stored.user_id, stored.id, table_name) = ($1, named.id, '${table}')
        LIMIT 1
      ) found`,
  );
  const boundedRecords = `
    SELECT record FROM (
      SELECT record, sum(size) OVER (ROWS UNBOUNDED PRECEDING) - size AS preceding_size
      FROM (${records.join(' UNION ALL ') || 'SELECT NULL, 0 WHERE false'}) records(record, size)
    ) totals
    WHERE preceding_size <= ${MAX_SNAPSHOT_BYTES}`;
  return `
    SELECT
      json_build_object(
        'version', version, 'nonce', nonce, 'rowCount', row_count, 'byteCount', byte_count
      ) AS head,
      $3 IS NOT DISTINCT FROM (
        SELECT nonce FROM checkpoints WHERE (user_id, version) = ($1, $2)
      ) AS "hasCheckpoint",
      to_json(ARRAY(${boundedRecords})) AS records
    FROM accounts WHERE id = $1`;
}

/** $1: the user. From $2: an array of parent ids for each of `links`. */
export function buildChildrenSql(
  columns: FieldColumns,
  links: readonly { table: TableName; field: string }[],
): string {
  return links
    .map(
      ({ table, field }, index) => `
        SELECT ${buildRecordSql(table, 'fields')} AS record FROM ${buildSourceSql(columns, table)}
        WHERE user_id = $1 AND stored.${field} = ANY($${index + 2})`,
    )
    .join(' UNION ALL ');
}

/** $1: the user. $2: the version to start after. $3, $4: the page's limits in rows and bytes. */
export function buildChangesSql(columns: FieldColumns): string {
  // `version > 0` selects the partial indexes on (user_id, version).
  const afterCursor = 'user_id = $1 AND version > 0 AND version > $2';
  const inPage = `${afterCursor} AND version <= (SELECT last_version FROM page)`;
  const sizes = [...TABLE_NAMES, 'tombstones'].map(
    (table) =>
      `(SELECT version, size FROM ${table} WHERE ${afterCursor} ORDER BY version LIMIT $3)`,
  );
  const stamps = `
    CASE WHEN version > (SELECT version FROM accounts WHERE id = $1) - ${STAMPED_VERSION_COUNT}
      AND merge_state -> 'has_history' IS NOT NULL
    THEN (
      SELECT json_strip_nulls(json_object_agg(key, value))::text FROM json_each(merge_state)
      WHERE key = ANY('{${ROW_STAMP_KEYS.join()}}')
    ) END`;
  const upserts = TABLE_NAMES.map(
    (table) => `
      SELECT concat(
        '{"table":"${table}","row_id":"', stored.id, '","op":"upsert","payload":',
        row_to_json(fields), ',"revived_at":' || (stored.merge_state -> 'revived_at')::text,
        ',"stamps":' || ${stamps}, '}'
      ) FROM ${buildSourceSql(columns, table)} WHERE ${inPage}`,
  );
  const deletes = `
    SELECT concat(
      '{"table":"', table_name, '","row_id":"', id, '","op":"delete","payload":{"updated_at":',
      merge_state -> 'stamp', ',"cascaded_from":' || (merge_state -> 'cascaded_from')::text, '}}'
    ) FROM tombstones WHERE ${inPage}`;
  const changes = [...upserts, deletes].map((query) => `(${query} ORDER BY version)`);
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
        FROM (${changes.join(' UNION ALL ')}) changes(change)
      ) AS "changesJson"
    FROM accounts WHERE id = $1`;
}

function buildUpsertSql(columns: FieldColumns, table: TableName, parameter: string): string {
  const fields = columns[table].filter(({ name }) => name !== 'id').map(({ name }) => `"${name}"`);
  const names = ['version', 'size', 'merge_state', ...fields];
  return `
    written_${table} AS (
      INSERT INTO ${table} (user_id, id, ${names.join(', ')})
      SELECT $1, id, ${names.join(', ')}
      FROM json_populate_recordset(NULL::${table}, ${parameter})
      ON CONFLICT (user_id, id) DO UPDATE
      SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}
      RETURNING user_id, id
    ),
    restored_${table} AS (
      DELETE FROM tombstones stored USING written_${table} written
      WHERE (stored.user_id, stored.id, table_name) = (written.user_id, written.id, '${table}')
    )`;
}

function buildDeleteSql(table: TableName, parameter: string): string {
  return `
    tombstoned_${table} AS (
      INSERT INTO tombstones (user_id, id, table_name, version, size, merge_state)
      SELECT $1, id, '${table}', version, size, merge_state
      FROM json_populate_recordset(NULL::tombstones, ${parameter})
      ON CONFLICT (user_id, id, table_name) DO UPDATE
      SET version = excluded.version, size = excluded.size, merge_state = excluded.merge_state
      RETURNING user_id, id
    ),
    deleted_${table} AS (
      DELETE FROM ${table} stored USING tombstoned_${table} written
      WHERE (stored.user_id, stored.id) = (written.user_id, written.id)
    )`;
}

/**
 * One statement, so that foreign keys are checked after all of its writes.
 *
 * $1: the user. $2 to $5: the new head. $6: the time. From $7: JSON rows for each of `groups`.
 */
export function buildCommitSql(columns: FieldColumns, groups: readonly WriteGroup[]): string {
  const writes = groups.map(({ table, isDelete }, index) => {
    const parameter = `$${index + 7}`;
    return isDelete ? buildDeleteSql(table, parameter) : buildUpsertSql(columns, table, parameter);
  });
  return `
    WITH updated_head AS (
      UPDATE accounts SET version = $2, nonce = $3, row_count = $4, byte_count = $5 WHERE id = $1
    ), ${writes.join(', ')}
    INSERT INTO checkpoints (user_id, version, nonce, created_at) VALUES ($1, $2, $3, $6)`;
}
