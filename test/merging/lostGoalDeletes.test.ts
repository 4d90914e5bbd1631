import { deleteRow, insertRow, putRow, updateRow } from '@domain/records/mutations';

import { createClock, DeviceGroup } from './DeviceGroup';
import {
  buildCheck,
  buildGoal,
  buildRoutine,
  buildRoutineDay,
  buildTodo,
  buildVision,
} from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const routine = buildRoutine({ goal_id: goal.id });
const clock = createClock();
let server, group, phone, tablet, laptop;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 3);
  [phone, tablet, laptop] = group.devices;
  await group.shareRows({ visions: [vision], goals: [goal], routines: [routine] });
});
afterAll(() => server.close());

test('a reorder survives an older copy after a goal is revived, deleted again and revived', async () => {
  group.commit(laptop, updateRow('routines', routine.id, { sort_key: 'a5' }));
  group.commit(phone, updateRow('routines', routine.id, { title: 'Swim' }));
  await group.sync(phone, laptop);
  group.commit(tablet, putRow('routine_checks', buildCheck(routine, '2027-01-08')));
  group.commit(phone, deleteRow('goals', goal.id));
  group.commit(laptop, putRow('routines', buildRoutine({ goal_id: goal.id })));
  await group.reconnect([0, 1, 2]);
  expect(phone.getRow('routines', routine.id)).toMatchObject({ title: 'Swim', sort_key: 'a5' });
});

test('a to-do keeps its goal when the goal’s delete loses after the vision’s', async () => {
  const linkedGoal = buildGoal({ vision_id: vision.id });
  const todo = buildTodo();
  await group.shareRows({ goals: [linkedGoal], todos: [todo] });
  group.commit(laptop, updateRow('todos', todo.id, { goal_id: linkedGoal.id }));
  group.commit(phone, updateRow('routines', routine.id, { goal_id: linkedGoal.id }));
  group.commit(phone, deleteRow('goals', linkedGoal.id));
  group.commit(laptop, deleteRow('visions', vision.id));
  group.commit(tablet, updateRow('routines', routine.id, { title: 'Swim' }));
  await group.reconnect([0, 1, 2]);
  expect(phone.getRow('todos', todo.id).goal_id).toBe(linkedGoal.id);
});

test('a routine that was removed twice returns as the server has it', async () => {
  const addedRoutine = buildRoutine({ goal_id: goal.id });
  group.commit(phone, putRow('routines', addedRoutine));
  group.commit(phone, group.commit(phone, deleteRow('goals', goal.id)));
  group.commit(phone, deleteRow('goals', goal.id));
  group.commit(tablet, updateRow('goals', goal.id, { title: 'Swim a mile' }));
  await group.reconnect([0, 1, 2]);
  expect(tablet.listRows('routines')).toContainEqual(phone.getRow('routines', addedRoutine.id));
});

test('a revived to-do keeps a link whose goal’s delete loses in the same push', async () => {
  const todo = buildTodo();
  await group.shareRows({ todos: [todo] });
  group.commit(phone, updateRow('todos', todo.id, { goal_id: goal.id }));
  group.commit(tablet, deleteRow('todos', todo.id));
  await group.sync(phone, tablet);
  group.commit(phone, updateRow('todos', todo.id, { note: 'Wool' }), deleteRow('goals', goal.id));
  group.commit(tablet, updateRow('goals', goal.id, { title: 'Swim a mile' }));
  await group.reconnect([1, 0, 2]);
  expect(phone.getRow('todos', todo.id).goal_id).toBe(goal.id);
});

test('a routine that two devices generate under different goals survives an older delete', async () => {
  const otherGoal = buildGoal({ vision_id: vision.id });
  const generated = buildRoutine({ goal_id: goal.id });
  await group.shareRows({ goals: [otherGoal] });
  group.commit(phone, insertRow('routines', generated));
  group.commit(tablet, deleteRow('goals', goal.id));
  group.commit(laptop, insertRow('routines', { ...generated, goal_id: otherGoal.id }));
  await group.reconnect([0, 1, 2]);
  expect(phone.getRow('routines', generated.id)).toBeDefined();
});

test('a new day revives a deleted one, although its delete is pulled before the push', async () => {
  const day = buildRoutineDay(routine, '2027-01-08');
  group.commit(phone, putRow('routine_days', { ...day, note: 'Windy' }));
  group.commit(phone, deleteRow('routine_days', day.id));
  await group.sync(phone);
  const { pullChanges } = tablet.api;
  jest.spyOn(tablet.api, 'pullChanges').mockImplementationOnce((token, cursor) => {
    group.commit(tablet, putRow('routine_days', { ...day, planned: true }));
    return pullChanges(token, cursor);
  });
  await group.sync(tablet, tablet);
  await group.reconnect([0, 1, 2]);
  expect(phone.getRow('routine_days', day.id)).toMatchObject({ note: 'Windy', planned: true });
});

test('a check that a lost delete took also survives an older uncheck', async () => {
  const check = buildCheck(routine, '2027-01-08');
  group.commit(laptop, group.commit(laptop, putRow('routine_checks', check)));
  group.commit(tablet, putRow('routine_checks', check));
  group.commit(phone, deleteRow('goals', goal.id));
  group.commit(laptop, updateRow('routines', routine.id, { title: 'Swim' }));
  await group.reconnect([1, 0, 2]);
  expect(phone.getRow('routine_checks', check.id)).toBeDefined();
});

test('a recovered link survives a second lost delete that precedes the next pull', async () => {
  const todo = buildTodo();
  await group.shareRows({ todos: [todo] });
  group.commit(phone, updateRow('todos', todo.id, { goal_id: goal.id }));
  group.commit(tablet, deleteRow('goals', goal.id));
  group.commit(laptop, updateRow('goals', goal.id, { title: 'Swim a mile' }));
  await group.sync(phone, tablet, laptop);
  await group.disconnectAfter(phone, 'pushOps');
  group.commit(laptop, deleteRow('goals', goal.id));
  await group.sync(laptop);
  group.commit(phone, updateRow('goals', goal.id, { title: 'Swim two miles' }));
  await group.reconnect([0, 1, 2]);
  expect(phone.getRow('todos', todo.id).goal_id).toBe(goal.id);
});

test('the recovery of a repeated check ends while the server’s clock stands still', async () => {
  const MAX_PUSH_COUNT = 5;
  const check = buildCheck(routine, '2027-01-08');
  await group.shareRows({ routine_checks: [check] });
  group.commit(tablet, deleteRow('goals', goal.id));
  await group.sync(tablet);
  group.commit(phone, group.commit(phone, deleteRow('goals', goal.id)));
  group.commit(phone, putRow('routine_checks', { ...check, created_at: group.getNow() }));
  const { pushOps } = phone.api;
  const pushSpy = jest.spyOn(phone.api, 'pushOps').mockImplementation((token, request) => {
    if (pushSpy.mock.calls.length === MAX_PUSH_COUNT) phone.network = 'offline';
    return pushOps(token, request);
  });
  clock.nowMs += 1000;
  await phone.sync();
  expect(pushSpy.mock.calls.length).toBeLessThan(MAX_PUSH_COUNT);
});

test('a moved routine returns with its goal, although its mover’s own delete of it had lost', async () => {
  const otherGoal = buildGoal({ vision_id: vision.id });
  await group.shareRows({ goals: [otherGoal] });
  group.commit(phone, updateRow('routines', routine.id, { goal_id: otherGoal.id }));
  group.commit(phone, deleteRow('routines', routine.id));
  group.commit(tablet, updateRow('routines', routine.id, { title: 'Swim' }));
  group.commit(laptop, deleteRow('goals', otherGoal.id));
  await group.sync(tablet, laptop, phone);
  group.commit(tablet, updateRow('goals', otherGoal.id, { title: 'Swim a mile' }));
  await group.reconnect([1, 0, 2]);
  expect(phone.getRow('routines', routine.id)).toMatchObject({
    goal_id: otherGoal.id,
    title: 'Swim',
  });
});
