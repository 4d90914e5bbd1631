import { putRow } from '@domain/records/mutations';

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
