import ArrowUp from '@lucide/icons/icons/arrow-up';
import Hash from '@lucide/icons/icons/hash';
import Target from '@lucide/icons/icons/target';
import { useState, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { QuickAddState } from '@/hooks/todos/useQuickAdd';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { Divider } from '@/shared/components/Divider';
import { useFieldStyles } from '@/shared/components/fields/fieldStyles';
import { IconButton } from '@/shared/components/IconButton';
import { useTheme } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';

import { QuickAddChips } from './QuickAddChips';
import { QuickAddNotice } from './QuickAddNotice';
import { WrappingInput } from '../input/WrappingInput';

const MAX_SUGGESTION_WIDTH = 220;

type QuickAddFormProps = {
  quickAdd: QuickAddState;
  inputRef: RefObject<TextInput | null>;
  autoFocus?: boolean;
};

export function QuickAddForm({ quickAdd, inputRef, autoFocus }: QuickAddFormProps) {
  const { colors, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasSuggestions = quickAdd.suggestions.length > 0;
  const focusInput = () => inputRef.current?.focus();

  function handleAddPress() {
    quickAdd.submitLines();
    focusInput();
  }

  function completeTag(completedText: string) {
    quickAdd.changeText(completedText);
    focusInput();
  }

  return (
    <View style={styles.form}>
      <QuickAddNotice quickAdd={quickAdd} />
      {hasSuggestions && (
        <ChipRow role="group" aria-label="Matches">
          {quickAdd.suggestions.map(({ id, kind, title, completedText }) => (
            <Chip
              key={id}
              icon={kind === 'list' ? Hash : Target}
              label={title}
              color={colors.text}
              aria-label={`Use ${kind}: ${title}`}
              onPress={() => completeTag(completedText)}
              style={styles.suggestion}
            />
          ))}
        </ChipRow>
      )}
      {hasSuggestions && <Divider />}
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
            spans={quickAdd.readings}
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
  suggestion: { maxWidth: MAX_SUGGESTION_WIDTH },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.ms },
  box: { flex: 1 },
  addButton: { marginBottom: (sizes.field - sizes.touchTarget) / 2 },
});
