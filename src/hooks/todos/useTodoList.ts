import { selectTodoListing, type TodoListingOptions } from '@/db/selectors/todoListing';
import { selectTodoLists } from '@/db/selectors/todoLists';
import { selectDoneDays } from '@/db/selectors/todos';
import { useToday } from '@/shared/clock';
import { useItemState } from '@/shared/useItemState';
import type { Id } from '@domain/records/ids';
import type { Mutation } from '@domain/records/mutations';
import type { Todo } from '@domain/records/types';
import { reorderTodo } from '@domain/todos/manualOrder';
import { filterByView, filterTodos, findSectionTodos, getViewForDate } from '@domain/todos/views';

import { useAppSelector, useAppStore } from '../store';
import { useCommit } from '../useCommit';
import { useDeviceSetting } from '../useDeviceSetting';
import { useTodoFilter, type TodoRouteParams } from './useTodoFilter';

const DONE_PAGE_SIZE = 60;

export type TodoListState = ReturnType<typeof useTodoList>;

/**
 * The list's view, search, filter and sort, and its actions. It subscribes to no to-do, so that a
 * write renders only the components that call `useTodoListing`.
 */
export function useTodoList(params: TodoRouteParams) {
  const store = useAppStore();
  const today = useToday();
  const commit = useCommit();
  const [sort, setSort] = useDeviceSetting('todoSort');
  const [collapsedListIds, setCollapsedListIds] = useDeviceSetting('collapsedTodoListIds');
  const namedLists = useAppSelector(selectTodoLists);
  const filterState = useTodoFilter(params);
  const { view, filter, setView, setQuery, setGoalId, setListId } = filterState;

  const listKey = `${view}/${filter.goalId}/${filter.listId}/${filter.query}`;
  const listsHistory = view === 'done' || view === 'all';
  const [doneLimit, setDoneLimit] = useItemState(listKey, listsHistory ? DONE_PAGE_SIZE : 0);
  const options: TodoListingOptions = { view, filter, sort, collapsedListIds, doneLimit, today };
  const getListing = () => selectTodoListing(store.getState(), options);

  function loadMore() {
    const { doneTodos, hasMore } = getListing();
    if (hasMore) setDoneLimit(doneTodos.length + DONE_PAGE_SIZE);
  }

  /** Loads every remaining page, and returns all the completed to-dos of the view. */
  function loadAllDoneTodos(): readonly Todo[] {
    const { doneTodos, hasMore } = getListing();
    if (!hasMore) return doneTodos;
    setDoneLimit(Infinity);
    return selectDoneDays(store.getState(), filter, Infinity);
  }

  function setListCollapsed(listId: Id | null, isCollapsed: boolean) {
    if (collapsedListIds.includes(listId) === isCollapsed) return;
    const otherIds = collapsedListIds.filter((id) => id !== listId);
    setCollapsedListIds(isCollapsed ? [...otherIds, listId] : otherIds);
  }

  function matchesList(todo: Todo): boolean {
    return filterByView(filterTodos([todo], filter, namedLists), view, today).length > 0;
  }

  function showViewOf(todo: Todo) {
    setView(getViewForDate(todo.due_date, today));
    setQuery(null);
    if (todo.goal_id !== filter.goalId) setGoalId(null);
    if (todo.list_id !== filter.listId) setListId(null);
  }

  /** Empty unless the list is in manual order and `offset` stays within the section. */
  function buildMove(todo: Todo, offset: number): Mutation[] {
    if (sort !== 'manual' || todo.done) return [];
    const todos = findSectionTodos(getListing().sections, todo.id);
    const index = todos.findIndex(({ id }) => id === todo.id);
    return reorderTodo(todos, index, index + offset);
  }

  return {
    ...filterState,
    namedLists,
    sort,
    /** Changes when the list shows a different set of to-dos. */
    listKey,
    options,
    setSort,
    setListCollapsed,
    loadMore,
    loadAllDoneTodos,
    matchesList,
    showViewOf,
    canMoveTodo: (todo: Todo, offset: number) => buildMove(todo, offset).length > 0,
    moveTodo: (todo: Todo, offset: number) => commit(buildMove(todo, offset)),
  };
}

export function useTodoListing({ options }: TodoListState) {
  return useAppSelector((state) => selectTodoListing(state, options));
}
