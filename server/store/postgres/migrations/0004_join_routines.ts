import { sql, type Kysely } from 'kysely';

import { joinServerRecords, type Version1Records } from '@domain/migrations/joinServerRecords';

import { buildCommit } from '../../../sync/commit';
import type { StoredRecord } from '../../Store';

type Db = Kysely<unknown>;

/** Joins the chains of split routines. Each account gets one commit, which its devices pull. */
export async function up(db: Db): Promise<void> {
  // The successor of an ended routine may have been deleted here, and still exist on a device.
  const { rows: accounts } = await sql<{ id: string; version: string }>`
    SELECT id, version FROM accounts WHERE id IN (
      SELECT user_id FROM routines WHERE predecessor_id IS NOT NULL OR end_date IS NOT NULL
    ) FOR UPDATE`.execute(db);

  for (const account of accounts) {
    const written = joinServerRecords(await readRecords(db, account.id));
    const oldHead = { version: Number(account.version), nonce: '', rowCount: 0, byteCount: 0 };
    const { head, records } = buildCommit(oldHead, [], written, new Date());

    await addToTotals(db, account.id, -1);
    await writeRecords(db, account.id, records);
    await addToTotals(db, account.id, 1);
    await sql`
      WITH updated AS (
        UPDATE accounts SET version = ${head.version}, nonce = ${head.nonce}
        WHERE id = ${account.id} RETURNING id, version, nonce
      )
      INSERT INTO checkpoints (user_id, version, nonce, created_at)
      SELECT id, version, nonce, now() FROM updated`.execute(db);
  }
  await sql`ALTER TABLE routines DROP predecessor_id`.execute(db);
}

function selectInstant(column: string) {
  return sql`to_char(${sql.ref(column)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function selectRecords(table: string, userId: string) {
  return sql`ARRAY(
    SELECT json_build_object(
      'state', merge_state,
      'row', to_jsonb(stored) - '{user_id,version,size,merge_state}'::text[] || jsonb_build_object(
        'created_at', ${selectInstant('created_at')}, 'updated_at', ${selectInstant('updated_at')}
      )
    )
    FROM ${sql.table(table)} stored WHERE user_id = ${userId} ORDER BY version
  )`;
}

async function readRecords(db: Db, userId: string): Promise<Version1Records> {
  const { rows } = await sql`
    SELECT
      ${selectRecords('routines', userId)} AS routines,
      ${selectRecords('routine_checks', userId)} AS checks,
      ARRAY(
        SELECT json_build_object('id', id, 'state', merge_state) FROM tombstones
        WHERE user_id = ${userId} AND table_name = 'routine_checks'
      ) AS "deletedChecks"`.execute(db);
  return rows[0] as Version1Records;
}

async function writeRecords(db: Db, userId: string, records: readonly StoredRecord[]) {
  function selectRows(table: string, isIncluded: (record: StoredRecord) => boolean) {
    const rows = records.filter(isIncluded).map(({ table, row, state, ...columns }) => ({
      ...row,
      ...columns,
      user_id: userId,
      table_name: table,
      merge_state: state,
    }));
    return sql`SELECT * FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(rows)})`;
  }
  const routines = selectRows('routines', ({ table, row }) => table === 'routines' && row !== null);
  const checks = selectRows(
    'routine_checks',
    ({ table, row }) => table !== 'routines' && row !== null,
  );
  const tombstones = selectRows('tombstones', ({ row }) => row === null);
  const isWritten = sql`user_id = ${userId} AND id = ANY(${records.map(({ id }) => id)})`;
  const routineColumns = sql`
    version, size, merge_state, updated_at, title, freq_type, freq_count, weekdays,
    earlier_frequencies, end_date, reminder_time`;

  for (const statement of [
    sql`DELETE FROM tombstones WHERE ${isWritten} AND table_name IN ('routines', 'routine_checks')`,
    sql`INSERT INTO tombstones ${tombstones}`,
    sql`DELETE FROM routine_checks WHERE ${isWritten}`,
    sql`INSERT INTO routine_checks ${checks}`,
    sql`DELETE FROM routines WHERE ${isWritten} AND id NOT IN (SELECT id FROM (${routines}) kept)`,
    sql`
      WITH joined AS MATERIALIZED (${routines})
      UPDATE routines
      SET (${routineColumns}) = (SELECT ${routineColumns} FROM joined WHERE id = routines.id)
      WHERE user_id = ${userId}`,
  ]) {
    await statement.execute(db);
  }
}

/** Adds the rows that this migration rewrites to the account's totals, or subtracts them. */
async function addToTotals(db: Db, userId: string, sign: 1 | -1): Promise<void> {
  await sql`
    UPDATE accounts SET (row_count, byte_count) = (
      SELECT row_count + ${sql.lit(sign)} * sum(live), byte_count + ${sql.lit(sign)} * sum(size)
      FROM (
        SELECT 1 AS live, size FROM routines WHERE user_id = accounts.id
        UNION ALL SELECT 1, size FROM routine_checks WHERE user_id = accounts.id
        UNION ALL SELECT 0, size FROM tombstones WHERE user_id = accounts.id
      ) records
    )
    WHERE id = ${userId}`.execute(db);
}
