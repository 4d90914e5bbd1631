import { readFile } from 'node:fs/promises';

import { API_PATHS } from '@domain/sync/protocol';

import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { getButton, getCheckbox } from './support/locators';
import { seedRoutines } from './support/routinePlan';
import { submitSignIn, submitSignUp, waitUntilSynced } from './support/session';
import { signUpUser } from '../support/ApiClient';
import { buildDelete } from '../support/ops';
import { buildTodo } from '../support/rows';

const todo = buildTodo({ title: 'Private errand', due_date: TODAY });

const getTitleField = (page) => page.getByRole('textbox', { name: 'Title' });

/** Reconnecting prompts the sync that finds the session gone. */
async function syncUntilSignedOut(page) {
  await page.context().setOffline(true);
  await page.getByText(/You’re offline/).waitFor({ state: 'attached' });
  await page.context().setOffline(false);
  await getButton(page, 'Sign in').waitFor();
}

/** A password change on another device revokes this device's token. */
async function forceSignOut(page, { client, password }) {
  await client.http.post(API_PATHS.changePassword, {
    current_password: password,
    new_password: password,
  });
  await syncUntilSignedOut(page);
}

/** Leaves the state of a database that was restored to a time before the sign-up. */
async function loseAccount(page, server, { user }) {
  await server.database.query('DELETE FROM sign_up_counters');
  await server.database.query('DELETE FROM accounts WHERE id = $1', [user.id]);
  await syncUntilSignedOut(page);
}

async function signInReplacingAccount(page, account) {
  await submitSignIn(page, account);
  await getButton(page, 'Replace').click();
  await waitUntilSynced(page);
}

async function goToDraft(page) {
  await getButton(page, 'Show').click();
  await getButton(page, 'Go there').click();
}

async function saveBackup(page, scope = page) {
  const download = page.waitForEvent('download');
  await getButton(scope, 'Save a backup').click();
  return (await download).path();
}

test.describe('a forced sign-out', () => {
  test("keeps an editor's text for its owner across a restart", async ({
    page,
    account,
    openApp,
  }) => {
    await account.client.pushRows({ todos: [todo] });
    await openApp(`/todos/${todo.id}`);
    await getTitleField(page).fill('Half a thought');
    await forceSignOut(page, account);
    await submitSignIn(page, account);
    await waitUntilSynced(page);
    await page.reload();

    await goToDraft(page);
    await getButton(page, 'Save to-do').click();

    await expect
      .poll(() => account.client.readRows('todos'))
      .toMatchObject([{ title: 'Half a thought' }]);
  });

  test("keeps a sheet's text for its owner", async ({ page, account, openApp }) => {
    await openApp('/plan');
    await getButton(page, 'Write your first vision').click();
    await getTitleField(page).fill('A quieter mind');
    await forceSignOut(page, account);
    await submitSignIn(page, account);

    await page.getByRole('tab', { name: 'Plan' }).click();
    await getButton(page, 'Write your first vision').click();

    await expect(getTitleField(page)).toHaveValue('A quieter mind');
  });

  for (const [path, fieldName] of [
    ['/todos', 'New to-do'],
    ['/week-in-review', 'A line for today’s diary'],
  ]) {
    test(`keeps the text typed on ${path}`, async ({ page, account, openApp }) => {
      const field = page.getByRole('textbox', { name: fieldName });
      await openApp(path);
      await field.fill('Half a thought');
      await forceSignOut(page, account);
      await submitSignIn(page, account);

      await goToDraft(page);

      await expect(field).toHaveValue('Half a thought');
    });
  }

  for (const [menuItem, fieldName] of [
    ['To-do', 'New to-do'],
    ['Event', 'New event'],
    ['Diary line', 'Diary line'],
  ]) {
    test(`keeps the text of Today's ${menuItem} sheet`, async ({ page, account, openApp }) => {
      const field = page.getByRole('textbox', { name: fieldName });
      async function openSheet() {
        await getButton(page, 'Add to your day').click();
        await getButton(page, menuItem).click();
      }
      await account.client.pushRows({ todos: [todo] });
      await openApp();
      await openSheet();
      await field.fill('Half a thought');
      await forceSignOut(page, account);
      await submitSignIn(page, account);

      await goToDraft(page);
      await openSheet();

      await expect(field).toHaveValue('Half a thought');
    });
  }

  test("returns a routine's note only to its own day", async ({ page, account, openApp }) => {
    const noteField = page.getByRole('textbox', { name: 'Note' });
    const { routines } = await seedRoutines(account, [{}]);
    await openApp(`/routines/${routines[0].id}`);
    await getButton(page, /^Tuesday 5 January/).click();
    await noteField.fill('Hot day');
    await forceSignOut(page, account);
    await submitSignIn(page, account);
    await goToDraft(page);

    await getButton(page, /^Monday 4 January/).click();
    await expect(noteField).toHaveValue('');
    await getButton(page.getByRole('dialog'), 'Close').click();
    await getButton(page, /^Tuesday 5 January/).click();
    await expect(noteField).toHaveValue('Hot day');
  });

  test('shows the draft of a deleted row until it is dismissed', async ({
    page,
    account,
    openApp,
  }) => {
    await account.client.pushRows({ todos: [todo] });
    await openApp(`/todos/${todo.id}`);
    await getTitleField(page).fill('Half a thought');
    await forceSignOut(page, account);
    await account.client.push([buildDelete('todos', todo, 1)]);
    await submitSignIn(page, account);
    await getButton(page, 'Show').click();
    await expect(page.getByText('Half a thought')).toBeVisible();

    await getButton(page, 'Dismiss').click();
    await getButton(page.getByRole('dialog'), 'Dismiss').click();

    await expect(page.getByText('Half a thought')).toBeHidden();
  });

  test('keeps unsent diary text for its owner', async ({ page, context, account, openApp }) => {
    await openApp(`/diary/${TODAY}`);
    await context.setOffline(true);
    await page.getByRole('textbox', { name: 'Diary entry' }).fill('Rain all day');
    await forceSignOut(page, account);

    await submitSignIn(page, account);

    await expect
      .poll(() => account.client.readRows('diary_entries'))
      .toMatchObject([{ body: 'Rain all day' }]);
  });

  test("hides the draft from the next user, and keeps it past that user's visit", async ({
    page,
    server,
    account,
    openApp,
  }) => {
    await openApp('/events/new');
    await getTitleField(page).fill('Book club');
    await forceSignOut(page, account);
    await signInReplacingAccount(page, await signUpUser(server));
    await page.goto('/events/new');
    await expect(getTitleField(page)).toHaveValue('');

    await page.goto('/settings');
    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out').click();
    await submitSignIn(page, account);
    await goToDraft(page);

    await expect(getTitleField(page)).toHaveValue('Book club');
  });

  test('removes the Undo toast', async ({ page, account, openApp }) => {
    await account.client.pushRows({ todos: [todo] });
    await openApp();
    await getCheckbox(page, todo.title).click();
    await getButton(page, 'Undo').waitFor();

    await forceSignOut(page, account);

    // Not retried: the toast would also disappear by timing out.
    expect(await getButton(page, 'Undo').count()).toBe(0);
  });

  test('closes an open dialog', async ({ page, account, openApp }) => {
    await openApp('/settings');
    await getButton(page, 'Delete account').click();
    await page.getByRole('dialog').waitFor();

    await forceSignOut(page, account);

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('a backup includes the draft of an account that the server has lost', async ({
  page,
  server,
  account,
  openApp,
}) => {
  await openApp('/events/new');
  await getTitleField(page).fill('Book club');
  await loseAccount(page, server, account);

  const download = page.waitForEvent('download', (file) =>
    /unsaved/.test(file.suggestedFilename()),
  );
  await getButton(page, /^Save a backup/).click();

  expect(await readFile(await (await download).path(), 'utf8')).toBe('## Event\n\nBook club\n');
});

test.describe('a device with rows', () => {
  test.beforeEach(async ({ account, openApp }) => {
    await account.client.pushRows({ todos: [todo] });
    await openApp();
  });

  test('saves a backup without a session', async ({ page, account }) => {
    await forceSignOut(page, account);

    expect(await readFile(await saveBackup(page), 'utf8')).toContain(todo.title);
  });

  test('removes them without a session', async ({ page, account }) => {
    await forceSignOut(page, account);

    await getButton(page, 'Remove from this device').click();
    await getButton(page, 'Remove').click();

    await expect(page.getByText(account.email)).toHaveCount(0);
    await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('');
  });

  test('says that the account was deleted on another device', async ({ page, account }) => {
    await account.client.http.post(API_PATHS.deleteAccount, { password: account.password });

    await syncUntilSignedOut(page);

    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    await expect(getButton(page, 'Save a backup')).toBeHidden();
  });

  test('moves them to a new account after the server has lost the old one', async ({
    page,
    server,
    account,
  }) => {
    await loseAccount(page, server, account);
    await page.getByRole('heading', { name: 'Did you delete your account?' }).waitFor();
    expect(await listAxeViolations(page)).toEqual([]);

    await getButton(page, 'Create an account').click();
    await submitSignUp(page, account);
    const backupPath = await saveBackup(page, page.getByRole('dialog'));
    await getButton(page, 'Replace').click();
    await waitUntilSynced(page);
    await page.goto('/import');
    const chooser = page.waitForEvent('filechooser');
    await getButton(page, 'Choose a file').click();
    await (await chooser).setFiles(backupPath);

    await expect(page.getByText(/1 to-do/).first()).toBeVisible();
  });

  test('warns at sign-out about a change that could not be saved', async ({ page }) => {
    await page.route(`**${API_PATHS.push}`, (route) => {
      const rejected = route
        .request()
        .postDataJSON()
        .ops.map(({ id }) => ({ id, message: 'The account is full.' }));
      return route.fulfill({ status: 422, json: { rejected } });
    });
    await getCheckbox(page, todo.title).click();
    await getButton(page, 'Review').waitFor();

    await page.getByRole('tab', { name: 'Settings' }).click();
    await getButton(page, 'Sign out').click();

    await expect(page.getByRole('dialog')).toContainText('lose 1 change that couldn’t be saved');
  });
});
