import { toInstant, type Instant } from '../dates/instant';

/** The stamp of a field that no op has written. It sorts before every instant. */
export const UNWRITTEN_STAMP: Instant = '';

type Write = { stamp: Instant; value: unknown };

/** Between equal stamps the greater JSON wins, so that the order of arrival does not matter. */
export function isNewerWrite(write: Write, other: Write): boolean {
  if (write.stamp !== other.stamp) return write.stamp > other.stamp;
  return JSON.stringify(write.value) > JSON.stringify(other.value);
}

export function getEarlierStamp(left: Instant, right: Instant): Instant {
  return left < right ? left : right;
}

export function getLaterStamp(left: Instant, right: Instant): Instant {
  return left > right ? left : right;
}

/** `now`, or one millisecond after `previous` if the clock has not passed it yet. */
export function getNextStamp(now: Instant, previous: Instant | undefined): Instant {
  return previous === undefined || now > previous ? now : toInstant(Date.parse(previous) + 1);
}

export function raiseStamps(
  stamps: Record<string, Instant>,
  names: readonly string[],
  stamp: Instant,
): Record<string, Instant> {
  const raised = names.map((name) => [name, getLaterStamp(stamps[name] ?? UNWRITTEN_STAMP, stamp)]);
  return { ...stamps, ...Object.fromEntries(raised) };
}
