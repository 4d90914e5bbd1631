import { useLocalSearchParams } from 'expo-router';

import { GoalEditor } from '@/components/goals/GoalEditor';
import { selectActiveVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';

export function NewGoalScreen() {
  const { visionId } = useLocalSearchParams<{ visionId?: string }>();
  const visions = useAppSelector(selectActiveVisions);
  const vision = visions.find(({ id }) => id === visionId) ?? visions.at(-1);
  return <GoalEditor initialVisionId={vision?.id ?? null} />;
}
