import { mergeBatch } from '@domain/sync/mergeBatch';
import { parseOp } from '@domain/sync/parseOp';
import { formatKey } from '@domain/sync/syncRecord';

import { getStamp } from './ops';

export const USER_ID = '3f2c1b0a-9d8e-4f7a-8b6c-5d4e3f2a1b0c';

/** The server's merge over a Map, for unit tests of the merge rules. */
export class MergedAccount {
  records = new Map();

  constructor(ops = []) {
    for (const op of ops) this.push([op]);
  }

  push(ops, context = {}) {
    const validOps = ops.map((op) => {
      const result = parseOp(op, USER_ID);
      if (!result.ok) throw new Error(`Invalid op: ${result.message}`);
      return result.value;
    });
    const steps = mergeBatch([...this.records.values()], validOps, {
      now: getStamp(10_000),
      isAccountFull: false,
      ...context,
    });
    let step = steps.next();
    while (!step.done) step = steps.next();
    const result = step.value;
    for (const record of result.written) this.records.set(formatKey(record), record);
    return result;
  }

  /** Null for a tombstone, and undefined for an unknown id. */
  getRow(table, { id }) {
    return this.records.get(formatKey({ table, id }))?.row;
  }

  getRowsByKey() {
    return Object.fromEntries([...this.records].map(([key, { row }]) => [key, row]));
  }
}
