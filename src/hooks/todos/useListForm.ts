import { useState } from 'react';

import { selectUserId } from '@/db/selectors/account';
import { selectTodoLists } from '@/db/selectors/todoLists';
import type { Mutation } from '@domain/records/mutations';
import type { TodoListRow } from '@domain/records/types';
import {
  createList,
  findListByName,
  renameNamesakes,
  type NamedList,
} from '@domain/todos/namedLists';
import { suggestVisionColor } from '@domain/visions/visionColor';

import { useAppSelector, useAppStore } from '../store';
import { useRecordForm } from '../useRecordForm';

/** Refuses the name of another list, because `#name` in quick add must identify one list. */
export function useListForm(list: NamedList | undefined) {
  const store = useAppStore();
  const lists = useAppSelector(selectTodoLists);
  const [duplicateTitle, setDuplicateTitle] = useState<string | null>(null);

  function buildMutations(row: TodoListRow, mutation: Mutation): Mutation[] | null {
    const otherLists = lists.filter(({ id }) => id !== row.id);
    if (row.title !== list?.title && findListByName(otherLists, row.title)) {
      setDuplicateTitle(row.title);
      return null;
    }
    if (list) return [mutation, ...renameNamesakes(list, row.title)];

    const context = { lists, userId: selectUserId(store.getState()), now: row.updated_at };
    return createList(row, context).mutations;
  }

  const form = useRecordForm({
    table: 'todo_lists',
    row: list,
    initialValues: { title: list?.title ?? '', color: list?.color ?? suggestVisionColor(lists) },
    buildMutations,
  });

  /** Resolves to the stored list, or to undefined if the form was not saved. */
  async function saveList(): Promise<TodoListRow | undefined> {
    const row = await form.submit();
    return row ? findListByName(selectTodoLists(store.getState()), row.title) : undefined;
  }

  const isDuplicate = form.values.title.trim() === duplicateTitle;
  return {
    ...form,
    saveList,
    titleError: isDuplicate ? 'You already have a list with this name.' : form.errors.title,
  };
}
