import { toInstant, type Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import { expandFieldGroups } from '../records/tables';
import type { TableName } from '../records/types';
import { compareStrings } from '../text/text';

/** The stamp of a field that no op has written. It sorts before every instant. */
export const UNWRITTEN_STAMP: Instant = '';

/** The stamp of what an import adds to a stored row. Any edit is newer. */
export const IMPORTED_STAMP = toInstant(0);

/** Above the longest list plus its removed items, and above the property count of any item. */
export const MAX_ITEM_STAMPS = 1200;
export const MAX_PROPERTY_STAMPS = 5;

export type Stamps = Record<string, Instant>;

/** By item and property. The stamp of `id` is that of the item's addition or removal. */
export type ItemStamps = Record<Id, Stamps>;

/** When each part of a row was written. It holds no user content. */
export type RowStamps = {
  /** The stamp of every field that `field_stamps` does not list. */
  stamp: Instant;
  field_stamps?: Stamps;
  item_stamps?: ItemStamps;
  /** By the hash of a line, or of a diary text: the stamp of its addition or removal. */
  line_stamps?: Stamps;
  /** The stamp of the `create` or `insert` whose values the unwritten fields hold. */
  creation_stamp?: Instant;
  /** Whether that creation edited a text among its initial values. */
  creation_edits_text?: boolean;
  /** The stamp of the delete after which this row was created anew. */
  reset_stamp?: Instant;
  /** The stamp of a to-do's latest skip. */
  skip_stamp?: Instant;
};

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

export function getFieldStamp(stamps: RowStamps, field: string): Instant {
  return stamps.field_stamps?.[field] ?? stamps.stamp;
}

export function getGroupStamp(table: TableName, stamps: RowStamps, field: string): Instant {
  return expandFieldGroups(table, [field])
    .map((member) => getFieldStamp(stamps, member))
    .reduce(getLaterStamp);
}

export function getLatestStamp(stamps: Stamps = {}): Instant {
  return Object.values(stamps).reduce(getLaterStamp, UNWRITTEN_STAMP);
}

export function mergeStamps(left: Stamps = {}, right: Stamps = {}): Stamps {
  const laterEntries = Object.entries(right).filter(
    ([name, stamp]) => stamp > (left[name] ?? UNWRITTEN_STAMP),
  );
  return { ...left, ...Object.fromEntries(laterEntries) };
}

export function raiseStamps(stamps: Stamps, names: readonly string[], stamp: Instant): Stamps {
  return mergeStamps(stamps, Object.fromEntries(names.map((name) => [name, stamp])));
}

export function keepLatestStamps(stamps: Stamps, maxCount: number): Stamps {
  const entries = Object.entries(stamps).sort(([, left], [, right]) => compareStrings(left, right));
  return Object.fromEntries(entries.slice(-maxCount));
}
