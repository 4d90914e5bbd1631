import { useTodoCheckbox } from '@/hooks/todos/useTodoCheckbox';
import { Checkbox } from '@/shared/components/Checkbox';
import { useTheme } from '@/theme/ThemeProvider';
import type { Todo } from '@domain/records/types';

import { PRIORITY_TONES } from './priorityTones';

type TodoCheckboxProps = { todo: Todo };

/** Separate from the row, so that a press re-renders nothing else. */
export function TodoCheckbox({ todo }: TodoCheckboxProps) {
  const { colors } = useTheme();
  const { isChecked, setChecked } = useTodoCheckbox(todo);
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
