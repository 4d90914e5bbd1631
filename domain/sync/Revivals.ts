import { linkToParents, writeSubtree } from './cascades';
import { isDiaryEntry } from './diaryVersions';
import { mergeDelete, type Deletion } from './mergeDelete';
import { isCascadedFromParent } from './mergeUpsert';
import { getBaseRow, getOpKey, hashTexts } from './ops';
import type { ValidUpsertOp } from './parseOp';
import type { TableRow } from './protocol';
import { getEarlierStamp, UNWRITTEN_STAMP } from './stamps';
import {
  describeRevival,
  findFormerStamps,
  formatKey,
  listOwnerKeys,
  type RecordKey,
  type SyncRecord,
} from './syncRecord';
import type { WorkingSet } from './WorkingSet';
import type { Instant } from '../dates/instant';
import type { Row, TableName } from '../records/types';

type Copy = {
  row: Row;
  /** The stamp of the copy's fields. */
  stamp: Instant;
  pulledAt?: Instant;
  /** The diary texts that the entry held before the device edited it. */
  seenHashes?: readonly string[];
};

/** The stamps of a copy that replaces `tombstone`. None is later than `maxStamp`. */
function getCopyStamps(tombstone: SyncRecord, maxStamp: Instant, pulledAt: Instant | undefined) {
  const formerStamps = findFormerStamps(tombstone.state, pulledAt);
  if (!formerStamps) return { stamp: maxStamp };
  const fieldStamps = Object.entries(formerStamps.field_stamps ?? {}).map(
    ([field, stamp]) => [field, getEarlierStamp(stamp, maxStamp)] as const,
  );
  return {
    stamp: getEarlierStamp(formerStamps.stamp, maxStamp),
    field_stamps: Object.fromEntries(fieldStamps),
  };
}

/**
 * Makes a delete that arrived before a batch act as if it had arrived after it: the deleted rows
 * that the ops need are rebuilt from the device's copies, and their deletes are repeated at the end.
 */
export class Revivals {
  private readonly workingSet: WorkingSet;
  private readonly now: Instant;
  private readonly ancestors: Map<string, Row>;
  private readonly deletions: Deletion[] = [];

  constructor(workingSet: WorkingSet, ancestors: readonly TableRow[], now: Instant) {
    this.workingSet = workingSet;
    this.now = now;
    this.ancestors = new Map(
      ancestors.map(({ table, row }) => [formatKey({ table, id: row.id }), row]),
    );
  }

  /** Revives the rows that the op's row is under and, for an edit, the row as it was before. */
  reviveRows(op: ValidUpsertOp): void {
    const { pulled_at: pulledAt } = op;
    this.reviveOwners(op.table, op.payload, pulledAt);
    if (op.intent === 'resend') this.reviveResentDiaryEntry(op);
    if (!op.changed && (!op.base_hashes || op.import_id)) return;

    const row = getBaseRow(op);
    const seenHashes = isDiaryEntry(row) ? (op.base_hashes ?? hashTexts(row)) : undefined;
    const stamp = op.base?.updated_at ?? UNWRITTEN_STAMP;
    this.reviveOwners(op.table, row, pulledAt);
    this.reviveRow(getOpKey(op), { row, stamp, pulledAt, seenHashes });
  }

  /** Deletes again each revived row that has no newer work on it or under it. */
  repeatDeletes(): void {
    for (const deletion of this.deletions.splice(0).reverse()) {
      const record = this.workingSet.getRecord(deletion.tombstone);
      if (!record) continue;
      const merged = mergeDelete(this.workingSet, record, deletion);
      const state = { ...merged.state, receipts: record.state.receipts };
      writeSubtree(this.workingSet, { ...merged, state });
    }
  }

  private reviveResentDiaryEntry(op: ValidUpsertOp): void {
    const key = getOpKey(op);
    const seenHashes = this.workingSet.getRecord(key)?.state.seen_hashes;
    if (seenHashes) this.reviveRow(key, { row: op.payload, stamp: UNWRITTEN_STAMP, seenHashes });
  }

  private reviveOwners(table: TableName, row: Row, pulledAt: Instant | undefined): void {
    for (const key of listOwnerKeys(table, row)) {
      const owner = this.ancestors.get(formatKey(key));
      if (!owner || this.workingSet.getRecord(key)?.row) continue;
      if (key.table !== table) this.reviveOwners(key.table, owner, pulledAt);
      this.reviveRow(key, { row: owner, stamp: owner.updated_at, pulledAt });
    }
  }

  private reviveRow(key: RecordKey, copy: Copy): void {
    const tombstone = this.workingSet.getRecord(key);
    if (!tombstone || tombstone.row) return;

    // A copy is no work, so its stamps must not be newer than the delete.
    const { stamp: deleteStamp, receipts, is_generated } = tombstone.state;
    const revived = linkToParents(this.workingSet, {
      ...key,
      row: { ...copy.row, updated_at: getEarlierStamp(copy.row.updated_at, deleteStamp) },
      state: {
        ...getCopyStamps(tombstone, getEarlierStamp(copy.stamp, deleteStamp), copy.pulledAt),
        receipts,
        is_generated,
        ...describeRevival(tombstone, this.now, copy.pulledAt),
      },
    });
    if (!revived.ok || !revived.value.row) return;

    this.workingSet.writeRecord(revived.value);
    if (!isCascadedFromParent(tombstone, copy.row)) {
      this.deletions.push({ tombstone, seenHashes: copy.seenHashes });
    }
  }
}
