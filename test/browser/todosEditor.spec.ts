import { randomUUID } from 'node:crypto';

import { expect, test, TODAY } from './support/fixtures';
import { chooseOption, getButton, getCheckbox } from './support/locators';
import { expectList, expectServerTodos, getRow } from './support/todos';
import { buildGoal, buildTodo, buildTodoList, buildVision } from '../support/rows';

const buildDailyTodo = (fields) =>
  buildTodo({ title: 'Stretch', due_date: TODAY, rrule: 'FREQ=DAILY', ...fields });

test('the editor saves every field', async ({ page, account, openApp }) => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const list = buildTodoList();
  await account.client.pushRows({ visions: [vision], goals: [goal], todo_lists: [list] });
  await openApp('/todos/new?date=2027-01-12');

  await page.getByRole('textbox', { name: 'Title' }).fill(' Service the bike ');
  await getButton(page, 'Time: No time').click();
  await chooseOption(page, 'Time', '18:00');
  await page.getByRole('button', { name: 'Reminder:' }).click();
  await chooseOption(page, 'Reminder', '15 min');
  await getButton(page, 'Repeat: Does not repeat').click();
  await chooseOption(page, 'Repeat', 'Every month on the 12th');
  await page.getByRole('radio', { name: 'The day I complete it' }).click();
  await page.getByRole('radio', { name: 'Medium' }).click();
  await getButton(page, 'List: No list').click();
  await chooseOption(page, 'List', list.title);
  await getButton(page, 'Length: Not set').click();
  await chooseOption(page, 'Length', 'Custom…');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('50');
  await chooseOption(page, 'Length', 'Done');
  await getButton(page, 'Show it early: No').click();
  await chooseOption(page, 'Show it early', '5 days before');
  await getButton(page, 'Goal: No goal').click();
  await page.getByRole('radio', { name: goal.title }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('The shop closes at seven.');
  await getButton(page, 'Add a step').click();
  await page.keyboard.type('Chain\nBrakes\n');
  await getButton(page, 'Save to-do').click();

  await expectServerTodos(account, [
    {
      title: 'Service the bike',
      due_date: '2027-01-12',
      due_time: '18:00',
      remind_min: 15,
      rrule: 'FREQ=MONTHLY',
      repeat_from: 'completion',
      priority: 'medium',
      goal_id: goal.id,
      list_id: list.id,
      duration_min: 50,
      lead_days: 5,
      note: 'The shop closes at seven.',
      checklist: [{ title: 'Chain' }, { title: 'Brakes' }],
    },
  ]);
});

test('the editor asks before it clears the date of a repeat', async ({
  page,
  account,
  openApp,
}) => {
  const todo = buildDailyTodo({ due_time: '18:00' });
  await account.client.pushRows({ todos: [todo] });
  await openApp(`/todos/${todo.id}`);

  await getButton(page, 'Clear due date').click();
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Time: 18:00')).toBeVisible();

  await getButton(page, 'Clear due date').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Save to-do').click();
  await expectServerTodos(account, [{ due_date: null, due_time: null, rrule: null }]);
});

test('the editor accepts a title of 1 to 80 code points', async ({ page, account, openApp }) => {
  const longestTitle = `${'a'.repeat(79)}😀`;
  await openApp('/todos/new');
  const titleField = page.getByRole('textbox', { name: 'Title' });

  await getButton(page, 'Save to-do').click();
  await expect(page.getByRole('alert')).toHaveText('Give it a title.');
  await titleField.fill(`${longestTitle}a`);
  await expect(page.getByRole('alert')).toHaveText('Keep it to 80 characters or fewer.');
  await titleField.fill(longestTitle);
  await titleField.press('Enter');

  await expectServerTodos(account, [{ title: longestTitle }]);
});

test('an overlong step is marked, and each failed save scrolls to it', async ({
  page,
  openApp,
}) => {
  await openApp('/todos/new');
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await getButton(page, 'Add a step').click();
  await page.keyboard.insertText([...Array(9).fill('Short'), 'a'.repeat(92)].join('\n'));

  for (const title of ['Pack', 'Pack again']) {
    await titleField.fill(title);
    await titleField.scrollIntoViewIfNeeded();
    await getButton(page, 'Save to-do').click();
    await expect(page.getByRole('textbox', { name: 'Step 10' })).toBeFocused();
    await expect(page.getByText('Step 10 is 12 characters too long.')).toBeInViewport();
  }
});

test('the editor’s Done switch makes and takes back the next to-do', async ({
  page,
  account,
  openApp,
}) => {
  await account.client.pushRows({ todos: [buildDailyTodo()] });
  await openApp('/todos');

  async function toggleDone() {
    await getRow(page, 'Stretch').click();
    await page.getByRole('switch', { name: 'Done' }).click();
    await getButton(page, 'Save to-do').click();
  }

  await toggleDone();
  await expectServerTodos(account, [{ done: true }, { done: false, due_date: '2027-01-08' }]);
  await toggleDone();
  await expectServerTodos(account, [{ done: false, due_date: TODAY }]);
});

test('a completed to-do that is given a repeat comes round again', async ({
  page,
  account,
  openApp,
}) => {
  const todo = buildDailyTodo({ rrule: null, done: true, done_at: `${TODAY}T08:00:00.000Z` });
  await account.client.pushRows({ todos: [todo] });
  await openApp(`/todos/${todo.id}`);

  await getButton(page, 'Repeat: Does not repeat').click();
  await chooseOption(page, 'Repeat', 'Every Thursday');
  await getButton(page, 'Save to-do').click();
  await expectServerTodos(account, [{ done: true }, { done: false, due_date: '2027-01-14' }]);
});

test('the editor previews no missed date of an overdue repeat', async ({
  page,
  account,
  openApp,
}) => {
  const todo = buildDailyTodo({ due_date: '2027-01-02' });
  await account.client.pushRows({ todos: [todo] });
  await openApp(`/todos/${todo.id}`);

  await expect(page.getByText('Then 8 Jan · 9 Jan · 10 Jan…')).toBeVisible();
});

test('missed repeats make one fresh successor, which Undo takes back', async ({
  page,
  account,
  openApp,
}) => {
  const checklist = [{ id: randomUUID(), title: 'Calves', done: true }];
  const todo = buildDailyTodo({ due_date: '2027-01-02', checklist });
  const completedSeries = [
    { id: todo.id, done: true },
    { done: false, due_date: '2027-01-08', checklist: [{ done: false }] },
  ];
  await account.client.pushRows({ todos: [todo] });
  await openApp('/todos');

  await getCheckbox(page, 'Stretch').click();
  await expect(page.getByText('“Stretch” completed. Next due tomorrow')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expectList(page, ['Overdue', 'Stretch']);
  await expect(page.getByText('1 open · 0 done today')).toBeVisible();

  await getCheckbox(page, 'Stretch').click();
  await expectServerTodos(account, completedSeries);
});

test('two offline devices that complete one repeat make one successor', async ({
  account,
  openDevice,
}) => {
  await account.client.pushRows({ todos: [buildDailyTodo()] });
  const devices = [await openDevice('/todos'), await openDevice('/todos')];

  for (const device of devices) {
    await expectList(device, ['Today', 'Stretch']);
    await device.context().setOffline(true);
    await getCheckbox(device, 'Stretch').click();
    await expectList(device, ['Done today', 'Stretch']);
  }
  for (const device of devices) {
    const pushResponse = device.waitForResponse('**/sync/push');
    await device.context().setOffline(false);
    await pushResponse;
  }

  await expectServerTodos(account, [{ done: true }, { done: false, due_date: '2027-01-08' }]);
});
