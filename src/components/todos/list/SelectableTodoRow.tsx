import Circle from '@lucide/icons/icons/circle';
import CircleCheck from '@lucide/icons/icons/circle-check';

import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { createStyles } from '@/theme/createStyles';
import type { Todo } from '@domain/records/types';

import { useTodoMeta, type TodoContext } from '../useTodoMeta';

/** The width of the checkbox that the marker replaces, so that the title does not shift. */
export const MARKER_SIZE = 28;

type SelectableTodoRowProps = TodoContext & {
  todo: Todo;
  isSelected: boolean;
  onToggle: (todo: Todo) => void;
};

export function SelectableTodoRow({
  todo,
  isSelected,
  onToggle,
  ...context
}: SelectableTodoRowProps) {
  const styles = useStyles();
  const meta = useTodoMeta(todo, context);
  return (
    <ListRow
      role="checkbox"
      aria-label={`Select ${todo.title}`}
      aria-checked={isSelected}
      haptic="selection"
      title={todo.title}
      titleLineCount={3}
      isDone={todo.done}
      meta={meta}
      prefix={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          tone={isSelected ? 'accent' : 'muted'}
          size={MARKER_SIZE}
          strokeWidth={isSelected ? 2 : 1}
        />
      }
      onPress={() => onToggle(todo)}
      style={isSelected && styles.selected}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  selected: { backgroundColor: colors.accentTint },
}));
