import { getContinuationId } from '@domain/routines/lineage';

import { searchRecords } from './search';
import {
  buildEvent,
  buildGoal,
  buildGoalEntry,
  buildRoutine,
  buildRoutineDay,
  buildTodo,
} from '../../../test/support/rows';
import { EMPTY_RECORDS } from '../buckets';
import { RecordsTransaction } from '../RecordsTransaction';

function searchRows(table, rows, terms) {
  const transaction = new RecordsTransaction(EMPTY_RECORDS);
  rows.forEach((row) => transaction.putRow(table, row));
  return searchRecords(transaction.getRecords(), terms).flatMap(({ results }) =>
    results.map(({ row }) => row),
  );
}

describe('searchRecords', () => {
  test('returns nothing without terms', () => {
    expect(searchRows('todos', [buildTodo()], [])).toEqual([]);
  });

  test('orders dated rows from the newest, across months', () => {
    const events = ['2026-12-31', '2027-01-05', '2027-01-20'].map((date) => buildEvent({ date }));
    expect(searchRows('events', events, ['physio'])).toEqual([...events].reverse());
  });

  test('lists open to-dos before completed ones', () => {
    const doneTodo = buildTodo({ done: true });
    const openTodo = buildTodo();
    expect(searchRows('todos', [doneTodo, openTodo], ['socks'])).toEqual([openTodo, doneTodo]);
  });

  test('omits cancelled occurrences', () => {
    expect(searchRows('events', [{ ...buildEvent(), cancelled: true }], ['physio'])).toEqual([]);
  });
});

describe('searchRecords for an amount and a unit', () => {
  const goal = buildGoal({ target_amount: 100, unit: 'km' });
  const routine = buildRoutine({ daily_amount: 8, unit: 'km' });
  let records;

  function putRow(table, row) {
    const transaction = new RecordsTransaction(records);
    transaction.putRow(table, row);
    records = transaction.getRecords();
  }

  const listMatchingTables = (...terms) => searchRecords(records, terms).map(({ table }) => table);

  beforeEach(() => {
    records = EMPTY_RECORDS;
    putRow('goals', goal);
    putRow('routines', routine);
    putRow('goal_entries', buildGoalEntry({ goal_id: goal.id, amount: 5 }));
    putRow('routine_days', buildRoutineDay(routine, '2027-01-07', { amount: 5 }));
  });

  test('finds goal entries and logged days', () => {
    expect(listMatchingTables('5', 'km')).toEqual(['goal_entries', 'routine_days']);
  });

  test('lists a logged day once if a continuation has a copy of it', () => {
    const continuation = { ...routine, id: getContinuationId(routine), start_date: '2027-01-07' };
    const copy = buildRoutineDay(continuation, '2027-01-07', { amount: 5 });
    putRow('routines', { ...routine, end_date: '2027-01-06' });
    putRow('routines', continuation);
    putRow('routine_days', copy);
    expect(searchRecords(records, ['5', 'km']).at(-1).results).toMatchObject([{ row: copy }]);
  });

  test('follows a change of the unit', () => {
    expect(listMatchingTables('5', 'miles')).toEqual([]);
    putRow('routines', { ...routine, unit: 'miles' });
    expect(listMatchingTables('5', 'miles')).toEqual(['routine_days']);
  });
});
