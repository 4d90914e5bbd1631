import { randomUUID } from 'node:crypto';

import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Id } from '@domain/records/ids';

import { createMemoryRecords, MISSING_ACCOUNT_RECORDS, type MemoryRecords } from './memoryRecords';
import type {
  Account,
  AccountStore,
  CodeStore,
  EmailCode,
  ResetCode,
  Session,
  Store,
} from '../../server/store/Store';

type StoredResetCode = ResetCode & { expiresAt: Date };
type StoredEmailCode = EmailCode & { attemptCount: number; expiresAt: Date };
type AddressUse = { userId: Id; lastUsedAt: Date };

function deleteWhere<Value>(
  map: Map<string, Value>,
  predicate: (value: Value, key: string) => boolean,
): void {
  for (const [key, value] of map) if (predicate(value, key)) map.delete(key);
}

function deleteUserEntries(userId: Id, maps: Map<string, { userId: Id }>[]): void {
  for (const map of maps) deleteWhere(map, (entry) => entry.userId === userId);
}

/** A stand-in for the PostgreSQL store. Its contents end with the process. */
export function createMemoryStore(): Store {
  const accountsById = new Map<Id, Account>();
  const recordsByUser = new Map<Id, MemoryRecords>();
  const sessions = new Map<string, Session>();
  const sessionAddresses = new Map<string, AddressUse>();
  const knownAddresses = new Map<string, AddressUse>();
  // Codes are keyed by their hash.
  const resetCodes = new Map<string, StoredResetCode>();
  const emailCodes = new Map<string, StoredEmailCode>();
  const signUpReceipts = new Set<string>();
  const limiters: RateLimiterMemory[] = [];

  function findAccount(column: 'id' | 'email', value: string): Account | undefined {
    return [...accountsById.values()].find((account) => account[column] === value);
  }

  function updateAccount(userId: Id, patch: Partial<Account>): void {
    const account = accountsById.get(userId);
    if (account) accountsById.set(userId, { ...account, ...patch });
  }

  async function deleteThrottleRecords(keyPrefix: string): Promise<void> {
    for (const limiter of limiters) {
      for (const { key } of limiter.dump().storage) {
        if (String(key).startsWith(keyPrefix)) await limiter.delete(key);
      }
    }
  }

  const accounts: AccountStore = {
    async createAccount(account, firstCommit) {
      if (findAccount('email', account.email)) return false;
      const memoryRecords = createMemoryRecords();
      const signUpReceipt = randomUUID();
      signUpReceipts.add(signUpReceipt);
      accountsById.set(account.id, { ...account, isEmailConfirmed: false, signUpReceipt });
      recordsByUser.set(account.id, memoryRecords);
      await memoryRecords.lock((records) => records.writeCommit(firstCommit));
      return true;
    },

    findAccount: async (column, value) => findAccount(column, value),

    async readAccountStatus(userId, signUpReceipt) {
      if (accountsById.has(userId)) return 'active';
      return signUpReceipts.has(signUpReceipt) ? 'deleted' : 'unknown';
    },

    async setPassword(userId, passwordHash, keptTokenHash) {
      updateAccount(userId, { passwordHash });
      deleteWhere(sessions, (session, hash) => session.userId === userId && hash !== keptTokenHash);
      deleteWhere(emailCodes, (code) => code.userId === userId && code.purpose === 'change');
      deleteUserEntries(userId, [resetCodes]);
    },

    async deleteAccount(userId, throttleKeyPrefix) {
      accountsById.delete(userId);
      recordsByUser.delete(userId);
      deleteUserEntries(userId, [
        sessions,
        sessionAddresses,
        knownAddresses,
        resetCodes,
        emailCodes,
      ]);
      await deleteThrottleRecords(throttleKeyPrefix);
    },

    async createSession({ id, passwordHash }, tokenHash, now) {
      if (accountsById.get(id)?.passwordHash !== passwordHash) return false;
      sessions.set(tokenHash, { userId: id, lastUsedAt: now, addressHash: null });
      return true;
    },

    findSession: async (tokenHash) => sessions.get(tokenHash),

    async touchSession(tokenHash, addressHash, now) {
      const session = sessions.get(tokenHash);
      if (!session) return;
      sessions.set(tokenHash, { ...session, lastUsedAt: now, addressHash });
      sessionAddresses.set(addressHash, { userId: session.userId, lastUsedAt: now });
    },

    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },

    isSessionAddress: async (addressHash) => sessionAddresses.has(addressHash),

    async saveKnownAddress(userId, addressHash, now) {
      knownAddresses.set(addressHash, { userId, lastUsedAt: now });
    },

    isKnownAddress: async (addressHash) => knownAddresses.has(addressHash),

    wasUsedSince: async (userId, cutoff) =>
      [...sessions.values(), ...sessionAddresses.values(), ...knownAddresses.values()].some(
        (use) => use.userId === userId && use.lastUsedAt > cutoff,
      ),
  };

  const codes: CodeStore = {
    async saveResetCode(email, code) {
      const userId = findAccount('email', email)?.id;
      if (!userId) return false;
      deleteWhere(
        resetCodes,
        (other) => other.userId === userId && other.requesterHash === code.requesterHash,
      );
      resetCodes.set(code.codeHash, { ...code, userId, attemptHashes: [], isRedeemed: false });
      return true;
    },

    async listResetCodes(email, now) {
      const userId = findAccount('email', email)?.id;
      return [...resetCodes.values()]
        .filter((code) => code.userId === userId && code.expiresAt > now)
        .reverse();
    },

    async addResetAttempt({ codeHash, attemptHashes }, attemptHash) {
      const code = resetCodes.get(codeHash);
      if (code?.attemptHashes.length !== attemptHashes.length) return false;
      resetCodes.set(codeHash, { ...code, attemptHashes: [...attemptHashes, attemptHash] });
      return true;
    },

    async redeemResetCode({ userId, codeHash, requesterHash }, passwordHash, redeemerHash) {
      const code = resetCodes.get(codeHash);
      if (code?.requesterHash !== requesterHash) return false;
      updateAccount(userId, { isEmailConfirmed: true });
      await accounts.setPassword(userId, passwordHash);
      if (redeemerHash) {
        const fields = { requesterHash: redeemerHash, attemptHashes: [], isRedeemed: true };
        resetCodes.set(codeHash, { ...code, ...fields });
      }
      return true;
    },

    async saveEmailCode(code, expiresAt) {
      deleteWhere(
        emailCodes,
        (other) => other.userId === code.userId && other.purpose === code.purpose,
      );
      emailCodes.set(code.codeHash, { ...code, expiresAt, attemptCount: 0 });
    },

    async consumeEmailAttempt(userId, purpose, maxAttempts, now) {
      const code = [...emailCodes.values()].find(
        (other) => other.userId === userId && other.purpose === purpose,
      );
      if (!code || code.attemptCount >= maxAttempts || code.expiresAt <= now) return undefined;
      code.attemptCount += 1;
      return code;
    },

    async redeemEmailCode({ userId, purpose, email, codeHash }, options) {
      const code = emailCodes.get(codeHash);
      if (!code) return 'codeGone';
      const owner = findAccount('email', email);
      if (owner && owner.id !== userId) return 'emailTaken';

      code.attemptCount = 0;
      updateAccount(userId, { email, isEmailConfirmed: true });
      if (purpose === 'change') {
        deleteWhere(emailCodes, (other) => other.userId === userId && other !== code);
        deleteUserEntries(userId, [resetCodes, knownAddresses]);
        await deleteThrottleRecords(options.throttleKeyPrefix);
      }
      await recordsByUser.get(userId)?.lock(options.updateRecords);
      return 'redeemed';
    },
  };

  return {
    accounts,
    codes,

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
      deleteWhere(sessionAddresses, ({ lastUsedAt }) => lastUsedAt < lastUsedBefore);
      deleteWhere(resetCodes, ({ expiresAt }) => expiresAt < now);
      deleteWhere(emailCodes, ({ expiresAt }) => expiresAt < now);
      for (const records of recordsByUser.values()) records.deleteCheckpoints(checkpointsBefore);
    },

    ping: async () => {},
    close: async () => {},
  };
}
