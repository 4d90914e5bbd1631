import Calendar from '@lucide/icons/icons/calendar';
import Check from '@lucide/icons/icons/check';
import Flag from '@lucide/icons/icons/flag';
import Hash from '@lucide/icons/icons/hash';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import Target from '@lucide/icons/icons/target';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { selectTodoLists } from '@/db/selectors/todoLists';
import { useAppSelector } from '@/hooks/store';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { Icon } from '@/shared/components/Icon';
import type { SwipeAction } from '@/shared/components/SwipeRow';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import { MAX_ICON_LABEL_FONT_SCALE } from '@/theme/typography';
import type { Todo } from '@domain/records/types';

import { TodoFieldSheet, type TodoField } from '../sheets/TodoFieldSheet';

type SelectionBarProps = { todos: readonly Todo[]; onFinish: () => void };

export function SelectionBar({ todos, onFinish }: SelectionBarProps) {
  const styles = useStyles();
  const { completeTodos, reopenTodos, deleteTodos } = useTodoActions();
  const hasLists = useAppSelector(selectTodoLists).length > 0;
  const [field, setField] = useState<TodoField | null>(null);
  const isAllDone = todos.length > 0 && todos.every((todo) => todo.done);

  function runAction(action: (todos: readonly Todo[]) => void) {
    action(todos);
    onFinish();
  }

  const moveAction: SwipeAction = {
    label: 'Move',
    icon: Calendar,
    tone: 'accent',
    onPress: () => setField('date'),
  };
  const listAction: SwipeAction = {
    label: 'List',
    icon: Hash,
    tone: 'accent',
    onPress: () => setField('list'),
  };
  const actions: SwipeAction[] = [
    isAllDone
      ? { label: 'Reopen', icon: RotateCcw, tone: 'accent', onPress: () => runAction(reopenTodos) }
      : {
          label: 'Complete',
          icon: Check,
          tone: 'success',
          onPress: () => runAction(completeTodos),
        },
    ...(isAllDone ? [] : [moveAction]),
    ...(hasLists ? [listAction] : []),
    { label: 'Link', icon: Target, tone: 'accent', onPress: () => setField('goal') },
    { label: 'Priority', icon: Flag, tone: 'accent', onPress: () => setField('priority') },
    { label: 'Delete', icon: Trash, tone: 'danger', onPress: () => runAction(deleteTodos) },
  ];

  return (
    <View role="group" aria-label="Actions for the selection" style={styles.bar}>
      {actions.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          disabled={todos.length === 0}
          onPress={onPress}
          style={styles.action}
        >
          <Icon icon={icon} tone={tone} />
          <Text
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={MAX_ICON_LABEL_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
      {field && (
        <TodoFieldSheet
          field={field}
          todos={todos}
          onChanged={onFinish}
          onClose={() => setField(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  action: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.field,
  },
}));
