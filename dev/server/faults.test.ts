import { signUpUser } from '../../test/support/ApiClient';
import { buildTodo } from '../../test/support/rows';
import { startMemoryServer } from '../../test/support/server';

let server, client;

beforeEach(async () => {
  server = await startMemoryServer();
  ({ client } = await signUpUser(server));
});
afterEach(() => server.close());

const setFaults = (faults) => client.http.put('/dev/faults', faults);

test('a delay lets a request time out', async () => {
  await setFaults({ delayMs: 500 });
  client.http.defaults.timeout = 20;
  await expect(client.pull()).rejects.toThrow('timeout');
});

test.each([
  ['request', 0],
  ['response', 1],
])('a push whose %s is lost stores %i rows', async (networkFailure, expectedCount) => {
  await setFaults({ networkFailure });
  await expect(client.pushRows({ todos: [buildTodo()] })).rejects.toMatchObject({
    code: 'ECONNRESET',
  });
  await setFaults({});
  expect(await client.readRows('todos')).toHaveLength(expectedCount);
});

test('a forced 401 refuses a valid token', async () => {
  await setFaults({ unauthorized: true });
  expect((await client.pull()).status).toBe(401);
});
