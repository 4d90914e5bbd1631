import { toInstant, type Instant } from '@domain/dates/instant';
import type { CommitOptions, Mutation } from '@domain/records/mutations';
import { getNextStamp } from '@domain/sync/stamps';

import { changesCommitted } from './replica/actions';
import { invertChanges, resolveMutations } from './resolveMutations';
import type { AppThunk } from './store';

type StoreCommitOptions = CommitOptions & {
  /** For one commit of many: the state changes at once, and subscribers run once a frame. */
  defersNotification?: boolean;
};

const EPOCH_STAMP = toInstant(0);

/** `resolveMutations` raises the result to just after the row's own stamp. */
function getKeptStamp(mutation: Mutation, maxStamp: Instant): Instant {
  if (mutation.kind !== 'put') return EPOCH_STAMP;
  return mutation.row.updated_at < maxStamp ? mutation.row.updated_at : maxStamp;
}

/** The only write path. Applies `mutations` atomically and returns the mutations that undo them. */
export function commitMutations(
  mutations: readonly Mutation[],
  { keepStamps, importId, defersNotification = false }: StoreCommitOptions = {},
): AppThunk<Mutation[]> {
  return (dispatch, getState, clock) => {
    const { records, sync } = getState();
    const stamp = getNextStamp(toInstant(clock.getEpochMs() + sync.clockOffsetMs), sync.lastStamp);
    const changes = resolveMutations(records, mutations, (mutation) =>
      keepStamps ? getKeptStamp(mutation, stamp) : stamp,
    ).map((change) => ({ ...change, importId }));
    if (changes.length > 0) dispatch(changesCommitted(changes, defersNotification));
    return invertChanges(changes);
  };
}
