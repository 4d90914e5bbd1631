import { ReminderEngine } from '@/reminders/ReminderEngine';
import { MS_PER_DAY } from '@domain/dates/units';
import { completeTodo, reopenTodo } from '@domain/todos/actions';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));
jest.mock('@/shared/format', () => ({}));

const clock = createClock();
const todo = buildTodo({ due_date: '2027-01-09', due_time: '10:00', rrule: 'FREQ=DAILY' });
let server, group, phone, tablet;

/** Presses Done on the phone's reminder for `date`. The engine plans no reminders. */
function pressDone(date, runtimeOverrides = {}) {
  const notifier = { setResponseHandler: jest.fn() };
  const runtime = { ...phone.runtime, loadHistory: async () => false, ...runtimeOverrides };
  new ReminderEngine(runtime, notifier).start();
  const [handleResponse] = notifier.setResponseHandler.mock.lastCall;
  const target = { kind: 'todo', id: todo.id, date };
  return handleResponse({ action: 'done', reminder: { target } });
}

function listOpenDates(device) {
  return device.listRows('todos').flatMap(({ done, due_date }) => (done ? [] : due_date));
}

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
  await group.shareRows({ todos: [todo] });
});

test('Done completes its round although the phone had not pulled the previous completion', async () => {
  group.commit(tablet, completeTodo(todo, group.getNow(), tablet.todoIndex));
  await group.sync(tablet);
  clock.nowMs += MS_PER_DAY;
  await pressDone('2027-01-10');
  await group.sync(tablet);

  expect(listOpenDates(tablet)).toEqual(['2027-01-11']);
});

test('Done after a missed round completes only one round', async () => {
  clock.nowMs += MS_PER_DAY;
  await pressDone('2027-01-10');

  expect(listOpenDates(phone)).toEqual(['2027-01-11']);
});

test('a round that is reopened during the sync after Done stays open', async () => {
  const syncNow = () => {
    group.commit(phone, reopenTodo(phone.getRow('todos', todo.id), phone.todoIndex));
    return phone.sync();
  };
  await pressDone('2027-01-09', { syncNow });

  expect(listOpenDates(phone)).toEqual(['2027-01-09']);
});
