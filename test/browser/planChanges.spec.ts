import { addDays, listDates } from '@domain/dates/localDate';

import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { chooseOption, getButton } from './support/locators';
import { seedRoutines } from './support/routinePlan';
import { buildWeekly } from '../support/routineLogs';

const DECEMBER = { start: '2026-12-01', end: '2026-12-31' };

/** A goal for December, whose daily routine was fully checked and ended on the deadline. */
function seedDecemberGoal(account, goalFields = {}) {
  return seedRoutines(
    account,
    [{ start_date: DECEMBER.start, end_date: DECEMBER.end, checks: listDates(DECEMBER) }],
    { start_date: DECEMBER.start, deadline: DECEMBER.end, ...goalFields },
  );
}

function expectRoutines(account, routines) {
  return expect.poll(() => account.client.readRows('routines')).toMatchObject(routines);
}

test('saves a new frequency and a new start date together', async ({ page, account, openApp }) => {
  const { routines } = await seedRoutines(account, [
    { ...buildWeekly(2), start_date: '2027-01-04', checks: ['2027-01-05'] },
  ]);
  await openApp(`/routines/${routines[0].id}/edit`);
  await getButton(page, 'Increase').click();
  await getButton(page, /^Start date/).click();
  await chooseOption(page, 'Start date', /^2 January/);
  await getButton(page, 'Save routine').click();
  await getButton(page, 'From now on').click();

  const earlier_frequencies = [{ freq_count: 2, end_date: '2027-01-06' }];
  await expectRoutines(account, [{ freq_count: 3, start_date: '2027-01-02', earlier_frequencies }]);
});

test.describe('a new deadline after the routine ended', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    await seedDecemberGoal(account);
    await openApp('/plan');
    await getButton(page, 'New deadline').click();
    await getButton(page, 'In a month').click();
    await expect(page.getByText('“Easy run” would run until 7 Feb.')).toBeVisible();
  });

  test('extends the routine without counting the gap as missed', async ({ page }) => {
    expect(await listAxeViolations(page)).toEqual([]);
    await getButton(page, 'Extend routine').click();
    await expect(getButton(page, /31.days.left · On.pace/)).toContainText('97%');
  });

  test('has no pace status if the offer is declined', async ({ page }) => {
    await getButton(page, 'Only the goal').click();
    await expect(page.getByText('7 Feb · 31 days left', { exact: true })).toBeVisible();
  });

  test('reverts the goal and the routine with one Undo', async ({ page }) => {
    await getButton(page, 'Extend routine').click();
    await getButton(page, 'Undo').click();
    await expect(getButton(page, /Overdue.by.7.days/)).toContainText('100%');
  });
});

test('reopening with a new deadline extends the routine', async ({ page, account, openApp }) => {
  const { goal } = await seedDecemberGoal(account, {
    status: 'abandoned',
    completed_on: DECEMBER.end,
  });
  await openApp(`/goals/${goal.id}`);
  await getButton(page, /^Reopen/).click();
  await getButton(page.getByRole('dialog'), 'Reopen goal').click();
  await getButton(page, 'Extend routine').click();

  await expectRoutines(account, [{ end_date: '2027-02-07' }]);
});

test('a new start in the goal editor moves the routine', async ({ page, account, openApp }) => {
  const start_date = '2027-01-20';
  const { goal } = await seedRoutines(account, [{ start_date }], { start_date });
  await openApp(`/goals/${goal.id}/edit`);
  await getButton(page, /^Start date/).click();
  await getButton(page, /^Tomorrow/).click();
  await getButton(page, 'Save goal').click();
  await getButton(page, 'Move routine').click();

  await expectRoutines(account, [{ start_date: addDays(TODAY, 1) }]);
});

test('Plan shows a goal above 80% as slipping after three missed days', async ({
  page,
  account,
  openApp,
}) => {
  const checks = listDates({ start: DECEMBER.start, end: addDays(TODAY, -4) });
  await seedRoutines(account, [{ start_date: DECEMBER.start, checks }]);
  await openApp('/plan');

  await expect(getButton(page, /Slipping/)).toContainText('89%');
});
