import { randomUUID } from 'node:crypto';

import { StampIndex } from '@/db/replica/StampIndex';
import { MS_PER_DAY } from '@domain/dates/units';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';
import { completeTodo, skipTodo, toggleChecklistItem } from '@domain/todos/actions';

import { createClock, DeviceGroup } from './DeviceGroup';
import { DEFAULT_LIMITS } from '../../server/limits';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const PAGE_ROW_COUNT = 2;

const step = { id: randomUUID(), title: 'Milk', done: false };
const repeat = { due_date: '2027-01-09', rrule: 'FREQ=WEEKLY' };
const todo = buildTodo({ note: 'One\nTwo', checklist: [step], ...repeat });
const clock = createClock();
let server, group, phone, tablet;

beforeAll(async () => {
  const limits = { page: { ...DEFAULT_LIMITS.page, maxRows: PAGE_ROW_COUNT } };
  server = await startTestServer({ clock: clock.getEpochMs, limits });
});
beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
  await group.shareRows({ todos: [todo] });
});
afterAll(() => server.close());

const getTodo = (device) => device.getRow('todos', todo.id);
const editTodo = (device, patch) => group.commit(device, updateRow('todos', todo.id, patch));

describe.each([
  ['the phone reconnects first', [0, 1]],
  ['the tablet reconnects first', [1, 0]],
])('when %s', (_name, order) => {
  test('a skipped round clears a step that both devices had ticked', async () => {
    group.commit(phone, toggleChecklistItem(todo, step.id));
    group.commit(tablet, toggleChecklistItem(todo, step.id));
    group.commit(phone, skipTodo(getTodo(phone), todo.due_date));
    await group.reconnect(order);
    expect(getTodo(phone).checklist).toEqual([step]);
  });

  test('a step returns by Undo without a tick that was older than its removal', async () => {
    group.commit(tablet, toggleChecklistItem(todo, step.id));
    group.commit(phone, editTodo(phone, { checklist: [] }));
    await group.reconnect(order);
    expect(getTodo(phone).checklist).toEqual([step]);
  });

  test('an edited next round has the steps and lines of the earlier completion', async () => {
    const addedStep = { id: randomUUID(), title: 'Bread', done: false };
    editTodo(phone, { note: 'One\nThree', checklist: [step, addedStep] });
    for (const device of [phone, tablet]) {
      group.commit(device, completeTodo(getTodo(device), group.getNow(), device.todoIndex));
    }
    const { id } = tablet.listRows('todos').find(({ done }) => !done);
    group.commit(tablet, updateRow('todos', id, { note: 'Zero\nOne\nTwo', checklist: [] }));
    await group.reconnect(order);
    const expected = { note: 'Zero\nOne\nThree', checklist: [addedStep] };
    expect(phone.getRow('todos', id)).toMatchObject(expected);
  });

  test.each(['pushed', 'pending'])(
    'the Undo of a %s removal of a line outlasts an earlier one',
    async (status) => {
      const undoMutations = editTodo(phone, { note: 'One' });
      if (status === 'pushed') await group.sync(phone);
      editTodo(tablet, { note: 'One' });
      group.commit(phone, undoMutations);
      await group.reconnect(order);
      expect(getTodo(phone).note).toBe('One\nTwo');
    },
  );

  test('a line and a step stay removed when an older copy revives the row', async () => {
    editTodo(phone, { note: 'One', checklist: [] });
    await group.sync(phone);
    group.commit(phone, deleteRow('todos', todo.id));
    editTodo(tablet, { priority: 'high' });
    await group.reconnect(order);
    expect(getTodo(phone)).toMatchObject({ note: 'One', checklist: [], priority: 'high' });
  });
});

test('a pull of several pages clamps a copy that has a stamp from the future', async () => {
  const otherTodos = Array.from({ length: PAGE_ROW_COUNT }, () => putRow('todos', buildTodo()));
  group.commit(phone, otherTodos, deleteRow('todos', todo.id));
  await group.sync(phone);
  tablet.clockErrorMs = MS_PER_DAY;
  editTodo(tablet, { priority: 'high' });
  const pushOps = jest.spyOn(tablet.api, 'pushOps');

  await group.sync(tablet);

  const [copy] = pushOps.mock.lastCall[1].ops;
  expect(copy).toMatchObject({ intent: 'recover', payload: { updated_at: group.getNow() } });
});

test('a pending edit keeps its stamp when a pull brings the same value', async () => {
  editTodo(phone, { priority: 'high' });
  await group.sync(phone);
  const { pullChanges } = tablet.api;
  jest.spyOn(tablet.api, 'pullChanges').mockImplementationOnce((...parameters) => {
    editTodo(tablet, { priority: 'high' });
    return pullChanges(...parameters);
  });

  await group.sync(tablet);

  const stampIndex = new StampIndex(tablet.getState().sync.rowStamps);
  const { field_stamps } = stampIndex.getStamps({ table: 'todos', id: todo.id });
  expect(field_stamps.priority).toBe(group.getNow());
});
