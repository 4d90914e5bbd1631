import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActiveGoalRow } from '@/components/goals/ActiveGoalRow';
import { CompletedGoalRow } from '@/components/goals/CompletedGoalRow';
import { DeletableRow } from '@/components/info/DeletableRow';
import { RecordList } from '@/components/info/RecordList';
import { selectGoals } from '@/db/selectors/goals';
import { useDeleteGoal } from '@/hooks/goals/useDeleteGoal';
import { useAppSelector } from '@/hooks/store';
import { HighlightedText } from '@/shared/components/HighlightedText';
import { isCompleted } from '@domain/goals/completedGoals';
import type { Goal } from '@domain/records/types';

export function GoalListScreen() {
  const goals = useAppSelector(selectGoals);
  const deleteGoal = useDeleteGoal();

  return (
    <RecordList
      title="Goals"
      items={goals}
      getRow={(goal) => goal}
      getSectionKey={(goal) => (goal.status === 'active' ? 'Under way' : 'Completed')}
      renderItem={(goal, terms) => (
        <DeletableRow id={goal.id} name={goal.title} onDelete={() => deleteGoal(goal)}>
          <GoalRow goal={goal} title={<HighlightedText text={goal.title} terms={terms} />} />
        </DeletableRow>
      )}
      addLabel="Add a goal"
      onAdd={() => router.push('/goals/new')}
      emptyPrompt={{
        art: 'goals',
        title: 'No goals yet',
        message: 'A goal is one concrete step towards a vision, with a deadline.',
        actionLabel: 'Add your first goal',
      }}
    />
  );
}

type GoalRowProps = {
  goal: Goal;
  /** Replaces the plain title, for example to highlight search terms. */
  title?: ReactNode;
};

/** A goal of any status. Pressing it opens the goal's page. */
function GoalRow({ goal, title }: GoalRowProps) {
  return isCompleted(goal) ? (
    <CompletedGoalRow goal={goal} title={title} hasChevron={false} />
  ) : (
    <ActiveGoalRow goal={goal} title={title} />
  );
}
