import type { Change, SyncOp } from './protocol';
import { inferStamps } from './rowStamps';
import { getLaterStamp, UNWRITTEN_STAMP, type RowStamps } from './stamps';
import type { Instant } from '../dates/instant';
import type { Row } from '../records/types';

// A skip unticks every step of a to-do, also those whose ticks its device has not pulled. It has a
// stamp of its own, because a write to each step would bring back the ones that were removed.

export type PulledRow = Extract<Change, { op: 'upsert' }>;

export function stampSkip<Stamps extends RowStamps>(stamps: Stamps, stamp: Instant): Stamps {
  return { ...stamps, skip_stamp: getLaterStamp(stamps.skip_stamp ?? UNWRITTEN_STAMP, stamp) };
}

/** `row` without the ticks that are older than its latest skip. */
export function clearSkippedTicks(row: Row, { skip_stamp, item_stamps }: RowStamps): Row {
  if (!skip_stamp || !('checklist' in row)) return row;
  const checklist = row.checklist.map((item) => {
    const tickStamp = item_stamps?.[item.id]?.done;
    return tickStamp && tickStamp < skip_stamp ? { ...item, done: false } : item;
  });
  return { ...row, checklist };
}

/** `change` with the effect on its ticks of the last skip among the row's unacknowledged `ops`. */
export function applyPendingSkip(change: PulledRow, ops: readonly SyncOp[]): PulledRow {
  const skip = ops.findLast((op) => op.op === 'upsert' && op.is_skip);
  if (!skip) return change;
  const { table, payload } = change;
  const stamps = stampSkip(change.stamps ?? inferStamps(table, payload), skip.payload.updated_at);
  return { ...change, payload: clearSkippedTicks(payload, stamps), stamps };
}
