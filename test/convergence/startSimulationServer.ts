import axios from 'axios';

import { buildServer } from '../../server/buildServer';
import { DEFAULT_LIMITS } from '../../server/limits';
import { openPostgresStore } from '../../server/store/postgres/postgresStore';
import { createTestDatabase } from '../support/database';

/** Small enough that a pull often spans several pages. */
const PAGE_ROW_COUNT = 10;

/** The real routes on PostgreSQL, called without sockets, which would double the run time. */
export async function startSimulationServer() {
  const database = await createTestDatabase();
  await database.query(`ALTER DATABASE ${database.name} SET synchronous_commit = off`);
  const store = await openPostgresStore(database.url);

  const clock = { nowMs: 0, getEpochMs: () => clock.nowMs };
  const limits = structuredClone(DEFAULT_LIMITS);
  limits.page.maxRows = PAGE_ROW_COUNT;
  for (const { address } of Object.values(limits.throttles)) address.points = 1_000_000;
  const app = buildServer({
    store,
    limits,
    clock: clock.getEpochMs,
    mailer: { send: async () => {} },
  });

  async function adapter(config) {
    const { method, headers, data: payload } = config;
    const response = await app.inject({
      method,
      url: axios.getUri(config),
      headers: headers.toJSON(),
      payload,
    });
    return { status: response.statusCode, headers: response.headers, data: response.body };
  }

  async function close() {
    await app.close();
    await store.close();
    await database.drop();
  }
  return { adapter, clock, close };
}
