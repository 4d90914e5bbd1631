import ArrowUp from '@lucide/icons/icons/arrow-up';
import { useState, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useFieldStyles } from '@/shared/components/fields/fieldStyles';
import { IconButton } from '@/shared/components/IconButton';
import { useTheme } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import { WrappingInput } from '../input/WrappingInput';
import type { WrappingInputProps } from '../input/wrappingInputProps';

const MAX_INPUT_HEIGHT = sizes.field * 2.5;

type QuickAddInputProps = Pick<
  WrappingInputProps,
  'value' | 'spans' | 'placeholder' | 'autoFocus' | 'onChangeText' | 'onSubmit'
> & {
  inputRef: RefObject<TextInput | null>;
  /** What is added, in the user's words: "to-do" or "event". */
  subject: string;
  /** Replaces `placeholder` while the input has the focus. */
  example: string;
  isInvalid: boolean;
};

export function QuickAddInput({
  inputRef,
  subject,
  example,
  placeholder,
  isInvalid,
  ...inputProps
}: QuickAddInputProps) {
  const { colors, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.row}>
      <View
        style={[
          fieldStyles.box,
          styles.box,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
        ]}
      >
        <WrappingInput
          {...inputProps}
          ref={inputRef}
          maxHeight={MAX_INPUT_HEIGHT}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          aria-label={`New ${subject}`}
          aria-invalid={isInvalid}
          placeholder={isFocused ? `Try “${example}”` : placeholder}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          enterKeyHint="done"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      <IconButton
        icon={ArrowUp}
        label={`Save ${subject}`}
        variant="primary"
        onPress={inputProps.onSubmit}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.ms },
  box: { flex: 1 },
  addButton: { marginBottom: (sizes.field - sizes.touchTarget) / 2 },
});
