import { View } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { TitleField } from '@/shared/components/fields/TitleField';
import { createStyles } from '@/theme/createStyles';

type SuggestedTitleFieldProps<Suggestion> = {
  label: string;
  value: string;
  hint?: string;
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
      <TitleField placeholder="Write your own, or pick one" selectTextOnFocus {...field} />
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
