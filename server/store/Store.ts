import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { Id } from '@domain/records/ids';
import { MAX_PUSH_BYTES } from '@domain/sync/protocol';
import type { RecordKey, SyncRecord } from '@domain/sync/syncRecord';

export type Account = { id: Id; email: string; passwordHash: string };

export type Session = { userId: Id; lastUsedAt: Date };

export type ResetCode = { userId: Id; codeHash: string };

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
  createAccount(account: Account, firstCommit: Commit): Promise<boolean>;
  findAccount(column: 'id' | 'email', value: string): Promise<Account | undefined>;
  /** Also deletes the reset code and every session except `keptTokenHash`. */
  setPassword(userId: Id, passwordHash: string, keptTokenHash?: string): Promise<void>;
  /** Deletes every row of the user, and the throttle records whose keys have the prefix. */
  deleteAccount(userId: Id, throttleKeyPrefix: string): Promise<void>;

  /** Returns false if the account was deleted or its password changed since it was read. */
  createSession(account: Account, tokenHash: string, now: Date): Promise<boolean>;
  findSession(tokenHash: string): Promise<Session | undefined>;
  touchSession(tokenHash: string, now: Date): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;

  /** Replaces the account's code and its attempt count. Returns false if `email` is unknown. */
  saveResetCode(email: string, codeHash: string, expiresAt: Date): Promise<boolean>;
  /** Counts one attempt, and returns the code unless it has expired or has no attempt left. */
  consumeResetAttempt(
    email: string,
    maxAttempts: number,
    now: Date,
  ): Promise<ResetCode | undefined>;
  /** Returns false if the code was already deleted or replaced. */
  deleteResetCode(code: ResetCode): Promise<boolean>;

  saveKnownAddress(userId: Id, addressHash: string, now: Date): Promise<void>;
  isKnownAddress(addressHash: string): Promise<boolean>;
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
