import { completeTodo, skipTodo } from '@domain/todos/actions';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const [TODAY, MONDAY, NEXT_MONDAY] = ['2027-01-09', '2027-01-11', '2027-01-18'];
const DONE_AT = '2027-01-09T12:00:00.000Z';

const clock = createClock();
const todo = buildTodo({ due_date: MONDAY, rrule: 'FREQ=WEEKLY' });
let server, group, phone, tablet, undoCompletion;

const listRounds = (isDone) => phone.listRows('todos').filter(({ done }) => done === isDone);
const findNoTodo = () => undefined;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

describe.each([
  ['the completion', [0, 1]],
  ['the skip', [1, 0]],
])('a round that is both completed and skipped, when %s arrives first', (_name, order) => {
  beforeEach(async () => {
    group = await DeviceGroup.start(server.url, clock, 2);
    [phone, tablet] = group.devices;
    await group.shareRows({ todos: [todo] });
    undoCompletion = group.commit(phone, completeTodo(todo, DONE_AT, findNoTodo));
    group.commit(tablet, skipTodo(todo, TODAY));
    await group.reconnect(order);
  });

  test('leaves one open round, on the next date', () => {
    expect(listRounds(false)).toMatchObject([{ due_date: NEXT_MONDAY }]);
  });

  test('counts as done once, at the time of the completion', () => {
    expect(listRounds(true)).toMatchObject([{ done_at: DONE_AT }]);
  });

  test('stays skipped after the Undo of the completion', async () => {
    group.commit(phone, undoCompletion);
    await group.reconnect(order);
    expect(phone.listRows('todos')).toMatchObject([{ due_date: NEXT_MONDAY, done: false }]);
  });
});
