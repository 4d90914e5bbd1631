import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { chooseOption, getButton } from './support/locators';
import { scrollDownTo } from './support/scrollDownTo';
import { addTodo, expectServerTodos, getRow } from './support/todos';
import { buildDiaryEntry, buildEvent, buildTodo } from '../support/rows';

const getGroup = (page, title) => page.getByRole('group', { name: `To-dos: ${title}` });

function buildTodos(count, title, fields) {
  return Array.from({ length: count }, (_, index) =>
    buildTodo({ title: `${title} ${index}`, ...fields }),
  );
}

function expectRowCount(page, title, count) {
  return expect(getGroup(page, title).getByRole('checkbox')).toHaveCount(count);
}

async function startAdding(page, kind) {
  await getButton(page, 'Add to your day').click();
  await chooseOption(page, 'Add to your day', kind);
}

test.describe('a full day', () => {
  test.beforeEach(async ({ account, openApp }) => {
    const todos = [
      ...buildTodos(6, 'Late', { due_date: '2027-01-02' }),
      ...buildTodos(7, 'Due', { due_date: TODAY }),
      ...buildTodos(30, 'Undated'),
      buildTodo({ title: 'Tax return', due_date: '2027-01-12', lead_days: 5 }),
      buildTodo({ title: 'Passport', due_date: '2027-01-13', lead_days: 5 }),
    ];
    await account.client.pushRows({ todos });
    await openApp();
  });

  test('lists everything due, and three each of overdue and undated to-dos', async ({ page }) => {
    await expect(getButton(page, '14 to-dos · 6 late')).toBeInViewport();
    await expectRowCount(page, 'Overdue', 3);
    await expectRowCount(page, 'Today', 7);
    await expectRowCount(page, 'Due soon', 1);
    await expectRowCount(page, 'Anytime', 3);
    await expect(getRow(page, 'Tax return')).toContainText('Due in 5 days');
    expect(await listAxeViolations(page)).toEqual([]);
  });

  test('Move to today includes the collapsed overdue to-dos', async ({ page }) => {
    await getButton(page, 'Move to today').click();
    await expectRowCount(page, 'Today', 13);
  });

  test('a long group expands in place, and then leads to its view', async ({ page }) => {
    await getButton(page, '27 more').click();
    await expectRowCount(page, 'Anytime', 25);
    await getButton(page, '5 more in the full list').click();
    await expect(page.getByRole('radio', { name: 'Anytime 30' })).toBeChecked();
  });
});

test('due to-dos beyond the first 25 are left to the full list', async ({
  page,
  account,
  openApp,
}) => {
  const todos = Array.from({ length: 30 }, () => buildTodo({ due_date: TODAY }));
  await account.client.pushRows({ todos });
  await openApp();

  await (await scrollDownTo(getButton(page, '5 more in the full list'))).click();

  await expect(page.getByRole('radio', { name: 'Today 30' })).toBeChecked();
});

test('the summary opens the next event', async ({ page, account, openApp }) => {
  const events = [
    buildEvent({ title: 'Swim', date: TODAY, start_time: '07:00', end_time: '08:00' }),
    buildEvent({ title: 'Physio', date: TODAY, start_time: '10:00', end_time: '10:45' }),
  ];
  await account.client.pushRows({ events });
  await openApp();
  await getButton(page, 'Next event: Physio, 10:00').click();

  await expect(page).toHaveURL(`/events/${events[1].id}?date=${TODAY}`);
});

test.describe('the add button', () => {
  test('adds a to-do for the day', async ({ page, account, openApp }) => {
    await openApp();
    await startAdding(page, 'To-do');
    await addTodo(page, 'Call Sam');
    await expectServerTodos(account, [{ title: 'Call Sam', due_date: TODAY }]);
  });

  test('starts an event on the day', async ({ page, openApp }) => {
    await openApp();
    await startAdding(page, 'Event');
    await expect(getButton(page, 'Date: Today')).toBeVisible();
  });

  test('appends a timed line to the diary, once on a double tap', async ({
    page,
    account,
    openApp,
  }) => {
    const entry = buildDiaryEntry(account.user.id, { date: TODAY, body: 'Frost.', mood: 4 });
    await account.client.pushRows({ diary_entries: [entry] });
    await openApp();
    await startAdding(page, 'Diary line');
    await page.getByRole('textbox', { name: 'Diary line' }).fill('A heron');
    await getButton(page, 'Add to diary').dblclick();

    await expect
      .poll(() => account.client.readRows('diary_entries'))
      .toMatchObject([{ body: expect.stringMatching(/^Frost\.\n\n09:\d\d – A heron$/), mood: 4 }]);
  });
});
