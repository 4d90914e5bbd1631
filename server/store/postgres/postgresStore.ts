import { Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { createAccountRecords } from './accountRecords';
import { createAccountStore } from './accountStore';
import type { Database } from './Database';
import { migrateDatabase } from './migrate';
import { getFieldColumns, type FieldColumns } from './recordSql';
import { runTransaction } from './transaction';
import { InvalidDataError, type RetentionCutoffs, type Store } from '../Store';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
const INVALID_DATA_CODE = /^2[23]/;

/** Connects to `databaseUrl` and runs pending migrations. Rejects if either fails. */
export async function openPostgresStore(databaseUrl: string): Promise<Store> {
  const pool = createPool(databaseUrl);
  const db = new Kysely<Database>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrateDatabase(db);
    return createStore(pool, db, getFieldColumns(await db.introspection.getTables()));
  } catch (error) {
    await pool.end();
    throw error;
  }
}

function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // The planner overestimates the sync statements; compiling one takes longer than running it.
    options: '-c jit=off',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });

  // A lost connection emits 'error', which would end the process without a listener. The pool
  // replaces the connection, and a query that was using it rejects and is logged by its request.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

function createStore(pool: Pool, db: Kysely<Database>, columns: FieldColumns): Store {
  return {
    accounts: createAccountStore(pool, db, columns),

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

    async ping() {
      await pool.query('SELECT');
    },

    close: () => db.destroy(),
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
