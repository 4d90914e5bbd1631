import Hash from '@lucide/icons/icons/hash';
import Target from '@lucide/icons/icons/target';
import type { RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { QuickAddState } from '@/hooks/todos/useQuickAdd';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { Divider } from '@/shared/components/Divider';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { QuickAddChips } from './QuickAddChips';
import { QuickAddInput } from './QuickAddInput';
import { QuickAddNotice } from './QuickAddNotice';

const MAX_SUGGESTION_WIDTH = 220;

type QuickAddFormProps = {
  quickAdd: QuickAddState;
  inputRef: RefObject<TextInput | null>;
  autoFocus?: boolean;
};

export function QuickAddForm({ quickAdd, inputRef, autoFocus }: QuickAddFormProps) {
  const { colors } = useTheme();
  const hasSuggestions = quickAdd.suggestions.length > 0;
  const focusInput = () => inputRef.current?.focus();

  function submitLines() {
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
      <QuickAddInput
        autoFocus={autoFocus}
        inputRef={inputRef}
        subject="to-do"
        placeholder="Add a to-do"
        example="Call Sam Friday 3pm"
        isInvalid={quickAdd.hasLongTitle}
        value={quickAdd.text}
        spans={quickAdd.readings}
        onChangeText={quickAdd.changeText}
        onSubmit={submitLines}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs + spacing.xxs },
  suggestion: { maxWidth: MAX_SUGGESTION_WIDTH },
});
