import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { Id } from '@domain/records/ids';
import { MAX_PUSH_BYTES, type AccountStatus } from '@domain/sync/protocol';
import type { RecordKey, SyncRecord } from '@domain/sync/syncRecord';

type NewAccount = { id: Id; email: string; passwordHash: string };

export type Account = NewAccount & { isEmailConfirmed: boolean; signUpReceipt: string };

/** `addressHash` identifies the network address of the last recorded use. */
export type Session = { userId: Id; lastUsedAt: Date; addressHash: string | null };

export type ResetCode = {
  userId: Id;
  codeHash: string;
  /** Identifies the client that requested the code. */
  requesterHash: string;
  /** For each attempt so far: `requesterHash`, or the address hash of another client. */
  attemptHashes: string[];
  /** Only the client that redeemed the code, now `requesterHash`, may use it again. */
  isRedeemed: boolean;
};

/** A `confirm` code goes to the account's address, and a `change` code to its next one. */
export type EmailCodePurpose = 'confirm' | 'change';

export type EmailCode = { userId: Id; purpose: EmailCodePurpose; email: string; codeHash: string };

/** One point in an account's history. A history that was rewritten has other nonces. */
export type Checkpoint = { version: number; nonce: string };

/** An account's latest checkpoint, and its size. Tombstones count in `byteCount` only. */
export type Head = Checkpoint & { rowCount: number; byteCount: number };

/** The head of an account before its first commit. */
export const EMPTY_HEAD: Head = { version: 0, nonce: '', rowCount: 0, byteCount: 0 };

/** `version` is unique within the account. `size` is the length of its change in bytes. */
export type StoredRecord = SyncRecord & { version: number; size: number };

export type Commit = { head: Head; records: StoredRecord[]; createdAt: Date };

/** A store may stop adding records to a snapshot once their sizes exceed this. */
export const MAX_SNAPSHOT_BYTES = 2 * MAX_PUSH_BYTES;

export type Snapshot = { head: Head; hasCheckpoint: boolean; records: StoredRecord[] };

export type PageLimits = { maxRows: number; maxBytes: number };

/** `changesJson` is a serialized `Change[]`, which is sent without being parsed. */
export type ChangePage = { changesJson: string; lastVersion: number; head: Checkpoint };

export type AccountStore = {
  /** Creates the account with its `users` row. Returns false if the e-mail address is taken. */
  createAccount(account: NewAccount, firstCommit: Commit): Promise<boolean>;
  findAccount(column: 'id' | 'email', value: string): Promise<Account | undefined>;
  /** Returns `deleted` only if the store's present history issued `signUpReceipt`. */
  readAccountStatus(userId: Id, signUpReceipt: string): Promise<AccountStatus>;
  /** Also deletes reset codes, the `change` code and every session except `keptTokenHash`. */
  setPassword(userId: Id, passwordHash: string, keptTokenHash?: string): Promise<void>;
  /** Deletes every row of the user, and the throttle records whose keys have the prefix. */
  deleteAccount(userId: Id, throttleKeyPrefix: string): Promise<void>;

  /** Returns false if the account was deleted or its password changed since it was read. */
  createSession(account: Account, tokenHash: string, now: Date): Promise<boolean>;
  findSession(tokenHash: string): Promise<Session | undefined>;
  /** Also records `addressHash` as a session address, which outlives the session. */
  touchSession(tokenHash: string, addressHash: string, now: Date): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;
  isSessionAddress(addressHash: string): Promise<boolean>;

  /** A known address is one from which the owner gave the password or a code. */
  saveKnownAddress(userId: Id, addressHash: string, now: Date): Promise<void>;
  isKnownAddress(addressHash: string): Promise<boolean>;
  /** Whether a session, a session address or a known address was used after `cutoff`. */
  wasUsedSince(userId: Id, cutoff: Date): Promise<boolean>;
};

export type CodeStore = {
  /** Replaces the account's code of the same requester. Returns false if `email` is unknown. */
  saveResetCode(
    email: string,
    code: { codeHash: string; requesterHash: string; expiresAt: Date },
  ): Promise<boolean>;
  /** The codes that have not expired, newest first. */
  listResetCodes(email: string, now: Date): Promise<ResetCode[]>;
  /** Returns false if `code` has changed since it was read. */
  addResetAttempt(code: ResetCode, attemptHash: string): Promise<boolean>;
  /**
   * Atomically does `setPassword` and confirms the address. With `redeemerHash`, the code stays for
   * that client until it expires. Returns false if `code` is gone.
   */
  redeemResetCode(code: ResetCode, passwordHash: string, redeemerHash?: string): Promise<boolean>;

  /** Replaces the account's code of the same purpose. */
  saveEmailCode(code: EmailCode, expiresAt: Date): Promise<void>;
  /** Counts one attempt, and returns the code unless it has expired or has no attempt left. */
  consumeEmailAttempt(
    userId: Id,
    purpose: EmailCodePurpose,
    maxAttempts: number,
    now: Date,
  ): Promise<EmailCode | undefined>;
  /**
   * Atomically makes `code.email` the confirmed address and runs `updateRecords`. A change also
   * deletes what belonged to the old address: other codes, known addresses and throttle records.
   * `code` stays, with all its attempts, so that a retry is recognized.
   */
  redeemEmailCode(
    code: EmailCode,
    options: { throttleKeyPrefix: string; updateRecords(records: LockedRecords): Promise<void> },
  ): Promise<'redeemed' | 'codeGone' | 'emailTaken'>;
};

/** The sync data of one account. Reads return undefined if the account does not exist. */
export type AccountRecords = {
  /** Reads the head and the existing records among `keys`, all as of one moment. */
  readSnapshot(keys: readonly RecordKey[], checkpoint?: Checkpoint): Promise<Snapshot | undefined>;
  /** The rows whose foreign key names one of `parents`. */
  readChildren(parents: readonly RecordKey[]): Promise<StoredRecord[]>;
  /** The first changes after `version`; at least one, however large, unless there is none. */
  readChanges(version: number, limits: PageLimits): Promise<ChangePage | undefined>;
};

export type LockedRecords = AccountRecords & {
  /** `commit` has at least one record. */
  writeCommit(commit: Commit): Promise<void>;
};

export type RateLimit = { points: number; duration: number };

export type RetentionCutoffs = { now: Date; lastUsedBefore: Date; checkpointsBefore: Date };

/** All of the server's state. Instances that share a store are interchangeable. */
export type Store = {
  accounts: AccountStore;
  codes: CodeStore;
  getRecords(userId: Id): AccountRecords;
  /**
   * Runs `callback` in a transaction that holds the account's write lock. Throws
   * `InvalidDataError`, having written nothing, if the store refuses a value.
   */
  lockRecords<Result>(
    userId: Id,
    callback: (records: LockedRecords) => Promise<Result>,
  ): Promise<Result>;
  /** All limiters of a store share one key space. `duration` is in seconds. */
  createRateLimiter(limit: RateLimit): RateLimiterAbstract;
  deleteExpired(cutoffs: RetentionCutoffs): Promise<void>;
  /** Rejects if the store is unreachable. */
  ping(): Promise<void>;
  close(): Promise<void>;
};

export class InvalidDataError extends Error {
  override name = 'InvalidDataError';
}
