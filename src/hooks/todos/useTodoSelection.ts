import { useState } from 'react';

import { selectTodoListing } from '@/db/selectors/todoListing';
import type { Id } from '@domain/records/ids';
import type { Todo } from '@domain/records/types';

import { useAppSelector } from '../store';
import type { TodoListState } from './useTodoList';

export type TodoSelection = ReturnType<typeof useTodoSelection>;

/** Multiple selection. A to-do that is no longer listed is never acted on. */
export function useTodoSelection({ options, loadAllDoneTodos }: TodoListState) {
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<Id> | null>(null);
  const listing = useAppSelector((state) => selectedIds && selectTodoListing(state, options));
  const isSelected = (todo: Todo) => selectedIds?.has(todo.id) ?? false;
  const listedTodos = listing?.sections.flatMap((section) => section.todos) ?? [];
  const openTodos = listedTodos.filter((todo) => !todo.done);
  const isAllSelected =
    openTodos.length > 0
      ? openTodos.every(isSelected)
      : !listing?.hasMore && listedTodos.every(isSelected);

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
