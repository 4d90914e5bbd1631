import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { waitUntilSynced } from './support/session';
import {
  buildCheck,
  buildDiaryEntry,
  buildEvent,
  buildGoal,
  buildRoutine,
  buildTodo,
  buildVision,
} from '../support/rows';

const DIARY_PATH = `/diary/${TODAY}`;

const getInput = (page) => page.getByRole('textbox', { name: 'Diary entry' });
const getOtherVersion = (page) => page.getByRole('group', { name: 'Other version' });

function seedEntries({ client, user }, ...entries) {
  return client.pushRows({
    diary_entries: entries.map((fields) => buildDiaryEntry(user.id, { date: TODAY, ...fields })),
  });
}

function pollEntries({ client }) {
  return expect.poll(() => client.readRows('diary_entries'));
}

async function chooseAction(page, name) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name }).click();
}

test('text that never reached the server survives a restart', async ({ page, openApp }) => {
  await openApp(DIARY_PATH);
  await page.route('**/v1/sync/**', (route) => route.abort());
  await getInput(page).pressSequentially('Frost on the riv');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.reload();
  await expect(getInput(page)).toHaveValue('Frost on the riv');
});

test('opening an entry and leaving sends nothing', async ({ page, account, openApp }) => {
  await seedEntries(account, { body: 'Frost.\n', mood: 4 });
  await openApp();
  const { cursor } = await account.client.pullAll();
  await page.getByRole('button', { name: 'Write today' }).click();
  await getInput(page).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await waitUntilSynced(page);
  expect((await account.client.pullAll(cursor)).changes).toEqual([]);
});

test('a mood alone is an entry, until it is cleared', async ({ page, account, openApp }) => {
  await openApp(DIARY_PATH);
  await page.getByRole('radio', { name: 'Good' }).click();
  await pollEntries(account).toMatchObject([{ date: TODAY, mood: 4, body: '' }]);
  await page.getByRole('radio', { name: 'Good' }).click();
  await pollEntries(account).toEqual([]);
});

test('a moment starts a timed line at the end', async ({ page, account, openApp }) => {
  await seedEntries(account, { body: 'Frost.' });
  await openApp(DIARY_PATH);
  await getInput(page).press('Home');
  await page.getByRole('button', { name: 'Add a moment' }).click();
  await page.keyboard.type('A heron');
  await expect(getInput(page)).toHaveValue(/^Frost\.\n\n09:2\d – A heron$/);
});

test('a paste past the limit is shown whole and set aside', async ({ page, account, openApp }) => {
  const body = 'word '.repeat(2000);
  await openApp(DIARY_PATH);
  await getInput(page).fill(`${body}The end.`);
  await expect(page.getByRole('alert')).toContainText('Nothing is lost');
  await expect(page.getByText('10,008 / 10,000')).toBeVisible();
  await expect(getInput(page)).toHaveValue(`${body}The end.`);
  await pollEntries(account).toMatchObject([{ body, other_versions: ['The end.'] }]);
});

test('the page shows the recorded day and earlier entries', async ({ page, account, openApp }) => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const routine = buildRoutine({ goal_id: goal.id });
  await account.client.pushRows({
    visions: [vision],
    goals: [goal],
    routines: [routine],
    routine_checks: [buildCheck(routine, TODAY)],
    events: [buildEvent({ date: TODAY })],
    todos: [buildTodo({ done: true, done_at: `${TODAY}T08:00:00Z` })],
  });
  await seedEntries(account, { date: '2025-01-07', body: 'First snow.' });
  await openApp(DIARY_PATH);
  for (const title of ['Physio appointment', 'Easy run', 'Buy running socks']) {
    await expect(page.getByText(title).filter({ visible: true })).toBeVisible();
  }
  await page.getByRole('button', { name: 'First snow. 2 years ago' }).click();
  await expect(getInput(page)).toHaveValue('First snow.');
});

test('moving onto a day that has an entry keeps both texts', async ({ page, account, openApp }) => {
  await seedEntries(account, { body: 'Frost.' }, { date: '2027-01-06', body: 'Rain.' });
  await openApp(DIARY_PATH);
  await chooseAction(page, 'Move to another day');
  await page.getByRole('radio', { name: '6 January 2027', exact: true }).click();
  await expect(page.getByText('That day has an entry')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Add after it' }).click();
  await expect(getInput(page)).toHaveValue('Rain.\n\nFrost.');
  await pollEntries(account).toMatchObject([{ date: '2027-01-06', body: 'Rain.\n\nFrost.' }]);
});

test('Undo of a move restores both days', async ({ page, account, openApp }) => {
  await seedEntries(account, { body: 'Frost.' }, { date: '2027-01-06', body: 'Rain.' });
  await openApp(DIARY_PATH);
  await chooseAction(page, 'Move to another day');
  await page.getByRole('radio', { name: '6 January 2027', exact: true }).click();
  await page.getByRole('button', { name: 'Add after it' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getInput(page)).toHaveValue('Frost.');
  await pollEntries(account).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ date: '2027-01-06', body: 'Rain.' }),
      expect.objectContaining({ date: '2027-01-07', body: 'Frost.' }),
    ]),
  );
});

test('Undo brings a deleted entry back', async ({ page, account, openApp }) => {
  await seedEntries(account, { body: 'Frost.', mood: 4 });
  await openApp(DIARY_PATH);
  await chooseAction(page, 'Delete entry');
  await expect(page.getByRole('button', { name: 'How is your day going?' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: 'Frost.' })).toBeVisible();
  await waitUntilSynced(page);
  await pollEntries(account).toMatchObject([{ body: 'Frost.', mood: 4 }]);
});

test('Undo of a delete fills the reopened page', async ({ page, account, openApp }) => {
  await seedEntries(account, { body: 'Frost.' });
  await openApp(DIARY_PATH);
  await chooseAction(page, 'Delete entry');
  await page.getByRole('button', { name: 'Write today' }).click();
  await getInput(page).waitFor();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getInput(page)).toHaveValue('Frost.');
  await expect(getOtherVersion(page)).toHaveCount(0);
});

test('a covered page shows the entry that was moved onto its day', async ({
  page,
  account,
  openApp,
}) => {
  await seedEntries(account, { body: 'Frost.' }, { date: '2026-12-07', body: 'Snow.' });
  await openApp(DIARY_PATH);
  await page.getByRole('button', { name: 'Snow.' }).click();
  await expect(getInput(page)).toHaveValue('Snow.');
  await chooseAction(page, 'Move to another day');
  await page.getByRole('dialog').getByText('Today', { exact: true }).click();
  await page.getByRole('button', { name: 'Add after it' }).click();
  await expect(getInput(page)).toHaveValue('Frost.\n\nSnow.');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByLabel('Diary entry')).toHaveValue('Frost.\n\nSnow.');
});

test('a line break that replaces the whole text stays in the editor', async ({ page, openApp }) => {
  await openApp(DIARY_PATH);
  await getInput(page).fill('Frost.');
  await getInput(page).fill('\n');
  await page.keyboard.type('Rain.');
  await expect(getInput(page)).toHaveValue('\nRain.');
});

test('a pull leaves the open editor alone, and its text is kept', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(DIARY_PATH);
  await getInput(page).fill('Frost.');
  await pollEntries(account).toMatchObject([{ body: 'Frost.' }]);
  const [entry] = await account.client.readRows('diary_entries');
  const updated_at = new Date(Date.parse(entry.updated_at) + 1).toISOString();
  await account.client.pushRows({ diary_entries: [{ ...entry, body: 'Rain.', updated_at }] });

  await page.clock.fastForward('00:20');
  await expect(getOtherVersion(page)).toContainText('Rain.');
  await page.keyboard.type(' Sun.');
  await pollEntries(account).toMatchObject([{ body: 'Frost. Sun.', other_versions: ['Rain.'] }]);
});

for (const [choice, body] of [
  ['Keep instead', 'Rain.'],
  ['Append', 'Frost.\n\nRain.'],
  ['Discard', 'Frost.'],
]) {
  test(`"${choice}" resolves the other version`, async ({ page, account, openApp }) => {
    await seedEntries(account, { body: 'Frost.', other_versions: ['Rain.'] });
    await openApp(DIARY_PATH);
    await getOtherVersion(page).getByRole('button', { name: choice }).click();
    await expect(getInput(page)).toHaveValue(body);
    await pollEntries(account).toMatchObject([{ body, other_versions: [] }]);
  });
}

test('undoing a discard keeps what was typed since', async ({ page, account, openApp }) => {
  await seedEntries(account, { body: 'Frost.', other_versions: ['Rain.'] });
  await openApp(DIARY_PATH);
  await page.getByRole('button', { name: 'Discard' }).click();
  await getInput(page).fill('Frost. Sun.');
  await page.getByRole('button', { name: 'Undo' }).click();
  await pollEntries(account).toMatchObject([{ body: 'Frost. Sun.', other_versions: ['Rain.'] }]);
});

test('an entry with another version is accessible', async ({ page, account, openApp }) => {
  await seedEntries(account, { body: 'Frost.', mood: 2, other_versions: ['Rain.'] });
  await openApp(DIARY_PATH);
  await expect(getOtherVersion(page)).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});
