import type { ReactNode } from 'react';

import { isCompleted } from '@domain/goals/completedGoals';
import type { Goal } from '@domain/records/types';

import { ActiveGoalRow } from './ActiveGoalRow';
import { CompletedGoalRow } from './CompletedGoalRow';

type GoalRowProps = {
  goal: Goal;
  /** Replaces the plain title, for example to highlight search terms. */
  title?: ReactNode;
};

/** A goal of any status. Pressing it opens the goal's page. */
export function GoalRow({ goal, title }: GoalRowProps) {
  return isCompleted(goal) ? (
    <CompletedGoalRow goal={goal} title={title} hasChevron={false} />
  ) : (
    <ActiveGoalRow goal={goal} title={title} />
  );
}
