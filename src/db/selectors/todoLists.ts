import { createSelector } from '@reduxjs/toolkit';

import { compareManualOrder } from '@domain/todos/manualOrder';

import type { RootState } from '../store';
import { selectRows } from './rows';

/** In manual order. */
export const selectTodoLists = createSelector(
  (state: RootState) => selectRows(state, 'todo_lists'),
  (lists) => [...lists].sort(compareManualOrder),
);
