import { useLocalSearchParams } from 'expo-router';

import { RoutineEditor } from '@/components/routines/RoutineEditor';
import { useRetainedRow } from '@/hooks/useRetainedRow';
import { NotFound } from '@/shared/components/NotFound';

export function EditRoutineScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const routine = useRetainedRow('routines', id);
  return routine ? <RoutineEditor key={id} routine={routine} /> : <NotFound subject="routine" />;
}
