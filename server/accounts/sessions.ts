import { randomBytes } from 'node:crypto';

import { MS_PER_DAY, MS_PER_HOUR } from '@domain/dates/units';
import type { Id } from '@domain/records/ids';

import { hashKey } from './hashing';
import { getNetwork } from './network';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../ServerContext';
import type { Account } from '../store/Store';

export const SESSION_IDLE_TIMEOUT_MS = 90 * MS_PER_DAY;

/** `last_used_at` is written at most this often from one address, so most requests only read. */
const TOUCH_INTERVAL_MS = MS_PER_HOUR;

const TOKEN_BYTE_LENGTH = 32;
const BEARER_PATTERN = /^Bearer (\S+)$/i;

export type AuthenticatedSession = { userId: Id; tokenHash: string };

/** Identifies an address for one account only, and is unaffected by a change of e-mail. */
export function hashSessionAddress(userId: Id, address: string): string {
  return hashKey(`${userId} ${getNetwork(address)}`);
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  { store, clock }: ServerContext,
  account: Account,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_LENGTH).toString('base64url');
  const isCreated = await store.accounts.createSession(account, hashKey(token), new Date(clock()));
  if (!isCreated) throw new ApiError('invalid_credentials');
  return token;
}

export async function authenticate(
  { store, clock }: ServerContext,
  authorizationHeader: string | undefined,
  address: string,
): Promise<AuthenticatedSession> {
  const token = BEARER_PATTERN.exec(authorizationHeader ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized');

  const tokenHash = hashKey(token);
  const session = await store.accounts.findSession(tokenHash);
  if (!session) throw new ApiError('unauthorized');

  const idleMs = clock() - session.lastUsedAt.getTime();
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) throw new ApiError('unauthorized');

  const addressHash = hashSessionAddress(session.userId, address);
  if (idleMs > TOUCH_INTERVAL_MS || addressHash !== session.addressHash) {
    await store.accounts.touchSession(tokenHash, addressHash, new Date(clock()));
  }
  return { userId: session.userId, tokenHash };
}
