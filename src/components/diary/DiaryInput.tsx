import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

const MIN_LINE_COUNT = 7;

export type DiaryInputHandle = { focusAt(offset: number): void };

type DiaryInputProps = Pick<TextInputProps, 'value' | 'placeholder' | 'autoFocus'> & {
  ref: Ref<DiaryInputHandle>;
  onChange: (text: string) => void;
};

/** A borderless input that grows with its text, so that the page scrolls as a whole. */
export function DiaryInput({ ref, onChange, ...inputProps }: DiaryInputProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  // The selection is controlled only from `focusAt` until the user next types or moves the caret.
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  useImperativeHandle(ref, () => ({
    focusAt: (offset) => setSelection({ start: offset, end: offset }),
  }));

  useEffect(() => {
    if (selection) inputRef.current?.focus();
  }, [selection]);

  function handleChangeText(text: string) {
    setSelection(undefined);
    onChange(text);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label="Diary entry"
      multiline
      scrollEnabled={false}
      selection={selection}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      style={styles.input}
      onChangeText={handleChangeText}
      onSelectionChange={() => setSelection(undefined)}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  input: {
    ...typography.prose,
    ...Platform.select<object>({ web: { fieldSizing: 'content', caretColor: colors.accent } }),
    flexGrow: 1,
    flexShrink: 0,
    minHeight: MIN_LINE_COUNT * typography.prose.lineHeight + 2 * spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    color: colors.text,
    verticalAlign: 'top',
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
