import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** From the start of the first touch to the start of the second. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_SLOP = 44;

type Tap = { pageX: number; pageY: number; timestamp: number; viewKey: string };

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_SLOP
  );
}

export type TapInterceptorProps = { getViewKey: () => string; children: ReactNode };

/**
 * Takes the second touch of a double tap if `getViewKey` has changed since the first. The capture
 * phase follows the React tree, so it includes touches in modals.
 */
export function TapInterceptor({ getViewKey, children }: TapInterceptorProps) {
  const lastTapRef = useRef<Tap>(null);

  function shouldCaptureTouch({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
    const lastTap = lastTapRef.current;
    const tap = { pageX, pageY, timestamp, viewKey: getViewKey() };
    if (lastTap && isDoubleTap(lastTap, tap) && tap.viewKey !== lastTap.viewKey) return true;
    lastTapRef.current = tap;
    return false;
  }

  return (
    <View
      onStartShouldSetResponderCapture={shouldCaptureTouch}
      // Returning true also withholds the touch from Android's native views, such as a text input.
      onResponderGrant={() => true}
      style={styles.root}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
