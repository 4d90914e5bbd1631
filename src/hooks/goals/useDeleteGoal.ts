import { selectDeletionCounts, selectSharedRowCopies } from '@/db/selectors/goalHistory';
import { describeDeletion } from '@domain/goals/deletion';
import type { Goal } from '@domain/records/types';

import { useAppStore } from '../store';
import { useConfirmedDelete } from '../useConfirmedDelete';

/** The returned function asks for confirmation, and resolves to true if it deleted the goal. */
export function useDeleteGoal() {
  const store = useAppStore();
  const deleteGoal = useConfirmedDelete('goals', selectSharedRowCopies);

  return (goal: Goal): Promise<boolean> => {
    const counts = selectDeletionCounts(store.getState(), [goal]);
    return deleteGoal(goal, describeDeletion({ ...counts, goalCount: 0 }));
  };
}
