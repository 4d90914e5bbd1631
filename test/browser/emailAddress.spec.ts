import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@domain/dates/units';
import { API_PATHS } from '@domain/sync/protocol';

import { listAxeViolations } from './support/accessibility';
import { test as base, expect } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { signUpUser } from '../support/ApiClient';
import { getWrongCode, readMailedCode } from '../support/mail';

const test = base.extend({
  account: async ({ server }, provide) => provide(await signUpUser(server)),
  // The server dates the sign-up, so the browser's clock starts from that date.
  now: ({ account }, provide) => provide(`${account.user.created_at.slice(0, 10)}T09:20:00Z`),
});

const getCard = (page) => page.getByRole('heading', { name: 'Is this your e-mail?' });
const getCodeField = (page) => page.getByRole('textbox', { name: 'Code' });

test('Today asks for the code from the second day until it is entered', async ({
  page,
  server,
  account,
  openApp,
}) => {
  await openApp();
  await expect(getCard(page)).toBeHidden();
  await page.clock.fastForward(MS_PER_DAY);
  await expect(page.getByText(account.email)).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);

  await getButton(page, 'Enter code').click();
  await getCodeField(page).fill(readMailedCode(server, account.email));
  await getButton(page, 'Confirm').click();

  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
  await expect(getCard(page)).toBeHidden();
});

test('a dismissed card returns after a week', async ({ page, openApp }) => {
  await openApp();
  await page.clock.fastForward(MS_PER_DAY);
  await getButton(page, 'Ask again in a week').click();
  await expect(getCard(page)).toBeHidden();

  await page.clock.fastForward(7 * MS_PER_DAY);

  await expect(getCard(page)).toBeVisible();
});

test('Settings confirms the address with a newly sent code', async ({
  page,
  server,
  account,
  openApp,
}) => {
  await openApp('/settings');
  await page.getByRole('button', { name: /Enter your code/ }).click();
  await getCodeField(page).fill(getWrongCode(readMailedCode(server, account.email)));
  await getButton(page, 'Confirm').click();
  await expect(getCodeField(page)).toHaveAccessibleDescription(/wrong or has expired/);

  await getButton(page, 'Send a code').click();
  await page.getByText('A new code is on its way.').waitFor();
  await getCodeField(page).fill(readMailedCode(server, account.email));
  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Signed in', { exact: true })).toBeVisible();
});

test('changes the address with the password and a code', async ({
  page,
  server,
  account,
  openApp,
}) => {
  const email = `${randomUUID()}@example.com`;
  await openApp('/settings');
  await getButton(page, 'Change e-mail').click();
  await page.getByRole('textbox', { name: 'New e-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await getButton(page, 'Send code').click();
  await getCodeField(page).waitFor();
  await getCodeField(page).fill(readMailedCode(server, email));
  await getButton(page, 'Save new e-mail').click();

  await expect(page).toHaveURL('/settings');
  await expect(getVisibleText(page, email)).toBeVisible();
});

test('takes a change code that was requested before a restart', async ({
  page,
  server,
  account,
  openApp,
}) => {
  const email = `${randomUUID()}@example.com`;
  await account.client.http.post(API_PATHS.requestEmailChange, {
    email,
    password: account.password,
  });
  await openApp('/change-email');
  await getButton(page, 'I have a code').click();
  await getCodeField(page).fill(readMailedCode(server, email));
  await getButton(page, 'Save new e-mail').click();

  await expect(getVisibleText(page, email)).toBeVisible();
});
