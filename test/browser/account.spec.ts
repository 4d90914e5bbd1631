import { API_PATHS } from '@domain/sync/protocol';

import { expect, test } from './support/fixtures';
import { getButton, getCheckbox } from './support/locators';
import { seedRoutines } from './support/routinePlan';
import { submitSignIn, submitSignUp } from './support/session';
import { ApiClient } from '../support/ApiClient';
import { getWrongCode, readMailedCode } from '../support/mail';

const NEW_PASSWORD = 'a brand new password';

async function submitReset(page, code) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await getButton(page, 'Save new password').click();
}

/** The server handles the next request to `path`, and its response never arrives. */
function dropNextResponse(page, server, path) {
  async function dropResponse(route) {
    const request = route.request();
    const token = request.headers().authorization?.replace('Bearer ', '');
    await new ApiClient(server, token).http.post(path, request.postDataJSON());
    await route.abort();
  }
  return page.route(`**${path}`, dropResponse, { times: 1 });
}

async function retryAfterFailure(page, buttonName) {
  await page.getByText(/We can’t reach Waylight/).waitFor();
  await getButton(page, buttonName).click();
}

test('shows each sign-up error under its field', async ({ page }) => {
  await page.goto('/sign-up');
  await submitSignUp(page, { email: 'not an address', password: 'too short' });

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveAccessibleDescription(
    /Enter an e-mail address/,
  );
  await expect(page.getByRole('textbox', { name: 'Password' })).toHaveAccessibleDescription(
    'Use at least 10 characters.',
  );
});

test('refuses a second account for one address', async ({ page, account }) => {
  await page.goto('/sign-up');
  await submitSignUp(page, account);

  await expect(page.getByRole('alert')).toContainText(/already/);
});

test('ignores case and surrounding spaces in the address', async ({ page, account }) => {
  await page.goto('/plan');
  await submitSignIn(page, { ...account, email: ` ${account.email.toUpperCase()} ` });

  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
});

test('reveals the password on request', async ({ page }) => {
  await page.goto('/sign-in');
  const passwordInput = page.getByRole('textbox', { name: 'Password' });
  await expect(passwordInput).toHaveAttribute('type', 'password');
  await getButton(page, 'Show password').click();

  await expect(passwordInput).not.toHaveAttribute('type', 'password');
});

test('carries the address from sign-in to the reset', async ({ page }) => {
  const email = 'ada+plans@example.com';
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').waitFor();

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(email);
});

test('returns from a reset to a sign-in without the failed attempt', async ({
  page,
  server,
  account,
}) => {
  await page.goto('/sign-in');
  await submitSignIn(page, { ...account, password: 'not the password' });
  await page.getByRole('alert').waitFor();
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getButton(page, 'Save new password').waitFor();
  await submitReset(page, readMailedCode(server, account.email));

  await expect(page.getByText('Password changed.')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(account.email);
  await expect(page.getByRole('textbox', { name: 'Password' })).toHaveValue('');
});

test('resets a password with a code that was requested before a restart', async ({
  page,
  server,
  account,
}) => {
  const { client, email } = account;
  await client.http.post(API_PATHS.requestReset, { email });
  await page.goto('/reset-password');
  await getButton(page, 'I have a code').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await submitReset(page, readMailedCode(server, email));
  await submitSignIn(page, { email, password: NEW_PASSWORD });

  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
});

test('accepts its code after a restart and five wrong codes from the same network', async ({
  page,
  server,
  account,
}) => {
  const { client, email } = account;
  await page.goto(`/reset-password?email=${email}`);
  await getButton(page, 'Send code').click();
  await getButton(page, 'Save new password').waitFor();
  const code = readMailedCode(server, email);
  const wrongConfirmation = { email, code: getWrongCode(code), password: NEW_PASSWORD };
  for (let attempt = 0; attempt < 5; attempt++) {
    await client.http.post(API_PATHS.confirmReset, wrongConfirmation);
  }

  await page.reload();
  await getButton(page, 'I have a code').click();
  await submitReset(page, code);

  await expect(page.getByText('Password changed.')).toBeVisible();
});

test('resets a password after a stranger on the same network has exhausted the requests', async ({
  page,
  server,
  account,
  openApp,
}) => {
  const { client, email } = account;
  await openApp('/settings');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  const requestCode = async () =>
    (await client.http.post(API_PATHS.requestReset, { email })).status;
  await expect.poll(requestCode, { intervals: [0] }).toBe(429);

  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getButton(page, 'Save new password').waitFor();
  await submitReset(page, readMailedCode(server, email));

  await expect(page.getByText('Password changed.')).toBeVisible();
});

test.describe('a retry after a lost response', () => {
  test('completes a password reset', async ({ page, server, account }) => {
    await page.goto(`/reset-password?email=${account.email}`);
    await getButton(page, 'Send code').click();
    await getButton(page, 'Save new password').waitFor();
    await dropNextResponse(page, server, API_PATHS.confirmReset);
    await submitReset(page, readMailedCode(server, account.email));

    await retryAfterFailure(page, 'Save new password');

    await expect(page.getByText('Password changed.')).toBeVisible();
  });

  test('completes a sign-up', async ({ page, server, account }) => {
    await page.goto('/sign-up');
    await dropNextResponse(page, server, API_PATHS.signUp);
    await submitSignUp(page, { ...account, email: `new.${account.email}` });

    await retryAfterFailure(page, /^Create/);

    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  });

  test('completes a password change', async ({ page, server, account, openApp }) => {
    await openApp('/change-password');
    await page.getByRole('textbox', { name: 'Current password' }).fill(account.password);
    await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
    await dropNextResponse(page, server, API_PATHS.changePassword);
    await getButton(page, 'Save new password').click();

    await retryAfterFailure(page, 'Save new password');

    await expect(page.getByText(/^Password changed/)).toBeVisible();
  });
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('opens without a network while signed in', async ({ page, context, account, openApp }) => {
    await seedRoutines(account, [{}]);
    await openApp();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);
    await page.reload();

    await expect(getCheckbox(page, 'Easy run')).toBeVisible();
  });
});
