import { selectDeletionCounts } from '@/db/selectors/goalHistory';
import { selectVisionGoals } from '@/db/selectors/goals';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { describeDeletion } from '@domain/goals/deletion';
import { deleteRow } from '@domain/records/mutations';
import type { Vision } from '@domain/records/types';

import { useAppStore } from '../store';
import { useCommit } from '../useCommit';

/** The returned function asks for confirmation, and resolves to true if it deleted the vision. */
export function useDeleteVision() {
  const store = useAppStore();
  const commit = useCommit();
  const { confirm } = useDialog();

  return async (vision: Vision): Promise<boolean> => {
    const state = store.getState();
    const isConfirmed = await confirm({
      title: `Delete “${vision.title}”?`,
      message: describeDeletion(selectDeletionCounts(state, selectVisionGoals(state, vision.id))),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) commit([deleteRow('visions', vision.id)], { undoMessage: 'Vision deleted' });
    return isConfirmed;
  };
}
