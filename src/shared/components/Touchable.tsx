import { createContext, use, type Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { playHaptic, type HapticKind } from '../haptics';
import { getKeyProps } from './keyboard/getKeyProps';

/** Lets a draggable ancestor suppress the click with which a browser ends a mouse drag. */
export const IsDraggingContext = createContext<() => boolean>(() => false);

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  ref?: Ref<View>;
  onPress?: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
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
  const isDragging = use(IsDraggingContext);

  function handlePress() {
    if (disabled || isDragging()) return;
    if (haptic) playHaptic(haptic);
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.focusRing,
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
  focusRing: { outlineColor: colors.accent },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
