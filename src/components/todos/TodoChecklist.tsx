import { View } from 'react-native';

import { useCommit } from '@/hooks/useCommit';
import { Checkbox } from '@/shared/components/Checkbox';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import type { Id } from '@domain/records/ids';
import type { Todo } from '@domain/records/types';
import { toggleChecklistItem } from '@domain/todos/actions';

type TodoChecklistProps = { todo: Todo };

/** The items under an expanded row. Each tick is written at once. */
export function TodoChecklist({ todo }: TodoChecklistProps) {
  const styles = useStyles();
  const commit = useCommit();
  const toggleItem = (itemId: Id) => commit([toggleChecklistItem(todo, itemId)]);
  return (
    <View role="group" aria-label={`Checklist of ${todo.title}`} style={styles.list}>
      {todo.checklist.map((item) => (
        <View key={item.id} style={styles.item}>
          <Checkbox label={item.title} isChecked={item.done} onChange={() => toggleItem(item.id)} />
          {/* Only enlarges the touch target: the checkbox already has this name and action. */}
          <Touchable
            aria-hidden
            tabIndex={-1}
            haptic="impact"
            onPress={() => toggleItem(item.id)}
            style={styles.title}
          >
            <Text
              variant="subtitle"
              tone={item.done ? 'muted' : 'text'}
              style={item.done && styles.done}
            >
              {item.title}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  list: {
    paddingLeft: sizes.touchTarget + spacing.sm + spacing.xxs,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  done: { textDecorationLine: 'line-through' },
}));
