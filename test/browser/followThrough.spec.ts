import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { chooseOption, getButton, getCheckbox } from './support/locators';
import { readCheckDates, seedRoutines } from './support/routinePlan';
import { waitUntilSynced } from './support/session';
import { buildRoutineRows } from '../support/routineRows';
import { buildEvent, buildTodo } from '../support/rows';

const getHeading = (page, name) => page.getByRole('heading', { name });
const getWelcomeCard = (page) => getButton(page, /^Welcome back/);
const pollRows = (account, table) => expect.poll(() => account.client.readRows(table));

test.describe('after an absence', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    await seedRoutines(account, [{ checks: ['2027-01-01'] }], { deadline: '2027-01-20' });
    await account.client.pushRows({ todos: [buildTodo({ due_date: '2027-01-03' })] });
    await openApp();
    await getWelcomeCard(page).click();
  });

  async function applyEveryChoice(page) {
    await page.getByRole('button', { name: 'Tick what you did' }).click();
    await page.getByRole('checkbox', { name: 'Easy run, Monday 4 January' }).click();
    await chooseOption(page, 'Tick what you did', 'Done');
    await page.getByRole('switch', { name: 'Finish a half marathon' }).click();
    await chooseOption(page, 'Welcome back', 'Start again today');
  }

  test('one button applies every choice', async ({ page, account }) => {
    await applyEveryChoice(page);

    await expect(page.getByRole('img', { name: 'Streak of 2 days' })).toBeVisible();
    await pollRows(account, 'goals').toMatchObject([{ deadline: '2027-01-25' }]);
    await pollRows(account, 'todos').toMatchObject([{ due_date: TODAY }]);
  });

  test('one Undo takes every choice back', async ({ page, account }) => {
    await applyEveryChoice(page);
    await getButton(page, 'Undo').click();
    await expect(getWelcomeCard(page)).toBeVisible();
    await waitUntilSynced(page);

    expect(await account.client.readRows('breaks')).toEqual([]);
    expect(await readCheckDates(account)).toEqual(['2027-01-01']);
    await pollRows(account, 'goals').toMatchObject([{ deadline: '2027-01-20' }]);
    await pollRows(account, 'todos').toMatchObject([{ due_date: '2027-01-03' }]);
  });

  test('leaving everything as it is writes only the answer', async ({ page, account }) => {
    expect(await listAxeViolations(page)).toEqual([]);
    await chooseOption(page, 'Welcome back', 'Leave everything as it is');

    await pollRows(account, 'users').toMatchObject([{ absence_dismissed_on: TODAY }]);
    await expect(getWelcomeCard(page)).toBeHidden();
    expect(await account.client.readRows('breaks')).toEqual([]);
  });
});

test('Welcome back leaves the first routine in view below it', async ({
  page,
  account,
  openApp,
}) => {
  await seedRoutines(account, Array(8).fill({ checks: [TODAY] }));
  await page.setViewportSize({ width: 360, height: 750 });
  await openApp();
  await page.clock.fastForward(6 * 24 * 3_600_000);

  const card = await getWelcomeCard(page).boundingBox();
  const checkbox = await getCheckbox(page, 'Easy run').first().boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(card.y).toBeLessThan(checkbox.y);
  expect(checkbox.y + checkbox.height).toBeLessThan(tabBar.y);
});

test.describe('a slipping routine', () => {
  test.beforeEach(async ({ account, openApp }) => {
    await seedRoutines(account, [
      { checks: ['2027-01-01', '2027-01-03'] },
      { title: 'Stretch', checks: ['2027-01-06'] },
    ]);
    await openApp();
  });

  test('is made easier from today on', async ({ page, account }) => {
    await expect(getHeading(page, 'You last did “Easy run” on Sunday')).toBeVisible();
    expect(await listAxeViolations(page)).toEqual([]);
    await getButton(page, 'Make it easier').click();
    await getButton(page, '3 times a week').click();

    await expect(getButton(page, 'Make it easier')).toBeHidden();
    await pollRows(account, 'routines').toContainEqual(
      expect.objectContaining({
        freq_count: 3,
        earlier_frequencies: [expect.objectContaining({ end_date: '2027-01-06' })],
      }),
    );
  });

  test('is no longer mentioned once it is on a break', async ({ page }) => {
    await getButton(page, 'Take a break').click();
    await chooseOption(page, 'Take a break', 'Save break');

    await expect(getButton(page, 'Undo')).toBeVisible();
    await expect(getButton(page, 'Make it easier')).toBeHidden();
  });
});

test('an overdue goal gets a new deadline from Today', async ({ page, account, openApp }) => {
  await seedRoutines(account, [{ checks: ['2027-01-03', '2027-01-06'] }], {
    deadline: '2027-01-06',
  });
  await openApp();
  await expect(getHeading(page, '“Finish a half marathon” was due yesterday')).toBeVisible();
  await getButton(page, 'New deadline').click();
  await page.getByRole('radio', { name: '29 January 2027' }).click();

  await pollRows(account, 'goals').toMatchObject([{ deadline: '2027-01-29' }]);
});

test.describe('on the last day of the week', () => {
  test.use({ now: '2027-01-10T18:00:00Z' });

  test('the review saves its answers and opens the next week', async ({
    page,
    account,
    openApp,
  }) => {
    await seedRoutines(account, [
      { checks: ['2027-01-04'] },
      { title: 'Stretch', checks: ['2027-01-02', '2027-01-06', '2027-01-09'] },
    ]);
    await openApp();
    await getButton(page, 'Review the week').click();
    await expect(page.getByText('3 of 14 kept').first()).toBeVisible();
    await page.getByRole('radio', { name: 'A week off' }).click();
    await page.getByRole('textbox', { name: 'A line for today’s diary' }).fill('A wet week.');
    await getButton(page, 'Finish and plan next week').click();

    await expect(page).toHaveURL(/\/calendar.*date=2027-01-11/);
    await pollRows(account, 'diary_entries').toMatchObject([{ body: 'A wet week.' }]);
    await pollRows(account, 'breaks').toMatchObject([{ end_date: '2027-01-16' }]);
    await pollRows(account, 'users').toMatchObject([{ reviewed_week_end: '2027-01-10' }]);
  });
});

test('Plan opens the review of the last week on any day', async ({ page, openApp }) => {
  await openApp('/plan');
  await getButton(page, 'Week in review').click();
  await expect(page.getByText(/^28 Dec 2026 – 3 Jan/)).toBeVisible();
});

test('the review tells a completed goal from its copy', async ({ page, account, openApp }) => {
  const completion = {
    status: 'achieved',
    completed_on: '2027-01-02',
    completed_at: '2027-01-02T10:00:00.000Z',
  };
  await seedRoutines(account, [{ checks: ['2027-01-01'] }], completion);
  await seedRoutines(account, [{ start_date: '2027-01-03' }]);
  await openApp('/week-in-review');
  await expect(page.getByText('Achieved 2 Jan')).toHaveCount(1);
});

test('a small phone shows the first routine above the tab bar', async ({
  page,
  account,
  openApp,
}) => {
  const rows = buildRoutineRows([{}]);
  const vision = {
    ...rows.visions[0],
    title: 'See Japan with the kids',
    description: 'Two weeks in spring, before they are too old to want to.',
  };
  await account.client.pushRows({
    ...rows,
    visions: [vision],
    events: [buildEvent()],
    todos: [buildTodo({ due_date: '2027-01-03' })],
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp();

  const checkbox = await getCheckbox(page, 'Easy run').boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(checkbox.y + checkbox.height).toBeLessThan(tabBar.y);
});
