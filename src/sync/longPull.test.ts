import { signUpUser } from '../../test/support/ApiClient';
import { buildTodo } from '../../test/support/rows';
import { startMemoryServer } from '../../test/support/server';
import { TestDevice } from '../../test/support/TestDevice';

const PAGE_COUNT = 100;

let server;

beforeAll(async () => {
  server = await startMemoryServer({ limits: { page: { maxRows: 1, maxBytes: Infinity } } });
});

afterAll(() => server.close());

test('a long pull applies all its rows in far fewer steps than it has pages', async () => {
  const user = await signUpUser(server);
  await user.client.pushRows({ todos: Array.from({ length: PAGE_COUNT }, () => buildTodo()) });
  const device = await TestDevice.start(server.url);
  await device.signIn(user);
  const recordStates = new Set();
  device.runtime.store.subscribe(() => recordStates.add(device.getState().records));

  await device.sync();

  expect(device.listRows('todos')).toHaveLength(PAGE_COUNT);
  expect(recordStates.size).toBeLessThan(PAGE_COUNT / 4);
});
