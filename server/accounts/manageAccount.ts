import type { Id } from '@domain/records/ids';
import type { ChangePasswordRequest, DeleteAccountRequest } from '@domain/sync/protocol';

import { hashSecret, verifySecret } from './hashing';
import type { AuthenticatedSession } from './sessions';
import { getAccountKeyPrefix, type Attempt } from './Throttle';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../ServerContext';
import type { Account } from '../store/Store';

/** Signs out every other device. */
export async function changePassword(
  context: ServerContext,
  { userId, tokenHash }: AuthenticatedSession,
  request: ChangePasswordRequest,
  address: string,
): Promise<void> {
  const account = await confirmPassword(context, userId, request.current_password, address);
  if (!account) throw ApiError.forField('wrong_password', 'current_password');

  const passwordHash = await hashSecret(request.new_password);
  await context.store.accounts.setPassword(userId, passwordHash, tokenHash);
}

export async function deleteAccount(
  context: ServerContext,
  { userId }: AuthenticatedSession,
  request: DeleteAccountRequest,
  address: string,
): Promise<void> {
  const account = await confirmPassword(context, userId, request.password, address);
  if (!account) throw ApiError.forField('wrong_password', 'password');

  await context.store.accounts.deleteAccount(userId, getAccountKeyPrefix(account.email));
}

/** Returns the account, or undefined if `password` is wrong. */
async function confirmPassword(
  { store, throttle }: ServerContext,
  userId: Id,
  password: string,
  address: string,
): Promise<Account | undefined> {
  const account = await store.accounts.findAccount('id', userId);
  if (!account) throw new ApiError('unauthorized');

  const attempt: Attempt = { action: 'confirmPassword', email: account.email, address };
  await throttle.consumeAttempt(attempt);
  if (!(await verifySecret(password, account.passwordHash))) return undefined;

  await throttle.refundAttempt(attempt);
  return account;
}
