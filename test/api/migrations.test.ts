import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseRow } from '@domain/records/validation';
import { API_PATHS } from '@domain/sync/protocol';

import { openPostgresStore } from '../../server/store/postgres/postgresStore';
import { ApiClient, TEST_PASSWORD } from '../support/ApiClient';
import { createTestDatabase } from '../support/database';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

const MIGRATION_NAMES = readdirSync('server/store/postgres/migrations').map(
  (fileName) => path.parse(fileName).name,
);

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');
}

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());

test('concurrent starts migrate once', async () => {
  const stores = await Promise.all([1, 2, 3, 4].map(() => openPostgresStore(database.url)));
  await Promise.all(stores.map((store) => store.close()));
  const migrations = await database.query('SELECT name FROM kysely_migration ORDER BY name');
  expect(migrations.map(({ name }) => name)).toEqual(MIGRATION_NAMES);
});

test('a database from a newer server is refused', async () => {
  await (await openPostgresStore(database.url)).close();
  await database.query("INSERT INTO kysely_migration VALUES ('9999_newer', '2999-01-01')");
  await expect(openPostgresStore(database.url)).rejects.toThrow('9999_newer');
});

// Each released schema has a dump of one account, and the pull that a device made before the dump.
describe.each(['0001_initial'])('a database saved at %s', (name) => {
  const savedPull = JSON.parse(readFixture(`${name}.json`));
  let server, client;

  beforeEach(async () => {
    await database.query(readFixture(`${name}.sql`));
    server = await startTestServer({ database });
    const credentials = { email: 'fixture@example.com', password: TEST_PASSWORD };
    const { data } = await new ApiClient(server).http.post(API_PATHS.signIn, credentials);
    client = new ApiClient(server, data.token);
  });
  afterEach(() => server.close());

  test('serves its rows, valid under the current schemas', async () => {
    const { changes } = await client.pullAll();
    expect(changes).toMatchObject(savedPull.changes);
    for (const { table, op, payload } of changes) {
      if (op === 'upsert') expect(parseRow(table, payload)).toEqual({ ok: true, value: payload });
    }
  });

  test('continues from a saved cursor', async () => {
    const todo = buildTodo();
    await client.pushRows({ todos: [todo] });
    expect((await client.pullAll(savedPull.cursor)).changes).toMatchObject([{ payload: todo }]);
  });
});
