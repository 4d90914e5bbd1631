import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { listCalendarTodos } from '@domain/calendar/dayContents';
import { groupBy, sumBy } from '@domain/collections';
import { resolveInstant, toLocalDate } from '@domain/dates/instant';
import { addDays, getMonth, type LocalDate, type Month } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import { OPEN_TODOS_BUCKET } from '@domain/records/registry';
import type { Todo, TodoListRow } from '@domain/records/types';
import { isLastOpenRound } from '@domain/todos/actions';
import { groupLinkedRounds, indexLinkedRounds, type TodoIndex } from '@domain/todos/rounds';
import { sortByCompletion, sortTodos } from '@domain/todos/sorting';
import {
  EMPTY_FILTER,
  filterByView,
  filterTodos,
  groupDashboardTodos,
  groupDoneTodos,
  type TodoFilter,
  type TodoSection,
} from '@domain/todos/views';

import { findRow, getBucketKey, type Bucket, type TableBuckets } from '../buckets';
import type { RootState } from '../store';
import { selectGoals } from './goals';
import { listBucketRows, selectBucketRows, selectRow } from './rows';
import { selectTodoLists } from './todoLists';

const NO_TODOS: readonly Todo[] = [];

const getViewTodos = weakMapMemoize(filterByView);

const getTodaySections = weakMapMemoize(groupDashboardTodos);

const getDateSections = weakMapMemoize(
  (
    openOnDate: readonly Todo[],
    doneOnDate: readonly Todo[],
    doneToday: readonly Todo[],
    date: LocalDate,
  ): TodoSection[] => {
    const todos = listCalendarTodos(openOnDate, NO_TODOS, doneToday, date);
    const doneSections = groupDoneTodos(doneOnDate);
    return todos.length > 0 ? [{ kind: 'due', date, todos }, ...doneSections] : doneSections;
  },
);

const groupByDueDate = weakMapMemoize((todos: readonly Todo[]) =>
  groupBy(sortTodos(todos, 'date'), (todo) => todo.due_date),
);

const listGoalTodos = weakMapMemoize((todos: readonly Todo[], goalId: Id) =>
  sortTodos(filterTodos(todos, { ...EMPTY_FILTER, goalId }), 'date'),
);

const groupBucketRounds = weakMapMemoize((bucket: Bucket<'todos'>) =>
  groupLinkedRounds(listBucketRows(bucket) as Todo[]),
);

const indexTableRounds = weakMapMemoize((buckets: TableBuckets<'todos'>) =>
  indexLinkedRounds(Object.values(buckets).flatMap((bucket) => groupBucketRounds(bucket))),
);

/** A bucket's rounds are grouped on first use, and again only after a write to it. */
const getTodoIndex = weakMapMemoize((buckets: TableBuckets<'todos'>): TodoIndex => ({
  findTodo: (id) => findRow<'todos'>(buckets, id),
  findLinkedRound: (firstId, roundIndex) => indexTableRounds(buckets)(firstId, roundIndex),
}));

const listLastRounds = weakMapMemoize((todos: readonly Todo[], todoIndex: TodoIndex) =>
  todos.filter((todo) => isLastOpenRound(todo, todoIndex)),
);

/** The instants at which the local day `date` starts (inclusive) and ends (exclusive). */
function getDayBounds(date: LocalDate) {
  return { start: resolveInstant(date, '00:00'), end: resolveInstant(addDays(date, 1), '00:00') };
}

const listDoneBetween = weakMapMemoize(
  (startBucket: readonly Todo[], endBucket: readonly Todo[], start: string, end: string) => {
    const todos = startBucket === endBucket ? startBucket : [...startBucket, ...endBucket];
    const matches = todos.filter(({ done_at }) => done_at && done_at >= start && done_at < end);
    return matches.length > 0 ? sortByCompletion(matches) : NO_TODOS;
  },
);

const listDoneMatches = weakMapMemoize(
  (
    todos: readonly Todo[],
    query: string,
    goalId: Id | null,
    listId: Id | null,
    lists: readonly TodoListRow[],
  ) => sortByCompletion(filterTodos(todos, { query, goalId, listId }, lists)),
);

/** The keys of the buckets of completed to-dos, newest first. */
function listDoneMonths(state: RootState): Month[] {
  const months = Object.keys(state.records.todos).filter((key) => key !== OPEN_TODOS_BUCKET);
  return months.sort().reverse();
}

/** Unordered. */
export function selectOpenTodos(state: RootState): readonly Todo[] {
  return selectBucketRows(state, 'todos', OPEN_TODOS_BUCKET);
}

export function selectTodoIndex(state: RootState): TodoIndex {
  return getTodoIndex(state.records.todos);
}

/** The open to-dos from which a repeat continues. */
export function selectLastRounds(state: RootState): readonly Todo[] {
  return listLastRounds(selectOpenTodos(state), selectTodoIndex(state));
}

/** The stored version of `todo`, or `todo` if it was deleted. It tries `todo`'s own bucket first. */
export function selectCurrentTodo(state: RootState, todo: Todo): Todo {
  const bucket = state.records.todos[getBucketKey('todos', todo)];
  return bucket?.[todo.id] ?? selectRow(state, 'todos', todo.id) ?? todo;
}

export function selectDoneTodoCount(state: RootState): number {
  return sumBy(listDoneMonths(state), (month) => selectBucketRows(state, 'todos', month).length);
}

/** The active goals, and the completed goals that still have open to-dos. */
export const selectFilterGoals = createSelector(selectGoals, selectOpenTodos, (goals, todos) => {
  const linkedGoalIds = new Set(todos.map((todo) => todo.goal_id));
  return goals.filter((goal) => goal.status === 'active' || linkedGoalIds.has(goal.id));
});

/** What the dashboard lists for `date`. Overdue, early and undated to-dos belong to today only. */
export function selectDaySections(
  state: RootState,
  date: LocalDate,
  today: LocalDate,
): readonly TodoSection[] {
  const doneToday = selectTodosDoneOn(state, today);
  if (date === today) return getTodaySections(selectOpenTodos(state), doneToday, today);
  const openOnDate = selectTodosDueOn(state, date);
  return getDateSections(openOnDate, selectTodosDoneOn(state, date), doneToday, date);
}

/** The open to-dos that the dashboard's summary counts for `date`. Undated ones are excluded. */
export function selectSummaryTodos(
  state: RootState,
  date: LocalDate,
  today: LocalDate,
): readonly Todo[] {
  if (date !== today) return selectTodosDueOn(state, date);
  return getViewTodos(selectOpenTodos(state), 'today', today);
}

/** The open to-dos that are due on `date`, by time and then priority. */
export function selectTodosDueOn(state: RootState, date: LocalDate): readonly Todo[] {
  return groupByDueDate(selectOpenTodos(state)).get(date) ?? NO_TODOS;
}

/** The to-dos completed on the local day `date`, which may span two UTC-month buckets. */
export function selectTodosDoneOn(state: RootState, date: LocalDate): readonly Todo[] {
  const { start, end } = getDayBounds(date);
  const startBucket = selectBucketRows(state, 'todos', getMonth(start));
  const endBucket = selectBucketRows(state, 'todos', getMonth(end));
  return listDoneBetween(startBucket, endBucket, start, end);
}

export function selectOpenGoalTodos(state: RootState, goalId: Id): readonly Todo[] {
  return listGoalTodos(selectOpenTodos(state), goalId);
}

/**
 * The latest `limit` completed to-dos that match `filter`; older buckets are not read. The array is
 * new on each call: use `shallowEqual`.
 */
export function selectDoneTodos(state: RootState, filter: TodoFilter, limit: number): Todo[] {
  const { query, goalId, listId } = filter;
  const lists = selectTodoLists(state);
  let todos: Todo[] = [];
  for (const month of listDoneMonths(state)) {
    if (todos.length >= limit) break;
    const monthTodos = selectBucketRows(state, 'todos', month);
    todos = todos.concat(listDoneMatches(monthTodos, query, goalId, listId, lists));
  }
  return todos.slice(0, limit);
}

/** Like `selectDoneTodos`, but extends past `limit` to the end of the last to-do's local day. */
export function selectDoneDays(state: RootState, filter: TodoFilter, limit: number): Todo[] {
  const todos = selectDoneTodos(state, filter, limit);
  const lastDoneAt = todos.at(-1)?.done_at;
  if (!lastDoneAt) return todos;
  const lastDayTodos = selectTodosDoneOn(state, toLocalDate(lastDoneAt));
  return [...new Set([...todos, ...filterTodos(lastDayTodos, filter, selectTodoLists(state))])];
}
