import { PAGE_PATHS } from '@domain/accounts/privacyPolicy';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { startMemoryServer } from '../support/server';

test('sign-up links to the privacy policy', async ({ page, context }) => {
  await page.goto('/sign-up');
  const newPage = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy policy' }).click();

  await expect((await newPage).getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
});

test('the deletion page deletes an account without the app', async ({ page, account }) => {
  await page.goto(PAGE_PATHS.deleteAccount);
  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password').fill(account.password);
  await page.getByRole('checkbox').check();
  await getButton(page, 'Delete account').click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  expect((await account.client.pull()).status).toBe(401);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test("the server's pages are not replaced by the app", async ({ page }) => {
    await page.goto('/sign-in');
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await page.goto(`${PAGE_PATHS.privacy}?source=store`);
    await expect(page).toHaveTitle('Privacy policy · Waylight');
    await page.goto(PAGE_PATHS.deleteAccount);
    await expect(page).toHaveTitle('Delete your account · Waylight');
  });
});

test('the web build on plain HTTP says what is wrong', async ({ page }) => {
  const server = await startMemoryServer({ webDirectory: 'dist/web' });
  try {
    await page.goto(server.url);
    await expect(page.getByRole('heading', { name: 'This address isn’t secure' })).toBeVisible();
  } finally {
    await server.close();
  }
});
