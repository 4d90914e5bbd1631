import type { Ref } from 'react';
import { Pressable, type View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { playHaptic, type HapticKind } from '../haptics';
import { suppressReleaseClick } from '../suppressReleaseClick';
import { getKeyProps } from './keyboard/getKeyProps';

export type TouchableProps = ViewProps & {
  ref?: Ref<View>;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  haptic?: HapticKind;
};

/** The base of every control: pressed and disabled states, focus ring, keys and haptics. */
export function Touchable({
  role = 'button',
  onPress,
  onLongPress,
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

  function handleLongPress() {
    suppressReleaseClick();
    onLongPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...getKeyProps(role, handlePress)}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, opacity }) => ({
  control: { outlineColor: colors.accent, userSelect: 'none' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
