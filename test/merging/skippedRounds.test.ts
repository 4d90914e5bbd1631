import { randomUUID } from 'node:crypto';

import { deleteRow, updateRow } from '@domain/records/mutations';
import { completeTodo, rescheduleTodo, skipTodo, toggleChecklistItem } from '@domain/todos/actions';
import { createChecklistItem } from '@domain/todos/checklist';
import { indexTodos } from '@domain/todos/rounds';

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
    undoCompletion = group.commit(phone, completeTodo(todo, DONE_AT, indexTodos([])));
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

describe.each([
  ['the ticking device', [0, 1]],
  ['the skipping device', [1, 0]],
])('the steps of a skipped round, when %s reconnects first', (_name, order) => {
  const milk = createChecklistItem(randomUUID(), 'Milk');
  const shopping = { ...todo, checklist: [milk] };

  const getRound = (device) => device.getRow('todos', todo.id);
  const tickStep = () => group.commit(phone, toggleChecklistItem(getRound(phone), milk.id));
  const saveSteps = (checklist) => group.commit(phone, updateRow('todos', todo.id, { checklist }));
  const skipRound = () => group.commit(tablet, skipTodo(getRound(tablet), TODAY));
  const moveRound = () => group.commit(tablet, rescheduleTodo(getRound(tablet), '2027-01-19'));

  async function mergeSteps() {
    await group.reconnect(order);
    return getRound(phone).checklist;
  }

  beforeEach(async () => {
    group = await DeviceGroup.start(server.url, clock, 2);
    [phone, tablet] = group.devices;
    await group.shareRows({ todos: [shopping] });
  });

  test('lose a tick that preceded the skip', async () => {
    tickStep();
    skipRound();
    expect(await mergeSteps()).toEqual([milk]);
  });

  test('lose that tick also if the next round is moved before the skip is sent', async () => {
    tickStep();
    skipRound();
    moveRound();
    expect(await mergeSteps()).toEqual([milk]);
  });

  test('lose that tick also if the skip was made during a pull and its delete loses', async () => {
    tickStep();
    moveRound();
    const { pullChanges } = tablet.api;
    jest.spyOn(tablet.api, 'pullChanges').mockImplementationOnce((token, cursor) => {
      skipRound();
      return pullChanges(token, cursor);
    });
    await group.sync(tablet);
    group.commit(tablet, deleteRow('todos', todo.id));
    group.commit(phone, updateRow('todos', todo.id, { title: 'Market' }));
    expect(await mergeSteps()).toEqual([milk]);
  });

  test('gain a step that was added and ticked before the skip, unticked', async () => {
    const bread = createChecklistItem(randomUUID(), 'Bread');
    saveSteps([milk, { ...bread, done: true }]);
    skipRound();
    expect(await mergeSteps()).toEqual([milk, bread]);
  });

  test('do not get back a step that was removed before the skip', async () => {
    saveSteps([]);
    skipRound();
    expect(await mergeSteps()).toEqual([]);
  });

  test('keep a tick that followed the skip', async () => {
    skipRound();
    tickStep();
    expect(await mergeSteps()).toEqual([{ ...milk, done: true }]);
  });

  test('get back their ticks by the Undo of the skip', async () => {
    tickStep();
    await group.reconnect(order);
    group.commit(tablet, skipRound());
    expect(await mergeSteps()).toEqual([{ ...milk, done: true }]);
  });
});
