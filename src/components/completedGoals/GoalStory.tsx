import Trash from '@lucide/icons/icons/trash';
import { StyleSheet } from 'react-native';

import { useDeleteGoal } from '@/hooks/goals/useDeleteGoal';
import { useFinalFigures } from '@/hooks/goals/useFinalFigures';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import { TextButton } from '@/shared/components/TextButton';
import { spacing } from '@/theme/tokens';
import type { CompletedGoal } from '@domain/goals/completedGoals';

import { DateComparison } from './DateComparison';
import { GoalTimeline } from './GoalTimeline';
import { StoryActions } from './StoryActions';
import { StoryDiary } from './StoryDiary';
import { StoryTodos } from './StoryTodos';
import { GoalEvents } from '../events/GoalEvents';
import { AmountCard } from '../goals/amounts/AmountCard';
import type { GoalAction } from '../goals/GoalActionSheet';
import { GoalFigures } from '../goals/GoalFigures';
import { GoalPace } from '../goals/GoalPace';
import { GoalRoutines } from '../routines/GoalRoutines';

type GoalStoryProps = { goal: CompletedGoal; onAction: (action: GoalAction) => void };

export function GoalStory({ goal, onAction }: GoalStoryProps) {
  const deleteGoal = useDeleteGoal();
  const figures = useFinalFigures(goal);

  return (
    <>
      <Card>
        <GoalFigures figures={figures} />
      </Card>
      <StoryActions goal={goal} onAction={onAction} />
      <GoalTimeline goal={goal} onEditNote={() => onAction({ kind: 'editNote', goal })} />
      {goal.target_amount !== null && (
        <Section title="Your number">
          <AmountCard goal={goal} onAction={onAction} />
        </Section>
      )}
      <DateComparison goal={goal} />
      <GoalPace goal={goal} />
      <GoalRoutines goalId={goal.id} />
      <StoryTodos goal={goal} />
      <GoalEvents goal={goal} />
      <StoryDiary goal={goal} />
      <TextButton
        label="Delete goal"
        icon={Trash}
        tone="danger"
        onPress={() => deleteGoal(goal)}
        style={styles.deleteButton}
      />
    </>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginTop: spacing.lg } });
