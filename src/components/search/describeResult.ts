import type { SearchResult } from '@/db/selectors/search';
import { formatAmount, formatDuration, formatShortDate, formatWeekdayDate } from '@/shared/format';
import { toLocalDate } from '@domain/dates/instant';
import type { LocalDate, WeekStart } from '@domain/dates/localDate';
import { getMoodLabel } from '@domain/diary/moods';
import { isCompleted } from '@domain/goals/completedGoals';
import { describeTimeLeft } from '@domain/goals/deadline';
import type { Todo } from '@domain/records/types';
import { describeRuleFrequency } from '@domain/recurrence/describe';
import { describeFrequency } from '@domain/routines/frequency';
import { formatCount } from '@domain/text/text';

import { describeBreakDates } from '../breaks/describeBreak';
import { describeGoalCompletion } from '../goals/describeGoal';

function describeTodo({ done_at, due_date, duration_min, lead_days }: Todo, today: LocalDate) {
  if (done_at) return `Done ${formatShortDate(toLocalDate(done_at), today)}`;
  const parts = [
    due_date ? `Due ${formatShortDate(due_date, today)}` : 'Anytime',
    due_date && lead_days && `shown ${formatCount(lead_days, 'day')} early`,
    duration_min && formatDuration(duration_min),
  ];
  return parts.filter(Boolean).join(' · ');
}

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
      return describeGoalCompletion(row, today);
    case 'routines':
      return `${describeFrequency(row, weekStart)} · from ${formatShortDate(row.start_date, today)}`;
    case 'events':
      return row.rrule ? describeRuleFrequency(row.rrule) : formatWeekdayDate(row.date, today);
    case 'todo_lists':
      return 'To-do list';
    case 'todos':
      return describeTodo(row, today);
    case 'goal_entries':
    case 'routine_days':
      if (row.amount === null) return formatWeekdayDate(row.date, today);
      return `${formatWeekdayDate(row.date, today)} · ${formatAmount(row.amount, amountUnit)}`;
    case 'breaks':
      return describeBreakDates(row, today);
    case 'diary_entries':
      return getMoodLabel(row.mood) ?? '';
  }
}
