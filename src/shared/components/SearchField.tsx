import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import { FieldInput } from './fields/FieldInput';
import { useFieldStyles } from './fields/fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ label, value, onChange, autoFocus, style }: SearchFieldProps) {
  const { colors, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.field, isFocused && fieldStyles.focused, style]}>
      <Icon icon={Search} tone="muted" />
      <FieldInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: spacing.xs, paddingLeft: spacing.ms },
  input: { paddingHorizontal: spacing.sm },
});
