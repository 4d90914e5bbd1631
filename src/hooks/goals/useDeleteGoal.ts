import { selectDeletionCounts } from '@/db/selectors/goalHistory';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { describeDeletion } from '@domain/goals/deletion';
import { deleteRow } from '@domain/records/mutations';
import type { Goal } from '@domain/records/types';

import { useAppStore } from '../store';
import { useCommit } from '../useCommit';

/** The returned function asks for confirmation, and resolves to true if it deleted the goal. */
export function useDeleteGoal() {
  const store = useAppStore();
  const commit = useCommit();
  const { confirm } = useDialog();

  return async (goal: Goal): Promise<boolean> => {
    const isConfirmed = await confirm({
      title: `Delete “${goal.title}”?`,
      message: describeDeletion({
        ...selectDeletionCounts(store.getState(), [goal]),
        goalCount: 0,
      }),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) commit([deleteRow('goals', goal.id)], { undoMessage: 'Goal deleted' });
    return isConfirmed;
  };
}
