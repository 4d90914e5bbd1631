import { toInstant } from '@domain/dates/instant';
import type { Mutation } from '@domain/records/mutations';

import { changesCommitted } from './recordsReducer';
import { invertChanges, resolveMutations } from './resolveMutations';
import type { AppThunk } from './store';

/** The only write path. Applies `mutations` atomically and returns the mutations that undo them. */
export function commitMutations(mutations: readonly Mutation[]): AppThunk<Mutation[]> {
  return (dispatch, getState) => {
    const changes = resolveMutations(getState().records, mutations, toInstant(Date.now()));
    if (changes.length > 0) dispatch(changesCommitted(changes));
    return invertChanges(changes);
  };
}
