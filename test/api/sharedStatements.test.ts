import { InvalidDataError } from '../../server/store/Store';
import { buildCommit } from '../../server/sync/commit';
import { signUpUser } from '../support/ApiClient';
import { buildDelete, buildLinkedRows, buildPut } from '../support/ops';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

// Requests that arrive together share SQL statements, and must not affect each other.

let server, users;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  users = await Promise.all([1, 2, 3].map(() => signUpUser(server)));
});
afterAll(() => server.close());

/** Returns a function that writes `row` as a to-do, on the account's head as of now. */
async function prepareWrite({ user }, row = buildTodo()) {
  const records = server.store.getRecords(user.id);
  const { head } = await records.readSnapshot([]);
  const record = { table: 'todos', id: row.id, row, state: { stamp: row.updated_at } };
  return () => records.writeCommit(head, buildCommit(head, [], [record], new Date()));
}

function runTogether(writes) {
  return Promise.all(writes.map((write) => write()));
}

test('users who push the same ids at once each keep their own rows', async () => {
  const { diary_entries: _derivedFromUser, ...rows } = buildLinkedRows(users[0].user.id);
  const [todo] = rows.todos;
  const ops = [
    buildPut('todos', { ...todo, title: 'Renamed' }, 1),
    buildDelete('todos', todo, 1),
    buildDelete('goals', rows.goals[0], 1),
  ];
  await Promise.all(users.map(({ client }) => client.pushRows(rows)));
  await Promise.all(users.map(({ client }, index) => client.push([ops[index]])));

  const todos = await Promise.all(users.map(({ client }) => client.readRows('todos')));
  expect(todos).toEqual([[ops[0].payload], [], [{ ...todo, goal_id: null }]]);
});

test('of two commits on one head exactly one is applied', async () => {
  const writes = [await prepareWrite(users[0]), await prepareWrite(users[0])];
  expect((await runTogether(writes)).sort()).toEqual([false, true]);
  expect(await users[0].client.readRows('todos')).toHaveLength(1);
});

test('a commit on an outdated head writes nothing, and the others proceed', async () => {
  const writes = await Promise.all(users.map((user) => prepareWrite(user)));
  await users[0].client.push([buildDelete('todos', buildTodo(), 1)]);
  expect(await runTogether(writes)).toEqual([false, true, true]);
  expect(await users[0].client.readRows('todos')).toEqual([]);
});

test('a locked account does not delay the others', async () => {
  const writes = await Promise.all(users.map((user) => prepareWrite(user)));
  const results = await server.store.lockRecords(users[0].user.id, () => runTogether(writes));
  expect(results).toEqual([false, true, true]);
});

test('an invalid record throws only when its commit runs alone', async () => {
  const invalidWrite = await prepareWrite(users[0], { ...buildTodo(), title: '' });
  expect(await runTogether([invalidWrite, await prepareWrite(users[1])])).toEqual([false, false]);
  await expect(invalidWrite()).rejects.toThrow(InvalidDataError);
});
