import {
  countByView,
  EMPTY_FILTER,
  filterTodos,
  groupDashboardTodos,
  groupDoneTodos,
  groupOpenTodos,
  isShownEarly,
  splitSectionByList,
} from './views';
import { buildGoal, buildTodo, buildTodoList } from '../../test/support/rows';
import { resolveInstant } from '../dates/instant';

const TODAY = '2027-02-03';

const undated = buildTodo();
const nextWeek = buildTodo({ due_date: '2027-02-10', priority: 'high' });
const tomorrow = buildTodo({ due_date: '2027-02-04' });
const dueToday = buildTodo({ due_date: TODAY });
const yesterday = buildTodo({ due_date: '2027-02-02', priority: 'high' });
const lastMonth = buildTodo({ due_date: '2027-01-05' });
const OPEN_TODOS = [undated, nextWeek, tomorrow, dueToday, yesterday, lastMonth];

const work = buildTodoList({ title: 'Work' });
const shopping = buildTodoList({ title: 'Shopping' });
const report = buildTodo({ title: 'Report', list_id: work.id });
const milk = buildTodo({ title: 'Milk', list_id: shopping.id });

test('overdue to-dos count towards the Today view', () => {
  expect(countByView(OPEN_TODOS, TODAY)).toEqual({ today: 3, upcoming: 2, anytime: 1 });
});

test('the sort applies within sections, which stay in date order', () => {
  expect(groupOpenTodos(OPEN_TODOS, 'all', 'priority', TODAY)).toEqual([
    { kind: 'overdue', todos: [yesterday, lastMonth] },
    { kind: 'due', date: TODAY, todos: [dueToday] },
    { kind: 'due', date: '2027-02-04', todos: [tomorrow] },
    { kind: 'due', date: '2027-02-10', todos: [nextWeek] },
    { kind: 'undated', todos: [undated] },
  ]);
});

test('empty sections are omitted', () => {
  expect(groupOpenTodos([], 'all', 'date', TODAY)).toEqual([]);
});

test('done to-dos are grouped by the local date of completion', () => {
  const afterMidnight = buildTodo({ done: true, done_at: resolveInstant(TODAY, '00:01') });
  const beforeMidnight = buildTodo({ done: true, done_at: resolveInstant('2027-02-02', '23:59') });
  expect(groupDoneTodos([afterMidnight, beforeMidnight])).toEqual([
    { kind: 'done', date: TODAY, todos: [afterMidnight] },
    { kind: 'done', date: '2027-02-02', todos: [beforeMidnight] },
  ]);
});

describe('a to-do due on the 20th with five lead days', () => {
  const todo = buildTodo({ due_date: '2027-02-20', lead_days: 5 });

  test.each([
    ['2027-02-14', []],
    ['2027-02-15', ['early']],
    ['2027-02-19', ['early']],
    ['2027-02-20', ['due']],
    ['2027-02-21', ['overdue']],
  ])('on %s gives the Today view the sections %j', (today, kinds) => {
    expect(groupOpenTodos([todo], 'today', 'date', today).map(({ kind }) => kind)).toEqual(kinds);
  });

  test('stays under its date in Upcoming while it is shown early', () => {
    expect(groupOpenTodos([todo], 'upcoming', 'date', '2027-02-15')).toEqual([
      { kind: 'due', date: '2027-02-20', todos: [todo] },
    ]);
  });

  test('is not shown early once it is done', () => {
    expect(isShownEarly({ ...todo, done: true }, '2027-02-15')).toBe(false);
  });
});

describe('splitSectionByList', () => {
  test('puts to-dos without a list first, and then follows the order of the lists', () => {
    const section = { kind: 'undated', todos: [milk, report, undated] };
    expect(splitSectionByList(section, [work, buildTodoList(), shopping], [work.id])).toEqual([
      { kind: 'list', list: null, isCollapsed: false, todos: [undated] },
      { kind: 'list', list: work, isCollapsed: true, todos: [report] },
      { kind: 'list', list: shopping, isCollapsed: false, todos: [milk] },
    ]);
  });

  test('keeps the section whole if no to-do is in a known list', () => {
    const section = { kind: 'undated', todos: [undated, milk] };
    expect(splitSectionByList(section, [work], [null])).toEqual([section]);
  });
});

test('the dashboard lists overdue, due, early, undated and done to-dos, in that order', () => {
  const early = { ...nextWeek, lead_days: 7 };
  const done = buildTodo({ done: true, done_at: resolveInstant(TODAY, '08:00') });
  expect(groupDashboardTodos([...OPEN_TODOS, early], [done], TODAY)).toEqual([
    { kind: 'overdue', todos: [lastMonth, yesterday] },
    { kind: 'due', date: TODAY, todos: [dueToday] },
    { kind: 'early', todos: [early] },
    { kind: 'undated', todos: [undated] },
    { kind: 'done', date: TODAY, todos: [done] },
  ]);
});

describe('filterTodos', () => {
  test.each([
    ['a title without its accents', 'cafe', { title: 'Book the Café' }],
    ['part of a Korean word', '달리', { title: '달리기' }],
    ['a note', 'gate', { note: 'The gate code is 1234' }],
    ['a checklist item', 'charger', { checklist: [{ id: undated.id, title: 'Charger' }] }],
  ])('finds %s', (_name, query, fields) => {
    const todo = buildTodo(fields);
    const filter = { ...EMPTY_FILTER, query };
    expect(filterTodos([todo, undated], filter)).toEqual([todo]);
  });

  test('keeps only the to-dos of the given goal', () => {
    const linked = buildTodo({ goal_id: buildGoal().id });
    expect(filterTodos([linked, undated], { ...EMPTY_FILTER, goalId: linked.goal_id })).toEqual([
      linked,
    ]);
  });

  test('keeps only the to-dos of the given list', () => {
    expect(filterTodos([report, milk, undated], { ...EMPTY_FILTER, listId: work.id })).toEqual([
      report,
    ]);
  });

  test.each([
    ['shop', [milk]],
    ['shopping milk', [milk]],
    ['work milk', []],
  ])('matches the query %j against the title of a to-do’s list', (query, expected) => {
    expect(filterTodos([report, milk], { ...EMPTY_FILTER, query }, [work, shopping])).toEqual(
      expected,
    );
  });
});
