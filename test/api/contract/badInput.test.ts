import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { API_PATHS } from '@domain/sync/protocol';

import { signUpUser } from '../../support/ApiClient';
import { buildDelete, buildEdit, buildLinkedRows, buildPut } from '../../support/ops';
import { buildDiaryEntry, buildEvent, buildTodo } from '../../support/rows';
import { SERVER_VARIANTS } from '../../support/serverVariants';

function buildTodoOp(fields = {}) {
  const op = buildPut('todos', buildTodo());
  return { ...op, payload: { ...op.payload, ...fields } };
}

const INVALID_OPS = {
  'a blank title': buildTodoOp({ title: ' \0 ' }),
  'a title of 81 code points': buildTodoOp({ title: 'a'.repeat(80) + '😀' }),
  'year 0000': buildTodoOp({ due_date: '0000-01-01' }),
  '30 February': buildTodoOp({ due_date: '2027-02-30' }),
  'a time of 24:00': buildTodoOp({ due_date: '2027-02-01', due_time: '24:00' }),
  'a stamp in year 0000': buildTodoOp({ updated_at: '0000-01-01T00:00:00Z' }),
  'a stamp that is past year 9999 in UTC': buildTodoOp({ updated_at: '9999-12-31T23:59:59-10:00' }),
  'no stamp': buildTodoOp({ updated_at: undefined }),
  'a very long list': buildTodoOp({ checklist: Array(500_000).fill(0) }),
  'a payload with another id': buildTodoOp({ id: randomUUID() }),
  'an end before its start': buildPut('events', { ...buildEvent(), end_time: '09:00' }),
  'an underived id': buildPut(
    'diary_entries',
    buildDiaryEntry(randomUUID(), { date: '2027-02-01' }),
  ),
  'an unknown table': { ...buildTodoOp(), table: 'sessions' },
  'an inherited property as its table': { ...buildTodoOp(), table: 'constructor' },
  'an unknown kind': { ...buildTodoOp(), op: 'truncate' },
  'a row id that is no UUID': { ...buildTodoOp(), row_id: "'; --" },
  'a null payload': { ...buildTodoOp(), payload: null },
  'a `changed` that is no list': { ...buildTodoOp(), changed: 'title' },
};

describe.each(SERVER_VARIANTS)('%s', (_name, startServer) => {
  const logLines = [];
  let server, client, user;

  beforeAll(async () => {
    server = await startServer({ logStream: { write: (line) => logLines.push(line) } });
    ({ client, user } = await signUpUser(server));
  });
  afterAll(() => server.close());

  const pushText = (text, contentType = 'application/json') =>
    client.http.post(API_PATHS.push, Buffer.from(text), {
      headers: { 'content-type': contentType },
    });

  const findTodo = async ({ row_id }) =>
    (await client.readRows('todos')).find(({ id }) => id === row_id);

  test.each(Object.keys(INVALID_OPS))('an op with %s is rejected alone', async (name) => {
    const validOp = buildTodoOp();
    const { status, data } = await client.push([INVALID_OPS[name], validOp]);
    expect(status).toBe(422);
    expect(data.rejected).toEqual([{ id: INVALID_OPS[name].id, message: expect.any(String) }]);
    expect(await findTodo(validOp)).toEqual(validOp.payload);
  });

  test('ops that are not objects are rejected', async () => {
    expect((await client.push([null, 1, 'op', []])).data.rejected).toHaveLength(4);
  });

  test('an op cannot delete the user row', async () => {
    expect((await client.push([buildDelete('users', user, 100_000_000)])).status).toBe(422);
  });

  test('a rejected edit returns the stored row', async () => {
    const op = buildTodoOp();
    const { data } = await client.push([op, buildEdit('todos', op.payload, { title: '' }, 1)]);
    expect(data.corrections).toEqual([
      { table: 'todos', row_id: op.row_id, op: 'upsert', payload: op.payload },
    ]);
  });

  test.each([
    ['NUL', 'a\0b', 'ab'],
    ['half an emoji', 'a\uD83D', 'a\uFFFD'],
    ['79 letters and an emoji', 'a'.repeat(79) + '😀', 'a'.repeat(79) + '😀'],
    ['escapes', '"\\u0000\' {a,b}\u2028\t$1', '"\\u0000\' {a,b}\u2028\t$1'],
  ])('text with %s is stored', async (_description, title, expected) => {
    const op = buildTodoOp({ title, checklist: [{ id: randomUUID(), title }] });
    await client.push([op]);
    expect(await findTodo(op)).toMatchObject({ title: expected, checklist: [{ title: expected }] });
  });

  test('one row may appear several times in a batch', async () => {
    const op = buildTodoOp();
    const lastOp = buildPut('todos', { ...op.payload, title: 'Last' }, 2);
    await client.push([op, op, buildDelete('todos', op.payload, 1), lastOp]);
    expect(await findTodo(op)).toEqual(lastOp.payload);
  });

  test.each([
    ['note', 422],
    ['checklist', 422],
    ['unknown', 200],
    ['__proto__', 200],
  ])('deep nesting in the field %s gets status %i', async (field, expectedStatus) => {
    const nestedArrays = '['.repeat(100_000) + ']'.repeat(100_000);
    const body = JSON.stringify({ ops: [buildTodoOp({ [field]: 'NESTED' })] });
    expect((await pushText(body.replace('"NESTED"', nestedArrays))).status).toBe(expectedStatus);
  });

  test.each([
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000)],
    ['NUL in a key', '{"stamp":"","line_stamps":{"\\u0000":""}}'],
  ])('a copy whose stamps have %s is saved without them', async (_fault, stampsJson) => {
    const op = { ...buildTodoOp(), intent: 'resend', stamps: 'STAMPS' };
    await pushText(JSON.stringify({ ops: [op] }).replace('"STAMPS"', stampsJson));
    expect(await findTodo(op)).toEqual(op.payload);
  });

  test('no value in any field causes a server error or is refused by the store', async () => {
    const other = await signUpUser(server);
    const rows = { ...buildLinkedRows(other.user.id), users: [other.user] };
    await other.client.pushRows(rows);
    const valueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));
    const values = [
      ...fc.sample(valueArbitrary, { seed: 20270108, numRuns: 20 }),
      ...[
        null,
        '',
        '\0',
        '\uDC00',
        ['\0'],
        [null],
        -1,
        2 ** 31,
        2 ** 53,
        '2027-13-01',
        '9999-12-31',
      ],
    ];
    for (const [index, value] of values.entries()) {
      const ops = Object.entries(rows).flatMap(([table, [row]]) => {
        const op = buildPut(table, row, index);
        return [
          ...Object.keys(op).map((field) => ({ ...op, [field]: value })),
          ...Object.keys(row).map((field) => ({
            ...op,
            id: randomUUID(),
            changed: [field],
            payload: { ...op.payload, [field]: value },
          })),
        ];
      });
      expect((await other.client.push(ops)).status).toBe(422);
    }
    expect(logLines.filter((line) => line.includes('"err"'))).toEqual([]);
  });

  test.each(['', '{"ops":', 'null', '[]', '{}', '{"ops":{}}', '{"ops":[],"cursor":1}'])(
    'the body %j gets a 400',
    async (text) => {
      const error = { code: 'invalid_request', message: expect.any(String) };
      expect(await pushText(text)).toMatchObject({ status: 400, data: { error } });
    },
  );

  test('a body that is not JSON gets a 415', async () => {
    expect((await pushText('{"ops":[]}', 'text/plain')).status).toBe(415);
  });

  test.each(['cursor', '\0', '2.1.000000000000', `1.${'9'.repeat(30)}.000000000000`])(
    'the cursor %j gets a 400',
    async (cursor) => {
      expect((await client.pull(cursor)).status).toBe(400);
    },
  );

  test.each([
    ['/v1/unknown', 'not_found'],
    ['/v1/%E0%A4%A', 'invalid_request'],
  ])("the path %s gets the API's error format", async (path, code) => {
    const { data } = await client.http.get(path);
    expect(data).toEqual({ error: { code, message: expect.any(String) } });
  });
});
