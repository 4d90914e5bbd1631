import { useEffect, useRef, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { suppressReleaseClick } from '../suppressReleaseClick';

const ACTIVATION_DISTANCE = 12;

type SwipeSurfaceProps = {
  /** Covers whatever lies beneath the surface. */
  backgroundColor?: string;
  minOffset: number;
  maxOffset: number;
  /** The offset to slide to, or null while the pointer controls it. */
  restOffset: number | null;
  slideDurationMs: number;
  onDragStart: () => void;
  /** Receives the offset at which the drag started if it is cancelled. */
  onDragEnd: (offset: number) => void;
  children: ReactNode;
};

export function SwipeSurface({
  backgroundColor,
  minOffset,
  maxOffset,
  restOffset,
  slideDurationMs,
  onDragStart,
  onDragEnd,
  children,
}: SwipeSurfaceProps) {
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const isMountedRef = useRef(false);

  useEffect(() => {
    // Otherwise every row of a list would start an animation from 0 to 0 when it mounts.
    const isAtRest = !isMountedRef.current && restOffset === 0;
    isMountedRef.current = true;
    if (restOffset === null || isAtRest) return;
    offset.set(withTiming(restOffset, { duration: slideDurationMs }));
  }, [offset, restOffset, slideDurationMs]);

  function handleDragStart() {
    suppressReleaseClick();
    onDragStart();
  }

  const pan = Gesture.Pan()
    .enabled(minOffset < maxOffset)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      startOffset.set(offset.get());
      scheduleOnRN(handleDragStart);
    })
    .onUpdate((event) =>
      offset.set(clamp(startOffset.get() + event.translationX, minOffset, maxOffset)),
    )
    .onEnd((_event, isReleased) =>
      scheduleOnRN(onDragEnd, isReleased ? offset.get() : startOffset.get()),
    );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[{ backgroundColor }, slideStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
