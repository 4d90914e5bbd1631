import { randomUUID } from 'node:crypto';

import { addDays } from '@domain/dates/localDate';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';
import { buildRow } from '@domain/records/validation';
import { getContinuationId } from '@domain/routines/lineage';
import { buildSuccessor, completeTodo, reopenTodo } from '@domain/todos/actions';

import { diffBuckets } from './ChangeLog';
import { MANIFEST_KEY } from './manifest';
import { STORE_VERSION } from './migrations/upgradeStore';
import { splitState } from './storedState';
import { compactLog, createSilentCoordinator } from '../../../test/support/deviceStorage';
import { MemoryStorage } from '../../../test/support/MemoryStorage';
import {
  buildCheck,
  buildDiaryEntry,
  buildEvent,
  buildGoal,
  buildRoutine,
  buildTodo,
} from '../../../test/support/rows';
import { TestDevice } from '../../../test/support/TestDevice';
import { commitMutations } from '../commitMutations';
import { selectIsHistoryLoaded, selectSessionStatus } from '../selectors/sync';
import { settingsChanged } from '../settingsSlice';

const clock = { getEpochMs: () => Date.parse('2027-01-08T12:00:00Z') };

let storage, device;

/** A new process on the same storage, which has loaded only what its first screen needs. */
async function openFirstScreen() {
  await device.runtime.flushStorage();
  const opened = new TestDevice('', { clock, storage });
  await opened.runtime.flushStorage();
  return opened;
}

beforeEach(async () => {
  storage = new MemoryStorage();
  device = await TestDevice.start('', { clock, storage });
});

test('rows, ops and settings survive a restart', async () => {
  device.commit([putRow('todos', buildTodo())]);
  device.runtime.store.dispatch(settingsChanged({ themePreference: 'light' }));
  const { records, sync, settings } = device.getState();

  await device.restart();

  expect(device.getState()).toMatchObject({ records, sync: { queue: sync.queue }, settings });
});

test('a queue of many buckets keeps its order across a restart', async () => {
  device.commit(Array.from({ length: 1200 }, () => putRow('todos', buildTodo())));
  const expectedIds = device.listUnsentOps().map(({ id }) => id);

  await device.restart();

  expect(device.listUnsentOps().map(({ id }) => id)).toEqual(expectedIds);
});

test('a flush stores a commit whose notification is deferred', async () => {
  const mutations = [putRow('todos', buildTodo())];
  device.runtime.store.dispatch(commitMutations(mutations, { defersNotification: true }));

  await device.runtime.flushStorage();
  await device.killAndRestart();

  expect(device.listUnsentOps()).toHaveLength(1);
});

test('a commit is stored without a flush or a timer', async () => {
  await device.runtime.flushStorage();
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });

  device.commit([putRow('todos', buildTodo())]);
  await new Promise(setImmediate);
  jest.useRealTimers();
  await device.killAndRestart();

  expect(device.listRows('todos')).toHaveLength(1);
});

describe.each([200, 2000])('with %i rows in each bucket', (rowCount) => {
  const routine = buildRoutine();
  const todos = Array.from({ length: rowCount }, () => buildTodo());
  const entry = buildDiaryEntry(randomUUID(), { date: '2027-01-08', body: 'a'.repeat(5000) });

  async function countStoredCharacters(mutation) {
    let count = 0;
    storage.beforeChange = (_key, value = '') => (count += value.length);
    device.commit([mutation]);
    await device.runtime.flushStorage();
    return count;
  }

  beforeEach(async () => {
    const checks = todos.map((_, index) => buildCheck(routine, addDays('2027-01-07', -index)));
    device.commit([
      putRow('routines', routine),
      putRow('diary_entries', entry),
      ...checks.map((check) => putRow('routine_checks', check)),
      ...todos.map((todo) => putRow('todos', todo)),
    ]);
    await device.runtime.flushStorage();
  });

  test.each([
    ['check-off', putRow('routine_checks', buildCheck(routine, '2027-01-08'))],
    ['tick', updateRow('todos', todos[0].id, { done: true, done_at: '2027-01-08T12:00:00.000Z' })],
  ])('a %s stores under 2,000 characters', async (_, mutation) => {
    expect(await countStoredCharacters(mutation)).toBeLessThan(2000);
  });

  test('a diary keystroke stores the text once', async () => {
    const keystroke = updateRow('diary_entries', entry.id, { body: `${entry.body}b` });

    expect(await countStoredCharacters(keystroke)).toBeLessThan(entry.body.length + 1500);
  });
});

describe('a compaction', () => {
  const [keptTodo, deletedTodo] = [buildTodo(), buildTodo()];

  beforeEach(async () => {
    await device.runtime.flushStorage();
    device.commit([putRow('todos', keptTodo), putRow('todos', deletedTodo)]);
    await device.runtime.flushStorage();
    device.commit([deleteRow('todos', deletedTodo.id)]);
    await device.restart();
  });

  test('empties a full log', async () => {
    await compactLog(device);

    expect([...storage.values.keys()].filter((key) => key.includes('/log/'))).toEqual([]);
  });

  test('waits while it would rewrite many times the length of the log', async () => {
    const note = 'a'.repeat(10_000);
    device.commit(Array.from({ length: 1000 }, () => putRow('todos', buildTodo({ note }))));
    await device.runtime.flushStorage();
    const manifestJson = storage.values.get(MANIFEST_KEY);

    for (let index = 0; index < 510; index += 1) {
      device.commit([updateRow('todos', keptTodo.id, { title: `Title ${index}` })]);
      await device.runtime.flushStorage();
    }

    expect(storage.values.get(MANIFEST_KEY)).toBe(manifestJson);
  });

  test.each([...Array(16).keys()])(
    'that is killed after %i keys stores all of its change or none',
    async (changeCount) => {
      device.commit(Array.from({ length: 600 }, () => putRow('events', buildEvent())));

      await device.killDuring(changeCount, device.runtime.flushStorage);

      expect(device.listRows('todos')).toMatchObject([{ id: keptTodo.id }]);
      expect([0, 600]).toContain(device.listRows('events').length);
      expect(device.listUnsentOps()).toHaveLength(3 + device.listRows('events').length);
    },
  );
});

test('a row that returns does not store the other removed rows again', () => {
  const todos = Array.from({ length: 50 }, () => buildTodo());
  device.commit(todos.map((todo) => putRow('todos', todo)));
  device.commit(todos.map(({ id }) => deleteRow('todos', id)));
  const state = device.getState();
  const sync = { ...state.sync, removedRows: [state.sync.removedRows[0].slice(1)] };

  expect(diffBuckets(splitState(state), splitState({ ...state, sync }))).toHaveLength(1);
});

test('a log that is longer than one read is loaded whole', async () => {
  for (let count = 0; count < 120; count += 1) {
    device.commit([putRow('todos', buildTodo())]);
    await device.runtime.flushStorage();
  }
  const expectedOps = device.listUnsentOps();

  await device.killAndRestart();

  expect(device.listUnsentOps()).toEqual(expectedOps);
});

test('three years of full-length Korean diary entries load after a restart', async () => {
  const userId = randomUUID();
  const body = '달리기를 했다😀. '.repeat(1000);
  const entries = Array.from({ length: 3 * 365 }, (_, index) => ({
    ...buildDiaryEntry(userId, { date: addDays('2024-01-01', index) }),
    body,
  }));
  device.commit(entries.map((entry) => putRow('diary_entries', entry)));

  await device.restart();

  expect(device.listRows('diary_entries').filter((entry) => entry.body === body)).toHaveLength(
    entries.length,
  );
});

test.each([0, 1])('a kill after %i keys leaves a row and its op in step', async (changeCount) => {
  const todo = buildTodo();
  device.commit([putRow('todos', todo)]);
  await device.runtime.flushStorage();
  device.commit([updateRow('todos', todo.id, { done: true, done_at: '2027-01-08T12:00:00.000Z' })]);

  await device.killDuring(changeCount, device.runtime.flushStorage);

  expect(device.listRows('todos')).toEqual([device.listUnsentOps().at(-1).payload]);
});

test('the chunks of an interrupted compaction are removed after the next start', async () => {
  await device.runtime.flushStorage();
  device.commit(Array.from({ length: 600 }, () => putRow('events', buildEvent())));

  await device.killDuring(3, device.runtime.flushStorage);
  await device.runtime.flushStorage();

  expect(storage.findKeys('Physio appointment')).toEqual([]);
});

describe('a page that unloads before its write', () => {
  const todo = buildTodo();
  let entries, getEntry;

  async function reloadPage() {
    entries.add(getEntry());
    await device.killAndRestart();
  }

  beforeEach(async () => {
    entries = new Set();
    const unloadJournal = {
      onUnload: (listener) => (getEntry = listener),
      listEntries: () =>
        [...entries].map((value) => ({ value, remove: () => entries.delete(value) })),
    };
    device = await TestDevice.start('', {
      clock,
      tabCoordinator: createSilentCoordinator(),
      unloadJournal,
    });
    device.commit([putRow('todos', todo), updateRow('todos', todo.id, { note: 'Half a' })]);
    await device.runtime.flushStorage();
    device.commit([updateRow('todos', todo.id, { note: 'Half a sentence' })]);
  });

  test('gets its change back from the journal', async () => {
    await reloadPage();

    expect(device.getRow('todos', todo.id).note).toBe('Half a sentence');
  });

  test('does not send the stored op that the change was combined with', async () => {
    const expectedOps = device.listUnsentOps();

    await reloadPage();

    expect(device.listUnsentOps()).toEqual(expectedOps);
  });

  test('empties the journal once the change is stored', async () => {
    await reloadPage();
    await device.runtime.flushStorage();

    expect(entries.size).toBe(0);
  });
});

describe('a warm start', () => {
  const oldEvent = buildEvent({ date: '2020-05-01' });

  test('loads this month before history', async () => {
    const event = buildEvent({ date: '2027-01-08' });
    device.commit([putRow('events', oldEvent), putRow('events', event)]);

    const opened = await openFirstScreen();

    expect(opened.listRows('events')).toMatchObject([{ id: event.id }]);
    expect(selectIsHistoryLoaded(opened.getState())).toBe(false);
  });

  test('loads the checks of running routines before history', async () => {
    const pastDates = { start_date: '2020-01-01', end_date: '2020-12-31' };
    const ended = buildRoutine(pastDates);
    const running = buildRoutine();
    for (const routine of [ended, running]) {
      device.commit([
        putRow('routines', routine),
        putRow('routine_checks', buildCheck(routine, routine.start_date)),
      ]);
    }

    const opened = await openFirstScreen();

    expect(Object.keys(opened.getState().records.routine_checks)).toEqual([running.id]);
  });

  test('loads the checks of a continued routine before history', async () => {
    const ended = buildRoutine({ start_date: '2020-01-01', end_date: '2020-12-31' });
    device.commit([
      putRow('routines', ended),
      putRow('routines', buildRoutine({ id: getContinuationId(ended) })),
      putRow('routine_checks', buildCheck(ended, ended.start_date)),
    ]);

    const opened = await openFirstScreen();

    expect(Object.keys(opened.getState().records.routine_checks)).toEqual([ended.id]);
  });

  test('loads the entries of active goals and the days of their routines before history', async () => {
    const goal = buildGoal();
    const routine = buildRoutine({ goal_id: goal.id });
    const { date, created_at, id } = buildCheck(routine, '2020-05-01');
    const entry = buildRow('goal_entries', { id, goal_id: goal.id, date, amount: 1 }, created_at);
    const day = buildRow('routine_days', { id, routine_id: routine.id, date }, created_at);
    device.commit([
      putRow('goals', goal),
      putRow('routines', routine),
      putRow('goal_entries', entry),
      putRow('routine_days', day),
    ]);

    const opened = await openFirstScreen();

    expect(opened.getAllRows()).toMatchObject({ goal_entries: [{ id }], routine_days: [{ id }] });
  });

  test('stores a change without loading history', async () => {
    device.commit([putRow('events', oldEvent)]);
    const opened = await openFirstScreen();

    opened.commit([putRow('todos', buildTodo({ title: 'Call Sam' }))]);
    await opened.runtime.flushStorage();

    expect(storage.findKeys('Call Sam')).toHaveLength(1);
    expect(opened.listRows('events')).toEqual([]);
  });

  test('has every row once history is loaded', async () => {
    device.commit([putRow('events', oldEvent)]);
    const opened = await openFirstScreen();

    await opened.runtime.loadHistory();

    expect(opened.getAllRows()).toEqual(device.getAllRows());
    expect(selectIsHistoryLoaded(opened.getState())).toBe(true);
  });

  test.each([
    ['another bucket', '2027-01-08'],
    ['the same bucket', oldEvent.date],
  ])('keeps unloaded rows when %s is written', async (_, date) => {
    device.commit([putRow('events', oldEvent)]);
    const opened = await openFirstScreen();

    opened.commit([putRow('events', buildEvent({ date }))]);
    await opened.restart();

    expect(opened.listRows('events')).toHaveLength(2);
  });

  describe('with a done round that is not loaded', () => {
    const done_at = '2020-05-08T12:00:00.000Z';
    const round = buildTodo({ due_date: '2020-05-01', rrule: 'FREQ=WEEKLY' });
    const successor = { ...buildSuccessor(round, done_at), done: true, done_at };

    beforeEach(() => {
      device.commit([putRow('todos', round), putRow('todos', successor)]);
    });

    test('does not double it by completing the round before it', async () => {
      const opened = await openFirstScreen();

      opened.commit(completeTodo(round, '2027-01-08T12:00:00.000Z', opened.todoIndex));
      await opened.restart();

      expect(opened.listRows('todos')).toMatchObject([{ done: true }, { done: true }]);
    });

    test('keeps it open if it was reopened since the last compaction', async () => {
      await compactLog(device);
      device.commit(reopenTodo(successor, device.todoIndex));
      const opened = await openFirstScreen();

      await opened.runtime.loadHistory();

      expect(opened.listRows('todos')).toEqual(device.listRows('todos'));
    });
  });
});

describe('storage that cannot be read', () => {
  let storedValues;

  beforeEach(async () => {
    device.commit([putRow('todos', buildTodo())]);
    await device.runtime.flushStorage();
    storedValues = new Map(storage.values);
    storage.isReadable = false;
    await device.killAndRestart();
    storage.isReadable = true;
  });

  test('is reported', () => {
    expect(selectSessionStatus(device.getState())).toBe('storageFailed');
  });

  test('is never written', async () => {
    device.commit([putRow('todos', buildTodo())]);
    await device.runtime.flushStorage();

    expect(storage.values).toEqual(storedValues);
  });

  test('opens on a retry', async () => {
    await device.runtime.loadHistory();

    expect(device.listRows('todos')).toHaveLength(1);
  });
});

test('a corrupt manifest is replaced only on request', async () => {
  await device.runtime.flushStorage();
  storage.values.set(MANIFEST_KEY, '{"version":1,"hea');
  await device.killAndRestart();
  expect(selectSessionStatus(device.getState())).toBe('storageFailed');

  await device.runtime.resetStorage();

  expect(selectSessionStatus(device.getState())).toBe('signedOut');
});

test('a store whose history cannot be read can be replaced too', async () => {
  device.commit([
    putRow('todos', buildTodo()),
    putRow('events', buildEvent({ date: '2020-05-01' })),
  ]);
  const opened = await openFirstScreen();
  storage.isReadable = false;
  await opened.runtime.loadHistory();
  storage.isReadable = true;

  await opened.runtime.resetStorage();

  expect(opened.getAllRows()).toMatchObject({ events: [], todos: [] });
});

describe('full storage', () => {
  beforeEach(async () => {
    device.commit([putRow('todos', buildTodo())]);
    await device.runtime.flushStorage();
    storage.capacityBytes = storage.getUsedBytes() + 100;
    device.commit([putRow('todos', buildTodo())]);
    await device.runtime.flushStorage();
  });

  test('is reported', () => {
    expect(device.getState().status.hasSaveFailed).toBe(true);
  });

  test('keeps what was stored before', async () => {
    await device.killAndRestart();

    expect(device.listRows('todos')).toHaveLength(1);
  });

  test('takes the change on a retry once there is room', async () => {
    storage.capacityBytes = Infinity;

    await device.runtime.flushStorage();
    expect(device.getState().status.hasSaveFailed).toBe(false);
    await device.killAndRestart();

    expect(device.listRows('todos')).toHaveLength(2);
  });
});

test('a store from a newer app is reported and left untouched', async () => {
  const entries = [
    [MANIFEST_KEY, JSON.stringify({ version: STORE_VERSION + 1 })],
    ['waylight/chunk/unknown/0', '{}'],
  ];
  const newer = await TestDevice.start('', { storage: new MemoryStorage(entries) });

  newer.commit([putRow('todos', buildTodo())]);
  await newer.runtime.flushStorage();

  expect(selectSessionStatus(newer.getState())).toBe('storeTooNew');
  expect([...newer.storage.values]).toEqual(entries);
});
