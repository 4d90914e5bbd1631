import { toInstant, type Instant } from '@domain/dates/instant';
import type { LocalDate } from '@domain/dates/localDate';
import type { ShownPrompt } from '@domain/followThrough/prompts';
import type { Id } from '@domain/records/ids';
import type { TableName } from '@domain/records/types';
import { INITIAL_CURSOR, type Cursor, type SyncOp, type TableRow } from '@domain/sync/protocol';
import type { RowStamps } from '@domain/sync/stamps';
import type { RecordKey, Redirect } from '@domain/sync/syncRecord';

import { EMPTY_RECORDS, type Records } from '../buckets';
import type { BucketList, OpQueue } from './opQueue';
import type { StampEntry } from './StampIndex';

/** The owner of the records and the queue. After a 401 it remains, without a session. */
export type Account = {
  userId: Id;
  email: string;
  hasSession: boolean;
  /** This and `signUpReceipt` are undefined until the server has reported them. */
  isEmailConfirmed?: boolean;
  signUpReceipt?: string;
  /** The server lacks the account, and cannot tell whether it was deleted or lost in a restore. */
  isUnknownToServer?: boolean;
  emailCardHiddenUntil?: LocalDate;
  promptHistory?: readonly ShownPrompt[];
};

/**
 * The unsaved changes of an editor that was open when the session of `userId` expired, or the unsent
 * text of an input such as quick add.
 */
export type EditorDraft = {
  id: Id;
  userId: Id;
  table: TableName;
  /** Identifies, among the editors of `table`, the one that the draft returns to. */
  editorKey: string;
  changedValues: Record<string, unknown>;
  /** What the row held in the changed fields when the editor opened. */
  baseValues: Record<string, unknown>;
  /** The editor's screen, or the screen under its sheet. */
  href: { pathname: string; params: Record<string, string | string[]> };
};

export type RejectedOp = { op: SyncOp; message: string };

/** A row as it was before a delete removed or unlinked it. */
export type RemovedRow = TableRow & {
  stamps?: RowStamps;
  /** The parent whose deletion caused the removal. */
  parent?: RecordKey & { createdAt?: Instant };
  isUnlink?: true;
  precedesRestore?: true;
  removedAt: Instant;
  /** The value that `SyncState.pulledAt` had then. */
  pulledAt: Instant;
};

export type SyncState = {
  account: Account | null;
  /** The last account left this device because it was deleted. Reset by the next sign-in. */
  wasAccountDeleted: boolean;
  cursor: Cursor;
  /** Why rows are missing until a pull reaches its last page, or null if none are. */
  missingRowsCause: 'firstSync' | 'lostBucket' | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Every new stamp is later than this one. */
  lastStamp: Instant;
  /** The server time of the last complete pull that changed anything. */
  pulledAt: Instant;
  queue: OpQueue;
  /** The last op of `queue`, while no request can have carried it. Not stored. */
  unsentOpId: string | null;
  /** The latest acknowledged deletes, for a server that is restored from a backup. */
  sentDeletes: OpQueue;
  /** The stamps of the rows that changed last. They go with each copy that is sent again. */
  rowStamps: BucketList<StampEntry>;
  removedRows: BucketList<RemovedRow>;
  /** Whether a pull may have shown that the delete of one of `removedRows` has lost. */
  isRecoveryDue: boolean;
  rejectedOps: readonly RejectedOp[];
  /** By user id: the queues of users whose session expired before another user signed in. */
  inactiveQueues: Readonly<Record<Id, OpQueue>>;
  /** The owners of `inactiveQueues`, so that their deletion can be detected. */
  inactiveAccounts: readonly Pick<Account, 'userId' | 'signUpReceipt'>[];
  editorDrafts: readonly EditorDraft[];
  /** By id: the successor routines that the upgrade from store version 1 joined. */
  joinedRoutines: Readonly<Record<Id, Redirect>>;
};

/** This device's copy of one account. Its two parts always change and are stored together. */
export type Replica = { records: Records; sync: SyncState };

export const EMPTY_REPLICA: Replica = {
  records: EMPTY_RECORDS,
  sync: {
    account: null,
    wasAccountDeleted: false,
    cursor: INITIAL_CURSOR,
    missingRowsCause: null,
    clockOffsetMs: 0,
    lastStamp: toInstant(0),
    pulledAt: toInstant(0),
    queue: [],
    unsentOpId: null,
    sentDeletes: [],
    rowStamps: [],
    removedRows: [],
    isRecoveryDue: false,
    rejectedOps: [],
    inactiveQueues: {},
    inactiveAccounts: [],
    editorDrafts: [],
    joinedRoutines: {},
  },
};

export function updateSync({ records, sync }: Replica, patch: Partial<SyncState>): Replica {
  return { records, sync: { ...sync, ...patch } };
}
