import { useRef, useState, type KeyboardEvent, type MouseEvent, type PointerEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PressSurfaceProps } from './PressSurface';

const LONG_PRESS_DELAY_MS = 450;

type WebPressSurfaceProps = Omit<PressSurfaceProps, 'onKeyDown'> & {
  onKeyDown?: (event: KeyboardEvent) => void;
};

type LongPress = { timer: ReturnType<typeof setTimeout>; isTouch: boolean };

/**
 * A long press ends with a click, which must be ignored. All surfaces share the flag, because the
 * long press may have replaced the surface under the finger with another.
 */
const latestPress = { isLong: false };

function setIsLongPress(isLong: boolean): void {
  latestPress.isLong = isLong;
}

/**
 * Uses React's delegated events. The web's `Pressable` adds listeners and a responder to each
 * element, and renders again on every change of hover and focus.
 */
export function PressSurface({
  role,
  disabled,
  style,
  pressedStyle,
  onPress,
  onLongPress,
  onKeyDown,
  ...props
}: WebPressSurfaceProps) {
  const [isPressed, setIsPressed] = useState(false);
  const longPressRef = useRef<LongPress | null>(null);

  function cancelLongPress() {
    clearTimeout(longPressRef.current?.timer);
  }

  function startPress({ button, pointerType }: PointerEvent) {
    cancelLongPress();
    longPressRef.current = null;
    setIsLongPress(false);
    if (disabled || button !== 0) return;
    setIsPressed(true);
    if (!onLongPress) return;
    const timer = setTimeout(() => {
      setIsLongPress(true);
      onLongPress();
    }, LONG_PRESS_DELAY_MS);
    longPressRef.current = { timer, isTouch: pointerType === 'touch' };
  }

  function endPress() {
    cancelLongPress();
    setIsPressed(false);
  }

  // A click from the keyboard has a `detail` of 0.
  function handleClick(event: MouseEvent) {
    event.stopPropagation();
    endPress();
    if (event.detail === 0 || !latestPress.isLong) onPress();
    setIsLongPress(false);
  }

  function suppressTouchMenu(event: MouseEvent) {
    if (longPressRef.current?.isTouch) event.preventDefault();
  }

  // The browser itself turns Enter into a click on a button.
  function handleKeyDown(event: KeyboardEvent) {
    onKeyDown?.(event);
    if (event.key !== 'Enter' || role === 'button' || event.defaultPrevented) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  const domHandlers: object = {
    onPointerDown: startPress,
    // The click that follows ends the press, in the same render as its result.
    onPointerUp: cancelLongPress,
    onPointerLeave: endPress,
    onPointerCancel: endPress,
    onClick: handleClick,
    onContextMenu: suppressTouchMenu,
    onKeyDown: handleKeyDown,
  };

  return (
    <View
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[!disabled && styles.enabled, style, isPressed && !disabled && pressedStyle]}
      {...domHandlers}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' },
});
