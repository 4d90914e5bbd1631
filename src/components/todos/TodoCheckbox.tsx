import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { Checkbox } from '@/shared/components/Checkbox';
import { useHoldRows } from '@/shared/lingeringRows';
import { useTheme } from '@/theme/ThemeProvider';
import type { Todo } from '@domain/records/types';

import { PRIORITY_TONES } from './priorityTones';

type TodoCheckboxProps = { todo: Todo };

export function TodoCheckbox({ todo }: TodoCheckboxProps) {
  const { colors } = useTheme();
  const { completeTodos, reopenTodos } = useTodoActions();
  const holdRows = useHoldRows();
  const showsPriority = todo.priority !== 'none' && !todo.done;

  function handleChange(isDone: boolean) {
    holdRows();
    if (isDone) completeTodos([todo]);
    else reopenTodos([todo]);
  }

  return (
    <Checkbox
      label={todo.title}
      isChecked={todo.done}
      color={showsPriority ? colors[PRIORITY_TONES[todo.priority]] : undefined}
      onChange={handleChange}
    />
  );
}
