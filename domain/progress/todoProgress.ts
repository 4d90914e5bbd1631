import type { Todo } from '../records/types';
import { formatCount } from '../text/text';

export type TodoProgress = { doneCount: number; totalCount: number };

/** `todos` are those linked to a goal. Null if there are none. */
export function getTodoProgress(todos: readonly Todo[]): TodoProgress | null {
  if (todos.length === 0) return null;
  return { doneCount: todos.filter((todo) => todo.done).length, totalCount: todos.length };
}

/** "3 of 4 to-dos" */
export function describeTodoProgress({ doneCount, totalCount }: TodoProgress): string {
  return `${doneCount} of ${formatCount(totalCount, 'to-do')}`;
}
