import { createAction, type Action } from '@reduxjs/toolkit';

import { EMPTY_RECORDS, type Records } from './buckets';
import { RecordsTransaction } from './RecordsTransaction';
import type { RowChange } from './resolveMutations';

export const changesCommitted = createAction<RowChange[]>('records/changesCommitted');

/** A plain reducer: Immer would traverse and freeze every loaded row. */
export function recordsReducer(records: Records = EMPTY_RECORDS, action: Action): Records {
  if (!changesCommitted.match(action)) return records;

  const transaction = new RecordsTransaction(records);
  for (const { table, id, after } of action.payload) {
    if (after) transaction.putRow(table, after);
    else transaction.deleteRow(table, id);
  }
  return transaction.getRecords();
}
