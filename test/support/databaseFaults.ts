import { Client } from 'pg';

import { runAdminQuery } from './database';

/** Holds any push of a to-do inside its write statement until `release` is called. */
export async function blockTodoWrites(database) {
  const client = new Client(database.url);
  // `disconnectDatabase` may terminate this connection too.
  client.on('error', () => {});
  await client.connect();
  await client.query('BEGIN; LOCK TABLE todos IN SHARE MODE');

  async function waitForWriter() {
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    if (rowCount === 0) await waitForWriter();
  }
  return { waitForWriter, release: () => client.end() };
}

/** What stopping PostgreSQL does to its clients, for one database and without superuser rights. */
export async function disconnectDatabase({ name }) {
  await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runAdminQuery(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [name],
  );
}

export async function reconnectDatabase({ name }) {
  await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
}

/** Copies the database, runs `callback`, and then replaces the database with the copy. */
export async function restoreBackupAfter(database, callback) {
  const backupName = `${database.name}_backup`;
  await disconnectDatabase(database);
  await runAdminQuery(`CREATE DATABASE ${backupName} TEMPLATE ${database.name}`);
  await reconnectDatabase(database);
  try {
    await callback();
  } finally {
    await disconnectDatabase(database);
    await database.drop();
    await runAdminQuery(`ALTER DATABASE ${backupName} RENAME TO ${database.name}`);
  }
}
