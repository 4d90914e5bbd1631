import { MS_PER_HOUR } from '@domain/dates/units';
import { deleteRow, updateRow } from '@domain/records/mutations';

import { createClock, DeviceGroup } from './DeviceGroup';
import {
  buildCheck,
  buildEvent,
  buildGoal,
  buildRoutine,
  buildTodo,
  buildVision,
} from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const vision = buildVision();
const [goal, otherGoal] = [0, 1].map(() => buildGoal({ vision_id: vision.id }));
const routine = buildRoutine({ goal_id: goal.id });
const check = buildCheck(routine, '2027-01-08');
const event = buildEvent({ goal_id: goal.id });
const todo = buildTodo({ goal_id: goal.id });
const dependents = [
  ['events', event],
  ['todos', todo],
  ['routines', routine],
  ['routine_checks', check],
];
const clock = createClock();
let server, group, phone, tablet;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
  await group.shareRows({
    visions: [vision],
    goals: [goal, otherGoal],
    routines: [routine],
    routine_checks: [check],
    events: [event],
    todos: [todo],
  });
});
afterAll(() => server.close());

describe.each([
  [false, [0, 1]],
  [false, [1, 0]],
  [true, [0, 1]],
  [true, [1, 0]],
])('the Undo of a goal’s delete (delete synced: %s, order: %j)', (isSynced, order) => {
  async function undoGoalDelete() {
    const undoMutations = group.commit(phone, deleteRow('goals', goal.id));
    if (isSynced) await group.sync(phone);
    group.commit(phone, undoMutations);
    await group.reconnect(order);
  }

  test('restores the rows under it and the links to it', async () => {
    const expectedRows = dependents.map(([table, { id }]) => tablet.getRow(table, id));
    await undoGoalDelete();
    expect(dependents.map(([table, { id }]) => tablet.getRow(table, id))).toEqual(expectedRows);
  });

  test.each(dependents)('revives no row of %s that another device deleted', async (table, row) => {
    group.commit(tablet, deleteRow(table, row.id));
    await undoGoalDelete();
    expect(phone.getRow(table, row.id)).toBeUndefined();
  });

  test('keeps the goal that another device linked a to-do to', async () => {
    group.commit(tablet, updateRow('todos', todo.id, { goal_id: otherGoal.id }));
    group.commit(phone, updateRow('todos', todo.id, { title: 'Buy goggles' }));
    await undoGoalDelete();
    expect(phone.getRow('todos', todo.id).goal_id).toBe(otherGoal.id);
  });
});

test('the Undo restores no stamp from the future that sync has replaced', async () => {
  phone.clockErrorMs = MS_PER_HOUR;
  group.commit(phone, updateRow('routines', routine.id, { title: 'Swim' }));
  const undoMutations = group.commit(phone, deleteRow('goals', goal.id));
  await group.sync(phone);
  group.commit(phone, undoMutations);
  expect(phone.getRow('routines', routine.id).updated_at).toBe(group.getNow());
});

test('a link that the Undo restores does not outrank its removal on another device', async () => {
  group.commit(tablet, updateRow('todos', todo.id, { goal_id: null }));
  const undoMutations = group.commit(phone, deleteRow('goals', goal.id));
  await group.sync(tablet, phone);
  group.commit(phone, undoMutations);
  group.commit(phone, deleteRow('todos', todo.id));
  group.commit(tablet, updateRow('todos', todo.id, { title: 'Buy goggles' }));
  await group.reconnect([0, 1]);
  expect(phone.getRow('todos', todo.id).goal_id).toBeNull();
});

test('a restored link outlasts a pull of the delete that was in flight during the Undo', async () => {
  const undoMutations = group.commit(phone, deleteRow('goals', goal.id));
  const { pushOps } = phone.api;
  jest.spyOn(phone.api, 'pushOps').mockImplementationOnce((...parameters) => {
    group.commit(phone, undoMutations);
    return pushOps(...parameters);
  });
  await group.sync(phone);
  expect(phone.getRow('todos', todo.id).goal_id).toBe(goal.id);
});
