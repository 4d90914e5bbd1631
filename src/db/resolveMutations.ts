import type { Instant } from '@domain/dates/instant';
import type { Id } from '@domain/records/ids';
import { deleteRow, putRow, updateRow, type Mutation } from '@domain/records/mutations';
import {
  FOREIGN_KEYS,
  getParentId,
  listChangedFields,
  pickFields,
  TABLE_NAMES,
} from '@domain/records/tables';
import type { Row, TableName } from '@domain/records/types';

import type { Records, TableBuckets } from './buckets';
import { RecordsTransaction } from './RecordsTransaction';

/** The effect of a mutation on one row. An undefined side means that the row does not exist. */
export type RowChange = { table: TableName; id: Id; before?: Row; after?: Row };

/** Resolves `mutations` to row changes in execution order, with cascades and without no-ops. */
export function resolveMutations(
  records: Records,
  mutations: readonly Mutation[],
  updatedAt: Instant,
): RowChange[] {
  const transaction = new RecordsTransaction(records);
  const changes: RowChange[] = [];

  function applyMutation(mutation: Mutation): void {
    const { table, id } = mutation;
    const before = transaction.getRow(table, id);
    if (!before && mutation.kind !== 'put') return;

    if (mutation.kind === 'delete') {
      transaction.deleteRow(table, id);
      listCascades(transaction.getRecords(), table, id).forEach(applyMutation);
      changes.push({ table, id, before });
      return;
    }

    const fields = mutation.kind === 'put' ? mutation.row : mutation.patch;
    const after = { ...before, ...fields, updated_at: updatedAt } as Row;
    if (before && listChangedFields(table, before, after).length === 0) return;
    transaction.putRow(table, after);
    changes.push({ table, id, before, after });
  }

  mutations.forEach(applyMutation);
  return changes;
}

/** The mutations that deleting `parentId` causes in its direct children. */
function listCascades(records: Records, parentTable: TableName, parentId: Id): Mutation[] {
  return TABLE_NAMES.flatMap((table) => {
    const foreignKey = FOREIGN_KEYS[table];
    if (foreignKey?.parentTable !== parentTable) return [];

    const buckets: TableBuckets = records[table];
    return Object.values(buckets)
      .flatMap((bucket) => Object.values(bucket))
      .filter((row) => getParentId(row, foreignKey) === parentId)
      .map((row) =>
        foreignKey.onDelete === 'cascade'
          ? deleteRow(table, row.id)
          : updateRow(table, row.id, { [foreignKey.field]: null }),
      );
  });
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
