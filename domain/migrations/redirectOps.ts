import { appendSuccessor, endRoutineBefore, moveCheck, SCHEDULE_FIELDS } from './routineChains';
import type { Id } from '../records/ids';
import type { Routine, RoutineCheck, TableName } from '../records/types';
import type { SyncOp } from '../sync/protocol';
import type { Redirect } from '../sync/syncRecord';

type Lookups = {
  findRedirect(table: TableName, id: Id): Redirect | undefined;
  findRoutine(id: Id): Routine | undefined;
};

/**
 * Rewrites the ops that name a joined successor, or one of its checks, to name the joined routine.
 * Every other op keeps its reference.
 */
export function redirectOps(ops: readonly SyncOp[], lookups: Lookups): SyncOp[] {
  const movedCheckIds = new Map<Id, Id>();
  const deletedIds = new Set(ops.filter((op) => op.op === 'delete').map((op) => op.row_id));

  function redirectCheckOp(op: SyncOp): SyncOp {
    if (op.op === 'delete') {
      const row_id = movedCheckIds.get(op.row_id) ?? lookups.findRedirect(op.table, op.row_id)?.id;
      return row_id ? { ...op, row_id } : op;
    }
    const check = op.payload as RoutineCheck;
    const payload = moveCheck(check, lookups.findRedirect('routines', check.routine_id)?.id);
    if (payload === check) return op;
    movedCheckIds.set(check.id, payload.id);
    return { ...op, row_id: payload.id, payload };
  }

  function redirectRoutineOp(op: SyncOp): SyncOp {
    const redirect = lookups.findRedirect(op.table, op.row_id);
    const routine = redirect && lookups.findRoutine(redirect.id);
    if (!routine || deletedIds.has(routine.id)) return op;

    const { updated_at } = op.payload;
    if (op.op === 'upsert') {
      const payload = { ...appendSuccessor(routine, op.payload as Routine), updated_at };
      return { ...op, row_id: routine.id, payload };
    }
    // Deleting a successor left its predecessors, so the joined routine ends where it began.
    const payload = { ...endRoutineBefore(routine, redirect.date), updated_at };
    return { ...op, op: 'upsert', row_id: routine.id, payload, changed: SCHEDULE_FIELDS };
  }

  return ops.map((op) => {
    if (op.table === 'routines') return redirectRoutineOp(op);
    return op.table === 'routine_checks' ? redirectCheckOp(op) : op;
  });
}
