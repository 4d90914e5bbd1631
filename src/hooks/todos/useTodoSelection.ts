import { useState } from 'react';

import type { Id } from '@domain/records/ids';
import type { Todo } from '@domain/records/types';

import type { TodoListState } from './useTodoList';

export type TodoSelection = ReturnType<typeof useTodoSelection>;

/** Multiple selection. A to-do that is no longer in `sections` is never acted on. */
export function useTodoSelection({ sections, hasMore, loadAllDoneTodos }: TodoListState) {
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<Id> | null>(null);
  const isSelected = (todo: Todo) => selectedIds?.has(todo.id) ?? false;
  const listedTodos = sections.flatMap((section) => section.todos);
  const openTodos = listedTodos.filter((todo) => !todo.done);
  const isAllSelected =
    openTodos.length > 0 ? openTodos.every(isSelected) : !hasMore && listedTodos.every(isSelected);

  /** Selects all of `todos`, or deselects them if all are selected. Also enters selection mode. */
  function toggleTodos(todos: readonly Todo[]) {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      const isDeselecting = todos.every(({ id }) => nextIds.has(id));
      for (const { id } of todos) {
        if (isDeselecting) nextIds.delete(id);
        else nextIds.add(id);
      }
      return nextIds;
    });
  }

  /** "All" means the open to-dos, or the completed ones where the list has no open ones. */
  function selectAll() {
    const todos = openTodos.length > 0 ? openTodos : loadAllDoneTodos();
    setSelectedIds(new Set(todos.map(({ id }) => id)));
  }

  function selectNone() {
    setSelectedIds(new Set());
  }

  return {
    isActive: selectedIds !== null,
    selectedIds,
    todos: listedTodos.filter(isSelected),
    isAllSelected,
    toggleTodos,
    toggleTodo: (todo: Todo) => toggleTodos([todo]),
    toggleAll: isAllSelected ? selectNone : selectAll,
    startSelection: selectNone,
    endSelection: () => setSelectedIds(null),
  };
}
