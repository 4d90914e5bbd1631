import { resolveInstant } from '@domain/dates/instant';
import { putRow } from '@domain/records/mutations';
import { EMPTY_FILTER } from '@domain/todos/views';

import {
  selectDaySections,
  selectDoneDays,
  selectDoneTodos,
  selectFilterGoals,
  selectTodosDoneOn,
} from './todos';
import { buildGoal, buildTodo } from '../../../test/support/rows';
import { commitMutations } from '../commitMutations';
import { createAppStore } from '../store';

const buildDoneTodo = (title, doneAt) => buildTodo({ title, done: true, done_at: doneAt });
const listTitles = (rows) => rows.map((row) => row.title);

function insertRows(store, table, rows) {
  store.dispatch(commitMutations(rows.map((row) => putRow(table, row))));
  return store.getState();
}

describe('selectTodosDoneOn', () => {
  const todos = [
    buildDoneTodo('Day before', resolveInstant('2027-01-31', '23:59')),
    buildDoneTodo('First minute', resolveInstant('2027-02-01', '00:00')),
    buildDoneTodo('Last minute', resolveInstant('2027-02-01', '23:59')),
    buildDoneTodo('Day after', resolveInstant('2027-02-02', '00:00')),
  ];

  test('covers exactly the local day, newest first', () => {
    const state = insertRows(createAppStore(), 'todos', todos);
    expect(listTitles(selectTodosDoneOn(state, '2027-02-01'))).toEqual([
      'Last minute',
      'First minute',
    ]);
  });

  test('returns the same array after an open to-do is added', () => {
    const store = createAppStore();
    const before = insertRows(store, 'todos', todos);
    const after = insertRows(store, 'todos', [buildTodo()]);
    expect(selectTodosDoneOn(after, '2027-02-01')).toBe(selectTodosDoneOn(before, '2027-02-01'));
  });
});

test('selectDoneTodos returns the latest matches across months, up to the limit', () => {
  const state = insertRows(createAppStore(), 'todos', [
    buildDoneTodo('Rent January', '2027-01-10T12:00:00Z'),
    buildDoneTodo('Rent March', '2027-03-10T12:00:00Z'),
    buildDoneTodo('Rent December', '2026-12-10T12:00:00Z'),
    buildDoneTodo('Gas April', '2027-04-10T12:00:00Z'),
    buildTodo({ title: 'Rent May' }),
  ]);
  const todos = selectDoneTodos(state, { ...EMPTY_FILTER, query: 'rent' }, 2);
  expect(listTitles(todos)).toEqual(['Rent March', 'Rent January']);
});

test('selectDoneDays extends past the limit to the end of a day', () => {
  const state = insertRows(createAppStore(), 'todos', [
    buildDoneTodo('Evening', resolveInstant('2027-01-10', '20:00')),
    buildDoneTodo('Morning', resolveInstant('2027-01-10', '08:00')),
    buildDoneTodo('Day before', resolveInstant('2027-01-09', '20:00')),
  ]);
  expect(listTitles(selectDoneDays(state, EMPTY_FILTER, 1))).toEqual(['Evening', 'Morning']);
});

describe('selectDaySections for tomorrow', () => {
  function listTomorrowTitles(todos) {
    const state = insertRows(createAppStore(), 'todos', todos);
    return selectDaySections(state, '2027-01-08', '2027-01-07').flatMap((section) =>
      listTitles(section.todos),
    );
  }

  test('lists only what is due on that date', () => {
    const todos = [
      buildTodo({ title: 'Tomorrow', due_date: '2027-01-08' }),
      buildTodo({ title: 'Overdue', due_date: '2027-01-02' }),
      buildTodo({ title: 'Undated' }),
    ];
    expect(listTomorrowTitles(todos)).toEqual(['Tomorrow']);
  });

  test('keeps a to-do that was completed today', () => {
    const todo = buildDoneTodo('Ticked', resolveInstant('2027-01-07', '09:00'));
    expect(listTomorrowTitles([{ ...todo, due_date: '2027-01-08' }])).toEqual(['Ticked']);
  });
});

test('selectFilterGoals includes a completed goal only while it has open to-dos', () => {
  const store = createAppStore();
  const linkedGoal = buildGoal({ title: 'Linked', status: 'achieved' });
  insertRows(store, 'goals', [
    buildGoal({ title: 'Active' }),
    linkedGoal,
    buildGoal({ status: 'achieved' }),
  ]);
  const state = insertRows(store, 'todos', [buildTodo({ goal_id: linkedGoal.id })]);
  expect(listTitles(selectFilterGoals(state))).toEqual(['Active', 'Linked']);
});
