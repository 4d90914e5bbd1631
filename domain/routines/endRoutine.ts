import { getDayAmount } from './dayAmounts';
import { isCheckedOn, type RoutineLog } from './routineLog';
import { addDays, getLatestDate, type LocalDate } from '../dates/localDate';

/** The earliest end date that keeps every check and amount, and does not precede the start. */
export function getImmediateEndDate(log: RoutineLog, today: LocalDate): LocalDate {
  return isCheckedOn(log, today) || getDayAmount(log, today) > 0
    ? today
    : getLatestDate(log.routine.start_date, addDays(today, -1));
}
