import type { Instant } from '@domain/dates/instant';
import type { Id } from '@domain/records/ids';
import { deleteRow, putRow, updateRow, type Mutation } from '@domain/records/mutations';
import { listChangedFields, listChildLinks, pickFields } from '@domain/records/tables';
import type { Row, TableName } from '@domain/records/types';
import { getNextStamp } from '@domain/sync/stamps';

import type { Records } from './buckets';
import { RecordsTransaction } from './RecordsTransaction';

/** The effect of a mutation on one row. An undefined side means that the row does not exist. */
export type RowChange = {
  table: TableName;
  id: Id;
  before?: Row;
  after?: Row;
  /** Later than every earlier change to the row. */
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
  const deleteStamps = new Map<Id, Instant>();
  const changes: RowChange[] = [];

  function applyMutation(mutation: Mutation, earliestStamp: Instant, cascadedFrom?: Id): void {
    const { table, id } = mutation;
    const before = transaction.getRow(table, id);
    if (before ? mutation.kind === 'insert' : !('row' in mutation)) return;
    const stamp = getNextStamp(earliestStamp, before?.updated_at ?? deleteStamps.get(id));

    if (mutation.kind === 'delete') {
      transaction.deleteRow(table, id);
      deleteStamps.set(id, stamp);
      for (const cascade of listCascades(transaction, table, id)) applyMutation(cascade, stamp, id);
      changes.push({ table, id, before, stamp, cascadedFrom });
      return;
    }

    const fields = mutation.kind === 'update' ? mutation.patch : mutation.row;
    const after = { ...before, ...fields, updated_at: stamp } as Row;
    if (before && listChangedFields(table, before, after).length === 0) return;
    transaction.putRow(table, after);
    changes.push({ table, id, before, after, stamp, cascadedFrom });
  }

  for (const mutation of mutations) applyMutation(mutation, getEarliestStamp(mutation));
  return changes;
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

/** The mutations that revert `changes`. Fields that `changes` did not touch are left alone. */
export function invertChanges(changes: readonly RowChange[]): Mutation[] {
  return changes
    .map(({ table, id, before, after }) => {
      if (!before) return deleteRow(table, id);
      if (!after) return putRow(table, before);
      return updateRow(table, id, pickFields(before, listChangedFields(table, before, after)));
    })
    .reverse();
}
