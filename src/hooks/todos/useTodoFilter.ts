import { useEffect, useState } from 'react';

import { selectRow } from '@/db/selectors/rows';
import { selectTodoList } from '@/db/selectors/todoLists';
import { settingsChanged } from '@/db/settingsSlice';
import type { Id } from '@domain/records/ids';
import { TODO_VIEWS, type TodoFilter, type TodoView } from '@domain/todos/views';

import { useAppDispatch, useAppSelector } from '../store';
import { useDeviceSetting } from '../useDeviceSetting';

export type TodoRouteParams = { view?: string; goalId?: string; listId?: string };

/** The view, search, goal and named list. Without `params.view`, it resumes where it was left. */
export function useTodoFilter(params: TodoRouteParams) {
  const dispatch = useAppDispatch();
  const [lastView] = useDeviceSetting('lastTodoView');
  const [lastListId] = useDeviceSetting('lastTodoListId');
  const linkedView = TODO_VIEWS.find((view) => view === params.view);
  const [chosenView, setView] = useState<TodoView>(linkedView ?? lastView);
  const [chosenListId, setListId] = useState(params.listId ?? (linkedView ? null : lastListId));
  const [chosenGoalId, setGoalId] = useState<Id | null>(params.goalId ?? null);
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);

  // Search covers every view and list. A deleted goal or list no longer filters.
  const view: TodoView = query === null ? chosenView : 'all';
  const goal = useAppSelector((state) => selectRow(state, 'goals', chosenGoalId));
  const namedList = useAppSelector((state) =>
    selectTodoList(state, query === null ? chosenListId : null),
  );
  const filter: TodoFilter = {
    query: query ?? '',
    goalId: goal?.id ?? null,
    listId: namedList?.id ?? null,
  };

  useEffect(() => {
    if (chosenView === 'all') return;
    dispatch(settingsChanged({ lastTodoView: chosenView, lastTodoListId: chosenListId }));
  }, [chosenListId, chosenView, dispatch]);

  return {
    view,
    /** A fifth chip does not fit a phone, so All is offered only to links that ask for it. */
    hasAllView: linkedView === 'all' || chosenView === 'all',
    query,
    goal,
    namedList,
    filter,
    setView,
    setQuery,
    setGoalId,
    setListId,
  };
}
