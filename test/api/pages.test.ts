import { PAGE_PATHS, PRIVACY_SECTIONS } from '@domain/accounts/privacyPolicy';

import { DEFAULT_LIMITS } from '../../server/limits';
import { ApiClient, signUpUser } from '../support/ApiClient';
import { startTestServer } from '../support/server';

let server, http;

beforeAll(async () => {
  server = await startTestServer({ operator: { name: '<b>R&D</b>', email: 'a?b"@example.com' } });
  ({ http } = new ApiClient(server));
});
afterAll(() => server.close());

function submitDeletionForm(fields) {
  return http.post(PAGE_PATHS.deleteAccount, new URLSearchParams(fields));
}

test('the privacy page has every fact that About shows', async () => {
  const { data } = await http.get(PAGE_PATHS.privacy);
  for (const { text } of PRIVACY_SECTIONS.flatMap(({ facts }) => facts))
    expect(data).toContain(text);
});

test.each(Object.values(PAGE_PATHS))("%s shows the operator's contact as text", async (path) => {
  const { data } = await http.get(path);
  expect(data).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;');
  expect(data).toContain('href="mailto:a%3Fb%22@example.com"');
});

describe('the deletion form', () => {
  test('deletes the account', async () => {
    const { email, password } = await signUpUser(server);
    await submitDeletionForm({ email: ` ${email.toUpperCase()}`, password });
    expect(await server.store.accounts.findAccount('email', email)).toBeUndefined();
  });

  test('keeps the account after a wrong password', async () => {
    const { client, email } = await signUpUser(server);
    const { data } = await submitDeletionForm({ email, password: 'not the password' });
    expect(data).toContain('That e-mail and password do not match.');
    expect((await client.pull()).status).toBe(200);
  });

  test('has the throttle of sign-in', async () => {
    const { email, password } = await signUpUser(server);
    for (let count = 0; count < DEFAULT_LIMITS.throttles.signIn.pair.points; count += 1) {
      await submitDeletionForm({ email, password: 'not the password' });
    }
    expect((await submitDeletionForm({ email, password })).status).toBe(429);
  });

  test('returns the typed address as text', async () => {
    const { data } = await submitDeletionForm({ email: '"><b>', password: 'x' });
    expect(data).toContain('value="&quot;&gt;&lt;b&gt;"');
  });
});
