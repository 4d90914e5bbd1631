import { bucketLost, resendRequired } from '../replica/actions';
import { settingsChanged } from '../settingsSlice';
import type { AppThunk } from '../store';
import type { LoadResult } from './BucketStore';
import {
  getDeletesCopyName,
  INACTIVE_QUEUES_NAME,
  joinState,
  LIST_PREFIXES,
  RECORDS_PREFIX,
  SYNC_NAME,
  type StoredState,
} from './storedState';

/** Joins the loaded buckets. A corrupt queue bucket gets its deletes back from their copy. */
export function joinLoadedState({ buckets, corruptNames }: LoadResult): StoredState {
  if (corruptNames.includes(SYNC_NAME)) {
    throw new Error(`Bucket ${SYNC_NAME} is corrupt, so the owner of the rows is unknown`);
  }
  const repairedBuckets = new Map(buckets);
  for (const name of corruptNames.filter((name) => name.startsWith(LIST_PREFIXES.queue))) {
    repairedBuckets.set(name, buckets.get(getDeletesCopyName(name)) ?? []);
  }
  return joinState(repairedBuckets);
}

/** The server and the queue together restore lost rows, and the rows restore lost upserts. */
export function recoverCorruptData({ corruptNames, isLogCorrupt }: LoadResult): AppThunk {
  const hasLost = (prefix: string) =>
    isLogCorrupt || corruptNames.some((name) => name.startsWith(prefix));
  return (dispatch) => {
    if (hasLost(RECORDS_PREFIX)) dispatch(bucketLost());
    if (hasLost(LIST_PREFIXES.queue)) dispatch(resendRequired());
    if (hasLost(LIST_PREFIXES.queue) || hasLost(INACTIVE_QUEUES_NAME)) {
      dispatch(settingsChanged({ hasCorruptionNotice: true }));
    }
  };
}
