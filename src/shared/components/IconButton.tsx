import type { LucideIconData } from '@lucide/icons';

import { createStyles } from '@/theme/createStyles';
import type { Tone } from '@/theme/theme';

import { GoldFill } from './GoldFill';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const DEFAULT_TONES = { outlined: 'accent', plain: 'muted', primary: 'onGold' } as const;

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: LucideIconData;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof DEFAULT_TONES;
  tone?: Tone;
};

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  tone,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant === 'outlined' && styles.outlined, style]}
      {...props}
    >
      {variant === 'primary' && <GoldFill />}
      <Icon
        icon={icon}
        tone={tone ?? DEFAULT_TONES[variant]}
        strokeWidth={variant === 'primary' ? 2.25 : undefined}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.cardBorder, backgroundColor: colors.card },
}));
