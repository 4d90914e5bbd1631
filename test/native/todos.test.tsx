import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { LINGER_DURATION_MS } from '@/shared/lingeringRows';
import { deleteRow, updateRow } from '@domain/records/mutations';
import { buildSuccessor, completeTodo } from '@domain/todos/actions';
import { indexTodos } from '@domain/todos/rounds';

import { answerDialog, fillField, openPath, pressButton, pressRole } from './support/actions';
import { advanceTime, suspendAppUntil } from './support/phone';
import { renderApp, TODAY } from './support/renderApp';
import { buildEvent, buildGoal, buildTodo, buildTodoList, buildVision } from '../support/rows';

const shopping = buildTodoList({ title: 'Shopping' });
const milk = buildTodo({ title: 'Milk', list_id: shopping.id });

test('the to-do screen restarts on the view and list where it was left', async () => {
  const rows = { todo_lists: [shopping], todos: [milk, buildTodo({ title: 'Juggle' })] };
  const app = await renderApp({ rows, path: '/todos' });
  await pressRole('radio', /^Anytime/);
  await pressRole('radio', 'Shopping');
  await app.restart('/todos');

  expect(await screen.findByRole('checkbox', { name: 'Milk' })).toBeTruthy();
  expect(screen.queryByRole('checkbox', { name: 'Juggle' })).toBeNull();
});

test('completing a selection does not count the to-dos that were done already', async () => {
  const todos = ['Milk', 'Rice'].map((title) => buildTodo({ title, due_date: TODAY }));
  await renderApp({ rows: { todos }, path: '/todos' });
  await pressRole('checkbox', 'Rice');
  await advanceTime(LINGER_DURATION_MS);
  await pressButton('Select');
  await pressButton('Select section Today');
  await pressButton('Select section Done today');
  await pressButton('Complete');

  expect(await screen.findByText('“Milk” completed')).toBeTruthy();
});

test('an edit reaches the next round of a to-do that was completed under its editor', async () => {
  const bins = buildTodo({ title: 'Bins', due_date: TODAY, rrule: 'FREQ=WEEKLY' });
  const app = await renderApp({ rows: { todos: [bins] }, path: `/todos/${bins.id}` });
  await fillField('Note', 'Blue bin too');
  await app.commit(completeTodo(bins, new Date().toISOString(), indexTodos([])));
  await pressButton('Save to-do');

  const openTodos = app.listRows('todos').filter((todo) => !todo.done);
  expect(openTodos).toMatchObject([{ due_date: '2027-01-14', note: 'Blue bin too' }]);
});

test('an open editor saves its to-do after another device deleted the list', async () => {
  const app = await renderApp({ rows: { todo_lists: [shopping], todos: [milk] }, path: '/todos' });
  const secondDevice = await app.startSecondDevice();
  await openPath(`/todos/${milk.id}`);
  await fillField('Title', 'Oat milk');

  await advanceTime(1000);
  secondDevice.commit([deleteRow('todo_lists', shopping.id)]);
  await act(() => secondDevice.sync());
  await app.sync();
  await pressButton('Save to-do');
  await app.sync();
  await act(() => secondDevice.sync());

  expect(secondDevice.listRows('todos')).toMatchObject([{ title: 'Oat milk', list_id: null }]);
  expect(secondDevice.listRows('todo_lists')).toEqual([]);
});

test('cancelling the No date confirmation keeps the repeat', async () => {
  const schedule = { due_date: TODAY, rrule: 'FREQ=WEEKLY' };
  const rows = { todos: [buildTodo({ title: 'Bins', ...schedule })] };
  const app = await renderApp({ rows, path: '/todos' });
  await pressButton('Actions for Bins');
  await pressButton('Reschedule');
  await pressButton('No date');
  await answerDialog('Cancel');

  expect(app.listRows('todos')).toMatchObject([schedule]);
});

test('a link in a note opens through the system', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const todo = buildTodo({ note: 'Book at https://example.com/slots.' });
  await renderApp({ rows: { todos: [todo] }, path: `/todos/${todo.id}` });
  await pressButton('Open example.com/slots');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/slots');
});

test('an early to-do appears on Today at the midnight that starts its lead days', async () => {
  await renderApp({ rows: { todos: [buildTodo({ due_date: '2027-01-13', lead_days: 5 })] } });
  expect(screen.queryByText(/^Due in/)).toBeNull();
  await suspendAppUntil('2027-01-08T00:01');

  expect(await screen.findByText('Due in 5 days')).toBeTruthy();
});

describe('a ticked to-do', () => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const listLabels = () =>
    screen
      .getAllByRole('checkbox', { name: /First|Second/ })
      .map(({ props }) => props.accessibilityLabel);

  test.each([
    ['a goal’s page', `/goals/${goal.id}`, null],
    ['a group of Anytime', '/todos?view=anytime', null],
    ['Upcoming', '/todos?view=upcoming', '2027-01-09'],
    ['Today’s overdue group', '/', '2027-01-02'],
    ['the calendar', '/calendar', TODAY],
  ])('lingers in %s, and the toast names it', async (_name, path, due_date) => {
    const todos = ['First', 'Second'].map((title, index) =>
      buildTodo({ title, due_date, goal_id: goal.id, list_id: shopping.id, sort_key: `a${index}` }),
    );
    await renderApp({
      rows: { visions: [vision], goals: [goal], todo_lists: [shopping], todos },
      path,
    });
    await pressRole('checkbox', 'First');
    await advanceTime(LINGER_DURATION_MS / 2);

    expect(listLabels()).toEqual(['First', 'Second']);
    expect(screen.getByText('“First” completed')).toBeTruthy();
  });
});

describe('an editor that was open during a change', () => {
  test('keeps the list to which its to-do moved before the former one was deleted', async () => {
    const home = buildTodoList({ title: 'Home' });
    const rows = { todo_lists: [shopping, home], todos: [milk] };
    const app = await renderApp({ rows, path: `/todos/${milk.id}` });
    await app.commit([
      updateRow('todos', milk.id, { list_id: home.id }),
      deleteRow('todo_lists', shopping.id),
    ]);
    await fillField('Title', 'Oat milk');
    await pressButton('Save to-do');

    expect(app.listRows('todos')).toMatchObject([{ title: 'Oat milk', list_id: home.id }]);
  });

  test('passes the change on to the round that its Done switch creates', async () => {
    const todo = buildTodo({ due_date: TODAY, rrule: 'FREQ=DAILY' });
    const app = await renderApp({ rows: { todos: [todo] }, path: `/todos/${todo.id}` });
    await app.commit([updateRow('todos', todo.id, { note: 'Size 42' })]);
    await pressRole('switch', 'Done');
    await pressButton('Save to-do');

    expect(app.listRows('todos').find(({ done }) => !done)).toMatchObject({ note: 'Size 42' });
  });
});

test('the calendar shows the end of a to-do that passes midnight', async () => {
  const todo = buildTodo({ due_date: TODAY, due_time: '23:00', duration_min: 120 });
  await renderApp({ rows: { todos: [todo] }, path: '/calendar' });

  expect(await screen.findByText('01:00')).toBeOnTheScreen();
});

test('a to-do that passes midnight shortens the free time of the next day', async () => {
  const date = '2027-01-08';
  const todos = [buildTodo({ due_date: TODAY, due_time: '22:00', duration_min: 600 })];
  const events = [
    buildEvent({ date, start_time: '06:00', end_time: '07:00' }),
    buildEvent({ date, start_time: '10:00', end_time: '11:00' }),
  ];
  await renderApp({ rows: { todos, events }, path: `/calendar?date=${date}` });

  expect(await screen.findByText('2 h free')).toBeOnTheScreen();
});

test('the sheet of a gap closes when the calendar follows today past midnight', async () => {
  const events = [
    buildEvent({ date: TODAY, start_time: '18:00', end_time: '19:00' }),
    buildEvent({ date: TODAY, start_time: '21:00', end_time: '22:00' }),
  ];
  await renderApp({ rows: { events }, path: '/calendar' });
  await pressButton(/2 h free/);
  await screen.findByText('New event');
  await suspendAppUntil('2027-01-08T08:00');

  expect(screen.queryByText('New event')).toBeNull();
});

test('a to-do typed for a day of the week survives the midnight that turns the week', async () => {
  await renderApp({ path: '/calendar?view=week' });
  await pressButton(/^Free day: add to Sunday.*10/);
  await pressButton('To-do');
  await fillField('New to-do', 'Send the invoice');
  await suspendAppUntil('2027-01-11T00:01');

  expect(screen.getByLabelText('New to-do')).toHaveTextContent('Send the invoice');
});

describe('a reopened round whose next round stayed', () => {
  const round = buildTodo({ title: 'Bins', due_date: TODAY, rrule: 'FREQ=WEEKLY;COUNT=3' });
  const rows = { todos: [round, buildSuccessor(round, `${TODAY}T12:00:00.000Z`)] };

  test.each([
    ['/calendar?date=2027-01-21', 1],
    ['/agenda', 3],
  ])('adds no later rounds to %s', async (path, expectedCount) => {
    await renderApp({ rows, path });

    expect(await screen.findAllByText('Bins')).toHaveLength(expectedCount);
  });

  test('cannot be skipped', async () => {
    await renderApp({ rows, path: '/todos?view=today' });
    await pressButton('Actions for Bins');
    await screen.findByText('Set priority');

    expect(screen.queryByText('Skip this one')).toBeNull();
  });
});
