import Moon from '@lucide/icons/icons/moon';
import Repeat from '@lucide/icons/icons/repeat';
import Target from '@lucide/icons/icons/target';
import { router } from 'expo-router';

import { selectActiveGoals } from '@/db/selectors/goals';
import { selectRows } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';

/** For a day that lists no routine. */
export function NoRoutinesPrompt() {
  const hasRoutines = useAppSelector((state) => selectRows(state, 'routines').length > 0);
  const hasActiveGoals = useAppSelector((state) => selectActiveGoals(state).length > 0);

  if (!hasRoutines) {
    return (
      <EmptyPrompt
        icon={Repeat}
        title="Add your first routine"
        message="One small step, repeated."
        onPress={() => router.push('/routines/new')}
      />
    );
  }
  if (!hasActiveGoals) {
    return (
      <EmptyPrompt
        icon={Target}
        title="Set your next goal"
        message="Your routines ended with their goals."
        onPress={() => router.push('/goals/new')}
      />
    );
  }
  return (
    <EmptyPrompt
      icon={Moon}
      title="A day of rest"
      message="Nothing is due. See all your routines."
      onPress={() => router.push('/routines')}
    />
  );
}
