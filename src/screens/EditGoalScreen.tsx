import { useLocalSearchParams } from 'expo-router';

import { GoalEditor } from '@/components/goals/GoalEditor';
import { useRetainedRow } from '@/hooks/useRetainedRow';
import { NotFound } from '@/shared/components/NotFound';

export function EditGoalScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goal = useRetainedRow('goals', id);
  if (!goal) return <NotFound subject="goal" />;
  return <GoalEditor key={goal.id} goal={goal} initialVisionId={goal.vision_id} />;
}
