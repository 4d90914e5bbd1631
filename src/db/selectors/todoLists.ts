import { createSelector } from '@reduxjs/toolkit';

import { compareStrings } from '@domain/text/text';

import type { RootState } from '../store';
import { selectRows } from './rows';

/** In manual order. */
export const selectTodoLists = createSelector(
  (state: RootState) => selectRows(state, 'todo_lists'),
  (lists) =>
    [...lists].sort(
      (left, right) =>
        compareStrings(left.sort_key ?? '', right.sort_key ?? '') ||
        compareStrings(left.id, right.id),
    ),
);
