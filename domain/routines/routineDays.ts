import { canCheckOn } from './checks';
import { getExpectation } from './expectation';
import { isCheckedOn, type RoutineLog } from './routineLog';
import { listDates, type DateRange, type LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';

export type RoutineDay = {
  date: LocalDate;
  routineId: Id;
  /** `off` is a day off, or a date outside the active range. */
  status: 'checked' | 'open' | 'off';
  canCheck: boolean;
};

function getStatus(log: RoutineLog, date: LocalDate): RoutineDay['status'] {
  if (isCheckedOn(log, date)) return 'checked';
  return ['check', 'quota'].includes(getExpectation(log, date)) ? 'open' : 'off';
}

export function listRoutineDays(log: RoutineLog, range: DateRange, today: LocalDate): RoutineDay[] {
  return listDates(range).map((date) => ({
    date,
    routineId: log.routine.id,
    status: getStatus(log, date),
    canCheck: canCheckOn(log, date, today),
  }));
}
