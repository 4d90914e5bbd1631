import { dequal } from 'dequal/lite';

import { upgradeRow } from '@domain/migrations/upgradeRow';
import type { Id } from '@domain/records/ids';
import { SINGLE_BUCKET } from '@domain/records/registry';
import type { AccountDetails } from '@domain/sync/protocol';

import { EMPTY_RECORDS } from '../buckets';
import type { AccountPatch, NewSession } from './actions';
import { prependOps } from './opQueue';
import { EMPTY_REPLICA, updateSync, type Account, type Replica, type SyncState } from './Replica';

/** The part of the state that outlasts the account: unsent work, each for its own user. */
type InactiveData = Pick<SyncState, 'inactiveAccounts' | 'inactiveQueues' | 'editorDrafts'>;

export function toAccountFields(details: AccountDetails) {
  return {
    email: details.email,
    isEmailConfirmed: details.email_confirmed,
    signUpReceipt: details.sign_up_receipt,
  };
}

/** Resumes the replica if `user` owns it. Otherwise starts a new one, and keeps unsent work inactive. */
export function startSession(
  replica: Replica,
  { user, details, isNewAccount }: NewSession,
): Replica {
  const account: Account = {
    userId: user.id,
    email: user.email,
    hasSession: true,
    ...(details && toAccountFields(details)),
  };
  if (replica.sync.account?.userId === user.id) return updateSync(replica, { account });

  const inactiveData = deactivateAccount(replica.sync);
  return {
    // An outdated server still signs users in, with a row that lacks the newer fields.
    records: {
      ...EMPTY_RECORDS,
      users: { [SINGLE_BUCKET]: { [user.id]: upgradeRow('users', user) } },
    },
    sync: {
      ...EMPTY_REPLICA.sync,
      ...omitUserData(inactiveData, user.id),
      account,
      missingRowsCause: isNewAccount ? null : 'firstSync',
      queue: inactiveData.inactiveQueues[user.id] ?? [],
      editorDrafts: inactiveData.editorDrafts,
    },
  };
}

/** Ignores a patch for another user, and keeps the state's identity if nothing changes. */
export function updateAccount(replica: Replica, patch: AccountPatch): Replica {
  const { account } = replica.sync;
  if (account?.userId !== patch.userId) return replica;
  const updatedAccount = { ...account, ...patch };
  return dequal(updatedAccount, account)
    ? replica
    : updateSync(replica, { account: updatedAccount });
}

export function expireSession(replica: Replica): Replica {
  const { account } = replica.sync;
  return account ? updateSync(replica, { account: { ...account, hasSession: false } }) : replica;
}

export function clearAccount({ sync }: Replica): Replica {
  return updateSync(EMPTY_REPLICA, omitUserData(sync, sync.account?.userId ?? ''));
}

/** Removes all data of `userId`, whose account may be the replica's or an inactive one. */
export function removeDeletedAccount(replica: Replica, userId: Id): Replica {
  return replica.sync.account?.userId === userId
    ? updateSync(clearAccount(replica), { wasAccountDeleted: true })
    : updateSync(replica, omitUserData(replica.sync, userId));
}

function deactivateAccount(sync: SyncState): InactiveData {
  const { account, editorDrafts } = sync;
  // Rejected ops are sent again, so their text is either saved or shown again.
  const queue = prependOps(
    sync.queue,
    sync.rejectedOps.map(({ op }) => op),
  );
  const hasDraft = editorDrafts.some((draft) => draft.userId === account?.userId);
  if (!account || (queue.length === 0 && !hasDraft)) return sync;

  const { userId, signUpReceipt } = account;
  return {
    inactiveAccounts: [...sync.inactiveAccounts, { userId, signUpReceipt }],
    inactiveQueues: { ...sync.inactiveQueues, [userId]: queue },
    editorDrafts,
  };
}

function omitUserData(data: InactiveData, userId: Id): InactiveData {
  const { [userId]: omittedQueue, ...inactiveQueues } = data.inactiveQueues;
  return {
    inactiveAccounts: data.inactiveAccounts.filter((account) => account.userId !== userId),
    inactiveQueues,
    editorDrafts: data.editorDrafts.filter((draft) => draft.userId !== userId),
  };
}
