import { createSelector } from '@reduxjs/toolkit';

import { groupBy } from '@domain/collections';
import { listCompletedGoals } from '@domain/goals/completedGoals';
import type { VisionColor } from '@domain/records/constants';
import type { Id } from '@domain/records/ids';
import type { CalendarEvent, Goal, Vision } from '@domain/records/types';
import { compareStrings } from '@domain/text/text';
import { getVisionColor } from '@domain/visions/visionColor';

import type { RootState } from '../store';
import { selectRow, selectRows } from './rows';

const NO_GOALS: readonly Goal[] = [];

const selectGoalRows = (state: RootState) => selectRows(state, 'goals');

/** Nearest deadline first. */
export const selectActiveGoals = createSelector(selectGoalRows, (goals) =>
  goals
    .filter((goal) => goal.status === 'active')
    .sort(
      (left, right) =>
        compareStrings(left.deadline, right.deadline) || compareStrings(left.title, right.title),
    ),
);

/** Newest completion first. */
export const selectCompletedGoals = createSelector(selectGoalRows, listCompletedGoals);

/** The active goals, followed by the completed goals. */
export const selectGoals = createSelector(
  selectActiveGoals,
  selectCompletedGoals,
  (active, completed): Goal[] => [...active, ...completed],
);

const selectGoalsByVision = createSelector(selectGoals, (goals) =>
  groupBy(goals, (goal) => goal.vision_id),
);

/** In the order of `selectGoals`. */
export function selectVisionGoals(state: RootState, visionId: Id): readonly Goal[] {
  return selectGoalsByVision(state).get(visionId) ?? NO_GOALS;
}

export function selectGoalVision(state: RootState, goalId: Id | null): Vision | undefined {
  return selectRow(state, 'visions', selectRow(state, 'goals', goalId)?.vision_id);
}

/** The color of the goal's vision. */
export function selectGoalColor(state: RootState, goalId: Id | null): VisionColor {
  return getVisionColor(selectGoalVision(state, goalId));
}

/** The event's own color, or else that of its goal, or else the blue of the event dot. */
export function selectEventColor(
  state: RootState,
  { color, goal_id }: Pick<CalendarEvent, 'color' | 'goal_id'>,
): VisionColor {
  if (color !== null) return getVisionColor({ color });
  return selectRow(state, 'goals', goal_id) ? selectGoalColor(state, goal_id) : 'sky';
}
