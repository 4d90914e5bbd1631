import Calendar from '@lucide/icons/icons/calendar';
import Flag from '@lucide/icons/icons/flag';
import Sun from '@lucide/icons/icons/sun';
import Sunrise from '@lucide/icons/icons/sunrise';
import Target from '@lucide/icons/icons/target';
import Trash from '@lucide/icons/icons/trash';
import { use } from 'react';

import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { useToday } from '@/shared/clock';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import { addDays } from '@domain/dates/localDate';
import type { Todo } from '@domain/records/types';

import type { TodoField } from './TodoFieldSheet';
import { TodoListContext } from '../list/TodoListContext';

type TodoMenuProps = { todo: Todo; onEditField: (field: TodoField) => void; onClose: () => void };

export function TodoMenu({ todo, onEditField, onClose }: TodoMenuProps) {
  const today = useToday();
  const list = use(TodoListContext);
  const { rescheduleTodos, deleteTodos } = useTodoActions();

  const quickMove =
    todo.due_date === today
      ? { label: 'Move to tomorrow', icon: Sunrise, date: addDays(today, 1) }
      : { label: 'Move to today', icon: Sun, date: today };
  const openTodoItems: MenuItem[] = [
    { ...quickMove, onPress: () => rescheduleTodos([todo], quickMove.date) },
    { label: 'Reschedule', icon: Calendar, onPress: () => onEditField('date') },
    { label: 'Set priority', icon: Flag, onPress: () => onEditField('priority') },
  ];
  const items: MenuItem[] = [
    ...(todo.done ? [] : openTodoItems),
    { label: 'Link to a goal', icon: Target, onPress: () => onEditField('goal') },
    ...(list?.listMenuItems(todo) ?? []),
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => deleteTodos([todo]) },
  ];
  return <MenuSheet title={todo.title} items={items} onClose={onClose} />;
}
