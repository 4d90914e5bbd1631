import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/session';
import { buildTodo } from '../support/rows';

const DARK_PAGE_COLOR = 'rgb(6, 9, 19)';
const LIGHT_PAGE_COLOR = 'rgb(250, 245, 234)';

async function submitPasswordChange(page, currentPassword, newPassword) {
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'Current password' }).fill(currentPassword);
  await page.getByRole('textbox', { name: 'New password' }).fill(newPassword);
  await page.getByRole('button', { name: 'Save new password' }).click();
}

async function submitAccountDeletion(page, password) {
  await page.getByRole('button', { name: 'Delete account' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', { name: 'Password' }).fill(password);
  await dialog.getByRole('button', { name: 'Delete account' }).click();
}

async function signOut(page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test.describe('display', () => {
  test('keeps the chosen theme after a reload', async ({ page, openApp }) => {
    await openApp('/settings');
    await page.getByRole('radio', { name: 'Light' }).click();
    await expect(page.getByRole('main')).toHaveCSS('background-color', LIGHT_PAGE_COLOR);
    await page.reload();

    await expect(page.getByRole('main')).toHaveCSS('background-color', LIGHT_PAGE_COLOR);
  });

  test('applies the chosen theme to a tab that was hidden', async ({ page, openApp }) => {
    await openApp();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('radio', { name: 'Light' }).click();
    await page.getByRole('tab', { name: 'Today' }).click();

    await expect(page.getByRole('main')).toHaveCSS('background-color', LIGHT_PAGE_COLOR);
  });

  test('follows the system color scheme', async ({ page, openApp }) => {
    await openApp('/settings');
    await page.getByRole('radio', { name: 'System' }).click();

    await page.emulateMedia({ colorScheme: 'light' });
    await expect(page.getByRole('main')).toHaveCSS('background-color', LIGHT_PAGE_COLOR);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_PAGE_COLOR);
  });

  test('syncs the week start', async ({ page, account, openApp }) => {
    await openApp('/settings');
    await page.getByRole('radio', { name: 'Sunday' }).click();

    await expect
      .poll(() => account.client.readRows('users'))
      .toMatchObject([{ week_start: 'sun' }]);
  });
});

test.describe('account', () => {
  test('pulls remote changes with "Sync now"', async ({ page, account, openApp }) => {
    await openApp('/settings');
    await account.client.pushRows({ todos: [buildTodo()] });
    await page.getByRole('button', { name: 'Sync now' }).click();
    await expect(page.getByText('All synced')).toBeVisible();
    await page.getByRole('tab', { name: 'Info' }).click();

    await expect(page.getByRole('button', { name: 'To-dos 1' })).toBeVisible();
  });

  test('signs in with a changed password', async ({ page, account, openApp }) => {
    const password = 'a brand new sentence';
    await openApp('/settings');
    await submitPasswordChange(page, account.password, password);
    await signOut(page);
    await submitSignIn(page, { email: account.email, password });

    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  });

  test('rejects a password change with a wrong current password', async ({ page, openApp }) => {
    await openApp('/settings');
    await submitPasswordChange(page, 'not my password', 'a brand new sentence');

    await expect(
      page.getByRole('textbox', { name: 'Current password' }),
    ).toHaveAccessibleDescription(/password/);
  });

  test('warns about unsent changes before signing out', async ({ page, context, openApp }) => {
    await openApp('/settings');
    await page.getByRole('radio', { name: 'Sunday' }).waitFor();
    await context.setOffline(true);
    await page.getByRole('radio', { name: 'Sunday' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByRole('dialog')).toContainText('You would lose 1 unsent change');
  });

  test('deletes nothing for a wrong password', async ({ page, account, openApp }) => {
    await openApp('/settings');
    await submitAccountDeletion(page, 'not my password');

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('password');
    expect((await account.client.pull()).status).toBe(200);
  });

  test('deletes nothing while offline', async ({ page, context, account, openApp }) => {
    await openApp('/settings');
    await page.getByText(account.email).waitFor();
    await context.setOffline(true);
    await submitAccountDeletion(page, account.password);

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('offline');
    expect((await account.client.pull()).status).toBe(200);
  });

  test('confirms a deletion on the sign-in screen', async ({ page, account, openApp }) => {
    await openApp('/settings');
    await submitAccountDeletion(page, account.password);

    await expect(page).toHaveURL('/sign-in');
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  });
});

test('explains what is stored and sent', async ({ page, openApp }) => {
  await openApp('/settings');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await page.getByRole('button', { name: 'About Waylight' }).click();

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'What is stored',
    'What is sent',
    'When you delete your account',
  ]);
});
