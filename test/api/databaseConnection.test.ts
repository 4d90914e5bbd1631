import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { Client } from 'pg';

import { createRequestPool, DEFAULT_TIMEOUTS } from '../../server/store/postgres/pool';
import { openPostgresStore } from '../../server/store/postgres/postgresStore';
import { signUpUser } from '../support/ApiClient';
import { createTestDatabase } from '../support/database';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());

function buildUrlWithOptions(options) {
  const url = new URL(database.url);
  url.searchParams.set('options', options);
  return url.href;
}

test("options in the URL apply together with the server's settings", async () => {
  const pool = createRequestPool(buildUrlWithOptions('-c work_mem=7MB'), DEFAULT_TIMEOUTS);
  const { rows } = await pool
    .query("SELECT current_setting(unnest(ARRAY['work_mem', 'jit', 'statement_timeout'])) AS value")
    .finally(() => pool.end());
  expect(rows.map(({ value }) => value)).toEqual(['7MB', 'off', '1min']);
});

describe('with several schemas', () => {
  async function expectWorkingSync(url) {
    const server = await startTestServer({ database: { ...database, url } });
    try {
      const { client } = await signUpUser(server);
      const todos = [buildTodo()];
      await client.pushRows({ todos });
      expect(await client.readRows('todos')).toEqual(todos);
    } finally {
      await server.close();
    }
  }

  test('a table of the same name in another schema is ignored', async () => {
    await database.query('CREATE SCHEMA reports; CREATE TABLE reports.todos (total integer)');
    await expectWorkingSync(database.url);
  });

  test('two installations share a database', async () => {
    await database.query('CREATE SCHEMA staging');
    await expectWorkingSync(database.url);
    await expectWorkingSync(buildUrlWithOptions('-c search_path=staging'));
  });

  test('a new schema earlier on the search path does not hide the existing tables', async () => {
    await expectWorkingSync(database.url);
    await database.query('CREATE SCHEMA extensions');
    await expectWorkingSync(buildUrlWithOptions('-c search_path=extensions,public'));
    expect(await database.query('SELECT FROM public.accounts')).toHaveLength(2);
  });
});

describe('when the database stops responding', () => {
  const USER_ID = buildTodo().id;

  /** Forwards TCP to the test database until `dropResponses` is called. */
  async function startDatabaseProxy() {
    const { host, port } = new Client(database.url);
    let isForwarding = true;
    const proxy = createServer((socket) => {
      const upstream = connect(port, host);
      socket.pipe(upstream).on('data', (data) => isForwarding && socket.write(data));
      socket.on('error', () => upstream.destroy()).on('close', () => upstream.destroy());
      upstream.on('error', () => socket.destroy());
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');

    const url = new URL(database.url);
    url.host = `127.0.0.1:${proxy.address().port}`;
    return {
      url: url.href,
      dropResponses: () => (isForwarding = false),
      close: () => proxy.close(),
    };
  }

  test.each([
    ['the health check', { roundTripMs: 2_000 }, (store) => store.ping()],
    ['a query', { queryMs: 1_000 }, (store) => store.accounts.findSession('hash')],
    ['a transaction', { queryMs: 1_000 }, (store) => store.lockRecords(USER_ID, async () => {})],
  ])('%s rejects', async (_name, timeouts, callStore) => {
    const proxy = await startDatabaseProxy();
    const store = await openPostgresStore(proxy.url, { ...DEFAULT_TIMEOUTS, ...timeouts });
    await store.ping();
    proxy.dropResponses();

    await expect(callStore(store)).rejects.toThrow(/timeout|terminated/);
    await store.close();
    proxy.close();
  });
});
