import { redirectOps } from '@domain/migrations/redirectOps';
import type { Id } from '@domain/records/ids';
import type { Routine } from '@domain/records/types';
import { parseOp, type ValidOp } from '@domain/sync/parseOp';
import { formatKey, type SyncRecord } from '@domain/sync/syncRecord';

import { readVerifiedSnapshot } from './snapshot';
import type { AccountRecords } from '../store/Store';

/**
 * Redirects the ops that were queued before a migration joined the routines that they name.
 * Resolves to undefined if none of `namedRecords` has moved.
 */
export async function followRedirects(
  records: AccountRecords,
  namedRecords: readonly SyncRecord[],
  { userId, ops }: { userId: Id; ops: readonly ValidOp[] },
): Promise<ValidOp[] | undefined> {
  const movedRecords = namedRecords.filter(({ row, state }) => !row && state.moved_to);
  if (movedRecords.length === 0) return undefined;

  const redirects = new Map(
    movedRecords.map((record) => [formatKey(record), record.state.moved_to]),
  );
  const targetKeys = movedRecords.flatMap(({ table, state }) =>
    table === 'routines' && state.moved_to ? { table, id: state.moved_to.id } : [],
  );
  const { records: targets } = await readVerifiedSnapshot(records, targetKeys);

  const syncOps = ops.map((op) => ({ ...op, created_at: op.payload.updated_at }));
  const redirectedOps = redirectOps(syncOps, {
    findRedirect: (table, id) => redirects.get(formatKey({ table, id })),
    findRoutine: (id) =>
      (targets.find((target) => target.id === id)?.row as Routine | null) ?? undefined,
  });
  return ops.map((op, index) => {
    const redirectedOp = redirectedOps[index];
    if (redirectedOp === syncOps[index]) return op;
    // The joined routine exists, so a whole successor is an edit of the fields that it carried.
    const changed = op.table === 'routines' && op.op === 'upsert' ? { changed: op.fields } : {};
    const result = parseOp({ ...redirectedOp, ...changed }, userId);
    return result.ok ? result.value : op;
  });
}
