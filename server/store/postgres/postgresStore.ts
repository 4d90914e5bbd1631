import { Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, type Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { createAccountRecords } from './accountRecords';
import { createAccountStore } from './accountStore';
import { createCodeStore } from './codeStore';
import type { Database } from './Database';
import { findSchemaName, migrateDatabase } from './migrate';
import {
  createPool,
  createRequestPool,
  DEFAULT_TIMEOUTS,
  runWithTimeout,
  type DatabaseTimeouts,
} from './pool';
import { getFieldColumns, type FieldColumns } from './recordSql';
import { runTransaction } from './transaction';
import { InvalidDataError, type RetentionCutoffs, type Store } from '../Store';

/** SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
const INVALID_DATA_CODE = /^2[23]/;

/** Connects to `databaseUrl` and runs pending migrations. Rejects if either fails. */
export async function openPostgresStore(
  databaseUrl: string,
  timeouts = DEFAULT_TIMEOUTS,
): Promise<Store> {
  // A migration may take longer than any request, so it has its own pool.
  const migrationPool = createPool(databaseUrl, timeouts);
  const columns = await prepareSchema(createKysely(migrationPool)).finally(() =>
    migrationPool.end(),
  );
  return createStore(createRequestPool(databaseUrl, timeouts), columns, timeouts);
}

function createKysely(pool: Pool): Kysely<Database> {
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

async function prepareSchema(db: Kysely<Database>): Promise<FieldColumns> {
  const schemaName = await findSchemaName(db);
  await migrateDatabase(db, schemaName);
  const tables = await db.introspection.getTables();
  return getFieldColumns(tables.filter(({ schema }) => schema === schemaName));
}

function createStore(pool: Pool, columns: FieldColumns, timeouts: DatabaseTimeouts): Store {
  const db = createKysely(pool);
  return {
    accounts: createAccountStore(pool, db, columns),
    codes: createCodeStore(pool, db, columns),

    getRecords: (userId) => createAccountRecords(pool, columns, userId),

    lockRecords: (userId, callback) =>
      runTransaction(pool, async (client) => {
        await client.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [userId]);
        return callback(createAccountRecords(client, columns, userId));
      }).catch(throwStoreError),

    createRateLimiter: (limit) =>
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: '',
        storeClient: pool,
        storeType: 'pool',
        tableName: 'throttles',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),

    deleteExpired: (cutoffs) => deleteExpired(db, cutoffs),

    ping: () => runWithTimeout(pool, 'SELECT', timeouts.roundTripMs),

    close: () => pool.end(),
  };
}

function throwStoreError(error: unknown): never {
  if (error instanceof DatabaseError && INVALID_DATA_CODE.test(error.code ?? '')) {
    throw new InvalidDataError('PostgreSQL refused a record', { cause: error });
  }
  throw error;
}

async function deleteExpired(
  db: Kysely<Database>,
  { now, lastUsedBefore, checkpointsBefore }: RetentionCutoffs,
): Promise<void> {
  await db.deleteFrom('sessions').where('last_used_at', '<', lastUsedBefore).execute();
  await db.deleteFrom('known_addresses').where('last_used_at', '<', lastUsedBefore).execute();
  await db.deleteFrom('session_addresses').where('last_used_at', '<', lastUsedBefore).execute();
  await db.deleteFrom('email_codes').where('expires_at', '<', now).execute();
  await db.deleteFrom('reset_codes').where('expires_at', '<', now).execute();
  await db.deleteFrom('throttles').where('expire', '<', now.getTime()).execute();
  await db
    .deleteFrom('checkpoints')
    .using('accounts')
    .whereRef('accounts.id', '=', 'checkpoints.user_id')
    .whereRef('checkpoints.version', '<', 'accounts.version')
    .where('created_at', '<', checkpointsBefore)
    .execute();
}
