import { countByView, filterTodos, groupDoneTodos, groupOpenTodos, listDayTodos } from './views';
import { buildGoal, buildTodo } from '../../test/support/rows';
import { resolveInstant } from '../dates/instant';

const TODAY = '2027-02-03';

const undated = buildTodo();
const nextWeek = buildTodo({ due_date: '2027-02-10', priority: 'high' });
const tomorrow = buildTodo({ due_date: '2027-02-04' });
const dueToday = buildTodo({ due_date: TODAY });
const yesterday = buildTodo({ due_date: '2027-02-02', priority: 'high' });
const lastMonth = buildTodo({ due_date: '2027-01-05' });
const OPEN_TODOS = [undated, nextWeek, tomorrow, dueToday, yesterday, lastMonth];

test('overdue to-dos count towards the Today view', () => {
  expect(countByView(OPEN_TODOS, TODAY)).toEqual({ today: 3, upcoming: 2, anytime: 1 });
});

test('the sort applies within sections, which stay in date order', () => {
  expect(groupOpenTodos(OPEN_TODOS, 'priority', TODAY)).toEqual([
    { kind: 'overdue', todos: [yesterday, lastMonth] },
    { kind: 'due', date: TODAY, todos: [dueToday] },
    { kind: 'due', date: '2027-02-04', todos: [tomorrow] },
    { kind: 'due', date: '2027-02-10', todos: [nextWeek] },
    { kind: 'undated', todos: [undated] },
  ]);
});

test('empty sections are omitted', () => {
  expect(groupOpenTodos([], 'date', TODAY)).toEqual([]);
});

test('done to-dos are grouped by the local date of completion', () => {
  const afterMidnight = buildTodo({ done: true, done_at: resolveInstant(TODAY, '00:01') });
  const beforeMidnight = buildTodo({ done: true, done_at: resolveInstant('2027-02-02', '23:59') });
  expect(groupDoneTodos([afterMidnight, beforeMidnight])).toEqual([
    { kind: 'done', date: TODAY, todos: [afterMidnight] },
    { kind: 'done', date: '2027-02-02', todos: [beforeMidnight] },
  ]);
});

describe('listDayTodos', () => {
  test('today lists overdue, due and undated to-dos, in that order', () => {
    const expected = [lastMonth, yesterday, dueToday, undated];
    expect(listDayTodos(OPEN_TODOS, TODAY, TODAY)).toEqual(expected);
  });

  test('another date lists only what is due on it', () => {
    expect(listDayTodos(OPEN_TODOS, '2027-02-04', TODAY)).toEqual([tomorrow]);
  });
});

describe('filterTodos', () => {
  test.each([
    ['a title without its accents', 'cafe', { title: 'Book the Café' }],
    ['part of a Korean word', '달리', { title: '달리기' }],
    ['a note', 'gate', { note: 'The gate code is 1234' }],
    ['a checklist item', 'charger', { checklist: [{ id: undated.id, title: 'Charger' }] }],
  ])('finds %s', (_name, query, fields) => {
    const todo = buildTodo(fields);
    const filter = { query, goalId: null };
    expect(filterTodos([todo, undated], filter)).toEqual([todo]);
  });

  test('keeps only the to-dos of the given goal', () => {
    const linked = buildTodo({ goal_id: buildGoal().id });
    expect(filterTodos([linked, undated], { query: '', goalId: linked.goal_id })).toEqual([linked]);
  });
});
