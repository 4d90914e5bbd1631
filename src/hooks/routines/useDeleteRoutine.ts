import { selectBucketRows } from '@/db/selectors/rows';
import { useAppStore } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { deleteRow } from '@domain/records/mutations';
import type { Routine } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

/** The returned function asks first if the routine has checks, and resolves to false on cancel. */
export function useDeleteRoutine() {
  const store = useAppStore();
  const commit = useCommit();
  const { confirm } = useDialog();

  return async (routine: Routine): Promise<boolean> => {
    const checkCount = selectBucketRows(store.getState(), 'routine_checks', routine.id).length;
    const isConfirmed =
      checkCount === 0 ||
      (await confirm({
        title: `Delete “${routine.title}”?`,
        message: `This also deletes ${formatCount(checkCount, 'check-off')}. An ended routine keeps its history.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed)
      commit([deleteRow('routines', routine.id)], { undoMessage: 'Routine deleted' });
    return isConfirmed;
  };
}
