import type { Id } from '@domain/records/ids';
import type { Todo } from '@domain/records/types';
import type { TodoView } from '@domain/todos/views';

/** The `id` of a row's view is this prefix followed by the to-do's id. */
export const ROW_ID_PREFIX = 'todo-row-';

export type ListKeyHandlers = {
  /** The listed to-dos, in order. */
  todos: readonly Todo[];
  /** Leaves selection or search. Returns false if neither is active. */
  dismissMode: () => boolean;
  openSearch: () => void;
  focusQuickAdd: () => void;
  setView: (view: TodoView) => void;
  revealTodo: (todoId: Id) => void;
  moveTodo: (todo: Todo, offset: number) => void;
  selectTodo: (todo: Todo) => void;
  deleteTodo: (todo: Todo) => void;
};
