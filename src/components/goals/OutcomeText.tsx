import { useToday } from '@/shared/clock';
import { Text } from '@/shared/components/Text';
import { countDaysEarly, describeTiming, type CompletedGoal } from '@domain/goals/completedGoals';

import { describeGoalCompletion } from './describeGoal';

type OutcomeTextProps = {
  goal: CompletedGoal;
  /** For text under a heading that names the year. */
  isYearHidden?: boolean;
};

/** "Achieved 3 Jan · 12 days early". A late finish is not pointed out here. */
export function OutcomeText({ goal, isYearHidden = false }: OutcomeTextProps) {
  const today = useToday();
  return (
    <Text variant="detail" tone="secondary">
      {describeGoalCompletion(goal, isYearHidden ? undefined : today)}
      {goal.status === 'achieved' && countDaysEarly(goal) >= 0 && (
        <Text variant="detail" tone="success">
          {` · ${describeTiming(goal).replaceAll(' ', '\u00A0')}`}
        </Text>
      )}
    </Text>
  );
}
