import { selectRoutineHistoryCounts, selectSharedRowCopies } from '@/db/selectors/goalHistory';
import { useAppStore } from '@/hooks/store';
import { describeDeletion } from '@domain/goals/deletion';
import type { Routine } from '@domain/records/types';

import { useConfirmedDelete } from '../useConfirmedDelete';

/** The returned function asks first if the routine has history, and resolves to false on cancel. */
export function useDeleteRoutine() {
  const store = useAppStore();
  const deleteRoutine = useConfirmedDelete('routines', selectSharedRowCopies);

  return (routine: Routine): Promise<boolean> => {
    const counts = selectRoutineHistoryCounts(store.getState(), [routine]);
    if (Object.values(counts).every((count) => count === 0)) return deleteRoutine(routine, null);
    const summary = describeDeletion({
      ...counts,
      goalCount: 0,
      entryCount: 0,
      routineCount: 0,
      todoCount: 0,
    });
    return deleteRoutine(routine, `${summary} An ended routine keeps its history.`);
  };
}
