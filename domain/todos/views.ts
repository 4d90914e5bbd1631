import { indexListsById, type NamedList } from './namedLists';
import { sortTodos, type TodoSort } from './sorting';
import { groupBy } from '../collections';
import { toLocalDate } from '../dates/instant';
import { addDays, countDaysBetween, type LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import type { Todo, TodoListRow } from '../records/types';
import { matchesRow } from '../search/matching';
import { parseSearchTerms } from '../text/search';
import { compareStrings } from '../text/text';

export const TODO_VIEWS = ['today', 'upcoming', 'anytime', 'done', 'all'] as const;
export type TodoView = (typeof TODO_VIEWS)[number];
type OpenTodoView = Exclude<TodoView, 'done' | 'all'>;

/** A `list` section holds the undated to-dos of one list, or with a null `list` those of none. */
export type TodoSection = { todos: readonly Todo[] } & (
  | { kind: 'overdue' | 'early' | 'undated' }
  | { kind: 'due' | 'done'; date: LocalDate }
  | { kind: 'list'; list: TodoListRow | null; isCollapsed: boolean }
);

/** A blank `query` and null ids match every to-do. */
export type TodoFilter = { query: string; goalId: Id | null; listId: Id | null };

export const EMPTY_FILTER: TodoFilter = { query: '', goalId: null, listId: null };

/** A search term also matches the to-dos of each of `lists` whose title contains it. */
export function filterTodos(
  todos: readonly Todo[],
  { query, goalId, listId }: TodoFilter,
  lists: readonly NamedList[] = [],
): Todo[] {
  const terms = parseSearchTerms(query);
  const remainingTermsByListId = new Map<Id | null, string[]>(
    lists.map((list) => [list.id, terms.filter((term) => !matchesRow(list, [term]))]),
  );
  const listsById = indexListsById(lists);
  return todos.filter((todo) => {
    const todoListId = listsById.get(todo.list_id)?.id ?? todo.list_id;
    return (
      (goalId === null || todo.goal_id === goalId) &&
      (listId === null || todoListId === listId) &&
      matchesRow(todo, remainingTermsByListId.get(todoListId) ?? terms)
    );
  });
}

export function isOverdue(todo: Todo, today: LocalDate): boolean {
  return !todo.done && todo.due_date !== null && todo.due_date < today;
}

/** Whether `todo` is due after `today`, but within its `lead_days`. */
export function isShownEarly({ done, due_date, lead_days }: Todo, today: LocalDate): boolean {
  if (done || due_date === null || lead_days === null) return false;
  return due_date > today && countDaysBetween(today, due_date) <= lead_days;
}

/** The view that lists an open to-do with this due date. */
export function getViewForDate(dueDate: LocalDate | null, today: LocalDate): OpenTodoView {
  if (dueDate === null) return 'anytime';
  return dueDate > today ? 'upcoming' : 'today';
}

/** A to-do that is shown early is in Today as well as in Upcoming. */
export function filterByView(openTodos: readonly Todo[], view: TodoView, today: LocalDate): Todo[] {
  return openTodos.filter(
    (todo) =>
      view === 'all' ||
      view === getViewForDate(todo.due_date, today) ||
      (view === 'today' && isShownEarly(todo, today)),
  );
}

/** The due date with which a new to-do appears in `view`. */
export function getDefaultDueDate(view: TodoView, today: LocalDate): LocalDate | null {
  if (view === 'today') return today;
  return view === 'upcoming' ? addDays(today, 1) : null;
}

export function countByView(
  openTodos: readonly Todo[],
  today: LocalDate,
): Record<OpenTodoView, number> {
  const countTodos = (view: OpenTodoView) => filterByView(openTodos, view, today).length;
  return {
    today: countTodos('today'),
    upcoming: countTodos('upcoming'),
    anytime: countTodos('anytime'),
  };
}

/**
 * The open to-dos of `view`: overdue ones, one section for each due date, those that Today shows
 * early, then undated ones. No section is empty.
 */
export function groupOpenTodos(
  openTodos: readonly Todo[],
  view: TodoView,
  sort: TodoSort,
  today: LocalDate,
): TodoSection[] {
  const groups = groupBy(sortTodos(filterByView(openTodos, view, today), sort), (todo) => {
    if (isOverdue(todo, today)) return 'overdue';
    return view === 'today' && isShownEarly(todo, today) ? 'early' : (todo.due_date ?? 'undated');
  });
  const { overdue = [], early = [], undated = [], ...todosByDate } = Object.fromEntries(groups);
  const sections: TodoSection[] = [
    { kind: 'overdue', todos: overdue },
    ...Object.entries(todosByDate)
      .sort(([leftDate], [rightDate]) => compareStrings(leftDate, rightDate))
      .map(([date, todos]) => ({ kind: 'due' as const, date, todos })),
    { kind: 'early', todos: early },
    { kind: 'undated', todos: undated },
  ];
  return sections.filter((section) => section.todos.length > 0);
}

/**
 * Splits `section` into its to-dos without a list and those of each of `lists`, unless none has a
 * list. In `collapsedListIds`, null stands for the to-dos without a list.
 */
export function splitSectionByList(
  section: TodoSection,
  lists: readonly NamedList[],
  collapsedListIds: readonly (Id | null)[],
): TodoSection[] {
  const listsById = indexListsById(lists);
  const groups = groupBy(section.todos, (todo) => listsById.get(todo.list_id) ?? null);
  if (!lists.some((list) => groups.has(list))) return [section];

  return [null, ...lists].flatMap((list) => {
    const todos = groups.get(list);
    const isCollapsed = collapsedListIds.includes(list?.id ?? null);
    return todos ? { kind: 'list' as const, list, isCollapsed, todos } : [];
  });
}

export function isSectionCollapsed(section: TodoSection): boolean {
  return section.kind === 'list' && section.isCollapsed;
}

/** One section for each local date of completion, in the order of `doneTodos`. */
export function groupDoneTodos(doneTodos: readonly Todo[]): TodoSection[] {
  const groups = groupBy(doneTodos, (todo) => toLocalDate(todo.done_at ?? todo.updated_at));
  return [...groups].map(([date, todos]) => ({ kind: 'done', date, todos }));
}

/** The to-dos of the section that lists `todoId`. */
export function findSectionTodos(sections: readonly TodoSection[], todoId: Id): readonly Todo[] {
  return sections.find(({ todos }) => todos.some(({ id }) => id === todoId))?.todos ?? [];
}

/** The sections of the dashboard for `today`: the Today view, with undated to-dos before done ones. */
export function groupDashboardTodos(
  openTodos: readonly Todo[],
  doneToday: readonly Todo[],
  today: LocalDate,
): TodoSection[] {
  return [
    ...groupOpenTodos(openTodos, 'today', 'date', today),
    ...groupOpenTodos(openTodos, 'anytime', 'date', today),
    ...groupDoneTodos(doneToday),
  ];
}
