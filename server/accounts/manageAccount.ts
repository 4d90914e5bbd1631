import type { Id } from '@domain/records/ids';
import type {
  AccountDetails,
  ChangePasswordRequest,
  DeleteAccountRequest,
} from '@domain/sync/protocol';

import { hashSecret, verifySecret } from './hashing';
import type { AuthenticatedSession } from './sessions';
import { getAccountKeyPrefix, type Attempt } from './Throttle';
import { ApiError } from '../ApiError';
import type { ServerContext } from '../ServerContext';
import type { Account } from '../store/Store';

/** Throws `unauthorized` if the account was deleted after its session was authenticated. */
export async function requireAccount({ store }: ServerContext, userId: Id): Promise<Account> {
  const account = await store.accounts.findAccount('id', userId);
  if (!account) throw new ApiError('unauthorized');
  return account;
}

export function toAccountDetails({
  email,
  isEmailConfirmed,
  signUpReceipt,
}: Account): AccountDetails {
  return { email, email_confirmed: isEmailConfirmed, sign_up_receipt: signUpReceipt };
}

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
export async function confirmPassword(
  context: ServerContext,
  userId: Id,
  password: string,
  address: string,
): Promise<Account | undefined> {
  const { throttle } = context;
  const account = await requireAccount(context, userId);
  const attempt: Attempt = { action: 'confirmPassword', email: account.email, address };
  await throttle.consumeAttempt(attempt);
  if (!(await verifySecret(password, account.passwordHash))) return undefined;

  await throttle.refundAttempt(attempt);
  return account;
}
