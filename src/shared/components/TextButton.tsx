import type { LucideIconData } from '@lucide/icons';

import { createStyles } from '@/theme/createStyles';
import type { Tone } from '@/theme/theme';
import { sizes } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type TextButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: LucideIconData;
  tone?: Tone;
  size?: 'regular' | 'small';
};

export function TextButton({
  label,
  icon,
  tone = 'accent',
  size = 'regular',
  style,
  ...props
}: TextButtonProps) {
  const styles = useStyles();
  const isSmall = size === 'small';
  return (
    <Touchable style={[styles.button, isSmall && styles.small, style]} {...props}>
      {icon && <Icon icon={icon} tone={tone} size={isSmall ? sizes.iconSmall : sizes.icon} />}
      <Text variant={isSmall ? 'detail' : 'subtitle'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.small,
  },
  small: { gap: spacing.xs },
  label: { flexShrink: 1 },
}));
