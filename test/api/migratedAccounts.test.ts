import { API_PATHS } from '@domain/sync/protocol';

import { ApiClient } from '../support/ApiClient';
import { createTestDatabase } from '../support/database';
import { FIRST_USER, loadReleasedDatabase } from '../support/release';
import { startTestServer } from '../support/server';

const servers = [];

/** Migrates a new copy of a first-release database, and signs in to its account. */
async function startMigratedServer() {
  const database = await createTestDatabase();
  await loadReleasedDatabase(database);
  const server = await startTestServer({ database });
  servers.push(server);
  const { data } = await new ApiClient(server).http.post(API_PATHS.signIn, FIRST_USER);
  return { ...data, http: new ApiClient(server, data.token).http };
}

async function deleteAndReadStatus({ http, user }, sign_up_receipt) {
  await http.post(API_PATHS.deleteAccount, FIRST_USER);
  const { data } = await http.post(API_PATHS.accountStatus, { user_id: user.id, sign_up_receipt });
  return data.account_status;
}

afterEach(async () => {
  for (const server of servers.splice(0)) {
    await server.close();
    await server.database.drop();
  }
});

test('an existing account is unconfirmed', async () => {
  expect((await startMigratedServer()).account.email_confirmed).toBe(false);
});

test("an existing account's receipt proves its deletion", async () => {
  const server = await startMigratedServer();
  expect(await deleteAndReadStatus(server, server.account.sign_up_receipt)).toBe('deleted');
});

test('a receipt proves nothing to a second migration of the same dump', async () => {
  const { account } = await startMigratedServer();
  const restoredServer = await startMigratedServer();
  expect(await deleteAndReadStatus(restoredServer, account.sign_up_receipt)).toBe('unknown');
});
