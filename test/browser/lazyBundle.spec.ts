import { expect, test } from './support/fixtures';
import { getCheckbox } from './support/locators';
import { seedRoutines } from './support/routinePlan';
import { signIn } from './support/session';

const LAZY_BUNDLE_URL = /lazyBundle/;

test.beforeEach(({ page }) => page.route(LAZY_BUNDLE_URL, (route) => route.abort()));

test('signs in and checks a routine without the lazy bundle', async ({ page, account }) => {
  await seedRoutines(account, [{}]);
  await signIn(page, account);
  await getCheckbox(page, 'Easy run').click();

  await expect(getCheckbox(page, 'Easy run')).toBeChecked();
});

test('shows a waiting screen once a failed download succeeds', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await page.unroute(LAZY_BUNDLE_URL);

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
