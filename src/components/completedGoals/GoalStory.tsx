import Trash from '@lucide/icons/icons/trash';
import { StyleSheet } from 'react-native';

import { useDeleteGoal } from '@/hooks/goals/useDeleteGoal';
import { TextButton } from '@/shared/components/TextButton';
import { goBack } from '@/shared/navigation';
import { spacing } from '@/theme/tokens';
import type { CompletedGoal } from '@domain/goals/completedGoals';

import { DateComparison } from './DateComparison';
import { StoryActions } from './StoryActions';
import { StoryDiary } from './StoryDiary';
import { StoryNote } from './StoryNote';
import { StoryTodos } from './StoryTodos';
import type { GoalAction } from '../goals/GoalActionSheet';
import { GoalPace } from '../goals/GoalPace';
import { GoalRoutines } from '../routines/GoalRoutines';

type GoalStoryProps = { goal: CompletedGoal; onAction: (action: GoalAction) => void };

export function GoalStory({ goal, onAction }: GoalStoryProps) {
  const deleteGoal = useDeleteGoal();

  async function handleDelete() {
    if (await deleteGoal(goal)) goBack('/completed-goals');
  }

  return (
    <>
      <StoryActions goal={goal} onAction={onAction} />
      <StoryNote goal={goal} onEdit={() => onAction({ kind: 'editNote', goal })} />
      <DateComparison goal={goal} />
      <GoalPace goal={goal} />
      <GoalRoutines goalId={goal.id} />
      <StoryTodos goalId={goal.id} />
      <StoryDiary goal={goal} />
      <TextButton
        label="Delete goal"
        icon={Trash}
        tone="danger"
        onPress={handleDelete}
        style={styles.deleteButton}
      />
    </>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginTop: spacing.lg } });
