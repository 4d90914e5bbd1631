import { deleteRow, updateRow } from '@domain/records/mutations';
import { completeTodo, regenerateSuccessor, reopenTodo } from '@domain/todos/actions';
import { getSuccessorId } from '@domain/todos/rounds';

import { createClock, DeviceGroup } from './DeviceGroup';
import { ImportAccount } from '../support/ImportAccount';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const clock = createClock();
const todo = buildTodo({ due_date: '2027-01-11', rrule: 'FREQ=WEEKLY' });
const successorId = getSuccessorId(todo);
let server, group, phone, tablet;

const getRound = (device) => device.getRow('todos', todo.id);

const completeRound = (device) =>
  group.commit(device, completeTodo(getRound(device), group.getNow(), device.todoIndex));

const reopenRound = (device) =>
  group.commit(device, reopenTodo(getRound(device), device.todoIndex));

const deleteRound = (device) => group.commit(device, deleteRow('todos', todo.id));
const deleteSuccessor = (device) => group.commit(device, deleteRow('todos', successorId));

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
});

test('the Undo of a restore removes the open round after a deleted one', async () => {
  const source = new ImportAccount().addRows({ todos: [todo] });
  source.commit(completeTodo(todo, source.now, source.todoIndex));
  const importer = group.createImporter(phone);
  const { importId } = importer.importFile(source.exportFile('backup'));
  deleteRound(phone);
  importer.undoImport(importId);
  await group.reconnect([0, 1]);
  expect(tablet.listRows('todos')).toEqual([]);
});

describe.each([[[0, 1]], [[1, 0]]])('in the order %j,', (order) => {
  async function listRounds() {
    await group.reconnect(order);
    return phone.listRows('todos');
  }

  beforeEach(() => group.shareRows({ todos: [todo] }));

  test('a delete of an open round yields to a later completion', async () => {
    deleteRound(tablet);
    completeRound(phone);
    await group.reconnect(order);
    expect(getRound(tablet)).toMatchObject({ done: true });
    expect(tablet.getRow('todos', successorId)).toMatchObject({ done: false });
  });

  describe('a next round that one device deleted and made again', () => {
    beforeEach(() => {
      completeRound(phone);
      deleteSuccessor(phone);
      reopenRound(phone);
      completeRound(tablet);
    });

    test('survives an earlier delete on another', async () => {
      deleteSuccessor(tablet);
      completeRound(phone);
      expect(await listRounds()).toHaveLength(2);
    });

    test('survives an earlier delete on another that had edited it', async () => {
      group.commit(tablet, updateRow('todos', successorId, { note: 'Ring' }));
      await group.sync(tablet);
      deleteSuccessor(tablet);
      completeRound(phone);
      expect(await listRounds()).toHaveLength(2);
    });

    test('yields to a later delete on another', async () => {
      completeRound(phone);
      deleteSuccessor(tablet);
      expect(await listRounds()).toMatchObject([{ id: todo.id }]);
    });
  });

  describe('a delete of a done round', () => {
    beforeEach(async () => {
      completeRound(phone);
      await group.reconnect([0, 1]);
    });

    test('ends the repeat after a reopening', async () => {
      reopenRound(phone);
      deleteRound(tablet);
      expect(await listRounds()).toEqual([]);
    });

    test('yields to a later reopening', async () => {
      deleteRound(tablet);
      reopenRound(phone);
      expect(await listRounds()).toMatchObject([{ id: todo.id, done: false }]);
    });

    test('leaves an edited next round after a reopening', async () => {
      reopenRound(phone);
      group.commit(tablet, updateRow('todos', successorId, { note: 'Ring' }));
      deleteRound(tablet);
      expect(await listRounds()).toMatchObject([{ id: successorId, note: 'Ring', done: false }]);
    });

    test('leaves one open round after a reopening if it is undone', async () => {
      reopenRound(phone);
      group.commit(tablet, deleteRound(tablet));
      expect(await listRounds()).toMatchObject([{ id: todo.id, done: false }]);
    });

    test('undoes no delete of the next round', async () => {
      group.commit(tablet, deleteSuccessor(tablet));
      await group.reconnect([1, 0]);
      deleteSuccessor(phone);
      deleteRound(tablet);
      expect(await listRounds()).toEqual([]);
    });

    test('undoes no removal of its repeat', async () => {
      const round = getRound(phone);
      const retraction = regenerateSuccessor(round, { ...round, rrule: null }, phone.todoIndex);
      group.commit(phone, updateRow('todos', todo.id, { rrule: null }), retraction);
      deleteRound(tablet);
      expect(await listRounds()).toEqual([]);
    });

    test('keeps an edit that the next round took from it', async () => {
      reopenRound(phone);
      group.commit(phone, updateRow('todos', todo.id, { title: 'Glass' }));
      completeRound(phone);
      deleteRound(tablet);
      expect(await listRounds()).toMatchObject([{ id: successorId, title: 'Glass' }]);
    });
  });
});
