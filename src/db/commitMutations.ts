import { toInstant } from '@domain/dates/instant';
import type { Mutation } from '@domain/records/mutations';
import { getNextStamp } from '@domain/sync/stamps';

import { changesCommitted } from './replica/actions';
import { invertChanges, resolveMutations } from './resolveMutations';
import type { AppThunk } from './store';

type CommitOptions = {
  /** For restoring a backup: a put keeps its row's `updated_at`, so that newer edits still win. */
  keepStamps?: boolean;
};

/** The only write path. Applies `mutations` atomically and returns the mutations that undo them. */
export function commitMutations(
  mutations: readonly Mutation[],
  { keepStamps = false }: CommitOptions = {},
): AppThunk<Mutation[]> {
  return (dispatch, getState, clock) => {
    const { records, sync } = getState();
    const stamp = getNextStamp(toInstant(clock.getEpochMs() + sync.clockOffsetMs), sync.lastStamp);
    const changes = resolveMutations(records, mutations, (mutation) =>
      keepStamps && mutation.kind === 'put' && mutation.row.updated_at < stamp
        ? mutation.row.updated_at
        : stamp,
    );
    if (changes.length > 0) dispatch(changesCommitted(changes));
    return invertChanges(changes);
  };
}
