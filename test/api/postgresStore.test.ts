import { MS_PER_DAY } from '@domain/dates/units';
import { API_PATHS } from '@domain/sync/protocol';

import { getAccountKeyPrefix } from '../../server/accounts/Throttle';
import { DEFAULT_LIMITS } from '../../server/limits';
import { getRetentionCutoffs } from '../../server/retention';
import { signUpUser } from '../support/ApiClient';
import { readMailedCode } from '../support/mail';
import { buildDelete, buildLinkedRows, buildPut } from '../support/ops';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

let server, logLines, account, resetCode;

/** Leaves a row of the new user in every table. */
async function createFilledAccount() {
  const newAccount = await signUpUser(server);
  const { client, email, user } = newAccount;
  await client.pushRows(buildLinkedRows(user.id));
  await client.push([buildDelete('todos', buildTodo(), 1)]);
  await client.http.post(API_PATHS.requestReset, { email });
  return newAccount;
}

function deleteAccount({ client, password }) {
  return client.http.post(API_PATHS.deleteAccount, { password });
}

beforeEach(async () => {
  logLines = [];
  server = await startTestServer({ logStream: { write: (line) => logLines.push(line) } });
  account = await createFilledAccount();
  resetCode = readMailedCode(server, account.email);
});
afterEach(() => server.close());

describe('deleting an account', () => {
  test('leaves only counters that name no account', async () => {
    expect(Object.values(await server.database.readAllTables())).not.toContainEqual([]);
    await deleteAccount(account);

    const { throttles, sign_up_counters, ...otherTables } = await server.database.readAllTables();
    expect(Object.values(otherTables).flat()).toEqual([]);
    expect(sign_up_counters).toEqual([{ id: expect.any(String), count: 1 }]);
    for (const { key } of throttles) {
      expect(Object.keys(DEFAULT_LIMITS.throttles)).toContain(key.split(':')[0]);
    }
  });

  test('leaves no throttle record of an earlier e-mail address', async () => {
    const { client, password } = account;
    const email = 'new@example.com';
    await client.http.post(API_PATHS.requestEmailChange, { email, password });
    await client.http.post(API_PATHS.confirmEmailChange, { code: readMailedCode(server, email) });
    await deleteAccount(account);

    const contents = JSON.stringify(await server.database.readAllTables());
    expect(contents).not.toContain(getAccountKeyPrefix(account.email));
  });

  test("leaves other users' rows as they are", async () => {
    const expected = {
      ...(await server.database.readAllTables()),
      throttles: expect.anything(),
      sign_up_counters: [expect.anything()],
    };
    await deleteAccount(await createFilledAccount());
    expect(await server.database.readAllTables()).toEqual(expected);
  });
});

test('no password, token or reset code is stored in clear', async () => {
  const contents = JSON.stringify(await server.database.readAllTables());
  expect(contents).toContain('"password_hash":"$argon2id$v=19$m=19456,t=2,p=1$');
  for (const secret of [account.password, account.token, resetCode]) {
    expect(contents).not.toContain(secret);
  }
});

test('no text of a deleted row is stored', async () => {
  const [entry] = await account.client.readRows('diary_entries');
  await account.client.push([buildDelete('diary_entries', entry, 1)]);
  expect(JSON.stringify(await server.database.readAllTables())).not.toContain(entry.body);
});

test('the database itself allows one check, review and diary entry a day', async () => {
  for (const table of ['routine_checks', 'vision_reviews', 'diary_entries']) {
    const insertCopy = server.database.query(`
      INSERT INTO ${table} SELECT copy.* FROM ${table} original,
        json_populate_record(original, json_build_object('id', gen_random_uuid())) copy`);
    await expect(insertCopy).rejects.toThrow('violates unique constraint');
  }
});

test('an op that passes validation but violates a constraint is rejected alone', async () => {
  await server.database.query("ALTER TABLE todos ADD CHECK (title <> 'Refused')");
  const ops = ['A', 'B', 'Refused', 'C', 'D'].map((title) =>
    buildPut('todos', buildTodo({ title })),
  );
  const { cursor } = await account.client.pullAll();

  const { data } = await account.client.push(ops, cursor);
  expect(data.rejected).toMatchObject([{ id: ops[2].id }]);
  const { changes } = await account.client.pullAll(data.cursor);
  expect(changes.map(({ payload }) => payload.title)).toEqual(['A', 'B', 'C', 'D']);
});

test('logs hold no secret or user text, even from errors that quote them', async () => {
  const { client, email, password, token } = account;
  const userText = 'a-private-thought';
  await server.database.query('ALTER TABLE todos ADD CHECK (note::integer > 0)');
  await client.push([buildPut('todos', buildTodo({ note: userText }))]);
  await client.http.post(API_PATHS.signIn, Buffer.from(`{"password": ${password}`), {
    headers: { 'content-type': 'application/json' },
  });
  await client.http.get(`/${userText}?text=${userText}`);
  await client.http.get(`/${userText}%E0%A4%A`);
  await client.http.post(API_PATHS.confirmReset, { email, code: resetCode, password });

  const log = logLines.join('');
  expect(log).toContain('"code":"22P02"');
  expect(log).toContain(`"route":"${API_PATHS.push}","status":422`);
  for (const text of [email, password, token, resetCode, userText]) expect(log).not.toContain(text);
});

describe('the periodic cleanup', () => {
  test('keeps everything that is current', async () => {
    const expected = await server.database.readAllTables();
    await server.store.deleteExpired(getRetentionCutoffs(Date.now()));
    expect(await server.database.readAllTables()).toEqual(expected);
  });

  test('deletes what has expired, but no record, tombstone or latest checkpoint', async () => {
    const before = await server.database.readAllTables();
    await server.store.deleteExpired(getRetentionCutoffs(Date.now() + 1000 * MS_PER_DAY));
    expect(await server.database.readAllTables()).toEqual({
      ...before,
      checkpoints: before.checkpoints.slice(-1),
      email_codes: [],
      known_addresses: [],
      reset_codes: [],
      session_addresses: [],
      sessions: [],
      throttles: [],
    });
  });
});
