import { chooseFile, downloadExport } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton, getCheckbox } from './support/locators';
import { signIn, waitUntilSynced } from './support/session';
import { signUpUser } from '../support/ApiClient';
import { buildCalendarText, buildVevent } from '../support/calendarFiles';
import { buildDaylioText, buildLoopZip, buildTickTickText } from '../support/trackerFiles';

const GAS = { list: 'Home', title: 'Pay the gas', date: '2027-01-07', repeat: 'FREQ=WEEKLY' };
const CALL = { title: 'Call Sam', createdAt: '2026-12-02T08:00:00' };
const TODOIST = 'TYPE,CONTENT,DATE\nsection,Home,\ntask,Weed,\ntask,Paint,2027-02-06';
const VOCAB_ENTRIES = ['2027-01-06,2,', '2027-01-05,3,', '2027-01-04,2,Verbs'];
const CHOIR = ['UID:1', 'SUMMARY:Choir', 'DTSTART:20270107T190000', 'RRULE:FREQ=WEEKLY'];

function buildHabitFile(vocabEntries, exportDate) {
  const gym = { name: 'Gym', entries: ['2027-01-05,2,'] };
  return buildLoopZip([{ name: 'Vocab', entries: vocabEntries }, gym], exportDate);
}

const FIRST_FILES = [
  ['ticktick.csv', buildTickTickText([GAS, CALL]), 'Added 1 list and 2 to-dos.'],
  ['todoist.csv', TODOIST, 'Added 2 to-dos.'],
  ['loop.zip', buildHabitFile(VOCAB_ENTRIES), 'Added 1 vision, 1 goal and 2 routines.'],
  ['daylio.csv', buildDaylioText([{ date: '2027-01-06', note: 'Tea' }]), 'Added 1 diary entry.'],
  ['home.ics', buildCalendarText(buildVevent(...CHOIR)), 'Added 1 event.'],
];

const LATER_TASKS = [
  { ...GAS, date: '2027-01-14', note: 'New account' },
  { ...CALL, title: 'Ring Sam' },
];
const LATER_MOMENTS = [
  { date: '2027-01-07', note: 'Rain' },
  { date: '2027-01-06', note: 'Tea' },
];
const LATER_FILES = [
  ['ticktick2.csv', buildTickTickText(LATER_TASKS, '2027-01-08'), 'Changed 2 to-dos.'],
  ['todoist2.csv', TODOIST.replace('02-06', '02-13'), 'Changed 1 to-do.'],
  ['loop2.zip', buildHabitFile(['2027-01-07,2,', ...VOCAB_ENTRIES]), 'Changed 1 routine.'],
  ['daylio2.csv', buildDaylioText(LATER_MOMENTS), 'Added 1 diary entry.'],
  [
    'home2.ics',
    buildCalendarText(buildVevent(...CHOIR, 'EXDATE:20270114T190000')),
    'Changed 1 event.',
  ],
];

async function importFiles(page, files) {
  for (const [name, content, summary] of files) {
    await chooseFile(page, name, content);
    await getButton(page, 'Import').click();
    await expect(page.getByText(summary, { exact: true })).toBeVisible();
  }
}

async function openSyncedToday(page) {
  await page.goto('/');
  await waitUntilSynced(page);
}

async function expectRowCounts({ client }, expectedCounts) {
  const countRows = async (table) => [table, (await client.readRows(table)).length];
  const readCounts = async () =>
    Object.fromEntries(await Promise.all(Object.keys(expectedCounts).map(countRows)));
  await expect.poll(readCounts).toEqual(expectedCounts);
}

test('later files from five apps, and a backup of the result, double nothing', async ({
  page,
  server,
  account,
  openDevice,
}) => {
  test.slow();
  const phone = await openDevice('/import');
  await importFiles(phone, FIRST_FILES);
  await openSyncedToday(phone);
  await getCheckbox(phone, GAS.title).click();
  await expectRowCounts(account, { todos: 5 });

  const tablet = await openDevice('/import');
  await tablet.context().setOffline(true);
  await importFiles(tablet, LATER_FILES);
  await tablet.context().setOffline(false);
  const counts = { todos: 5, todo_lists: 1, routine_checks: 4, diary_entries: 2, events: 2 };
  await expectRowCounts(account, counts);
  expect(await account.client.readRows('todos')).toContainEqual(
    expect.objectContaining({ done: false, due_date: '2027-01-14', note: 'New account' }),
  );

  await tablet.goto('/export');
  const backup = await downloadExport(tablet, 'Back up everything');
  const newAccount = await signUpUser(server);
  await signIn(page, newAccount, '/import');
  await chooseFile(page, backup.name, backup.text);
  await getButton(page, 'Restore').click();
  await expectRowCounts(newAccount, counts);
  for (const [name, content] of LATER_FILES) {
    await chooseFile(page, name, content);
    await expect(page.getByText(name)).toBeVisible();
    await expect(page.getByText('Nothing new')).toBeVisible();
  }
});

test('a habit that an offline device checked outlasts an Undo with its history', async ({
  page,
  context,
  account,
  openApp,
  openDevice,
}) => {
  const tablet = await openDevice('/import');
  await importFiles(tablet, [FIRST_FILES[2]]);
  await expectRowCounts(account, { routine_checks: 3 });
  await openApp();
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: /Vocab/ }).click();

  await getButton(tablet, 'Undo').click();
  await expectRowCounts(account, { routines: 0 });
  await context.setOffline(false);
  await expectRowCounts(account, { routines: 1, routine_checks: 3, routine_days: 1, breaks: 1 });
});

test('the preview says which to-dos are already done', async ({ page, openApp }) => {
  const lines = ['Title,Due date,Done', 'Weed,2027-01-05,yes', 'Paint,2027-01-06,no'];
  await openApp('/import');
  await chooseFile(page, 'garden.csv', lines.join('\n'));

  await expect(page.getByText('To-do · Done · 5 Jan', { exact: true })).toBeVisible();
  await expect(page.getByText('To-do · 6 Jan', { exact: true })).toBeVisible();
});
