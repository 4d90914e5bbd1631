import { randomUUID } from 'node:crypto';

import { buildDeleteOp } from '@domain/sync/ops';

import { listAxeViolations } from './support/accessibility';
import { applyRemoteOp } from './support/applyRemoteOp';
import { expectEventDays, getDayCell, getEventRow } from './support/calendar';
import { expect, test, TODAY } from './support/fixtures';
import { chooseOption, getButton } from './support/locators';
import {
  buildBreak,
  buildEvent,
  buildGoal,
  buildRoutine,
  buildRoutineDay,
  buildTodo,
  buildVision,
} from '../support/rows';

const NEXT_WEEK_PATH = '/calendar?view=week&date=2027-01-13';

function buildRoutineRows(goalFields = {}) {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id, ...goalFields });
  const routine = buildRoutine({ goal_id: goal.id, freq_type: 'weekly_n', freq_count: 2 });
  return { visions: [vision], goals: [goal], routines: [routine] };
}

const buildShift = (date) =>
  buildEvent({ title: 'Day shift', date, start_time: '07:30', end_time: '15:30' });

/** The day's list under the month, or its row in the week. */
const getDayGroup = (page, dayAndMonth) =>
  page.getByRole('group', { name: new RegExp(`day,? ${dayAndMonth}$`) });

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function startDrag(page, source) {
  await source.scrollIntoViewIfNeeded();
  const { x, y } = await getCenter(source);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByTestId('drag-preview')).toBeVisible();
}

async function dropOn(page, target) {
  const { x, y } = await getCenter(target);
  await page.mouse.move(x, y, { steps: 5 });
  await page.mouse.up();
}

test.describe('the month', () => {
  test('an event is dragged from the list to a day, with Undo', async ({
    page,
    account,
    openApp,
  }) => {
    await account.client.pushRows({ events: [buildShift(TODAY)] });
    await openApp('/calendar');

    await startDrag(page, getEventRow(page, 'Day shift'));
    await dropOn(page, getDayCell(page, '18 January'));
    await expectEventDays(page, [18]);

    await getButton(page, 'Undo').click();
    await expectEventDays(page, [7]);
  });

  test('a touch drags a to-do instead of scrolling', async ({ page, account, openApp }) => {
    await account.client.pushRows({ todos: [buildTodo({ title: 'Pack', due_date: TODAY })] });
    await openApp('/calendar');
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });

    await sendTouch('touchStart', await getCenter(page.getByText('Pack', { exact: true })));
    await expect(page.getByTestId('drag-preview')).toBeVisible();
    await sendTouch('touchMove', await getCenter(getDayCell(page, '28 January')));
    await sendTouch('touchMove', await getCenter(getDayCell(page, '21 January')));
    await sendTouch('touchEnd');

    await expect(getDayCell(page, '21 January')).toHaveAccessibleName(/1 to-do$/);
  });

  test('a drag to the top edge scrolls the month back into view', async ({
    page,
    account,
    openApp,
  }) => {
    const todos = Array.from({ length: 15 }, () => buildTodo({ title: 'Pack', due_date: TODAY }));
    await account.client.pushRows({ todos });
    await openApp('/calendar');

    await startDrag(page, page.getByText('Pack', { exact: true }).nth(14));
    await page.mouse.move(200, 120, { steps: 5 });
    await expect(getDayCell(page, '8 January')).toBeInViewport({ ratio: 0.95 });
    await dropOn(page, getDayCell(page, '12 January'));

    await expect(getDayCell(page, '12 January')).toHaveAccessibleName(/1 to-do$/);
  });

  test('a series that is dragged in Full asks for its scope', async ({
    page,
    account,
    openApp,
  }) => {
    await account.client.pushRows({ events: [buildEvent({ rrule: 'FREQ=WEEKLY' })] });
    await openApp('/calendar?view=full');

    await startDrag(page, getDayCell(page, '21 January').getByTestId('title-bar'));
    await dropOn(page, getDayCell(page, '23 January'));
    await getButton(page, 'This and following').click();

    await page.getByRole('radio', { name: 'Month' }).click();
    await expectEventDays(page, [7, 14, 23, 30]);
  });

  test('a drag in Full moves the title under the finger', async ({ page, account, openApp }) => {
    const date = '2027-01-21';
    const todos = [buildTodo({ title: 'Pack', due_date: date })];
    await account.client.pushRows({ events: [buildShift(date)], todos });
    await openApp('/calendar?view=full');

    await startDrag(page, getDayCell(page, '21 January').getByTestId('title-bar').last());
    await dropOn(page, getDayCell(page, '23 January'));

    await expect(getDayCell(page, '23 January')).toContainText('Pack');
    await expect(getDayCell(page, '21 January')).toContainText('Day shift');
  });

  test('a drag ends when another device deletes its item', async ({ page, account, openApp }) => {
    const date = '2027-01-21';
    const todo = buildTodo({ due_date: date });
    await account.client.pushRows({ events: [buildShift(date)], todos: [todo] });
    await openApp('/calendar?view=full');
    await startDrag(page, getDayCell(page, '21 January').getByTestId('title-bar').last());

    const deleteOp = buildDeleteOp(randomUUID(), 'todos', todo.id, new Date().toISOString());
    await applyRemoteOp(page, account, deleteOp);

    await expect(page.getByTestId('drag-preview')).toBeHidden();
  });

  test('Move asks for the scope of a series too', async ({ page, account, openApp }) => {
    await account.client.pushRows({
      events: [buildEvent({ title: 'Choir', rrule: 'FREQ=WEEKLY' })],
    });
    await openApp('/calendar');

    await getButton(page, 'Actions for Choir').click();
    await chooseOption(page, 'Choir', 'Move to another day');
    await chooseOption(page, 'Move to', '10 January 2027');
    await getButton(page, 'This event').click();

    await expectEventDays(page, [10, 14, 21, 28]);
  });

  test('a shift is copied with one tap for each date, and one Undo', async ({
    page,
    account,
    openApp,
  }) => {
    await account.client.pushRows({ events: [buildShift(TODAY)] });
    await openApp('/calendar');

    await getButton(page, 'Actions for Day shift').click();
    await chooseOption(page, 'Day shift', 'Copy to days…');
    for (const day of [11, 12, 20]) {
      await page.getByRole('checkbox', { name: `${day} January 2027` }).click();
    }
    await getButton(page, 'Copy to 3 days').click();
    await expectEventDays(page, [7, 11, 12, 20]);
    await expect(getDayCell(page, '20 January')).toHaveAccessibleName(/8 hours booked$/);

    await getButton(page, 'Undo').click();
    await expectEventDays(page, [7]);
  });

  test('later rounds of a to-do show in the month and the agenda', async ({
    page,
    account,
    openApp,
  }) => {
    const todo = buildTodo({ title: 'Bins', due_date: TODAY, rrule: 'FREQ=WEEKLY;COUNT=3' });
    await account.client.pushRows({ todos: [todo] });
    await openApp('/calendar');
    const cells = page.getByRole('radio').filter({ has: page.getByTestId('dot-laterRound') });
    await expect(cells).toHaveText(['14', '21']);

    await getButton(page, 'Agenda').click();
    await expect(getButton(page, 'Bins Comes round again')).toHaveCount(2);
  });

  test('the day of an achievement names its goal', async ({ page, account, openApp }) => {
    const completion = { completed_on: TODAY, completed_at: '2027-01-07T08:00:00.000Z' };
    await account.client.pushRows(
      buildRoutineRows({ title: 'Swim a mile', status: 'achieved', ...completion }),
    );
    await openApp('/calendar');

    await expect(getDayCell(page, '7 January')).toHaveAccessibleName(/achieved Swim a mile/);
    await expect(getButton(page, 'Swim a mile Goal achieved')).toBeVisible();
  });

  test('the days of a break say so', async ({ page, account, openApp }) => {
    const breaks = [buildBreak({ start_date: '2027-01-12', end_date: '2027-01-13' })];
    await account.client.pushRows({ ...buildRoutineRows(), breaks });
    await openApp('/calendar');

    await expect(page.getByRole('radio', { name: /on a break/ })).toHaveText(['12', '13']);
  });
});

test.describe('the day', () => {
  test.beforeEach(async ({ account, openApp }) => {
    const rows = buildRoutineRows();
    await account.client.pushRows({
      ...rows,
      routine_days: [buildRoutineDay(rows.routines[0], TODAY, { planned: true })],
      events: [
        buildEvent({ title: 'Physio' }),
        buildEvent({ title: 'Review', start_time: '13:15', end_time: '15:00' }),
      ],
      todos: [
        buildTodo({ title: 'Ring the bank', due_date: TODAY, due_time: '14:00' }),
        buildTodo({ title: 'Invoice', duration_min: 45 }),
        buildTodo({ title: 'Paint the hall', duration_min: 240 }),
      ],
    });
    await openApp('/calendar');
  });

  test('lists its items in time order, with gaps and clashes', async ({ page }) => {
    await expect(getDayGroup(page, '7 January')).toHaveText(
      /Physio.*2 h 30 min free.*Review.*Ring the bankClashes with Review.*Easy run/,
    );
    expect(await listAxeViolations(page)).toEqual([]);
  });

  test('lists a planned routine once', async ({ page }) => {
    await expect(page.getByRole('checkbox', { name: 'Easy run' })).toHaveCount(1);
  });

  test('a gap takes a to-do that fits', async ({ page }) => {
    await page.getByText('2 h 30 min free').click();
    await expect(page.getByRole('dialog')).not.toContainText('Paint the hall');
    await getButton(page, 'Invoice 45 min').click();

    await expect(getDayGroup(page, '7 January')).toHaveText(/10:4511:30Invoice1 h 45 min free/);
  });

  test('the sheet of a gap offers no time that has passed', async ({ page }) => {
    await page.getByText('2 h 30 min free').click();
    await page.clock.fastForward('02:57:00');

    await expect(page.getByRole('button', { name: /^New event/ })).toContainText('12:20');
  });

  test('the sheet of a gap closes when the gap has passed', async ({ page }) => {
    await page.getByText('2 h 30 min free').click();
    await page.getByRole('dialog').waitFor();
    await page.clock.fastForward('04:00:00');

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('a gap takes a new event', async ({ page }) => {
    await page.getByText('2 h 30 min free').click();
    await page.getByRole('button', { name: /^New event/ }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Coffee');
    await getButton(page, 'Save event').click();

    await expect(getEventRow(page, 'Coffee')).toContainText('10:4511:45');
  });
});

test('an event clashes with a to-do from the night before', async ({ page, account, openApp }) => {
  await account.client.pushRows({
    todos: [buildTodo({ title: 'Bake', due_date: TODAY, due_time: '23:00', duration_min: 120 })],
    events: [buildEvent({ date: '2027-01-08', start_time: '00:30', end_time: '01:30' })],
  });
  await openApp('/calendar?date=2027-01-08');

  await expect(getDayGroup(page, '8 January')).toContainText('Clashes with Bake');
});

test('Today marks a planned routine that is also urgent', async ({ page, account, openApp }) => {
  const rows = buildRoutineRows();
  const routine = { ...rows.routines[0], freq_count: 4 };
  const routine_days = [buildRoutineDay(routine, TODAY, { planned: true })];
  await account.client.pushRows({ ...rows, routines: [routine], routine_days });
  await openApp('/');

  await expect(page.getByText('Planned for today · 4 to go, 4 days left')).toBeVisible();
});

test.describe('the week', () => {
  const getSessionDays = (page) =>
    getDayGroup(page, '\\d+ January').filter({ hasText: 'Easy run' });

  test.beforeEach(async ({ account, openApp }) => {
    await account.client.pushRows({
      ...buildRoutineRows(),
      events: ['2027-01-11', '2027-01-12', '2027-01-16'].map(buildShift),
      todos: [buildTodo({ title: 'Renew passport', due_date: '2027-01-05' })],
    });
    await openApp(NEXT_WEEK_PATH);
  });

  test('opens by address and turns by weeks', async ({ page }) => {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('11–17 Jan');
    expect(await listAxeViolations(page)).toEqual([]);

    await getButton(page, 'Next week').click();
    await expect(getDayGroup(page, '24 January')).toContainText('Free day');
  });

  test('a swipe turns the week, and leaves no hidden control focusable', async ({ page }) => {
    const { x, y } = await getCenter(getDayGroup(page, '14 January'));
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - 120, y, { steps: 8 });
    await page.mouse.up();

    await expect(getDayGroup(page, '21 January')).toBeInViewport({ ratio: 1 });
    expect(await listAxeViolations(page)).toEqual([]);
  });

  test('a day opens under the month', async ({ page }) => {
    await page.getByRole('button', { name: /^Tuesday,? 12 January/ }).click();

    await expect(getDayCell(page, '12 January')).toBeChecked();
  });

  test('a double tap on a day places a to-do and opens nothing', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Place Renew passport, overdue' }).click();
    const position = { x: 100, y: 25 };
    await page.getByRole('button', { name: /^Place on Thursday/ }).dblclick({ position });
    await expect(getDayGroup(page, '14 January')).toContainText('Renew passport');

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('an overdue to-do is placed with two taps', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Place Renew passport, overdue' }).click();
    await page.getByRole('button', { name: /^Place on Thursday/ }).click();

    await expect(getDayGroup(page, '14 January')).toContainText('Renew passport');
    await expect(page.getByRole('group', { name: 'Still to place' })).toHaveText('Easy run × 2');
  });

  test('the days are offered below the selected item, except one that it has', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Place Easy run × 2' }).click();
    const dayPicker = page.getByRole('group', { name: 'Days for Easy run' });
    const wednesday = dayPicker.getByRole('button', { name: 'Wednesday' });
    await wednesday.click();

    await expect(getSessionDays(page)).toHaveText([/^Wed13/]);
    await expect(wednesday).toBeDisabled();
  });

  test('Suggest days avoids the shifts, with one Undo', async ({ page }) => {
    await getButton(page, 'Suggest days').click();
    await expect(getSessionDays(page)).toHaveText([/^Wed13/, /^Sun17/]);

    await getButton(page, 'Undo').click();
    await expect(getSessionDays(page)).toHaveCount(0);
  });

  test('a session is dragged from the tray, and then to another day', async ({ page }) => {
    await startDrag(page, page.getByRole('checkbox', { name: 'Place Easy run × 2' }));
    await dropOn(page, getDayGroup(page, '13 January'));
    await startDrag(page, getButton(page, 'Easy run, routine'));
    await dropOn(page, getDayGroup(page, '15 January'));

    await expect(getSessionDays(page)).toHaveText([/^Fri15/]);
  });

  test('a session returns to the tray from its menu', async ({ page }) => {
    await getButton(page, 'Suggest days').click();
    await getButton(getDayGroup(page, '13 January'), 'Easy run, routine').click();
    await chooseOption(page, 'Easy run', 'Take off this day');

    await expect(page.getByRole('checkbox', { name: 'Place Easy run', exact: true })).toBeVisible();
  });
});
