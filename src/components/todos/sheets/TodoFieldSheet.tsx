import { selectActiveGoals } from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import type { LocalDate } from '@domain/dates/localDate';
import type { Todo } from '@domain/records/types';

import { DueDateSheet } from './DueDateSheet';
import { GoalPickerSheet } from './GoalPickerSheet';
import { ListPickerSheet } from './ListPickerSheet';
import { PrioritySheet } from './PrioritySheet';

export type TodoField = 'date' | 'list' | 'goal' | 'priority';

type TodoFieldSheetProps = {
  field: TodoField;
  todos: readonly Todo[];
  onChanged?: () => void;
  onClose: () => void;
};

/** Picks a value for one field, and writes it to all of `todos`. */
export function TodoFieldSheet({ field, todos, onChanged, onClose }: TodoFieldSheetProps) {
  const { rescheduleTodos, clearDueDates, moveToList, linkTodos, setPriority } = useTodoActions();
  const goals = useAppSelector(selectActiveGoals);
  const onlyTodo = todos.length === 1 ? todos[0] : undefined;

  function bindAction<Value>(action: (todos: readonly Todo[], value: Value) => void) {
    return (value: Value) => {
      action(todos, value);
      onChanged?.();
    };
  }

  async function changeDate(date: LocalDate | null) {
    if (date !== null) bindAction(rescheduleTodos)(date);
    else if (await clearDueDates(todos)) onChanged?.();
  }

  switch (field) {
    case 'date':
      return (
        <DueDateSheet
          title="Move to"
          value={onlyTodo?.due_date ?? null}
          onSelect={changeDate}
          onClose={onClose}
        />
      );
    case 'list':
      return (
        <ListPickerSheet
          title="Move to a list"
          value={onlyTodo?.list_id}
          onSelect={bindAction(moveToList)}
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
