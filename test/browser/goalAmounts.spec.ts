import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { getButton, getCheckbox, getVisibleText } from './support/locators';
import { buildGoal, buildGoalEntry, buildRoutine, buildTodo, buildVision } from '../support/rows';

const SAVINGS = { title: 'Save for the trip', target_amount: 5000, unit: '£' };
const WEIGHT = { measure: 'latest', start_amount: 82, target_amount: 76, unit: 'kg' };

const getField = (page, name) => page.getByRole('textbox', { name });

async function seedGoal(account, fields, entries = []) {
  const vision = buildVision();
  const dates = { start_date: '2026-12-09', deadline: '2027-04-30' };
  const goal = buildGoal({ vision_id: vision.id, ...dates, ...fields });
  await account.client.pushRows({
    visions: [vision],
    goals: [goal],
    goal_entries: entries.map((entry) => buildGoalEntry({ goal_id: goal.id, ...entry })),
  });
  return goal;
}

test.describe('the goal editor', () => {
  test('adds a number once its start and target are valid', async ({ page, account, openApp }) => {
    const goal = await seedGoal(account, {});
    await openApp(`/goals/${goal.id}/edit`);
    await page.getByRole('switch', { name: 'Track a number' }).click();
    await page.getByRole('radio', { name: 'The latest reading' }).click();
    await getField(page, 'Unit').fill('kg');
    await getField(page, 'Target').fill('less');
    await getButton(page, 'Save goal').click();
    await expect(page.getByText('Enter a number.')).toHaveCount(2);

    await getField(page, 'Starting at').fill('82');
    await getField(page, 'Target').fill('82');
    await expect(page.getByText('The target must be different from the start.')).toBeVisible();
    await getField(page, 'Target').fill('76');
    await getButton(page, 'Save goal').click();
    await expect(getVisibleText(page, 'aiming for 76 kg')).toBeVisible();
  });

  test('reads a target that was typed with its unit, before that unit', async ({
    page,
    account,
    openApp,
  }) => {
    const goal = await seedGoal(account, {});
    await openApp(`/goals/${goal.id}/edit`);
    await page.getByRole('switch', { name: 'Track a number' }).click();
    await getField(page, 'Target').fill('£900');
    await getField(page, 'Unit').fill('£');
    await getButton(page, 'Save goal').click();
    await expect(getVisibleText(page, '£900 to go')).toBeVisible();
  });

  test('keeps a suffix that matches only the start of the unit', async ({
    page,
    account,
    openApp,
  }) => {
    const goal = await seedGoal(account, {});
    await openApp(`/goals/${goal.id}/edit`);
    await page.getByRole('switch', { name: 'Track a number' }).click();
    await getField(page, 'Target').fill('50k');
    await getField(page, 'Unit').pressSequentially('kr');
    await expect(getField(page, 'Target')).toHaveValue('50k');
  });

  test('says what a new measure does to the entries', async ({ page, account, openApp }) => {
    const entries = [{ date: '2027-01-02', amount: 500 }, { amount: 750 }];
    const goal = await seedGoal(account, SAVINGS, entries);
    await openApp(`/goals/${goal.id}/edit`);
    await page.getByRole('radio', { name: 'The latest reading' }).click();
    await expect(page.getByText('latest one counts. The goal will stand at £750.')).toBeVisible();
  });
});

test.describe('entries', () => {
  test('logging shows the forecast and the weekly amount', async ({ page, account, openApp }) => {
    const goal = await seedGoal(account, SAVINGS);
    await openApp(`/goals/${goal.id}`);
    await getButton(page, 'Log').click();
    await expect(getField(page, 'Amount')).toBeFocused();
    await page.keyboard.type('1,250');
    expect(await listAxeViolations(page)).toEqual([]);
    await getButton(page, 'Save entry').click();

    await expect(page.getByText('At this rate: 7 Apr, 23 days early')).toBeVisible();
    await expect(page.getByText('£3,750 to go · £231 a week gets you there')).toBeVisible();
  });

  test('an amount may be typed with the goal’s unit', async ({ page, account, openApp }) => {
    const goal = await seedGoal(account, SAVINGS);
    await openApp(`/goals/${goal.id}`);
    await getButton(page, 'Log').click();
    await getField(page, 'Amount').fill('£900');
    await getButton(page, 'Save entry').click();
    await expect(getVisibleText(page, '£4,100 to go')).toBeVisible();
  });

  test('typing at once after the focus replaces the amount', async ({ page, account, openApp }) => {
    const goal = await seedGoal(account, SAVINGS, [{ amount: 500 }]);
    await openApp(`/goals/${goal.id}`);
    await getButton(page, /^\+ £500/).click();
    await getField(page, 'Note').focus();
    // A busy page runs its timers only after the pending keystrokes.
    await page.clock.pauseAt(`${TODAY}T10:00:00Z`);
    await getField(page, 'Amount').focus();
    await page.keyboard.type('1,');
    await page.clock.runFor(1);
    await page.keyboard.type('250');

    await expect(getField(page, 'Amount')).toHaveValue('1,250');
  });

  test('Undo restores a deleted entry', async ({ page, account, openApp }) => {
    const goal = await seedGoal(account, SAVINGS, [{ amount: 500 }]);
    await openApp(`/goals/${goal.id}`);
    await getButton(page, /^\+ £500/).click();
    await getButton(page, 'Delete entry').click();
    await expect(page.getByText('£5,000 to go')).toBeVisible();
    await getButton(page, 'Undo').click();
    await expect(page.getByText('£4,500 to go')).toBeVisible();
  });

  test('search opens an entry for editing', async ({ page, account, openApp }) => {
    await seedGoal(account, SAVINGS, [{ amount: 500, note: 'Sold the old bike' }]);
    await openApp('/search');
    await page.getByRole('searchbox').fill('bike');
    await getButton(page, /^Save for the trip/).click();
    await getField(page, 'Amount').fill('450');
    await getButton(page, 'Save entry').click();
    await expect(getButton(page, /^\+ £450/)).toBeVisible();
  });

  test('deleting the goal counts them', async ({ page, account, openApp }) => {
    const goal = await seedGoal(account, SAVINGS, [{}, {}]);
    await openApp(`/goals/${goal.id}/edit`);
    await getButton(page, 'Delete goal').click();
    await expect(page.getByText('This also deletes 2 logged entries.')).toBeVisible();
  });
});

test('Plan offers to achieve a goal that reaches its target', async ({
  page,
  account,
  openApp,
}) => {
  await seedGoal(account, SAVINGS, [{ amount: 4900 }]);
  await openApp('/plan');
  await getButton(page, /^Log progress/).click();
  await getField(page, 'Amount').fill('100');
  await getButton(page, 'Save entry').click();
  await expect(page.getByText('£5,000 of £5,000')).toBeVisible();

  await getButton(page, /^Mark as achieved/).click();
  await expect(page.getByRole('dialog', { name: 'Goal achieved' })).toBeVisible();
});

test('Plan counts the to-dos of a goal without routines', async ({ page, account, openApp }) => {
  const goal = await seedGoal(account, {});
  const todos = [true, true, true, false].map((done) => buildTodo({ goal_id: goal.id, done }));
  await account.client.pushRows({ todos });
  await openApp('/plan');
  await expect(page.getByText('3 of 4 to-dos')).toBeVisible();
});

test('Go again starts from the last reading', async ({ page, account, openApp }) => {
  const goal = await seedGoal(
    account,
    { ...WEIGHT, status: 'abandoned', completed_on: '2027-01-07' },
    [{ amount: 80.5 }],
  );
  await openApp(`/goals/${goal.id}`);
  await getButton(page, 'Go again').click();
  await getButton(page, 'Start new goal').click();
  await expect
    .poll(() => account.client.readRows('goals'))
    .toContainEqual(expect.objectContaining({ start_amount: 80.5, target_amount: 76 }));
});

test('Go again can be undone, and then repeated', async ({ page, account, openApp }) => {
  const goal = await seedGoal(account, { status: 'achieved', completed_on: '2027-01-07' });
  await account.client.pushRows({ routines: [buildRoutine({ goal_id: goal.id })] });
  await openApp(`/goals/${goal.id}`);
  await getButton(page, 'Go again').click();
  await getButton(page, 'Start new goal').click();
  await expect(getButton(page, 'Mark as achieved')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect.poll(() => account.client.readRows('goals')).toHaveLength(1);

  await getButton(page, 'Go again').click();
  await getButton(page, 'Start new goal').click();
  await expect.poll(() => account.client.readRows('routines')).toHaveLength(2);
});

test('the routine editor says which unit moves the goal', async ({ page, account, openApp }) => {
  const goal = await seedGoal(account, SAVINGS);
  const routine = buildRoutine({ goal_id: goal.id, daily_amount: 5, unit: 'pounds' });
  await account.client.pushRows({ routines: [routine] });
  await openApp(`/routines/${routine.id}/edit`);
  await expect(page.getByText('Only amounts in £ add to “Save for the trip”.')).toBeVisible();
  await getField(page, 'Unit').fill('£');
  await expect(page.getByText('These amounts add to “Save for the trip”.')).toBeVisible();
});

test.describe('in a locale with a decimal comma', () => {
  test.use({ locale: 'de-DE' });

  test('a reading is typed and shown with a comma', async ({ page, account, openApp }) => {
    await seedGoal(account, WEIGHT);
    await openApp('/plan');
    await getButton(page, /^Log progress/).click();
    await getField(page, 'Reading').fill('80,5');
    await getButton(page, 'Save entry').click();
    await expect(page.getByText('80,5 kg, aiming for 76 kg')).toBeVisible();
  });
});

test.describe('the first-run guide', () => {
  async function startSuggestedGoal(page, visionTitle, goalTitle) {
    for (const title of [visionTitle, goalTitle]) {
      await getButton(page, title).click();
      await getButton(page, 'Continue').click();
    }
    await getButton(page, 'Start today').click();
  }

  test('sets up a routine whose amount moves its goal', async ({ page, openApp }) => {
    await openApp('/start');
    await startSuggestedGoal(page, 'Feel fit and strong', 'Walk 200 km');
    await getCheckbox(page, /^Walk for 30 minutes/).click();
    await page.getByRole('tab', { name: 'Plan' }).click();
    await expect(page.getByText('2.5 of 200 km')).toBeVisible();
  });

  test('sets up a goal made of to-dos', async ({ page, openApp }) => {
    await openApp('/start');
    await startSuggestedGoal(page, 'Stay close to my people', 'Plan a weekend together');
    await expect(getButton(page, '1 to-do')).toBeVisible();
    await page.getByRole('tab', { name: 'Plan' }).click();
    await expect(page.getByText('0 of 3 to-dos')).toBeVisible();
  });
});

test('the year tells the amount of a goal from that of its copy', async ({
  page,
  account,
  openApp,
}) => {
  const completion = {
    status: 'achieved',
    completed_on: '2027-01-05',
    completed_at: '2027-01-05T10:00:00.000Z',
  };
  await seedGoal(account, { ...SAVINGS, ...completion }, [{ date: '2027-01-02', amount: 500 }]);
  await seedGoal(account, SAVINGS, [{ amount: 500 }]);
  await openApp('/year-in-review');

  await expect(getButton(page, '£500 Achieved 5 Jan · Save for the trip')).toBeVisible();
  await expect(getButton(page, '£500 Save for the trip')).toBeVisible();
});
