import { useToday } from '@/shared/clock';
import { Text } from '@/shared/components/Text';
import { formatShortDate } from '@/shared/format';
import {
  countDaysEarly,
  describeTiming,
  GOAL_STATUS_LABELS,
  type CompletedGoal,
} from '@domain/goals/completedGoals';

type OutcomeTextProps = { goal: CompletedGoal };

/** "Achieved 3 Jan · 12 days early". A late finish is not pointed out here. */
export function OutcomeText({ goal }: OutcomeTextProps) {
  const today = useToday();
  return (
    <Text variant="detail" tone="secondary">
      {GOAL_STATUS_LABELS[goal.status]} {formatShortDate(goal.completed_on, today)}
      {goal.status === 'achieved' && countDaysEarly(goal) >= 0 && (
        <Text variant="detail" tone="success">
          {` · ${describeTiming(goal)}`}
        </Text>
      )}
    </Text>
  );
}
