import { listAxeViolations } from './support/accessibility';
import { expectEventDays, getDayCell, getEventRow, getGrid } from './support/calendar';
import { expect, test, TODAY } from './support/fixtures';
import { chooseOption, getButton } from './support/locators';
import { seedRoutines } from './support/routinePlan';
import {
  buildCheck,
  buildDiaryEntry,
  buildEvent,
  buildGoal,
  buildRoutine,
  buildTodo,
  buildVision,
} from '../support/rows';

async function seedMonth({ client, user }) {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id, deadline: '2027-01-20' });
  const routine = buildRoutine({ goal_id: goal.id, start_date: '2027-01-04' });
  await client.pushRows({
    visions: [vision],
    goals: [goal],
    routines: [routine],
    routine_checks: ['2027-01-04', '2027-01-05'].map((date) => buildCheck(routine, date)),
    events: [
      buildEvent({ date: TODAY, location: 'Café Luz' }),
      buildEvent({
        title: 'Porto trip',
        all_day: true,
        date: '2027-01-15',
        end_date: '2027-01-18',
      }),
    ],
    todos: [buildTodo({ due_date: TODAY }), buildTodo({ title: 'Pack', due_date: '2027-01-14' })],
    diary_entries: [buildDiaryEntry(user.id, { date: TODAY, mood: 4, body: 'Frost on the path.' })],
  });
}

const getMonthHeading = (page, name) => page.getByRole('heading', { level: 1, name });

const getAdjacentMonth = (page, name) =>
  page.getByRole('radiogroup', { name, includeHidden: true });

async function dragGrid(page, distance) {
  const { x, y, width, height } = await getGrid(page).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
}

async function swipeGrid(page, distance) {
  await dragGrid(page, distance);
  await page.mouse.up();
}

test.describe('with a month of records', () => {
  test.beforeEach(async ({ account, openApp }) => {
    await seedMonth(account);
    await openApp('/calendar');
  });

  test('cells draw and speak their dots, ring, flag and band', async ({ page }) => {
    const today = getDayCell(page, '7 January');
    await expect(today).toHaveAccessibleName(
      'Thursday 7 January, 1 event, 1 to-do, diary entry, 0 of 1 routine done',
    );
    const dotIds = await today
      .getByTestId(/^dot-/)
      .evaluateAll((dots) => dots.map((dot) => dot.dataset.testid));
    expect(dotIds).toEqual(['dot-event', 'dot-todo', 'dot-diary']);
    await expect(getDayCell(page, '20 January')).toHaveAccessibleName(/1 goal deadline$/);
    await expect(page.getByRole('radio').filter({ has: page.getByTestId('band') })).toHaveText([
      '15',
      '16',
      '17',
      '18',
    ]);
  });

  test('a hidden month keeps its scroll position and catches up on return', async ({ page }) => {
    const summary = page.getByText('routines kept');
    await summary.scrollIntoViewIfNeeded();
    await page.getByRole('tab', { name: 'Today' }).click();
    await expect(summary).toBeHidden();
    await page.getByRole('checkbox', { name: 'Easy run' }).click();

    await page.getByRole('tab', { name: 'Calendar' }).click();
    await expect(summary).toBeInViewport();
    await expect(getDayCell(page, '7 January')).toHaveAccessibleName(/1 of 1 routine done/);
  });

  test('a legend chip hides and shows its layer', async ({ page }) => {
    const chip = page.getByRole('checkbox', { name: 'Events' });
    await chip.uncheck();
    await expectEventDays(page, []);
    await expect(getDayCell(page, '7 January').getByTestId(/^dot-/)).toHaveCount(2);
    await chip.check();
    await expectEventDays(page, [7, 15, 16, 17, 18]);
  });

  test('the full-height month writes titles in its cells', async ({ page }) => {
    await page.getByRole('radio', { name: 'Full' }).click();
    await expect(getDayCell(page, '7 January')).toContainText('Physio appointment');
    await expect(getDayCell(page, '20 January')).toContainText('Finish a half marathon');
    await expect(getGrid(page).getByText('Porto trip')).toHaveCount(2);
    expect(await listAxeViolations(page)).toEqual([]);
  });

  test('ticking in the day’s list updates the ring and the summary', async ({ page }) => {
    await getDayCell(page, '6 January').click();
    await expect(page.getByRole('heading', { name: 'Wednesday 6 January' })).toBeVisible();
    await page.getByRole('checkbox', { name: 'Easy run' }).click();
    await expect(getDayCell(page, '6 January')).toHaveAccessibleName(/1 of 1 routine done/);

    await getDayCell(page, '14 January').click();
    await page.getByRole('checkbox', { name: 'Pack' }).click();
    await expect(page.getByText('75%routines kept1to-do done1day written')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Pack' })).toBeChecked();
    await expect(page.getByRole('img', { name: /mood/i })).toBeVisible();
  });

  test('a to-do is added to the selected day without leaving the month', async ({ page }) => {
    await getDayCell(page, '22 January').click();
    await getButton(page, 'Add to this day').click();
    await chooseOption(page, 'Friday 22 January', 'To-do');
    await page.getByRole('textbox', { name: 'New to-do' }).fill('Book a table');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('textbox', { name: 'New to-do' })).toBeEmpty();
    await page.keyboard.press('Escape');
    await expect(getDayCell(page, '22 January')).toHaveAccessibleName(/1 to-do$/);
    await expect(page.getByRole('checkbox', { name: 'Book a table' })).toBeVisible();
  });

  test('an event moves to another day from its row, with Undo', async ({ page }) => {
    await getButton(page, 'Actions for Physio appointment').click();
    await chooseOption(page, 'Physio appointment', 'Move to another day');
    await chooseOption(page, 'Move to', '12 January 2027');
    await expectEventDays(page, [12, 15, 16, 17, 18]);
    await getButton(page, 'Undo').click();
    await expectEventDays(page, [7, 15, 16, 17, 18]);
  });

  test('an event that is moved to the next month gets its dot there', async ({ page }) => {
    await getButton(page, 'Actions for Physio appointment').click();
    await chooseOption(page, 'Physio appointment', 'Move to another day');
    await getButton(page.getByRole('dialog'), 'Next month').click();
    await chooseOption(page, 'Move to', '12 February 2027');
    await getButton(page, 'Next month').click();

    await expectEventDays(page, [12]);
  });

  test('the agenda lists what is coming, and search narrows it', async ({ page }) => {
    await getButton(page, 'Agenda').click();
    const dayHeadings = page.getByRole('heading', { level: 2 });
    await expect(dayHeadings).toHaveText([/ 7 January/, /14 January/, /15 January/, /20 January/]);
    await page.getByRole('searchbox').fill('cafe');
    await expect(dayHeadings).toHaveText([/ 7 January/]);
    await expect(getEventRow(page, 'Physio appointment')).toBeVisible();
    await page.getByRole('searchbox').fill('dentist');
    await expect(page.getByText('Nothing matches')).toBeVisible();
  });
});

test('arrows, swipes and the jump turn the month at a constant height', async ({
  page,
  openApp,
}) => {
  await openApp('/calendar');
  const { height } = await getGrid(page).boundingBox();

  await getButton(page, 'Next month').click();
  await expect(getGrid(page).getByRole('radio')).toHaveCount(28);
  expect(await getGrid(page).boundingBox()).toMatchObject({ height });

  await swipeGrid(page, -120);
  await expect(getDayCell(page, '1 March')).toBeChecked();

  await getButton(page, 'March 2027').click();
  await getButton(page, 'Next year').click();
  await chooseOption(page, 'Go to a month', 'July 2028');
  await expect(getGrid(page).getByRole('radio')).toHaveCount(42);
  expect(await getGrid(page).boundingBox()).toMatchObject({ height });

  await getButton(page, 'Back to today').click();
  await expect(getMonthHeading(page, 'January 2027')).toBeVisible();
  await expect(getDayCell(page, '7 January')).toBeChecked();
});

for (const view of ['Month', 'Full']) {
  test(`the ${view} view shows its whole page`, async ({ page, openApp }) => {
    await openApp('/calendar');
    await page.getByRole('radio', { name: view, exact: true }).click();

    await expect(getGrid(page)).toBeInViewport({ ratio: 1 });
  });
}

test('a drag reveals the next month', async ({ page, openApp }) => {
  await openApp('/calendar');
  await dragGrid(page, -160);

  await expect(getAdjacentMonth(page, 'February 2027')).toBeInViewport({ ratio: 0.25 });
});

test('a drag that precedes the first layout event reveals the next month', async ({
  page,
  openApp,
}) => {
  await page.addInitScript(() => {
    ResizeObserver.prototype.observe = () => {};
  });
  await openApp('/calendar');
  await dragGrid(page, -160);

  await expect(getAdjacentMonth(page, 'February 2027')).toBeInViewport({ ratio: 0.25 });
});

test('a short drag returns to the same month', async ({ page, openApp }) => {
  await openApp('/calendar');
  const expectedBox = await getGrid(page).boundingBox();
  await swipeGrid(page, -30);

  await expect.poll(() => getGrid(page).boundingBox()).toEqual(expectedBox);
  await expect(getDayCell(page, '7 January')).toBeChecked();
});

test('an arrow after a swipe puts its month in the same position', async ({ page, openApp }) => {
  await openApp('/calendar');
  const expectedBox = await getGrid(page).boundingBox();
  await swipeGrid(page, -120);
  await getButton(page, 'Next month').click();

  await expect(getGrid(page)).toHaveAccessibleName('March 2027');
  await expect.poll(() => getGrid(page).boundingBox()).toEqual(expectedBox);
});

test('the grid follows a new week start at once', async ({ page, openApp }) => {
  await openApp('/calendar');
  const firstCell = getGrid(page).getByRole('radio').first();
  await expect(firstCell).toHaveAccessibleName(/^Monday,? 28 December/);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Sunday', exact: true }).click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(firstCell).toHaveAccessibleName(/^Sunday,? 27 December/);
});

test('the selection follows today past midnight', async ({ page, openApp }) => {
  await openApp('/calendar?date=2027-02-30');
  await expect(getDayCell(page, '7 January')).toBeChecked();
  await page.clock.fastForward('15:00:00');
  await expect(getDayCell(page, '8 January')).toBeChecked();
});

test('a wide window shows the month and the day side by side', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp('/calendar');
  const grid = await getGrid(page).boundingBox();
  const heading = await page.getByRole('heading', { name: 'Thursday 7 January' }).boundingBox();
  expect(heading.x).toBeGreaterThan(grid.x + grid.width);
});

test('the empty calendar points to the importer', async ({ page, openApp }) => {
  await openApp('/calendar');
  await page.getByRole('button', { name: /Bring your calendar in/ }).click();
  await expect(page).toHaveURL('/import');
});

for (const timezoneId of ['Asia/Seoul', 'Europe/Berlin', 'America/Denver']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('dates and times do not shift, even across a clock change', async ({
      page,
      account,
      openApp,
    }) => {
      await account.client.pushRows({
        events: [
          buildEvent({
            title: 'Birthday',
            all_day: true,
            date: '1990-03-01',
            rrule: 'FREQ=YEARLY',
          }),
          buildEvent({
            title: 'Night bus',
            date: '2027-03-14',
            start_time: '02:30',
            end_time: '03:30',
            rrule: 'FREQ=WEEKLY;COUNT=3',
          }),
        ],
      });
      await openApp('/calendar?date=2027-03-01');
      await expectEventDays(page, [1, 14, 21, 28]);
      await getDayCell(page, '28 March').click();
      await expect(getEventRow(page, 'Night bus')).toContainText('02:30');
    });
  });
}

test('a day with many items lists the rest on request', async ({ page, account, openApp }) => {
  const todos = Array.from({ length: 30 }, () => buildTodo({ due_date: TODAY }));
  await account.client.pushRows({ todos });
  await openApp('/calendar');
  const rows = page.getByRole('group', { name: 'Thursday 7 January' }).getByRole('checkbox');
  await expect(rows).toHaveCount(25);

  await getButton(page, '5 more').click();

  await expect(rows).toHaveCount(30);
});

test('the month’s summary counts what a weekly routine fell short by', async ({
  page,
  account,
  openApp,
}) => {
  const quota = { freq_type: 'weekly_n', freq_count: 2, start_date: '2026-11-30' };
  await seedRoutines(account, [{ ...quota, checks: ['2026-12-01', '2026-12-08'] }]);
  await openApp('/calendar?date=2026-12-08');
  await expect(page.getByText('25%routines kept')).toBeVisible();
});

test('the full month centres a diary dot in its own day', async ({ page, account, openApp }) => {
  const entry = buildDiaryEntry(account.user.id, { date: TODAY, mood: 4 });
  await account.client.pushRows({ diary_entries: [entry] });
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp('/calendar?view=full');

  const cell = getGrid(page).getByRole('radio', { checked: true });
  const dotBox = await cell.getByTestId('dot-diary').boundingBox();
  const cellBox = await cell.boundingBox();
  expect(dotBox.x + dotBox.width / 2).toBeCloseTo(cellBox.x + cellBox.width / 2, 0);
});
