import { View } from 'react-native';

import { useCommit } from '@/hooks/useCommit';
import { Checkbox } from '@/shared/components/Checkbox';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import type { Todo } from '@domain/records/types';
import { toggleChecklistItem } from '@domain/todos/actions';

type TodoChecklistProps = { todo: Todo };

/** The items under an expanded row. Each tick is written at once. */
export function TodoChecklist({ todo }: TodoChecklistProps) {
  const styles = useStyles();
  const commit = useCommit();
  return (
    <View role="group" aria-label={`Checklist of ${todo.title}`} style={styles.list}>
      {todo.checklist.map((item) => (
        <View key={item.id} style={styles.item}>
          <Checkbox
            label={item.title}
            isChecked={item.done}
            onChange={() => commit([toggleChecklistItem(todo, item.id)])}
          />
          <Text
            variant="subtitle"
            tone={item.done ? 'muted' : 'text'}
            style={[styles.title, item.done && styles.done]}
          >
            {item.title}
          </Text>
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
  title: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
}));
