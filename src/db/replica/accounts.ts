import { SINGLE_BUCKET } from '@domain/records/registry';
import type { User } from '@domain/records/types';

import { EMPTY_RECORDS } from '../buckets';
import { EMPTY_REPLICA, updateSync, type Replica } from './Replica';

/** Resumes the replica if `user` owns it. Otherwise starts a new one, and keeps the old queue inactive. */
export function startSession(replica: Replica, user: User, isNewAccount: boolean): Replica {
  const { account: previousAccount, queue: previousQueue } = replica.sync;
  const account = { userId: user.id, email: user.email, hasSession: true };
  if (previousAccount?.userId === user.id) return updateSync(replica, { account });

  const { [user.id]: queue = [], ...otherQueues } = replica.sync.inactiveQueues;
  const inactiveQueues =
    previousAccount && previousQueue.length > 0
      ? { ...otherQueues, [previousAccount.userId]: previousQueue }
      : otherQueues;
  return {
    records: { ...EMPTY_RECORDS, users: { [SINGLE_BUCKET]: { [user.id]: user } } },
    sync: {
      ...EMPTY_REPLICA.sync,
      account,
      missingRowsCause: isNewAccount ? null : 'firstSync',
      queue,
      inactiveQueues,
    },
  };
}

export function expireSession(replica: Replica): Replica {
  const { account } = replica.sync;
  return updateSync(replica, { account: account && { ...account, hasSession: false } });
}

export function clearAccount({ sync }: Replica): Replica {
  return updateSync(EMPTY_REPLICA, { inactiveQueues: sync.inactiveQueues });
}
