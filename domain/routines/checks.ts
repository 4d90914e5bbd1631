import { isCheckedOn, type RoutineLog } from './routineLog';
import type { Instant } from '../dates/instant';
import { isInRange, type LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import { deleteRow, putRow, type Mutation } from '../records/mutations';
import type { RoutineCheck } from '../records/types';

export function buildRoutineCheck(routineId: Id, date: LocalDate, now: Instant): RoutineCheck {
  const id = deriveId(routineId, date);
  return { id, routine_id: routineId, date, created_at: now, updated_at: now };
}

/** Any day of the active range up to `today` can be checked, including a day off. */
export function canCheckOn(log: RoutineLog, date: LocalDate, today: LocalDate): boolean {
  return date <= today && isInRange(date, log.activeRange);
}

/** Idempotent: returns no mutation if `date` is already checked or cannot be checked. */
export function addCheck(
  log: RoutineLog,
  date: LocalDate,
  today: LocalDate,
  now: Instant,
): Mutation[] {
  if (isCheckedOn(log, date) || !canCheckOn(log, date, today)) return [];
  return [putRow('routine_checks', buildRoutineCheck(log.routine.id, date, now))];
}

export function removeCheck(routineId: Id, date: LocalDate): Mutation {
  return deleteRow('routine_checks', deriveId(routineId, date));
}
