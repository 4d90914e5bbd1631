import { randomUUID } from 'node:crypto';

import { deriveDeviceKey } from '@domain/accounts/deviceKey';
import { API_PATHS } from '@domain/sync/protocol';

import { DEFAULT_LIMITS } from '../../../server/limits';
import { ApiClient, signUpUser, TEST_PASSWORD } from '../../support/ApiClient';
import { readMailedCode } from '../../support/mail';
import { SERVER_VARIANTS } from '../../support/serverVariants';

const WINDOW_SECONDS = 600;
const PAIR_LIMIT = 2;
const ACCOUNT_LIMIT = 5;
const ADDRESS_LIMIT = 4;

const THROTTLED_PATHS = [
  API_PATHS.signIn,
  API_PATHS.requestReset,
  API_PATHS.confirmReset,
  API_PATHS.deleteAccount,
  API_PATHS.changePassword,
];

const WRONG_SECRETS = {
  password: 'not the password',
  current_password: 'not the password',
  new_password: 'a different password',
  code: '00000000',
};

const throttles = Object.fromEntries(
  Object.keys(DEFAULT_LIMITS.throttles).map((action) => [
    action,
    {
      pair: { points: PAIR_LIMIT, duration: WINDOW_SECONDS },
      account: { points: ACCOUNT_LIMIT, duration: WINDOW_SECONDS },
      address: { points: ADDRESS_LIMIT, duration: WINDOW_SECONDS },
    },
  ]),
);

let addressCount = 0;

/** An address from the documentation range, for the X-Forwarded-For header. */
function createAddress() {
  addressCount += 1;
  return `2001:db8:${addressCount}::1`;
}

/** The number of requests that `sendRequest` makes before one is throttled. */
async function countAllowedRequests(sendRequest) {
  for (let count = 0; count < 10; count += 1) {
    if ((await sendRequest()).status === 429) return count;
  }
  return Infinity;
}

test.each(Object.entries(DEFAULT_LIMITS.throttles))(
  'by default one address cannot exhaust the account limit of %s',
  (_action, { pair, account }) => {
    expect(account.points).toBeGreaterThan(pair.points * 2);
  },
);

describe.each(SERVER_VARIANTS)('%s', (_name, startServer) => {
  let server;

  beforeAll(async () => {
    server = await startServer({ trustedProxies: 'loopback', limits: { throttles } });
  });
  afterAll(() => server.close());

  function post(path, { email, token }, address, fields = {}) {
    const body = { ...WRONG_SECRETS, email, ...fields };
    const headers = { 'x-forwarded-for': address };
    return new ApiClient(server, token).http.post(path, body, { headers });
  }

  function signUp(address, email = `${randomUUID()}@example.com`) {
    return post(API_PATHS.signUp, { email }, address, { password: TEST_PASSWORD });
  }

  async function createAccount(address = createAddress()) {
    const { user, token } = (await signUp(address)).data;
    return { email: user.email, token, address, deviceKey: deriveDeviceKey(user.id) };
  }

  const signIn = (account, address) =>
    post(API_PATHS.signIn, account, address, { password: TEST_PASSWORD });

  const exhaustSignIn = (account, getAddress) =>
    countAllowedRequests(() => post(API_PATHS.signIn, account, getAddress()));

  describe.each(THROTTLED_PATHS)('%s', (path) => {
    test('limits one address on one account', async () => {
      const account = await createAccount();
      const address = createAddress();
      expect(await countAllowedRequests(() => post(path, account, address))).toBe(PAIR_LIMIT);
    });

    test('limits many addresses on one account', async () => {
      const account = await createAccount();
      const count = await countAllowedRequests(() => post(path, account, createAddress()));
      expect(count).toBe(ACCOUNT_LIMIT);
    });

    test('limits one address on many accounts', async () => {
      const address = createAddress();
      const sendRequest = async () => post(path, await createAccount(), address);
      expect(await countAllowedRequests(sendRequest)).toBe(ADDRESS_LIMIT);
    });
  });

  describe.each([API_PATHS.signIn, API_PATHS.requestReset, API_PATHS.confirmReset])(
    "%s, once another client has exhausted the owner's address",
    (path) => {
      let account;

      const countRequestsWithKey = (device_key) =>
        countAllowedRequests(() => post(path, account, account.address, { device_key }));

      beforeEach(async () => {
        account = await createAccount();
        await countRequestsWithKey(undefined);
      });

      test("gives the account's device key a limit of its own", async () => {
        expect(await countRequestsWithKey(account.deviceKey)).toBe(PAIR_LIMIT);
      });

      test("ignores another account's device key", async () => {
        expect(await countRequestsWithKey((await createAccount()).deviceKey)).toBe(0);
      });
    },
  );

  test('sign-up is limited by address', async () => {
    const address = createAddress();
    expect(await countAllowedRequests(() => signUp(address))).toBe(ADDRESS_LIMIT);
  });

  test('sign-up is limited by e-mail address', async () => {
    const count = await countAllowedRequests(() => signUp(createAddress(), 'taken@example.com'));
    expect(count).toBe(ACCOUNT_LIMIT);
  });

  test('a throttled response says when to retry, even for the right password', async () => {
    const account = await createAccount();
    await exhaustSignIn(account, () => account.address);
    const { data, headers } = await signIn(account, account.address);
    expect(data.error.message).toBe('Too many tries. Please try again in 10 minutes.');
    expect(Number(headers['retry-after'])).toBeCloseTo(WINDOW_SECONDS, -2);
  });

  test('concurrent attempts cannot exceed a limit', async () => {
    const account = await createAccount();
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => post(API_PATHS.signIn, account, account.address)),
    );
    expect(responses.filter(({ status }) => status !== 429)).toHaveLength(PAIR_LIMIT);
  });

  test("the owner's successful sign-ins are not counted", async () => {
    const account = await createAccount();
    expect(await countAllowedRequests(() => signIn(account, account.address))).toBe(Infinity);
  });

  test('one attacker cannot lock the owner out of a new address', async () => {
    const account = await createAccount();
    const attackerAddress = createAddress();
    await Promise.all(
      Array.from({ length: 12 }, () => post(API_PATHS.signIn, account, attackerAddress)),
    );
    expect((await signIn(account, createAddress())).status).toBe(200);
  });

  test('many attackers cannot lock the owner out of a known address', async () => {
    const account = await createAccount();
    await exhaustSignIn(account, createAddress);
    expect((await signIn(account, account.address)).status).toBe(200);
  });

  test('a password reset admits the owner from an address that was throttled', async () => {
    const account = await createAccount();
    await post(API_PATHS.confirmEmail, account, account.address, {
      code: readMailedCode(server, account.email),
    });
    const address = createAddress();
    await exhaustSignIn(account, () => address);
    await exhaustSignIn(account, createAddress);
    await post(API_PATHS.requestReset, account, address);
    const code = readMailedCode(server, account.email);
    await post(API_PATHS.confirmReset, account, address, { code, password: TEST_PASSWORD });
    expect((await signIn(account, address)).status).toBe(200);
  });

  test('addresses that a client prepends to X-Forwarded-For are ignored', async () => {
    const account = await createAccount();
    const count = await exhaustSignIn(account, () => `${createAddress()}, 203.0.113.7`);
    expect(count).toBe(PAIR_LIMIT);
  });

  test('X-Forwarded-For is ignored unless a proxy is trusted', async () => {
    const directServer = await startServer({ limits: { throttles } });
    try {
      const { client, email } = await signUpUser(directServer);
      const count = await countAllowedRequests(() => {
        const headers = { 'x-forwarded-for': createAddress() };
        return client.http.post(API_PATHS.signIn, { ...WRONG_SECRETS, email }, { headers });
      });
      expect(count).toBe(PAIR_LIMIT);
    } finally {
      await directServer.close();
    }
  });
});
