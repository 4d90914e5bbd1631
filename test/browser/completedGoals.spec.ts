import { readFile } from 'node:fs/promises';

import { listDates } from '@domain/dates/localDate';

import { listAxeViolations } from './support/accessibility';
import { test as base, expect, TODAY } from './support/fixtures';
import { buildGoalRows, readGoal } from './support/goals';
import { getButton, getVisibleText } from './support/locators';
import { buildDiaryEntry, buildGoal, buildTodo, buildVision } from '../support/rows';

const PNG_WIDTH_OFFSET = 16;

const buildCompletion = (status, date) => ({
  status,
  completed_on: date,
  completed_at: `${date}T12:00:00.000Z`,
});

/** Seeds three completed goals and returns the newest, achieved at 27 of 30 checks. */
async function seedGoals(account) {
  const { goal, rows } = buildGoalRows(
    {
      title: 'Run 10 km',
      start_date: '2026-12-05',
      deadline: '2027-01-15',
      closing_note: 'Laying my kit out',
      ...buildCompletion('achieved', '2027-01-03'),
    },
    '2026-12-31',
  );
  const vision = buildVision({ title: 'Live by the sea', archived: true });
  const pastFields = { vision_id: vision.id, start_date: '2026-06-01', deadline: '2026-10-31' };
  await account.client.pushRows({
    ...rows,
    visions: [...rows.visions, vision],
    goals: [
      buildGoal({
        ...pastFields,
        title: 'Swim daily',
        ...buildCompletion('abandoned', '2026-08-02'),
      }),
      buildGoal({
        ...pastFields,
        title: 'Open a café',
        ...buildCompletion('achieved', '2026-11-14'),
      }),
      goal,
    ],
    todos: [buildTodo({ goal_id: goal.id, done: true, done_at: '2026-12-10T12:00:00.000Z' })],
    diary_entries: [
      buildDiaryEntry(account.user.id, {
        date: '2026-12-20',
        mood: 4,
        body: 'Frost on the river path',
      }),
      buildDiaryEntry(account.user.id, { date: '2027-01-04', mood: 3, body: 'The day after' }),
    ],
  });
  return goal;
}

const test = base.extend({
  /** The newest of three completed goals. */
  goal: async ({ account }, provide) => provide(await seedGoals(account)),
});

const getGoalRows = (page) => page.getByRole('button', { name: /(Achieved|Abandoned) \d/ });

test('an empty Plan has the button, and the empty list explains itself', async ({
  page,
  openApp,
}) => {
  await openApp('/plan');
  await getButton(page, 'Completed goals').click();
  await expect(page.getByText('Finished goals gather here')).toBeVisible();
});

test('the button is in the lower right and clears the last row', async ({
  page,
  account,
  openApp,
}) => {
  const vision = buildVision();
  const goals = Array.from({ length: 9 }, () => buildGoal({ vision_id: vision.id }));
  await account.client.pushRows({ visions: [vision], goals });
  await openApp('/plan');
  const buttonBox = await getButton(page, 'Completed goals').boundingBox();
  expect(buttonBox.x + buttonBox.width).toBeGreaterThan(360);
  expect(buttonBox.y).toBeGreaterThan(650);

  await page.mouse.move(100, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    const rowBox = await getButton(page, 'Add a goal to Run a marathon').boundingBox();
    expect(rowBox.y + rowBox.height).toBeLessThanOrEqual(buttonBox.y);
  }).toPass();
});

test('lists the goals newest first, by year, under their sky', async ({
  page,
  account,
  openApp,
}) => {
  await seedGoals(account);
  await openApp('/plan');
  await expect(getButton(page, 'Completed goals')).toContainText('3');
  await getButton(page, 'Completed goals').click();

  await expect(getGoalRows(page)).toContainText([
    'Achieved 3 Jan',
    'Achieved 14 Nov',
    'Abandoned 2 Aug',
  ]);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['2027', '2026']);
  await expect(getGoalRows(page).first()).toContainText('27 check-offs · 27-day streak');
  await expect(page.getByRole('img', { name: '2 stars in your sky' })).toBeVisible();
});

test('shows the first goal on the first screen of a small phone', async ({
  page,
  account,
  openApp,
}) => {
  await seedGoals(account);
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp('/completed-goals');
  await expect(getGoalRows(page).first()).toBeInViewport({ ratio: 1 });
});

test('keeps a long list virtualized and in position behind a story', async ({
  page,
  account,
  openApp,
}) => {
  const vision = buildVision();
  const goals = listDates({ start: '2026-01-01', end: '2026-06-30' }).map((date) =>
    buildGoal({
      vision_id: vision.id,
      title: `Goal ${date}`,
      start_date: date,
      ...buildCompletion('achieved', date),
    }),
  );
  await account.client.pushRows({ visions: [vision], goals });
  await openApp('/completed-goals');
  await getGoalRows(page).first().hover();
  await page.mouse.wheel(0, 2000);
  await getButton(page, /^Goal 2026-06-17/).click();

  await expect(getButton(page, 'Delete goal')).toBeVisible();
  expect(await page.getByText(/^Goal 2026/).count()).toBeLessThan(goals.length / 2);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Goal 2026-06-17/)).toBeInViewport();
});

test('downloads a picture of the year without private text', async ({ page, account, openApp }) => {
  await seedGoals(account);
  await openApp('/year-in-review?year=2026');
  await getButton(page, 'Share this year').click();
  await expect(page.getByRole('dialog')).toContainText(/1 goal achieved.*27check-offs/);
  await expect(page.getByRole('dialog')).not.toContainText(/Frost|Laying/);

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Download picture').click();
  expect((await downloadPromise).suggestedFilename()).toBe('waylight-year-2026.png');
});

test.describe('the list', () => {
  test.beforeEach(async ({ account, openApp }) => {
    await seedGoals(account);
    await openApp('/completed-goals');
  });

  test('a tap on a star opens its story and labels it', async ({ page }) => {
    await expect(getButton(page, 'Star: Run 10 km')).toBeVisible();
    const sky = page.getByRole('img', { name: '2 stars in your sky' });
    const { x, y, width, height } = await sky.locator('circle').last().boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);

    await expect(page.getByRole('heading', { name: 'Open a café' })).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Star: Open a café')).toBeVisible();
  });

  test('filters by vision and outcome', async ({ page }) => {
    await getButton(page, 'Vision: all').click();
    await page.getByRole('radio', { name: 'Live by the sea' }).click();
    await expect(getGoalRows(page)).toHaveCount(2);
    await page.getByRole('radio', { name: 'Achieved 1' }).click();
    await expect(getGoalRows(page)).toHaveText([/Open a café/]);
  });

  test('searches without case or accents', async ({ page }) => {
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill('CAFE');
    await expect(getGoalRows(page)).toHaveText([/Open a café/]);
    await page.getByRole('searchbox').fill('piano');
    await expect(page.getByText('No goals match')).toBeVisible();
  });

  test('reopening offers a new deadline and restores an archived vision', async ({ page }) => {
    await getButton(page, 'Reopen Swim daily').click();
    await expect(getButton(page, /^New deadline: .*7 Feb/)).toBeVisible();
    await getButton(page, 'Reopen goal').click();
    await getButton(page, 'Back').click();
    await expect(getButton(page, /^Swim daily/)).toContainText('31 days left');
  });

  test('deletes a goal after saying what goes with it', async ({ page }) => {
    await getButton(page, /^Run 10 km/).click();
    await getButton(page, 'Delete goal').click();
    await expect(page.getByText('1 routine and 27 check-offs. 1 to-do stays')).toBeVisible();
    await getButton(page, 'Delete').click();
    await expect(getGoalRows(page)).toHaveCount(2);
  });

  test('reviews a year by month, by vision and by day', async ({ page }) => {
    await getButton(page, 'Year in review 2026').click();

    await expect(page.getByRole('img', { name: 'November: 1 achieved' })).toBeVisible();
    await expect(page.getByText('1 achieved, 1 abandoned')).toBeVisible();
    await expect(page.getByRole('img', { name: '27 check-offs on 27 days in 2026' })).toBeVisible();
    await page.getByRole('radio', { name: '2027' }).click();
    await expect(page.getByRole('img', { name: 'January: 1 achieved' })).toBeVisible();
  });
});

test.describe('the story', () => {
  test.beforeEach(({ goal, openApp }) => openApp(`/goals/${goal.id}`));

  test('a milestone opens its day, and going back returns to the story', async ({ page }) => {
    await getButton(page, /^First step/).click();
    await expect(page.getByRole('heading', { name: /Sat.* 5 Dec/ })).toBeVisible();
    await page.goBack();
    await expect(getButton(page, /^First step/)).toBeVisible();
  });

  test('shows the story of a goal without changing it', async ({ page, account, goal }) => {
    const story = page.getByRole('main');

    for (const text of [
      'Run a marathon',
      '12 days early',
      '90%',
      'Best streak: 27 days',
      '27 d',
      'Laying my kit out',
      'Easy run',
      'Buy running socks',
      'Frost on the river path',
    ]) {
      await expect(story).toContainText(text);
    }
    await expect(story).not.toContainText('The day after');
    expect(await listAxeViolations(page)).toEqual([]);
    expect(await readGoal(account, goal)).toEqual(goal);
  });

  test('edits the closing note and keeps the completion', async ({ page, account, goal }) => {
    await getButton(page, 'Edit note').click();
    await page.getByRole('textbox', { name: 'What made it work?' }).fill('Good company');
    await getButton(page, 'Save note').click();
    await expect
      .poll(() => readGoal(account, goal))
      .toEqual({ ...goal, closing_note: 'Good company', updated_at: expect.any(String) });
  });

  test('reopens a goal after previewing its progress and routines', async ({
    page,
    account,
    goal,
  }) => {
    await getButton(page, 'Reopen').click();
    await expect(page.getByRole('dialog')).toContainText(/90%.*79%.*1 routine resumes\s*Easy run/);
    await getButton(page, 'Reopen goal').click();

    await expect(page.getByRole('img', { name: 'Progress 79%' })).toBeVisible();
    await expect
      .poll(() => readGoal(account, goal))
      .toMatchObject({
        status: 'active',
        completed_at: null,
        completed_on: null,
        deadline: goal.deadline,
      });
  });

  test('goes again with a copy and leaves the original unchanged', async ({
    page,
    account,
    goal,
  }) => {
    await getButton(page, 'Go again').click();
    await getButton(page, 'Start new goal').click();

    await expect(getVisibleText(page, '7 Jan – 17 Feb')).toBeVisible();
    await expect
      .poll(() => account.client.readRows('routines'))
      .toContainEqual(expect.objectContaining({ title: 'Easy run', start_date: TODAY }));
    expect(await readGoal(account, goal)).toEqual(goal);
  });

  test('downloads a picture card without private text', async ({ page }) => {
    await getButton(page, 'Share').click();
    await expect(page.getByRole('dialog')).toContainText('Run 10 km');
    await expect(page.getByRole('dialog')).not.toContainText(/Frost|Laying/);

    const downloadPromise = page.waitForEvent('download');
    await getButton(page, 'Download picture').click();
    const download = await downloadPromise;
    expect(download.suggestedFilename()).toBe('waylight-goal-2027-01-03.png');
    expect((await readFile(await download.path())).readUInt32BE(PNG_WIDTH_OFFSET)).toBeGreaterThan(
      1000,
    );
  });
});
