import { listAxeViolations } from './support/accessibility';
import { chooseFile, downloadExport } from './support/files';
import { expect, test, TODAY } from './support/fixtures';
import { getButton } from './support/locators';
import { buildCalendarText, buildVevent } from '../support/calendarFiles';
import {
  buildCheck,
  buildDiaryEntry,
  buildEvent,
  buildGoal,
  buildRoutine,
  buildTodo,
  buildVision,
} from '../support/rows';
import { signIn, waitUntilSynced } from './support/session';
import { signUpUser } from '../support/ApiClient';
import { buildDaylioText, buildLoopZip } from '../support/trackerFiles';

const POTTERY = buildVevent(
  'UID:1',
  'SUMMARY:Pottery',
  'DTSTART;TZID=Europe/Berlin:20270107T190000',
  'DURATION:PT1H',
);
const CALENDAR = buildCalendarText(
  POTTERY,
  buildVevent('UID:2', 'SUMMARY:Night train', 'DTSTART:20270109T220000', 'DURATION:PT8H'),
  buildVevent('UID:3', 'SUMMARY:Picnic', 'DTSTART:20270110', 'STATUS:CANCELLED'),
);

const getImportButton = (page) => getButton(page, 'Import');

function pollRows({ client }, table) {
  return expect.poll(() => client.readRows(table));
}

function seedAccount({ client, user }) {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const routine = buildRoutine({ goal_id: goal.id });
  return client.pushRows({
    visions: [vision],
    goals: [goal],
    routines: [routine],
    routine_checks: [buildCheck(routine, TODAY)],
    events: [buildEvent()],
    todos: [buildTodo({ title: '=1+1', goal_id: goal.id })],
    diary_entries: [buildDiaryEntry(user.id, { date: TODAY, body: 'Frost.' })],
  });
}

test('the preview explains each item and writes nothing', async ({ page, account, openApp }) => {
  await openApp('/settings');
  await page.getByRole('button', { name: 'Import or restore' }).click();
  await chooseFile(page, 'home.ics', CALENDAR);
  await expect(page.getByText('Event · 7 Jan · 18:00 – 19:00')).toBeVisible();
  await expect(page.getByText('It runs past midnight')).toBeVisible();
  await expect(page.getByText('It was cancelled.')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
  expect(await account.client.readRows('events')).toEqual([]);
});

test('an import made offline reaches the server later', async ({
  page,
  context,
  account,
  openApp,
}) => {
  await openApp();
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Import or restore' }).click();
  await chooseFile(page, 'home.ics', CALENDAR);
  await getImportButton(page).click();
  await expect(page.getByText('Added 2 events.')).toBeVisible();
  await context.setOffline(false);
  await pollRows(account, 'events').toHaveLength(2);
});

test('the calendar shows what was imported', async ({ page, openApp }) => {
  await openApp('/import');
  await chooseFile(page, 'home.ics', CALENDAR);
  await getImportButton(page).click();
  await page.getByRole('button', { name: 'Open the calendar' }).click();
  await expect(page).toHaveURL(/\/calendar/);
  await expect(page.getByRole('button', { name: /Pottery/ }).first()).toBeVisible();
});

test('Undo removes an import from the server', async ({ page, account, openApp }) => {
  await openApp('/import');
  await chooseFile(page, 'home.ics', CALENDAR);
  await getImportButton(page).click();
  await pollRows(account, 'events').toHaveLength(2);
  await page.getByRole('button', { name: 'Undo' }).click();
  await pollRows(account, 'events').toEqual([]);
});

test('Undo outlasts a visit to the calendar and a restart', async ({ page, account, openApp }) => {
  await openApp('/import');
  await chooseFile(page, 'home.ics', CALENDAR);
  await getImportButton(page).click();
  await getButton(page, 'Open the calendar').click();
  await pollRows(account, 'events').toHaveLength(2);

  await page.goto('/import');
  await expect(getButton(page, 'Undo home.ics')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
  await getButton(page, 'Undo home.ics').click();
  await getButton(page, 'Undo import').click();
  await pollRows(account, 'events').toEqual([]);
});

test('Undo of an import also takes back a later one that changed it', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('/import');
  await chooseFile(page, 'old.ics', CALENDAR);
  await getImportButton(page).click();
  await chooseFile(page, 'new.ics', CALENDAR.replace('Pottery', 'Ceramics'));
  await getImportButton(page).click();
  await expect(page.getByText('Changed 1 event.')).toBeVisible();
  await pollRows(account, 'events').toHaveLength(2);

  await page.goto('/import');
  await getButton(page, 'Undo old.ics').click();
  await expect(page.getByRole('dialog')).toContainText('“new.ics” changed some of that later.');
  await getButton(page, 'Undo both').click();
  await expect(page.getByText('Undone. Everything is as it was before.')).toBeVisible();
  await pollRows(account, 'events').toEqual([]);
});

test('a newer file removes the event that it cancels', async ({ page, openApp }) => {
  await openApp('/import');
  await chooseFile(page, 'home.ics', CALENDAR);
  await getImportButton(page).click();
  await chooseFile(page, 'home.ics', CALENDAR.replace('UID:1', 'UID:1\r\nSTATUS:CANCELLED'));
  await expect(page.getByText('It was cancelled, so it is removed.')).toBeVisible();
  await getImportButton(page).click();
  await expect(page.getByText('Removed 1 event.')).toBeVisible();
});

test('the user decides between their version and the file’s', async ({
  page,
  account,
  openApp,
}) => {
  const event = buildEvent({ title: 'Raku' });
  await account.client.pushRows({ events: [event] });
  await openApp('/import');
  await chooseFile(
    page,
    'home.ics',
    buildCalendarText(POTTERY).replace('UID:1', `UID:${event.id}`),
  );
  await expect(getImportButton(page)).toBeDisabled();
  await page.getByRole('radio', { name: 'Use the file’s' }).click();
  await getImportButton(page).click();
  await pollRows(account, 'events').toMatchObject([{ title: 'Pottery' }]);
});

test('the same file adds nothing the second time', async ({ page, openApp }) => {
  await openApp('/import');
  await chooseFile(page, 'home.ics', CALENDAR);
  await getImportButton(page).click();
  await chooseFile(page, 'home.ics', CALENDAR);
  await expect(page.getByText('Already here: 2 events.')).toBeVisible();
  await expect(getImportButton(page)).toBeDisabled();
});

test('changes can be declined while new items are added', async ({ page, account, openApp }) => {
  await openApp('/import');
  await chooseFile(page, 'home.ics', buildCalendarText(POTTERY));
  await getImportButton(page).click();
  await chooseFile(page, 'home.ics', CALENDAR.replace('Pottery', 'Ceramics'));
  await expect(page.getByText('The file has a different title.')).toBeVisible();
  await page.getByRole('switch', { name: 'Change what is already here' }).click();
  await getImportButton(page).click();
  await pollRows(account, 'events').toMatchObject([{ title: 'Pottery' }, { title: 'Night train' }]);
});

test('an ambiguous date waits for the user’s answer', async ({ page, account, openApp }) => {
  await openApp('/import');
  await chooseFile(page, 'tasks.csv', 'Task;Due\nOil the gate;03/04/2027');
  await expect(getImportButton(page)).toBeDisabled();
  await page.getByRole('radio', { name: '4 March 2027' }).click();
  await getImportButton(page).click();
  await pollRows(account, 'todos').toMatchObject([
    { title: 'Oil the gate', due_date: '2027-03-04' },
  ]);
});

test('Loop’s habits reach the server under the chosen goal', async ({ page, account, openApp }) => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const habit = { name: 'Walk', target: 'km,AT_LEAST,3.0', entries: ['2027-01-05,4500,Sleet'] };
  await account.client.pushRows({ visions: [vision], goals: [goal] });
  await openApp('/import');
  await chooseFile(page, 'loop.zip', buildLoopZip([habit]));
  await page.getByRole('button', { name: /A new goal/ }).click();
  await page.getByRole('radio', { name: goal.title }).click();
  await expect(page.getByText('1 routine', { exact: true })).toBeVisible();
  await getImportButton(page).click();

  await pollRows(account, 'routines').toMatchObject([{ title: 'Walk', goal_id: goal.id }]);
  await pollRows(account, 'routine_days').toMatchObject([{ amount: 4.5, note: 'Sleet' }]);
  await pollRows(account, 'routine_checks').toMatchObject([{ date: '2027-01-05' }]);
});

test('the preview asks about a Daylio mood of the user’s own', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('/import');
  await chooseFile(page, 'daylio.csv', buildDaylioText([{ mood: 'cosy' }]));
  const question = page.getByRole('radiogroup', { name: 'Mood for cosy' });
  await question.getByRole('radio', { name: 'Wonderful' }).click();
  await expect(getImportButton(page)).not.toHaveAttribute('aria-busy', 'true');
  expect(await listAxeViolations(page)).toEqual([]);
  await getImportButton(page).click();
  await pollRows(account, 'diary_entries').toMatchObject([{ mood: 5, body: '09:15 – cosy' }]);
});

test('Cancel stops the reading of a large file', async ({ page, openApp }) => {
  await openApp('/import');
  await chooseFile(page, 'tasks.csv', `Task,Due\n${'Call,19 March 2027\n'.repeat(100_000)}`);
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
});

test('Cancel takes back what an import has written', async ({ page, account, openApp }) => {
  await openApp('/import');
  await chooseFile(page, 'tasks.csv', `Task\n${'Call\n'.repeat(3000)}`);
  await getImportButton(page).waitFor();
  // Runs in the page, because the import could end before a click from the test arrives.
  const cancellation = page.waitForFunction(() => {
    const percent = Number(document.querySelector('[role=progressbar]')?.ariaValueNow);
    const buttons = [...document.querySelectorAll('[role=button]')];
    if (percent > 40) buttons.find(({ textContent }) => textContent === 'Cancel').click();
    return percent > 40;
  });
  await getImportButton(page).click();
  await cancellation;

  await expect(page.getByText('Cancelled. Everything is as it was before.')).toBeVisible();
  await page.goto('/');
  await waitUntilSynced(page);
  expect(await account.client.readRows('todos')).toEqual([]);
});

test('a file that is not UTF-8 gets advice on saving it', async ({ page, openApp }) => {
  await openApp('/import');
  await chooseFile(page, 'tasks.csv', Buffer.from('Task\nCafé', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('“CSV UTF-8”');
});

test('each export downloads its file', async ({ page, account, openApp }) => {
  await seedAccount(account);
  await openApp('/export');
  for (const [buttonName, name, text] of [
    ['Events', `waylight-events-${TODAY}.ics`, 'SUMMARY:Physio appointment'],
    ['To-dos', `waylight-to-dos-${TODAY}.csv`, `"'=1+1"`],
    ['Check-offs', `waylight-check-offs-${TODAY}.csv`, `${TODAY},Easy run`],
    ['Diary', `waylight-diary-${TODAY}.md`, 'Frost.'],
  ]) {
    expect(await downloadExport(page, buttonName)).toEqual({
      name,
      text: expect.stringContaining(text),
    });
  }
});

test('a backup restores into a new account with its links', async ({
  page,
  server,
  account,
  openDevice,
}) => {
  await seedAccount(account);
  const backup = await downloadExport(await openDevice('/export'), 'Back up everything');
  const newAccount = await signUpUser(server);
  await signIn(page, newAccount, '/import');
  await chooseFile(page, backup.name, backup.text);
  await page.getByRole('button', { name: 'Restore' }).click();

  await pollRows(newAccount, 'diary_entries').toMatchObject([{ body: 'Frost.' }]);
  const [goal] = await newAccount.client.readRows('goals');
  await pollRows(newAccount, 'todos').toMatchObject([{ goal_id: goal.id }]);
  await pollRows(newAccount, 'routine_checks').toHaveLength(1);
});
