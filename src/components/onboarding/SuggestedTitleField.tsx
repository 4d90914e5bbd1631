import { View } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { TextField } from '@/shared/components/fields/TextField';
import { createStyles } from '@/theme/createStyles';
import { MAX_TITLE_LENGTH } from '@domain/text/text';

type SuggestedTitleFieldProps<Suggestion> = {
  label: string;
  value: string;
  error: string | undefined;
  suggestions: readonly Suggestion[];
  onChange: (title: string) => void;
  onSelect: (suggestion: Suggestion) => void;
};

export function SuggestedTitleField<Suggestion extends { title: string }>({
  suggestions,
  onSelect,
  ...field
}: SuggestedTitleFieldProps<Suggestion>) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextField
        placeholder="Write your own, or pick one"
        maxLength={MAX_TITLE_LENGTH}
        selectTextOnFocus
        {...field}
      />
      <ChipRow layout="wrap" role="group" aria-label="Suggestions">
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.title}
            label={suggestion.title}
            isSelected={suggestion.title === field.value}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ field: { gap: spacing.sm } }));
