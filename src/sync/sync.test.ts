import { randomUUID } from 'node:crypto';

import { commitMutations } from '@/db/commitMutations';
import { selectRow } from '@/db/selectors/rows';
import { MS_PER_DAY } from '@domain/dates/units';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';

import { signUpUser } from '../../test/support/ApiClient';
import {
  buildCheck,
  buildDiaryEntry,
  buildGoal,
  buildRoutine,
  buildTodo,
  buildVision,
} from '../../test/support/rows';
import { startTestServer } from '../../test/support/server';
import { TestDevice } from '../../test/support/TestDevice';

const PAGE_ROW_COUNT = 10;

let nowMs = Date.now();
let server, user, phone, tablet;

function advanceTime(durationMs = 1000) {
  nowMs += durationMs;
}

async function startDevice() {
  const device = await TestDevice.start(server.url, { clock: { getEpochMs: () => nowMs } });
  await device.signIn(user);
  return device;
}

async function syncAll() {
  for (const device of [phone, tablet, phone]) expect(await device.sync()).toBe(true);
  advanceTime();
}

async function shareRow(table, row) {
  phone.commit([putRow(table, row)]);
  await syncAll();
  return row;
}

async function sharePlan() {
  const vision = await shareRow('visions', buildVision());
  const goal = await shareRow('goals', buildGoal({ vision_id: vision.id }));
  const routine = await shareRow('routines', buildRoutine({ goal_id: goal.id }));
  const check = await shareRow('routine_checks', buildCheck(routine, '2027-01-04'));
  return { vision, goal, routine, check };
}

beforeAll(async () => {
  const limits = { page: { maxRows: PAGE_ROW_COUNT, maxBytes: 1_000_000 } };
  server = await startTestServer({ clock: () => nowMs, limits });
});

afterAll(() => server.close());

beforeEach(async () => {
  const { email, password } = await signUpUser(server);
  user = { email, password };
  [phone, tablet] = [await startDevice(), await startDevice()];
});

test('a to-do added offline reaches a second device after reconnecting', async () => {
  const todo = buildTodo();
  phone.network = 'offline';
  phone.commit([putRow('todos', todo)]);
  await phone.sync();
  await phone.restart();
  phone.network = 'online';

  await syncAll();

  expect(tablet.getRow('todos', todo.id).title).toBe(todo.title);
});

test('a new device pushes nothing', async () => {
  await sharePlan();
  const device = await startDevice();
  const pushOps = jest.spyOn(device.api, 'pushOps');

  await device.sync();

  expect(pushOps).not.toHaveBeenCalled();
  expect(device.getAllRows()).toEqual(phone.getAllRows());
});

test('a first sync of several pages reports rising progress', async () => {
  phone.commit(Array.from({ length: 4 * PAGE_ROW_COUNT - 1 }, () => putRow('todos', buildTodo())));
  await phone.sync();
  const progressValues = new Set();
  tablet.runtime.store.subscribe(() => progressValues.add(tablet.getState().status.pullProgress));

  await tablet.sync();

  expect([...progressValues]).toEqual([0, 0.25, 0.5, 0.75]);
});

test('a poll that finds nothing writes nothing', async () => {
  await sharePlan();
  await phone.runtime.flushStorage();
  phone.storage.beforeChange = jest.fn();

  await phone.sync();
  await phone.runtime.flushStorage();

  expect(phone.storage.beforeChange).not.toHaveBeenCalled();
});

test('an edit made during a pull stays on top of the pulled row', async () => {
  const todo = await shareRow('todos', buildTodo());
  tablet.commit([updateRow('todos', todo.id, { priority: 'high' })]);
  await tablet.sync();
  const { pullChanges } = phone.api;
  jest.spyOn(phone.api, 'pullChanges').mockImplementationOnce((token, cursor) => {
    phone.commit([updateRow('todos', todo.id, { title: 'Typed meanwhile' })]);
    return pullChanges(token, cursor);
  });

  await phone.sync();

  expect(phone.getRow('todos', todo.id)).toMatchObject({
    title: 'Typed meanwhile',
    priority: 'high',
  });
});

test('renaming a goal offline does not reopen it', async () => {
  const { goal } = await sharePlan();
  const completion = {
    status: 'achieved',
    completed_at: '2027-01-05T10:00:00.000Z',
    completed_on: '2027-01-05',
  };
  phone.commit([updateRow('goals', goal.id, completion)]);
  advanceTime();
  tablet.commit([updateRow('goals', goal.id, { title: 'Renamed' })]);

  await syncAll();

  expect(phone.getRow('goals', goal.id)).toMatchObject({ title: 'Renamed', status: 'achieved' });
});

test('concurrent diary texts both stay with the entry', async () => {
  const buildEntry = (body) => buildDiaryEntry(phone.getUserId(), { date: '2027-01-04', body });
  phone.commit([putRow('diary_entries', buildEntry('On the train'))]);
  advanceTime();
  tablet.commit([putRow('diary_entries', buildEntry('At home'))]);

  await syncAll();

  expect(phone.listRows('diary_entries')).toMatchObject([
    { body: 'At home', other_versions: ['On the train'] },
  ]);
});

test('typing on after a lost response creates no other diary version', async () => {
  const entry = await shareRow(
    'diary_entries',
    buildDiaryEntry(phone.getUserId(), { date: '2027-01-04', body: 'One' }),
  );
  phone.commit([updateRow('diary_entries', entry.id, { body: 'Two' })]);
  phone.network = 'lossy';
  await phone.sync();
  phone.network = 'online';
  phone.commit([updateRow('diary_entries', entry.id, { body: 'Three' })]);

  await syncAll();

  expect(tablet.getRow('diary_entries', entry.id)).toMatchObject({
    body: 'Three',
    other_versions: [],
  });
});

describe('a device that was offline for a month', () => {
  test('loses its old edit', async () => {
    const todo = await shareRow('todos', buildTodo());
    tablet.commit([updateRow('todos', todo.id, { title: 'Old' })]);
    advanceTime(30 * MS_PER_DAY);
    phone.commit([updateRow('todos', todo.id, { title: 'New' })]);

    await syncAll();

    expect(tablet.getRow('todos', todo.id).title).toBe('New');
  });

  test('delivers its new rows', async () => {
    const todo = buildTodo();
    tablet.commit([putRow('todos', todo)]);
    advanceTime(30 * MS_PER_DAY);

    await syncAll();

    expect(phone.getRow('todos', todo.id)).toBeDefined();
  });

  test('does not bring a deleted row back', async () => {
    const todo = await shareRow('todos', buildTodo());
    tablet.commit([updateRow('todos', todo.id, { title: 'Edited before the delete' })]);
    advanceTime();
    phone.commit([deleteRow('todos', todo.id)]);
    advanceTime(30 * MS_PER_DAY);

    await syncAll();

    expect(tablet.listRows('todos')).toEqual([]);
  });
});

describe('a device whose clock is a year ahead', () => {
  test('stamps by the server clock once it has synced', async () => {
    phone.clockErrorMs = 365 * MS_PER_DAY;
    const todo = await shareRow('todos', buildTodo());
    phone.commit([updateRow('todos', todo.id, { title: 'Earlier' })]);
    advanceTime();
    tablet.commit([updateRow('todos', todo.id, { title: 'Later' })]);
    advanceTime();

    await syncAll();

    expect(phone.getRow('todos', todo.id).title).toBe('Later');
  });

  test('does not block later edits with a stamp made before it knew', async () => {
    const todo = await shareRow('todos', buildTodo());
    phone.clockErrorMs = 365 * MS_PER_DAY;
    phone.commit([updateRow('todos', todo.id, { title: 'Earlier' })]);
    await syncAll();
    tablet.commit([updateRow('todos', todo.id, { title: 'Later' })]);

    await syncAll();

    expect(phone.getRow('todos', todo.id).title).toBe('Later');
  });
});

describe('deleting a vision', () => {
  test('removes its descendants from the other device', async () => {
    const { vision } = await sharePlan();
    phone.commit([deleteRow('visions', vision.id)]);

    await syncAll();

    expect(tablet.getAllRows()).toMatchObject({ goals: [], routines: [], routine_checks: [] });
  });

  test('can be undone after it has synced', async () => {
    const { vision, check } = await sharePlan();
    const undoMutations = phone.commit([deleteRow('visions', vision.id)]);
    await syncAll();
    phone.commit(undoMutations);

    await syncAll();

    expect(tablet.getRow('routine_checks', check.id)).toBeDefined();
  });

  test('keeps the history of a goal that another device had moved away', async () => {
    const { vision, goal, check } = await sharePlan();
    const otherVision = await shareRow('visions', buildVision());
    tablet.commit([updateRow('goals', goal.id, { vision_id: otherVision.id })]);
    await tablet.sync();
    phone.commit([deleteRow('visions', vision.id)]);

    await phone.sync();

    expect(phone.getRow('routine_checks', check.id)).toBeDefined();
  });
});

describe('a rejected op', () => {
  const title = 'x'.repeat(81);

  test('does not hold back the ops behind it', async () => {
    const todo = buildTodo();
    phone.commit([putRow('todos', { ...buildTodo(), title }), putRow('todos', todo)]);

    await syncAll();

    expect(tablet.listRows('todos')).toMatchObject([{ id: todo.id }]);
  });

  test('returns its row to the state on the server', async () => {
    const todo = await shareRow('todos', buildTodo());
    phone.commit([updateRow('todos', todo.id, { title })]);

    await phone.sync();

    expect(phone.getRow('todos', todo.id).title).toBe(todo.title);
  });

  test('keeps its text and reason across a restart', async () => {
    phone.commit([putRow('todos', { ...buildTodo(), title })]);

    await phone.sync();
    await phone.restart();

    expect(phone.getState().sync.rejectedOps).toMatchObject([
      { op: { payload: { title } }, message: expect.stringContaining('80') },
    ]);
  });
});

describe('a restore on a device that has missed edits', () => {
  const restoreRow = (row, options) =>
    tablet.runtime.store.dispatch(commitMutations([putRow('todos', row)], options));

  async function renameOnPhone({ id }, title) {
    advanceTime();
    phone.commit([updateRow('todos', id, { title })]);
    await phone.sync();
    return selectRow(phone.getState(), 'todos', id);
  }

  test('keeps an edit of a row that it never pulled', async () => {
    const todo = buildTodo();
    phone.commit([putRow('todos', todo)]);
    await renameOnPhone(todo, 'Newer');
    advanceTime();

    restoreRow(todo, { importId: randomUUID() });
    await syncAll();

    expect(selectRow(tablet.getState(), 'todos', todo.id).title).toBe('Newer');
  });

  test('keeps a newer edit when it is undone', async () => {
    const todo = await shareRow('todos', buildTodo());
    const savedRow = await renameOnPhone(todo, 'In the backup');
    await renameOnPhone(todo, 'Newer');
    advanceTime();

    const undoMutations = restoreRow(savedRow, { keepStamps: true });
    tablet.runtime.store.dispatch(commitMutations(undoMutations, { keepStamps: true }));
    await syncAll();

    expect(selectRow(tablet.getState(), 'todos', todo.id).title).toBe('Newer');
  });
});
