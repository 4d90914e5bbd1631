import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useStars } from '@/hooks/goals/useStars';
import type { Point } from '@/shared/art/shapes';
import { Constellations, getGlowRadius, type Star } from '@/shared/art/sky/Constellations';
import { NightSky } from '@/shared/art/sky/NightSky';
import { Summit, SUMMIT_STAR_SHARE } from '@/shared/art/sky/Summit';
import { useContentWidth } from '@/shared/useContentWidth';
import { spacing } from '@/theme/tokens';
import type { CompletedGoal } from '@domain/goals/completedGoals';

const SUMMIT_HEIGHT_SHARE = 0.5;

/** The star appears as the trail's light reaches the peak. */
const RISE_DELAY_MS = 1400;
const RISE_TIMING = { duration: 1400, easing: Easing.inOut(Easing.quad) };

/** The progress at which the star is hidden, lit on the peak, in its place, and connected. */
const KEYFRAMES = [0, 0.2, 0.85, 1];

type CelebrationSceneProps = {
  /** Achieved goals. The first is the one to celebrate. */
  goals: readonly CompletedGoal[];
  height: number;
  /** False shows the last frame. */
  isPlaying: boolean;
  onEnd: () => void;
};

/** Lights the trail to the summit, and then lifts the goal's star to its place among the others. */
export function CelebrationScene({ goals, height, isPlaying, onEnd }: CelebrationSceneProps) {
  const insets = useSafeAreaInsets();
  const width = useContentWidth() + 2 * spacing.md;
  const summitHeight = Math.round(height * SUMMIT_HEIGHT_SHARE);
  const peak: Point = [width / 2, height - summitHeight * SUMMIT_STAR_SHARE];
  const stars = useStars(goals, {
    left: spacing.xl,
    top: insets.top + 2 * spacing.lg,
    right: width - spacing.xl,
    bottom: peak[1] - 2 * spacing.lg,
  });
  const [star] = stars;

  return (
    <NightSky style={{ height }}>
      {star && (
        <Summit
          seed={star.goal.id}
          color={star.color}
          height={summitHeight}
          isAnimated={isPlaying}
        />
      )}
      {star && isPlaying ? (
        <RisingStar star={star} stars={stars} origin={peak} onEnd={onEnd} />
      ) : (
        <Constellations stars={stars} />
      )}
    </NightSky>
  );
}

type RisingStarProps = { star: Star; stars: readonly Star[]; origin: Point; onEnd: () => void };

function RisingStar({ star, stars, origin: [fromX, fromY], onEnd }: RisingStarProps) {
  const progress = useSharedValue(0);
  const [toX, toY] = star.center;
  const glowRadius = getGlowRadius(star);

  useEffect(() => {
    const rise = withTiming(1, RISE_TIMING, (isFinished) => {
      if (isFinished) scheduleOnRN(onEnd);
    });
    progress.set(withDelay(RISE_DELAY_MS, rise));
  }, [onEnd, progress]);

  const beforeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), KEYFRAMES, [1, 1, 1, 0]),
  }));
  const afterStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), KEYFRAMES, [0, 0, 0, 1]),
  }));
  const starStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get(), KEYFRAMES, [fromX, fromX, toX, toX]) - glowRadius },
      { translateY: interpolate(progress.get(), KEYFRAMES, [fromY, fromY, toY, toY]) - glowRadius },
      { scale: interpolate(progress.get(), KEYFRAMES, [0, 1.6, 1, 1]) },
    ],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, beforeStyle]}>
        <Constellations stars={stars.filter((other) => other !== star)} />
        <Animated.View style={[{ width: 2 * glowRadius, height: 2 * glowRadius }, starStyle]}>
          <Constellations stars={[{ ...star, center: [glowRadius, glowRadius] }]} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, afterStyle]}>
        <Constellations stars={stars} />
      </Animated.View>
    </>
  );
}
