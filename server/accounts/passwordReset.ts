import { CODE_LIFETIME_MINUTES } from '@domain/accounts/credentials';
import { MS_PER_DAY, MS_PER_MINUTE } from '@domain/dates/units';
import type { Id } from '@domain/records/ids';
import type { ResetConfirmation, ResetRequest } from '@domain/sync/protocol';

import { generateCode, MAX_CODE_ATTEMPTS } from './codes';
import { hashKey, hashSecret, verifySecret } from './hashing';
import { hashSessionAddress } from './sessions';
import { hashAttemptAddress, type Attempt } from './Throttle';
import { ApiError } from '../ApiError';
import { buildResetMessage } from '../mail/messages';
import type { ServerContext } from '../ServerContext';
import type { ResetCode } from '../store/Store';

// A foreign attempt comes from any client but the code's requester. One address cannot use up the
// share of the others, and all of them together cannot use up the code.
const MAX_ATTEMPTS_PER_FOREIGN_ADDRESS = 2;
const MAX_FOREIGN_ATTEMPTS = 3;

/** An unconfirmed account is protected from resets for this long after its last use. */
const RECENT_USE_DAYS = 14;

const RESET_REFUSED_MESSAGE = [
  'The code is right, but this account is in use and its e-mail was never confirmed.',
  'If it is yours, try from a network where you have used Waylight,',
  'or confirm the e-mail in Settings on a device that is signed in.',
  `Otherwise, it can be reset after ${RECENT_USE_DAYS} days without use.`,
].join(' ');

/** Does the same work for an unknown address, except for the mail, which is sent afterwards. */
export async function requestReset(
  { store, clock, throttle, outbox }: ServerContext,
  { email, requester_id, device_key }: ResetRequest,
  address: string,
): Promise<void> {
  const attempt: Attempt = { action: 'requestReset', email, address, deviceKey: device_key };
  await throttle.consumeAttempt(attempt);

  const { code, codeHash } = await generateCode();
  const hasAccount = await store.codes.saveResetCode(email, {
    codeHash,
    requesterHash: hashRequester(attempt, requester_id),
    expiresAt: new Date(clock() + CODE_LIFETIME_MINUTES * MS_PER_MINUTE),
  });
  if (hasAccount) outbox.enqueue(buildResetMessage(email, code));
}

export async function confirmReset(
  context: ServerContext,
  { email, code, password, requester_id, device_key }: ResetConfirmation,
  address: string,
): Promise<void> {
  const { store, throttle } = context;
  const attempt: Attempt = { action: 'confirmReset', email, address, deviceKey: device_key };
  await throttle.consumeAttempt(attempt);

  const resetCode = await consumeCodeAttempt(context, attempt, requester_id);
  const isCorrect = await verifySecret(code, resetCode?.codeHash);
  if (!resetCode || !isCorrect) throw ApiError.forField('invalid_code', 'code');

  if (!(await canResetFromAddress(context, resetCode.userId, attempt))) {
    throw new ApiError('reset_refused', { message: RESET_REFUSED_MESSAGE });
  }
  // A client whose response is lost repeats the request. Only a secret id proves it to be the same.
  const redeemerHash = requester_id && hashRequester(attempt, requester_id);
  if (!(await store.codes.redeemResetCode(resetCode, await hashSecret(password), redeemerHash))) {
    throw ApiError.forField('invalid_code', 'code');
  }

  // The owner must be able to sign in now, whatever failures preceded the reset.
  await throttle.trustAddress(resetCode.userId, attempt);
  await throttle.clearFailures({ ...attempt, action: 'signIn' });
}

/** A client that sends no `requesterId` is identified by its network address. */
function hashRequester(attempt: Attempt, requesterId: Id | undefined): string {
  return requesterId ? hashKey(`${attempt.email} ${requesterId}`) : hashAttemptAddress(attempt);
}

/**
 * Counts `attempt` against one code and returns that code: the one that its client requested, or
 * else the newest that has a foreign attempt left for its address.
 */
async function consumeCodeAttempt(
  context: ServerContext,
  attempt: Attempt,
  requesterId: Id | undefined,
): Promise<ResetCode | undefined> {
  const { store, clock } = context;
  const addressHash = hashAttemptAddress(attempt);
  const requesterHash = hashRequester(attempt, requesterId);
  const resetCodes = await store.codes.listResetCodes(attempt.email, new Date(clock()));
  const usableCodes = resetCodes.filter((code) => code.attemptHashes.length < MAX_CODE_ATTEMPTS);
  const ownCode = usableCodes.find((code) => code.requesterHash === requesterHash);
  const resetCode = ownCode ?? usableCodes.find((code) => hasForeignAttemptLeft(code, addressHash));
  if (!resetCode) return undefined;

  const attemptHash = ownCode ? requesterHash : addressHash;
  const isCounted = await store.codes.addResetAttempt(resetCode, attemptHash);
  return isCounted ? resetCode : consumeCodeAttempt(context, attempt, requesterId);
}

function hasForeignAttemptLeft(resetCode: ResetCode, addressHash: string): boolean {
  const foreignHashes = resetCode.attemptHashes.filter((hash) => hash !== resetCode.requesterHash);
  return (
    !resetCode.isRedeemed &&
    foreignHashes.length < MAX_FOREIGN_ATTEMPTS &&
    foreignHashes.filter((hash) => hash === addressHash).length < MAX_ATTEMPTS_PER_FOREIGN_ADDRESS
  );
}

/** An unconfirmed e-mail address may be mistyped, so its mailbox alone does not prove ownership. */
async function canResetFromAddress(
  { store, clock }: ServerContext,
  userId: Id,
  { email, address }: Attempt,
): Promise<boolean> {
  const account = await store.accounts.findAccount('id', userId);
  if (account?.isEmailConfirmed) return true;
  if (await store.accounts.isKnownAddress(hashAttemptAddress({ email, address }))) return true;
  if (await store.accounts.isSessionAddress(hashSessionAddress(userId, address))) return true;

  const recentUseCutoff = new Date(clock() - RECENT_USE_DAYS * MS_PER_DAY);
  return !(await store.accounts.wasUsedSince(userId, recentUseCutoff));
}
