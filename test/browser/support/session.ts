export async function submitSignIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Waits, on Today, until every change has been sent and received. */
export async function waitUntilSynced(page) {
  await page.getByRole('button', { name: /up to date/i }).waitFor();
}

export async function signIn(page, account, path = '/') {
  await page.goto('/sign-in');
  await submitSignIn(page, account);
  await waitUntilSynced(page);
  if (path !== '/') await page.goto(path);
}
