import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';

import { API_PATHS } from '@domain/sync/protocol';

import { DEFAULT_LIMITS } from '../../server/limits';
import { ApiClient, signUpUser } from '../support/ApiClient';
import { buildPut } from '../support/ops';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

const { maxLength } = DEFAULT_LIMITS.queue;

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function pushTodo(client) {
  return client.push([buildPut('todos', buildTodo())]);
}

/** Overfills a new account's queue from two sessions, and runs `callback` while it is full. */
async function runWithFullQueue(callback = async () => {}) {
  const { client, email, password, user } = await signUpUser(server);
  const { data } = await client.http.post(API_PATHS.signIn, { email, password });
  const clients = [client, new ApiClient(server, data.token)];

  const pushes = await server.store.lockRecords(user.id, async () => {
    const pending = Array.from({ length: maxLength + 1 }, (_, index) =>
      pushTodo(clients[index % 2]),
    );
    await Promise.race(pending);
    await callback();
    return pending;
  });
  return Promise.all(pushes);
}

test("only the request beyond an account's limit is refused", async () => {
  const responses = await runWithFullQueue();
  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 429, headers: { 'retry-after': '5' }, data: { error: { code: 'rate_limited' } } },
  ]);
});

test("another account is served while one account's queue is full", async () => {
  const { client } = await signUpUser(server);
  await runWithFullQueue(async () => {
    expect((await pushTodo(client)).status).toBe(200);
  });
});

test("a stalled upload is disconnected, which frees its account's queue", async () => {
  const strictServer = await startTestServer({ limits: { stallTimeoutMs: 1000 } });
  try {
    const { client, token } = await signUpUser(strictServer);
    const upload = sendHttpRequest(strictServer.url + API_PATHS.push, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    });
    upload.write('{');

    expect(await once(upload, 'error')).toMatchObject([{ code: 'ECONNRESET' }]);
    expect((await client.pull()).status).toBe(200);
  } finally {
    await strictServer.close();
  }
});
