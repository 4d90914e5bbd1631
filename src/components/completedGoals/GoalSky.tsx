import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Path, Svg } from 'react-native-svg';

import { useStars } from '@/hooks/goals/useStars';
import { traceStar, type Point } from '@/shared/art/shapes';
import { Constellations, type Star } from '@/shared/art/sky/Constellations';
import { HORIZON_HEIGHT, NightSky } from '@/shared/art/sky/NightSky';
import { Text } from '@/shared/components/Text';
import { playHaptic } from '@/shared/haptics';
import { useContentWidth } from '@/shared/useContentWidth';
import { darkColors } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import type { CompletedGoal } from '@domain/goals/completedGoals';
import { getDistance } from '@domain/goals/starPositions';
import type { Id } from '@domain/records/ids';
import { formatCount } from '@domain/text/text';

import { StarLabel } from './StarLabel';

const MIN_HEIGHT = 190;
const MAX_HEIGHT = 320;
const WINDOW_HEIGHT_SHARE = 0.37;
const PLACEHOLDER_RADIUS = 34;

/** "7 stars in your sky" */
export function describeStarCount(count: number): string {
  return `${formatCount(count, 'star')} in your sky`;
}

function findTappedStar(stars: readonly Star[], point: Point): Star | undefined {
  return stars
    .filter(({ center }) => getDistance(center, point) <= sizes.touchTarget)
    .sort((left, right) => getDistance(left.center, point) - getDistance(right.center, point))[0];
}

function openStory({ goal }: Star) {
  router.push(`/goals/${goal.id}`);
}

type GoalSkyProps = {
  /** Achieved goals, newest first. */
  goals: readonly CompletedGoal[];
  emptyMessage?: string;
};

/**
 * Extends over the side padding of a screen with a night header. A tap opens the story of the
 * nearest star, which keeps the label afterwards.
 */
export function GoalSky({ goals, emptyMessage = 'Your first star will rise here' }: GoalSkyProps) {
  const styles = useStyles();
  const width = useContentWidth() + 2 * spacing.md;
  const preferredHeight = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  const height = Math.min(Math.max(preferredHeight, MIN_HEIGHT), MAX_HEIGHT);
  const stars = useStars(goals, {
    left: spacing.lg,
    top: spacing.xl + spacing.sm,
    right: width - spacing.lg,
    bottom: height - HORIZON_HEIGHT - spacing.md,
  });
  const [namedGoalId, setNamedGoalId] = useState<Id | null>(null);
  const namedStar = stars.find(({ goal }) => goal.id === namedGoalId) ?? stars[0];

  // One gesture serves all stars, because their touch targets overlap in a full sky.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.ms)
    .onStart(({ x, y }) => {
      const star = findTappedStar(stars, [x, y]);
      if (!star) return;
      playHaptic('selection');
      setNamedGoalId(star.goal.id);
      openStory(star);
    });

  return (
    <NightSky style={[styles.sky, { height }]}>
      <DarkThemeScope>
        {namedStar ? (
          <>
            <GestureDetector gesture={tap} touchAction="pan-y">
              <View
                accessible
                role="img"
                aria-label={describeStarCount(stars.length)}
                style={StyleSheet.absoluteFill}
              >
                <Constellations stars={stars} />
              </View>
            </GestureDetector>
            <StarLabel
              star={namedStar}
              stars={stars}
              skySize={{ width, height }}
              onPress={() => openStory(namedStar)}
            />
          </>
        ) : (
          <StarPlaceholder message={emptyMessage} />
        )}
      </DarkThemeScope>
    </NightSky>
  );
}

function StarPlaceholder({ message }: { message: string }) {
  const styles = useStyles();
  const radius = PLACEHOLDER_RADIUS;
  return (
    <View style={styles.placeholder}>
      <View aria-hidden>
        <Svg
          width={2 * radius}
          height={2 * radius}
          stroke={darkColors.accent}
          fill={darkColors.accent}
        >
          <Circle
            cx={radius}
            cy={radius}
            r={radius - 1}
            fillOpacity={0.05}
            strokeOpacity={0.6}
            strokeDasharray={[0.5, 5.5]}
            strokeLinecap="round"
          />
          <Path
            d={traceStar([radius, radius], radius * 0.6)}
            fillOpacity={0.2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="quote" align="center" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radius, scheme }) => ({
  // In the dark theme the nearest ridge blends into the page.
  sky: {
    marginHorizontal: -spacing.md,
    marginBottom: scheme === 'dark' ? 0 : spacing.ms,
    borderBottomLeftRadius: scheme === 'dark' ? 0 : radius.sheet,
    borderBottomRightRadius: scheme === 'dark' ? 0 : radius.sheet,
  },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingBottom: HORIZON_HEIGHT,
  },
}));
