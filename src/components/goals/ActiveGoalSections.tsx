import Moon from '@lucide/icons/icons/moon';
import { StyleSheet, View } from 'react-native';

import { useAmountProgress } from '@/hooks/goals/useGoalProgress';
import { Button } from '@/shared/components/Button';
import { TextButton } from '@/shared/components/TextButton';
import { spacing } from '@/theme/tokens';
import type { Goal } from '@domain/records/types';

import { RecentEntries } from './amounts/RecentEntries';
import type { GoalAction } from './GoalActionSheet';
import { GoalPace } from './GoalPace';
import { GoalEvents } from '../events/GoalEvents';
import { GoalRoutines } from '../routines/GoalRoutines';
import { GoalTodos } from '../todos/GoalTodos';

type ActiveGoalSectionsProps = { goal: Goal; onAction: (action: GoalAction) => void };

export function ActiveGoalSections({ goal, onAction }: ActiveGoalSectionsProps) {
  const amountProgress = useAmountProgress(goal);
  // `AmountCard` has the button once the target is reached.
  const isTargetReached = amountProgress?.remainingAmount === 0;

  return (
    <>
      {amountProgress && <RecentEntries goal={goal} history={amountProgress.history} />}
      <GoalPace goal={goal} />
      <GoalRoutines goalId={goal.id} />
      <GoalTodos goalId={goal.id} />
      <GoalEvents goal={goal} />
      <View style={styles.actions}>
        {!isTargetReached && (
          <Button label="Mark as achieved" onPress={() => onAction({ kind: 'achieve', goal })} />
        )}
        <TextButton
          label="Abandon goal"
          icon={Moon}
          tone="secondary"
          onPress={() => onAction({ kind: 'abandon', goal })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginTop: spacing.lg } });
