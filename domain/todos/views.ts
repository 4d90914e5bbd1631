import { sortTodos, type TodoSort } from './sorting';
import { groupBy } from '../collections';
import { toLocalDate } from '../dates/instant';
import { addDays, type LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import type { Todo } from '../records/types';
import { matchesRow } from '../search/matching';
import { parseSearchTerms } from '../text/search';
import { compareStrings } from '../text/text';

export const TODO_VIEWS = ['today', 'upcoming', 'anytime', 'done', 'all'] as const;
export type TodoView = (typeof TODO_VIEWS)[number];
type OpenTodoView = Exclude<TodoView, 'done' | 'all'>;

export type TodoSection = { todos: readonly Todo[] } & (
  { kind: 'overdue' | 'undated' } | { kind: 'due' | 'done'; date: LocalDate }
);

/** A blank `query` and a null `goalId` match every to-do. */
export type TodoFilter = { query: string; goalId: Id | null };

export function filterTodos(todos: readonly Todo[], { query, goalId }: TodoFilter): Todo[] {
  const terms = parseSearchTerms(query);
  return todos.filter(
    (todo) => (goalId === null || todo.goal_id === goalId) && matchesRow(todo, terms),
  );
}

export function isOverdue(todo: Todo, today: LocalDate): boolean {
  return !todo.done && todo.due_date !== null && todo.due_date < today;
}

/** The view that lists an open to-do with this due date. */
export function getViewForDate(dueDate: LocalDate | null, today: LocalDate): OpenTodoView {
  if (dueDate === null) return 'anytime';
  return dueDate > today ? 'upcoming' : 'today';
}

export function filterByView(openTodos: readonly Todo[], view: TodoView, today: LocalDate): Todo[] {
  return openTodos.filter(
    (todo) => view === 'all' || getViewForDate(todo.due_date, today) === view,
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
  const counts = { today: 0, upcoming: 0, anytime: 0 };
  for (const todo of openTodos) counts[getViewForDate(todo.due_date, today)] += 1;
  return counts;
}

/** Overdue to-dos, one section for each due date, then undated to-dos. No section is empty. */
export function groupOpenTodos(
  openTodos: readonly Todo[],
  sort: TodoSort,
  today: LocalDate,
): TodoSection[] {
  const groups = groupBy(sortTodos(openTodos, sort), (todo) =>
    isOverdue(todo, today) ? 'overdue' : (todo.due_date ?? 'undated'),
  );
  const { overdue = [], undated = [], ...todosByDate } = Object.fromEntries(groups);
  const sections: TodoSection[] = [
    { kind: 'overdue', todos: overdue },
    ...Object.entries(todosByDate)
      .sort(([leftDate], [rightDate]) => compareStrings(leftDate, rightDate))
      .map(([date, todos]) => ({ kind: 'due' as const, date, todos })),
    { kind: 'undated', todos: undated },
  ];
  return sections.filter((section) => section.todos.length > 0);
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

/**
 * The open to-dos that the dashboard lists for `date`. Overdue and undated to-dos belong to today
 * only; any other date lists what is due on it.
 */
export function listDayTodos(
  openTodos: readonly Todo[],
  date: LocalDate,
  today: LocalDate,
): Todo[] {
  const todos = openTodos.filter((todo) =>
    date === today ? getViewForDate(todo.due_date, today) !== 'upcoming' : todo.due_date === date,
  );
  return sortTodos(todos, 'date');
}
