import Calendar from '@lucide/icons/icons/calendar';
import Flag from '@lucide/icons/icons/flag';
import Hash from '@lucide/icons/icons/hash';
import SkipForward from '@lucide/icons/icons/skip-forward';
import Sun from '@lucide/icons/icons/sun';
import Sunrise from '@lucide/icons/icons/sunrise';
import Target from '@lucide/icons/icons/target';
import Trash from '@lucide/icons/icons/trash';
import { use } from 'react';

import { selectTodoLists } from '@/db/selectors/todoLists';
import { selectLastRounds } from '@/db/selectors/todos';
import { useAppSelector } from '@/hooks/store';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { useToday } from '@/shared/clock';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import { addDays } from '@domain/dates/localDate';
import type { Todo } from '@domain/records/types';
import { findRoundAfterSkip } from '@domain/todos/actions';

import type { TodoField } from './TodoFieldSheet';
import { MenuItemsContext } from '../list/TodoListContext';

type TodoMenuProps = { todo: Todo; onEditField: (field: TodoField) => void; onClose: () => void };

export function TodoMenu({ todo, onEditField, onClose }: TodoMenuProps) {
  const today = useToday();
  const listMenuItems = use(MenuItemsContext);
  const hasLists = useAppSelector(selectTodoLists).length > 0;
  const isLastRound = useAppSelector(selectLastRounds).some(({ id }) => id === todo.id);
  const { rescheduleTodos, skipRound, deleteTodos } = useTodoActions();

  const quickMove =
    todo.due_date === today
      ? { label: 'Move to tomorrow', icon: Sunrise, date: addDays(today, 1) }
      : { label: 'Move to today', icon: Sun, date: today };
  const skipItem = { label: 'Skip this one', icon: SkipForward, onPress: () => skipRound(todo) };
  const listItem = { label: 'Move to a list', icon: Hash, onPress: () => onEditField('list') };
  const openTodoItems: MenuItem[] = [
    { ...quickMove, onPress: () => rescheduleTodos([todo], quickMove.date) },
    { label: 'Reschedule', icon: Calendar, onPress: () => onEditField('date') },
    ...(isLastRound && findRoundAfterSkip(todo, today) ? [skipItem] : []),
    { label: 'Set priority', icon: Flag, onPress: () => onEditField('priority') },
  ];
  const items: MenuItem[] = [
    ...(todo.done ? [] : openTodoItems),
    ...(hasLists ? [listItem] : []),
    { label: 'Link to a goal', icon: Target, onPress: () => onEditField('goal') },
    ...listMenuItems(todo),
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => deleteTodos([todo]) },
  ];
  return <MenuSheet title={todo.title} items={items} onClose={onClose} />;
}
