import Plus from '@lucide/icons/icons/plus';
import X from '@lucide/icons/icons/x';
import { useState, type Ref } from 'react';
import { View, type TextInput } from 'react-native';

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
import { formatCount } from '@domain/text/text';
import {
  countExcessCharacters,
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
  /** Attached to the input of the first step that is too long. */
  invalidStepRef: Ref<TextInput>;
};

export function ChecklistField({
  value: items,
  onChange,
  error,
  invalidStepRef,
}: ChecklistFieldProps) {
  const { scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [focusedId, setFocusedId] = useState<Id | null>(null);
  const canAddItem = items.length < MAX_CHECKLIST_LENGTH;
  const invalidItems = items.filter((item) => countExcessCharacters(item) > 0);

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
            {invalidItems.includes(item) && (
              <Text variant="detail" tone="danger" style={styles.itemError}>
                {`Step ${index + 1} is ${formatCount(countExcessCharacters(item), 'character')} too long.`}
              </Text>
            )}
            <View style={styles.controls}>
              <Checkbox
                label={`Step ${index + 1} done`}
                isChecked={item.done}
                onChange={(done) => replaceItem(item, [{ ...item, done }])}
              />
              <WrappingInput
                ref={item === invalidItems[0] ? invalidStepRef : undefined}
                aria-label={`Step ${index + 1}`}
                aria-invalid={invalidItems.includes(item)}
                keyboardAppearance={scheme}
                enterKeyHint="next"
                autoFocus={item.id === focusedId}
                value={item.title}
                onChangeText={(text) =>
                  replaceItem(item, retitleChecklistItem(item, text, createId))
                }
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
  item: { borderBottomWidth: 1, borderColor: colors.divider },
  itemError: { paddingTop: spacing.sm, paddingHorizontal: spacing.ms },
  controls: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.ms },
  addButton: { minHeight: sizes.field, justifyContent: 'flex-start', paddingLeft: spacing.md },
}));
