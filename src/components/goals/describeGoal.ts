import { formatShortDate } from '@/shared/format';
import type { LocalDate } from '@domain/dates/localDate';
import { GOAL_STATUS_LABELS, isCompleted, type CompletedGoal } from '@domain/goals/completedGoals';
import type { Goal } from '@domain/records/types';

/** "Achieved 5 Mar". With `today`, a date in another year includes its year. */
export function describeGoalCompletion(goal: CompletedGoal, today?: LocalDate): string {
  return `${GOAL_STATUS_LABELS[goal.status]} ${formatShortDate(goal.completed_on, today)}`;
}

/** Any completion, then `label`. The completion distinguishes a goal from its "Go again" copy. */
export function describeGoalDetail(
  goal: Goal,
  label: string | undefined,
  today?: LocalDate,
): string {
  const completion = isCompleted(goal) && describeGoalCompletion(goal, today);
  return [completion, label].filter(Boolean).join(' · ');
}
