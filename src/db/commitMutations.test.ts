import { deleteRow, putRow, updateRow } from '@domain/records/mutations';

import { commitMutations } from './commitMutations';
import { pushStarted } from './replica/actions';
import { selectRow, selectRows } from './selectors/rows';
import { createAppStore } from './store';
import {
  buildCheck,
  buildEvent,
  buildGoal,
  buildRoutine,
  buildTodo,
  buildVision,
} from '../../test/support/rows';

const NOW = '2027-01-08T12:00:00.000Z';

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const routine = buildRoutine({ goal_id: goal.id });
const check = buildCheck(routine, '2027-01-04');
const todo = buildTodo({ goal_id: goal.id });

let nowMs, store, initialOpCount;

const commit = (mutations, options) => store.dispatch(commitMutations(mutations, options));
const getRow = (table, id) => selectRow(store.getState(), table, id);
const listNewOps = () => store.getState().sync.queue.flat().slice(initialOpCount);

beforeEach(() => {
  nowMs = Date.parse(NOW);
  store = createAppStore({ clock: { getEpochMs: () => nowMs } });
  initialOpCount = commit([
    putRow('visions', vision),
    putRow('goals', goal),
    putRow('routines', routine),
    putRow('routine_checks', check),
    putRow('todos', todo),
  ]).length;
});

test('an update queues the whole row and names the changed fields', () => {
  commit([updateRow('todos', todo.id, { title: 'Renamed' })]);

  expect(listNewOps()).toMatchObject([{ payload: getRow('todos', todo.id), changed: ['title'] }]);
});

test('an update that changes nothing queues nothing', () => {
  commit([updateRow('todos', todo.id, { title: todo.title })]);

  expect(listNewOps()).toEqual([]);
});

test('a row that changes bucket exists once', () => {
  commit([updateRow('todos', todo.id, { done: true, done_at: NOW })]);

  expect(selectRows(store.getState(), 'todos')).toMatchObject([{ done: true }]);
});

describe('deleting a goal', () => {
  test('removes its routines and their checks', () => {
    commit([deleteRow('goals', goal.id)]);

    expect([getRow('routines', routine.id), getRow('routine_checks', check.id)]).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('unlinks its to-dos', () => {
    commit([deleteRow('goals', goal.id)]);

    expect(getRow('todos', todo.id).goal_id).toBeNull();
  });

  test('queues only its own op', () => {
    commit([deleteRow('goals', goal.id)]);

    expect(listNewOps()).toMatchObject([{ op: 'delete', row_id: goal.id }]);
  });

  test('keeps a routine that the same commit moved away', () => {
    const [emptyGoal, otherGoal] = [buildGoal(), buildGoal()];

    commit([
      putRow('goals', emptyGoal),
      deleteRow('goals', emptyGoal.id),
      putRow('goals', otherGoal),
      updateRow('routines', routine.id, { goal_id: otherGoal.id }),
      deleteRow('goals', goal.id),
    ]);

    expect(getRow('routines', routine.id)).toBeDefined();
  });

  test('is undone with parents before their children', () => {
    commit(commit([deleteRow('goals', goal.id)]));

    expect(listNewOps().map(({ table }) => table)).toEqual([
      'goals',
      'goals',
      'todos',
      'routines',
      'routine_checks',
    ]);
  });
});

describe('stamps', () => {
  test('rise although the clock is set back', () => {
    const undoMutations = commit([deleteRow('routine_checks', check.id)]);
    nowMs -= 3_600_000;
    commit(undoMutations);

    const [deleteStamp, undoStamp] = listNewOps().map(({ payload }) =>
      Date.parse(payload.updated_at),
    );
    expect(undoStamp).toBeGreaterThan(deleteStamp);
  });

  test('stay as they are with keepStamps', () => {
    const restoredTodo = buildTodo();

    commit([putRow('todos', restoredTodo)], { keepStamps: true });

    expect(getRow('todos', restoredTodo.id).updated_at).toBe(restoredTodo.updated_at);
  });

  test('are never in the future with keepStamps', () => {
    const restoredTodo = { ...buildTodo(), updated_at: '2099-01-01T00:00:00.000Z' };
    nowMs += 1000;

    commit([putRow('todos', restoredTodo)], { keepStamps: true });

    expect(Date.parse(getRow('todos', restoredTodo.id).updated_at)).toBe(nowMs);
  });
});

describe('consecutive edits of one row', () => {
  test('share an op when they change the same field', () => {
    for (const note of ['a', 'ab', 'abc']) commit([updateRow('todos', todo.id, { note })]);

    expect(listNewOps()).toMatchObject([{ payload: { note: 'abc' } }]);
  });

  test('keep their own ops when they change different fields', () => {
    commit([updateRow('todos', todo.id, { note: 'Wool' })]);
    commit([updateRow('todos', todo.id, { title: 'Renamed' })]);

    expect(listNewOps().map(({ changed }) => changed)).toEqual([['note'], ['title']]);
  });

  test('keep their own ops once a push may have carried the first', () => {
    commit([updateRow('todos', todo.id, { note: 'a' })]);
    store.dispatch(pushStarted());
    commit([updateRow('todos', todo.id, { note: 'ab' })]);

    expect(listNewOps()).toHaveLength(2);
  });
});

// A quadratic implementation takes many minutes, and so exceeds the test timeout.
test('50,000 events can be imported and undone', () => {
  const event = buildEvent();
  const mutations = Array.from({ length: 50_000 }, (_, index) =>
    putRow('events', { ...event, id: `event-${index}`, date: `${1900 + (index % 300)}-01-01` }),
  );

  commit(commit(mutations));

  expect(selectRows(store.getState(), 'events')).toEqual([]);
});
