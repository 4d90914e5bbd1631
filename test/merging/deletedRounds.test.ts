import { deleteRow, updateRow } from '@domain/records/mutations';
import { completeTodo, deleteTodos, regenerateSuccessor, reopenTodo } from '@domain/todos/actions';
import { getSuccessorId } from '@domain/todos/rounds';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const clock = createClock();
const todo = buildTodo({ due_date: '2027-01-11', rrule: 'FREQ=WEEKLY' });
const successorId = getSuccessorId(todo);
let server, group, phone, tablet;

const getRound = (device) => device.getRow('todos', todo.id);
const reopenOnPhone = () => group.commit(phone, reopenTodo(getRound(phone), phone.todoIndex));
const deleteOnTablet = () =>
  group.commit(tablet, deleteTodos([getRound(tablet)], tablet.todoIndex));

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
  await group.shareRows({ todos: [todo] });
  group.commit(phone, completeTodo(todo, group.getNow(), phone.todoIndex));
  await group.reconnect([0, 1]);
});

describe.each([[[0, 1]], [[1, 0]]])('a delete of a done round, in the order %j,', (order) => {
  async function listRounds() {
    await group.reconnect(order);
    return phone.listRows('todos');
  }

  test('keeps the next round against an earlier reopening', async () => {
    reopenOnPhone();
    deleteOnTablet();
    expect(await listRounds()).toMatchObject([{ id: successorId, done: false }]);
  });

  test('yields to a later reopening', async () => {
    deleteOnTablet();
    reopenOnPhone();
    expect(await listRounds()).toMatchObject([{ id: todo.id, done: false }]);
  });

  test('undoes no delete of the next round', async () => {
    group.commit(phone, deleteRow('todos', successorId));
    deleteOnTablet();
    expect(await listRounds()).toEqual([]);
  });

  test('undoes no delete of the next round by its Undo', async () => {
    group.commit(phone, deleteRow('todos', successorId));
    group.commit(tablet, deleteOnTablet());
    expect(await listRounds()).toMatchObject([{ id: todo.id, done: true }]);
  });

  test.each([{ note: 'Ring' }, { sort_key: 'a5' }])('keeps %j in the next round', async (patch) => {
    group.commit(phone, updateRow('todos', successorId, patch));
    deleteOnTablet();
    expect(await listRounds()).toMatchObject([patch]);
  });

  test('keeps a new repeat that the next round took from it', async () => {
    const round = getRound(phone);
    const rrule = 'FREQ=DAILY';
    const regeneration = regenerateSuccessor(round, { ...round, rrule }, phone.todoIndex);
    group.commit(phone, updateRow('todos', todo.id, { rrule }), regeneration);
    deleteOnTablet();
    expect(await listRounds()).toMatchObject([{ id: successorId, rrule }]);
  });
});

test('a delete of a done round and its next one ends the repeat', async () => {
  const rounds = [tablet.getRow('todos', successorId), getRound(tablet)];
  group.commit(tablet, deleteTodos(rounds, tablet.todoIndex));
  await group.reconnect([1, 0]);
  expect(phone.listRows('todos')).toEqual([]);
});
