import { useDeferredValue, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { describeAddition } from '@/hooks/todos/messages';
import { useQuickAdd } from '@/hooks/todos/useQuickAdd';
import type { TodoListState } from '@/hooks/todos/useTodoList';
import type { TodoSelection } from '@/hooks/todos/useTodoSelection';
import { useToday } from '@/shared/clock';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { useDiscardGuard } from '@/shared/useDiscardGuard';
import type { Todo } from '@domain/records/types';
import { getDefaultDueDate } from '@domain/todos/views';

import { SelectionBar } from './SelectionBar';
import { QuickAddForm } from '../quickAdd/QuickAddForm';

type TodoListFooterProps = {
  list: TodoListState;
  selection: TodoSelection;
  inputRef: RefObject<TextInput | null>;
  onReveal: (todo: Todo) => void;
};

/** Holds the quick-add draft, so that typing does not re-render the list and other modes keep it. */
export function TodoListFooter({ list, selection, inputRef, onReveal }: TodoListFooterProps) {
  const today = useToday();
  const { showToast } = useToast();
  const { goalId, listId } = list.filter;
  const defaults = { date: getDefaultDueDate(list.view, today), goalId, listId };

  function showTodo(todo: Todo) {
    list.showViewOf(todo);
    onReveal(todo);
  }

  const quickAdd = useQuickAdd(defaults, ({ todos, undo }) => {
    const message = describeAddition(todos, today);
    const unlistedTodo = todos.find((todo) => !list.matchesList(todo));
    const lastTodo = todos.at(-1);
    if (lastTodo) onReveal(lastTodo);
    if (undo) {
      showToast({ message, action: { label: 'Undo', onPress: undo } });
    } else if (unlistedTodo) {
      showToast({ message, action: { label: 'Show', onPress: () => showTodo(unlistedTodo) } });
    }
  });

  // Deferred, because changing the guard re-renders the navigator.
  const isDirty = useDeferredValue(quickAdd.lineCount > 0);
  useDiscardGuard({ isDirty, isLeavingAllowed: () => false });

  if (selection.isActive) {
    return <SelectionBar todos={selection.todos} onFinish={selection.endSelection} />;
  }
  return list.query === null ? <QuickAddForm quickAdd={quickAdd} inputRef={inputRef} /> : null;
}
