import type { Instant } from '@domain/dates/instant';
import { isDerivedId, type Id } from '@domain/records/ids';
import {
  buildEditMutation,
  deleteRow,
  retractCreation,
  retractRow,
  undeleteRow,
  updateRow,
  type Mutation,
} from '@domain/records/mutations';
import { getTableDefinition, listChangedFields, listChildLinks } from '@domain/records/tables';
import type { Row, TableName } from '@domain/records/types';
import { rebaseUndo } from '@domain/records/undo';
import { isDiaryEntry } from '@domain/sync/diaryVersions';
import { rebasePatch } from '@domain/sync/mergeValues';
import { buildBlankRow, isEditedRound, isGeneratedRound } from '@domain/sync/retractions';
import { clampRow } from '@domain/sync/rowStamps';
import { getLaterStamp, getNextStamp } from '@domain/sync/stamps';
import { formatKey, listOwnerKeys } from '@domain/sync/syncRecord';

import type { Records } from './buckets';
import { RecordsTransaction } from './RecordsTransaction';

/** The effect of a mutation on one row. An undefined side means that the row does not exist. */
export type RowChange = {
  table: TableName;
  id: Id;
  before?: Row;
  after?: Row;
  mutation: Mutation;
  /** Later than every earlier change to the row and, for a delete, to the rows under it. */
  stamp: Instant;
  /** The parent whose deletion caused this change. */
  cascadedFrom?: Id;
  importId?: Id;
};

/** Resolves `mutations` to row changes in execution order, with cascades and without no-ops. */
export function resolveMutations(
  records: Records,
  mutations: readonly Mutation[],
  getEarliestStamp: (mutation: Mutation) => Instant,
): RowChange[] {
  const transaction = new RecordsTransaction(records);
  const deleteStamps = new Map<string, Instant>();
  const changes: RowChange[] = [];

  /** Returns the stamp of the change. */
  function applyMutation(requested: Mutation, earliestStamp: Instant, cascadedFrom?: Id): Instant {
    const { table, id } = requested;
    const before =
      'row' in requested
        ? transaction.getCurrentVersion(table, requested.row)
        : transaction.getRow(table, id);
    const mutation = rebaseUndo(requested, before);
    if (!mutation || isNoOp(mutation, before)) return earliestStamp;
    const previousStamp = before?.updated_at ?? deleteStamps.get(formatKey(mutation));
    const stamp = getNextStamp(earliestStamp, previousStamp);

    if (mutation.kind === 'delete') {
      transaction.deleteRow(table, id);
      const deleteStamp = listCascades(transaction, table, id)
        .map((cascade) => applyMutation(cascade, stamp, id))
        .reduce(getLaterStamp, stamp);
      deleteStamps.set(formatKey(mutation), deleteStamp);
      changes.push({ table, id, before, mutation, stamp: deleteStamp, cascadedFrom });
      return deleteStamp;
    }

    const fields =
      mutation.kind === 'update'
        ? rebasePatch(
            table,
            { base: mutation.base ?? {}, current: before ?? {}, incoming: mutation.patch },
            stamp,
          )
        : mutation.row;
    // As on the server, a cascade is no edit, and neither is its Undo.
    const isEdit = !cascadedFrom && !('isRecovery' in mutation);
    const patched = { ...before, ...fields } as Row;
    // An Undo can hold a stamp from the future that sync has since replaced.
    const row = isEdit ? { ...patched, updated_at: stamp } : clampRow(patched, stamp);
    const after = { ...row, ...getTableDefinition(table).getStampedValues?.(row) } as Row;
    if (before && listChangedFields(table, before, after).length === 0) return earliestStamp;
    transaction.putRow(table, after);
    changes.push({ table, id, before, after, mutation, stamp, cascadedFrom });
    return stamp;
  }

  for (const mutation of mutations) applyMutation(mutation, getEarliestStamp(mutation));
  return changes;
}

function isNoOp(mutation: Mutation, row: Row | undefined): boolean {
  if (!row) return !('row' in mutation);
  // Only the server knows whether a delete cleared a round's link, so it decides that case.
  if ('isRetraction' in mutation) return isEditedRound(row);
  return mutation.kind === 'insert' || 'isUndelete' in mutation;
}

/** The mutations that deleting `parentId` causes in its direct children. */
function listCascades(
  transaction: RecordsTransaction,
  parentTable: TableName,
  parentId: Id,
): Mutation[] {
  return listChildLinks(parentTable).flatMap((link) =>
    transaction
      .listChildren(link.table, link, parentId)
      .map((row) =>
        link.onDelete === 'cascade'
          ? deleteRow(link.table, row.id)
          : updateRow(link.table, row.id, { [link.field]: null }),
      ),
  );
}

/** The mutations that revert `changes`. Other fields, and later edits, are left alone. */
export function invertChanges(changes: readonly RowChange[]): Mutation[] {
  // Rows created under a retracted row go by its cascade, so that they stay whenever it does.
  const retractedKeys = new Set(changes.filter(isSharedCreation).map(formatKey));
  const isCascaded = ({ table, before, after }: RowChange) =>
    !before && listOwnerKeys(table, after).some((key) => retractedKeys.has(formatKey(key)));
  return changes
    .filter((change) => !isCascaded(change))
    .reverse()
    .flatMap((change) =>
      invertChange(change).map((inverse) =>
        change.cascadedFrom ? { ...inverse, isRecovery: true } : inverse,
      ),
    );
}

/**
 * Whether another device can create the same row. Imports, diary entries, to-do rounds and rows
 * that can be blank are left out, because each has its own way to spare that device's work.
 */
function isSharedCreation({ table, id, before, after, importId }: RowChange): boolean {
  if (before || !after || importId || !isDerivedId(id)) return false;
  return table !== 'diary_entries' && !isGeneratedRound(after) && !buildBlankRow(table, after);
}

function invertChange(change: RowChange): Mutation[] {
  const { table, id, before, after, mutation, importId } = change;
  if (!after) return before ? [undeleteRow(table, before)] : [];

  const keepLaterEdits = (inverse: Mutation) => ({ ...inverse, undoneRow: after });
  const revertTo = (row: Row) => keepLaterEdits(buildEditMutation(table, after, row));
  if (before) return [revertTo(before)];
  if (mutation.kind === 'insert') {
    return [isSharedCreation(change) ? retractCreation(table, after) : retractRow(table, id)];
  }
  if (isSharedCreation(change)) return [keepLaterEdits(retractCreation(table, after))];

  // The row stays, because its stamps order this Undo against another device's creation of it.
  const blankRow = !importId && buildBlankRow(table, after);
  if (blankRow) return [revertTo(blankRow)];

  // A diary entry that a later mood or version keeps still loses the text that was written.
  const deletion = keepLaterEdits(deleteRow(table, id));
  return isDiaryEntry(after) ? [deletion, revertTo({ ...after, body: '' })] : [deletion];
}
