import type { Pool, PoolClient } from 'pg';

/** For the statements in `recordSql.ts`, which run without Kysely. */
export async function runTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and works even if the connection caused the error.
    client.release(true);
    throw error;
  }
}
