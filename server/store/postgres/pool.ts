import { Pool, type ClientBase, type PoolClient, type PoolConfig } from 'pg';

export type DatabaseTimeouts = {
  /** For getting a connection, and for a statement that does no work. */
  roundTripMs: number;
  /** For any other statement, or a whole transaction. */
  queryMs: number;
};

export const DEFAULT_TIMEOUTS: DatabaseTimeouts = { roundTripMs: 5_000, queryMs: 60_000 };

const POOL_SIZE = 10;
const KEEP_ALIVE_DELAY_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** Its queries have no deadline. */
export function createPool(
  databaseUrl: string,
  { roundTripMs }: DatabaseTimeouts,
  onConnect?: PoolConfig['onConnect'],
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionTimeoutMillis: roundTripMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    onConnect,
  });

  // A lost connection emits 'error', which would end the process without a listener. The pool
  // replaces the connection, and a query that was using it rejects and is logged by its request.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/**
 * PostgreSQL cancels a statement after `queryMs`. A database that has stopped responding cannot,
 * so the pool also closes a connection that stays checked out for that long, which rejects its query.
 */
export function createRequestPool(databaseUrl: string, timeouts: DatabaseTimeouts): Pool {
  // Not start-up `options`, which the same parameter in `databaseUrl` would replace.
  // The planner overestimates the sync statements; compiling one takes longer than running it.
  const settings = `SET jit = off; SET statement_timeout = ${timeouts.queryMs}`;
  const pool = createPool(databaseUrl, timeouts, (client) =>
    runWithTimeout(client, settings, timeouts.roundTripMs),
  );

  const deadlineTimers = new WeakMap<PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    const timer = setTimeout(() => void client.end(), timeouts.queryMs);
    deadlineTimers.set(client, timer);
  });
  pool.on('release', (_error, client) => clearTimeout(deadlineTimers.get(client)));
  return pool;
}

export async function runWithTimeout(
  client: Pool | ClientBase,
  text: string,
  timeoutMs: number,
): Promise<void> {
  const query = { text, query_timeout: timeoutMs };
  await client.query(query);
}
