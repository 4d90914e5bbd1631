import type { Ref } from 'react';
import { Pressable, type StyleProp, type View, type ViewProps, type ViewStyle } from 'react-native';

export type PressSurfaceProps = ViewProps & {
  ref?: Ref<View>;
  disabled?: boolean;
  /** Follows `style` during a press. */
  pressedStyle: StyleProp<ViewStyle>;
  onPress: () => void;
  onLongPress?: () => void;
};

export function PressSurface({ style, pressedStyle, ...props }: PressSurfaceProps) {
  return <Pressable style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />;
}
