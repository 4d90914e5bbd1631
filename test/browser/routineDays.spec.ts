import { listDates } from '@domain/dates/localDate';

import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { getButton, getCheckbox, getVisibleText } from './support/locators';
import { seedRoutines } from './support/routinePlan';
import { buildBreak, buildCheck, buildRoutineDay } from '../support/rows';

const WATER = { title: 'Water', daily_amount: 2, unit: 'glasses' };

test('+ fills the day, and Undo restores a cleared amount', async ({ page, account, openApp }) => {
  await seedRoutines(account, [WATER]);
  await openApp();
  await getButton(page, 'Add 1 to Water').click();
  await expect(page.getByText('1 of 2 glasses · 0/7 this week')).toBeVisible();
  await getButton(page, 'Add 1 to Water').dblclick();
  await expect(page.getByText('3 of 2 glasses · 1/7 this week')).toBeVisible();

  await getCheckbox(page, 'Water').click();
  await expect(page.getByText('0 of 2 glasses')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByText('3 of 2 glasses · 1/7 this week')).toBeVisible();
});

test('a day checked before the daily amount rose shows no shortfall', async ({
  page,
  account,
  openApp,
}) => {
  const { routines } = await seedRoutines(account, [{ ...WATER, daily_amount: 8 }]);
  await account.client.pushRows({
    routine_checks: [buildCheck(routines[0], TODAY)],
    routine_days: [buildRoutineDay(routines[0], TODAY, { amount: 4 })],
  });
  await openApp();
  await expect(page.getByText('4 glasses · 1/7 this week')).toBeVisible();
});

test('− removes a step, and the check that it made', async ({ page, account, openApp }) => {
  await seedRoutines(account, [WATER]);
  await openApp();
  await getButton(page, 'Add 1 to Water').dblclick();
  await getButton(page, 'Take 1 from Water').click();
  await expect(page.getByText('1 of 2 glasses · 0/7 this week')).toBeVisible();
});

test('a new amount withdraws the Undo of a cleared one', async ({ page, account, openApp }) => {
  await seedRoutines(account, [WATER]);
  await openApp();
  await getButton(page, 'Add 1 to Water').dblclick();
  await getCheckbox(page, 'Water').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await getCheckbox(page, 'Water').click();
  await expect(page.getByText('2 of 2 glasses')).toBeVisible();
  expect(await getButton(page, 'Undo').count()).toBe(0);
});

test('a bad amount gets an error and loses nothing', async ({ page, account, openApp }) => {
  const { routines } = await seedRoutines(account, [WATER]);
  await openApp(`/routines/${routines[0].id}`);
  await getButton(page, 'Tuesday 5 January, not done').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Hot day');
  const amountField = page.getByRole('textbox', { name: 'Amount' });
  for (const [text, message] of [
    ['lots', 'Enter a number.'],
    ['-1', 'Enter a number above zero.'],
    ['1.234', 'Use at most two decimals.'],
    ['9'.repeat(15), 'That number is too large.'],
  ]) {
    await amountField.fill(text);
    await getButton(page, 'Save day').click();
    await expect(page.getByText(message)).toBeVisible();
    await expect(amountField).toHaveValue(text);
  }
  expect(await listAxeViolations(page)).toEqual([]);

  await amountField.clear();
  await amountField.pressSequentially('0.5');
  await getButton(page, 'Save day').click();
  await expect(getButton(page, /5 January, not done, 0.5 glasses, has a note/)).toBeVisible();
});

test('the editor requires the amount that it counts', async ({ page, account, openApp }) => {
  const { routines } = await seedRoutines(account, [{}]);
  await openApp(`/routines/${routines[0].id}/edit`);
  await page.getByRole('switch', { name: 'Count an amount' }).click();
  await getButton(page, 'Save routine').click();
  await expect(page.getByText('Enter a number.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Amount a day' }).fill('10,000');
  await getButton(page, 'Save routine').click();
  await expect
    .poll(() => account.client.readRows('routines'))
    .toMatchObject([{ daily_amount: 10_000 }]);
});

test('a skipped routine stays on Today and can be unskipped', async ({
  page,
  account,
  openApp,
}) => {
  await seedRoutines(account, [{}]);
  await openApp();
  await getButton(page, /^Easy run/).click();
  await getButton(page, 'Skip today').click();
  await page.goBack();
  await expect(page.getByRole('group', { name: 'On a break' })).toContainText('Skipped');
  await getButton(page, 'Unskip Easy run').click();
  await expect(page.getByRole('group', { name: 'Due routines' })).toContainText('Easy run');
});

test('ending a break on Today keeps the streak', async ({ page, account, openApp }) => {
  await seedRoutines(account, [{ checks: listDates({ start: '2027-01-01', end: '2027-01-03' }) }]);
  const flu = buildBreak({ start_date: '2027-01-04', end_date: null, reason: 'Flu' });
  await account.client.pushRows({ breaks: [flu] });
  await openApp();
  await expect(page.getByText('From 4 Jan · Flu')).toBeVisible();
  await getButton(page, 'End break: All routines').click();

  await expect(page.getByRole('img', { name: 'Streak of 3 days' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /on a break/ })).toHaveCount(3);
});

test.describe('a routine with a note and a break', () => {
  test.beforeEach(async ({ account }) => {
    const [routine] = (await seedRoutines(account, [{}])).routines;
    await account.client.pushRows({
      routine_days: [buildRoutineDay(routine, '2027-01-05', { note: 'Sore knee' })],
      breaks: [
        buildBreak({
          routine_id: routine.id,
          start_date: TODAY,
          end_date: null,
          reason: 'Rest the knee',
        }),
      ],
    });
  });

  test('opens the note from search', async ({ page, openApp }) => {
    await openApp('/search');
    await page.getByRole('searchbox').fill('knee');
    await getButton(page, /Sore knee/).click();
    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Sore knee');
  });

  test('removes the break from search', async ({ page, account, openApp }) => {
    await openApp('/search');
    await page.getByRole('searchbox').fill('knee');
    await getButton(page, /Rest the knee/).click();
    await getButton(page, 'Remove break').click();
    await expect.poll(() => account.client.readRows('breaks')).toEqual([]);
  });

  test('counts both before a delete', async ({ page, openApp }) => {
    await openApp('/routines');
    await getButton(page, 'Actions for Easy run').click();
    await getButton(page, 'Delete routine').click();
    await expect(getVisibleText(page, 'This also deletes 1 logged day and 1 break.')).toBeVisible();
  });
});

test('a dragged routine keeps its place on Today', async ({ page, account, openApp }) => {
  await seedRoutines(account, [{}, { title: 'Stretch' }, WATER]);
  await openApp('/routines/order');
  await getButton(page, 'Move Water').hover();
  const { x, y } = await getButton(page, 'Move Easy run').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 10, { steps: 10 });
  await page.mouse.up();
  await expect(getButton(page, /^Move /).first()).toHaveAccessibleName('Move Water');

  await page.goto('/');
  const dueRoutines = page.getByRole('group', { name: 'Due routines' });
  await expect(dueRoutines).toContainText(/Water.*Easy run.*Stretch/);
});
