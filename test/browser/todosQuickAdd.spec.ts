import { expect, test, TODAY } from './support/fixtures';
import { chooseOption, getButton, getCheckbox } from './support/locators';
import { addTodo, expectList, expectServerTodos, getQuickAdd } from './support/todos';
import { buildGoal, buildTodo, buildVision } from '../support/rows';

test('Enter saves a typed date, time or repeat and keeps the focus', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('/todos');
  await getQuickAdd(page).fill('Call the dentist tomorrow 3pm');
  await expect(getButton(page, 'Remove date: Tomorrow, 15:00')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(getQuickAdd(page)).toBeFocused();
  await page.keyboard.type('Pay rent next Friday\nRace 21 March\nTake bins out every Monday\n');

  await expectServerTodos(account, [
    { title: 'Call the dentist', due_date: '2027-01-08', due_time: '15:00', remind_min: 0 },
    { title: 'Pay rent', due_date: '2027-01-15' },
    { title: 'Race', due_date: '2027-03-21' },
    { title: 'Take bins out', due_date: '2027-01-11', rrule: 'FREQ=WEEKLY;BYDAY=MO' },
  ]);
  await getButton(page, 'Show').click();
  await expect(getCheckbox(page, 'Take bins out')).toBeVisible();
});

test('ordinary words stay in the title, and a blank title saves nothing', async ({
  page,
  account,
  openApp,
}) => {
  const titles = [
    'Ask May about the flat',
    'Buy sun cream',
    'Fix 2nd floor tap',
    'Order 3/4 inch hose',
    'Read 1984',
  ];
  await openApp('/todos?view=anytime');
  for (const text of ['   ', ...titles]) await addTodo(page, text);

  await expectList(page, ['Anytime', ...titles]);
  await expectServerTodos(
    account,
    titles.map((title) => ({ title, due_date: null })),
  );
});

test('dismissing the date chip keeps the whole title and the view’s date', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('/todos');
  await getQuickAdd(page).fill('Archive mail before 20 March');
  await page.getByRole('button', { name: 'Remove date' }).click();
  await page.keyboard.press('Enter');

  await expectServerTodos(account, [{ title: 'Archive mail before 20 March', due_date: TODAY }]);
});

test('tags set a new list, a goal and the priority', async ({ page, account, openApp }) => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id, title: 'Run a marathon' });
  await account.client.pushRows({ visions: [vision], goals: [goal] });
  await openApp('/todos');

  await getQuickAdd(page).fill('Draft pitch Friday 2-4pm #work p1 @marathon');
  await expect(getButton(page, 'Remove list: Work (new)')).toBeVisible();
  await expect(getButton(page, 'Remove goal: Run a marathon')).toBeVisible();
  await page.keyboard.press('Enter');

  await expectServerTodos(account, [
    {
      title: 'Draft pitch',
      due_date: '2027-01-08',
      due_time: '14:00',
      duration_min: 120,
      list_id: expect.any(String),
      goal_id: goal.id,
      priority: 'high',
    },
  ]);
  expect(await account.client.readRows('todo_lists')).toMatchObject([{ title: 'Work' }]);
});

test('a partly typed list is completed from its matches', async ({ page, openApp }) => {
  await openApp('/todos');
  await addTodo(page, 'Lemons #shopping');

  await getQuickAdd(page).fill('Oat milk #sh');
  await getButton(page, 'Use list: Shopping').click();
  await page.keyboard.type('p2');

  await expect(getQuickAdd(page)).toHaveValue('Oat milk #Shopping p2');
  await expect(getButton(page, 'Remove list: Shopping')).toBeVisible();
});

test('chips set the date, goal and priority, and stay for the next entry', async ({
  page,
  account,
  openApp,
}) => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  await account.client.pushRows({ visions: [vision], goals: [goal] });
  await openApp('/todos');

  await getQuickAdd(page).fill('Book a place');
  await getButton(page, 'Due date: Today').click();
  await chooseOption(page, 'Due date', 'Next week');
  await getButton(page, 'Goal: None').click();
  await chooseOption(page, 'Goal', goal.title);
  await getButton(page, 'Priority: None').click();
  await chooseOption(page, 'Priority', 'High');
  await expect(getQuickAdd(page)).toBeFocused();
  await getButton(page, 'Save to-do').click();
  await addTodo(page, 'Pay the fee');

  const expected = { due_date: '2027-01-11', goal_id: goal.id, priority: 'high' };
  await expectServerTodos(account, [expected, expected]);
});

test('a long list scrolls to the new to-do', async ({ page, account, openApp }) => {
  const todos = Array.from({ length: 80 }, (_, index) =>
    buildTodo({
      title: `Item ${'x '.repeat(index / 3)}`,
      created_at: new Date(index).toISOString(),
    }),
  );
  await account.client.pushRows({ todos });
  await openApp('/todos?view=anytime');
  await addTodo(page, 'Newest');

  await expect(getCheckbox(page, 'Newest')).toBeInViewport({ ratio: 1 });
});

test('a new to-do is revealed below rows whose heights were misestimated', async ({
  page,
  account,
  openApp,
}) => {
  const todos = Array.from({ length: 170 }, (_, index) =>
    buildTodo({
      title: `Item ${'word '.repeat((index * 7) % 13)}`,
      priority: ['none', 'low', 'high'][index % 3],
      due_date: index % 4 === 0 ? TODAY : '2027-01-05',
    }),
  );
  await account.client.pushRows({ todos });
  await openApp('/todos');
  await addTodo(page, 'Newest');

  await expect(getCheckbox(page, 'Newest')).toBeInViewport();
});

test('the list jumps to a distant new to-do without an animation', async ({
  page,
  account,
  openApp,
}) => {
  const todos = Array.from({ length: 170 }, () => buildTodo({ due_date: '2027-01-05' }));
  await account.client.pushRows({ todos });
  await openApp('/todos');
  const scrollEvents = await page.evaluateHandle(() => {
    const events = [];
    document.addEventListener('scroll', (event) => events.push(event), true);
    return events;
  });
  await addTodo(page, 'Newest');
  await expect(getCheckbox(page, 'Newest')).toBeInViewport();

  expect(await scrollEvents.evaluate((events) => events.length)).toBeLessThan(10);
});

test('pasted lines are offered as one to-do each', async ({ page, openApp }) => {
  await openApp('/todos');
  await getQuickAdd(page).fill('- Milk\n- Eggs\n\n- Bread');
  await getButton(page, 'Add 3 to-dos').click();

  await expectList(page, ['Today', 'Milk', 'Eggs', 'Bread']);
});

for (const [screen, path] of [
  ['the list', '/todos'],
  ['Today', '/'],
]) {
  test(`pasted lines can be undone on ${screen}`, async ({ page, account, openApp }) => {
    await openApp(path);
    if (path === '/') await getButton(page, 'Add to-do').click();
    await addTodo(page, 'Call Sam');
    await getQuickAdd(page).fill('Milk\nEggs tomorrow');
    await getButton(page, 'Add 2 to-dos').click();
    await expect(page.getByText('2 to-dos added')).toBeVisible();
    await getButton(page, 'Undo').click();

    await expect(page.getByText('2 to-dos added')).toBeHidden();
    await expectServerTodos(account, [{ title: 'Call Sam' }]);
  });
}

test('an overlong title is never cut silently', async ({ page, account, openApp }) => {
  const text = 'Ask the landlord about the boiler. '.repeat(3).trim();
  await openApp('/todos');
  await addTodo(page, text);
  await expect(page.getByRole('alert')).toContainText('up to 80 characters');
  await expect(getQuickAdd(page)).toHaveValue(text);

  await getButton(page, 'Add with a note').click();
  await expectServerTodos(account, [{ title: expect.stringMatching(/^Ask.*…$/), note: text }]);
});

test('Today adds to its day, and See all opens the full list', async ({
  page,
  account,
  openApp,
}) => {
  const undated = [1, 2, 3, 4].map((index) =>
    buildTodo({ title: `Undated ${index}`, sort_key: `a${index}` }),
  );
  const overdue = buildTodo({ title: 'Late', due_date: '2027-01-02' });
  const upcoming = buildTodo({ title: 'Later', due_date: '2027-01-08' });
  await account.client.pushRows({ todos: [...undated, overdue, upcoming] });
  await openApp();

  await getButton(page, 'Add to-do').click();
  await expect(getQuickAdd(page)).toBeFocused();
  await page.keyboard.type('First\nSecond\n');
  await getButton(page, 'Close').click();

  const rows = page.getByRole('button', { name: /^(Late|First|Second|Undated)/ });
  await expect(rows).toContainText([
    'Late',
    'First',
    'Second',
    'Undated 1',
    'Undated 2',
    'Undated 3',
  ]);
  await expect(rows).toHaveCount(6);
  await expect(getButton(page, '1 more')).toBeVisible();
  await getButton(page, 'See all to-dos').click();
  await expect(page.getByText('8 open · 0 done today')).toBeVisible();
});

test('a goal’s page adds a linked to-do, which outlives the goal', async ({
  page,
  account,
  openApp,
}) => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  await account.client.pushRows({ visions: [vision], goals: [goal] });
  await openApp(`/goals/${goal.id}`);

  await getButton(page, 'Add to-do').click();
  await addTodo(page, 'Buy socks');
  await getButton(page, 'Close').click();
  await expect(getCheckbox(page, 'Buy socks')).toBeVisible();
  await expectServerTodos(account, [{ title: 'Buy socks', goal_id: goal.id }]);

  await page.goto(`/goals/${goal.id}/edit`);
  await getButton(page, 'Delete goal').click();
  await getButton(page, 'Delete').click();
  await expectServerTodos(account, [{ title: 'Buy socks', goal_id: null }]);
});
