import { canCheckOn } from './checks';
import { isDayOff } from './frequency';
import { findLogForDate, isCheckedOn, type RoutineLog } from './routineLog';
import { listDates, type DateRange, type LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';

export type RoutineDay = {
  date: LocalDate;
  /** The routine that a check on `date` belongs to: this one or a predecessor. */
  routineId: Id;
  /** `off` is a day off, or a date outside the active range. */
  status: 'checked' | 'open' | 'off';
  canCheck: boolean;
};

function getStatus(log: RoutineLog | undefined, date: LocalDate): RoutineDay['status'] {
  if (!log) return 'off';
  if (isCheckedOn(log, date)) return 'checked';
  return isDayOff(log.routine, date) ? 'off' : 'open';
}

export function listRoutineDays(log: RoutineLog, range: DateRange, today: LocalDate): RoutineDay[] {
  return listDates(range).map((date) => {
    const member = findLogForDate(log, date);
    return {
      date,
      routineId: (member ?? log).routine.id,
      status: getStatus(member, date),
      canCheck: member !== undefined && canCheckOn(member, date, today),
    };
  });
}
