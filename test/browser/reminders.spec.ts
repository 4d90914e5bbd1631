import { expect, test, TODAY } from './support/fixtures';
import { getButton } from './support/locators';
import { readNotifications, recordNotifications } from './support/notifications';
import { buildEvent } from '../support/rows';

const AFTER_REMINDER = `${TODAY}T09:46:00Z`;

async function resolvePermissionPrompt({ page, account, openApp }, promptResult) {
  await recordNotifications(page, promptResult);
  await account.client.pushRows({
    events: [buildEvent({ date: TODAY, start_time: '10:00', remind_min: 15 })],
  });
  await openApp('/settings');
  await getButton(page, 'Allow notifications').click();
}

test('a tap on a notification opens its event', async ({ page, account, openApp }) => {
  await resolvePermissionPrompt({ page, account, openApp }, 'granted');
  await expect(page.getByText('only while Waylight is open')).toBeVisible();
  await page.clock.fastForward('26:00');
  await page.evaluate(() => window.shownNotifications[0].onclick());

  await expect(page.getByRole('heading', { name: 'Physio appointment' })).toBeVisible();
});

test('signing out closes a delivered notification', async ({ page, account, openApp }) => {
  await resolvePermissionPrompt({ page, account, openApp }, 'granted');
  await expect(page.getByText('only while Waylight is open')).toBeVisible();
  await page.clock.fastForward('26:00');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect.poll(() => page.evaluate(() => window.shownNotifications[0].isClosed)).toBe(true);
});

test('a denial shows the hint, and nothing fires', async ({ page, account, openApp }) => {
  await resolvePermissionPrompt({ page, account, openApp }, 'denied');
  await expect(page.getByText('Reminders are off on this device')).toBeVisible();
  await page.clock.pauseAt(AFTER_REMINDER);

  expect(await readNotifications(page)).toEqual([]);
});

test('nothing fires after reminders are switched off', async ({ page, account, openApp }) => {
  await resolvePermissionPrompt({ page, account, openApp }, 'granted');
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await page.clock.runFor(1000);
  await page.clock.pauseAt(AFTER_REMINDER);

  expect(await readNotifications(page)).toEqual([]);
});
