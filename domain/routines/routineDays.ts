import { getAmountShare } from './dayAmounts';
import { getExpectation } from './expectation';
import { canCheckOn, getLifetimeLog, isCheckedOn, listDayIds, type RoutineLog } from './routineLog';
import type { Instant } from '../dates/instant';
import { listDates, type DateRange, type LocalDate } from '../dates/localDate';
import { deriveId } from '../records/ids';
import { putRow, updateRow, type Mutation } from '../records/mutations';
import type { RoutineDayRow } from '../records/types';
import { buildRow } from '../records/validation';
import { compareStrings } from '../text/text';

/** `future` includes an unchecked today. `rest` includes a past day that a quota did not use. */
export type DayStatus = 'checked' | 'missed' | 'break' | 'rest' | 'future' | 'outside';

export type RoutineDay = {
  date: LocalDate;
  status: DayStatus;
  canCheck: boolean;
  amountShare: number;
};

type DayFields = Partial<Pick<RoutineDayRow, 'amount' | 'increments' | 'note' | 'planned'>>;

export function getDayStatus(log: RoutineLog, date: LocalDate, today: LocalDate): DayStatus {
  if (isCheckedOn(log, date)) return 'checked';
  const expectation = getExpectation(log, date);
  if (expectation !== 'check' && expectation !== 'quota') return expectation;
  if (date >= today) return 'future';
  return expectation === 'check' ? 'missed' : 'rest';
}

/** The days of a predecessor have their status, as they are in the count, but cannot be checked. */
export function listRoutineDays(log: RoutineLog, range: DateRange, today: LocalDate): RoutineDay[] {
  return listDates(range).map((date) => ({
    date,
    status: getDayStatus(getLifetimeLog(log), date, today),
    canCheck: canCheckOn(log, date, today),
    amountShare: getAmountShare(log, date),
  }));
}

/** False for a row that is only planned, or was emptied. */
export function isLoggedDay({ amount, note }: RoutineDayRow): boolean {
  return amount !== null || Boolean(note);
}

/** Newest first. */
export function listNotedDays({ dayRows }: RoutineLog): RoutineDayRow[] {
  return [...dayRows.values()]
    .filter(({ note }) => note)
    .sort((left, right) => compareStrings(right.date, left.date));
}

export function updateRoutineDay(log: RoutineLog, date: LocalDate, fields: DayFields): Mutation[] {
  return listDayIds(log, date).map((id) => updateRow('routine_days', id, fields));
}

/**
 * Writes valid `fields` to the routine's row for `date`, and keeps its other fields. An emptied row
 * is not deleted, because the delete could remove a field that another device wrote.
 */
export function writeRoutineDay(
  log: RoutineLog,
  date: LocalDate,
  fields: DayFields,
  now: Instant,
): Mutation[] {
  const { routine, dayRows } = log;
  if (dayRows.has(date)) return updateRoutineDay(log, date, fields);
  if (!fields.amount && !fields.note && !fields.planned) return [];
  const id = deriveId(routine.id, date);
  const row = buildRow('routine_days', { ...fields, id, routine_id: routine.id, date }, now);
  return [putRow('routine_days', row)];
}
