import { once } from 'node:events';
import { request } from 'node:http';

import { API_PATHS, MAX_PUSH_BYTES, MAX_PUSH_OPS } from '@domain/sync/protocol';

import { signUpUser } from '../../support/ApiClient';
import { buildDelete, buildPut } from '../../support/ops';
import { buildDiaryEntry, buildTodo } from '../../support/rows';
import { SERVER_VARIANTS } from '../../support/serverVariants';

const limits = {
  account: { maxRows: 12, maxBytes: 60_000 },
  page: { maxRows: 5, maxBytes: 25_000 },
};

function buildTodos(length, note = null) {
  return Array.from({ length }, () => buildTodo({ note }));
}

describe.each(SERVER_VARIANTS)('%s', (_name, startServer) => {
  let server, client, token, cursor;

  beforeAll(async () => {
    server = await startServer({ limits });
  });
  beforeEach(async () => {
    ({ client, token } = await signUpUser(server));
    ({ cursor } = await client.pullAll());
  });
  afterAll(() => server.close());

  async function pullPages(startCursor) {
    const { data } = await client.pull(startCursor);
    return data.more ? [data, ...(await pullPages(data.cursor))] : [data];
  }

  test.each([
    ['rows', buildTodos(11), [5, 5, 1]],
    ['bytes', buildTodos(3, 'a'.repeat(10_000)), [2, 1]],
    ['bytes, but holds at least one row', buildTodos(2, '달'.repeat(10_000)), [1, 1]],
  ])('a page is bounded in %s', async (_description, todos, expectedLengths) => {
    await client.pushRows({ todos });
    const pages = await pullPages(cursor);
    expect(pages.map(({ changes }) => changes.length)).toEqual(expectedLengths);
  });

  test('a page says how many changes remain', async () => {
    await client.pushRows({ todos: buildTodos(11) });
    expect((await pullPages(cursor)).map(({ remaining }) => remaining)).toEqual([6, 1, 0]);
  });

  test.each([
    [MAX_PUSH_OPS, 200],
    [MAX_PUSH_OPS + 1, 413],
  ])('a batch of %i ops gets status %i', async (length, expectedStatus) => {
    const ops = Array(length).fill(buildPut('todos', buildTodo()));
    expect((await client.push(ops)).status).toBe(expectedStatus);
  });

  test.each([
    [API_PATHS.push, MAX_PUSH_BYTES + 1],
    [API_PATHS.signIn, 20_000],
  ])('%s refuses a body of %i bytes before it has arrived', async (path, byteLength) => {
    const upload = request(server.url + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'content-length': byteLength,
      },
    });
    upload.write('{');
    const [response] = await once(upload, 'response');
    response.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('a small batch that names too much stored text must be split', async () => {
    const unlimitedServer = await startServer();
    try {
      const account = await signUpUser(unlimitedServer);
      const other_versions = Array(200).fill('달'.repeat(10_000));
      const entries = ['2027-01-01', '2027-01-02', '2027-01-03'].map((date) =>
        buildDiaryEntry(account.user.id, { date, other_versions }),
      );
      for (const entry of entries) await account.client.pushRows({ diary_entries: [entry] });

      const deletes = entries.map(({ id }) => buildDelete('diary_entries', { id }, 1));
      expect((await account.client.push(deletes)).status).toBe(413);
      expect((await account.client.push(deletes.slice(1))).status).toBe(200);
    } finally {
      await unlimitedServer.close();
    }
  });

  describe.each([
    ['rows', buildTodos(11)],
    ['bytes', buildTodos(2, '달'.repeat(10_000))],
  ])('an account at its limit in %s', (_description, todos) => {
    beforeEach(() => client.pushRows({ todos }));

    test('rejects a new row', async () => {
      const { data } = await client.push([buildPut('todos', buildTodo())]);
      expect(data.rejected).toMatchObject([{ message: expect.stringContaining('is full') }]);
    });

    test('has room again after a delete', async () => {
      await client.push([buildDelete('todos', todos[0], 1)]);
      expect((await client.push([buildPut('todos', buildTodo())])).status).toBe(200);
    });
  });
});
