import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { selectRow } from '@/db/selectors/rows';
import { selectDoneTodos, selectOpenTodos, selectTodosDoneOn } from '@/db/selectors/todos';
import { useToday } from '@/shared/clock';
import { useItemState } from '@/shared/useItemState';
import type { Id } from '@domain/records/ids';
import type { Mutation } from '@domain/records/mutations';
import type { Todo } from '@domain/records/types';
import { reorderTodo } from '@domain/todos/manualOrder';
import {
  countByView,
  filterByView,
  filterTodos,
  findSectionTodos,
  getViewForDate,
  groupDoneTodos,
  groupOpenTodos,
  type TodoView,
} from '@domain/todos/views';

import { useAppSelector } from '../store';
import { useCommit } from '../useCommit';
import { useDeviceSetting } from '../useDeviceSetting';

const DONE_PAGE_SIZE = 60;

export type TodoListState = ReturnType<typeof useTodoList>;

/** The list's view, search, filter and sort, and the sections that they produce. */
export function useTodoList(initialView: TodoView, initialGoalId: Id | null) {
  const today = useToday();
  const commit = useCommit();
  const [sort, setSort] = useDeviceSetting('todoSort');
  const [chosenView, setView] = useState(initialView);
  const [chosenGoalId, setGoalId] = useState(initialGoalId);
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const goal = useAppSelector((state) => selectRow(state, 'goals', chosenGoalId));

  const view: TodoView = query === null ? chosenView : 'all';
  const goalId = goal?.id ?? null;
  const filter = { query: query ?? '', goalId };

  const listKey = `${view}/${goalId}/${filter.query}`;
  const listsHistory = view === 'done' || view === 'all';
  const [doneLimit, setDoneLimit] = useItemState(listKey, listsHistory ? DONE_PAGE_SIZE : 0);
  const history = useAppSelector(
    (state) => selectDoneTodos(state, filter, doneLimit),
    shallowEqual,
  );
  const allOpenTodos = useAppSelector(selectOpenTodos);
  const allDoneToday = useAppSelector((state) => selectTodosDoneOn(state, today));

  const openTodos = filterTodos(allOpenTodos, filter);
  const doneToday = filterTodos(allDoneToday, filter);
  const sections = [
    ...groupOpenTodos(filterByView(openTodos, view, today), sort, today),
    ...groupDoneTodos(view === 'today' ? doneToday : history),
  ];

  const hasMore = listsHistory && history.length === doneLimit;

  function loadMore() {
    if (hasMore) setDoneLimit(doneLimit + DONE_PAGE_SIZE);
  }

  function matchesList(todo: Todo): boolean {
    return filterByView(filterTodos([todo], filter), view, today).length > 0;
  }

  function showViewOf(todo: Todo) {
    setView(getViewForDate(todo.due_date, today));
    setQuery(null);
    if (todo.goal_id !== goalId) setGoalId(null);
  }

  /** Empty unless the list is in manual order and `offset` stays within the section. */
  function buildMove(todo: Todo, offset: number): Mutation[] {
    if (sort !== 'manual' || todo.done) return [];
    const todos = findSectionTodos(sections, todo.id);
    const index = todos.findIndex(({ id }) => id === todo.id);
    return reorderTodo(todos, index, index + offset);
  }

  return {
    view,
    /** A fifth chip does not fit a phone, so All is offered only to links that ask for it. */
    hasAllView: initialView === 'all' || chosenView === 'all',
    query,
    goal,
    sort,
    /** Changes when the list shows a different set of to-dos. */
    listKey,
    sections,
    counts: {
      ...countByView(openTodos, today),
      open: openTodos.length,
      doneToday: doneToday.length,
      loaded: openTodos.length + history.length,
    },
    hasMore,
    setView,
    setQuery,
    setGoalId,
    setSort,
    loadMore,
    matchesList,
    showViewOf,
    canMoveTodo: (todo: Todo, offset: number) => buildMove(todo, offset).length > 0,
    moveTodo: (todo: Todo, offset: number) => commit(buildMove(todo, offset)),
  };
}
