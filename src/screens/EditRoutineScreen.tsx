import { useLocalSearchParams } from 'expo-router';

import { RoutineEditor } from '@/components/routines/RoutineEditor';
import { selectRoutineLog } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useRetainedRow } from '@/hooks/useRetainedRow';
import { NotFound } from '@/shared/components/NotFound';

export function EditRoutineScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const row = useRetainedRow('routines', id);
  const routine = useAppSelector((state) => selectRoutineLog(state, id)?.routine) ?? row;
  return routine ? <RoutineEditor key={id} routine={routine} /> : <NotFound subject="routine" />;
}
