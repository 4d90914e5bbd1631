import { createSelector } from '@reduxjs/toolkit';

import type { LocalDate } from '@domain/dates/localDate';
import { getVisionTrailShare } from '@domain/goals/pace';
import type { Id } from '@domain/records/ids';
import { compareStrings } from '@domain/text/text';
import { isVisionArchived } from '@domain/visions/archive';

import type { RootState } from '../store';
import { selectActiveGoals, selectVisionGoals } from './goals';
import { selectGoalProgress } from './progress';
import { selectRows } from './rows';

/** In order of creation, with the archived visions last. `archived` follows `isVisionArchived`. */
export const selectVisions = createSelector(
  (state: RootState) => selectRows(state, 'visions'),
  selectActiveGoals,
  (visions, goals) =>
    visions
      .map((vision) =>
        vision.archived && !isVisionArchived(vision, goals)
          ? { ...vision, archived: false }
          : vision,
      )
      .sort(
        (left, right) =>
          Number(left.archived) - Number(right.archived) ||
          compareStrings(left.created_at, right.created_at) ||
          compareStrings(left.title, right.title),
      ),
);

/** The visions on Today and Plan. */
export const selectActiveVisions = createSelector(selectVisions, (visions) =>
  visions.filter((vision) => !vision.archived),
);

export function selectVisionTrailShare(state: RootState, visionId: Id, today: LocalDate): number {
  return getVisionTrailShare(
    selectVisionGoals(state, visionId),
    (goal) => selectGoalProgress(state, goal.id, today).percent,
    today,
  );
}
