import type { LucideIconData } from '@lucide/icons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useLineCount, useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children' | 'role'> & {
  /** A chip without a label needs an `aria-label`. */
  label?: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: LucideIconData;
  leading?: ReactNode;
  trailing?: ReactNode;
  trailingIcon?: LucideIconData;
  /** Overrides the color of the label and icons. */
  color?: string;
};

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  leading,
  trailing,
  trailingIcon,
  color,
  style,
  ...props
}: ChipProps) {
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const lineCount = useLineCount(1);
  const contentColor = color ?? (isSelected ? colors.accent : colors.secondary);
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      haptic="selection"
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {leading}
        {icon && <Icon icon={icon} color={contentColor} size={sizes.iconSmall} />}
        {label !== undefined && (
          <Text variant="label" color={contentColor} numberOfLines={lineCount} style={styles.label}>
            {label}
          </Text>
        )}
        {trailing}
        {trailingIcon && <Icon icon={trailingIcon} color={contentColor} size={sizes.iconSmall} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    outlineOffset: -2,
  },
  pill: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xxs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.track,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
