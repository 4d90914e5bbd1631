import { createAction, nanoid, SHOULD_AUTOBATCH } from '@reduxjs/toolkit';

import type { User } from '@domain/records/types';
import type {
  AccountDetails,
  PullResponse,
  PushRequest,
  PushResponse,
} from '@domain/sync/protocol';

import type { RowChange } from '../resolveMutations';
import type { Account, EditorDraft, Replica } from './Replica';
import type { LoadedBuckets, QueueDiff } from './storedChanges';

/** Reducers are pure, so an action that creates ops carries the random prefix of their ids. */
function addOpIdPrefix<Payload>(payload: Payload) {
  return { payload, meta: { opIdPrefix: nanoid(12) } };
}

export const changesCommitted = createAction(
  'replica/changesCommitted',
  (changes: RowChange[], defersNotification: boolean) => {
    const { payload, meta } = addOpIdPrefix(changes);
    return { payload, meta: { ...meta, [SHOULD_AUTOBATCH]: defersNotification } };
  },
);

export type NewSession = { user: User; details?: AccountDetails; isNewAccount: boolean };
export type AccountPatch = Partial<Account> & Pick<Account, 'userId'>;

export const signedIn = createAction<NewSession>('replica/signedIn');
export const sessionExpired = createAction('replica/sessionExpired');
export const signedOut = createAction('replica/signedOut');
export const accountUpdated = createAction<AccountPatch>('replica/accountUpdated');
export const accountDeleted = createAction<Account['userId']>('replica/accountDeleted');

export const editorDraftSaved = createAction<EditorDraft>('replica/editorDraftSaved');
export const editorDraftRemoved = createAction<EditorDraft['id']>('replica/editorDraftRemoved');

export const clockOffsetMeasured = createAction<number>('replica/clockOffsetMeasured');
export const pushStarted = createAction('replica/pushStarted');
export const pushCompleted = createAction<{ request: PushRequest; response: PushResponse }>(
  'replica/pushCompleted',
);
export const pagePulled = createAction('replica/pagePulled', addOpIdPrefix<PullResponse>);
export const rejectedOpsDismissed = createAction<string[]>('replica/rejectedOpsDismissed');

/** The server may lack changes that are no longer in the queue. */
export const resendRequired = createAction('replica/resendRequired', () => addOpIdPrefix(null));

export const bucketsLoaded = createAction<LoadedBuckets>('replica/bucketsLoaded');
export const bucketLost = createAction('replica/bucketLost');
export const unsavedOpsRecovered = createAction<QueueDiff>('replica/unsavedOpsRecovered');

/** Another tab stored `theirs`. This tab last stored or loaded `base`. */
export const otherTabSaved = createAction<{ base: Replica; theirs: Replica }>(
  'replica/otherTabSaved',
);
