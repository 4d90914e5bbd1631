import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildTickTickText } from '../../../test/support/trackerFiles';
import { completeTodo } from '../../todos/actions';
import { indexTodos } from '../../todos/rounds';

let account;

const importTasks = (tasks, exportDate) => account.importFile(buildTickTickText(tasks, exportDate));

beforeEach(() => {
  account = new ImportAccount();
});

test('a renamed task stays one to-do', () => {
  importTasks([{ title: 'Call Sam' }]);
  expect(importTasks([{ title: 'Ring the plumber' }]).todos).toMatchObject([
    { title: 'Ring the plumber' },
  ]);
});

test('a task that was created later does not replace a deleted one', () => {
  importTasks([{ title: 'Call Sam' }]);
  const { todos } = importTasks([{ title: 'Ring Sam', createdAt: '2026-12-01T08:00:30' }]);
  expect(todos).toHaveLength(2);
});

test('an older backup reopens nothing', () => {
  importTasks([{ title: 'Call', status: 2 }], '2027-01-06');
  expect(importTasks([{ title: 'Call' }], '2027-01-05').todos).toMatchObject([{ done: true }]);
});

test('a task that was completed in both apps is already here', () => {
  const { todos } = importTasks([{ title: 'Call' }]);
  account.commit(completeTodo(todos[0], account.now, indexTodos([])));
  const task = { title: 'Call', status: 2, completedAt: '2027-01-07T08:00:00' };
  expect(importTasks([task]).items).toMatchObject([{ outcome: 'unchanged' }]);
});

describe('a finished task without a completion time', () => {
  test('is unchanged on a later day', () => {
    importTasks([{ title: 'Call', status: 2 }]);
    account.now = '2027-01-10T12:00:00.000Z';
    expect(importTasks([{ title: 'Call', status: 2 }]).items).toMatchObject([
      { outcome: 'unchanged' },
    ]);
  });

  test('counts as done on its past due date', () => {
    const { todos } = importTasks([{ title: 'Call', status: 2, date: '2026-12-05' }]);
    expect(todos).toMatchObject([{ done_at: '2026-12-05T11:00:00.000Z' }]);
  });
});
