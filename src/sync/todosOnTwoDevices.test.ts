import { randomUUID } from 'node:crypto';

import { selectTodoLists } from '@/db/selectors/todoLists';
import { resolveInstant } from '@domain/dates/instant';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';
import { completeTodo, reopenTodo, skipTodo } from '@domain/todos/actions';
import { createList } from '@domain/todos/namedLists';
import { addTodos, buildPlainDraft } from '@domain/todos/quickAdd';
import { EMPTY_FILTER, filterTodos } from '@domain/todos/views';

import { signUpUser } from '../../test/support/ApiClient';
import { buildTodo } from '../../test/support/rows';
import { startTestServer } from '../../test/support/server';
import { TestDevice } from '../../test/support/TestDevice';

const NO_OPTIONS = { date: null, goalId: null, listId: null, priority: 'none' };

let nowMs = Date.parse('2027-01-09T12:00:00Z');
const clock = { getEpochMs: () => nowMs };
let server, credentials, devices;

async function startDevice() {
  const device = await TestDevice.start(server.url, { clock });
  await device.signIn(credentials);
  return device;
}

function commitLater(device, mutations) {
  nowMs += 1000;
  device.commit(mutations);
}

const listOpenTodos = (device) => device.listRows('todos').filter((todo) => !todo.done);

function completeOpenRound(device, date) {
  const [round] = listOpenTodos(device);
  commitLater(device, completeTodo(round, resolveInstant(date, '12:00'), device.todoIndex));
}

function reopenDoneRound(device) {
  const round = device.listRows('todos').find((todo) => todo.done);
  commitLater(device, reopenTodo(round, device.todoIndex));
}

function getListContext(device) {
  return {
    lists: selectTodoLists(device.getState()),
    userId: device.getUserId(),
    now: new Date(nowMs).toISOString(),
    createId: randomUUID,
  };
}

function createEmptyList(device, title, color) {
  commitLater(device, createList({ title, color }, getListContext(device)).mutations);
}

function addToNamedList(device, newListTitle) {
  const draft = { ...buildPlainDraft('Weed', NO_OPTIONS), newListTitle };
  commitLater(device, addTodos([draft], getListContext(device)).value.mutations);
}

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});

afterAll(() => server.close());

beforeEach(async () => {
  const { email, password } = await signUpUser(server);
  credentials = { email, password };
  devices = [await startDevice(), await startDevice()];
});

describe.each([
  ['A', [0, 1, 0, 1]],
  ['B', [1, 0, 1, 0]],
])('when device %s reconnects first', (_name, syncOrder) => {
  let deviceA, deviceB;

  async function syncDevices() {
    for (const index of syncOrder) {
      nowMs += 1000;
      expect(await devices[index].sync()).toBe(true);
    }
    expect(deviceB.getAllRows()).toEqual(deviceA.getAllRows());
  }

  beforeEach(() => {
    [deviceA, deviceB] = devices;
  });

  describe('a daily to-do', () => {
    beforeEach(async () => {
      commitLater(deviceA, [
        putRow('todos', buildTodo({ due_date: '2027-01-04', rrule: 'FREQ=DAILY' })),
      ]);
      await syncDevices();
    });

    test('completed on different days has one open round', async () => {
      completeOpenRound(deviceA, '2027-01-04');
      completeOpenRound(deviceB, '2027-01-07');
      await syncDevices();
      expect(listOpenTodos(deviceA)).toHaveLength(1);
    });

    test('completed twice and edited on A, and once on B, has one open round, as edited', async () => {
      completeOpenRound(deviceA, '2027-01-04');
      completeOpenRound(deviceA, '2027-01-05');
      commitLater(deviceA, [updateRow('todos', listOpenTodos(deviceA)[0].id, { title: 'Edited' })]);
      completeOpenRound(deviceB, '2027-01-06');
      await syncDevices();
      expect(listOpenTodos(deviceA)).toMatchObject([{ title: 'Edited', due_date: '2027-01-06' }]);
    });

    test('completed on A and renamed on B has the new title on the completed round', async () => {
      const [{ id, title }] = listOpenTodos(deviceB);
      completeOpenRound(deviceA, '2027-01-04');
      commitLater(deviceB, [updateRow('todos', id, { title: 'Edited' })]);
      await syncDevices();
      expect(deviceA.getRow('todos', id)).toMatchObject({ title: 'Edited', done: true });
      expect(listOpenTodos(deviceA)).toMatchObject([{ title }]);
    });

    test('completed on A and then deleted on B keeps only its next round', async () => {
      completeOpenRound(deviceA, '2027-01-04');
      commitLater(deviceB, [deleteRow('todos', listOpenTodos(deviceB)[0].id)]);
      await syncDevices();
      expect(deviceA.listRows('todos')).toMatchObject([{ due_date: '2027-01-05', done: false }]);
    });

    test('whose next round A deleted is not revived by a completion on B', async () => {
      completeOpenRound(deviceA, '2027-01-04');
      commitLater(deviceA, [deleteRow('todos', listOpenTodos(deviceA)[0].id)]);
      completeOpenRound(deviceB, '2027-01-04');
      await syncDevices();
      expect(listOpenTodos(deviceA)).toEqual([]);
    });

    test('completed and reopened on A, then completed on B, continues', async () => {
      completeOpenRound(deviceA, '2027-01-04');
      reopenDoneRound(deviceA);
      completeOpenRound(deviceB, '2027-01-04');
      await syncDevices();
      expect(listOpenTodos(deviceA)).toMatchObject([{ due_date: '2027-01-05' }]);
    });

    test('completed on B, then completed and reopened on A, has one open round', async () => {
      completeOpenRound(deviceB, '2027-01-04');
      completeOpenRound(deviceA, '2027-01-04');
      reopenDoneRound(deviceA);
      await syncDevices();
      expect(listOpenTodos(deviceA)).toMatchObject([{ due_date: '2027-01-04' }]);
    });

    test('completed on both loses its untouched next round when reopened', async () => {
      completeOpenRound(deviceA, '2027-01-04');
      completeOpenRound(deviceB, '2027-01-07');
      await syncDevices();
      reopenDoneRound(deviceA);
      expect(listOpenTodos(deviceA)).toMatchObject([{ due_date: '2027-01-04' }]);
    });

    test('skipped on A and completed on B has one open round', async () => {
      commitLater(deviceA, skipTodo(listOpenTodos(deviceA)[0], '2027-01-04'));
      completeOpenRound(deviceB, '2027-01-04');
      await syncDevices();
      expect(listOpenTodos(deviceA)).toMatchObject([{ due_date: '2027-01-05' }]);
    });
  });

  describe('a list created by name', () => {
    const getListId = (device) => device.listRows('todo_lists')[0].id;

    test('on both devices is one list with both to-dos', async () => {
      addToNamedList(deviceA, 'Garden');
      addToNamedList(deviceB, 'GARDEN');
      await syncDevices();
      expect(deviceA.listRows('todo_lists')).toHaveLength(1);
      const expected = { list_id: getListId(deviceA) };
      expect(listOpenTodos(deviceA)).toMatchObject([expected, expected]);
    });

    test('and renamed on A keeps its new name when B creates it too', async () => {
      addToNamedList(deviceA, 'Garden');
      commitLater(deviceA, [updateRow('todo_lists', getListId(deviceA), { title: 'Allotment' })]);
      addToNamedList(deviceB, 'Garden');
      await syncDevices();
      expect(deviceA.listRows('todo_lists')).toMatchObject([{ title: 'Allotment' }]);
    });

    test('and deleted on A leaves unlisted what B adds later while offline', async () => {
      createEmptyList(deviceA, 'Garden', 'teal');
      await syncDevices();
      commitLater(deviceA, [deleteRow('todo_lists', getListId(deviceA))]);
      addToNamedList(deviceB, 'Garden');
      await syncDevices();
      expect(listOpenTodos(deviceA)).toMatchObject([{ list_id: null }]);
    });

    test('and deleted on A leaves unlisted what B added earlier while offline', async () => {
      createEmptyList(deviceA, 'Garden', 'teal');
      await syncDevices();
      addToNamedList(deviceB, 'Garden');
      commitLater(deviceA, [deleteRow('todo_lists', getListId(deviceA))]);
      await syncDevices();
      expect(listOpenTodos(deviceA)).toMatchObject([{ list_id: null }]);
    });

    test.each([
      ['A', 0],
      ['B', 1],
    ])(
      'and deleted on A can be created again on %s, empty and in another color',
      async (_name, index) => {
        createEmptyList(deviceA, 'Garden', 'teal');
        await syncDevices();
        commitLater(deviceA, [deleteRow('todo_lists', getListId(deviceA))]);
        await syncDevices();
        createEmptyList(devices[index], 'GARDEN', 'gold');
        await syncDevices();
        expect(deviceA.listRows('todo_lists')).toMatchObject([{ title: 'GARDEN', color: 'gold' }]);
      },
    );

    test('and deleted on A survives on B, which created it later without having synced', async () => {
      createEmptyList(deviceA, 'Garden', 'teal');
      await deviceA.sync();
      commitLater(deviceA, [deleteRow('todo_lists', getListId(deviceA))]);
      createEmptyList(deviceB, 'Garden', 'rose');
      await syncDevices();
      expect(deviceA.listRows('todo_lists')).toMatchObject([{ title: 'Garden', color: 'rose' }]);
    });

    test("on both, deleted on A and then renamed on B, keeps A's to-dos", async () => {
      addToNamedList(deviceA, 'Garden');
      createEmptyList(deviceB, 'Garden', 'rose');
      commitLater(deviceA, [deleteRow('todo_lists', getListId(deviceA))]);
      commitLater(deviceB, [updateRow('todo_lists', getListId(deviceB), { title: 'Yard' })]);
      await syncDevices();
      expect(listOpenTodos(deviceB)).toMatchObject([{ list_id: getListId(deviceB) }]);
    });

    test('and deleted can be named again on a device that signed in afterwards', async () => {
      createEmptyList(deviceA, 'Garden', 'teal');
      await deviceA.sync();
      commitLater(deviceA, [deleteRow('todo_lists', getListId(deviceA))]);
      await deviceA.sync();
      const newDevice = await startDevice();
      await newDevice.sync();
      addToNamedList(newDevice, 'Garden');
      await newDevice.sync();
      await syncDevices();
      expect(listOpenTodos(deviceA)).toMatchObject([{ list_id: getListId(deviceA) }]);
    });

    test('and deleted can be created again, without its former to-dos', async () => {
      addToNamedList(deviceA, 'Garden');
      await syncDevices();
      commitLater(deviceA, [deleteRow('todo_lists', getListId(deviceA))]);
      await syncDevices();
      addToNamedList(deviceB, 'Garden');
      await syncDevices();
      const listedTodos = listOpenTodos(deviceA).filter(
        (todo) => todo.list_id === getListId(deviceA),
      );
      expect(listedTodos).toHaveLength(1);
    });
  });

  describe('a list that A has renamed', () => {
    let listId;

    const getLists = () => selectTodoLists(deviceA.getState());

    function listTodosOf(title) {
      const filter = {
        ...EMPTY_FILTER,
        listId: getLists().find((list) => list.title === title).id,
      };
      return filterTodos(listOpenTodos(deviceA), filter, getLists());
    }

    beforeEach(async () => {
      createEmptyList(deviceA, 'Garden', 'teal');
      await syncDevices();
      listId = getLists()[0].id;
      commitLater(deviceA, [updateRow('todo_lists', listId, { title: 'Yard' })]);
    });

    test('and B has deleted is one list when both use its old name again', async () => {
      commitLater(deviceB, [deleteRow('todo_lists', listId)]);
      addToNamedList(deviceA, 'Garden');
      addToNamedList(deviceB, 'Garden');
      await syncDevices();
      expect(getLists()).toMatchObject([{ title: 'Garden' }]);
      expect(listTodosOf('Garden')).toHaveLength(2);
    });

    test('is one list with the list that B creates under its new name', async () => {
      addToNamedList(deviceA, 'Yard');
      addToNamedList(deviceB, 'yard');
      await syncDevices();
      expect(getLists()).toMatchObject([{ title: 'Yard', color: 'teal' }]);
      expect(listTodosOf('Yard')).toHaveLength(2);
    });

    test('does not rename the list that B creates after deleting it', async () => {
      commitLater(deviceB, [deleteRow('todo_lists', listId)]);
      createEmptyList(deviceB, 'Garden', 'rose');
      await syncDevices();
      expect(getLists()).toMatchObject([{ title: 'Garden' }]);
    });
  });
});
