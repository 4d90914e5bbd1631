import type { LucideIconData } from '@lucide/icons';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

import { GoldFill } from './GoldFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { primary: 'onGold', secondary: 'accent', danger: 'danger' } as const;

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof TONES;
  size?: 'regular' | 'small';
  icon?: LucideIconData;
  trailing?: ReactNode;
  /** Shows a spinner and ignores presses, but keeps the keyboard focus. */
  isBusy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  trailing,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      {variant === 'primary' && <GoldFill />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && <Icon icon={icon} tone={tone} strokeWidth={2} />}
      <Text
        variant={size === 'small' ? 'numeral' : 'button'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  primary: { boxShadow: shadows.glow },
  secondary: { borderWidth: 1, borderColor: applyOpacity(colors.accent, 0.5) },
  danger: { borderWidth: 1, borderColor: applyOpacity(colors.danger, 0.5) },
  label: { flexShrink: 1 },
}));
