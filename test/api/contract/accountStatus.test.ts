import { randomUUID } from 'node:crypto';

import { API_PATHS } from '@domain/sync/protocol';

import { ApiClient, signUpUser } from '../../support/ApiClient';
import { SERVER_VARIANTS } from '../../support/serverVariants';

describe.each(SERVER_VARIANTS)('%s', (_name, startServer) => {
  let server, account, receipt;

  beforeAll(async () => {
    server = await startServer();
  });
  beforeEach(async () => {
    account = await signUpUser(server);
    receipt = (await account.client.http.get(API_PATHS.account)).data.sign_up_receipt;
  });
  afterAll(() => server.close());

  async function readStatus(sign_up_receipt) {
    const body = { user_id: account.user.id, sign_up_receipt };
    return (await new ApiClient(server).http.post(API_PATHS.accountStatus, body)).data
      .account_status;
  }

  const deleteAccount = () =>
    account.client.http.post(API_PATHS.deleteAccount, { password: account.password });

  test('an existing account is active', async () => {
    expect(await readStatus(receipt)).toBe('active');
  });

  test('the receipt proves a deletion', async () => {
    await deleteAccount();
    expect(await readStatus(receipt)).toBe('deleted');
  });

  test('a new account with the same e-mail address does not hide the deletion', async () => {
    await deleteAccount();
    await signUpUser(server, account.email);
    expect(await readStatus(receipt)).toBe('deleted');
  });

  test.each([
    ['no receipt', undefined],
    ['a malformed receipt', 'not a receipt\0'],
    ["another server's receipt", `${randomUUID()}.1`],
  ])('with %s a missing account is unknown', async (_, otherReceipt) => {
    await deleteAccount();
    expect(await readStatus(otherReceipt)).toBe('unknown');
  });
});
