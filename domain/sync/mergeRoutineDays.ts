import { dequal } from 'dequal/lite';

import { getOpKey } from './ops';
import type { ValidOp, ValidUpsertOp } from './parseOp';
import {
  getEarlierStamp,
  getFieldStamp,
  getLaterStamp,
  getLatestStamp,
  UNWRITTEN_STAMP,
} from './stamps';
import { getWorkStamp, isLive, type MergeState, type RecordKey } from './syncRecord';
import type { WorkingSet } from './WorkingSet';
import { sumAmounts } from '../amounts/amounts';
import { groupBy } from '../collections';
import type { Instant } from '../dates/instant';
import { deriveId, type Id } from '../records/ids';
import { sumIncrements } from '../records/schemas/routine';
import { pickFields } from '../records/tables';
import type { Routine, RoutineDayRow, Row } from '../records/types';
import { buildRoutineCheck } from '../routines/checks';
import { getRemainderId } from '../routines/dayAmounts';

// What ties a routine day's amount to its check when devices merge. The two rows have the same id.

const AMOUNT_FIELDS = ['amount', 'increments'];

/**
 * A check and its Undo together change no increment of their day. Another device's check adds an
 * increment with the same id, which the Undo would otherwise remove while it spares that check.
 */
export function omitUndoneAmounts(ops: readonly ValidOp[]): ValidOp[] {
  const opsByRowId = groupBy(ops, (op) => op.row_id);
  const findDayEdit = (rowId: Id, stamp: Instant) =>
    opsByRowId
      .get(rowId)
      ?.filter((op) => op.op === 'upsert')
      .find(({ table, payload }) => table === 'routine_days' && payload.updated_at === stamp);

  const replacements = new Map<ValidOp, ValidOp>();
  for (const op of ops) {
    if (op.op !== 'delete' || op.table !== 'routine_checks' || !op.creation) continue;
    const edit = findDayEdit(op.row_id, op.creation.updated_at);
    const undo = findDayEdit(op.row_id, op.payload.updated_at);
    if (!edit?.base || !undo) continue;

    const initialFields = pickFields(edit.base, AMOUNT_FIELDS);
    if (!dequal(initialFields, pickFields(undo.payload, AMOUNT_FIELDS))) continue;
    replacements.set(edit, { ...edit, payload: { ...edit.payload, ...initialFields } as Row });
    replacements.set(undo, { ...undo, base: { ...undo.base, ...initialFields } });
  }
  return ops.map((op) => replacements.get(op) ?? op);
}

/** The last op of each routine day whose increments `ops` change. */
function listIncrementOps(ops: readonly ValidOp[]): ValidUpsertOp[] {
  const incrementOps = ops.filter(
    (op): op is ValidUpsertOp =>
      op.op === 'upsert' && op.table === 'routine_days' && op.fields.includes('increments'),
  );
  return [...new Map(incrementOps.map((op) => [op.row_id, op])).values()];
}

/** The days whose increments `ops` change, or whose check they delete. */
function listChangedDayIds(ops: readonly ValidOp[]): Id[] {
  const checkDeletes = ops.filter(({ op, table }) => op === 'delete' && table === 'routine_checks');
  return [...listIncrementOps(ops), ...checkDeletes].map((op) => op.row_id);
}

/** The keys that `restoreCheckedAmounts` and `buildImpliedCheckOps` read and write. */
export function listRoutineDayKeys(ops: readonly ValidOp[]): RecordKey[] {
  return listChangedDayIds(ops).flatMap((id): RecordKey[] => [
    { table: 'routine_days', id },
    { table: 'routine_checks', id },
  ]);
}

/** With `stamp`, null unless the routine has had its daily amount since before that time. */
function findDailyAmount(workingSet: WorkingSet, day: RoutineDayRow, stamp?: Instant) {
  const record = workingSet.getRecord({ table: 'routines', id: day.routine_id });
  if (!isLive(record) || (stamp && stamp <= getFieldStamp(record.state, 'daily_amount')))
    return null;
  return (record.row as Routine).daily_amount;
}

function stampCheckUndos(workingSet: WorkingSet, ops: readonly ValidOp[]): void {
  for (const op of ops) {
    if (op.op !== 'delete' || op.table !== 'routine_checks' || !op.creation) continue;
    const record = workingSet.getRecord({ table: 'routine_days', id: op.row_id });
    if (!isLive(record)) continue;
    // The day's stamp is the earlier one if the server has clamped it.
    const stamp = getEarlierStamp(op.payload.updated_at, record.row.updated_at);
    const check_undo_stamp = getLaterStamp(stamp, record.state.check_undo_stamp ?? UNWRITTEN_STAMP);
    workingSet.writeRecord({ ...record, state: { ...record.state, check_undo_stamp } });
  }
}

/**
 * Checks from two devices share the day's remainder increment, so the Undo of one reverts it while
 * the other stays. Such a day gets an increment that raises it to the daily amount again. Until a
 * device writes that increment it is recomputed, so the order of arrival does not matter.
 */
export function restoreCheckedAmounts(workingSet: WorkingSet, ops: readonly ValidOp[]): void {
  stampCheckUndos(workingSet, ops);
  for (const id of listChangedDayIds(ops)) {
    const record = workingSet.getRecord({ table: 'routine_days', id });
    if (!isLive(record)) continue;

    const day = record.row as RoutineDayRow;
    const increments = restoreIncrement(workingSet, day, record.state);
    if (dequal(increments, day.increments)) continue;
    const row = { ...day, increments, amount: sumIncrements(increments) };
    workingSet.writeRecord({ ...record, row });
  }
}

function restoreIncrement(
  workingSet: WorkingSet,
  day: RoutineDayRow,
  { item_stamps = {}, check_undo_stamp = UNWRITTEN_STAMP }: MergeState,
): RoutineDayRow['increments'] {
  const remainderId = getRemainderId({ routine: { id: day.routine_id } });
  const restoredId = deriveId(day.id, 'restored');
  if (item_stamps[restoredId]) return day.increments;

  const getStamp = (id: Id) => getLatestStamp(item_stamps[id]);
  const remainderStamp = getStamp(remainderId);
  const increments = day.increments.filter(({ id }) => id !== restoredId);
  const check = workingSet.getRecord({ table: 'routine_checks', id: day.id });
  const checkStamp =
    isLive(check) && !check.state.import_id ? getWorkStamp(check) : UNWRITTEN_STAMP;
  const hasLostRemainder =
    checkStamp !== UNWRITTEN_STAMP &&
    checkStamp < remainderStamp &&
    (remainderStamp <= check_undo_stamp || increments.every(({ id }) => id !== remainderId));
  if (!hasLostRemainder) return increments;

  const dailyAmount = findDailyAmount(workingSet, day, check?.row?.created_at);
  if (!dailyAmount) return day.increments;
  const earlierSteps = increments.filter(({ id }) => getStamp(id) <= remainderStamp);
  const amount = sumAmounts([dailyAmount, ...earlierSteps.map((step) => -step.amount)]);
  return amount > 0 ? [{ id: restoredId, amount }, ...increments] : increments;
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
    const dailyAmount = findDailyAmount(workingSet, day);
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
