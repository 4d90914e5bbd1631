import { putRow } from '@domain/records/mutations';
import { API_PATHS } from '@domain/sync/protocol';

import { signUpUser } from '../support/ApiClient';
import { createTestDatabase } from '../support/database';
import { blockTodoWrites, disconnectDatabase, reconnectDatabase } from '../support/databaseFaults';
import { buildTodo } from '../support/rows';
import { startServerProcess } from '../support/serverProcess';
import { TestDevice } from '../support/TestDevice';

/** More than one batch. */
const TODO_COUNT = 600;

let database, server, client, device, writeBlock, interruptedSync;

// Every test starts with the server in the middle of writing the device's first batch.
beforeEach(async () => {
  database = await createTestDatabase();
  server = await startServerProcess({ DATABASE_URL: database.url });
  const { email, password, ...account } = await signUpUser(server);
  client = account.client;
  device = await TestDevice.start(server.url);
  await device.signIn({ email, password });
  device.commit(Array.from({ length: TODO_COUNT }, () => putRow('todos', buildTodo())));

  writeBlock = await blockTodoWrites(database);
  interruptedSync = device.sync();
  await writeBlock.waitForWriter();
});

afterEach(async () => {
  await server.kill();
  await writeBlock.release();
  await database.drop();
});

async function expectQueueKept() {
  expect(await interruptedSync).toBe(false);
  expect(device.listUnsentOps()).toHaveLength(TODO_COUNT);
}

async function expectRecovery() {
  expect(await device.sync()).toBe(true);
  expect(device.listUnsentOps()).toEqual([]);
  expect(device.listRows('todos')).toHaveLength(TODO_COUNT);
  expect(await client.readRows('todos')).toHaveLength(TODO_COUNT);
}

test('nothing is lost when the server is killed', async () => {
  await server.kill();
  await writeBlock.release();
  await expectQueueKept();

  server = await startServerProcess({ DATABASE_URL: database.url, PORT: new URL(server.url).port });
  await expectRecovery();
});

test('nothing is lost when the database restarts, and the server keeps running', async () => {
  await disconnectDatabase(database);
  await expectQueueKept();
  expect((await client.http.get(API_PATHS.health)).status).toBe(503);

  await reconnectDatabase(database);
  expect((await client.http.get(API_PATHS.health)).status).toBe(200);
  await expectRecovery();
});
