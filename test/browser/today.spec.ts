import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { getButton, getCheckbox } from './support/locators';
import { readCheckDates, seedRoutines } from './support/routinePlan';
import { scrollDownTo } from './support/scrollDownTo';
import { buildWeekdays, buildWeekly } from '../support/routineLogs';
import { buildGoal, buildReview, buildVision } from '../support/rows';

test.describe('first run', () => {
  test('reaches the first check-off in six taps', async ({ page, account, openApp }) => {
    await openApp();
    await page.getByRole('button', { name: 'Add your first vision' }).click();
    await page.getByRole('button', { name: 'Feel fit and strong' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page.getByRole('textbox', { name: 'Goal title' })).toHaveValue(/Run 5 km/);
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'Start today' }).click();
    await getCheckbox(page, 'Easy run').click();

    await expect(page.getByText('1/3 this week')).toBeVisible();
    await expect.poll(() => readCheckDates(account)).toEqual([TODAY]);
  });

  test('keeps one corrected vision when the goal is skipped', async ({
    page,
    account,
    openApp,
  }) => {
    await openApp();
    await page.getByRole('button', { name: 'Add your first vision' }).click();
    await page.getByRole('textbox', { name: 'Vision title' }).fill('Sail the word');
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('textbox', { name: 'Goal title' }).waitFor();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('textbox', { name: 'Vision title' }).fill('Sail the world');
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('textbox', { name: 'Goal title' }).waitFor();
    await page.getByRole('button', { name: 'Skip' }).click();

    await expect(page.getByRole('button', { name: /Sail the world/ })).toBeVisible();
    await expect
      .poll(() => account.client.readRows('visions'))
      .toMatchObject([{ title: 'Sail the world' }]);
    expect(await account.client.readRows('goals')).toEqual([]);
  });

  test('drops the goal of a vision that was replaced', async ({ page, account, openApp }) => {
    await openApp('/start');
    await getButton(page, 'Feel fit and strong').click();
    await getButton(page, 'Continue').click();
    await page.getByRole('textbox', { name: 'Goal title' }).waitFor();
    await getButton(page, 'Continue').click();
    await page.getByRole('textbox', { name: 'Routine title' }).waitFor();
    await getButton(page, 'Back').click();
    await page.getByRole('textbox', { name: 'Goal title' }).waitFor();
    await getButton(page, 'Back').click();
    await page.getByRole('textbox', { name: 'Vision title' }).fill('Sail the world');
    await getButton(page, 'Continue').click();

    await expect(page.getByRole('textbox', { name: 'Goal title' })).toHaveValue('');
    await expect
      .poll(() => account.client.readRows('visions'))
      .toMatchObject([{ title: 'Sail the world' }]);
    expect(await account.client.readRows('goals')).toEqual([]);
  });

  test('is not called the first when a vision is archived', async ({ page, account, openApp }) => {
    await account.client.pushRows({ visions: [buildVision({ archived: true })] });
    await openApp();
    await expect(page.getByRole('button', { name: 'Add your next vision' })).toBeVisible();
  });

  test('leads from the routine prompt to a vision', async ({ page, openApp }) => {
    await openApp();
    await page.getByRole('button', { name: 'Add your first routine' }).click();
    await page.getByRole('button', { name: 'Start with a vision' }).click();
    await expect(page.getByRole('heading', { name: 'What do you dream of?' })).toBeVisible();
  });
});

test.describe('routines', () => {
  test('a check updates the count, the streak and the ring', async ({ page, account, openApp }) => {
    await seedRoutines(account, [
      { checks: ['2027-01-05', '2027-01-06'] },
      { title: 'Stretch' },
      { title: 'Swim', ...buildWeekdays(1) },
    ]);
    await openApp();
    await getCheckbox(page, 'Easy run').click();

    await expect(page.getByText('3/7 this week')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Streak of 3 days' })).toBeVisible();
    await expect(page.getByRole('img', { name: '1 of 2 routines done' })).toBeVisible();
  });

  test('a met quota moves only after the taps have stopped', async ({ page, account, openApp }) => {
    await seedRoutines(account, [
      { ...buildWeekly(2), checks: ['2027-01-05'] },
      { title: 'Stretch' },
    ]);
    await openApp();
    const initialBox = await getCheckbox(page, 'Easy run').boundingBox();
    await page.clock.pauseAt(`${TODAY}T10:00:00Z`);
    await getCheckbox(page, 'Easy run').click();
    await page.clock.runFor(1000);
    await getCheckbox(page, 'Stretch').click();
    await page.clock.runFor(1000);

    await expect(page.getByText('2/2 this week')).toBeVisible();
    expect(await getCheckbox(page, 'Easy run').boundingBox()).toEqual(initialBox);
    await page.clock.resume();
    await expect(
      getCheckbox(page.getByRole('group', { name: 'Done this week' }), 'Easy run'),
    ).toBeChecked();
  });

  test('a quota that needs every remaining day says so', async ({ page, account, openApp }) => {
    await seedRoutines(account, [{ ...buildWeekly(5), checks: ['2027-01-04'] }]);
    await openApp();
    await expect(page.getByText('4 to go, 4 days left')).toBeVisible();
  });

  test('the celebration shows only while every routine is done', async ({
    page,
    account,
    openApp,
  }) => {
    await seedRoutines(account, [{}]);
    await openApp();
    await getCheckbox(page, 'Easy run').press('Space');
    await expect(page.getByText('Routines done for today')).toBeVisible();
    await getCheckbox(page, 'Easy run').press('Space');
    await expect(page.getByText('Routines done for today')).toBeHidden();
  });
});

test.describe('visions', () => {
  test('a tap adds the review and a second tap removes it', async ({ page, account, openApp }) => {
    const vision = buildVision();
    const reviews = ['2026-12-08', '2026-12-09'].map((date) => buildReview(vision, date));
    await account.client.pushRows({ visions: [vision], vision_reviews: reviews });
    await openApp();
    const card = page.getByRole('button', { name: vision.title });

    await card.click();
    await expect(card).toContainText(/Reviewed today.*2 of the last 30 days/);
    await card.click();
    await expect(card).toContainText(/Tap to review.*1 of the last 30 days/);
  });

  test('a card shows the description and the nearest goal', async ({ page, account, openApp }) => {
    const vision = buildVision({ description: 'Finish strong.' });
    const goals = [
      buildGoal({ vision_id: vision.id }),
      buildGoal({ vision_id: vision.id, title: 'Run 10 km', deadline: '2027-03-01' }),
    ];
    await account.client.pushRows({ visions: [vision], goals });
    await openApp();
    await expect(page.getByRole('button', { name: vision.title })).toContainText(
      /Finish strong.*Run 10 km/,
    );
  });

  test('a long Plan scrolls to a new vision', async ({ page, account, openApp }) => {
    await account.client.pushRows({ visions: Array.from({ length: 12 }, () => buildVision()) });
    await openApp('/plan');
    await getButton(page, 'Add a vision or goal').click();
    await page.getByRole('button', { name: 'New vision' }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Sail the world');
    await getButton(page, 'Save vision').click();
    await expect(getButton(page, 'Add a goal to Sail the world')).toBeInViewport();
  });

  test('ten visions leave the first routines in view', async ({ page, account, openApp }) => {
    await seedRoutines(account, [{}, { title: 'Stretch' }]);
    await account.client.pushRows({ visions: Array.from({ length: 9 }, () => buildVision()) });
    await openApp();
    await expect(page.getByText('0 of 10 reviewed')).toBeVisible();
    await expect(getCheckbox(page, 'Stretch')).toBeInViewport({ ratio: 1 });
  });
});

test('a mood is saved in one tap', async ({ page, account, openApp }) => {
  await openApp();
  await page.getByRole('radio', { name: 'Good' }).click();
  await expect
    .poll(() => account.client.readRows('diary_entries'))
    .toMatchObject([{ date: TODAY, mood: 4 }]);
});

test.describe('other days', () => {
  test('a past day is checked from the week strip', async ({ page, account, openApp }) => {
    await seedRoutines(account, [{}]);
    await openApp();
    await page.getByRole('radio', { name: 'Tuesday 5 January' }).click();
    await expect(page.getByRole('heading', { name: 'Looking back' })).toBeVisible();
    await getCheckbox(page, 'Easy run').click();

    await expect(page.getByRole('radio', { name: '5 January, 1 of 1 routine done' })).toBeChecked();
    await expect.poll(() => readCheckDates(account)).toEqual(['2027-01-05']);
  });

  test('a future day from the picker cannot be checked', async ({ page, account, openApp }) => {
    await seedRoutines(account, [{}]);
    await openApp();
    await page.getByRole('button', { name: 'choose a day' }).click();
    await page.getByRole('radio', { name: '20 January 2027' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await expect(getCheckbox(page, 'Easy run')).toBeDisabled();
    expect(await listAxeViolations(page)).toEqual([]);
    await page.getByRole('button', { name: 'Back to today' }).click();
    await expect(getCheckbox(page, 'Easy run')).toBeEnabled();
  });

  test('a swipe on the week strip turns the week', async ({ page, openApp }) => {
    await openApp();
    const { x, y } = await page.getByRole('radio', { name: 'Tuesday 5 January' }).boundingBox();
    await page.mouse.move(x, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 200, y + 30, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByRole('radio', { name: '31 December' })).toBeChecked();
  });

  test('an invalid date in the address shows today', async ({ page, openApp }) => {
    await openApp('/?date=2027-02-30');
    await expect(page.getByRole('radio', { name: 'Thursday 7 January, today' })).toBeChecked();
  });
});

test.describe('at midnight', () => {
  test.use({ now: `${TODAY}T23:55:00Z` });

  test('the new day shows, and a tap writes the new date', async ({ page, account, openApp }) => {
    await seedRoutines(account, [{}]);
    await openApp();
    await page.clock.fastForward('07:00');
    await expect(page.getByRole('radio', { name: 'Friday 8 January, today' })).toBeChecked();
    await getCheckbox(page, 'Easy run').click();
    await expect.poll(() => readCheckDates(account)).toEqual(['2027-01-08']);
  });

  test('a viewed tomorrow follows the clock once it is today', async ({ page, openApp }) => {
    await openApp();
    await page.getByRole('radio', { name: 'Friday 8 January' }).click();
    await page.clock.fastForward('07:00');
    await expect(page.getByRole('radio', { name: 'Friday 8 January, today' })).toBeChecked();
    await page.clock.fastForward('24:00:00');
    await expect(page.getByRole('radio', { name: 'Saturday 9 January, today' })).toBeChecked();
  });
});

test.describe('a day with 40 routines', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    await seedRoutines(
      account,
      Array.from({ length: 40 }, (_, index) => ({ title: `Daily ${index + 10}` })),
    );
    await openApp();
    await getCheckbox(page, 'Daily 10').waitFor();
  });

  test('mounts its last section only after a scroll', async ({ page }) => {
    await expect(getButton(page, 'Write today')).toHaveCount(0);

    await expect(await scrollDownTo(getButton(page, 'Write today'))).toBeInViewport();
  });

  test('keeps a section mounted when it scrolls out of view', async ({ page }) => {
    const addButton = await (await scrollDownTo(getButton(page, 'Add to-do'))).elementHandle();
    await getCheckbox(page, 'Daily 10').check();

    expect(await addButton.evaluate((element) => element.isConnected)).toBe(true);
  });
});
