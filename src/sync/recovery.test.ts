import { MANIFEST_KEY } from '@/db/persistence/manifest';
import { ApiError } from '@/services/api/ApiError';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';

import { signUpUser } from '../../test/support/ApiClient';
import { compactLog } from '../../test/support/deviceStorage';
import { buildEvent, buildTodo } from '../../test/support/rows';
import { startMemoryServer } from '../../test/support/server';
import { TestDevice } from '../../test/support/TestDevice';

let server, client, device;

function addTodos(count, fields) {
  device.commit(Array.from({ length: count }, () => putRow('todos', buildTodo(fields))));
}

/** Fails each push for which `getFailure` returns a failure. Returns the sizes of all batches. */
function failPushes(getFailure) {
  const batchSizes = [];
  const { pushOps } = device.api;
  device.api.pushOps = async (token, request) => {
    batchSizes.push(request.ops.length);
    const failure = getFailure(request.ops);
    if (failure) throw new ApiError(failure);
    return pushOps(token, request);
  };
  return batchSizes;
}

async function corruptBucket(name) {
  await compactLog(device);
  const { id } = JSON.parse(device.storage.values.get(MANIFEST_KEY)).buckets[name];
  device.storage.values.set(`waylight/chunk/${id}/0`, '{"corrupt');
  await device.killAndRestart();
}

beforeAll(async () => {
  server = await startMemoryServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  const user = await signUpUser(server);
  client = user.client;
  device = await TestDevice.start(server.url);
  await device.signIn({ email: user.email, password: user.password });
});

test.each([
  { kind: 'unreachable' },
  { kind: 'timeout' },
  { kind: 'unavailable', retryAfterMs: 0 },
  { kind: 'rateLimited', retryAfterMs: 1000 },
  { kind: 'refused', status: 404, code: 'not_found', message: 'Not found.' },
  { kind: 'refused', status: 400, code: 'https_required', message: 'Use HTTPS.' },
])('the queue survives the failure %j', async (failure) => {
  addTodos(1);
  failPushes(() => failure);

  expect(await device.sync()).toBe(false);
  expect(device.listUnsentOps()).toHaveLength(1);
});

test('a 413 makes batches smaller until they pass', async () => {
  addTodos(40);
  failPushes((ops) => ops.length > 6 && { kind: 'tooLarge' });

  await device.sync();

  expect(await client.readRows('todos')).toHaveLength(40);
});

test('a timeout halves the next batch', async () => {
  addTodos(40);
  const batchSizes = failPushes(() => ({ kind: 'timeout' }));

  await device.sync();
  await device.sync();

  expect(batchSizes).toEqual([40, 20]);
});

test('long texts make batches smaller', async () => {
  addTodos(100, { note: 'x'.repeat(10_000) });
  const batchSizes = failPushes(() => undefined);

  await device.sync();

  expect(Math.max(...batchSizes)).toBeLessThanOrEqual(50);
});

test.each([
  { kind: 'tooLarge' },
  { kind: 'refused', status: 400, code: 'invalid_request', message: 'Not valid.' },
])('an op that fails its whole batch as $kind is isolated and rejected', async (failure) => {
  addTodos(3);
  addTodos(1, { title: 'Invalid' });
  addTodos(3);
  failPushes((ops) => ops.some(({ payload }) => payload.title === 'Invalid') && failure);

  await device.sync();

  expect(device.getState().sync.rejectedOps).toMatchObject([
    { op: { payload: { title: 'Invalid' } } },
  ]);
  expect(device.listRows('todos')).toHaveLength(6);
});

test.each([
  ['that the first screen needs', 'todos', buildTodo(), 'open'],
  ['of history', 'events', buildEvent({ date: '2020-05-01' }), '2020-05'],
])('a corrupt bucket %s is restored from the server', async (_, table, row, bucketKey) => {
  device.commit([putRow(table, row)]);
  await device.sync();
  await corruptBucket(`records/${table}/${bucketKey}`);
  expect(device.listRows(table)).toEqual([]);

  await device.restart();
  await device.sync();

  expect(device.listRows(table)).toMatchObject([{ id: row.id }]);
});

test('an unsent row in a corrupt bucket is restored from the queue', async () => {
  addTodos(1);
  await corruptBucket('records/todos/open');

  await device.sync();

  expect(device.listRows('todos')).toHaveLength(1);
});

test('the ops of a corrupt queue bucket are rebuilt from the rows', async () => {
  device.commit([putRow('events', buildEvent({ date: '2020-05-01' }))]);
  await corruptBucket('queue/0');

  await device.sync();

  expect(await client.readRows('events')).toHaveLength(1);
});

test('the edits of a corrupt queue bucket still reach the server', async () => {
  addTodos(1, { note: 'Kept\nRemoved' });
  await device.sync();
  const edit = { title: 'Renamed', note: 'Kept\nAdded' };
  device.commit([updateRow('todos', device.listRows('todos')[0].id, edit)]);
  await corruptBucket('queue/0');

  await device.sync();

  expect(await client.readRows('todos')).toMatchObject([edit]);
});

test('the deletes of a corrupt queue bucket still reach the server', async () => {
  addTodos(1);
  await device.sync();
  device.commit([deleteRow('todos', device.listRows('todos')[0].id)]);
  await corruptBucket('queue/0');

  await device.sync();

  expect(await client.readRows('todos')).toEqual([]);
});

describe('a corrupt log entry', () => {
  beforeEach(async () => {
    for (const title of ['Earlier', 'Later']) {
      addTodos(1, { title });
      await device.runtime.flushStorage();
    }
    device.storage.values.set(device.storage.findKeys('Earlier')[0], '[{"corrupt');
    await device.killAndRestart();
  });

  test('does not lose the entries after it', async () => {
    await device.sync();

    expect(await client.readRows('todos')).toMatchObject([{ title: 'Later' }]);
  });

  test('is reported to the user, also after a restart', async () => {
    await device.restart();

    expect(device.getState().settings.hasCorruptionNotice).toBe(true);
  });
});

test('changes reach the server while storage is full', async () => {
  device.storage.capacityBytes = 0;
  addTodos(1);
  await device.runtime.flushStorage();

  await device.sync();

  expect(await client.readRows('todos')).toHaveLength(1);
});
