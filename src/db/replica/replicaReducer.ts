import type { Action } from '@reduxjs/toolkit';

import { INITIAL_CURSOR } from '@domain/sync/protocol';

import {
  clearAccount,
  expireSession,
  removeDeletedAccount,
  startSession,
  updateAccount,
} from './accounts';
import {
  accountDeleted,
  accountUpdated,
  bucketLost,
  bucketsLoaded,
  changesCommitted,
  clockOffsetMeasured,
  editorDraftRemoved,
  editorDraftSaved,
  otherTabSaved,
  pagePulled,
  pushCompleted,
  pushStarted,
  rejectedOpsDismissed,
  resendRequired,
  sessionExpired,
  signedIn,
  signedOut,
  unsavedOpsRecovered,
} from './actions';
import { commitChanges } from './localChanges';
import { updateSync, type Replica } from './Replica';
import { applyPage, applyPushResponse, enqueueAllRows } from './serverChanges';
import { addLoadedBuckets, applyQueueDiff, rebaseReplica } from './storedChanges';

/** A plain reducer: Immer would traverse and freeze every loaded row. */
export function replicaReducer(replica: Replica, action: Action): Replica {
  if (changesCommitted.match(action)) {
    return commitChanges(replica, action.payload, action.meta.opIdPrefix);
  }

  if (signedIn.match(action)) return startSession(replica, action.payload);
  if (sessionExpired.match(action)) return expireSession(replica);
  if (signedOut.match(action)) return clearAccount(replica);
  if (accountUpdated.match(action)) return updateAccount(replica, action.payload);
  if (accountDeleted.match(action)) return removeDeletedAccount(replica, action.payload);

  if (editorDraftSaved.match(action)) {
    const otherDrafts = replica.sync.editorDrafts.filter(({ id }) => id !== action.payload.id);
    return updateSync(replica, { editorDrafts: [...otherDrafts, action.payload] });
  }
  if (editorDraftRemoved.match(action)) {
    const editorDrafts = replica.sync.editorDrafts.filter(({ id }) => id !== action.payload);
    return updateSync(replica, { editorDrafts });
  }

  if (clockOffsetMeasured.match(action)) {
    return updateSync(replica, { clockOffsetMs: action.payload });
  }
  if (pushStarted.match(action)) return updateSync(replica, { unsentOpId: null });
  if (pushCompleted.match(action)) {
    return applyPushResponse(replica, action.payload.request, action.payload.response);
  }
  if (pagePulled.match(action)) return applyPage(replica, action.payload, action.meta.opIdPrefix);
  if (resendRequired.match(action)) return enqueueAllRows(replica, action.meta.opIdPrefix);
  if (rejectedOpsDismissed.match(action)) {
    const rejectedOps = replica.sync.rejectedOps.filter(
      ({ op }) => !action.payload.includes(op.id),
    );
    return updateSync(replica, { rejectedOps });
  }

  if (bucketsLoaded.match(action)) return addLoadedBuckets(replica, action.payload);
  if (bucketLost.match(action)) {
    return updateSync(replica, { cursor: INITIAL_CURSOR, missingRowsCause: 'lostBucket' });
  }
  if (unsavedOpsRecovered.match(action)) return applyQueueDiff(replica, action.payload);
  if (otherTabSaved.match(action)) {
    return rebaseReplica(replica, action.payload.base, action.payload.theirs);
  }
  return replica;
}
