import { expect, test } from './support/fixtures';
import { getCheckbox } from './support/locators';
import { seedRoutines } from './support/routinePlan';
import { signIn } from './support/session';

const LAZY_BUNDLE_URL = /lazyBundle/;

test.describe('while the lazy bundle fails to download', () => {
  test.beforeEach(({ page }) => page.route(LAZY_BUNDLE_URL, (route) => route.abort()));

  test('signs in and checks a routine', async ({ page, account }) => {
    await seedRoutines(account, [{}]);
    await signIn(page, account);
    await getCheckbox(page, 'Easy run').click();

    await expect(getCheckbox(page, 'Easy run')).toBeChecked();
  });

  test('shows a waiting screen once a retry succeeds', async ({ page, openApp }) => {
    await openApp();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await page.unroute(LAZY_BUNDLE_URL);

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('loads both scripts offline after the HTTP cache is cleared', async ({
    page,
    context,
    openApp,
  }) => {
    await openApp();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    await page.goto('/settings');

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
