import assert from 'node:assert';

import { dequal } from 'dequal';

import { listChangedFields, listForeignKeys } from '@domain/records/tables';
import { listOwnerKeys } from '@domain/sync/syncRecord';

/** Stamps are raised by a millisecond per write to stay monotonic. Steps are far further apart. */
const STAMP_TOLERANCE_MS = 500;

/** Maintained by the server, or merged by a rule other than "newest wins". */
const UNCHECKED_FIELDS = ['created_at', 'updated_at', 'other_versions'];

function listDiaryTexts(entry) {
  return entry ? [entry.body, ...entry.other_versions] : [];
}

function isCertainlyLater(write, other) {
  return write.earliestMs > other.latestMs + STAMP_TOLERANCE_MS;
}

/**
 * Records what users did, and checks the final rows against it without using the merge code.
 * A write from a clock that runs ahead counts from some time up to its acknowledgement.
 */
export class WriteLog {
  writes = [];
  writtenTexts = new Set();
  /** Texts that a user replaced or discarded on a device that showed them. */
  removedTexts = new Set();

  recordChanges(device, changes, nowMs) {
    for (const { table, id, before, after, stamp, cascadedFrom } of changes) {
      if (cascadedFrom) continue;
      const fields =
        before && after ? listChangedFields(table, before, after) : Object.keys(after ?? {});
      const stampMs = Date.parse(stamp);
      const times = { earliestMs: Math.min(stampMs, nowMs), latestMs: stampMs };
      this.writes.push({ device, table, id, after, fields, isCreate: !before, ...times });
      if (table === 'diary_entries') this.recordDiaryTexts(before, after);
    }
  }

  recordDiaryTexts(before, after) {
    const texts = listDiaryTexts(after);
    for (const text of texts) this.writtenTexts.add(text);
    for (const text of listDiaryTexts(before))
      if (!texts.includes(text)) this.removedTexts.add(text);
  }

  recordAcknowledgement(device, nowMs) {
    for (const write of this.writes) {
      if (write.device === device) write.latestMs = Math.min(write.latestMs, nowMs);
    }
  }

  listWrites(id) {
    return this.writes.filter((write) => write.id === id);
  }

  /** The upserts of the row and of every row that was ever under it. */
  listSubtreeUpserts(id) {
    const childIds = this.writes
      .filter(({ table, after }) => listOwnerKeys(table, after).some((owner) => owner.id === id))
      .map((write) => write.id);
    return [
      ...this.listWrites(id).filter(({ after }) => after),
      ...[...new Set(childIds)].flatMap((childId) => this.listSubtreeUpserts(childId)),
    ];
  }

  /** Whether a delete named the row or any parent that it ever had. */
  mayHaveBeenDeleted(id) {
    return this.listWrites(id).some(({ table, after }) => {
      const foreignKey = listForeignKeys(table)[0];
      return (
        !after ||
        (foreignKey?.onDelete === 'cascade' && this.mayHaveBeenDeleted(after[foreignKey.field]))
      );
    });
  }

  assertNoLostWrites(rows) {
    for (const write of this.writes) {
      const { table, id } = write;
      const row = rows[table].find((candidate) => candidate.id === id);
      const upserts = this.listSubtreeUpserts(id);
      const deletes = this.listWrites(id).filter(({ after }) => !after);

      // A diary entry survives a delete if it holds text that the deleting device never saw.
      const isFinalDelete = !write.after && table !== 'diary_entries';
      if (isFinalDelete && upserts.every((upsert) => isCertainlyLater(write, upsert))) {
        assert(!row, `A deleted ${table} row came back`);
      }
      const hasNoOwner = listForeignKeys(table)[0]?.onDelete !== 'cascade';
      if (
        write.isCreate &&
        hasNoOwner &&
        deletes.every((other) => isCertainlyLater(write, other))
      ) {
        assert(row, `A ${table} row was lost to an older delete`);
      }
      if (!this.mayHaveBeenDeleted(id)) {
        assert(row, `A ${table} row was lost without a delete`);
        for (const field of write.fields) this.assertNewestValue(table, row, field);
      }
    }
  }

  assertNewestValue(table, row, field) {
    if (UNCHECKED_FIELDS.includes(field)) return;
    const writes = this.listWrites(row.id).filter(({ fields }) => fields.includes(field));
    const expectedValues = writes
      .filter((write) => !writes.some((other) => isCertainlyLater(other, write)))
      .map(({ after }) => after[field]);
    const isForeignKey = listForeignKeys(table)[0]?.field === field;
    if (isForeignKey && expectedValues.some((id) => this.mayHaveBeenDeleted(id)))
      expectedValues.push(null);

    assert(
      expectedValues.some((value) => dequal(value, row[field])),
      `A write to ${table}.${field} was lost: expected ${expectedValues}, found ${row[field]}`,
    );
  }

  assertNoLostDiaryText(rows, rejectedOps) {
    const accountedTexts = new Set([
      ...rows.diary_entries.flatMap(listDiaryTexts),
      ...rejectedOps.map(({ op }) => op.payload.body),
      ...this.removedTexts,
    ]);
    for (const text of this.writtenTexts)
      assert(accountedTexts.has(text), `Diary text ${text} was lost`);
  }
}
