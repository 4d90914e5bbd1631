import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// With reduced motion enabled, `withTiming` jumps to its end value.
const LIGHTING_TIMING = { duration: 1800, easing: Easing.inOut(Easing.cubic) };

type AnimatedDashProps = { pathProps: PathProps; initialOffset: number; offset: number };

export function AnimatedDash({ pathProps, initialOffset, offset }: AnimatedDashProps) {
  const animatedOffset = useSharedValue(initialOffset);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: animatedOffset.get() }));

  useEffect(() => {
    animatedOffset.set(withTiming(offset, LIGHTING_TIMING));
  }, [animatedOffset, offset]);

  return <AnimatedPath {...pathProps} animatedProps={animatedProps} />;
}
