import { useState } from 'react';

import type { Id } from '@domain/records/ids';
import type { Todo } from '@domain/records/types';
import type { TodoSection } from '@domain/todos/views';

export type TodoSelection = ReturnType<typeof useTodoSelection>;

/** Multiple selection. A to-do that is no longer in `sections` is never acted on. */
export function useTodoSelection(sections: readonly TodoSection[]) {
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<Id> | null>(null);
  const listedTodos = sections.flatMap((section) => section.todos);
  const todos = listedTodos.filter((todo) => selectedIds?.has(todo.id));
  const isAllSelected = todos.length === listedTodos.length;

  /** Also enters selection mode. */
  function toggleTodo({ id }: Todo) {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }

  return {
    isActive: selectedIds !== null,
    selectedIds,
    todos,
    isAllSelected,
    toggleTodo,
    toggleAll: () => setSelectedIds(new Set(isAllSelected ? [] : listedTodos.map(({ id }) => id))),
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
