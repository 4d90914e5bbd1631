import { randomUUID } from 'node:crypto';

import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { chooseOption, getButton, getCheckbox } from './support/locators';
import {
  addTodo,
  dragBy,
  expectList,
  expectServerTodos,
  getQuickAdd,
  getRow,
  startDrag,
} from './support/todos';
import { buildGoal, buildTodo, buildVision } from '../support/rows';

/** To-dos that are due today, without sort keys, created in the order of `titles`. */
function buildDueTodos(titles) {
  return titles.map((title, index) =>
    buildTodo({ title, due_date: TODAY, created_at: new Date(index).toISOString() }),
  );
}

async function seedGoal(account) {
  const vision = buildVision({ color: 'violet' });
  const goal = buildGoal({ vision_id: vision.id });
  await account.client.pushRows({ visions: [vision], goals: [goal] });
  return goal;
}

const openView = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function chooseSort(page, name) {
  await page.getByRole('button', { name: 'Sort:' }).click();
  await chooseOption(page, 'Sort', name);
  await expect(getButton(page, `Sort: ${name}`)).toBeVisible();
}

test('the empty list points to import', async ({ page, openApp }) => {
  await openApp('/todos');
  await getButton(page, 'Import from another app').click();
  await expect(page).toHaveURL('/import');
});

test.describe('a to-do of an achieved goal that was begun again', () => {
  const OPTION_NAMES = [/^Save Achieved 6 Jan · Run a marathon$/, /^Save Run a marathon$/];

  async function expectGoalOptions(page) {
    for (const name of OPTION_NAMES) await expect(page.getByRole('radio', { name })).toBeVisible();
  }

  test.beforeEach(async ({ account, openApp }) => {
    const vision = buildVision();
    const fields = { vision_id: vision.id, title: 'Save' };
    const achievedGoal = buildGoal({ ...fields, status: 'achieved', completed_on: '2027-01-06' });
    await account.client.pushRows({
      visions: [vision],
      goals: [achievedGoal, buildGoal(fields)],
      todos: [buildTodo({ title: 'Transfer', due_date: TODAY, goal_id: achievedGoal.id })],
    });
    await openApp('/todos');
  });

  test('the filter distinguishes the two goals', async ({ page }) => {
    await getButton(page, 'Filter: All goals').click();
    await expectGoalOptions(page);
  });

  test('the editor distinguishes the two goals', async ({ page }) => {
    await getRow(page, 'Transfer').click();
    await getButton(page, 'Goal: Save').click();
    await expectGoalOptions(page);
  });
});

test.describe('a full list', () => {
  test.beforeEach(async ({ account, openApp }) => {
    const { id: goal_id } = await seedGoal(account);
    const todos = [
      { title: 'Register', due_date: '2027-01-06', goal_id },
      { title: 'Renew passport', due_date: '2026-12-20', due_time: '08:00' },
      { title: 'Pack', due_date: TODAY, priority: 'high' },
      { title: 'Save 200', due_date: TODAY, due_time: '18:00' },
      { title: 'Book the Café', due_date: '2027-01-08' },
      { title: 'Race', due_date: '2027-03-21', goal_id },
      { title: 'Learn to juggle' },
      { title: 'Water plants', done: true, done_at: `${TODAY}T08:00:00Z` },
      { title: 'Tip', note: 'At the cafe', done: true, done_at: '2027-01-06T23:30:00Z' },
    ].map(buildTodo);
    await account.client.pushRows({ todos });
    await openApp('/todos');
  });

  test('is split into views with counts', async ({ page }) => {
    await expect(page.getByText('7 open · 1 done today')).toBeVisible();
    await expectList(page, [
      ...['Overdue', 'Renew passport', 'Register'],
      ...['Today', 'Save 200', 'Pack'],
      ...['Done today', 'Water plants'],
    ]);
    await openView(page, 'Upcoming 2');
    await expectList(page, ['Tomorrow', 'Book the Café', 'Sunday 21 March', 'Race']);
    await openView(page, 'Anytime 1');
    await expectList(page, ['Anytime', 'Learn to juggle']);
    await openView(page, 'Done');
    await expectList(page, ['Done today', 'Water plants', 'Done yesterday', 'Tip']);
  });

  test('is searched across views, ignoring accents', async ({ page }) => {
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill('cafe');
    await expectList(page, ['Tomorrow', 'Book the Café', 'Done yesterday', 'Tip']);
  });

  test('names a goal in its vision’s color, and filters by it', async ({ page }) => {
    const goalLabel = getRow(page, 'Register').getByText('Finish a half marathon');
    await expect(goalLabel).toHaveCSS('color', 'rgb(169, 139, 255)');

    await getButton(page, 'Filter: All goals').click();
    await chooseOption(page, 'Filter by goal', 'Finish a half marathon');
    await expectList(page, ['Overdue', 'Register']);
    await expect(page.getByRole('radio', { name: 'Upcoming 1' })).toBeVisible();
  });

  test('sorts by priority', async ({ page }) => {
    await chooseSort(page, 'By priority');
    await expectList(page, [
      ...['Overdue', 'Renew passport', 'Register'],
      ...['Today', 'Pack', 'Save 200'],
      ...['Done today', 'Water plants'],
    ]);
  });

  test('has accessible sheets and an accessible selection mode', async ({ page }) => {
    for (const name of ['Actions for Pack', 'Filter: All goals', 'Due date: Today']) {
      await getButton(page, name).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      expect(await listAxeViolations(page)).toEqual([]);
      await getButton(page, 'Close').click();
    }
    await getButton(page, 'Select').click();
    await getButton(page, 'Select all').click();
    await expect(page.getByRole('heading', { name: '4 selected' })).toBeVisible();
    expect(await listAxeViolations(page)).toEqual([]);
  });

  test('leaves a just completed to-do out of Move to today', async ({ page }) => {
    await getCheckbox(page, 'Register').click();
    await getButton(page, 'Move to today').click();
    await expect(page.getByText('“Renew passport” moved to today')).toBeVisible();
  });

  test('moves everything overdue to today in one tap', async ({ page }) => {
    await getButton(page, 'Move to today').click();
    await expectList(page, [
      ...['Today', 'Renew passport', 'Save 200', 'Pack', 'Register'],
      ...['Done today', 'Water plants'],
    ]);
  });
});

test.describe('three to-dos', () => {
  const INITIAL_LIST = ['Today', 'Alpha', 'Bravo', 'Charlie'];

  test.beforeEach(async ({ account, openApp }) => {
    await seedGoal(account);
    await account.client.pushRows({ todos: buildDueTodos(['Alpha', 'Bravo', 'Charlie']) });
    await openApp('/todos');
  });

  async function expectUndoableList(page, expectedLines) {
    await expectList(page, expectedLines);
    await getButton(page, 'Undo').click();
    await expectList(page, INITIAL_LIST);
  }

  test('swipes complete, reschedule and delete, each with Undo', async ({ page }) => {
    await dragBy(getRow(page, 'Alpha'), { x: 140 });
    await expectUndoableList(page, ['Today', 'Bravo', 'Charlie', 'Done today', 'Alpha']);

    await dragBy(getRow(page, 'Bravo'), { x: -140 });
    await getButton(page, 'Reschedule').click();
    await chooseOption(page, 'Move to', 'Tomorrow');
    await expectUndoableList(page, ['Today', 'Alpha', 'Charlie']);

    await dragBy(getRow(page, 'Charlie'), { x: -140 });
    await getButton(page, 'Delete').click();
    await expectUndoableList(page, ['Today', 'Alpha', 'Bravo']);
  });

  test('the row menu reschedules and deletes without a swipe', async ({ page }) => {
    await getButton(page, 'Actions for Alpha').click();
    await chooseOption(page, 'Alpha', 'Move to tomorrow');
    await expectUndoableList(page, ['Today', 'Bravo', 'Charlie']);

    await getButton(page, 'Actions for Bravo').click();
    await chooseOption(page, 'Bravo', 'Delete');
    await expectUndoableList(page, ['Today', 'Alpha', 'Charlie']);
  });

  test('a selection is completed, moved, deleted or linked at once', async ({ page }) => {
    async function runOnSelection(action) {
      await getButton(page, 'Select').click();
      await getCheckbox(page, 'Select Alpha').click();
      await getCheckbox(page, 'Select Charlie').click();
      await getButton(page, action).click();
    }

    await runOnSelection('Complete');
    await expectUndoableList(page, ['Today', 'Bravo', 'Done today', 'Alpha', 'Charlie']);

    await runOnSelection('Move');
    await chooseOption(page, 'Move to', 'No date');
    await expectUndoableList(page, ['Today', 'Bravo']);

    await runOnSelection('Delete');
    await expectUndoableList(page, ['Today', 'Bravo']);

    await runOnSelection('Link');
    await chooseOption(page, 'Link to a goal', 'Finish a half marathon');
    await expect(page.getByText('Finish a half marathon').filter({ visible: true })).toHaveCount(2);
  });

  test('moving a selection leaves out its done to-dos', async ({ page }) => {
    await getCheckbox(page, 'Alpha').click();
    await getButton(page, 'Select').click();
    await getCheckbox(page, 'Select Alpha').click();
    await expect(getButton(page, 'Move')).toBeHidden();

    await getCheckbox(page, 'Select Bravo').click();
    await getButton(page, 'Move').click();
    await chooseOption(page, 'Move to', 'Tomorrow');
    await expect(page.getByText('“Bravo” moved to tomorrow')).toBeVisible();
  });

  test('pressing and holding a row selects it', async ({ page }) => {
    await getRow(page, 'Bravo').hover();
    await page.mouse.down();
    await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
    await page.mouse.up();
    await expect(getCheckbox(page, 'Select Bravo')).toBeChecked();
  });

  test('lifting the finger after a long press keeps the row selected', async ({ page }) => {
    const { x, y } = await getRow(page, 'Bravo').boundingBox();
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: x + 20, y: y + 20 }],
    });
    await getCheckbox(page, 'Select Bravo').waitFor();
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await getCheckbox(page, 'Select Alpha').click();

    await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  });

  test('a tick survives an immediate reload', async ({ page }) => {
    await getCheckbox(page, 'Bravo').waitFor();
    await page.clock.pauseAt(`${TODAY}T09:30:00Z`);
    await getCheckbox(page, 'Bravo').press('Space');
    await page.reload();
    await page.clock.resume();

    await expect(getCheckbox(page, 'Bravo')).toBeChecked();
  });

  test('a drag writes one row, and another device shows the order', async ({
    page,
    account,
    openDevice,
  }) => {
    const { cursor } = await account.client.pullAll();
    await chooseSort(page, 'My order');
    await dragBy(getButton(page, 'Actions for Alpha'), { y: 60 });

    await expectList(page, ['Today', 'Bravo', 'Alpha', 'Charlie']);
    await expect
      .poll(async () => (await account.client.pullAll(cursor)).changes)
      .toMatchObject([{ payload: { title: 'Alpha' } }]);
    await expect(page.getByRole('dialog')).toBeHidden();

    const tablet = await openDevice('/todos');
    await expectList(tablet, ['Today', 'Bravo', 'Alpha', 'Charlie']);
  });

  test('the menu and the keyboard reorder without a drag', async ({ page }) => {
    await chooseSort(page, 'My order');
    await getButton(page, 'Actions for Charlie').click();
    await chooseOption(page, 'Charlie', 'Move up');
    await expectList(page, ['Today', 'Alpha', 'Charlie', 'Bravo']);

    await getCheckbox(page, 'Charlie').press('Alt+ArrowUp');
    await expectList(page, ['Today', 'Charlie', 'Alpha', 'Bravo']);
  });

  test('the list works by keyboard alone', async ({ page }) => {
    const { keyboard } = page;
    await expectList(page, INITIAL_LIST);
    await keyboard.type('nDelta\n');
    await keyboard.press('Escape');
    await expect(getQuickAdd(page)).not.toBeFocused();

    await keyboard.press('ArrowDown');
    await keyboard.press('ArrowDown');
    await keyboard.press('Space');
    await expect(getCheckbox(page, 'Charlie')).toBeFocused();
    await keyboard.press('Delete');
    await expect(getCheckbox(page, 'Delta')).toBeFocused();
    await expectList(page, ['Today', 'Alpha', 'Delta', 'Done today', 'Bravo']);

    await keyboard.type('/delt');
    await expectList(page, ['Today', 'Delta']);
    await keyboard.press('ArrowDown');
    await keyboard.press('Tab');
    await keyboard.press('Enter');
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Delta');
  });
});

test('holding a dragged row at the edge scrolls the list', async ({ page, account, openApp }) => {
  const titles = Array.from({ length: 20 }, (_, index) => `Item ${index}`);
  await account.client.pushRows({ todos: buildDueTodos(titles) });
  await openApp('/todos');
  await chooseSort(page, 'My order');

  await startDrag(getButton(page, 'Actions for Item 0'), { y: 520 });
  await expect(getCheckbox(page, 'Item 19')).toBeInViewport();
});

test('a scrolled list shows the same rows after Back', async ({ page, account, openApp }) => {
  const titles = Array.from({ length: 60 }, (_, index) => `Item ${index}`);
  await account.client.pushRows({ todos: buildDueTodos(titles) });
  await openApp('/todos');
  await addTodo(page, 'Last item');
  await getRow(page, 'Last item').click();
  await getButton(page, 'Back').click();

  await expect(getCheckbox(page, 'Last item')).toBeInViewport();
});

test('a step is ticked in place by its text', async ({ page, account, openApp }) => {
  const checklist = ['Towel', 'Charger'].map((title) => ({ id: randomUUID(), title }));
  await account.client.pushRows({
    todos: [buildTodo({ title: 'Pack', due_date: TODAY, checklist })],
  });
  await openApp('/todos');

  await getButton(page, 'Checklist of Pack').click();
  await page.getByText('Charger').click();

  await expect(getRow(page, 'Pack')).toContainText('1/2');
  await expectServerTodos(account, [{ checklist: [{ done: false }, { done: true }] }]);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('Select all in Done includes the pages that are not loaded yet', async ({
  page,
  account,
  openApp,
}) => {
  const todos = Array.from({ length: 301 }, (_, index) =>
    buildTodo({ done: true, done_at: new Date(Date.UTC(2026, 0, 1 + index, 12)).toISOString() }),
  );
  await account.client.pushRows({ todos });
  await openApp('/todos?view=all');
  await expect(page.getByText('0 open · 301 done')).toBeVisible();
  await openView(page, 'Done');
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();

  await expect(page.getByRole('heading', { name: '301 selected' })).toBeVisible();
});

test.describe('a weekly to-do with a time', () => {
  const SCHEDULE = { due_date: TODAY, due_time: '18:00', rrule: 'FREQ=WEEKLY' };

  test.beforeEach(async ({ page, account, openApp }) => {
    await account.client.pushRows({ todos: [buildTodo({ title: 'Bins', ...SCHEDULE })] });
    await openApp('/todos');
    await getButton(page, 'Actions for Bins').click();
  });

  test('is skipped to its next round without a completion', async ({ page, account }) => {
    await chooseOption(page, 'Bins', 'Skip this one');
    await expectServerTodos(account, [{ ...SCHEDULE, due_date: '2027-01-14', done: false }]);
  });

  test('marks its later rounds as busy in the date picker', async ({ page }) => {
    await chooseOption(page, 'Bins', 'Reschedule');
    await expect(page.getByRole('radio', { name: /, 1 to-do$/ })).toHaveText([
      '7',
      '14',
      '21',
      '28',
    ]);
  });

  test('moves to No date after a confirmation', async ({ page, account }) => {
    await chooseOption(page, 'Bins', 'Reschedule');
    await chooseOption(page, 'Move to', 'No date');
    await expect(page.getByText('Remove the repeat and time too?')).toBeVisible();
    await getButton(page, 'Remove').click();

    await expectServerTodos(account, [{ due_date: null, due_time: null, rrule: null }]);
  });
});
