import { selectRow } from '@/db/selectors/rows';
import { selectTodoIndex } from '@/db/selectors/todos';
import { getNow } from '@/shared/clock';
import { toLocalDate } from '@domain/dates/instant';
import type { LocalDate } from '@domain/dates/localDate';
import type { Priority } from '@domain/records/constants';
import type { Id } from '@domain/records/ids';
import { deleteRow, updateRow, type Mutation } from '@domain/records/mutations';
import type { Todo } from '@domain/records/types';
import { completeTodo, reopenTodo, rescheduleTodo, skipTodo } from '@domain/todos/actions';

import { useAppStore } from '../store';
import { useCommit } from '../useCommit';
import {
  describeCompletedTodos,
  describeMove,
  describeReopening,
  describeSkip,
  describeSubject,
} from './messages';
import { useConfirmDateRemoval } from './useConfirmDateRemoval';

/** Actions on one to-do or many. Each is a single write with a single Undo. */
export function useTodoActions() {
  const store = useAppStore();
  const commit = useCommit();
  const confirmDateRemoval = useConfirmDateRemoval();
  const findTodo = (id: Id) => selectRow(store.getState(), 'todos', id);
  const getTodoIndex = () => selectTodoIndex(store.getState());
  const listOpenTodos = (todos: readonly Todo[]) => todos.filter(({ id }) => !findTodo(id)?.done);

  /** Reads each row again, because a sync may have changed it since it was rendered. */
  function commitEach(
    todos: readonly Todo[],
    undoMessage: string,
    getMutations: (todo: Todo) => Mutation | Mutation[],
  ) {
    const currentTodos = todos.flatMap((todo) => findTodo(todo.id) ?? []);
    commit(currentTodos.flatMap(getMutations), { undoMessage });
  }

  function rescheduleTodos(todos: readonly Todo[], date: LocalDate | null) {
    const openTodos = listOpenTodos(todos);
    commitEach(openTodos, describeMove(openTodos, date, getNow()), (todo) =>
      rescheduleTodo(todo, date),
    );
  }

  return {
    completeTodos: (todos: readonly Todo[]) => {
      const now = getNow();
      const openTodos = listOpenTodos(todos);
      commitEach(openTodos, describeCompletedTodos(openTodos, now, getTodoIndex()), (todo) =>
        completeTodo(todo, now, getTodoIndex()),
      );
    },
    reopenTodos: (todos: readonly Todo[]) => {
      commitEach(todos, describeReopening(todos, getTodoIndex()), (todo) =>
        reopenTodo(todo, getTodoIndex()),
      );
    },
    skipRound: (round: Todo) => {
      const today = toLocalDate(getNow());
      commitEach([round], describeSkip(round, today), (todo) => skipTodo(todo, today));
    },
    rescheduleTodos,
    /** Resolves to false if the user chose to keep a time or a repeat. */
    clearDueDates: async (todos: readonly Todo[]): Promise<boolean> => {
      if (!(await confirmDateRemoval(listOpenTodos(todos)))) return false;
      rescheduleTodos(todos, null);
      return true;
    },
    moveToList: (todos: readonly Todo[], listId: Id | null) => {
      const list = selectRow(store.getState(), 'todo_lists', listId);
      const outcome = list ? `moved to ${list.title}` : 'no longer in a list';
      commitEach(todos, `${describeSubject(todos)} ${outcome}`, (todo) =>
        updateRow('todos', todo.id, { list_id: list?.id ?? null }),
      );
    },
    linkTodos: (todos: readonly Todo[], goalId: Id | null) => {
      commitEach(todos, `${describeSubject(todos)} ${goalId ? 'linked' : 'unlinked'}`, (todo) =>
        updateRow('todos', todo.id, { goal_id: goalId }),
      );
    },
    setPriority: (todos: readonly Todo[], priority: Priority) => {
      commitEach(todos, 'Priority changed', (todo) => updateRow('todos', todo.id, { priority }));
    },
    deleteTodos: (todos: readonly Todo[]) => {
      commitEach(todos, `${describeSubject(todos)} deleted`, (todo) => deleteRow('todos', todo.id));
    },
  };
}
