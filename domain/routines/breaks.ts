import { getBreakRange } from './breakRanges';
import { getExpectation } from './expectation';
import {
  getLifetimeLog,
  isBreakDay,
  isCheckedOn,
  listBreaksOn,
  type RoutineLog,
} from './routineLog';
import type { Instant } from '../dates/instant';
import { addDays, DAYS_PER_WEEK, type DateRange, type LocalDate } from '../dates/localDate';
import { deriveUnusedId, type Id } from '../records/ids';
import { deleteRow, putRow, updateRow, type Mutation } from '../records/mutations';
import type { Break, RowInput } from '../records/types';
import { buildRow } from '../records/validation';
import { compareStrings } from '../text/text';

export type BreakState = 'current' | 'upcoming' | 'past';

/** `fields` must be valid. Omit `routine_id` for every routine, and `end_date` for an open end. */
export function startBreak(fields: RowInput<'breaks'>, now: Instant): Mutation[] {
  return [putRow('breaks', buildRow('breaks', fields, now))];
}

/** Makes `today` the first day after the break. A break without a day before `today` is deleted. */
export function endBreak(row: Break, today: LocalDate): Mutation[] {
  const { start, end } = getBreakRange(row);
  if (end < today) return [];
  if (start >= today) return [deleteRow('breaks', row.id)];
  return [updateRow('breaks', row.id, { end_date: addDays(today, -1) })];
}

/** An earlier skip from the same date keeps its id after an edit moves it to other dates. */
export function deriveSkipId(routineId: Id, start: LocalDate, breaks: readonly Break[]): Id {
  return deriveUnusedId(routineId, `skip/${start}`, breaks);
}

/** The same on every device, whether or not it has pulled a continuation. */
function getFirstRoutineId({ routine, lineage }: RoutineLog): Id {
  return (lineage?.predecessors[0] ?? routine).id;
}

/** A break for one routine, whose id derives from `range.start`, so that two devices make one. */
export function skipDays(
  log: RoutineLog,
  range: DateRange,
  now: Instant,
  routineId = log.routine.id,
): Mutation[] {
  const id = deriveSkipId(getFirstRoutineId(log), range.start, getLifetimeLog(log).breaks);
  return startBreak(
    { id, routine_id: routineId, start_date: range.start, end_date: range.end },
    now,
  );
}

/** Its id differs from that of a skip on `start`, which would otherwise replace it in a merge. */
export function skipWeek(log: RoutineLog, start: LocalDate, now: Instant): Mutation[] {
  const id = deriveUnusedId(getFirstRoutineId(log), `week/${start}`, getLifetimeLog(log).breaks);
  const end_date = addDays(start, DAYS_PER_WEEK - 1);
  return startBreak({ id, routine_id: log.routine.id, start_date: start, end_date }, now);
}

/** Idempotent: returns no mutation if `date` is checked or is already a break day. */
export function skipDay(log: RoutineLog, date: LocalDate, now: Instant): Mutation[] {
  if (isCheckedOn(log, date) || isBreakDay(log, date)) return [];
  return skipDays(log, { start: date, end: date }, now);
}

/** Whether `date` is unchecked and expects something that a skip would take away. */
export function canSkipOn(log: RoutineLog, date: LocalDate): boolean {
  const expectation = getExpectation(log, date);
  return (expectation === 'check' || expectation === 'quota') && !isCheckedOn(log, date);
}

/** A skip is a break of one day for one routine. */
export function isSkip({ routine_id, start_date, end_date }: Break): boolean {
  return routine_id !== null && start_date === end_date;
}

export function listSkips(log: RoutineLog, date: LocalDate): Break[] {
  return listBreaksOn(log, date).filter(isSkip);
}

/** The routine's own break that makes `date` a break day. A longer break precedes a skip. */
export function findOwnBreak(log: RoutineLog, date: LocalDate): Break | undefined {
  if (!isBreakDay(log, date)) return undefined;
  const ownBreaks = listBreaksOn(log, date).filter(({ routine_id }) => routine_id !== null);
  return ownBreaks.find((row) => !isSkip(row)) ?? ownBreaks[0];
}

/** Leaves longer breaks, and breaks from every routine, as they are. */
export function unskipDay(log: RoutineLog, date: LocalDate): Mutation[] {
  return listSkips(log, date).map(({ id }) => deleteRow('breaks', id));
}

export function getBreakState(row: Break, today: LocalDate): BreakState {
  const { start, end } = getBreakRange(row);
  if (end < today) return 'past';
  return start > today ? 'upcoming' : 'current';
}

/** The breaks that have a day in `range`, earliest first. */
export function listBreaksInRange(breaks: readonly Break[], range: DateRange): Break[] {
  return breaks
    .filter((row) => row.start_date <= range.end && getBreakRange(row).end >= range.start)
    .sort((left, right) => compareStrings(left.start_date, right.start_date));
}
