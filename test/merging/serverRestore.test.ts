import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@domain/dates/units';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';
import { createList } from '@domain/todos/namedLists';

import { createClock, DeviceGroup } from './DeviceGroup';
import { restoreBackupAfter } from '../support/databaseFaults';
import { buildLinkedRows } from '../support/ops';
import { buildCheck, buildGoal, buildTodo, buildVision } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const todo = buildTodo();
const clock = createClock();
let server, group, phone, tablet;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
});
afterAll(() => server.close());

const editTodo = (device, patch) => group.commit(device, updateRow('todos', todo.id, patch));
const buildStep = (title) => ({ id: randomUUID(), title, done: false });
const getTodo = () => phone.getRow('todos', todo.id);

async function syncEdit(device, patch) {
  editTodo(device, patch);
  await group.sync(device);
}

test('after a restore, a device that only pulled the removal of a line repeats it', async () => {
  await group.shareRows({ todos: [{ ...todo, note: 'Draft' }] });
  await restoreBackupAfter(server.database, async () => {
    await syncEdit(tablet, { note: 'Final' });
    await group.sync(phone);
  });
  await phone.runtime.flushStorage();
  await phone.restart();
  await group.sync(phone);
  expect(getTodo().note).toBe('Final');
});

test('after a restore, a row is resent although an older copy of it is queued', async () => {
  await group.shareRows({ todos: [todo] });
  await restoreBackupAfter(server.database, async () => {
    group.commit(phone, group.commit(phone, deleteRow('todos', todo.id)));
    editTodo(phone, { note: 'Wool' });
    await group.disconnectAfter(phone, 'pullChanges');
  });
  expect(phone.listUnsentOps()).toMatchObject([{ intent: 'recover' }]);
  await group.sync(phone);
  expect(getTodo().note).toBe('Wool');
});

describe('after a restore, Undo removes a list from a clock that ran ahead', () => {
  let undoMutations, pushParameters;

  async function replayPush() {
    clock.nowMs += 1000;
    await phone.api.pushOps(...pushParameters);
  }

  beforeEach(async () => {
    phone.clockErrorMs = MS_PER_DAY;
    const now = new Date(clock.nowMs + MS_PER_DAY).toISOString();
    const context = { lists: [], userId: phone.getUserId(), now };
    const { mutations } = createList({ title: 'Home', color: 'teal' }, context);
    undoMutations = group.commit(phone, mutations);
    const pushOps = jest.spyOn(phone.api, 'pushOps');
    await restoreBackupAfter(server.database, () => group.sync(phone, tablet));
    [pushParameters] = pushOps.mock.calls;
  });

  test('if its creation is replayed before a copy is resent', async () => {
    await replayPush();
    await group.sync(tablet);
    group.commit(phone, undoMutations);
    await group.reconnect([0, 1]);
    expect(phone.listRows('todo_lists')).toEqual([]);
  });

  test('if its creation is replayed after a copy is resent', async () => {
    await group.sync(tablet);
    await replayPush();
    group.commit(phone, undoMutations);
    await group.reconnect([0, 1]);
    expect(phone.listRows('todo_lists')).toEqual([]);
  });

  test('if its creation is replayed after the Undo', async () => {
    group.commit(phone, undoMutations);
    await replayPush();
    await group.reconnect([0, 1]);
    expect(phone.listRows('todo_lists')).toEqual([]);
  });
});

describe.each([
  ['the phone reconnects first', [0, 1]],
  ['the tablet reconnects first', [1, 0]],
])('after a restore, when %s', (_name, order) => {
  const shareTodo = () => group.shareRows({ todos: [todo] });
  const noteAndTick = () => syncEdit(phone, { note: 'Wool', done: true, done_at: group.getNow() });
  const setPriority = () => editTodo(tablet, { priority: 'high' });
  const pushPriority = () => group.disconnectAfter(tablet, 'pushOps');

  test.each([
    ['is newer', [shareTodo], [noteAndTick, setPriority]],
    ['is older', [shareTodo], [setPriority, noteAndTick]],
    ['was pushed', [shareTodo], [setPriority, noteAndTick, pushPriority]],
    ['is on a row that the backup lacks', [], [shareTodo, setPriority, noteAndTick]],
    ['was pushed to such a row', [], [shareTodo, noteAndTick, setPriority, pushPriority]],
  ])('a note and a tick join a priority that %s', async (_case, keptSteps, lostSteps) => {
    for (const step of keptSteps) await step();
    await restoreBackupAfter(server.database, async () => {
      for (const step of lostSteps) await step();
    });
    await group.reconnect(order);
    expect(getTodo()).toMatchObject({ note: 'Wool', done: true, priority: 'high' });
  });

  test('the later of two copies wins, also where it equals the backup', async () => {
    await shareTodo();
    await restoreBackupAfter(server.database, async () => {
      await syncEdit(phone, { note: 'Draft', priority: 'high' });
      await group.sync(tablet);
      await syncEdit(phone, { note: 'Final', priority: 'none' });
    });
    await group.reconnect(order);
    expect(getTodo()).toMatchObject({ note: 'Final', priority: 'none' });
  });

  test('a lost edit of a note merges with a pending one', async () => {
    await group.shareRows({ todos: [{ ...todo, note: 'One\nTwo' }] });
    await restoreBackupAfter(server.database, () => syncEdit(phone, { note: 'First\nTwo' }));
    editTodo(tablet, { note: 'One\nTwo\nThree' });
    await group.reconnect(order);
    expect(getTodo().note).toBe('First\nTwo\nThree');
  });

  test('a line survives a copy that was revived without it', async () => {
    await shareTodo();
    await syncEdit(phone, { note: 'Wool' });
    await restoreBackupAfter(server.database, async () => {
      group.commit(phone, deleteRow('todos', todo.id));
      await group.sync(phone);
      await syncEdit(tablet, { priority: 'high' });
    });
    await group.reconnect(order);
    expect(getTodo()).toMatchObject({ note: 'Wool', priority: 'high' });
  });

  test('a line returns when a copy that lacks it replaces the backup’s tombstone', async () => {
    await shareTodo();
    await syncEdit(phone, { note: 'Wool' });
    group.commit(phone, deleteRow('todos', todo.id));
    await group.sync(phone);
    await restoreBackupAfter(server.database, () => syncEdit(tablet, { priority: 'high' }));
    await group.reconnect(order);
    expect(getTodo()).toMatchObject({ note: 'Wool', priority: 'high' });
  });

  test('lines and steps from before and after an earlier restore all survive', async () => {
    const [milk, bread] = ['Milk', 'Bread'].map(buildStep);
    await shareTodo();
    await restoreBackupAfter(server.database, () =>
      syncEdit(phone, { note: 'Wool', checklist: [milk] }),
    );
    await restoreBackupAfter(server.database, () =>
      syncEdit(tablet, { note: 'Silk', checklist: [bread] }),
    );
    await group.reconnect(order);
    expect(getTodo().note.split('\n').sort()).toEqual(['Silk', 'Wool']);
    expect(new Set(getTodo().checklist)).toEqual(new Set([milk, bread]));
  });

  test('single values from before and after an earlier restore both survive', async () => {
    await shareTodo();
    await restoreBackupAfter(server.database, () => syncEdit(phone, { title: 'Buy wool' }));
    await restoreBackupAfter(server.database, () => syncEdit(tablet, { priority: 'high' }));
    await group.reconnect(order);
    expect(getTodo()).toMatchObject({ title: 'Buy wool', priority: 'high' });
  });

  test('a rename survives a copy that was revived without it', async () => {
    await shareTodo();
    await syncEdit(phone, { title: 'Buy wool' });
    await restoreBackupAfter(server.database, async () => {
      group.commit(phone, deleteRow('todos', todo.id));
      await group.sync(phone);
      await syncEdit(tablet, { priority: 'high' });
    });
    await group.reconnect(order);
    expect(getTodo()).toMatchObject({ title: 'Buy wool', priority: 'high' });
  });

  test('the steps of a day’s amount from before and after an earlier restore add up', async () => {
    const rows = buildLinkedRows(phone.getUserId());
    const [day] = rows.routine_days;
    await group.shareRows(rows);
    for (const device of [phone, tablet]) {
      const patch = { amount: 7, increments: [{ id: randomUUID(), amount: 7 }] };
      group.commit(device, updateRow('routine_days', day.id, patch));
      await restoreBackupAfter(server.database, () => group.sync(device));
    }
    await group.reconnect(order);
    expect(phone.getRow('routine_days', day.id).amount).toBe(14);
  });

  test('a copy whose link a delete has cleared is accepted', async () => {
    const rows = buildLinkedRows(phone.getUserId());
    await group.shareRows(rows);
    await restoreBackupAfter(server.database, async () => {
      group.commit(phone, updateRow('todos', rows.todos[0].id, { note: 'Wool' }));
      group.commit(phone, deleteRow('goals', rows.goals[0].id));
      await group.sync(phone, tablet);
    });
    await group.reconnect(order);
    expect(group.listRejectedOps()).toEqual([]);
  });

  test('a pending check is accepted although its deleted routine is not resent', async () => {
    const { visions, goals, routines } = buildLinkedRows(phone.getUserId());
    await group.shareRows({ visions, goals });
    await restoreBackupAfter(server.database, () => group.shareRows({ routines }));
    group.commit(phone, putRow('routine_checks', buildCheck(routines[0], '2027-01-09')));
    group.commit(phone, deleteRow('goals', goals[0].id));
    await group.reconnect(order);
    expect(group.listRejectedOps()).toEqual([]);
  });

  test('a routine stays moved when the delete of its new goal loses', async () => {
    const { visions, goals, routines } = buildLinkedRows(phone.getUserId());
    const newGoal = buildGoal({ vision_id: visions[0].id });
    const [{ id }] = routines;
    await group.shareRows({ visions, goals: [...goals, newGoal], routines });
    group.commit(phone, updateRow('routines', id, { goal_id: newGoal.id }));
    await restoreBackupAfter(server.database, () => group.sync(phone));
    group.commit(phone, deleteRow('goals', newGoal.id));
    group.commit(tablet, updateRow('routines', id, { title: 'Swim' }));
    await group.reconnect(order);
    expect(phone.getRow('routines', id)).toMatchObject({ title: 'Swim', goal_id: newGoal.id });
  });

  test('a line and a step stay removed although the later copy never held them', async () => {
    await shareTodo();
    await syncEdit(phone, { note: 'Draft', checklist: [buildStep('Milk')] });
    await restoreBackupAfter(server.database, async () => {
      await syncEdit(phone, { note: 'Final', checklist: [] });
      await group.sync(tablet);
    });
    await group.reconnect(order);
    expect(getTodo()).toMatchObject({ note: 'Final', checklist: [] });
  });

  describe('a pending link to another goal survives', () => {
    const vision = buildVision();
    const formerGoal = buildGoal({ vision_id: vision.id });
    const linkedGoal = buildGoal({ vision_id: vision.id });

    beforeEach(async () => {
      await group.shareRows({
        visions: [vision],
        goals: [formerGoal, linkedGoal],
        todos: [{ ...todo, goal_id: formerGoal.id }],
      });
      editTodo(tablet, { goal_id: linkedGoal.id });
      await restoreBackupAfter(server.database, () => syncEdit(phone, { note: 'Wool' }));
    });

    test('the delete of the former goal', async () => {
      group.commit(phone, deleteRow('goals', formerGoal.id));
      await group.reconnect(order);
      expect(getTodo()).toMatchObject({ note: 'Wool', goal_id: linkedGoal.id });
    });

    test('a delete of the vision that loses', async () => {
      group.commit(phone, deleteRow('visions', vision.id));
      group.commit(tablet, updateRow('goals', formerGoal.id, { title: 'Swim a mile' }));
      await group.reconnect(order);
      expect(getTodo()).toMatchObject({ note: 'Wool', goal_id: linkedGoal.id });
    });
  });

  test('a moved routine returns with a vision whose delete loses', async () => {
    const rows = buildLinkedRows(phone.getUserId());
    const [{ id: visionId }] = rows.visions;
    const [{ id: routineId }] = rows.routines;
    const targetGoal = buildGoal({ vision_id: visionId });
    await group.shareRows({ ...rows, goals: [...rows.goals, targetGoal] });
    await restoreBackupAfter(server.database, async () => {
      group.commit(phone, updateRow('routines', routineId, { goal_id: targetGoal.id }));
      await group.sync(phone, tablet);
    });
    group.commit(phone, deleteRow('visions', visionId));
    group.commit(tablet, updateRow('goals', rows.goals[0].id, { title: 'Swim a mile' }));
    await group.reconnect(order);
    expect(phone.getRow('routines', routineId)).toMatchObject({ goal_id: targetGoal.id });
    expect(phone.listRows('routine_checks')).toHaveLength(1);
  });

  test('a delete that had lost to a newer check loses again', async () => {
    const rows = buildLinkedRows(phone.getUserId());
    await group.shareRows(rows);
    await restoreBackupAfter(server.database, async () => {
      group.commit(phone, deleteRow('goals', rows.goals[0].id));
      group.commit(tablet, putRow('routine_checks', buildCheck(rows.routines[0], '2027-01-09')));
      await group.reconnect(order);
    });
    await group.reconnect(order);
    expect(phone.listRows('routine_checks')).toHaveLength(2);
  });
});

test('a replayed link outlasts a resent copy in which a delete had cleared it', async () => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  await group.shareRows({ visions: [vision], goals: [goal], todos: [todo] });
  await restoreBackupAfter(server.database, async () => {
    editTodo(tablet, { goal_id: goal.id });
    tablet.network = 'lossy';
    await tablet.sync();
    tablet.network = 'online';
    group.commit(phone, deleteRow('goals', goal.id));
    await group.sync(phone);
  });
  await group.sync(phone, tablet);
  group.commit(phone, putRow('goals', goal));
  await group.reconnect([0, 1]);
  expect(getTodo().goal_id).toBe(goal.id);
});
