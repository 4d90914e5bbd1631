import { selectReminderSources } from '@/db/selectors/reminders';
import { putRow } from '@domain/records/mutations';
import { getPlanningRange } from '@domain/reminders/planReminders';
import { API_PATHS } from '@domain/sync/protocol';

import { signUpUser } from '../support/ApiClient';
import { restoreBackupAfter } from '../support/databaseFaults';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';
import { TestDevice } from '../support/TestDevice';

const todo = buildTodo();

let server, account, phone;

beforeAll(async () => {
  server = await startTestServer();
  // Every backup below then contains the counter that issues the later receipts.
  await signUpUser(server);
});
afterAll(() => server.close());

async function signUpOnPhone() {
  account = await signUpUser(server);
  phone = await TestDevice.start(server.url);
  await phone.signIn({ email: account.email, password: account.password });
  phone.commit([putRow('todos', todo)]);
  await phone.sync();
}

function deleteAccount({ client, password }) {
  return client.http.post(API_PATHS.deleteAccount, { password });
}

describe('after a restore to a time before the sign-up', () => {
  beforeEach(() => restoreBackupAfter(server.database, signUpOnPhone));

  test.each([
    ['nothing else has happened', async () => {}],
    ['others have signed up', () => Promise.all([signUpUser(server), signUpUser(server)])],
    ['a later account has been deleted', async () => deleteAccount(await signUpUser(server))],
    [
      'the same address has signed up again and been deleted',
      async () => deleteAccount(await signUpUser(server, account.email)),
    ],
  ])('the device keeps its rows when %s', async (_, changeServer) => {
    await changeServer();

    await phone.sync();

    expect(phone.getState().sync.account.isUnknownToServer).toBe(true);
    expect(phone.listRows('todos')).toMatchObject([{ id: todo.id }]);
  });

  test('reminders stop', async () => {
    await phone.sync();

    const range = getPlanningRange(account.user.created_at);
    expect(selectReminderSources(phone.getState(), range)).toBeUndefined();
  });

  test('signing in to a new account with the same address needs a confirmation', async () => {
    const { email, password } = await signUpUser(server, account.email);
    await phone.sync();

    await phone.runtime.session.signIn({ email, password }, async () => false);

    expect(phone.listRows('todos')).toMatchObject([{ id: todo.id }]);
  });
});

test('a deletion that the operator repeats after a restore clears the device', async () => {
  await signUpOnPhone();
  await restoreBackupAfter(server.database, () => deleteAccount(account));
  await server.database.query('DELETE FROM accounts WHERE email = $1', [account.email]);

  await phone.sync();

  expect(phone.getState().sync).toMatchObject({ account: null, wasAccountDeleted: true });
});
