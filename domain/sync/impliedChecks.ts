import { getCreationEdit, getOpKey } from './ops';
import type { ValidOp, ValidUpsertOp } from './parseOp';
import type { RecordKey } from './syncRecord';
import type { WorkingSet } from './WorkingSet';
import type { Routine, RoutineDayRow } from '../records/types';
import { buildRoutineCheck } from '../routines/checks';

/** The last op of each routine day whose increments `ops` change. */
function listIncrementOps(ops: readonly ValidOp[]): ValidUpsertOp[] {
  const incrementOps = ops.filter(
    (op): op is ValidUpsertOp =>
      op.op === 'upsert' && op.table === 'routine_days' && op.fields.includes('increments'),
  );
  return [...new Map(incrementOps.map((op) => [op.row_id, op])).values()];
}

/** The keys that `buildImpliedCheckOps` may write. A check has the same id as its routine day. */
export function listImpliedCheckKeys(ops: readonly ValidOp[]): RecordKey[] {
  return listIncrementOps(ops).map((op) => ({ table: 'routine_checks', id: op.row_id }));
}

/**
 * A check for each day that reaches its daily amount only with the increments of another device.
 * No device has seen that sum, so none has made the check. `ops` must already be merged.
 */
export function buildImpliedCheckOps(
  workingSet: WorkingSet,
  ops: readonly ValidOp[],
): ValidUpsertOp[] {
  return listIncrementOps(ops).flatMap((op): ValidUpsertOp[] => {
    const table = 'routine_checks';
    const day = workingSet.getRecord(getOpKey(op))?.row as RoutineDayRow | undefined;
    if (!day || workingSet.getRecord({ table, id: day.id })?.row) return [];

    const routineRecord = workingSet.getRecord({ table: 'routines', id: day.routine_id });
    const dailyAmount = (routineRecord?.row as Routine | undefined)?.daily_amount ?? Infinity;
    const sentAmount = (op.payload as RoutineDayRow).amount ?? 0;
    if (sentAmount >= dailyAmount || (day.amount ?? 0) < dailyAmount) return [];

    const payload = buildRoutineCheck(day.routine_id, day.date, day.updated_at);
    const { changed: fields } = getCreationEdit(table, payload);
    return [{ id: op.id, table, row_id: day.id, op: 'upsert', intent: 'create', payload, fields }];
  });
}
