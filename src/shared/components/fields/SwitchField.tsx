import { Platform, Switch, View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

import { Text } from '../Text';
import type { FieldProps } from './FieldFrame';

type SwitchFieldProps = FieldProps & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchField({
  label,
  hint,
  error,
  style,
  value,
  onChange,
  disabled,
}: SwitchFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const message = error ?? hint;
  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>
        <Text variant="rowTitle">{label}</Text>
        {message !== undefined && (
          <Text variant="detail" tone={error ? 'danger' : 'secondary'}>
            {message}
          </Text>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        ios_backgroundColor={colors.controlBorder}
        thumbColor={colors.thumb}
        {...(Platform.OS === 'web' && { activeThumbColor: colors.thumb, style: styles.webSwitch })}
      />
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
  },
  text: { flex: 1 },
  webSwitch: { height: sizes.iconLarge },
}));
