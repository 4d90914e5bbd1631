import CalendarArrowUp from '@lucide/icons/icons/calendar-arrow-up';
import Check from '@lucide/icons/icons/check';
import Pencil from '@lucide/icons/icons/pencil';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { router } from 'expo-router';

import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import type { Todo } from '@domain/records/types';

type PlacedTodoMenuProps = { todo: Todo; onMove: () => void; onClose: () => void };

export function PlacedTodoMenu({ todo, onMove, onClose }: PlacedTodoMenuProps) {
  const { completeTodos, reopenTodos } = useTodoActions();
  const stateItems: MenuItem[] = todo.done
    ? [{ label: 'Mark as not done', icon: RotateCcw, onPress: () => reopenTodos([todo]) }]
    : [
        { label: 'Mark as done', icon: Check, onPress: () => completeTodos([todo]) },
        { label: 'Move to another day', icon: CalendarArrowUp, onPress: onMove },
      ];
  const editItem = { label: 'Edit', icon: Pencil, onPress: () => router.push(`/todos/${todo.id}`) };
  return <MenuSheet title={todo.title} items={[...stateItems, editItem]} onClose={onClose} />;
}
