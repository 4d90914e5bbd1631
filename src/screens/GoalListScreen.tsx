import { router } from 'expo-router';

import { GoalRow } from '@/components/goals/GoalRow';
import { DeletableRow } from '@/components/info/DeletableRow';
import { RecordList } from '@/components/info/RecordList';
import { selectGoals } from '@/db/selectors/goals';
import { useDeleteGoal } from '@/hooks/goals/useDeleteGoal';
import { useAppSelector } from '@/hooks/store';
import { HighlightedText } from '@/shared/components/HighlightedText';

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
