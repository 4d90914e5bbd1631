import { deleteRow, updateRow } from '@domain/records/mutations';
import { completeTodo, reopenTodo } from '@domain/todos/actions';
import { getSuccessorId } from '@domain/todos/rounds';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildGoal, buildTodo, buildTodoList, buildVision } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const clock = createClock();
const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const list = buildTodoList();
const todo = buildTodo({
  due_date: '2027-01-11',
  rrule: 'FREQ=WEEKLY',
  goal_id: goal.id,
  list_id: list.id,
});
const listDeletion = deleteRow('todo_lists', list.id);
const goalDeletion = deleteRow('goals', goal.id);
let server, group, phone, tablet;

const findTodo = (id) => phone.getRow('todos', id);

async function reopenRound() {
  group.commit(phone, reopenTodo(findTodo(todo.id), phone.todoIndex));
  await group.reconnect([0, 1]);
  return phone.listRows('todos');
}

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
  await group.shareRows({ visions: [vision], goals: [goal], todo_lists: [list], todos: [todo] });
  group.commit(phone, completeTodo(todo, group.getNow(), phone.todoIndex));
  await group.reconnect([0, 1]);
});

describe.each([
  ['list', [listDeletion]],
  ['goal', [goalDeletion]],
  ['list and goal', [listDeletion, goalDeletion]],
])('reopening a round removes the next one after a delete of its %s', (_parents, deletions) => {
  test('on the same device', async () => {
    group.commit(phone, deletions);
    expect(await reopenRound()).toMatchObject([{ id: todo.id, done: false }]);
  });

  test('on another device', async () => {
    group.commit(tablet, deletions);
    await group.reconnect([1, 0]);
    expect(await reopenRound()).toMatchObject([{ id: todo.id, done: false }]);
  });

  test('and the Undo of an earlier reopening', async () => {
    group.commit(phone, deletions);
    const undoReopening = group.commit(phone, reopenTodo(findTodo(todo.id), phone.todoIndex));
    await group.sync(phone);
    group.commit(phone, undoReopening);
    await group.sync(phone);
    expect(await reopenRound()).toMatchObject([{ id: todo.id, done: false }]);
  });

  test('that was undone', async () => {
    group.commit(phone, group.commit(phone, deletions));
    expect(await reopenRound()).toMatchObject([{ id: todo.id, done: false }]);
  });
});

test('reopening a round keeps an edited next one after a delete of its list', async () => {
  group.commit(phone, updateRow('todos', getSuccessorId(todo), { priority: 'high' }));
  group.commit(phone, listDeletion);
  expect(await reopenRound()).toHaveLength(2);
});

test.each(['list_id', 'goal_id'])(
  'reopening a round keeps a next one whose %s the user cleared',
  async (field) => {
    group.commit(phone, updateRow('todos', getSuccessorId(todo), { [field]: null }));
    expect(await reopenRound()).toHaveLength(2);
  },
);

test('reopening a round keeps a next one whose list another device cleared', async () => {
  group.commit(tablet, updateRow('todos', getSuccessorId(todo), { list_id: null }));
  await group.sync(tablet);
  expect(await reopenRound()).toHaveLength(2);
});

test('an edit does not change the link of a round', async () => {
  group.commit(phone, updateRow('todos', getSuccessorId(todo), { round_index: 7, note: 'Ring' }));
  await group.reconnect([0, 1]);
  expect(findTodo(getSuccessorId(todo))).toMatchObject({ first_round_id: todo.id, round_index: 1 });
});
