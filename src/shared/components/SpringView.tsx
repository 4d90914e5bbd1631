import { useEffect, useState } from 'react';
import { Animated, Platform, type ViewProps } from 'react-native';

import { useReducedMotion } from '../useReducedMotion';

const INITIAL_SCALE = 0.6;

/** A view that springs to its full size when it mounts. */
export function SpringView({ style, ...props }: ViewProps) {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : INITIAL_SCALE));

  useEffect(() => {
    const animation = Animated.spring(scale, {
      toValue: 1,
      speed: 28,
      bounciness: 12,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return <Animated.View style={[style, { transform: [{ scale }] }]} {...props} />;
}
