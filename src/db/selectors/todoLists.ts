import { createSelector } from '@reduxjs/toolkit';

import type { Id } from '@domain/records/ids';
import { compareManualOrder } from '@domain/todos/manualOrder';
import { findListById, joinNamesakes, type NamedList } from '@domain/todos/namedLists';

import type { RootState } from '../store';
import { selectRows } from './rows';

/** In manual order. */
export const selectTodoLists = createSelector(
  (state: RootState) => selectRows(state, 'todo_lists'),
  (rows) => joinNamesakes(rows).sort(compareManualOrder),
);

export function selectTodoList(state: RootState, id?: Id | null): NamedList | undefined {
  return findListById(selectTodoLists(state), id);
}
