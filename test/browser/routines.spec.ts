import { addDays } from '@domain/dates/localDate';

import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { readCheckDates, seedRoutines } from './support/routinePlan';
import { buildWeekly } from '../support/routineLogs';

const getMenuButtons = (page) => getButton(page, /^Actions for/);

async function chooseFrequency(page, name) {
  await getButton(page, /^Frequency/).click();
  await page.getByRole('radio', { name }).click();
}

test.describe('the Routine page', () => {
  test('filters by state', async ({ page, account, openApp }) => {
    await seedRoutines(account, [
      { title: 'Easy run' },
      { title: 'Hill repeats', start_date: '2027-01-14' },
      { title: 'Walk', end_date: '2027-01-06' },
    ]);
    await openApp('/routines');
    await expect(getMenuButtons(page)).toHaveCount(3);

    const titlesByFilter = { Scheduled: 'Hill repeats', 'In progress': 'Easy run', Ended: 'Walk' };
    for (const [filter, title] of Object.entries(titlesByFilter)) {
      await page.getByRole('radio', { name: filter }).click();
      await expect(getMenuButtons(page)).toHaveCount(1);
      await expect(getMenuButtons(page)).toHaveAccessibleName(`Actions for ${title}`);
    }
  });

  test('searches without accents', async ({ page, account, openApp }) => {
    await seedRoutines(account, [{}, { title: 'Café conversation' }]);
    await openApp('/routines');
    await page.getByRole('searchbox').fill('cafe');
    await expect(getMenuButtons(page)).toHaveCount(1);
    await expect(getMenuButtons(page)).toHaveAccessibleName(/Café conversation/);
  });

  test('filters by goal', async ({ page, account, openApp }) => {
    await seedRoutines(account, [{}]);
    await seedRoutines(account, [{ title: 'Flashcards' }], { title: 'Reach B1' });
    await openApp('/routines');
    await getButton(page, 'Filter by goal').click();
    await page.getByRole('radio', { name: 'Reach B1' }).click();
    await expect(getMenuButtons(page)).toHaveCount(1);
    await expect(getMenuButtons(page)).toHaveAccessibleName(/Flashcards/);
  });

  test('checks past days from the start of the routine only', async ({
    page,
    account,
    openApp,
  }) => {
    await seedRoutines(account, [{}]);
    await openApp('/routines');
    await expect(page.getByRole('checkbox', { name: 'Friday 8 January' })).toBeDisabled();
    await getButton(page, 'Previous week').click();
    await expect(page.getByRole('checkbox', { name: '31 December' })).toBeDisabled();
    await page.getByRole('checkbox', { name: 'Saturday 2 January' }).click();

    await expect(page.getByText('1/7 that week')).toBeVisible();
    await expect.poll(() => readCheckDates(account)).toEqual(['2027-01-02']);
  });

  test('keeps both arrows on a narrow phone in an earlier year', async ({
    page,
    account,
    openApp,
  }) => {
    await seedRoutines(account, [{}]);
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp('/routines');
    await getButton(page, 'Previous week').click();
    await expect(page.getByText(/2026/)).toBeVisible();
    await expect(getButton(page, 'Next week')).toBeInViewport({ ratio: 1 });
  });

  test('ends a routine from its menu', async ({ page, account, openApp }) => {
    await seedRoutines(account, [{}]);
    await openApp('/routines');
    await getMenuButtons(page).click();
    await expect(getButton(page, /End routine/)).toBeInViewport();
    expect(await listAxeViolations(page)).toEqual([]);
    await getButton(page, /End routine/).click();
    await expect(page.getByText('Every day · until 6 Jan')).toBeVisible();
  });

  test('restores a deleted routine and its checks with Undo', async ({
    page,
    account,
    openApp,
  }) => {
    await seedRoutines(account, [{ checks: [TODAY] }]);
    await openApp('/routines');
    await getMenuButtons(page).click();
    await getButton(page, 'Delete routine').click();
    await getButton(page, /^Delete$/).click();
    await expect(page.getByText('No routines yet')).toBeVisible();
    await getButton(page, 'Undo').click();
    await expect(page.getByRole('checkbox', { name: 'Thursday 7 January' })).toBeChecked();
  });
});

test.describe('the routine editor', () => {
  test("adds a monthly routine from its goal's page", async ({ page, account, openApp }) => {
    await seedRoutines(account, [], { title: 'Reach B1' });
    const { goal } = await seedRoutines(account, []);
    await openApp(`/goals/${goal.id}`);
    await getButton(page, 'Add routine').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('  Long run ');
    await chooseFrequency(page, 'times a month');
    await getButton(page, 'Increase').click();
    await getButton(page, 'Save routine').click();

    await expect(page.getByText('4 times a month · 0/4 this month')).toBeVisible();
    await expect
      .poll(() => account.client.readRows('routines'))
      .toMatchObject([{ title: 'Long run', goal_id: goal.id, start_date: TODAY }]);
  });

  test('requires at least one chosen weekday', async ({ page, account, openApp }) => {
    await seedRoutines(account, []);
    await openApp('/routines/new');
    await page.getByRole('textbox', { name: 'Title' }).fill('Swim');
    await chooseFrequency(page, 'chosen weekdays');
    await getButton(page, 'Save routine').click();
    await expect(page.getByText('Choose at least one day.')).toBeVisible();

    await page.getByRole('checkbox', { name: 'Sunday' }).click();
    await getButton(page, 'Save routine').click();
    await expect
      .poll(() => account.client.readRows('routines'))
      .toMatchObject([{ weekdays: [0], freq_count: null }]);
  });

  test('rejects an end before the start', async ({ page, account, openApp }) => {
    const { routines } = await seedRoutines(account, [{ start_date: '2027-01-14' }]);
    await openApp(`/routines/${routines[0].id}/edit`);
    await getButton(page, /^End date/).click();
    await page.getByRole('radio', { name: '13 January 2027' }).click();
    await getButton(page, 'Save routine').click();

    await expect(page.getByText('The end date must be on or after the start date.')).toBeVisible();
    expect(await account.client.readRows('routines')).toMatchObject([{ end_date: null }]);
  });

  test('counts the checks that a delete removes', async ({ page, account, openApp }) => {
    await seedRoutines(account, [{ checks: ['2027-01-05', '2027-01-06'] }]);
    await openApp();
    await getButton(page, /^Easy run/).click();
    await getButton(page, 'Edit routine').click();
    await getButton(page, 'Delete routine').click();
    await expect(page.getByText('This also deletes 2 check-offs.')).toBeVisible();
    await getButton(page, /^Delete$/).click();

    await expect(getButton(page, /Add your first routine/)).toBeVisible();
    await expect.poll(() => readCheckDates(account)).toEqual([]);
  });
});

test.describe('stepping eight perfect weeks up from 3 to 5 a week', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    const start = addDays(TODAY, -55);
    const checks = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((week) =>
      [0, 3, 5].map((day) => addDays(start, week * 7 + day)),
    );
    const { goal } = await seedRoutines(account, [
      { ...buildWeekly(3), start_date: start, checks },
    ]);
    await openApp(`/goals/${goal.id}`);
    await getButton(page, /^Easy run/).click();
    await getButton(page, 'Edit routine').click();
    await getButton(page, 'Increase').click();
    await getButton(page, 'Increase').click();
    await getButton(page, 'Save routine').click();
  });

  test('"From now on" keeps the earlier weeks in the same routine', async ({ page }) => {
    await getButton(page, 'From now on').waitFor();
    expect(await listAxeViolations(page)).toEqual([]);
    await getButton(page, 'From now on').click();
    await expect(getVisibleText(page, '5 times a week · 2/3 this week')).toBeVisible();
    await expect(page.getByRole('img', { name: '24 of 25 check-offs so far' })).toHaveText('96%');
    await expect(page.getByRole('heading', { name: 'Earlier frequencies' })).toBeVisible();
  });

  test('"Correct its history" measures every week again', async ({ page }) => {
    await getButton(page, 'Correct its history').click();
    await expect(getVisibleText(page, '5 times a week · 2/5 this week')).toBeVisible();
    await expect(page.getByRole('img', { name: '24 of 40 check-offs so far' })).toHaveText('60%');
  });
});

test("a goal's page shows a routine's earlier history", async ({ page, account, openApp }) => {
  const checks = ['2026-06-01', '2026-06-02', '2026-06-03', TODAY];
  const { goal } = await seedRoutines(account, [{ start_date: '2026-06-01', checks }]);
  await openApp(`/goals/${goal.id}`);
  await expect(page.getByRole('img', { name: 'Easy run: 1 check-off' })).toBeVisible();
  await expect(page.getByText('Best 3 d')).toBeVisible();
  await getButton(page, /Earlier history/).click();
  await expect(page.getByRole('img', { name: 'Easy run: 3 check-offs' })).toBeVisible();
});
