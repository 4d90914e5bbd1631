import { groupBy } from '../collections';
import type { Instant } from '../dates/instant';
import { listDates, type DateRange, type LocalDate, type WeekStart } from '../dates/localDate';
import type { Mutation } from '../records/mutations';
import type { Routine } from '../records/types';
import { getPeriodCount } from '../routines/dueRule';
import { getExpectation } from '../routines/expectation';
import { getFrequencyOn, getPeriod } from '../routines/frequency';
import { writeRoutineDay } from '../routines/routineDays';
import { isCheckedOn, type RoutineLog } from '../routines/routineLog';

/** One day's instance of a routine. `isPlanned` means that the user chose the day for a quota. */
export type Session = { routine: Routine; date: LocalDate; isPlanned: boolean; isChecked: boolean };

export type WeekContext = { week: DateRange; today: LocalDate; weekStart: WeekStart };

/** `count` sessions are still to be placed, each on a different one of `dates`. */
type OpenQuota = { count: number; dates: LocalDate[] };

/** A stored plan has no effect during a break, or once the frequency is no longer a quota. */
export function isPlannedOn(log: RoutineLog, date: LocalDate): boolean {
  return log.dayRows.get(date)?.planned === true && getExpectation(log, date) === 'quota';
}

/** Daily routines have no sessions: they are the same on every day, and the ring shows them. */
export function hasSessionOn(log: RoutineLog, date: LocalDate): boolean {
  const expectation = getExpectation(log, date);
  if (expectation === 'quota') return isPlannedOn(log, date) || isCheckedOn(log, date);
  return expectation === 'check' && getFrequencyOn(log.routine, date).freq_type === 'weekdays';
}

export function listSessions(logs: readonly RoutineLog[], date: LocalDate): Session[] {
  return logs
    .filter((log) => hasSessionOn(log, date))
    .map((log) => ({
      routine: log.routine,
      date,
      isPlanned: isPlannedOn(log, date),
      isChecked: isCheckedOn(log, date),
    }));
}

function isOpenQuotaDate(log: RoutineLog, date: LocalDate, today: LocalDate): boolean {
  return date >= today && getExpectation(log, date) === 'quota' && !isCheckedOn(log, date);
}

export function canPlanOn(log: RoutineLog, date: LocalDate, today: LocalDate): boolean {
  return (
    log.goal.status === 'active' && isOpenQuotaDate(log, date, today) && !isPlannedOn(log, date)
  );
}

/** The part of the quota of `date`'s period that falls to the week, in proportion to its days. */
function countOpenSessions(log: RoutineLog, date: LocalDate, context: WeekContext): number {
  const { week, today, weekStart } = context;
  const { period, target, checkCount } = getPeriodCount(log, date, weekStart);
  const countPlanned = (dates: LocalDate[]) => dates.filter((day) => isPlannedOn(log, day)).length;

  const openDates = listDates(period).filter((day) => isOpenQuotaDate(log, day, today));
  const datesFromWeek = openDates.filter((day) => day >= week.start);
  const weekDates = datesFromWeek.filter((day) => day <= week.end);
  const unplannedCount = target - checkCount - countPlanned(openDates);
  const countFromWeek = unplannedCount + countPlanned(datesFromWeek);
  const weekShare = Math.ceil((countFromWeek * weekDates.length) / datesFromWeek.length);
  return Math.min(weekShare - countPlanned(weekDates), unplannedCount);
}

/** One entry for each period with sessions left: a week can touch two months. */
export function listOpenQuotas(log: RoutineLog, context: WeekContext): OpenQuota[] {
  const { week, today, weekStart } = context;
  const datesByPeriod = groupBy(
    listDates(week).filter((date) => canPlanOn(log, date, today)),
    (date) => getPeriod(getFrequencyOn(log.routine, date), date, weekStart).start,
  );
  return [...datesByPeriod.values()].flatMap((dates) => {
    const count = dates[0] ? Math.min(countOpenSessions(log, dates[0], context), dates.length) : 0;
    return count > 0 ? { count, dates } : [];
  });
}

/** A null `from` places a new session, and a null `to` removes the one on `from`. */
export function moveSession(
  log: RoutineLog,
  from: LocalDate | null,
  to: LocalDate | null,
  now: Instant,
): Mutation[] {
  return [
    ...(from === null ? [] : writeRoutineDay(log, from, { planned: false }, now)),
    ...(to === null ? [] : writeRoutineDay(log, to, { planned: true }, now)),
  ];
}
