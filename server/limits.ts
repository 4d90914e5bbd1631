import type { QueueLimits } from './http/requestQueue';
import type { PageLimits, RateLimit } from './store/Store';

const SECONDS_PER_MINUTE = 60;
const BYTES_PER_MIB = 1024 * 1024;

export type ThrottledAction =
  | 'signUp'
  | 'signIn'
  | 'requestReset'
  | 'confirmReset'
  | 'confirmPassword'
  | 'requestEmailCode'
  | 'requestEmailChange';

/**
 * `address` counts a network address's attempts on all accounts, `pair` its attempts on one
 * account, and `account` the attempts on one account from addresses that it has never used.
 */
export type ThrottleLimits = Record<'address' | 'pair' | 'account', RateLimit>;

export type Limits = {
  account: { maxRows: number; maxBytes: number };
  page: PageLimits;
  /** One account's concurrent requests on one instance. A device sends one at a time. */
  queue: QueueLimits;
  /** Below the app's 15-second request deadline, so a request behind a stalled one is served. */
  stallTimeoutMs: number;
  throttles: Record<ThrottledAction, ThrottleLimits>;
};

function buildThrottleLimits(
  minutes: number,
  attempts: Record<keyof ThrottleLimits, number>,
): ThrottleLimits {
  const duration = minutes * SECONDS_PER_MINUTE;
  return {
    address: { points: attempts.address, duration },
    pair: { points: attempts.pair, duration },
    account: { points: attempts.account, duration },
  };
}

// Each `account` limit exceeds two `pair` windows, so that one address cannot exhaust it.
export const DEFAULT_LIMITS: Limits = {
  account: { maxRows: 750_000, maxBytes: 1024 * BYTES_PER_MIB },
  page: { maxRows: 5_000, maxBytes: 2 * BYTES_PER_MIB },
  queue: { maxLength: 32 },
  stallTimeoutMs: 10_000,
  throttles: {
    signUp: buildThrottleLimits(15, { address: 100, pair: 8, account: 20 }),
    signIn: buildThrottleLimits(15, { address: 100, pair: 8, account: 20 }),
    requestReset: buildThrottleLimits(60, { address: 50, pair: 4, account: 10 }),
    confirmReset: buildThrottleLimits(60, { address: 100, pair: 12, account: 30 }),
    confirmPassword: buildThrottleLimits(15, { address: 100, pair: 8, account: 20 }),
    requestEmailCode: buildThrottleLimits(60, { address: 50, pair: 4, account: 10 }),
    requestEmailChange: buildThrottleLimits(60, { address: 50, pair: 4, account: 10 }),
  },
};
