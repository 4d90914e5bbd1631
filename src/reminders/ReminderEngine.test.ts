import { putRow } from '@domain/records/mutations';
import { completeTodo } from '@domain/todos/actions';
import { indexTodos } from '@domain/todos/rounds';

import { ReminderEngine } from './ReminderEngine';
import { buildEvent, buildTodo } from '../../test/support/rows';
import { TestDevice } from '../../test/support/TestDevice';

jest.mock('@/shared/format', () => ({}));

test('a notification’s Done is stored before history is loaded', async () => {
  const todo = buildTodo();
  const device = await TestDevice.start('');
  device.commit([putRow('todos', todo), putRow('events', buildEvent({ date: '2020-05-01' }))]);
  await device.runtime.flushStorage();
  const { runtime, storage } = new TestDevice('', { storage: device.storage });

  await new Promise((onHistoryRequest) => {
    const loadHistory = () => new Promise(() => onHistoryRequest());
    const response = { action: 'done', reminder: { target: { kind: 'todo', id: todo.id } } };
    const notifier = { setResponseHandler: (handleResponse) => handleResponse(response) };
    new ReminderEngine({ ...runtime, loadHistory }, notifier).start();
  });

  expect(storage.findKeys('"done":true')).toHaveLength(1);
});

describe('after the rounds of 5 and 12 January are done, a tap on the first round’s reminder', () => {
  test.each([
    ['2027-01-05', '2027-01-05'],
    ['2027-01-12', '2027-01-12'],
    ['2027-01-19', '2027-01-19'],
    ['2027-01-26', '2027-01-19'],
  ])('for %s opens the round of %s', async (date, expectedDate) => {
    const todo = buildTodo({ due_date: '2027-01-05', rrule: 'FREQ=WEEKLY' });
    const device = await TestDevice.start('');
    device.commit([putRow('todos', todo)]);
    for (const now of ['2027-01-05T12:00:00.000Z', '2027-01-12T12:00:00.000Z']) {
      const openRound = device.listRows('todos').find(({ done }) => !done);
      device.commit(completeTodo(openRound, now, indexTodos([])));
    }
    const notifier = { setResponseHandler: jest.fn() };
    const runtime = { ...device.runtime, loadHistory: async () => false };
    const engine = new ReminderEngine(runtime, notifier);
    engine.start();

    const [handleResponse] = notifier.setResponseHandler.mock.lastCall;
    const target = { kind: 'todo', id: todo.id, date };
    await handleResponse({ action: 'open', reminder: { target } });

    expect(device.getRow('todos', engine.getState().tappedTarget.id).due_date).toBe(expectedDate);
  });
});
