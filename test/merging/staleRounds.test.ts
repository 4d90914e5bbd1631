import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@domain/dates/units';
import { deleteRow, updateRow } from '@domain/records/mutations';
import {
  completeTodo,
  reopenTodo,
  rescheduleTodo,
  skipTodo,
  toggleChecklistItem,
} from '@domain/todos/actions';
import { moveSeries } from '@domain/todos/schedule';

import { createClock, DeviceGroup } from './DeviceGroup';
import { ApiClient } from '../support/ApiClient';
import { buildTodo, buildTodoList } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const TODAY = '2027-01-09';

const clock = createClock();
const list = buildTodoList();
const step = { id: randomUUID(), title: 'Milk', done: false };
const todo = buildTodo({
  title: 'Shop',
  note: 'Take bags',
  checklist: [step],
  due_date: '2027-01-11',
  rrule: 'FREQ=WEEKLY',
});
let server, group, phone, tablet;

const listRounds = (isDone, device = phone) =>
  device.listRows('todos').filter(({ done }) => done === isDone);
const createFinder = (device) => (id) => device.getRow('todos', id);

/** Returns the mutations that undo the commit. */
function changeOpenRound(device, buildMutations) {
  return group.commit(device, buildMutations(listRounds(false, device)[0]));
}

const completeRound = (device) =>
  changeOpenRound(device, (round) => completeTodo(round, group.getNow(), createFinder(device)));
const editRound = (device, patch) =>
  changeOpenRound(device, ({ id }) => updateRow('todos', id, patch));
const skipRound = (device) => changeOpenRound(device, (round) => skipTodo(round, TODAY));
const deleteRound = (device) => changeOpenRound(device, ({ id }) => deleteRow('todos', id));
const reopenFirstRound = (device) =>
  group.commit(device, reopenTodo(device.getRow('todos', todo.id), createFinder(device)));

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
  await group.shareRows({ todo_lists: [list], todos: [todo] });
});

describe.each([
  ['the phone', [0, 1]],
  ['the tablet', [1, 0]],
])('when %s reconnects first, after the phone completed a round,', (_name, order) => {
  async function expectOpenRounds(expectedRounds) {
    await group.reconnect(order);
    expect(listRounds(false)).toMatchObject(expectedRounds);
  }

  describe("the tablet's edit of that round", () => {
    test.each([
      ['title', { title: 'Market' }],
      ['list', { list_id: list.id }],
      ['time', { due_time: '09:00', remind_min: 10 }],
      ['lack of a repeat', { rrule: null }],
    ])('gives the open round its %s', async (_field, patch) => {
      completeRound(phone);
      editRound(tablet, patch);
      await expectOpenRounds([{ ...patch, due_date: '2027-01-18' }]);
    });

    test('reaches the open round although it is older than the completion', async () => {
      editRound(tablet, { title: 'Market' });
      completeRound(phone);
      await expectOpenRounds([{ title: 'Market' }]);
    });

    test('reaches the open round after 60 completions', async () => {
      for (let count = 0; count < 60; count += 1) completeRound(phone);
      editRound(tablet, { title: 'Market' });
      await expectOpenRounds([{ title: 'Market' }]);
    });

    test('reaches the open round if the tablet completed the round too', async () => {
      completeRound(phone);
      editRound(tablet, { title: 'Market' });
      completeRound(tablet);
      await expectOpenRounds([{ title: 'Market' }]);
    });

    test('reaches the open round if the tablet completed fewer rounds', async () => {
      editRound(tablet, { title: 'Market' });
      completeRound(tablet);
      completeRound(phone);
      completeRound(phone);
      await expectOpenRounds([{ title: 'Market' }]);
    });

    test('loses to a newer edit of the open round', async () => {
      completeRound(phone);
      editRound(tablet, { title: 'Market', priority: 'high' });
      editRound(phone, { title: 'Bakery' });
      await expectOpenRounds([{ title: 'Bakery', priority: 'high' }]);
    });

    test("merges with the open round's own lines", async () => {
      completeRound(phone);
      editRound(tablet, { note: 'Go early\nTake bags' });
      editRound(phone, { note: 'Take bags\nPay cash' });
      await expectOpenRounds([{ note: 'Go early\nTake bags\nPay cash' }]);
    });

    test('gives the open round its new step, and none of its ticks', async () => {
      const newStep = { id: randomUUID(), title: 'Bread', done: false };
      completeRound(phone);
      editRound(tablet, { checklist: [step, newStep].map((item) => ({ ...item, done: true })) });
      await expectOpenRounds([{ checklist: [step, newStep] }]);
    });

    test('takes the open round out of its list, although the new list is deleted', async () => {
      const otherList = buildTodoList({ title: 'Errands' });
      await group.shareRows({ todo_lists: [otherList] });
      editRound(phone, { list_id: list.id });
      editRound(tablet, { list_id: otherList.id });
      group.commit(tablet, deleteRow('todo_lists', otherList.id));
      completeRound(phone);
      await expectOpenRounds([{ list_id: null }]);
    });

    test('restarts the series on a date from the editor', async () => {
      completeRound(phone);
      editRound(tablet, moveSeries(todo, '2027-01-13'));
      await expectOpenRounds([{ due_date: '2027-01-20' }]);
    });

    test('leaves the series in place after a move from a list', async () => {
      completeRound(phone);
      group.commit(tablet, rescheduleTodo(todo, '2027-01-13'));
      await expectOpenRounds([{ due_date: '2027-01-18' }]);
    });

    test('leaves the open round without a date after a move to No date', async () => {
      completeRound(phone);
      group.commit(tablet, rescheduleTodo(todo, null));
      await expectOpenRounds([{ due_date: null, rrule: null }]);
    });

    test('leaves one open round if the phone reopens the round', async () => {
      completeRound(phone);
      editRound(tablet, { title: 'Market' });
      await group.reconnect(order);
      reopenFirstRound(phone);
      await expectOpenRounds([{ id: todo.id, title: 'Market' }]);
    });

    test('can be undone after a sync', async () => {
      completeRound(phone);
      const undoMutations = group.commit(tablet, rescheduleTodo(todo, null));
      await group.reconnect(order);
      group.commit(tablet, undoMutations);
      await expectOpenRounds([{ due_date: '2027-01-18', rrule: 'FREQ=WEEKLY' }]);
    });

    test('passes on nothing that the phone wrote on the done round', async () => {
      completeRound(phone);
      group.commit(phone, updateRow('todos', todo.id, { note: 'Take bags\nPaid £40' }));
      editRound(tablet, { note: 'Go early\nTake bags' });
      await expectOpenRounds([{ note: 'Go early\nTake bags' }]);
    });
  });

  test('an edit of a round that the tablet completed too stays on that round', async () => {
    completeRound(phone);
    completeRound(tablet);
    group.commit(tablet, updateRow('todos', todo.id, { title: 'Market' }));
    await expectOpenRounds([{ title: 'Shop' }]);
  });

  test('a line that the tablet wrote before its own completion reaches the open round', async () => {
    completeRound(phone);
    editRound(tablet, { note: 'Take bags\nGo early' });
    completeRound(tablet);
    group.commit(tablet, updateRow('todos', todo.id, { note: 'Take bags\nGo early\nPaid £40' }));
    await expectOpenRounds([{ note: 'Take bags\nGo early' }]);
  });

  test('a step that the tablet added before its own completion reaches the open round', async () => {
    const newStep = { id: randomUUID(), title: 'Bread', done: false };
    completeRound(phone);
    editRound(tablet, { checklist: [step, newStep] });
    completeRound(tablet);
    group.commit(tablet, toggleChecklistItem(tablet.getRow('todos', todo.id), newStep.id));
    await expectOpenRounds([{ checklist: [step, newStep] }]);
  });

  test('a line that the tablet then removed from the open round stays removed', async () => {
    completeRound(phone);
    editRound(tablet, { note: 'Take bags\nGo early' });
    completeRound(tablet);
    editRound(tablet, { note: 'Take bags' });
    group.commit(tablet, updateRow('todos', todo.id, { note: 'Take bags\nGo early\nPaid £40' }));
    await expectOpenRounds([{ note: 'Take bags' }]);
  });

  describe("the tablet's skip", () => {
    test('of that round and the next skips the open round', async () => {
      completeRound(phone);
      skipRound(tablet);
      skipRound(tablet);
      await expectOpenRounds([{ due_date: '2027-01-25' }]);
    });

    test('of the next round can be undone', async () => {
      completeRound(phone);
      skipRound(tablet);
      const undoMutations = skipRound(tablet);
      editRound(tablet, { title: 'Market' });
      group.commit(tablet, undoMutations);
      await expectOpenRounds([{ due_date: '2027-01-18' }]);
    });

    test("of that round reverts none of the phone's skips", async () => {
      completeRound(phone);
      skipRound(phone);
      skipRound(phone);
      skipRound(tablet);
      await expectOpenRounds([{ due_date: '2027-02-01' }]);
    });
  });

  describe("the tablet's delete of that round", () => {
    test('ends the repeat and keeps its done rounds', async () => {
      completeRound(phone);
      completeRound(phone);
      deleteRound(tablet);
      await expectOpenRounds([]);
      expect(listRounds(true)).toHaveLength(2);
    });

    test('keeps the last round of a repeat that has run out', async () => {
      editRound(phone, { rrule: 'FREQ=WEEKLY;COUNT=2' });
      completeRound(phone);
      completeRound(phone);
      deleteRound(tablet);
      await group.reconnect(order);
      expect(listRounds(true)).toHaveLength(2);
    });

    test('leaves one open round if the phone then reopens the round', async () => {
      completeRound(phone);
      deleteRound(tablet);
      await group.reconnect(order);
      reopenFirstRound(phone);
      await expectOpenRounds([{ id: todo.id }]);
    });

    test('loses to a newer completion', async () => {
      deleteRound(tablet);
      completeRound(phone);
      await expectOpenRounds([{ due_date: '2027-01-18' }]);
    });

    test('loses to a newer edit of the open round', async () => {
      completeRound(phone);
      await group.sync(phone);
      deleteRound(tablet);
      editRound(phone, { title: 'Bakery' });
      await expectOpenRounds([{ title: 'Bakery' }]);
    });

    test('removes the round if the phone had reopened it', async () => {
      completeRound(phone);
      await group.sync(phone);
      reopenFirstRound(phone);
      deleteRound(tablet);
      await expectOpenRounds([]);
    });

    test("can be undone after a sync, with the open round's own edits", async () => {
      completeRound(phone);
      editRound(phone, { title: 'Bakery' });
      const undoMutations = deleteRound(tablet);
      await group.reconnect(order);
      group.commit(tablet, undoMutations);
      await expectOpenRounds([{ title: 'Bakery', due_date: '2027-01-18' }]);
    });
  });
});

test.each([
  ['before', [1, 2, 0]],
  ['after', [2, 1, 0]],
])('a skip reaches the open round %s a second, later completion', async (_name, order) => {
  group = await DeviceGroup.start(server.url, clock, 3);
  [phone, tablet] = group.devices;
  await group.shareRows({ todos: [todo] });
  completeRound(phone);
  await group.sync(phone);
  clock.nowMs += 30 * MS_PER_DAY;
  group.commit(tablet, skipTodo(todo, '2027-02-08'));
  completeRound(group.devices[2]);
  await group.reconnect(order);
  expect(listRounds(false)).toMatchObject([{ due_date: '2027-02-15' }]);
});

test('deleting a reopened round keeps the edited round after it', async () => {
  completeRound(phone);
  editRound(phone, { title: 'Bakery' });
  reopenFirstRound(phone);
  await group.reconnect([0, 1]);
  const reopenedRound = phone.getRow('todos', todo.id);
  group.commit(phone, completeTodo(reopenedRound, group.getNow(), createFinder(phone)));
  group.commit(tablet, deleteRow('todos', todo.id));
  await group.reconnect([0, 1]);
  expect(phone.listRows('todos')).toMatchObject([{ title: 'Bakery' }]);
});

test('a note on a round before and after its completion reaches the next round only in part', async () => {
  editRound(phone, { note: 'Take bags\nGo early' });
  completeRound(phone);
  group.commit(phone, updateRow('todos', todo.id, { note: 'Take bags\nGo early\nPaid £40' }));
  await group.reconnect([0, 1]);
  expect(listRounds(false)).toMatchObject([{ note: 'Take bags\nGo early' }]);
});

test("a script's edit of a done round stays on it, although its payload leaves out `done`", async () => {
  completeRound(phone);
  await group.sync(phone);
  const { token } = await phone.tokenStore.readToken();
  const payload = { id: todo.id, title: 'Shop', note: 'Paid £40', updated_at: group.getNow() };
  await new ApiClient(server, token).push([
    { id: 'op-1', table: 'todos', row_id: todo.id, op: 'upsert', changed: ['note'], payload },
  ]);
  await group.sync(phone);
  expect(listRounds(true)).toMatchObject([{ note: 'Paid £40' }]);
  expect(listRounds(false)).toMatchObject([{ note: 'Take bags' }]);
});
