import type { SearchResult } from '@/db/selectors/search';
import { formatAmount, formatShortDate, formatWeekdayDate } from '@/shared/format';
import { toLocalDate } from '@domain/dates/instant';
import type { LocalDate, WeekStart } from '@domain/dates/localDate';
import { getMoodLabel } from '@domain/diary/moods';
import { GOAL_STATUS_LABELS, isCompleted } from '@domain/goals/completedGoals';
import { describeTimeLeft } from '@domain/goals/deadline';
import { describeRuleFrequency } from '@domain/recurrence/describe';
import { describeFrequency } from '@domain/routines/frequency';

import { describeBreakDates } from '../breaks/describeBreak';

/** The date or state that tells a result apart from others with the same title. */
export function describeResult(
  { table, row }: SearchResult,
  today: LocalDate,
  weekStart: WeekStart,
  amountUnit?: string | null,
): string {
  switch (table) {
    case 'visions':
      return row.archived ? 'Archived' : 'On your plan';
    case 'goals':
      if (!isCompleted(row)) return describeTimeLeft(row.deadline, today);
      return `${GOAL_STATUS_LABELS[row.status]} ${formatShortDate(row.completed_on, today)}`;
    case 'routines':
      return `${describeFrequency(row, weekStart)} · from ${formatShortDate(row.start_date, today)}`;
    case 'events':
      return row.rrule ? describeRuleFrequency(row.rrule) : formatWeekdayDate(row.date, today);
    case 'todos':
      if (row.done_at) return `Done ${formatShortDate(toLocalDate(row.done_at), today)}`;
      return row.due_date ? `Due ${formatShortDate(row.due_date, today)}` : 'Anytime';
    case 'routine_days':
      if (row.amount === null) return formatWeekdayDate(row.date, today);
      return `${formatWeekdayDate(row.date, today)} · ${formatAmount(row.amount, amountUnit)}`;
    case 'breaks':
      return describeBreakDates(row, today);
    case 'diary_entries':
      return getMoodLabel(row.mood) ?? '';
  }
}
