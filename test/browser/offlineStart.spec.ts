import { readStoredText } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { getCheckbox } from './support/locators';
import { seedRoutines } from './support/routinePlan';

test.use({ serviceWorkers: 'allow' });

/** Closes `page` and opens `path` in a new one, with neither a network nor an HTTP cache. */
async function coldStartOffline(page, path) {
  const context = page.context();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();
  await context.setOffline(true);
  const newPage = await context.newPage();
  await newPage.goto(path);
  return newPage;
}

test('a cold start offline opens any screen', async ({ page, openApp }) => {
  await openApp();
  const offlinePage = await coldStartOffline(page, '/settings');

  await expect(offlinePage.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a check made after a cold start offline is sent on reconnection', async ({
  page,
  context,
  account,
  openApp,
}) => {
  await seedRoutines(account, [{}]);
  await openApp();
  await expect.poll(() => readStoredText(page)).toContain('Easy run');
  const offlinePage = await coldStartOffline(page, '/');
  await getCheckbox(offlinePage, 'Easy run').click();
  await context.setOffline(false);

  await expect.poll(() => account.client.readRows('routine_checks')).toHaveLength(1);
});
