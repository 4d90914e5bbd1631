import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import type { TodoSort } from '@domain/todos/sorting';
import {
  countByView,
  filterTodos,
  groupDoneTodos,
  groupOpenTodos,
  splitSectionByList,
  type TodoFilter,
  type TodoView,
} from '@domain/todos/views';

import type { RootState } from '../store';
import { selectTodoLists } from './todoLists';
import { selectDoneDays, selectOpenTodos, selectTodosDoneOn } from './todos';

export type TodoListingOptions = {
  view: TodoView;
  filter: TodoFilter;
  sort: TodoSort;
  collapsedListIds: readonly (Id | null)[];
  /** The number of completed to-dos to load. It is 0 in a view that lists no history. */
  doneLimit: number;
  today: LocalDate;
};

const selectHistory = weakMapMemoize(
  (state: RootState, { filter, doneLimit }: TodoListingOptions) =>
    selectDoneDays(state, filter, doneLimit),
  { resultEqualityCheck: shallowEqual },
);

/** The sections and counts of the To-dos screen. Callers that share `options` share one result. */
export const selectTodoListing = createSelector(
  selectOpenTodos,
  (state: RootState, { today }: TodoListingOptions) => selectTodosDoneOn(state, today),
  selectHistory,
  selectTodoLists,
  (_state: RootState, options: TodoListingOptions) => options,
  (allOpenTodos, allDoneToday, history, namedLists, options) => {
    const { view, filter, sort, collapsedListIds, doneLimit, today } = options;
    const openTodos = filterTodos(allOpenTodos, filter, namedLists);
    const doneToday = filterTodos(allDoneToday, filter, namedLists);
    const doneTodos = view === 'today' ? doneToday : history;
    const isGroupedByList = view === 'anytime' && filter.listId === null;
    return {
      sections: [
        ...groupOpenTodos(openTodos, view, sort, today).flatMap((section) =>
          isGroupedByList ? splitSectionByList(section, namedLists, collapsedListIds) : section,
        ),
        ...groupDoneTodos(doneTodos),
      ],
      counts: {
        ...countByView(openTodos, today),
        open: openTodos.length,
        doneToday: doneToday.length,
        loaded: openTodos.length + history.length,
      },
      doneTodos,
      hasMore: doneLimit > 0 && history.length >= doneLimit,
    };
  },
);
