import { linkToParents, writeSubtree } from './cascades';
import { isDiaryEntry } from './diaryVersions';
import { mergeDelete, type Deletion } from './mergeDelete';
import { isCascadedFromParent } from './mergeUpsert';
import { getBaseRow, getOpKey, hashTexts } from './ops';
import type { ValidUpsertOp } from './parseOp';
import type { TableRow } from './protocol';
import { clampRow } from './rowStamps';
import { UNWRITTEN_STAMP } from './stamps';
import { formatKey, listOwnerKeys, type MergeState, type RecordKey } from './syncRecord';
import type { WorkingSet } from './WorkingSet';
import type { Instant } from '../dates/instant';
import { listParentLinks } from '../records/tables';
import type { Row, TableName } from '../records/types';

/**
 * Makes a delete that arrived before a batch act as if it had arrived after it: the deleted rows
 * that the ops need are rebuilt from the device's copies, and their deletes are repeated at the end.
 * No field of a rebuilt row counts as written. Devices send their stamped copies once they pull it.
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
    this.reviveOwners(op.table, op.payload);
    this.reviveUndoneLinkTargets(op.table, op.payload);
    if (op.intent === 'resend') this.reviveResentDiaryEntry(op);
    if (!op.changed && (!op.base_hashes || op.import_id)) return;

    const row = getBaseRow(op);
    const seenHashes = isDiaryEntry(row) ? (op.base_hashes ?? hashTexts(row)) : undefined;
    this.reviveOwners(op.table, row);
    this.reviveRow(getOpKey(op), row, seenHashes);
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
    if (seenHashes) this.reviveRow(key, op.payload, seenHashes);
  }

  private reviveOwners(table: TableName, row: Row): void {
    for (const key of listOwnerKeys(table, row)) {
      const owner = this.ancestors.get(formatKey(key));
      if (!owner || this.workingSet.getRecord(key)?.row) continue;
      if (key.table !== table) this.reviveOwners(key.table, owner);
      // Without a tombstone, a restore has erased the owner.
      if (this.workingSet.getRecord(key)) this.reviveRow(key, owner);
      else this.rebuildRow(key, clampRow(owner, this.now));
    }
  }

  /** Revives the list or goal of `row` if the Undo of an import deleted it. */
  private reviveUndoneLinkTargets(table: TableName, row: Row): void {
    for (const { parentTable, parentId, onDelete } of listParentLinks(table, row)) {
      const key = { table: parentTable, id: parentId };
      const target = this.ancestors.get(formatKey(key));
      const record = this.workingSet.getRecord(key);
      if (onDelete !== 'unlink' || !target || record?.row || !record?.state.import_id) continue;
      this.reviveOwners(parentTable, target);
      this.reviveRow(key, target);
    }
  }

  /** `seenHashes` are the diary texts that the entry held before the device edited it. */
  private reviveRow(key: RecordKey, row: Row, seenHashes?: readonly string[]): void {
    const tombstone = this.workingSet.getRecord(key);
    if (!tombstone || tombstone.row) return;

    // A copy is no work, so it must not be newer than the delete.
    const { stamp, receipts, is_generated, work_stamp } = tombstone.state;
    const isRebuilt = this.rebuildRow(key, clampRow(row, stamp), {
      receipts,
      is_generated,
      work_stamp,
    });
    if (isRebuilt && !isCascadedFromParent(tombstone, row)) {
      this.deletions.push({ tombstone, seenHashes });
    }
  }

  /** Returns false if a parent of `row` is unknown or stays deleted. */
  private rebuildRow(key: RecordKey, row: Row, keptState: Partial<MergeState> = {}): boolean {
    this.reviveUndoneLinkTargets(key.table, row);
    const state = { ...keptState, stamp: UNWRITTEN_STAMP, has_history: true, revived_at: this.now };
    const linked = linkToParents(this.workingSet, { ...key, row, state });
    if (!linked.ok || !linked.value.row) return false;
    this.workingSet.writeRecord(linked.value);
    return true;
  }
}
