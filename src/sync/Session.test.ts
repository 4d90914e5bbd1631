import { selectSessionStatus } from '@/db/selectors/sync';
import { settingsChanged } from '@/db/settingsSlice';
import { putRow } from '@domain/records/mutations';

import { signUpUser } from '../../test/support/ApiClient';
import { buildEvent, buildTodo } from '../../test/support/rows';
import { startMemoryServer } from '../../test/support/server';
import { TestDevice } from '../../test/support/TestDevice';

const todo = buildTodo({ title: 'Private errand' });

let server, user, device;

const getStatus = () => selectSessionStatus(device.getState());
const signIn = ({ email, password }) => device.signIn({ email, password });

beforeAll(async () => {
  server = await startMemoryServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  user = await signUpUser(server);
  device = await TestDevice.start(server.url);
  await signIn(user);
  device.commit([putRow('todos', todo)]);
});

test('a restart needs no network to stay signed in', async () => {
  device.network = 'offline';

  await device.restart();

  expect(getStatus()).toBe('signedIn');
});

test('a session is stored before it is shown', async () => {
  device = await TestDevice.start(server.url);
  const storedKeyCounts = [];
  device.runtime.store.subscribe(() => {
    if (getStatus() === 'signedIn') {
      storedKeyCounts.push(device.storage.findKeys('"hasSession":true').length);
    }
  });

  await signIn(user);

  expect(storedKeyCounts).toEqual([1]);
});

test('a token that cannot be read is not a sign-out', async () => {
  jest.spyOn(device.tokenStore, 'readToken').mockRejectedValue(new Error('The keychain is locked'));

  await device.sync();

  expect(getStatus()).toBe('signedIn');
});

test("another user's token never sends the queue", async () => {
  const other = await signUpUser(server);
  await device.tokenStore.writeToken({ userId: other.user.id, token: other.token });

  await device.sync();

  expect(await other.client.readRows('todos')).toEqual([]);
});

describe('after a 401', () => {
  beforeEach(async () => {
    server.faults.unauthorized = true;
    await device.sync();
    server.faults.unauthorized = false;
    await device.restart();
  });

  test('the token is gone and sign-in is required', async () => {
    expect(await device.tokenStore.readToken()).toBeNull();
    expect(getStatus()).toBe('signedOut');
  });

  test('the same user gets the queue back', async () => {
    await signIn(user);
    await device.sync();

    expect(await user.client.readRows('todos')).toMatchObject([{ id: todo.id }]);
  });

  test('another user neither sees nor sends the queue', async () => {
    const other = await signUpUser(server);

    await signIn(other);
    await device.sync();

    expect(device.listRows('todos')).toEqual([]);
    expect(await other.client.readRows('todos')).toEqual([]);
  });

  test("the queue outlasts another user's visit", async () => {
    await signIn(await signUpUser(server));
    await device.runtime.session.signOut();
    await device.restart();

    await signIn(user);
    await device.sync();

    expect(device.listRows('todos')).toMatchObject([{ id: todo.id }]);
  });
});

describe('signing out', () => {
  test('leaves nothing of the account on the device, also offline', async () => {
    await device.runtime.flushStorage();
    device.network = 'offline';

    await device.runtime.session.signOut();

    expect([todo.title, user.email].flatMap((text) => device.storage.findKeys(text))).toEqual([]);
    expect(await device.tokenStore.readToken()).toBeNull();
  });

  test('is reported as finished only once storage is clear', async () => {
    await device.runtime.flushStorage();
    const storedKeyCounts = [];
    device.runtime.store.subscribe(() => {
      if (getStatus() === 'signedOut' && !device.getState().status.isClearingAccount) {
        storedKeyCounts.push(device.storage.findKeys(user.email).length);
      }
    });

    await device.runtime.session.signOut();

    expect(storedKeyCounts).toEqual([0]);
  });

  test('removes history that had not loaded yet', async () => {
    const event = buildEvent({ date: '2020-05-01' });
    device.commit([putRow('events', event)]);
    await device.runtime.flushStorage();
    const { storage, tokenStore } = device;

    await new TestDevice(server.url, { storage, tokenStore }).runtime.session.signOut();

    expect(storage.findKeys(event.id)).toEqual([]);
  });

  test("keeps the device's settings", async () => {
    device.runtime.store.dispatch(settingsChanged({ themePreference: 'light' }));

    await device.runtime.session.signOut();
    await device.restart();

    expect(device.getState().settings.themePreference).toBe('light');
  });

  test('revokes the token', async () => {
    const { token } = await device.tokenStore.readToken();
    const signOut = jest.spyOn(device.api, 'signOut');

    await device.runtime.session.signOut();
    await signOut.mock.results[0].value;

    await expect(device.api.pullChanges(token, '')).rejects.toMatchObject({
      failure: { kind: 'unauthorized' },
    });
  });

  test('discards a page that was still in flight', async () => {
    const { pullChanges } = device.api;
    jest.spyOn(device.api, 'pullChanges').mockImplementationOnce(async (token, cursor) => {
      const page = await pullChanges(token, cursor);
      await device.runtime.session.signOut();
      return page;
    });

    await device.sync();

    expect(device.listRows('todos')).toEqual([]);
  });
});

describe('deleting the account', () => {
  test('clears the device', async () => {
    await device.runtime.flushStorage();

    await device.runtime.session.deleteAccount({ password: user.password });

    expect(getStatus()).toBe('signedOut');
    expect(device.storage.findKeys(todo.title)).toEqual([]);
  });

  test.each([
    ['with a wrong password', 'online', 'not the password', 'refused'],
    ['offline', 'offline', undefined, 'unreachable'],
  ])('%s removes nothing', async (_, network, password, kind) => {
    device.network = network;

    const deletion = device.runtime.session.deleteAccount({ password: password ?? user.password });

    await expect(deletion).rejects.toMatchObject({ failure: { kind } });
    expect(getStatus()).toBe('signedIn');
    expect(device.listRows('todos')).toHaveLength(1);
  });
});
