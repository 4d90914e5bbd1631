import type { Page } from '@playwright/test';

import type { Credentials } from '@domain/sync/protocol';

async function submitCredentials(page: Page, { email, password }: Credentials, buttonName: string) {
  const button = page.getByRole('button', { name: buttonName, exact: true });
  await button.waitFor();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await button.click();
}

export function submitSignIn(page: Page, credentials: Credentials) {
  return submitCredentials(page, credentials, 'Sign in');
}

export function submitSignUp(page: Page, credentials: Credentials) {
  return submitCredentials(page, credentials, 'Create account');
}

/** Waits, on Today, until every change has been sent and received. */
export async function waitUntilSynced(page: Page) {
  await page.getByRole('button', { name: /up to date/i }).waitFor();
}

export async function signIn(page: Page, account: Credentials, path = '/') {
  await page.goto('/sign-in');
  await submitSignIn(page, account);
  await waitUntilSynced(page);
  if (path === '/') return;
  await page.goto(path);
  await page.getByRole('main').first().waitFor();
}
