import { screen } from '@testing-library/react-native';

import { updateRow } from '@domain/records/mutations';

import { fillField, pressButton, pressRole } from './support/actions';
import { advanceTime } from './support/phone';
import { renderApp } from './support/renderApp';

async function addTodo(text) {
  await fillField('New to-do', text);
  await pressButton('Save to-do');
}

test('quick add saves a typed time range, list and priority', async () => {
  const app = await renderApp({ path: '/todos' });
  await addTodo('Draft pitch tomorrow 2-4pm #work p1');

  const [list] = app.listRows('todo_lists');
  expect(app.listRows('todos')).toMatchObject([
    {
      title: 'Draft pitch',
      due_time: '14:00',
      duration_min: 120,
      list_id: list.id,
      priority: 'high',
    },
  ]);
});

test('reopening a round keeps a changed next round, and the toast says so', async () => {
  const app = await renderApp({ path: '/todos' });
  await addTodo('Stretch every day');
  await pressRole('checkbox', 'Stretch');
  await advanceTime(2000);
  const nextRound = app.listRows('todos').find((todo) => !todo.done);
  await app.commit([updateRow('todos', nextRound.id, { priority: 'high' })]);

  await pressRole('checkbox', 'Stretch');

  expect(await screen.findByText(/The next one has your changes, so it stays/)).toBeTruthy();
  expect(app.listRows('todos')).toMatchObject([{ done: false }, { done: false }]);
});
