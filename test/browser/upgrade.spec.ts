import {
  achieveGoal,
  deleteAccount,
  saveEventWithReminder,
  saveGoalWithPastDeadline,
} from './support/acceptanceSteps';
import { getDayCell } from './support/calendar';
import { test as base, expect } from './support/fixtures';
import { installStorage } from './support/installSession';
import { getButton, getCheckbox, getVisibleText } from './support/locators';
import { readNotifications, recordNotifications } from './support/notifications';
import { submitSignIn, waitUntilSynced } from './support/session';
import { addTodo, getQuickAdd } from './support/todos';
import { ApiClient } from '../support/ApiClient';
import { createTestDatabase } from '../support/database';
import {
  FIRST_USER,
  loadReleasedDatabase,
  RELEASED_DEVICE,
  UPGRADE_TIME_MS,
} from '../support/release';
import { buildDiaryEntry, buildEvent, buildRoutine } from '../support/rows';
import { startTestServer } from '../support/server';

// The core job and the acceptance checks on an account of release 1.0.0. Check 1 needs an empty
// account, so it has no counterpart here.

const SYNC_URL = '**/v1/sync/*';

const test = base.extend({
  upgradedServer: async ({}, provide) => {
    const database = await createTestDatabase();
    await loadReleasedDatabase(database);
    const clock = () => UPGRADE_TIME_MS + Math.round(performance.now());
    const server = await startTestServer({ clock, database, tls: true, webDirectory: 'dist/web' });
    await provide(server);
    await server.close();
    await database.drop();
  },

  baseURL: ({ upgradedServer }, provide) => provide(upgradedServer.url),

  account: ({ upgradedServer }, provide) =>
    provide({
      ...FIRST_USER,
      client: new ApiClient(upgradedServer, RELEASED_DEVICE.sessionToken.token),
    }),

  page: async ({ page }, provide) => {
    const { storage, sessionToken, journalEntry } = RELEASED_DEVICE;
    await installStorage(page, Object.entries(storage), sessionToken);
    await page.evaluate((entry) => localStorage.setItem('waylight/unsaved/1', entry), journalEntry);
    await provide(page);
  },

  openApp: ({ page }, provide) =>
    provide(async (path) => {
      await page.goto('/');
      await waitUntilSynced(page);
      if (path) await page.goto(path);
    }),
});

test('the unsent work is on Today, and reaches another device', async ({
  page,
  openApp,
  openDevice,
}) => {
  await openApp();

  for (const device of [page, await openDevice()]) {
    await expect(getCheckbox(device, 'Stretch')).toBeChecked();
    await expect(device.getByText('3/5 this week')).toBeVisible();
    await expect(getCheckbox(device, 'Book the physio')).toBeVisible();
    await expect(getCheckbox(device, 'Cancel the gym')).toBeHidden();
  }
});

test('an outdated server is named, and gets the unsent work after its update', async ({
  page,
  account,
}) => {
  const error = { code: 'unsupported_media_type', message: 'Send the request as JSON.' };
  await page.route(SYNC_URL, (route) => route.fulfill({ status: 415, json: { error } }));
  await page.goto('/sync');
  await expect(page.getByRole('heading', { name: 'The server needs updating' })).toBeVisible();

  await page.unroute(SYNC_URL);
  await getButton(page, 'Sync now').click();

  await expect
    .poll(() => account.client.readRows('todos'))
    .toContainEqual(expect.objectContaining({ title: 'Book the physio' }));
});

test('the core job: a new routine under a goal is checked off on Today', async ({
  page,
  account,
  openApp,
}) => {
  const [goal] = await account.client.readRows('goals');
  await openApp(`/routines/new?goalId=${goal.id}`);
  await page.getByRole('textbox', { name: 'Title' }).fill('Walk');
  await getButton(page, 'Save routine').click();
  await expect(getButton(page, 'Save routine')).toBeHidden();
  await page.goto('/');
  await getCheckbox(page, 'Walk').click();
  await page.reload();

  await expect(getCheckbox(page, 'Walk')).toBeChecked();
});

test('a moved repeating to-do returns on the date of its series', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await getCheckbox(page, 'Pay the rent').click();

  await expect
    .poll(() => account.client.readRows('todos'))
    .toContainEqual(expect.objectContaining({ title: 'Pay the rent', due_date: '2027-02-01' }));
});

test('2. a new vision appears on Plan and is counted in Info', async ({ page, openApp }) => {
  await openApp('/visions');
  await getButton(page, /^(New|Add a) vision/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Run a marathon');
  await getButton(page, 'Save vision').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto('/plan');

  await expect(getButton(page, 'Edit vision: Run a marathon')).toBeVisible();
  await page.getByRole('tab', { name: 'Info' }).click();
  await expect(getButton(page, /^Visions.* 2$/)).toBeVisible();
});

test('3. a deadline before the start shows an error and saves nothing', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('/goals/new');
  await saveGoalWithPastDeadline(page);

  await expect(page.getByText('The deadline must be on or after the start date.')).toBeVisible();
  expect(await account.client.readRows('goals')).toHaveLength(2);
});

test('4. a joined routine that two devices checked three times shows 3/3 and is not due', async ({
  page,
  openApp,
}) => {
  await openApp();

  await expect(page.getByRole('group', { name: 'Done this week' })).toContainText('3/3 this week');
  await expect(
    getCheckbox(page.getByRole('group', { name: 'Due routines' }), 'Easy run'),
  ).toBeHidden();
});

test('5. a second tap removes a moved check and lowers the count', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await getCheckbox(page, 'Stretch').click();

  await expect(page.getByText('2/5 this week')).toBeVisible();
  await expect
    .poll(() => account.client.readRows('routine_checks'))
    .not.toContainEqual(expect.objectContaining({ date: '2027-01-07' }));
});

test('6. a routine that starts next week is Scheduled, not In progress', async ({
  page,
  account,
  openApp,
}) => {
  const [goal] = await account.client.readRows('goals');
  const routine = buildRoutine({ goal_id: goal.id, title: 'Hills', start_date: '2027-01-14' });
  await account.client.pushRows({ routines: [routine] });
  await openApp('/routines');

  await page.getByRole('radio', { name: /^Scheduled/ }).click();
  await expect(page.getByText('Hills')).toBeVisible();
  await page.getByRole('radio', { name: /^In progress/ }).click();
  await expect(page.getByText('Hills')).toBeHidden();
});

test('7. an achieved goal is listed as completed, and its joined routine once as Ended', async ({
  page,
  openApp,
}) => {
  await openApp('/plan');
  await achieveGoal(page, /^Finish a half marathon/);

  await getButton(page, 'Completed goals').click();
  await expect(getButton(page, /Finish a half marathon.*Achieved 7 Jan/)).toBeVisible();
  await page.goto('/routines');
  await page.getByRole('radio', { name: /^Ended/ }).click();
  await expect(getVisibleText(page, 'Easy run')).toHaveCount(1);
});

test('8. a 15-minute reminder for 10:00 tomorrow fires at 09:45', async ({
  page,
  account,
  openApp,
}) => {
  await recordNotifications(page);
  const event = buildEvent({ date: '2027-01-08', start_time: '10:00' });
  await account.client.pushRows({ events: [event] });
  await openApp(`/events/${event.id}/edit`);
  await saveEventWithReminder(page, '15 min before');
  await expect
    .poll(() => account.client.readRows('events'))
    .toContainEqual(expect.objectContaining({ remind_min: 15 }));

  await page.clock.pauseAt('2027-01-08T09:44:58Z');
  await page.clock.runFor(3000);
  expect(await readNotifications(page)).toMatchObject([{ shownAt: '2027-01-08T09:45:00.000Z' }]);
});

test('9. a to-do added offline reaches a second device', async ({
  page,
  context,
  account,
  openApp,
  openDevice,
}) => {
  await openApp('/todos');
  await getQuickAdd(page).waitFor();
  await context.setOffline(true);
  await addTodo(page, 'Buy running socks');
  await context.setOffline(false);
  await expect.poll(() => account.client.readRows('todos')).toHaveLength(5);

  await expect(getCheckbox(await openDevice(), 'Buy running socks')).toBeVisible();
});

test('10. Write today opens the existing entry', async ({ page, openApp }) => {
  await openApp();
  await getButton(page, /Write today/).click();

  await expect(page.getByRole('textbox', { name: 'Diary entry' })).toHaveValue(
    'A bright, cold morning.',
  );
});

test('11. a day with an event and a diary entry shows two dots', async ({
  page,
  account,
  openApp,
}) => {
  const { userId } = RELEASED_DEVICE.sessionToken;
  const entry = buildDiaryEntry(userId, { date: '2027-01-02', mood: 4 });
  await account.client.pushRows({ diary_entries: [entry] });
  await openApp('/calendar');

  await expect(getDayCell(page, '2 January').getByTestId(/^dot-/)).toHaveCount(2);
});

test('12. a deleted account cannot sign in and leaves no rows', async ({
  page,
  account,
  openApp,
  upgradedServer,
}) => {
  await openApp('/settings');
  await deleteAccount(page, account);

  const databaseDump = JSON.stringify(await upgradedServer.database.readAllTables());
  expect(databaseDump).not.toContain(RELEASED_DEVICE.sessionToken.userId);
  await submitSignIn(page, account);
  await expect(page.getByRole('alert')).toContainText('password');
});
