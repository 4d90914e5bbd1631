import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IsDraggingContext } from '@/shared/components/Touchable';
import { playHaptic } from '@/shared/haptics';

import { PAGE_SLIDE_DURATION_MS, PAGE_TURN_DISTANCE } from './gridMetrics';

const ACTIVATION_DISTANCE = 16;
const FADE_DISTANCE = 280;

/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;

export type SwipePagerProps = { onTurn: (step: -1 | 1) => void; children: ReactNode };

/** One page follows the finger and slides back in with new content, so no neighbor is rendered. */
export function SwipePager({ onTurn, children }: SwipePagerProps) {
  const isDragging = useSharedValue(false);
  const offset = useSharedValue(0);
  const pageStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - Math.abs(offset.get()) / FADE_DISTANCE, 0),
    transform: [{ translateX: offset.get() }],
  }));

  function finishDrag(distance: number) {
    // A browser sends a click after a mouse drag, and that must not press a day.
    setTimeout(() => isDragging.set(false));
    if (Math.abs(distance) >= PAGE_TURN_DISTANCE) {
      const step = distance < 0 ? 1 : -1;
      playHaptic('selection');
      onTurn(step);
      offset.set(step * PAGE_TURN_DISTANCE);
    }
    offset.set(withTiming(0, { duration: PAGE_SLIDE_DURATION_MS }));
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => isDragging.set(true))
    .onUpdate((event) => offset.set(event.translationX))
    .onEnd(({ translationX, velocityX }, isReleased) =>
      scheduleOnRN(finishDrag, isReleased ? translationX + velocityX * PROJECTION_SECONDS : 0),
    );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={pageStyle}>
        <IsDraggingContext value={() => isDragging.get()}>{children}</IsDraggingContext>
      </Animated.View>
    </GestureDetector>
  );
}
