import { StyleSheet } from 'react-native';

import { FieldInput } from '@/shared/components/fields/FieldInput';
import { useFieldStyles } from '@/shared/components/fields/fieldStyles';

import { MarkedText } from './MarkedText';
import { MAX_INPUT_HEIGHT, type PhraseInputProps } from './phraseInputProps';

/** Multiline, because a single-line input discards the line breaks of pasted text. */
export function PhraseInput({ value, spans, onSubmit, ...props }: PhraseInputProps) {
  const fieldStyles = useFieldStyles();
  return (
    <FieldInput
      multiline
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      style={[fieldStyles.input, styles.input]}
      {...props}
    >
      <MarkedText text={value} spans={spans} />
    </FieldInput>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: MAX_INPUT_HEIGHT, alignSelf: 'center' } });
