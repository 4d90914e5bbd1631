import { canCheckOn } from './checks';
import { getExpectation } from './expectation';
import { isCheckedOn, type RoutineLog } from './routineLog';
import type { Instant } from '../dates/instant';
import { listDates, type DateRange, type LocalDate } from '../dates/localDate';
import { deriveId } from '../records/ids';
import { putRow, updateRow, type Mutation } from '../records/mutations';
import type { RoutineDayRow } from '../records/types';
import { buildRow } from '../records/validation';

/** `future` includes an unchecked today. `rest` includes a past day that a quota did not use. */
export type DayStatus = 'checked' | 'missed' | 'break' | 'rest' | 'future' | 'outside';

export type RoutineDay = { date: LocalDate; status: DayStatus; canCheck: boolean };

type DayFields = Partial<Pick<RoutineDayRow, 'amount' | 'note' | 'planned'>>;

export function getDayStatus(log: RoutineLog, date: LocalDate, today: LocalDate): DayStatus {
  if (isCheckedOn(log, date)) return 'checked';
  const expectation = getExpectation(log, date);
  if (expectation !== 'check' && expectation !== 'quota') return expectation;
  if (date >= today) return 'future';
  return expectation === 'check' ? 'missed' : 'rest';
}

export function listRoutineDays(log: RoutineLog, range: DateRange, today: LocalDate): RoutineDay[] {
  return listDates(range).map((date) => ({
    date,
    status: getDayStatus(log, date, today),
    canCheck: canCheckOn(log, date, today),
  }));
}

/**
 * Writes valid `fields` to the routine's row for `date`, and keeps its other fields. An emptied row
 * is not deleted, because the delete could remove a field that another device wrote.
 */
export function writeRoutineDay(
  { routine, dayRows }: RoutineLog,
  date: LocalDate,
  fields: DayFields,
  now: Instant,
): Mutation[] {
  const id = deriveId(routine.id, date);
  if (dayRows.has(date)) return [updateRow('routine_days', id, fields)];
  if (!Object.values(fields).some(Boolean)) return [];
  const row = buildRow('routine_days', { ...fields, id, routine_id: routine.id, date }, now);
  return [putRow('routine_days', row)];
}
