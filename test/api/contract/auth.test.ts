import { API_PATHS } from '@domain/sync/protocol';

import { SESSION_IDLE_TIMEOUT_MS } from '../../../server/accounts/sessions';
import { ApiClient, signUpUser, TEST_PASSWORD } from '../../support/ApiClient';
import { buildTodo } from '../../support/rows';
import { SERVER_VARIANTS } from '../../support/serverVariants';

const NEW_PASSWORD = 'a different password';

describe.each(SERVER_VARIANTS)('%s', (_name, startServer) => {
  let server;
  let nowMs = Date.now();

  beforeAll(async () => {
    server = await startServer({ clock: () => nowMs });
  });
  afterAll(() => server.close());

  const post = (path, body) => new ApiClient(server).http.post(path, body);
  const signIn = (email, password = TEST_PASSWORD) => post(API_PATHS.signIn, { email, password });
  const signInDevice = async (email) => new ApiClient(server, (await signIn(email)).data.token);

  describe('sign-up', () => {
    test('returns the user row that a pull also delivers', async () => {
      const { client, email, user } = await signUpUser(server);
      expect(user).toMatchObject({ email, week_start: 'mon', review_time: null, notify: true });
      expect(await client.readRows('users')).toEqual([user]);
    });

    test('refuses a taken address, whatever its case', async () => {
      const { email, password } = await signUpUser(server);
      const response = await post(API_PATHS.signUp, { email: email.toUpperCase(), password });
      expect(response).toMatchObject({ status: 409, data: { error: { code: 'email_taken' } } });
    });

    test('creates one account from concurrent requests', async () => {
      const credentials = { email: 'concurrent@example.com', password: TEST_PASSWORD };
      const responses = await Promise.all([1, 2, 3].map(() => post(API_PATHS.signUp, credentials)));
      expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    });

    test('names each invalid field', async () => {
      const { status, data } = await post(API_PATHS.signUp, { email: 'a\0@b', password: 'short' });
      expect(status).toBe(400);
      expect(Object.keys(data.error.fields)).toEqual(['email', 'password']);
    });
  });

  describe('sign-in', () => {
    test('gives a second device the same rows', async () => {
      const { client, email } = await signUpUser(server);
      const todos = [buildTodo()];
      await client.pushRows({ todos });
      const secondDevice = await signInDevice(` ${email.toUpperCase()} `);
      expect(await secondDevice.readRows('todos')).toEqual(todos);
    });

    test('rejects a wrong password and an unknown address alike', async () => {
      const { email } = await signUpUser(server);
      const { status, data } = await signIn(email, 'not the password');
      expect(status).toBe(401);
      expect(await signIn('unknown@example.com')).toMatchObject({ status, data });
    });

    test('accepts a password in another Unicode normalization form', async () => {
      const email = 'normalized@example.com';
      await post(API_PATHS.signUp, { email, password: 'café crème brûlée'.normalize('NFC') });
      expect((await signIn(email, 'café crème brûlée'.normalize('NFD'))).status).toBe(200);
    });
  });

  describe('sessions', () => {
    test.each([
      ['POST', API_PATHS.signOut],
      ['POST', API_PATHS.changePassword],
      ['POST', API_PATHS.deleteAccount],
      ['POST', API_PATHS.push],
      ['GET', API_PATHS.pull],
    ])('%s %s needs a valid token', async (method, url) => {
      for (const token of [undefined, 'unknown']) {
        const response = await new ApiClient(server, token).http.request({ method, url });
        expect(response).toMatchObject({ status: 401, data: { error: { code: 'unauthorized' } } });
      }
    });

    test('sign-out revokes only its own token', async () => {
      const { client, email } = await signUpUser(server);
      const secondDevice = await signInDevice(email);
      expect((await client.http.post(API_PATHS.signOut)).status).toBe(204);
      expect((await client.pull()).status).toBe(401);
      expect((await secondDevice.pull()).status).toBe(200);
    });

    test('sign-out accepts an empty body that is labelled as JSON', async () => {
      const { token } = await signUpUser(server);
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      const response = await fetch(server.url + API_PATHS.signOut, { method: 'POST', headers });
      expect(response.status).toBe(204);
    });

    test('an idle token expires', async () => {
      const { client } = await signUpUser(server);
      nowMs += SESSION_IDLE_TIMEOUT_MS + 1;
      expect((await client.pull()).status).toBe(401);
    });

    test('using a token postpones its expiry', async () => {
      const { client } = await signUpUser(server);
      nowMs += SESSION_IDLE_TIMEOUT_MS;
      await client.pull();
      nowMs += SESSION_IDLE_TIMEOUT_MS;
      expect((await client.pull()).status).toBe(200);
    });
  });

  describe('changing the password', () => {
    const changePassword = (client, current_password = TEST_PASSWORD) =>
      client.http.post(API_PATHS.changePassword, { current_password, new_password: NEW_PASSWORD });

    test('replaces the old one', async () => {
      const { client, email } = await signUpUser(server);
      expect((await changePassword(client)).status).toBe(204);
      expect((await signIn(email)).status).toBe(401);
      expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
    });

    test('signs out only the other devices', async () => {
      const { client, email } = await signUpUser(server);
      const secondDevice = await signInDevice(email);
      await changePassword(client);
      expect((await client.pull()).status).toBe(200);
      expect((await secondDevice.pull()).status).toBe(401);
    });

    test('needs the current one', async () => {
      const { client, email } = await signUpUser(server);
      expect((await changePassword(client, 'not the password')).status).toBe(403);
      expect((await signIn(email)).status).toBe(200);
    });
  });

  describe('deleting the account', () => {
    test('ends its sessions and its sign-in', async () => {
      const { client, email, password } = await signUpUser(server);
      expect((await client.http.post(API_PATHS.deleteAccount, { password })).status).toBe(204);
      expect((await client.pull()).status).toBe(401);
      expect((await signIn(email)).status).toBe(401);
    });

    test('frees the address for a new, empty account', async () => {
      const { client, email, password } = await signUpUser(server);
      await client.pushRows({ todos: [buildTodo()] });
      await client.http.post(API_PATHS.deleteAccount, { password });
      const successor = await signUpUser(server, email);
      expect(await successor.client.readRows('todos')).toEqual([]);
    });

    test('rejects a wrong password with 403 and deletes nothing', async () => {
      const { client } = await signUpUser(server);
      await client.pushRows({ todos: [buildTodo()] });
      const response = await client.http.post(API_PATHS.deleteAccount, { password: 'wrong' });
      expect(response.status).toBe(403);
      expect(await client.readRows('todos')).toHaveLength(1);
    });
  });
});
