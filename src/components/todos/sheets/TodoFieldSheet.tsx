import { selectActiveGoals } from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import type { Todo } from '@domain/records/types';

import { DueDateSheet } from './DueDateSheet';
import { GoalPickerSheet } from './GoalPickerSheet';
import { PrioritySheet } from './PrioritySheet';

export type TodoField = 'date' | 'goal' | 'priority';

type TodoFieldSheetProps = {
  field: TodoField;
  todos: readonly Todo[];
  onChanged?: () => void;
  onClose: () => void;
};

/** Picks a value for one field, and writes it to all of `todos`. */
export function TodoFieldSheet({ field, todos, onChanged, onClose }: TodoFieldSheetProps) {
  const { rescheduleTodos, linkTodos, setPriority } = useTodoActions();
  const goals = useAppSelector(selectActiveGoals);
  const onlyTodo = todos.length === 1 ? todos[0] : undefined;

  function bindAction<Value>(action: (todos: readonly Todo[], value: Value) => void) {
    return (value: Value) => {
      action(todos, value);
      onChanged?.();
    };
  }

  switch (field) {
    case 'date':
      return (
        <DueDateSheet
          title="Move to"
          value={onlyTodo?.due_date ?? null}
          onSelect={bindAction(rescheduleTodos)}
          onClose={onClose}
        />
      );
    case 'goal':
      return (
        <GoalPickerSheet
          title="Link to a goal"
          goals={goals}
          nullLabel="No goal"
          value={onlyTodo?.goal_id}
          onSelect={bindAction(linkTodos)}
          onClose={onClose}
        />
      );
    case 'priority':
      return (
        <PrioritySheet
          value={onlyTodo?.priority}
          onSelect={bindAction(setPriority)}
          onClose={onClose}
        />
      );
  }
}
