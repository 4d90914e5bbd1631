import { readdirSync } from 'node:fs';
import path from 'node:path';

import { TABLE_NAMES } from '@domain/records/tables';
import { parseRow } from '@domain/records/validation';
import { API_PATHS } from '@domain/sync/protocol';

import { openPostgresStore } from '../../server/store/postgres/postgresStore';
import { ApiClient } from '../support/ApiClient';
import { createTestDatabase } from '../support/database';
import { FIRST_USER, loadReleasedDatabase } from '../support/release';
import { startTestServer } from '../support/server';

const MIGRATION_NAMES = readdirSync('server/store/postgres/migrations').map(
  (fileName) => path.parse(fileName).name,
);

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

describe('a database of release 1.0.0', () => {
  const readTotals = () =>
    database.query('SELECT row_count::int, byte_count::int FROM accounts ORDER BY id');

  beforeEach(() => loadReleasedDatabase(database));

  test('serves rows that are valid under the current schemas', async () => {
    const server = await startTestServer({ database });
    const { data } = await new ApiClient(server).http.post(API_PATHS.signIn, FIRST_USER);
    const { changes } = await new ApiClient(server, data.token).pullAll();
    await server.close();

    const upserts = changes.filter(({ op }) => op === 'upsert');
    expect(new Set(upserts.map(({ table }) => table)).size).toBe(9);
    for (const { table, payload } of upserts) {
      expect(parseRow(table, payload)).toEqual({ ok: true, value: payload });
    }
  });

  test('keeps each account’s totals equal to its records', async () => {
    await (await openPostgresStore(database.url)).close();

    const records = [...TABLE_NAMES, 'tombstones'].map(
      (table) => `SELECT user_id, size, ${Number(table !== 'tombstones')} AS live FROM ${table}`,
    );
    expect(await readTotals()).toEqual(
      await database.query(
        `SELECT sum(live)::int AS row_count, sum(size)::int AS byte_count
         FROM (${records.join(' UNION ALL ')}) records GROUP BY user_id ORDER BY user_id`,
      ),
    );
  });

  test('is unchanged by an upgrade that fails at its last step', async () => {
    await database.query('CREATE VIEW blocker AS SELECT predecessor_id FROM routines');
    const tables = await database.readAllTables();

    await expect(openPostgresStore(database.url)).rejects.toThrow('predecessor_id');

    expect(await database.readAllTables()).toEqual(tables);
  });
});
