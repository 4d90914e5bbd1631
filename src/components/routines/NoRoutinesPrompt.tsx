import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';

import { selectRows } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';

/** For a day that lists no routine. */
export function NoRoutinesPrompt() {
  const hasRoutines = useAppSelector((state) => selectRows(state, 'routines').length > 0);
  return hasRoutines ? (
    <EmptyPrompt
      icon={Moon}
      title="A day of rest"
      message="Nothing is due. See all your routines."
      onPress={() => router.push('/routines')}
    />
  ) : (
    <EmptyPrompt
      icon={Repeat}
      title="Add your first routine"
      message="One small step, repeated."
      onPress={() => router.push('/routines/new')}
    />
  );
}
