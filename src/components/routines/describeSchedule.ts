import { formatShortDate } from '@/shared/format';
import type { LocalDate, WeekStart } from '@domain/dates/localDate';
import { describePeriodCount } from '@domain/routines/dueRule';
import { describeFrequency } from '@domain/routines/frequency';
import type { RoutineLog } from '@domain/routines/routineLog';
import { getRoutineState } from '@domain/routines/routineState';

function describeState(log: RoutineLog, date: LocalDate, today: LocalDate, weekStart: WeekStart) {
  const { start, end } = log.activeRange;
  switch (getRoutineState(log.routine, log.goal, today)) {
    case 'scheduled':
      return `starts ${formatShortDate(start, today)}`;
    case 'in_progress':
      return describePeriodCount(log, date, today, weekStart);
    case 'ended':
      return end < start ? 'never started' : `until ${formatShortDate(end, today)}`;
  }
}

/** The frequency, then the start, the count for `date`'s period or the end: "Every day · 4/7 this week". */
export function describeSchedule(
  log: RoutineLog,
  date: LocalDate,
  today: LocalDate,
  weekStart: WeekStart,
): string {
  return `${describeFrequency(log.routine, weekStart)} · ${describeState(log, date, today, weekStart)}`;
}
