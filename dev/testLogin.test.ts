import { randomUUID } from 'node:crypto';

import { toLocalDate } from '@domain/dates/instant';
import { addDays } from '@domain/dates/localDate';
import { findInactiveRange, listActivityDates } from '@domain/followThrough/absence';
import { buildDeleteOp } from '@domain/sync/ops';
import { API_PATHS } from '@domain/sync/protocol';

import { createMemoryStore } from './server/memoryStore';
import { ABSENCE_DAY_COUNT, RETURNING_LOGIN, seedTestLogins, TEST_LOGIN } from './testLogin';
import { buildServer } from '../server/buildServer';
import { ApiClient } from '../test/support/ApiClient';

const store = createMemoryStore();
const startMs = Date.now();
const server = buildServer({ store, mailer: { send: async () => {} }, clock: () => startMs });

beforeAll(async () => {
  await server.listen({ host: '127.0.0.1', port: 0 });
  await seedTestLogins(server, store);
});

afterAll(() => server.close());

async function signIn(credentials) {
  const { token, server_time } = (
    await server.inject().post(API_PATHS.signIn).body(credentials)
  ).json();
  return { client: new ApiClient({ url: server.listeningOrigin }, token), now: server_time };
}

test('the test login has a confirmed e-mail address', async () => {
  expect(await store.accounts.findAccount('email', TEST_LOGIN.email)).toMatchObject({
    isEmailConfirmed: true,
  });
});

test('the returning login has been absent until yesterday', async () => {
  const { client, now } = await signIn(RETURNING_LOGIN);
  const today = toLocalDate(now);

  const { changes } = await client.pullAll();
  const dates = changes.flatMap(({ table, payload }) => listActivityDates(table, [payload], today));

  expect(findInactiveRange(dates, today)).toEqual({
    start: addDays(today, -ABSENCE_DAY_COUNT),
    end: addDays(today, -1),
  });
});

test('the server accepts the Undo of a sample import', async () => {
  const { client, now } = await signIn(TEST_LOGIN);
  const logs = await client.readRows('import_logs');
  const { import_id } = logs.find(({ file_name }) => file_name === 'running-club.ics');
  const event = (await client.readRows('events')).find(({ title }) => title.startsWith('Club run'));

  await client.push([{ ...buildDeleteOp(randomUUID(), 'events', event.id, now), import_id }]);

  expect(await client.readRows('events')).not.toContainEqual(event);
});
