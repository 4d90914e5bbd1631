import { expect, test, TODAY } from './support/fixtures';
import { getButton, getCheckbox } from './support/locators';
import { readNotifications, recordNotifications } from './support/notifications';
import { seedRoutines } from './support/routinePlan';
import { buildEvent } from '../support/rows';

const AFTER_REMINDER = `${TODAY}T09:46:00Z`;

async function resolvePermissionPrompt({ page, account, openApp }, promptResult, eventFields = {}) {
  await recordNotifications(page, promptResult);
  await account.client.pushRows({
    events: [buildEvent({ date: TODAY, start_time: '10:00', remind_min: 15, ...eventFields })],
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

test.describe('a tap on the notification of a series', () => {
  const MISSING_MESSAGE = 'That repeat was deleted or moved. This is another one.';

  test.beforeEach(async ({ page, account, openApp }) => {
    await resolvePermissionPrompt({ page, account, openApp }, 'granted', { rrule: 'FREQ=WEEKLY' });
    await expect(page.getByText('only while Waylight is open')).toBeVisible();
    await page.clock.fastForward('26:00');
    await page.evaluate(() => window.shownNotifications[0].onclick());
    await page.getByRole('heading', { name: 'Physio appointment' }).waitFor();
  });

  test('shows no message if its occurrence exists', async ({ page }) => {
    await expect(page.getByText(MISSING_MESSAGE)).toHaveCount(0);
  });

  test('says that its occurrence was deleted', async ({ page }) => {
    await getButton(page, 'Delete event').click();
    await getButton(page, 'This event').click();
    await getButton(page, 'Undo').waitFor();
    await page.evaluate(() => window.shownNotifications[0].onclick());

    await expect(page.getByText(MISSING_MESSAGE).first()).toBeVisible();
  });
});

test.describe('a tap on the notification of a routine', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    await recordNotifications(page);
    await seedRoutines(account, [{ title: 'Stretch', reminder_time: '09:45' }]);
    await openApp('/settings');
    await getButton(page, 'Allow notifications').click();
    await expect(page.getByText('only while Waylight is open')).toBeVisible();
    await page.clock.fastForward('26:00');
  });

  test('opens Today from another tab', async ({ page }) => {
    await page.evaluate(() => window.shownNotifications[0].onclick());

    await expect(getCheckbox(page, 'Stretch')).toBeVisible();
  });

  test("keeps an editor's unsaved text for Back", async ({ page }) => {
    await page.getByRole('tab', { name: 'Today' }).click();
    await getButton(page, 'Add event').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
    await page.evaluate(() => window.shownNotifications[0].onclick());
    await getCheckbox(page, 'Stretch').waitFor();
    await page.goBack();

    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Dentist');
  });

  test("offers the way back to an editor's unsaved text", async ({ page }) => {
    await page.getByRole('tab', { name: 'Today' }).click();
    await getButton(page, 'Add event').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
    await page.evaluate(() => window.shownNotifications[0].onclick());
    await getButton(page, 'Keep editing').click();

    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Dentist');
  });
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

test('a browser whose Notification constructor throws says that it has no reminders', async ({
  page,
  openApp,
}) => {
  await page.addInitScript(() => {
    window.Notification = class {
      static permission = 'default';

      constructor() {
        throw new TypeError('Illegal constructor');
      }
    };
  });
  await openApp('/settings');

  await expect(page.getByText('This browser can’t show reminders')).toBeVisible();
});

test('nothing fires after reminders are switched off', async ({ page, account, openApp }) => {
  await resolvePermissionPrompt({ page, account, openApp }, 'granted');
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await page.clock.runFor(1000);
  await page.clock.pauseAt(AFTER_REMINDER);

  expect(await readNotifications(page)).toEqual([]);
});
