import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const INITIAL_SCALE = 0.6;
const SPRING = { duration: 240, dampingRatio: 0.55 };

/** A view that springs to its full size when it mounts. */
export function SpringView({ style, ...props }: ViewProps) {
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => scale.set(withSpring(1, SPRING)), [scale]);

  return <Animated.View style={[style, scaleStyle]} {...props} />;
}
