import { commitMutations } from '@/db/commitMutations';
import { pagePulled } from '@/db/replica/actions';
import { findRowCopy } from '@/db/replica/removedRows';
import { selectRow, selectRows } from '@/db/selectors/rows';
import type { AppThunk } from '@/db/store';
import { endPredecessor } from '@domain/goals/continueRoutine';
import type { Routine } from '@domain/records/types';
import type { PullResponse } from '@domain/sync/protocol';

/**
 * The Undo of carrying a routine on resumes the original and removes its continuation. If other work
 * brings the continuation back with `page`, the original ends again.
 */
export function applyPulledPage(page: PullResponse): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    dispatch(pagePulled(page));

    const wasRemoved = ({ id }: Routine) =>
      !selectRow(previousState, 'routines', id) &&
      findRowCopy(previousState, { table: 'routines', id }) !== undefined;
    const routines = selectRows(getState(), 'routines');
    const mutations = routines
      .filter(wasRemoved)
      .flatMap((routine) => endPredecessor(routine, routines));
    dispatch(commitMutations(mutations, { keepStamps: true }));
  };
}
