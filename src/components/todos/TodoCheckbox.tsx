import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { Checkbox } from '@/shared/components/Checkbox';
import { useOptimisticToggle } from '@/shared/useOptimisticToggle';
import { useTheme } from '@/theme/ThemeProvider';
import type { Todo } from '@domain/records/types';

import { PRIORITY_TONES } from './priorityTones';

/** Long enough to see the check mark and lift the finger before the row leaves its section. */
const COMMIT_DELAY_MS = 280;

type TodoCheckboxProps = { todo: Todo };

/** Separate from the row, so that a press re-renders nothing else. */
export function TodoCheckbox({ todo }: TodoCheckboxProps) {
  const { colors } = useTheme();
  const { completeTodos, reopenTodos } = useTodoActions();
  const { isChecked, setChecked } = useOptimisticToggle({
    itemKey: todo.id,
    isChecked: todo.done,
    delayMs: COMMIT_DELAY_MS,
    onCommit: (isDone) => (isDone ? completeTodos([todo]) : reopenTodos([todo])),
  });
  const showsPriority = todo.priority !== 'none' && !isChecked;
  return (
    <Checkbox
      label={todo.title}
      isChecked={isChecked}
      color={showsPriority ? colors[PRIORITY_TONES[todo.priority]] : undefined}
      onChange={setChecked}
    />
  );
}
