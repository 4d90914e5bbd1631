import { randomUUID } from 'node:crypto';

import { MS_PER_DAY, MS_PER_MINUTE } from '@domain/dates/units';
import { API_PATHS } from '@domain/sync/protocol';

import { ApiClient, signUpUser } from '../../support/ApiClient';
import { getWrongCode, readMailedCode } from '../../support/mail';
import { SERVER_VARIANTS } from '../../support/serverVariants';

const NEW_PASSWORD = 'a different password';

describe.each(SERVER_VARIANTS)('%s', (_name, startServer) => {
  let server, account, newEmail;
  let nowMs = Date.now();

  beforeAll(async () => {
    server = await startServer({ clock: () => nowMs });
  });
  beforeEach(async () => {
    account = await signUpUser(server);
    newEmail = `${randomUUID()}@example.com`;
  });
  afterAll(() => server.close());

  const post = (path, body) => account.client.http.post(path, body);
  const readDetails = async () => (await account.client.http.get(API_PATHS.account)).data;
  const listMail = (email) => server.mail.filter(({ to }) => to === email);
  const signIn = (email) => post(API_PATHS.signIn, { email, password: account.password });

  const confirmEmail = (code = readMailedCode(server, account.email)) =>
    post(API_PATHS.confirmEmail, { code });

  const requestChange = (fields) =>
    post(API_PATHS.requestEmailChange, { email: newEmail, password: account.password, ...fields });

  const confirmChange = (code = readMailedCode(server, newEmail)) =>
    post(API_PATHS.confirmEmailChange, { code });

  async function changeEmail() {
    await requestChange();
    return confirmChange();
  }

  test.each([
    API_PATHS.requestEmailConfirmation,
    API_PATHS.confirmEmail,
    API_PATHS.requestEmailChange,
    API_PATHS.confirmEmailChange,
  ])('%s requires a token', async (path) => {
    expect((await new ApiClient(server).http.post(path, {})).status).toBe(401);
  });

  describe('confirming the address', () => {
    test('a new account syncs while unconfirmed', async () => {
      expect(await readDetails()).toMatchObject({ email: account.email, email_confirmed: false });
      expect((await account.client.pull()).status).toBe(200);
    });

    test('the code mailed at sign-up confirms it', async () => {
      await confirmEmail();
      expect((await readDetails()).email_confirmed).toBe(true);
    });

    test.each([
      [6, 200],
      [7, 400],
    ])('after %i days the code gets status %i', async (days, expectedStatus) => {
      nowMs += days * MS_PER_DAY;
      expect((await confirmEmail()).status).toBe(expectedStatus);
    });

    test.each([
      [4, 200],
      [5, 400],
    ])('after %i wrong attempts the code gets status %i', async (length, expectedStatus) => {
      const wrongCode = getWrongCode(readMailedCode(server, account.email));
      await Promise.all(Array.from({ length }, () => confirmEmail(wrongCode)));
      expect((await confirmEmail()).status).toBe(expectedStatus);
    });

    test('a retry with the redeemed code succeeds', async () => {
      await confirmEmail();
      expect((await confirmEmail()).data.email_confirmed).toBe(true);
    });

    test('a requested code replaces the previous one', async () => {
      const previousCode = readMailedCode(server, account.email);
      await post(API_PATHS.requestEmailConfirmation);
      expect((await confirmEmail(previousCode)).status).toBe(400);
      expect((await confirmEmail()).status).toBe(200);
    });

    test('the fifth request for a code in an hour is throttled', async () => {
      for (let count = 0; count < 4; count += 1) await post(API_PATHS.requestEmailConfirmation);
      expect((await post(API_PATHS.requestEmailConfirmation)).status).toBe(429);
    });

    test('the code cannot reset the password', async () => {
      const { email } = account;
      const body = { email, code: readMailedCode(server, email), password: NEW_PASSWORD };
      expect((await post(API_PATHS.confirmReset, body)).status).toBe(400);
    });
  });

  describe('changing the address', () => {
    test('the new address is confirmed', async () => {
      expect((await changeEmail()).data).toMatchObject({ email: newEmail, email_confirmed: true });
    });

    test('a retry with the redeemed code succeeds', async () => {
      await changeEmail();
      expect((await confirmChange()).data.email).toBe(newEmail);
    });

    test('a redeemed code cannot revert a later change', async () => {
      await changeEmail();
      const code = readMailedCode(server, newEmail);
      newEmail = `${randomUUID()}@example.com`;
      await changeEmail();
      expect((await confirmChange(code)).status).toBe(400);
    });

    test("the old address's redeemed code cannot revert the change", async () => {
      const code = readMailedCode(server, account.email);
      await confirmEmail(code);
      await changeEmail();
      expect((await confirmEmail(code)).status).toBe(400);
    });

    test('only the new address signs in', async () => {
      await changeEmail();
      expect((await signIn(account.email)).status).toBe(401);
      expect((await signIn(newEmail)).data.user).toMatchObject({ id: account.user.id });
    });

    test('other devices pull the new address', async () => {
      const { cursor } = await account.client.pullAll();
      await changeEmail();
      expect((await account.client.pullAll(cursor)).changes).toMatchObject([
        { table: 'users', payload: { email: newEmail } },
      ]);
    });

    test('nothing changes before the code is entered', async () => {
      await requestChange();
      expect((await readDetails()).email).toBe(account.email);
    });

    test('a wrong password sends no code', async () => {
      expect((await requestChange({ password: 'not the password' })).status).toBe(403);
      expect(listMail(newEmail)).toEqual([]);
    });

    test('the present address is refused under its field', async () => {
      const { data } = await requestChange({ email: account.email });
      expect(data.error.fields).toEqual({ email: 'That is already your e-mail address.' });
    });

    test("another account's address is refused", async () => {
      await signUpUser(server, newEmail);
      expect((await requestChange()).data.error.code).toBe('email_taken');
    });

    test('an address that was taken after the request is refused', async () => {
      await requestChange();
      const code = readMailedCode(server, newEmail);
      await signUpUser(server, newEmail);
      expect((await confirmChange(code)).data.error.code).toBe('email_taken');
    });

    test("the old address's code does not confirm the new one", async () => {
      await requestChange();
      expect((await confirmChange(readMailedCode(server, account.email))).status).toBe(400);
    });

    test('the code expires after 15 minutes', async () => {
      await requestChange();
      nowMs += 15 * MS_PER_MINUTE;
      expect((await confirmChange()).status).toBe(400);
    });

    test('a password change revokes the code', async () => {
      await requestChange();
      await post(API_PATHS.changePassword, {
        current_password: account.password,
        new_password: NEW_PASSWORD,
      });
      expect((await confirmChange()).status).toBe(400);
    });

    test('a reset code sent to the old address stops working', async () => {
      await post(API_PATHS.requestReset, { email: account.email });
      const code = readMailedCode(server, account.email);
      await changeEmail();
      const body = { email: newEmail, code, password: NEW_PASSWORD };
      expect((await post(API_PATHS.confirmReset, body)).status).toBe(400);
    });

    test('a confirmed old address is told', async () => {
      await confirmEmail();
      await changeEmail();
      expect(listMail(account.email).at(-1).text).toContain(newEmail);
    });

    test('an unconfirmed old address is not told', async () => {
      const earlierMail = listMail(account.email);
      await changeEmail();
      expect(listMail(account.email)).toEqual(earlierMail);
    });
  });
});
