import { ScrollView, Text, TextInput, type TextInputKeyPressEvent } from 'react-native';

import { useFieldStyles } from '@/shared/components/fields/fieldStyles';
import { createStyles } from '@/theme/createStyles';

import { MarkedText } from './MarkedText';
import type { WrappingInputProps } from './wrappingInputProps';

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200B';

/**
 * A textarea cannot color part of its value or grow with it. A copy of the text sets the height,
 * and shows through the textarea while there is a phrase to highlight.
 */
export function WrappingInput({
  value,
  spans = [],
  maxHeight,
  onSubmit,
  ...props
}: WrappingInputProps) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const hasSpans = spans.length > 0;

  function handleKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <ScrollView style={[styles.scroller, { maxHeight }]}>
      <Text aria-hidden style={[fieldStyles.input, styles.copy, !hasSpans && styles.hidden]}>
        <MarkedText text={value + ZERO_WIDTH_SPACE} spans={spans} />
      </Text>
      <TextInput
        multiline
        value={value}
        onKeyPress={handleKeyPress}
        style={[fieldStyles.input, styles.input, hasSpans && styles.transparentText]}
        {...props}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  scroller: { flex: 1 },
  copy: { flexBasis: 'auto', lineHeight: typography.body.lineHeight },
  hidden: { opacity: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    lineHeight: typography.body.lineHeight,
    caretColor: colors.text,
  },
  transparentText: { color: 'transparent' },
}));
