import ArrowUp from '@lucide/icons/icons/arrow-up';
import { useState, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { QuickAddState } from '@/hooks/todos/useQuickAdd';
import { useFieldStyles } from '@/shared/components/fields/fieldStyles';
import { IconButton } from '@/shared/components/IconButton';
import { useTheme } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';

import { QuickAddChips } from './QuickAddChips';
import { QuickAddNotice } from './QuickAddNotice';
import { WrappingInput } from '../input/WrappingInput';

type QuickAddFormProps = {
  quickAdd: QuickAddState;
  inputRef: RefObject<TextInput | null>;
  autoFocus?: boolean;
};

export function QuickAddForm({ quickAdd, inputRef, autoFocus }: QuickAddFormProps) {
  const { colors, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();

  function handleAddPress() {
    quickAdd.submitLines();
    focusInput();
  }

  return (
    <View style={styles.form}>
      <QuickAddNotice quickAdd={quickAdd} />
      <QuickAddChips quickAdd={quickAdd} focusInput={focusInput} />
      <View style={styles.inputRow}>
        <View
          style={[
            fieldStyles.box,
            styles.box,
            isFocused && fieldStyles.focused,
            quickAdd.hasLongTitle && fieldStyles.invalid,
          ]}
        >
          <WrappingInput
            ref={inputRef}
            aria-label="New to-do"
            aria-invalid={quickAdd.hasLongTitle}
            placeholder={isFocused ? 'Try “Call Sam Friday 3pm”' : 'Add a to-do'}
            placeholderTextColor={colors.muted}
            keyboardAppearance={scheme}
            enterKeyHint="done"
            autoFocus={autoFocus}
            value={quickAdd.text}
            spans={quickAdd.spans}
            onChangeText={quickAdd.changeText}
            onSubmit={quickAdd.submitLines}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Save to-do"
          variant="primary"
          onPress={handleAddPress}
          style={styles.addButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs + spacing.xxs },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.ms },
  box: { flex: 1 },
  addButton: { marginBottom: (sizes.field - sizes.touchTarget) / 2 },
});
