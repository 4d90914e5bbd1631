import { signUpUser } from '../support/ApiClient';
import { buildDelete, buildLinkedRows, buildPut } from '../support/ops';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

let server, users;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  users = await Promise.all([1, 2, 3].map(() => signUpUser(server)));
});
afterAll(() => server.close());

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

test('concurrent pushes of one account are all applied', async () => {
  const { client } = users[0];
  await Promise.all([1, 2, 3].map(() => client.push([buildPut('todos', buildTodo())])));
  expect(await client.readRows('todos')).toHaveLength(3);
});

test('a locked account does not delay the others', async () => {
  const { status } = await server.store.lockRecords(users[0].user.id, () =>
    users[1].client.push([buildPut('todos', buildTodo())]),
  );
  expect(status).toBe(200);
});

test('an op that violates a deferred constraint is rejected alone', async () => {
  await server.database.query(
    'ALTER TABLE todos ADD EXCLUDE (title WITH =) WHERE (title = $$Unique$$) INITIALLY DEFERRED',
  );
  const ops = ['Unique', 'Unique', 'Other'].map((title) => buildPut('todos', buildTodo({ title })));

  const { data } = await users[0].client.push(ops);
  expect(data.rejected).toMatchObject([{ id: ops[1].id }]);
});
