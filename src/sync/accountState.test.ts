import { randomUUID } from 'node:crypto';

import { MutationObserver } from '@tanstack/react-query';

import { selectReminderSources } from '@/db/selectors/reminders';
import { selectIsConfirmEmailCardDue } from '@/db/selectors/session';
import { selectAccount, selectSessionStatus } from '@/db/selectors/sync';
import { ApiError } from '@/services/api/ApiError';
import { toLocalDate } from '@domain/dates/instant';
import { addDays } from '@domain/dates/localDate';
import { putRow } from '@domain/records/mutations';
import { getPlanningRange } from '@domain/reminders/planReminders';
import { API_PATHS } from '@domain/sync/protocol';

import { signUpUser } from '../../test/support/ApiClient';
import { readMailedCode } from '../../test/support/mail';
import { buildTodo } from '../../test/support/rows';
import { startMemoryServer } from '../../test/support/server';
import { TestDevice } from '../../test/support/TestDevice';

const todo = buildTodo({ title: 'Private errand' });

let server, user, device;

const getAccount = () => selectAccount(device.getState());
const signIn = ({ email, password }) => device.signIn({ email, password });
const post = (path, body) => user.client.http.post(path, { password: user.password, ...body });

async function expireSession() {
  server.faults.unauthorized = true;
  await device.sync();
  server.faults.unauthorized = false;
}

async function findStoredKeys() {
  await device.runtime.flushStorage();
  return [todo.title, user.email, user.user.id].flatMap((text) => device.storage.findKeys(text));
}

beforeAll(async () => {
  server = await startMemoryServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  user = await signUpUser(server);
  device = await TestDevice.start(server.url);
  await signIn(user);
  await device.sync();
  device.commit([putRow('todos', todo)]);
});

describe('the e-mail address', () => {
  const isCardDue = (dayCount) =>
    selectIsConfirmEmailCardDue(
      device.getState(),
      addDays(toLocalDate(user.user.created_at), dayCount),
    );

  test('is asked for on Today from the second day', () => {
    expect([0, 1].map(isCardDue)).toEqual([false, true]);
  });

  test('is no longer asked for once another device has confirmed it', async () => {
    await post(API_PATHS.confirmEmail, { code: readMailedCode(server, user.email) });

    await device.sync();

    expect(isCardDue(1)).toBe(false);
  });

  test('follows a change on another device, also if the first read fails', async () => {
    const email = `${randomUUID()}@example.com`;
    await post(API_PATHS.requestEmailChange, { email });
    await post(API_PATHS.confirmEmailChange, { code: readMailedCode(server, email) });
    jest.spyOn(device.api, 'getAccount').mockRejectedValueOnce(new ApiError({ kind: 'timeout' }));

    await device.sync();
    await device.sync();

    expect(getAccount().email).toBe(email);
  });

  test('is not read again by a poll that finds no change', async () => {
    const getAccountDetails = jest.spyOn(device.api, 'getAccount');

    await device.sync();

    expect(getAccountDetails).not.toHaveBeenCalled();
  });
});

describe('a deleted account', () => {
  test('leaves another device at its next sync', async () => {
    await post(API_PATHS.deleteAccount);

    await device.sync();

    expect(await findStoredKeys()).toEqual([]);
  });

  test('is still announced after a restart', async () => {
    await post(API_PATHS.deleteAccount);
    await device.sync();

    await device.killAndRestart();

    expect(device.getState().sync.wasAccountDeleted).toBe(true);
  });

  test("is not announced after the next user's sign-out", async () => {
    await device.runtime.session.deleteAccount({ password: user.password });
    await signIn(await signUpUser(server));

    await device.runtime.session.signOut();

    expect(device.getState().sync.wasAccountDeleted).toBe(false);
  });

  test('leaves the deleting device although the response was lost', async () => {
    device.network = 'lossy';
    await expect(
      device.runtime.session.deleteAccount({ password: user.password }),
    ).rejects.toThrow();
    device.network = 'online';

    await device.sync();

    expect(await findStoredKeys()).toEqual([]);
  });

  test('leaves a device whose session had already expired', async () => {
    await expireSession();
    await post(API_PATHS.deleteAccount);

    await device.sync();

    expect(await findStoredKeys()).toEqual([]);
  });

  test('leaves a device whose first status request failed', async () => {
    await post(API_PATHS.deleteAccount);
    jest
      .spyOn(device.api, 'getAccountStatus')
      .mockRejectedValueOnce(new ApiError({ kind: 'timeout' }));

    await device.sync();

    expect(await findStoredKeys()).toEqual([]);
  });

  test("leaves a device that another user has signed in to, without ending that user's session", async () => {
    await expireSession();
    await signIn(await signUpUser(server));
    await post(API_PATHS.deleteAccount);

    await device.sync();

    expect(await findStoredKeys()).toEqual([]);
    expect(selectSessionStatus(device.getState())).toBe('signedIn');
  });
});

describe('after the session has expired', () => {
  const decline = async () => false;

  beforeEach(expireSession);

  test('reminders continue', () => {
    const range = getPlanningRange(user.user.created_at);
    expect(selectReminderSources(device.getState(), range)).toBeDefined();
  });

  test('the owner signs in without a confirmation', async () => {
    await device.runtime.session.signIn({ email: user.email, password: user.password }, decline);

    expect(selectSessionStatus(device.getState())).toBe('signedIn');
  });

  test("another user's declined sign-in keeps the rows", async () => {
    const { email, password } = await signUpUser(server);

    await device.runtime.session.signIn({ email, password }, decline);

    expect(device.listRows('todos')).toMatchObject([{ id: todo.id }]);
  });

  test('a declined sign-up creates no account', async () => {
    const email = `${randomUUID()}@example.com`;

    await device.runtime.session.signUp({ email, password: user.password }, decline);

    expect(await server.store.accounts.findAccount('email', email)).toBeUndefined();
  });
});

describe.each([
  ['reads', ['readToken']],
  ['reads and writes', ['readToken', 'writeToken', 'clearToken']],
])('while token %s fail', (_, methodNames) => {
  beforeEach(async () => {
    for (const name of methodNames) {
      jest.spyOn(device.tokenStore, name).mockRejectedValue(new Error('The keystore is corrupt'));
    }
    await device.restart();
  });

  test('a sync reports the unreadable token', async () => {
    await device.sync();

    expect(device.getState().status.isTokenUnreadable).toBe(true);
  });

  test('signing out clears the device', async () => {
    await device.runtime.session.signOut();

    expect(await findStoredKeys()).toEqual([]);
  });

  test('signing in again sends the queue', async () => {
    await device.runtime.session.expireToken();

    await signIn(user);
    await device.sync();

    expect(await user.client.readRows('todos')).toMatchObject([{ id: todo.id }]);
  });
});

test('a pending mutation without an observer does not poll the cache in a tight loop', async () => {
  await device.runtime.flushStorage();
  jest.useFakeTimers({ now: 0 });
  try {
    const observer = new MutationObserver(device.runtime.queryClient, {
      mutationFn: () => new Promise(() => {}),
    });
    const unsubscribe = observer.subscribe(() => {});
    void observer.mutate();
    unsubscribe();

    await jest.advanceTimersToNextTimerAsync(10);

    expect(Date.now()).toBeGreaterThan(5000);
  } finally {
    jest.useRealTimers();
  }
});
