import { selectDeletionCounts, selectSharedRowCopies } from '@/db/selectors/goalHistory';
import { selectVisionGoals } from '@/db/selectors/goals';
import { selectRows } from '@/db/selectors/rows';
import { describeDeletion } from '@domain/goals/deletion';
import type { Vision } from '@domain/records/types';

import { useAppStore } from '../store';
import { useConfirmedDelete } from '../useConfirmedDelete';

/** The returned function asks for confirmation, and resolves to true if it deleted the vision. */
export function useDeleteVision() {
  const store = useAppStore();
  const deleteVision = useConfirmedDelete('visions', selectSharedRowCopies);

  return (vision: Vision): Promise<boolean> => {
    const state = store.getState();
    const counts = selectDeletionCounts(state, selectVisionGoals(state, vision.id));
    const reviews = selectRows(state, 'vision_reviews').filter(
      (row) => row.vision_id === vision.id,
    );
    return deleteVision(vision, describeDeletion({ ...counts, reviewCount: reviews.length }));
  };
}
