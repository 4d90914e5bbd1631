import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Id } from '@domain/records/ids';

import { createMemoryRecords, MISSING_ACCOUNT_RECORDS, type MemoryRecords } from './memoryRecords';
import type { Account, AccountStore, ResetCode, Session, Store } from '../../server/store/Store';

type StoredResetCode = ResetCode & { attemptCount: number; expiresAt: Date };

function deleteWhere<Value>(
  map: Map<string, Value>,
  predicate: (value: Value, key: string) => boolean,
): void {
  for (const [key, value] of map) if (predicate(value, key)) map.delete(key);
}

/** A stand-in for the PostgreSQL store. Its contents end with the process. */
export function createMemoryStore(): Store {
  const accountsById = new Map<Id, Account>();
  const recordsByUser = new Map<Id, MemoryRecords>();
  const sessions = new Map<string, Session>();
  const knownAddresses = new Map<string, { userId: Id; lastUsedAt: Date }>();
  const resetCodes = new Map<Id, StoredResetCode>();
  const limiters: RateLimiterMemory[] = [];

  function findAccount(column: 'id' | 'email', value: string): Account | undefined {
    return [...accountsById.values()].find((account) => account[column] === value);
  }

  const accounts: AccountStore = {
    async createAccount(account, firstCommit) {
      if (findAccount('email', account.email)) return false;
      const memoryRecords = createMemoryRecords();
      accountsById.set(account.id, account);
      recordsByUser.set(account.id, memoryRecords);
      await memoryRecords.lock((records) => records.writeCommit(firstCommit));
      return true;
    },

    findAccount: async (column, value) => findAccount(column, value),

    async setPassword(userId, passwordHash, keptTokenHash) {
      const account = accountsById.get(userId);
      if (account) accountsById.set(userId, { ...account, passwordHash });
      deleteWhere(sessions, (session, hash) => session.userId === userId && hash !== keptTokenHash);
      resetCodes.delete(userId);
    },

    async deleteAccount(userId, throttleKeyPrefix) {
      accountsById.delete(userId);
      recordsByUser.delete(userId);
      resetCodes.delete(userId);
      deleteWhere(sessions, (session) => session.userId === userId);
      deleteWhere(knownAddresses, (address) => address.userId === userId);
      for (const limiter of limiters) {
        for (const { key } of limiter.dump().storage) {
          if (String(key).startsWith(throttleKeyPrefix)) await limiter.delete(key);
        }
      }
    },

    async createSession({ id, passwordHash }, tokenHash, now) {
      if (accountsById.get(id)?.passwordHash !== passwordHash) return false;
      sessions.set(tokenHash, { userId: id, lastUsedAt: now });
      return true;
    },

    findSession: async (tokenHash) => sessions.get(tokenHash),

    async touchSession(tokenHash, now) {
      const session = sessions.get(tokenHash);
      if (session) sessions.set(tokenHash, { ...session, lastUsedAt: now });
    },

    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },

    async saveResetCode(email, codeHash, expiresAt) {
      const userId = findAccount('email', email)?.id;
      if (userId) resetCodes.set(userId, { userId, codeHash, expiresAt, attemptCount: 0 });
      return userId !== undefined;
    },

    async consumeResetAttempt(email, maxAttempts, now) {
      const account = findAccount('email', email);
      const code = account && resetCodes.get(account.id);
      if (!code || code.attemptCount >= maxAttempts || code.expiresAt <= now) return undefined;
      code.attemptCount += 1;
      return code;
    },

    deleteResetCode: async ({ userId, codeHash }) =>
      resetCodes.get(userId)?.codeHash === codeHash && resetCodes.delete(userId),

    async saveKnownAddress(userId, addressHash, now) {
      knownAddresses.set(addressHash, { userId, lastUsedAt: now });
    },

    isKnownAddress: async (addressHash) => knownAddresses.has(addressHash),
  };

  return {
    accounts,

    getRecords: (userId) => recordsByUser.get(userId)?.records ?? MISSING_ACCOUNT_RECORDS,

    lockRecords: (userId, callback) =>
      recordsByUser.get(userId)?.lock(callback) ?? callback(MISSING_ACCOUNT_RECORDS),

    createRateLimiter(limit) {
      const limiter = new RateLimiterMemory({ ...limit, keyPrefix: '' });
      limiters.push(limiter);
      return limiter;
    },

    async deleteExpired({ now, lastUsedBefore, checkpointsBefore }) {
      deleteWhere(sessions, ({ lastUsedAt }) => lastUsedAt < lastUsedBefore);
      deleteWhere(knownAddresses, ({ lastUsedAt }) => lastUsedAt < lastUsedBefore);
      deleteWhere(resetCodes, ({ expiresAt }) => expiresAt < now);
      for (const records of recordsByUser.values()) records.deleteCheckpoints(checkpointsBefore);
    },

    ping: async () => {},
    close: async () => {},
  };
}
