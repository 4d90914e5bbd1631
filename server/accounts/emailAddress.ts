import {
  CODE_LIFETIME_MINUTES,
  CONFIRMATION_CODE_LIFETIME_DAYS,
} from '@domain/accounts/credentials';
import { MS_PER_DAY, MS_PER_MINUTE } from '@domain/dates/units';
import type { Id } from '@domain/records/ids';
import type { User } from '@domain/records/types';
import type { EmailChangeRequest } from '@domain/sync/protocol';
import { getNextStamp } from '@domain/sync/stamps';

import { generateCode, MAX_CODE_ATTEMPTS } from './codes';
import { verifySecret } from './hashing';
import { confirmPassword, requireAccount } from './manageAccount';
import { getAccountKeyPrefix } from './Throttle';
import { ApiError } from '../ApiError';
import {
  buildConfirmationMessage,
  buildEmailChangedNotice,
  buildEmailChangeMessage,
} from '../mail/messages';
import type { ServerContext } from '../ServerContext';
import type { EmailCode, EmailCodePurpose, LockedRecords } from '../store/Store';
import { buildCommit } from '../sync/commit';
import { readVerifiedSnapshot } from '../sync/snapshot';

const CODE_SETTINGS = {
  confirm: {
    lifetimeMs: CONFIRMATION_CODE_LIFETIME_DAYS * MS_PER_DAY,
    buildMessage: buildConfirmationMessage,
  },
  change: {
    lifetimeMs: CODE_LIFETIME_MINUTES * MS_PER_MINUTE,
    buildMessage: buildEmailChangeMessage,
  },
};

export async function sendEmailCode(
  { store, clock, outbox }: ServerContext,
  { userId, purpose, email }: Omit<EmailCode, 'codeHash'>,
): Promise<void> {
  const { lifetimeMs, buildMessage } = CODE_SETTINGS[purpose];
  const { code, codeHash } = await generateCode();
  const expiresAt = new Date(clock() + lifetimeMs);
  await store.codes.saveEmailCode({ userId, purpose, email, codeHash }, expiresAt);
  outbox.enqueue(buildMessage(email, code));
}

/** Sends nothing if the address is already confirmed. */
export async function requestEmailConfirmation(
  context: ServerContext,
  userId: Id,
  address: string,
): Promise<void> {
  const { email, isEmailConfirmed } = await requireAccount(context, userId);
  if (isEmailConfirmed) return;

  await context.throttle.consumeAttempt({ action: 'requestEmailCode', email, address });
  await sendEmailCode(context, { userId, purpose: 'confirm', email });
}

export async function requestEmailChange(
  context: ServerContext,
  userId: Id,
  { email: newEmail, password }: EmailChangeRequest,
  address: string,
): Promise<void> {
  const account = await confirmPassword(context, userId, password, address);
  if (!account) throw ApiError.forField('wrong_password', 'password');

  const { email } = account;
  if (newEmail === email) {
    const message = 'That is already your e-mail address.';
    throw new ApiError('invalid_request', { message, fields: { email: message } });
  }
  await context.throttle.consumeAttempt({ action: 'requestEmailChange', email, address });
  if (await context.store.accounts.findAccount('email', newEmail)) {
    throw ApiError.forField('email_taken', 'email');
  }
  await sendEmailCode(context, { userId, purpose: 'change', email: newEmail });
}

/** Makes the address that received `code` the account's confirmed address. */
export async function verifyEmailCode(
  context: ServerContext,
  userId: Id,
  { purpose, code }: { purpose: EmailCodePurpose; code: string },
  address: string,
): Promise<void> {
  const { store, clock, throttle, outbox } = context;
  const account = await requireAccount(context, userId);
  const now = new Date(clock());
  const emailCode = await store.codes.consumeEmailAttempt(userId, purpose, MAX_CODE_ATTEMPTS, now);
  if (!emailCode || !(await verifySecret(code, emailCode.codeHash))) {
    throw ApiError.forField('invalid_code', 'code');
  }

  const { email } = emailCode;
  const isRetry = email === account.email && account.isEmailConfirmed;
  if (isRetry) return;

  const result = await store.codes.redeemEmailCode(emailCode, {
    throttleKeyPrefix: getAccountKeyPrefix(account.email),
    updateRecords: (records) => writeUserEmail(records, userId, email, now),
  });
  if (result === 'codeGone') throw ApiError.forField('invalid_code', 'code');
  if (result === 'emailTaken') throw new ApiError('email_taken');
  if (email === account.email) return;

  if (account.isEmailConfirmed) outbox.enqueue(buildEmailChangedNotice(account.email, email));
  await throttle.trustAddress(userId, { email, address });
}

/** The changed `users` row also prompts other devices to read the account again. */
async function writeUserEmail(
  records: LockedRecords,
  userId: Id,
  email: string,
  now: Date,
): Promise<void> {
  const snapshot = await readVerifiedSnapshot(records, [{ table: 'users', id: userId }]);
  const written = snapshot.records.map((record) => {
    const user = record.row as User;
    const updated_at = getNextStamp(now.toISOString(), user.updated_at);
    return { ...record, row: { ...user, email, updated_at } };
  });
  await records.writeCommit(buildCommit(snapshot.head, snapshot.records, written, now));
}
