import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@domain/dates/units';
import { API_PATHS } from '@domain/sync/protocol';

import { ApiClient, TEST_PASSWORD } from '../../support/ApiClient';
import { getWrongCode, readMailedCode } from '../../support/mail';
import { SERVER_VARIANTS } from '../../support/serverVariants';

// Addresses from the documentation range, for the X-Forwarded-For header.
const SIGN_UP_ADDRESS = '203.0.113.1';
const NEW_ADDRESS = '203.0.113.2';
const SECOND_NEW_ADDRESS = '203.0.113.3';
const FOREIGN_ADDRESS = '203.0.113.100';

const NEW_PASSWORD = 'a different password';

describe.each(SERVER_VARIANTS)('%s', (_name, startServer) => {
  let server, email, token;
  let nowMs = Date.now();

  beforeAll(async () => {
    server = await startServer({ trustedProxies: 'loopback', clock: () => nowMs });
  });
  beforeEach(async () => {
    email = `${randomUUID()}@example.com`;
    ({ token } = (await post(API_PATHS.signUp, SIGN_UP_ADDRESS)).data);
  });
  afterAll(() => server.close());

  function post(path, address, fields = {}) {
    const body = { email, password: TEST_PASSWORD, ...fields };
    const headers = { 'x-forwarded-for': address };
    return new ApiClient(server, token).http.post(path, body, { headers });
  }

  async function requestCode(address, requester_id) {
    await post(API_PATHS.requestReset, address, { requester_id });
    return readMailedCode(server, email);
  }

  const confirmReset = (address, code, requester_id) =>
    post(API_PATHS.confirmReset, address, { code, password: NEW_PASSWORD, requester_id });

  const resetPassword = async (address) => confirmReset(address, await requestCode(address));

  const sendWrongCodes = (addresses, code) =>
    Promise.all(addresses.map((address) => confirmReset(address, getWrongCode(code))));

  const syncFrom = (address) => post(API_PATHS.push, address, { ops: [] });

  describe('with an unconfirmed e-mail address', () => {
    test('a reset from an unused network address is refused with advice', async () => {
      expect(await resetPassword(FOREIGN_ADDRESS)).toMatchObject({
        status: 403,
        data: { error: { code: 'reset_refused', message: expect.stringContaining('Settings') } },
      });
    });

    test('a refused reset keeps the password and the sessions', async () => {
      await resetPassword(FOREIGN_ADDRESS);
      expect((await post(API_PATHS.signIn, SIGN_UP_ADDRESS)).status).toBe(200);
      expect((await syncFrom(SIGN_UP_ADDRESS)).status).toBe(200);
    });

    test('a wrong code does not reveal the refusal', async () => {
      const [response] = await sendWrongCodes(
        [FOREIGN_ADDRESS],
        await requestCode(FOREIGN_ADDRESS),
      );
      expect(response.data.error.code).toBe('invalid_code');
    });

    test('a refused code still works from the address of the sign-up', async () => {
      await resetPassword(NEW_ADDRESS);
      expect((await confirmReset(SIGN_UP_ADDRESS, readMailedCode(server, email))).status).toBe(204);
    });

    test('a reset is allowed from an address that only synced', async () => {
      await syncFrom(SIGN_UP_ADDRESS);
      await syncFrom(NEW_ADDRESS);
      await post(API_PATHS.signOut, SIGN_UP_ADDRESS);
      expect((await resetPassword(NEW_ADDRESS)).status).toBe(204);
    });

    test('failed sign-ups and sign-ins do not make an address used', async () => {
      await post(API_PATHS.signUp, FOREIGN_ADDRESS);
      await post(API_PATHS.signIn, FOREIGN_ADDRESS, { password: NEW_PASSWORD });
      expect((await resetPassword(FOREIGN_ADDRESS)).status).toBe(403);
    });

    test.each([
      [13, 403],
      [14, 204],
    ])('%i days after the last use a reset gets status %i', async (days, expectedStatus) => {
      nowMs += 20 * MS_PER_DAY;
      await post(API_PATHS.signOut, SIGN_UP_ADDRESS);
      nowMs += days * MS_PER_DAY;
      expect((await resetPassword(FOREIGN_ADDRESS)).status).toBe(expectedStatus);
    });

    test('a completed reset confirms it', async () => {
      await resetPassword(SIGN_UP_ADDRESS);
      const { data } = await post(API_PATHS.signIn, SIGN_UP_ADDRESS, { password: NEW_PASSWORD });
      expect(data.account.email_confirmed).toBe(true);
    });
  });

  describe('with a confirmed e-mail address', () => {
    const foreignAddresses = [1, 2, 3, 4, 5, 6].map((index) => `198.51.100.${index}`);

    beforeEach(() =>
      post(API_PATHS.confirmEmail, SIGN_UP_ADDRESS, { code: readMailedCode(server, email) }),
    );

    test('a reset is allowed from any network address', async () => {
      expect((await resetPassword(NEW_ADDRESS)).status).toBe(204);
    });

    test.each([
      ['the requesting address', NEW_ADDRESS],
      ['a known address', SIGN_UP_ADDRESS],
      ['another new address', SECOND_NEW_ADDRESS],
    ])(
      'after five wrong codes from one foreign address, the code works from %s',
      async (_, address) => {
        const code = await requestCode(NEW_ADDRESS);
        await sendWrongCodes(Array(5).fill(FOREIGN_ADDRESS), code);
        expect((await confirmReset(address, code)).status).toBe(204);
      },
    );

    test('many foreign addresses leave the requester two attempts', async () => {
      const code = await requestCode(NEW_ADDRESS);
      await sendWrongCodes([...foreignAddresses, NEW_ADDRESS], code);
      expect((await confirmReset(NEW_ADDRESS, code)).status).toBe(204);
    });

    test('all addresses together get five attempts', async () => {
      const code = await requestCode(NEW_ADDRESS);
      await sendWrongCodes([...foreignAddresses.slice(0, 3), NEW_ADDRESS, NEW_ADDRESS], code);
      expect((await confirmReset(NEW_ADDRESS, code)).status).toBe(400);
    });

    test("a foreign address's request does not replace the owner's code", async () => {
      const code = await requestCode(NEW_ADDRESS);
      await sendWrongCodes(Array(5).fill(FOREIGN_ADDRESS), await requestCode(FOREIGN_ADDRESS));
      expect((await confirmReset(NEW_ADDRESS, code)).status).toBe(204);
    });

    describe('and a requester id', () => {
      const requesterId = randomUUID();

      test("wrong codes from the requester's own address do not use up the code", async () => {
        const code = await requestCode(SIGN_UP_ADDRESS, requesterId);
        await sendWrongCodes([...Array(5).fill(SIGN_UP_ADDRESS), ...foreignAddresses], code);
        expect((await confirmReset(SIGN_UP_ADDRESS, code, requesterId)).status).toBe(204);
      });

      test('another client at the same address does not replace the code', async () => {
        const code = await requestCode(SIGN_UP_ADDRESS, requesterId);
        await requestCode(SIGN_UP_ADDRESS, randomUUID());
        expect((await confirmReset(SIGN_UP_ADDRESS, code, requesterId)).status).toBe(204);
      });

      test('the requester keeps its attempts at another address', async () => {
        const code = await requestCode(NEW_ADDRESS, requesterId);
        await sendWrongCodes(foreignAddresses, code);
        expect((await confirmReset(SECOND_NEW_ADDRESS, code, requesterId)).status).toBe(204);
      });

      test('the requester and all other clients together get five attempts', async () => {
        const code = await requestCode(NEW_ADDRESS, requesterId);
        await sendWrongCodes(foreignAddresses, code);
        await confirmReset(NEW_ADDRESS, getWrongCode(code), requesterId);
        await confirmReset(NEW_ADDRESS, getWrongCode(code), requesterId);
        expect((await confirmReset(NEW_ADDRESS, code, requesterId)).status).toBe(400);
      });

      test('an attempt is compared with one code only', async () => {
        await requestCode(NEW_ADDRESS, requesterId);
        const otherCode = await requestCode(NEW_ADDRESS, randomUUID());
        expect((await confirmReset(NEW_ADDRESS, otherCode, requesterId)).status).toBe(400);
      });
    });

    test('a completed reset revokes the codes of other requesters', async () => {
      const otherCode = await requestCode(SECOND_NEW_ADDRESS);
      await resetPassword(NEW_ADDRESS);
      expect((await confirmReset(SECOND_NEW_ADDRESS, otherCode)).status).toBe(400);
    });
  });
});
