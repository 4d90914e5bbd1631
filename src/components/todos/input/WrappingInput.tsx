import { StyleSheet } from 'react-native';

import { FieldInput } from '@/shared/components/fields/FieldInput';
import { useFieldStyles } from '@/shared/components/fields/fieldStyles';

import { MarkedText } from './MarkedText';
import type { WrappingInputProps } from './wrappingInputProps';

/** Multiline, because a single-line input discards the line breaks of pasted text. */
export function WrappingInput({
  value,
  spans = [],
  maxHeight,
  onSubmit,
  ...props
}: WrappingInputProps) {
  const fieldStyles = useFieldStyles();
  return (
    <FieldInput
      multiline
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      style={[fieldStyles.input, styles.input, { maxHeight }]}
      {...props}
    >
      <MarkedText text={value} spans={spans} />
    </FieldInput>
  );
}

const styles = StyleSheet.create({ input: { alignSelf: 'center' } });
