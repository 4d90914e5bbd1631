import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE } from '@domain/dates/units';
import { API_PATHS } from '@domain/sync/protocol';

import { ApiClient, signUpUser } from '../../support/ApiClient';
import { getWrongCode, readMailedCode } from '../../support/mail';
import { SERVER_VARIANTS } from '../../support/serverVariants';

const NEW_PASSWORD = 'a different password';

describe.each(SERVER_VARIANTS)('%s', (_name, startServer) => {
  let server;
  let account;
  let nowMs = Date.now();

  beforeAll(async () => {
    server = await startServer({ clock: () => nowMs });
  });
  beforeEach(async () => {
    account = await signUpUser(server);
  });
  afterAll(() => server.close());

  const post = (path, body = {}) =>
    new ApiClient(server).http.post(path, { email: account.email, ...body });

  async function requestCode() {
    await post(API_PATHS.requestReset);
    return readMailedCode(server, account.email);
  }

  async function confirmCode(code, password = NEW_PASSWORD) {
    return (await post(API_PATHS.confirmReset, { code, password })).status;
  }

  test('the mailed code replaces the password', async () => {
    expect(await confirmCode(await requestCode())).toBe(204);
    expect((await post(API_PATHS.signIn, { password: account.password })).status).toBe(401);
    expect((await post(API_PATHS.signIn, { password: NEW_PASSWORD })).status).toBe(200);
  });

  test('a reset revokes every token', async () => {
    await confirmCode(await requestCode());
    expect((await account.client.pull()).status).toBe(401);
  });

  test('an unknown address gets the same response and no mail', async () => {
    const email = 'unknown@example.com';
    const { data } = await post(API_PATHS.requestReset);
    expect(await post(API_PATHS.requestReset, { email })).toMatchObject({ status: 202, data });
    expect(server.mail.map(({ to }) => to)).not.toContain(email);
  });

  test('a code works once, also for concurrent requests', async () => {
    const code = await requestCode();
    const statuses = await Promise.all([1, 2, 3].map(() => confirmCode(code)));
    expect(statuses.sort()).toEqual([204, 400, 400]);
  });

  test.each([
    [14, 204],
    [15, 400],
  ])('after %i minutes the code gets status %i', async (minutes, expectedStatus) => {
    const code = await requestCode();
    nowMs += minutes * MS_PER_MINUTE;
    expect(await confirmCode(code)).toBe(expectedStatus);
  });

  test.each([
    [4, 204],
    [5, 400],
  ])('after %i wrong attempts the code gets status %i', async (length, expectedStatus) => {
    const code = await requestCode();
    await Promise.all(Array.from({ length }, () => confirmCode(getWrongCode(code))));
    expect(await confirmCode(code)).toBe(expectedStatus);
  });

  test('a new code replaces the previous one', async () => {
    const previousCode = await requestCode();
    await requestCode();
    expect(await confirmCode(previousCode)).toBe(400);
  });

  test('a code does not work for another account', async () => {
    const code = await requestCode();
    account = await signUpUser(server);
    await requestCode();
    expect(await confirmCode(code)).toBe(400);
  });

  test('a password that is too short does not use up the code', async () => {
    const code = await requestCode();
    expect(await confirmCode(code, 'short')).toBe(400);
    expect(await confirmCode(code)).toBe(204);
  });

  describe('a code that a client with a requester id has redeemed', () => {
    let confirmation;

    const repeatConfirmation = async (fields) =>
      (await post(API_PATHS.confirmReset, { ...confirmation, ...fields })).status;

    beforeEach(async () => {
      const code = await requestCode();
      confirmation = { code, password: NEW_PASSWORD, requester_id: randomUUID() };
      await post(API_PATHS.confirmReset, confirmation);
    });

    test("sets the password of that client's retry", async () => {
      const password = 'a third password';
      expect(await repeatConfirmation({ password })).toBe(204);
      expect((await post(API_PATHS.signIn, { password })).status).toBe(200);
    });

    test.each([
      ['another id', randomUUID()],
      ['no id', undefined],
    ])('is refused to a client with %s', async (_, requester_id) => {
      expect(await repeatConfirmation({ requester_id })).toBe(400);
    });

    test('keeps its expiry through a retry', async () => {
      nowMs += 10 * MS_PER_MINUTE;
      await repeatConfirmation();
      nowMs += 5 * MS_PER_MINUTE;
      expect(await repeatConfirmation()).toBe(400);
    });

    test('is revoked by a password change', async () => {
      const { token } = (await post(API_PATHS.signIn, { password: NEW_PASSWORD })).data;
      const change = { current_password: NEW_PASSWORD, new_password: account.password };
      await new ApiClient(server, token).http.post(API_PATHS.changePassword, change);
      expect(await repeatConfirmation()).toBe(400);
    });
  });
});
