import { createMemoryStore } from './server/memoryStore';
import { seedTestLogin, TEST_LOGIN } from './testLogin';
import { buildServer } from '../server/buildServer';

test('the test login has a confirmed e-mail address', async () => {
  const store = createMemoryStore();
  const server = buildServer({ store, mailer: { send: async () => {} }, clock: Date.now });

  await seedTestLogin(server, store).finally(() => server.close());

  expect(await store.accounts.findAccount('email', TEST_LOGIN.email)).toMatchObject({
    isEmailConfirmed: true,
  });
});
