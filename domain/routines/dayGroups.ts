import { isDueOn } from './dueRule';
import { getExpectation, isRestDay } from './expectation';
import { getFrequencyOn, getPeriodUnit, type PeriodUnit } from './frequency';
import { memoizeByLog } from './memoizeByLog';
import { isCheckedOn, isEndedByGoal, type RoutineLog } from './routineLog';
import { compareRoutineOrder } from './routineOrder';
import {
  getMonthRange,
  getWeekRange,
  isInRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import type { Id } from '../records/ids';

/** `week` and `month` hold the routines whose quota for that period is met. */
export type DayGroup = 'due' | PeriodUnit | 'break';

export type DayGroups = Record<DayGroup, Id[]>;

function getDayGroup(
  log: RoutineLog,
  date: LocalDate,
  today: LocalDate,
  weekStart: WeekStart,
): DayGroup | null {
  const expectation = getExpectation(log, date);
  const isChecked = isCheckedOn(log, date);
  const wasEndedToday = isEndedByGoal(log) && date >= today;
  if (expectation === 'outside' || (wasEndedToday && !isChecked)) return null;

  if (expectation === 'break') return isRestDay(log, date) ? null : 'break';
  if (isDueOn(log, date, weekStart)) return 'due';
  if (expectation === 'quota') return getPeriodUnit(getFrequencyOn(log.routine, date));
  // A check on a day off stays listed, so that it can be removed.
  return isChecked ? 'due' : null;
}

const getMemoizedDayGroup = memoizeByLog(getDayGroup);

/** The routines that a day lists, in display order. */
export function groupDayRoutines(
  logs: readonly RoutineLog[],
  date: LocalDate,
  today: LocalDate,
  weekStart: WeekStart,
): DayGroups {
  const groups: DayGroups = { due: [], week: [], month: [], break: [] };
  for (const log of [...logs].sort(compareRoutineOrder)) {
    const group = getMemoizedDayGroup(log, date, today, weekStart);
    if (group) groups[group].push(log.routine.id);
  }
  return groups;
}

/** "Done this week", or "Done that week" if `today` is in another period than `date`. */
export function describeDayGroup(
  group: DayGroup,
  date: LocalDate,
  today: LocalDate,
  weekStart: WeekStart,
): string {
  if (group === 'due') return 'Due routines';
  if (group === 'break') return 'On a break';
  const period = group === 'month' ? getMonthRange(date) : getWeekRange(date, weekStart);
  return `Done ${isInRange(today, period) ? 'this' : 'that'} ${group}`;
}
