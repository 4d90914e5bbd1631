import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { deriveDeviceKey } from '@domain/accounts/deviceKey';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@domain/dates/units';
import type { Id } from '@domain/records/ids';
import { formatCount } from '@domain/text/text';

import { hashKey } from './hashing';
import { getNetwork } from './network';
import { ApiError } from '../ApiError';
import type { Clock } from '../clock';
import type { Limits, ThrottledAction, ThrottleLimits } from '../limits';
import type { Store } from '../store/Store';

export type Attempt = { action: ThrottledAction; email: string; address: string; deviceKey?: Id };

/** `device` counts the attempts of an account's known devices, with the limit of `pair`. */
type Scope = keyof ThrottleLimits | 'device';

/** The prefix of every throttle key that concerns the account. */
export function getAccountKeyPrefix(email: string): string {
  return hashKey(email);
}

/** Identifies an address for one account only, so stored hashes do not link accounts. */
export function hashAttemptAddress({ email, address }: Omit<Attempt, 'action'>): string {
  return hashKey(`${email} ${getNetwork(address)}`);
}

function getKey(attempt: Attempt, scope: Scope): string {
  switch (scope) {
    case 'address':
      return `${attempt.action}:${hashKey(getNetwork(attempt.address))}`;
    case 'pair':
      return `${getAccountKeyPrefix(attempt.email)}:${attempt.action}:${hashAttemptAddress(attempt)}`;
    case 'account':
      return `${getAccountKeyPrefix(attempt.email)}:${attempt.action}`;
    case 'device':
      return `${getAccountKeyPrefix(attempt.email)}:${attempt.action}:device`;
  }
}

/**
 * Limits attempts by account and by address without letting attackers lock the owner out: one
 * address is stopped before it exhausts the account's limit, and that limit does not apply to
 * addresses from which the owner has proved their identity. An attacker can share such an address,
 * so a device that has held the account has further attempts of its own.
 */
export class Throttle {
  private readonly limiters = new Map<string, RateLimiterAbstract>();

  constructor(
    private readonly store: Store,
    private readonly limits: Limits['throttles'],
    private readonly clock: Clock,
  ) {}

  /** Counts an attempt before it is evaluated, and throws `rate_limited` if it exceeds a limit. */
  async consumeAttempt(attempt: Attempt): Promise<void> {
    try {
      await this.consumeSharedPoints(attempt);
    } catch (error) {
      if (!(error instanceof ApiError && (await this.isKnownDevice(attempt)))) throw error;
      await this.consumePoint(attempt, 'device');
    }
  }

  /** Uncounts a successful attempt, so that only failures approach a limit. */
  async refundAttempt(attempt: Attempt): Promise<void> {
    await this.getLimiter(attempt, 'address').reward(getKey(attempt, 'address'));
    await this.clearFailures(attempt);
  }

  async clearFailures(attempt: Attempt): Promise<void> {
    await this.getLimiter(attempt, 'pair').delete(getKey(attempt, 'pair'));
    await this.getLimiter(attempt, 'device').delete(getKey(attempt, 'device'));
  }

  /** Exempts the attempt's address from the account-wide limits. */
  trustAddress(userId: Id, attempt: Omit<Attempt, 'action'>): Promise<void> {
    const now = new Date(this.clock());
    return this.store.accounts.saveKnownAddress(userId, hashAttemptAddress(attempt), now);
  }

  private async consumeSharedPoints(attempt: Attempt): Promise<void> {
    await this.consumePoint(attempt, 'address');
    await this.consumePoint(attempt, 'pair');
    if (await this.store.accounts.isKnownAddress(hashAttemptAddress(attempt))) return;
    await this.consumePoint(attempt, 'account');
  }

  private async isKnownDevice({ email, deviceKey }: Attempt): Promise<boolean> {
    if (!deviceKey) return false;
    const account = await this.store.accounts.findAccount('email', email);
    return account !== undefined && deriveDeviceKey(account.id) === deviceKey;
  }

  private async consumePoint(attempt: Attempt, scope: Scope): Promise<void> {
    try {
      await this.getLimiter(attempt, scope).consume(getKey(attempt, scope));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const delayMs = Math.max(rejection.msBeforeNext, 1);
      const delay = formatCount(Math.ceil(delayMs / MS_PER_MINUTE), 'minute');
      throw new ApiError('rate_limited', {
        message: `Too many tries. Please try again in ${delay}.`,
        retryAfterSeconds: Math.ceil(delayMs / MS_PER_SECOND),
      });
    }
  }

  private getLimiter({ action }: Attempt, scope: Scope): RateLimiterAbstract {
    const name = `${action}:${scope}`;
    const limit = this.limits[action][scope === 'device' ? 'pair' : scope];
    const limiter = this.limiters.get(name) ?? this.store.createRateLimiter(limit);
    this.limiters.set(name, limiter);
    return limiter;
  }
}
