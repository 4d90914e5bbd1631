import Bell from '@lucide/icons/icons/bell';
import Calendar from '@lucide/icons/icons/calendar';
import Clock from '@lucide/icons/icons/clock';
import Flag from '@lucide/icons/icons/flag';
import Hash from '@lucide/icons/icons/hash';
import ListChecks from '@lucide/icons/icons/list-checks';
import Repeat from '@lucide/icons/icons/repeat';
import StickyNote from '@lucide/icons/icons/sticky-note';
import Target from '@lucide/icons/icons/target';
import type { ReactNode } from 'react';

import { selectRow } from '@/db/selectors/rows';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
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

/** The `meta` of a to-do's `ListRow`, or null if there is nothing to show. */
export function useTodoMeta(
  todo: Todo,
  { contextDate, contextGoalId, contextListId }: TodoContext,
): ReactNode {
  const today = useToday();
  const items = todo.done ? [] : renderOpenItems(todo, today, contextDate);
  if (todo.list_id && todo.list_id !== contextListId) {
    items.push(<ListItem key="list" listId={todo.list_id} />);
  }
  if (todo.goal_id && todo.goal_id !== contextGoalId) {
    items.push(<GoalItem key="goal" goalId={todo.goal_id} />);
  }
  return items.length > 0 ? items : null;
}

function renderOpenItems(todo: Todo, today: LocalDate, contextDate?: LocalDate): ReactNode[] {
  const { due_date: date, priority } = todo;
  const time = describeTime(todo);
  const describeDate = isShownEarly(todo, today) ? describeDaysUntilDue : formatRelativeDay;
  const dueTone = isOverdue(todo, today) ? 'danger' : 'secondary';
  const timeTone = todo.due_time === null ? 'secondary' : dueTone;
  const timeIcon = todo.remind_min === null ? Clock : Bell;
  const priorityTone = PRIORITY_TONES[priority];
  const repeat = summarizeRepeat(todo);
  return [
    date && date !== contextDate && (
      <MetaItem key="date" icon={Calendar} tone={dueTone} label={describeDate(date, today)} />
    ),
    time && <MetaItem key="time" icon={timeIcon} tone={timeTone} label={time} />,
    repeat && <MetaItem key="repeat" icon={Repeat} label={repeat} />,
    priority !== 'none' && (
      <MetaItem key="priority" icon={Flag} tone={priorityTone} label={PRIORITY_LABELS[priority]} />
    ),
    todo.checklist.length > 0 && (
      <MetaItem key="checklist" icon={ListChecks} label={formatChecklistProgress(todo.checklist)} />
    ),
    todo.note && <MetaItem key="note" icon={StickyNote} label="Note" />,
  ].filter(Boolean);
}

function ListItem({ listId }: { listId: Id }) {
  const { visionColors } = useTheme();
  const list = useAppSelector((state) => selectRow(state, 'todo_lists', listId));
  if (!list) return null;
  return <MetaItem icon={Hash} color={visionColors[getVisionColor(list)]} label={list.title} />;
}

function GoalItem({ goalId }: { goalId: Id }) {
  const title = useAppSelector((state) => selectRow(state, 'goals', goalId)?.title);
  const color = useGoalColor(goalId);
  return title ? <MetaItem icon={Target} color={color} label={title} /> : null;
}
