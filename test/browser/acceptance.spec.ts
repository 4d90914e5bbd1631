import {
  achieveGoal,
  deleteAccount,
  saveEventWithReminder,
  saveGoalWithPastDeadline,
} from './support/acceptanceSteps';
import { getDayCell } from './support/calendar';
import { expect, test, TODAY } from './support/fixtures';
import { getButton, getCheckbox, getVisibleText } from './support/locators';
import { readNotifications, recordNotifications } from './support/notifications';
import { readCheckDates, seedRoutines } from './support/routinePlan';
import { submitSignIn, submitSignUp } from './support/session';
import { addTodo, getQuickAdd } from './support/todos';
import { buildSampleAccount } from '../../dev/sample/buildSampleAccount';
import { buildWeekly } from '../support/routineLogs';
import { buildDiaryEntry, buildEvent, buildVision } from '../support/rows';

test('1. a new account shows five empty prompts on Today', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await submitSignUp(page, { email: 'new@example.com', password: 'correct horse battery' });

  for (const name of [
    /first vision/,
    /first routine/,
    /Plan an event/,
    /Add a to-do/,
    /How is your day/,
  ]) {
    await expect(getButton(page, name)).toBeVisible();
  }
});

test('2. a new vision appears on Plan and is counted in Info', async ({ page, openApp }) => {
  await openApp('/plan');
  await getButton(page, 'Write your first vision').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Run a marathon');
  await getButton(page, 'Save vision').click();

  await expect(getButton(page, 'Edit vision: Run a marathon')).toBeVisible();
  await page.getByRole('tab', { name: 'Info' }).click();
  await expect(getButton(page, /^Visions.* 1$/)).toBeVisible();
});

test('3. a deadline before the start shows an error and saves nothing', async ({
  page,
  account,
  openApp,
}) => {
  await account.client.pushRows({ visions: [buildVision()] });
  await openApp('/goals/new');
  await saveGoalWithPastDeadline(page);

  await expect(page.getByText('The deadline must be on or after the start date.')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await page.getByRole('tab', { name: 'Info' }).click();
  await expect(getButton(page, /^Goals.* 0$/)).toBeVisible();
});

test('4. a weekly routine checked three times shows 3/3 and is not due', async ({
  page,
  account,
  openApp,
}) => {
  await seedRoutines(account, [
    { ...buildWeekly(3), checks: ['2027-01-04', '2027-01-05', '2027-01-06'] },
  ]);
  await openApp();

  await expect(page.getByRole('group', { name: 'Done this week' })).toContainText('3/3 this week');
  await expect(
    getCheckbox(page.getByRole('group', { name: 'Due routines' }), 'Easy run'),
  ).toBeHidden();
});

test('5. a second tap removes a check and lowers the count', async ({ page, account, openApp }) => {
  await seedRoutines(account, [{ ...buildWeekly(3), checks: ['2027-01-04', '2027-01-05', TODAY] }]);
  await openApp();
  await expect(page.getByText('3/3 this week')).toBeVisible();
  await getCheckbox(page, 'Easy run').click();

  await expect(page.getByText('2/3 this week')).toBeVisible();
  await expect.poll(() => readCheckDates(account)).toEqual(['2027-01-04', '2027-01-05']);
});

test('6. a routine that starts next week is Scheduled, not In progress', async ({
  page,
  account,
  openApp,
}) => {
  await seedRoutines(account, [{ start_date: '2027-01-14' }]);
  await openApp('/routines');

  await page.getByRole('radio', { name: /^Scheduled/ }).click();
  await expect(page.getByText('Easy run')).toBeVisible();
  await page.getByRole('radio', { name: /^In progress/ }).click();
  await expect(page.getByText('Easy run')).toBeHidden();
});

test('7. an achieved goal is listed as completed, and its routines as Ended', async ({
  page,
  account,
  openApp,
}) => {
  await seedRoutines(account, [{}]);
  await openApp('/plan');
  await achieveGoal(page, /^Finish a half marathon/);

  await getButton(page, 'Completed goals').click();
  await expect(getButton(page, /Finish a half marathon.*Achieved 7 Jan/)).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Info' }).click();
  await getButton(page, /^Routines/).click();
  await page.getByRole('radio', { name: /^Ended/ }).click();
  await expect(getVisibleText(page, 'Easy run')).toBeVisible();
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
  await expect.poll(() => account.client.readRows('events')).toMatchObject([{ remind_min: 15 }]);

  await page.clock.pauseAt('2027-01-08T09:44:58Z');
  expect(await readNotifications(page)).toEqual([]);
  await page.clock.runFor(3000);
  expect(await readNotifications(page)).toEqual([
    { title: 'Physio appointment', body: 'Today at 10:00', shownAt: '2027-01-08T09:45:00.000Z' },
  ]);
});

test('9. a to-do added offline reaches a second device', async ({
  page,
  context,
  account,
  openApp,
  openDevice,
}) => {
  const secondDevice = await openDevice();
  await openApp('/todos');
  await getQuickAdd(page).waitFor();
  await context.setOffline(true);
  await addTodo(page, 'Buy running socks');
  await expect(page.getByText(/offline/i)).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => account.client.readRows('todos')).toHaveLength(1);
  await secondDevice.clock.fastForward(30_000);
  await expect(getCheckbox(secondDevice, 'Buy running socks')).toBeVisible();
});

test('10. Write today opens the existing entry', async ({ page, account, openApp }) => {
  const entry = buildDiaryEntry(account.user.id, { date: TODAY, body: 'A bright, cold morning.' });
  await account.client.pushRows({ diary_entries: [entry] });
  await openApp();
  await getButton(page, /Write today/).click();

  await expect(page.getByRole('textbox', { name: 'Diary entry' })).toHaveValue(entry.body);
});

test('11. a day with an event and a diary entry shows two dots', async ({
  page,
  account,
  openApp,
}) => {
  const date = '2027-01-05';
  await account.client.pushRows({
    events: [buildEvent({ date })],
    diary_entries: [buildDiaryEntry(account.user.id, { date, mood: 4 })],
  });
  await openApp('/calendar');

  await expect(getDayCell(page, '5 January').getByTestId(/^dot-/)).toHaveCount(2);
});

test('12. a deleted account cannot sign in and leaves no rows', async ({
  page,
  server,
  account,
  openApp,
}) => {
  await account.client.pushRows(buildSampleAccount(account.user.id, TODAY));
  await openApp('/settings');
  await deleteAccount(page, account);

  const databaseDump = JSON.stringify(await server.database.readAllTables());
  expect([account.user.id, account.email].filter((text) => databaseDump.includes(text))).toEqual(
    [],
  );
  await submitSignIn(page, account);
  await expect(page.getByRole('alert')).toContainText('password');
});
