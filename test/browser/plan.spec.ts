import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { buildGoalRows, readGoal } from './support/goals';
import { getButton, getVisibleText } from './support/locators';
import { buildTodo, buildVision } from '../support/rows';

/** Seeds an active goal at 9 of 10 checks, with one open to-do. */
async function seedGoal(account, deadline = '2027-03-21') {
  const { goal, rows } = buildGoalRows({ start_date: '2026-12-29', deadline }, '2027-01-06');
  await account.client.pushRows({ ...rows, todos: [buildTodo({ goal_id: goal.id })] });
  return goal;
}

test.describe('visions', () => {
  test('previews and saves a new vision', async ({ page, account, openApp }) => {
    await openApp('/plan');
    await getButton(page, 'Write your first vision').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('A quieter mind');
    await page.getByRole('radio', { name: 'Teal' }).click();
    await expect(page.getByRole('dialog').getByText('A quieter mind').first()).toBeVisible();
    expect(await listAxeViolations(page)).toEqual([]);
    await getButton(page, 'Save vision').click();

    await expect(getButton(page, 'Edit vision: A quieter mind')).toBeVisible();
    await expect.poll(() => account.client.readRows('visions')).toMatchObject([{ color: 'teal' }]);
  });

  test('refuses to archive a vision that has an active goal', async ({
    page,
    account,
    openApp,
  }) => {
    await seedGoal(account);
    await openApp('/plan');
    await getButton(page, 'Edit vision: Run a marathon').click();
    await getButton(page, 'Archive vision').click();
    await expect(page.getByText('This vision has 1 goal under way.')).toBeVisible();
  });

  test('archives a vision and restores it from Info', async ({ page, account, openApp }) => {
    await account.client.pushRows({ visions: [buildVision()] });
    await openApp('/plan');
    await getButton(page, 'Edit vision: Run a marathon').click();
    await getButton(page, 'Archive vision').click();
    await expect(page.getByText('Where would you like to go?')).toBeVisible();
    await expect.poll(() => account.client.readRows('visions')).toMatchObject([{ archived: true }]);

    await page.goto('/visions');
    await getButton(page, /^Run a marathon/).click();
    await getButton(page, 'Restore vision').click();
    await expect
      .poll(() => account.client.readRows('visions'))
      .toMatchObject([{ archived: false }]);
  });

  test('deletes a vision after counting what goes with it', async ({ page, account, openApp }) => {
    await seedGoal(account);
    await openApp('/plan');
    await getButton(page, 'Edit vision: Run a marathon').click();
    await getButton(page, 'Delete vision').click();
    await expect(page.getByText('1 goal, 1 routine and 9 check-offs')).toBeVisible();
    await getButton(page, 'Delete').click();

    await expect.poll(() => account.client.readRows('goals')).toEqual([]);
    expect(await account.client.readRows('todos')).toMatchObject([{ goal_id: null }]);
  });
});

test.describe('goals', () => {
  test('creates a goal together with the first vision', async ({ page, openApp }) => {
    await openApp('/plan');
    await getButton(page, 'Add a vision or goal').click();
    await getButton(page, /^New goal/).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Save the deposit');
    await getButton(page, /^Add a vision Every/).click();
    await page.getByRole('dialog').getByRole('textbox', { name: 'Title' }).fill('Live by the sea');
    await getButton(page, 'Save vision').click();
    await expect(getButton(page, 'Vision: Live by the sea')).toBeVisible();
    await getButton(page, 'Save goal').click();

    await expect(page.getByRole('heading', { name: 'Save the deposit' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'No progress to measure yet' })).toHaveText('–');
  });

  test('shows the scene, deadline, progress and pace', async ({ page, account, openApp }) => {
    await seedGoal(account);
    await openApp('/plan');
    await expect(
      getButton(page, /^Edit vision/)
        .locator('radialGradient')
        .first(),
    ).toBeAttached();
    const row = getButton(page, /^Finish a half marathon/);
    await expect(row).toContainText('21 Mar · 73 days left · On pace');
    await expect(row).toContainText('90%');

    await row.click();
    await expect(page.getByRole('img', { name: 'Today: 9 of 10 expected' })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Buy running socks' })).toBeVisible();
  });

  test('becomes overdue at midnight and stays active', async ({ page, account, openApp }) => {
    const goal = await seedGoal(account, TODAY);
    await openApp('/plan');
    await expect(page.getByText('Due today').filter({ visible: true })).toBeVisible();
    await page.clock.fastForward('24:00:00');

    await expect(page.getByText('Overdue by 1 day')).toBeVisible();
    await expect(page.getByRole('group', { name: 'is overdue' }).getByRole('button')).toHaveText([
      'Achieved',
      'New deadline',
      'Abandon',
    ]);
    expect(await readGoal(account, goal)).toEqual(goal);
  });

  test('gives an overdue goal a new deadline', async ({ page, account, openApp }) => {
    await seedGoal(account, '2026-12-31');
    await openApp('/plan');
    await getButton(page, 'New deadline').click();
    await getButton(page, 'In a month').click();
    await expect(page.getByText('7 Feb · 31 days left')).toBeVisible();
  });
});

test.describe('closing a goal', () => {
  test('achieves it on an earlier day, with a note', async ({ page, account, openApp }) => {
    const goal = await seedGoal(account);
    await openApp(`/goals/${goal.id}`);
    await getButton(page, 'Mark as achieved').click();
    const sheet = page.getByRole('dialog', { name: 'Goal achieved' });
    await expect(sheet).toContainText(/1 routine ends with it\s*Easy run/);
    expect(await listAxeViolations(page)).toEqual([]);

    await getButton(page, 'Achieved on: Today').click();
    await getButton(page, 'Yesterday').click();
    await expect(sheet.getByText('100%')).toBeVisible();
    await page.getByRole('textbox', { name: 'What made it work?' }).fill('Early nights');
    await getButton(page, 'Save as achieved').click();
    await getButton(page, 'Done').click();

    await expect(page.getByText('Achieved 6 Jan · 74 days early')).toBeVisible();
    await expect
      .poll(() => readGoal(account, goal))
      .toMatchObject({
        status: 'achieved',
        completed_on: '2027-01-06',
        completed_at: expect.stringMatching(/^2027-01-06/),
        closing_note: 'Early nights',
      });
  });

  test('moves it from Plan to the count on the button', async ({ page, account, openApp }) => {
    await seedGoal(account);
    await openApp('/plan');
    await getButton(page, /^Finish a half marathon/).click();
    await getButton(page, 'Mark as achieved').click();
    await getButton(page, 'Save as achieved').click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Back').click();

    await expect(getButton(page, 'Completed goals')).toContainText('1');
    await expect(getButton(page, 'Add a goal to Run a marathon')).toBeVisible();
    await expect(getButton(page, /^Finish a half marathon/)).toBeHidden();
  });

  test('abandons it from the editor and completes its to-dos', async ({
    page,
    account,
    openApp,
  }) => {
    const goal = await seedGoal(account);
    await openApp(`/goals/${goal.id}/edit`);
    await page.getByRole('radio', { name: 'Abandoned' }).click();
    await expect(page.getByText('Every step you took still counts')).toBeVisible();
    await page.getByRole('radio', { name: 'Mark done' }).click();
    await getButton(page, 'Save goal').click();

    await expect(getVisibleText(page, 'Abandoned 7 Jan')).toBeVisible();
    await expect.poll(() => account.client.readRows('todos')).toMatchObject([{ done: true }]);
  });

  test('undoes the closing together with the deleted to-dos', async ({
    page,
    account,
    openApp,
  }) => {
    await seedGoal(account, '2026-12-31');
    await openApp('/plan');
    await getButton(page, 'Achieved').click();
    await page.getByRole('radio', { name: 'Delete' }).click();
    await getButton(page, 'Save as achieved').click();
    await getButton(page, 'Undo').click();

    await getButton(page, /^Finish a half marathon/).click();
    await expect(page.getByRole('checkbox', { name: 'Buy running socks' })).toBeVisible();
  });

  test('stays achieved when an offline device renames it later', async ({
    page,
    account,
    openApp,
    openDevice,
  }) => {
    const goal = await seedGoal(account);
    await openApp(`/goals/${goal.id}`);
    const tablet = await openDevice(`/goals/${goal.id}`);
    await getButton(tablet, 'Edit goal').click();
    await tablet.getByRole('textbox', { name: 'Title' }).fill('Run the Lisbon half');
    await tablet.context().setOffline(true);

    await getButton(page, 'Mark as achieved').click();
    await getButton(page, 'Save as achieved').click();
    await getButton(page, 'Done').click();
    await expect.poll(() => readGoal(account, goal)).toMatchObject({ status: 'achieved' });
    await getButton(tablet, 'Save goal').click();
    await expect(getButton(tablet, 'Mark as achieved')).toBeVisible();
    await tablet.context().setOffline(false);

    await expect(tablet.getByText('Achieved 7 Jan')).toBeVisible();
    expect(await readGoal(account, goal)).toMatchObject({
      title: 'Run the Lisbon half',
      status: 'achieved',
      completed_on: TODAY,
    });
  });
});
