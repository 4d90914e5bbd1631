import { expect, test } from './support/fixtures';
import { getButton, getCheckbox } from './support/locators';
import { seedRoutines } from './support/routinePlan';
import { submitSignIn, submitSignUp } from './support/session';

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

test('resets a password with the mailed code', async ({ page, server, account }) => {
  const password = 'a brand new password';
  const findMail = () => server.mail.find(({ to }) => to === account.email);
  await page.goto('/sign-in');
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').waitFor();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
  await getButton(page, 'Send code').click();
  await expect.poll(findMail).toBeDefined();
  await page.getByRole('textbox', { name: 'Code' }).fill(findMail().text.match(/\d{8}/)[0]);
  await page.getByRole('textbox', { name: 'New password' }).fill(password);
  await getButton(page, 'Save new password').click();
  await submitSignIn(page, { email: account.email, password });

  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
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
