import { expect, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

test('opens a screen offline after the HTTP cache is cleared', async ({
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
