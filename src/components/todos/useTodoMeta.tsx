import Bell from '@lucide/icons/icons/bell';
import Calendar from '@lucide/icons/icons/calendar';
import Clock from '@lucide/icons/icons/clock';
import Flag from '@lucide/icons/icons/flag';
import Hash from '@lucide/icons/icons/hash';
import ListChecks from '@lucide/icons/icons/list-checks';
import Repeat from '@lucide/icons/icons/repeat';
import StickyNote from '@lucide/icons/icons/sticky-note';
import Target from '@lucide/icons/icons/target';
import type { ComponentProps, ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { selectGoalColor } from '@/db/selectors/goals';
import { selectRow } from '@/db/selectors/rows';
import { selectTodoList } from '@/db/selectors/todoLists';
import type { RootState } from '@/db/store';
import { useAppSelector } from '@/hooks/store';
import { describeTime } from '@/hooks/todos/messages';
import { useToday } from '@/shared/clock';
import { MetaItem } from '@/shared/components/MetaItem';
import { formatRelativeDay } from '@/shared/format';
import { useTheme } from '@/theme/ThemeProvider';
import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import type { Todo } from '@domain/records/types';
import { formatChecklistProgress } from '@domain/todos/checklist';
import { describeDaysUntilDue, PRIORITY_LABELS, summarizeRepeat } from '@domain/todos/labels';
import { isOverdue, isShownEarly } from '@domain/todos/views';
import { getVisionColor } from '@domain/visions/visionColor';

import { PRIORITY_TONES } from './priorityTones';

/** What a row's surroundings already show, and the row therefore omits. */
export type TodoContext = {
  contextDate?: LocalDate;
  contextGoalId?: Id | null;
  contextListId?: Id | null;
};

type Fact = ComponentProps<typeof MetaItem>;

function selectLinks(state: RootState, listId: Id | null, goalId: Id | null) {
  return {
    list: selectTodoList(state, listId),
    goalTitle: selectRow(state, 'goals', goalId)?.title,
    goalColor: selectGoalColor(state, goalId),
  };
}

/** The `meta` of a to-do's `ListRow`, or null if there is nothing to show. */
export function useTodoMeta(
  todo: Todo,
  { contextDate, contextGoalId, contextListId }: TodoContext,
): ReactNode {
  const today = useToday();
  const { visionColors } = useTheme();
  const listId = todo.list_id === contextListId ? null : todo.list_id;
  const goalId = todo.goal_id === contextGoalId ? null : todo.goal_id;
  const { list, goalTitle, goalColor } = useAppSelector(
    (state) => selectLinks(state, listId, goalId),
    shallowEqual,
  );

  const facts = todo.done ? [] : listOpenFacts(todo, today, contextDate);
  if (list && list.id !== contextListId)
    facts.push({ icon: Hash, color: visionColors[getVisionColor(list)], label: list.title });
  if (goalTitle) facts.push({ icon: Target, color: visionColors[goalColor], label: goalTitle });
  // Keyed by index, so that a recycled row updates its views instead of replacing them.
  return facts.length > 0 ? facts.map((fact, index) => <MetaItem key={index} {...fact} />) : null;
}

function listOpenFacts(todo: Todo, today: LocalDate, contextDate?: LocalDate): Fact[] {
  const { due_date: date, priority } = todo;
  const time = describeTime(todo);
  const describeDate = isShownEarly(todo, today) ? describeDaysUntilDue : formatRelativeDay;
  const dueTone = isOverdue(todo, today) ? 'danger' : 'secondary';
  const timeTone = todo.due_time === null ? 'secondary' : dueTone;
  const timeIcon = todo.remind_min === null ? Clock : Bell;
  const repeat = summarizeRepeat(todo);
  const facts: Fact[] = [];
  if (date && date !== contextDate) {
    facts.push({ icon: Calendar, tone: dueTone, label: describeDate(date, today) });
  }
  if (time) facts.push({ icon: timeIcon, tone: timeTone, label: time });
  if (repeat) facts.push({ icon: Repeat, label: repeat });
  if (priority !== 'none') {
    facts.push({ icon: Flag, tone: PRIORITY_TONES[priority], label: PRIORITY_LABELS[priority] });
  }
  if (todo.checklist.length > 0) {
    facts.push({ icon: ListChecks, label: formatChecklistProgress(todo.checklist) });
  }
  if (todo.note) facts.push({ icon: StickyNote, label: 'Note' });
  return facts;
}
