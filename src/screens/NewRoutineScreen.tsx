import { router, useLocalSearchParams } from 'expo-router';

import { RoutineEditor } from '@/components/routines/RoutineEditor';
import { selectActiveGoals } from '@/db/selectors/goals';
import { selectActiveVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';

export function NewRoutineScreen() {
  const { goalId } = useLocalSearchParams<{ goalId?: string }>();
  const goals = useAppSelector(selectActiveGoals);
  const hasVision = useAppSelector((state) => selectActiveVisions(state).length > 0);

  if (goals.length > 0) {
    const defaultGoal = goals.length === 1 ? goals[0] : goals.find(({ id }) => id === goalId);
    return <RoutineEditor defaultGoal={defaultGoal} />;
  }

  return (
    <Screen title="New routine" header={<TitleBar title="New routine" />}>
      <EmptyState
        picture={<EmptyArt kind="goals" />}
        title="Every routine serves a goal"
        message="Say where you are heading first. It takes about a minute."
        action={
          hasVision
            ? { label: 'Add a goal', onPress: () => router.push('/goals/new') }
            : { label: 'Start with a vision', onPress: () => router.replace('/start') }
        }
      />
    </Screen>
  );
}
