import { listSkips, skipDays, unskipDay } from './breaks';
import { putCheck, writeCheck } from './checks';
import { buildAmountFields } from './dayAmounts';
import { writeRoutineDay } from './routineDays';
import { isCheckedOn, type RoutineLog } from './routineLog';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import type { Mutation } from '../records/mutations';
import type { Routine, RoutineDayRow } from '../records/types';
import { mergeLines } from '../sync/mergeSequences';

/** The editable state of one day of a routine. */
type DayDraft = Pick<RoutineDayRow, 'amount' | 'note'> & { isChecked: boolean; isSkipped: boolean };

export function getDayDraft(log: RoutineLog, date: LocalDate): DayDraft {
  const { amount = null, note = null } = log.dayRows.get(date) ?? {};
  return {
    amount,
    note,
    isChecked: isCheckedOn(log, date),
    isSkipped: listSkips(log, date).length > 0,
  };
}

/** Checking raises `amount` to the daily amount, and unchecking clears it. */
export function getCheckPatch(
  { daily_amount }: Routine,
  amount: number | null,
  isChecked: boolean,
): Partial<DayDraft> {
  if (!isChecked) return { isChecked, amount: null };
  return {
    isChecked,
    amount: daily_amount === null ? amount : Math.max(amount || 0, daily_amount),
  };
}

/** An amount is a check exactly if it reaches the daily amount. */
export function getAmountPatch(dailyAmount: number, amount: number | null): Partial<DayDraft> {
  return { amount: amount === 0 ? null : amount, isChecked: (amount ?? 0) >= dailyAmount };
}

/** Writes only what differs between `before` and the valid `after`. */
export function editRoutineDay(
  log: RoutineLog,
  date: LocalDate,
  { before, after }: { before: DayDraft; after: DayDraft },
  now: Instant,
): Mutation[] {
  // A pull can have changed the note since `before` was read.
  const storedNote = getDayDraft(log, date).note ?? '';
  const note = mergeLines(before.note ?? '', storedNote, after.note ?? '').trim() || null;
  const fields = {
    ...(after.amount !== before.amount && buildAmountFields(log, after.amount)),
    ...(after.note !== before.note && { note }),
  };
  const mutations = Object.keys(fields).length > 0 ? writeRoutineDay(log, date, fields, now) : [];
  if (after.isChecked !== before.isChecked) {
    mutations.push(...writeCheck(log, date, after.isChecked, now));
  } else if (after.isChecked && after.amount !== before.amount) {
    // A new amount checks the day anew, so that an older uncheck on another device loses.
    mutations.push(putCheck(log, date, now));
  }
  if (before.isSkipped && !after.isSkipped) mutations.push(...unskipDay(log, date));
  if (!before.isSkipped && after.isSkipped && !after.isChecked) {
    mutations.push(...skipDays(log, { start: date, end: date }, now));
  }
  return mutations;
}
