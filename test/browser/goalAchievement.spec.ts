import { listAxeViolations } from './support/accessibility';
import { test as base, expect, TODAY } from './support/fixtures';
import { buildGoalRows, readGoal } from './support/goals';
import { chooseOption, getButton } from './support/locators';
import { buildGoal, buildRoutine } from '../support/rows';

const test = base.extend({
  /** Checked daily from 1 January until today. Its vision has a second active goal. */
  goal: async ({ account }, provide) => {
    const { goal, rows } = buildGoalRows({}, TODAY);
    const nextGoal = buildGoal({ vision_id: goal.vision_id, title: 'Finish a marathon' });
    await account.client.pushRows({ ...rows, goals: [goal, nextGoal] });
    await provide(goal);
  },
});

test.beforeEach(({ goal, openApp }) => openApp(`/goals/${goal.id}`));

async function achieveYesterdayWithContinuation(page) {
  await getButton(page, 'Mark as achieved').click();
  await getButton(page, 'Carry on Easy run').click();
  await page.getByRole('radio', { name: 'Finish a marathon' }).click();
  await getButton(page, 'Achieved on: Today').click();
  await getButton(page, 'Yesterday').click();
  await getButton(page, 'Save as achieved').click();
}

test('celebrates without motion and leads to the next goal', async ({ page }) => {
  await getButton(page, 'Mark as achieved').click();
  await getButton(page, 'Save as achieved').click();

  await expect(page.getByRole('dialog', { name: 'You made it' })).toContainText('Your first star');
  await expect(getButton(page, 'Skip animation')).toBeHidden();
  expect(await listAxeViolations(page)).toEqual([]);
  await getButton(page, 'Set next goal').click();
  await expect(getButton(page, 'Vision: Run a marathon')).toBeVisible();
});

test('celebrates from the editor, which the next goal replaces', async ({ page }) => {
  await getButton(page, 'Edit goal').click();
  await page.getByRole('radio', { name: 'Achieved' }).click();
  await getButton(page, 'Save goal').click();
  await getButton(page, 'Set next goal').click();

  await expect(page.getByRole('heading', { name: 'New goal' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'The way there' })).toBeVisible();
});

test('counts the checks after an earlier closing day in the year', async ({
  page,
  account,
  goal,
}) => {
  await getButton(page, 'Mark as achieved').click();
  await getButton(page, 'Achieved on: Today').click();
  await getButton(page, 'Yesterday').click();
  await expect(page.getByText('1 later check-off falls outside this goal')).toBeVisible();
  await getButton(page, 'Save as achieved').click();
  await expect.poll(() => readGoal(account, goal)).toMatchObject({ status: 'achieved' });

  await page.goto('/year-in-review');
  await expect(page.getByRole('img', { name: '7 check-offs on 7 days in 2027' })).toBeVisible();
});

test('reopening does not resume a continued routine', async ({ page, account, goal }) => {
  await achieveYesterdayWithContinuation(page);
  await getButton(page, 'Done').click();
  await expect.poll(() => readGoal(account, goal)).toMatchObject({ status: 'achieved' });
  await getButton(page, 'Reopen').click();
  await expect(page.getByText('1 routine carries on under another goal')).toBeVisible();
  await getButton(page, 'Reopen goal').click();
  await expect.poll(() => readGoal(account, goal)).toMatchObject({ status: 'active' });

  await page.goto('/year-in-review');
  await expect(page.getByRole('img', { name: '7 check-offs on 7 days in 2027' })).toBeVisible();
});

test('carries a routine on, and counts its checks once', async ({ page, account }) => {
  await achieveYesterdayWithContinuation(page);
  await expect
    .poll(() => account.client.readRows('routines'))
    .toContainEqual(expect.objectContaining({ title: 'Easy run', start_date: TODAY }));

  await page.goto('/year-in-review');
  await expect(page.getByRole('img', { name: '7 check-offs on 7 days in 2027' })).toBeVisible();
});

test('still lists a carried-on routine that ends before the closing day', async ({
  page,
  account,
  goal,
}) => {
  const routine = buildRoutine({ goal_id: goal.id, title: 'Hills', end_date: '2027-01-06' });
  await account.client.pushRows({ routines: [routine] });
  await page.reload();
  await getButton(page, 'Mark as achieved').click();
  await getButton(page, 'Achieved on: Today').click();
  await chooseOption(page, 'Achieved on', 'Yesterday');
  await getButton(page, 'Carry on Hills').click();
  await chooseOption(page, 'Carry on under', 'Finish a marathon');
  await getButton(page, 'Achieved on: Yesterday').click();
  await getButton(page, 'Today').click();

  await expect(page.getByText('From 8 Jan: Finish a marathon')).toBeVisible();
});

test('carried-on routines keep their order on Today', async ({ page, account, goal }) => {
  const routine = buildRoutine({ goal_id: goal.id, title: 'Core' });
  await account.client.pushRows({
    routines: [{ ...routine, created_at: `${TODAY}T08:00:00.000Z` }],
  });
  await page.reload();
  await page.clock.setFixedTime(`${TODAY}T10:00:00Z`);
  await getButton(page, 'Mark as achieved').click();
  for (const title of ['Easy run', 'Core']) {
    await getButton(page, `Carry on ${title}`).click();
    await chooseOption(page, 'Carry on under', 'Finish a marathon');
  }
  await getButton(page, 'Save as achieved').click();
  await expect.poll(() => account.client.readRows('routines')).toHaveLength(4);
  await page.clock.setFixedTime('2027-01-08T10:00:00Z');
  await page.goto('/');

  const rows = page.getByRole('group', { name: 'Due routines' }).getByText(/^(Easy run|Core)$/);
  await expect(rows).toHaveText(['Easy run', 'Core']);
});

test('a continued routine follows a closing day that is set back', async ({ page, account }) => {
  await getButton(page, 'Mark as achieved').click();
  await getButton(page, 'Carry on Easy run').click();
  await page.getByRole('radio', { name: 'Finish a marathon' }).click();
  await getButton(page, 'Save as achieved').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Edit goal').click();
  await getButton(page, 'Achieved on: Today').click();
  await getButton(page, 'Yesterday').click();
  await getButton(page, 'Save goal').click();

  await expect
    .poll(() => account.client.readRows('routines'))
    .toContainEqual(expect.objectContaining({ title: 'Easy run', start_date: TODAY }));
});
