import { getOpKey } from './ops';
import type { ValidOp, ValidUpsertOp } from './parseOp';
import { getLaterStamp, getLatestStamp, UNWRITTEN_STAMP } from './stamps';
import { getWorkStamp, isLive, type MergeState, type RecordKey } from './syncRecord';
import type { WorkingSet } from './WorkingSet';
import type { Instant } from '../dates/instant';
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

/** When the latest of the day's increments was added. */
function getAmountStamp(day: RoutineDayRow, { item_stamps }: MergeState): Instant {
  const stamps = day.increments.map(({ id }) => getLatestStamp(item_stamps?.[id]));
  return stamps.reduce(getLaterStamp, UNWRITTEN_STAMP) || day.updated_at;
}

/**
 * Inserts a check for each day that reaches its daily amount with increments that the op's device has
 * not seen, and retracts such a check once the day falls short again. `ops` must already be merged.
 */
export function buildImpliedCheckOps(workingSet: WorkingSet, ops: readonly ValidOp[]): ValidOp[] {
  return listIncrementOps(ops).flatMap((op): ValidOp[] => {
    const dayRecord = workingSet.getRecord(getOpKey(op));
    if (!isLive(dayRecord)) return [];

    const day = dayRecord.row as RoutineDayRow;
    const routineRecord = workingSet.getRecord({ table: 'routines', id: day.routine_id });
    const dailyAmount = (routineRecord?.row as Routine | undefined)?.daily_amount;
    if (!dailyAmount) return [];

    const header = { id: op.id, table: 'routine_checks', row_id: day.id } as const;
    const check = workingSet.getRecord(getOpKey(header));
    const amount = day.amount ?? 0;
    if (isLive(check)) {
      const isImplied = check.state.is_implied && getWorkStamp(check) === UNWRITTEN_STAMP;
      if (amount >= dailyAmount || !isImplied) return [];
      const payload = { updated_at: check.row.updated_at };
      return [{ ...header, op: 'delete', is_retraction: true, payload }];
    }

    if (amount < dailyAmount || amount === (op.payload as RoutineDayRow).amount) return [];
    const payload = buildRoutineCheck(
      day.routine_id,
      day.date,
      getAmountStamp(day, dayRecord.state),
    );
    return [{ ...header, op: 'upsert', intent: 'reinsert', payload, fields: [], is_implied: true }];
  });
}
