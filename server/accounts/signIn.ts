import { randomUUID } from 'node:crypto';

import { toInstant } from '@domain/dates/instant';
import type { User } from '@domain/records/types';
import { buildRow } from '@domain/records/validation';
import type { AuthResponse, Credentials } from '@domain/sync/protocol';
import { UNWRITTEN_STAMP } from '@domain/sync/stamps';
import type { SyncRecord } from '@domain/sync/syncRecord';

import { sendEmailCode } from './emailAddress';
import { hashSecret, verifySecret } from './hashing';
import { requireAccount, toAccountDetails } from './manageAccount';
import { createSession } from './sessions';
import type { Attempt } from './Throttle';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../ServerContext';
import { EMPTY_HEAD, type Account } from '../store/Store';
import { buildCommit } from '../sync/commit';
import { readVerifiedSnapshot } from '../sync/snapshot';

export async function signUp(
  context: ServerContext,
  { email, password }: Credentials,
  address: string,
): Promise<AuthResponse> {
  const attempt: Attempt = { action: 'signUp', email, address };
  await context.throttle.consumeAttempt(attempt);

  const id = randomUUID();
  const account = { id, email, passwordHash: await hashSecret(password) };
  const now = new Date(context.clock());
  const row = buildRow('users', { id, email }, now.toISOString());
  const record: SyncRecord = { table: 'users', id, row, state: { stamp: UNWRITTEN_STAMP } };
  const firstCommit = buildCommit(EMPTY_HEAD, [], [record], now);
  if (!(await context.store.accounts.createAccount(account, firstCommit))) {
    throw ApiError.forField('email_taken', 'email');
  }
  await sendEmailCode(context, { userId: id, purpose: 'confirm', email });
  return completeSignIn(context, await requireAccount(context, id), attempt);
}

export async function signIn(
  context: ServerContext,
  { email, password, device_key }: Credentials,
  address: string,
): Promise<AuthResponse> {
  const attempt: Attempt = { action: 'signIn', email, address, deviceKey: device_key };
  await context.throttle.consumeAttempt(attempt);

  const account = await context.store.accounts.findAccount('email', email);
  const isCorrect = await verifySecret(password, account?.passwordHash);
  if (!account || !isCorrect) throw new ApiError('invalid_credentials');

  await context.throttle.refundAttempt(attempt);
  return completeSignIn(context, account, attempt);
}

async function completeSignIn(
  context: ServerContext,
  account: Account,
  attempt: Attempt,
): Promise<AuthResponse> {
  const token = await createSession(context, account);
  await context.throttle.trustAddress(account.id, attempt);
  const { records } = await readVerifiedSnapshot(context.store.getRecords(account.id), [
    { table: 'users', id: account.id },
  ]);
  return {
    token,
    user: records[0]?.row as User,
    account: toAccountDetails(account),
    server_time: toInstant(context.clock()),
  };
}
