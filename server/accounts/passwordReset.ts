import { randomInt } from 'node:crypto';

import { RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MINUTES } from '@domain/accounts/credentials';
import { MS_PER_MINUTE } from '@domain/dates/units';
import type { ResetConfirmation, ResetRequest } from '@domain/sync/protocol';

import { hashSecret, verifySecret } from './hashing';
import type { Attempt } from './Throttle';
import { ApiError } from '../ApiError';
import { buildResetMessage } from '../mail/resetMessage';
import type { ServerContext } from '../ServerContext';

const MAX_CODE_ATTEMPTS = 5;

/** Does the same work for an unknown address, except for the mail, which is sent afterwards. */
export async function requestReset(
  { store, clock, throttle, outbox }: ServerContext,
  { email }: ResetRequest,
  address: string,
): Promise<void> {
  await throttle.consumeAttempt({ action: 'requestReset', email, address });

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const expiresAt = new Date(clock() + RESET_CODE_LIFETIME_MINUTES * MS_PER_MINUTE);
  const hasAccount = await store.accounts.saveResetCode(email, await hashSecret(code), expiresAt);
  if (hasAccount) outbox.enqueue(buildResetMessage(email, code));
}

export async function confirmReset(
  { store, clock, throttle }: ServerContext,
  { email, code, password }: ResetConfirmation,
  address: string,
): Promise<void> {
  const attempt: Attempt = { action: 'confirmReset', email, address };
  await throttle.consumeAttempt(attempt);

  const now = new Date(clock());
  const storedCode = await store.accounts.consumeResetAttempt(email, MAX_CODE_ATTEMPTS, now);
  const isCorrect = await verifySecret(code, storedCode?.codeHash);
  if (!storedCode || !isCorrect || !(await store.accounts.deleteResetCode(storedCode))) {
    throw ApiError.forField('invalid_code', 'code');
  }

  await store.accounts.setPassword(storedCode.userId, await hashSecret(password));

  // The owner must be able to sign in now, whatever failures preceded the reset.
  await throttle.trustAddress(storedCode.userId, attempt);
  await throttle.clearFailures({ ...attempt, action: 'signIn' });
}
