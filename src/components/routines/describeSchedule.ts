import { formatShortDate } from '@/shared/format';
import { getLatestDate, type LocalDate, type WeekStart } from '@domain/dates/localDate';
import { describePeriodCount } from '@domain/routines/dueRule';
import { describeFrequency, getFrequencyOn } from '@domain/routines/frequency';
import type { RoutineLog } from '@domain/routines/routineLog';
import { getRoutineState } from '@domain/routines/routineState';

/** The frequency, then the start, the count for `date`'s period or the end: "Every day · 4/7 this week". */
export function describeSchedule(
  log: RoutineLog,
  date: LocalDate,
  today: LocalDate,
  weekStart: WeekStart,
): string {
  const { routine, goal } = log;
  const { start, end } = log.activeRange;
  const state = getRoutineState(routine, goal, today);
  const frequency = getFrequencyOn(routine, state === 'ended' ? end : getLatestDate(date, start));
  const label = describeFrequency(frequency, weekStart);
  switch (state) {
    case 'scheduled':
      return `${label} · starts ${formatShortDate(start, today)}`;
    case 'in_progress':
      return `${label} · ${describePeriodCount(log, date, today, weekStart)}`;
    case 'ended':
      return `${label} · ${end < start ? 'never started' : `until ${formatShortDate(end, today)}`}`;
  }
}
