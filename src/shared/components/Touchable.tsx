import { createStyles } from '@/theme/createStyles';

import { playHaptic, type HapticKind } from '../haptics';
import { getKeyProps } from './keyboard/getKeyProps';
import { PressSurface, type PressSurfaceProps } from './PressSurface';

export type TouchableProps = Omit<PressSurfaceProps, 'pressedStyle' | 'onPress'> & {
  onPress?: () => void;
  haptic?: HapticKind;
};

/** The base of every control: pressed and disabled states, focus ring, keys and haptics. */
export function Touchable({
  role = 'button',
  onPress,
  haptic,
  disabled,
  style,
  ...props
}: TouchableProps) {
  const styles = useStyles();

  function handlePress() {
    if (disabled) return;
    if (haptic) playHaptic(haptic);
    onPress?.();
  }

  return (
    <PressSurface
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.focusRing, style, disabled && styles.disabled]}
      pressedStyle={styles.pressed}
      {...getKeyProps(role, handlePress)}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, opacity }) => ({
  focusRing: { outlineColor: colors.accent },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
