import { randomUUID } from 'node:crypto';

import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { getButton } from './support/locators';
import { buildSampleAccount } from '../../dev/sample/buildSampleAccount';
import { listScreens } from '../support/screens';

const SIGNED_OUT_SCREENS = [
  { path: '/sign-in', heading: 'Waylight' },
  { path: '/sign-up', heading: 'Welcome' },
  { path: '/reset-password', heading: 'Waylight' },
  { path: '/no-such-page', heading: 'Not found' },
];

async function expectAccessibleScreens(page, screens) {
  for (const { path, heading } of screens) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: heading }).first(), path).toBeVisible();
    expect.soft(await listAxeViolations(page), path).toEqual([]);
  }
}

for (const theme of ['Dark', 'Light']) {
  test.describe(`${theme} theme`, () => {
    test('every signed-in address loads without a serious axe finding', async ({
      page,
      account,
      openApp,
    }) => {
      test.slow();
      const rows = buildSampleAccount(account.user.id, TODAY);
      await account.client.pushRows(rows);
      await openApp('/settings');
      await page.getByRole('radio', { name: theme }).click();
      expect(await listAxeViolations(page)).toEqual([]);

      await expectAccessibleScreens(page, listScreens(rows));
    });

    test('every signed-out address loads without a serious axe finding', async ({
      page,
      openApp,
    }) => {
      await openApp('/settings');
      await page.getByRole('radio', { name: theme }).click();
      await getButton(page, 'Sign out').click();
      await getButton(page.getByRole('dialog'), 'Sign out').click();
      await expect(getButton(page, 'Sign in')).toBeVisible();

      await expectAccessibleScreens(page, SIGNED_OUT_SCREENS);
    });
  });
}

test('the address of a missing record leads back to Today', async ({ page, openApp }) => {
  const id = randomUUID();
  await openApp();
  for (const path of [
    `/goals/${id}`,
    `/goals/${id}/edit`,
    `/routines/${id}`,
    `/events/${id}`,
    `/todos/${id}`,
    '/todos/constructor',
    '/diary/2027-02-30',
  ]) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: /isn’t here/ }), path).toBeVisible();
  }
  await getButton(page, 'Go to Today').click();

  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
});
