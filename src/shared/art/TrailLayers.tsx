import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { G, Path, type PathProps } from 'react-native-svg';

import type { ArtPalette } from '@/theme/artPalettes';

import { getLitLength, TRAIL_STROKES, type Trail } from './trail';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// With reduced motion enabled, `withTiming` jumps to its end value.
const LIGHTING_TIMING = { duration: 1800, easing: Easing.inOut(Easing.cubic) };

export type TrailLayersProps = {
  trail: Trail;
  palette: ArtPalette;
  strokeScale: number;
  progress: number;
  animateFrom?: number;
};

/** The dotted trail, and over it one dash that is as long as the lit part. */
export function TrailLayers({
  trail,
  palette,
  strokeScale,
  progress,
  animateFrom,
}: TrailLayersProps) {
  const length = getLitLength(trail, 1);
  const offset = length - getLitLength(trail, progress);

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={trail.path}
        stroke={palette.light}
        strokeOpacity={0.45}
        strokeWidth={0.8 * strokeScale}
        strokeDasharray={[0.6 * strokeScale, 2.8 * strokeScale]}
      />
      {TRAIL_STROKES.map(({ stroke, strokeWidth, opacity }) => {
        const pathProps: PathProps = {
          d: trail.path,
          stroke: palette[stroke],
          strokeOpacity: opacity,
          strokeWidth: strokeWidth * strokeScale,
          strokeDasharray: [length, length],
        };
        return animateFrom === undefined ? (
          <Path key={strokeWidth} {...pathProps} strokeDashoffset={offset} />
        ) : (
          <AnimatedDash
            key={strokeWidth}
            pathProps={pathProps}
            initialOffset={length - getLitLength(trail, animateFrom)}
            offset={offset}
          />
        );
      })}
    </G>
  );
}

type AnimatedDashProps = { pathProps: PathProps; initialOffset: number; offset: number };

function AnimatedDash({ pathProps, initialOffset, offset }: AnimatedDashProps) {
  const animatedOffset = useSharedValue(initialOffset);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: animatedOffset.get() }));

  useEffect(() => {
    animatedOffset.set(withTiming(offset, LIGHTING_TIMING));
  }, [animatedOffset, offset]);

  return <AnimatedPath {...pathProps} animatedProps={animatedProps} />;
}
