import { selectBucketRows } from '@/db/selectors/rows';
import { useAppStore } from '@/hooks/store';
import type { Routine } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

import { useConfirmedDelete } from '../useConfirmedDelete';

/** The returned function asks first if the routine has checks, and resolves to false on cancel. */
export function useDeleteRoutine() {
  const store = useAppStore();
  const deleteRoutine = useConfirmedDelete('routines');

  return (routine: Routine): Promise<boolean> => {
    const checkCount = selectBucketRows(store.getState(), 'routine_checks', routine.id).length;
    const message = `This also deletes ${formatCount(checkCount, 'check-off')}. An ended routine keeps its history.`;
    return deleteRoutine(routine, checkCount > 0 ? message : null);
  };
}
