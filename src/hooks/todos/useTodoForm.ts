import { useState } from 'react';

import { selectTodoIndex } from '@/db/selectors/todos';
import type { Mutation } from '@domain/records/mutations';
import type { Todo } from '@domain/records/types';
import { rebasePatch } from '@domain/sync/mergeValues';
import {
  completeTodo,
  hasTouchedSuccessor,
  regenerateSuccessor,
  reopenTodo,
  reviseSuccessor,
} from '@domain/todos/actions';
import type { TodoDefaults } from '@domain/todos/quickAdd';
import { EMPTY_SCHEDULE } from '@domain/todos/schedule';

import { useAppStore } from '../store';
import { useRecordForm } from '../useRecordForm';
import { describeReopening } from './messages';

type TodoValues = Omit<Todo, 'id' | 'sort_key' | 'done_at' | 'created_at' | 'updated_at'>;

function getInitialValues(todo?: Todo, defaults?: TodoDefaults): TodoValues {
  if (todo) return { ...todo, note: todo.note ?? '' };
  return {
    ...EMPTY_SCHEDULE,
    title: '',
    note: '',
    due_date: defaults?.date ?? null,
    goal_id: defaults?.goalId ?? null,
    list_id: defaults?.listId ?? null,
    duration_min: null,
    lead_days: null,
    priority: 'none',
    checklist: [],
    first_round_id: null,
    round_index: null,
    generated_hash: null,
    done: false,
  };
}

/** What saving `row` by `mutation` makes of `current`, which may have changed under the editor. */
function getSavedTodo(current: Todo, row: Todo, mutation: Mutation): Todo {
  if (mutation.kind !== 'update') return row;
  const versions = { base: mutation.base ?? {}, current, incoming: mutation.patch };
  return { ...current, ...rebasePatch('todos', versions, row.updated_at) };
}

/** Switching `done` creates or deletes a successor, just as the row's checkbox does. */
export function useTodoForm(todo?: Todo, defaults?: TodoDefaults) {
  const store = useAppStore();
  const [initialTodo] = useState(todo);
  const getTodoIndex = () => selectTodoIndex(store.getState());

  function buildMutations(row: Todo, mutation: Mutation): Mutation[] {
    if (initialTodo?.done === false && todo?.done_at) {
      return [mutation, ...reviseSuccessor(initialTodo, row, todo.done_at)];
    }
    if (!todo) return [mutation];

    const saved = getSavedTodo(todo, row, mutation);
    const changesDone = mutation.kind === 'update' && 'done' in mutation.patch;
    if (!changesDone) return [mutation, ...regenerateSuccessor(todo, saved, getTodoIndex())];
    if (!row.done) return [mutation, ...reopenTodo(todo, getTodoIndex())];
    const openRow = { ...saved, done: false, done_at: null };
    return [mutation, ...completeTodo(openRow, row.updated_at, getTodoIndex())];
  }

  function getUndoMessage(row: Todo): string | undefined {
    const keepsSuccessor = todo?.done && !row.done && hasTouchedSuccessor(todo, getTodoIndex());
    return keepsSuccessor ? describeReopening([todo], getTodoIndex()) : undefined;
  }

  const initialValues = getInitialValues(todo, defaults);
  return useRecordForm({
    table: 'todos',
    row: todo,
    initialValues,
    buildMutations,
    getUndoMessage,
  });
}
