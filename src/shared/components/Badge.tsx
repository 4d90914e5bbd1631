import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import type { Tone } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';

import { Text } from './Text';

// The light tint is weaker so that every tone keeps a contrast ratio of 4.5.
const TINT_OPACITY = { dark: 0.12, light: 0.07 };

type BadgeProps = { label: string; tone?: Tone; color?: string };

export function Badge({ label, tone = 'accent', color }: BadgeProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const textColor = color ?? colors[tone];
  const backgroundColor = applyOpacity(textColor, TINT_OPACITY[scheme]);
  return (
    <Text
      variant="label"
      color={textColor}
      align="center"
      numberOfLines={1}
      style={[styles.badge, { backgroundColor }]}
    >
      {label}
    </Text>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  badge: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.field,
  },
}));
