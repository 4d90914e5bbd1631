import { toInstant, type Instant } from '../dates/instant';

export function getLaterStamp(left: Instant, right: Instant): Instant {
  return left > right ? left : right;
}

/** `now`, or one millisecond after `previous` if the clock has not passed it yet. */
export function getNextStamp(now: Instant, previous: Instant | undefined): Instant {
  return previous === undefined || now > previous ? now : toInstant(Date.parse(previous) + 1);
}
