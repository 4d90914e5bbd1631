import { randomUUID } from 'node:crypto';

import { MergedAccount, USER_ID } from '../../test/support/MergedAccount';
import {
  buildDelete,
  buildEdit,
  buildException,
  buildLinkedRows,
  buildPut,
  getStamp,
} from '../../test/support/ops';
import { buildCheck, buildGoal, buildTodo, buildVision } from '../../test/support/rows';

const MINUTES_PER_YEAR = 525_600;

const rows = buildLinkedRows(USER_ID);
const [vision] = rows.visions;
const [goal] = rows.goals;
const [routine] = rows.routines;
const [check] = rows.routine_checks;
const [series, exception] = rows.events;
const [todo] = rows.todos;

function buildPuts(minute) {
  return Object.entries(rows).flatMap(([table, tableRows]) =>
    tableRows.map((row) => buildPut(table, row, minute)),
  );
}

let account;
beforeEach(() => {
  account = new MergedAccount(buildPuts(0));
});

describe('cascades', () => {
  test.each(['vision_reviews', 'goals', 'routines', 'routine_checks'])(
    'deleting a vision deletes its %s',
    (table) => {
      account.push([buildDelete('visions', vision, 1)]);
      expect(account.getRow(table, rows[table][0])).toBeNull();
    },
  );

  test('deleting a goal unlinks its to-dos', () => {
    account.push([buildDelete('goals', goal, 1)]);
    expect(account.getRow('todos', todo)).toMatchObject({ title: todo.title, goal_id: null });
  });

  test('being unlinked does not save a to-do from its own older delete', () => {
    account.push([buildDelete('goals', goal, 2), buildDelete('todos', todo, 1)]);
    expect(account.getRow('todos', todo)).toBeNull();
  });

  test('deleting a series deletes its exceptions', () => {
    account.push([buildDelete('events', series, 1)]);
    expect(account.getRow('events', exception)).toBeNull();
  });

  test('a child that arrives without `ancestors` after its parent was deleted is deleted', () => {
    const lateCheck = buildCheck(routine, '2027-01-08');
    account.push([buildDelete('goals', goal, 1)]);
    const { rejected } = account.push([buildPut('routine_checks', lateCheck, 2)]);
    expect(rejected).toEqual([]);
    expect(account.getRow('routine_checks', lateCheck)).toBeNull();
  });

  test('a newer child is rejected if its `ancestors` cannot revive its parent', () => {
    const op = {
      ...buildPut('routine_checks', buildCheck(routine, '2027-01-08'), 2),
      ancestors: [],
    };
    account.push([buildDelete('goals', goal, 1)]);
    expect(account.push([op]).rejected).toMatchObject([{ id: op.id }]);
  });

  test('an unknown parent is rebuilt from `ancestors`, without a stamp from the future', () => {
    const row = { ...routine, id: randomUUID(), updated_at: '2999-01-01T00:00:00.000Z' };
    const op = buildPut('routine_checks', buildCheck(row, '2027-01-08'), 2);
    account.push([{ ...op, ancestors: [{ table: 'routines', row }] }]);
    expect(account.getRow('routines', row).updated_at < row.updated_at).toBe(true);
  });

  test('a to-do that arrives after its goal was deleted survives unlinked', () => {
    const lateTodo = buildTodo({ goal_id: goal.id });
    account.push([buildDelete('goals', goal, 1), buildPut('todos', lateTodo, 2)]);
    expect(account.getRow('todos', lateTodo).goal_id).toBeNull();
  });

  test('a goal that was moved away survives its former vision', () => {
    const otherVision = buildVision();
    account.push([
      buildPut('visions', otherVision, 1),
      buildEdit('goals', goal, { vision_id: otherVision.id }, 2),
      buildDelete('visions', vision, 3),
    ]);
    expect(account.getRow('routine_checks', check)).not.toBeNull();
  });

  test('newer whole rows undo a cascading delete', () => {
    account.push([buildDelete('visions', vision, 1), ...buildPuts(2)]);
    expect(account.getRowsByKey()).toEqual(new MergedAccount(buildPuts(2)).getRowsByKey());
  });

  test('a delete that loses writes the whole subtree again', () => {
    account.push([buildEdit('goals', goal, { title: 'Renamed' }, 2)]);
    const { written } = account.push([buildDelete('goals', goal, 1)]);
    expect(written.map(({ table }) => table).sort()).toEqual([
      'breaks',
      'events',
      'goal_entries',
      'goals',
      'routine_checks',
      'routine_days',
      'routines',
      'todos',
    ]);
  });
});

describe('parents', () => {
  test('a child of an unknown parent is rejected', () => {
    const op = buildPut('goals', buildGoal());
    expect(account.push([op])).toEqual({
      written: [],
      rejected: [{ id: op.id, message: expect.any(String) }],
    });
  });

  test('an exception to an exception is rejected', () => {
    const op = buildPut('events', buildException(exception, '2027-01-21'));
    expect(account.push([op]).rejected).toHaveLength(1);
  });

  test('a series that has exceptions cannot become an exception', () => {
    const nested = buildException(series, '2027-01-21');
    account.push([
      buildPut('events', { ...nested, series_id: null, original_date: null }),
      buildPut('events', buildException(nested, '2027-01-28')),
    ]);
    expect(account.push([buildPut('events', nested, 1)]).rejected).toHaveLength(1);
  });

  test('children may precede their parents within a batch', () => {
    const reversed = new MergedAccount();
    reversed.push(buildPuts(0).reverse());
    expect(reversed.getRowsByKey()).toEqual(account.getRowsByKey());
  });
});

describe('a clock that is a year ahead', () => {
  const futureEdit = buildEdit('todos', todo, { title: 'Future' }, MINUTES_PER_YEAR);

  beforeEach(() => {
    account.push([futureEdit], { now: getStamp(10) });
  });

  test("has its stamps clamped to the server's time", () => {
    expect(account.getRow('todos', todo).updated_at).toBe(getStamp(10));
  });

  test('keeps the order of its own edits', () => {
    const nextEdit = buildEdit('todos', todo, { title: 'Also future' }, MINUTES_PER_YEAR + 1);
    account.push([nextEdit], { now: getStamp(10) });
    expect(account.getRow('todos', todo).title).toBe('Also future');
  });

  test('loses to a later edit from another device, also when it replays its op', () => {
    account.push([buildEdit('todos', todo, { title: 'Present' }, 11)], { now: getStamp(11) });
    account.push([futureEdit], { now: getStamp(12) });
    expect(account.getRow('todos', todo).title).toBe('Present');
  });
});

describe('a full account', () => {
  test.each([
    ['a new row', buildPut('todos', buildTodo())],
    ['a longer text', buildEdit('todos', todo, { note: 'A longer note' }, 1)],
  ])('rejects %s', (_name, op) => {
    expect(account.push([op], { isAccountFull: true }).rejected).toHaveLength(1);
  });

  test('accepts a delete', () => {
    const { rejected } = account.push([buildDelete('todos', todo, 1)], { isAccountFull: true });
    expect(rejected).toEqual([]);
  });
});
