import Plus from '@lucide/icons/icons/plus';
import X from '@lucide/icons/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/shared/components/Checkbox';
import { FieldFrame } from '@/shared/components/fields/FieldFrame';
import { useFieldStyles } from '@/shared/components/fields/fieldStyles';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { createId } from '@/shared/createId';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { MAX_CHECKLIST_LENGTH } from '@domain/records/constants';
import type { Id } from '@domain/records/ids';
import {
  createChecklistItem,
  formatChecklistProgress,
  replaceChecklistItem,
  retitleChecklistItem,
  type ChecklistItem,
} from '@domain/todos/checklist';

import { WrappingInput } from '../input/WrappingInput';

type ChecklistFieldProps = {
  value: ChecklistItem[];
  onChange: (value: ChecklistItem[]) => void;
  error?: string;
};

export function ChecklistField({ value: items, onChange, error }: ChecklistFieldProps) {
  const { scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [focusedId, setFocusedId] = useState<Id | null>(null);
  const canAddItem = items.length < MAX_CHECKLIST_LENGTH;

  function replaceItem(item: ChecklistItem, replacements: ChecklistItem[]) {
    onChange(replaceChecklistItem(items, item.id, replacements));
  }

  function insertItem(index: number) {
    const item = createChecklistItem(createId());
    setFocusedId(item.id);
    onChange([...items.slice(0, index), item, ...items.slice(index)]);
  }

  return (
    <FieldFrame
      label="Checklist"
      error={error}
      labelSuffix={
        items.length > 0 && (
          <Text variant="detail" tone="secondary">
            {formatChecklistProgress(items)}
          </Text>
        )
      }
    >
      <View
        style={[
          fieldStyles.box,
          styles.list,
          items.some((item) => item.id === focusedId) && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        {items.map((item, index) => (
          <View key={item.id} style={styles.item}>
            <Checkbox
              label={`Step ${index + 1} done`}
              isChecked={item.done}
              onChange={(done) => replaceItem(item, [{ ...item, done }])}
            />
            <WrappingInput
              aria-label={`Step ${index + 1}`}
              keyboardAppearance={scheme}
              enterKeyHint="next"
              autoFocus={item.id === focusedId}
              value={item.title}
              onChangeText={(text) => replaceItem(item, retitleChecklistItem(item, text, createId))}
              onSubmit={() => {
                if (canAddItem && item.title.trim() !== '') insertItem(index + 1);
              }}
              onFocus={() => setFocusedId(item.id)}
              onBlur={() => setFocusedId((id) => (id === item.id ? null : id))}
            />
            <IconButton
              icon={X}
              label={`Remove step ${index + 1}`}
              variant="plain"
              onPress={() => replaceItem(item, [])}
            />
          </View>
        ))}
        <TextButton
          label="Add a step"
          icon={Plus}
          disabled={!canAddItem}
          onPress={() => insertItem(items.length)}
          style={styles.addButton}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  list: { flexDirection: 'column', alignItems: 'stretch' },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.ms,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  addButton: { minHeight: sizes.field, justifyContent: 'flex-start', paddingLeft: spacing.md },
}));
