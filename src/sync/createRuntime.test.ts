import { putRow } from '@domain/records/mutations';

import { signUpUser } from '../../test/support/ApiClient';
import { buildTodo } from '../../test/support/rows';
import { startMemoryServer } from '../../test/support/server';
import { TestDevice } from '../../test/support/TestDevice';

// Below the poll interval, so that only the trigger under test can satisfy a wait.
jest.setTimeout(12_000);

const createSubscription = () => jest.fn(() => () => {});

let server, user, device, stopSync, pushGateway;

function waitForState(isExpected) {
  return new Promise((resolve) => {
    device.runtime.store.subscribe(() => isExpected(device.getState()) && resolve());
  });
}

beforeAll(async () => {
  server = await startMemoryServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  user = await signUpUser(server);
  pushGateway = { register: jest.fn(async () => {}), onMessage: createSubscription() };
  device = await TestDevice.start(server.url, { pushGateway });
  stopSync = device.runtime.startSync();
  await Promise.all([
    waitForState(({ status }) => status.lastSyncedAt !== null),
    device.signIn({ email: user.email, password: user.password }),
  ]);
});

afterEach(() => stopSync());

test('a commit is pushed without being asked', async () => {
  device.commit([putRow('todos', buildTodo())]);

  await waitForState(({ sync }) => sync.queue.length === 0);

  expect(await user.client.readRows('todos')).toHaveLength(1);
});

test('the push gateway is registered', () => {
  expect(pushGateway.register).toHaveBeenCalledTimes(1);
});

test('a push message starts a sync', async () => {
  const todo = buildTodo();
  await user.client.pushRows({ todos: [todo] });
  const [[handleMessage]] = pushGateway.onMessage.mock.calls;

  handleMessage();
  await waitForState(({ records }) => records.todos.open);

  expect(device.listRows('todos')).toEqual([todo]);
});

describe('a sync failure that is not the API’s', () => {
  const error = new TypeError('A defect');
  let crashReporter, faultyDevice;

  beforeEach(async () => {
    crashReporter = { reportError: jest.fn() };
    faultyDevice = await TestDevice.start(server.url, { crashReporter });
    await faultyDevice.signIn({ email: user.email, password: user.password });
    faultyDevice.api.pullChanges = () => Promise.reject(error);
    await faultyDevice.sync();
  });

  test('is not shown as a lost connection', () => {
    expect(faultyDevice.getState().status.syncFailure).toBe('internalError');
  });

  test('is reported once, however often it repeats', async () => {
    await faultyDevice.sync();

    expect(crashReporter.reportError.mock.calls).toEqual([[error]]);
  });
});
