import ChevronRight from '@lucide/icons/icons/chevron-right';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Path, Svg } from 'react-native-svg';

import { useStars } from '@/hooks/goals/useStars';
import { traceStar, type Point } from '@/shared/art/shapes';
import { Constellations, type Star } from '@/shared/art/sky/Constellations';
import { HORIZON_HEIGHT, NightSky } from '@/shared/art/sky/NightSky';
import { getDistance } from '@/shared/art/sky/starLayout';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { playHaptic } from '@/shared/haptics';
import { useContentWidth } from '@/shared/useContentWidth';
import { applyOpacity, darkColors, darkVisionColors } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import type { CompletedGoal } from '@domain/goals/completedGoals';
import type { Id } from '@domain/records/ids';
import { formatCount } from '@domain/text/text';

const MIN_HEIGHT = 190;
const MAX_HEIGHT = 320;
const WINDOW_HEIGHT_SHARE = 0.37;
const MIN_LABEL_WIDTH = 130;
const MAX_LABEL_WIDTH = 190;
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
 * Extends over the side padding of a screen with a night header. A tap names the nearest star, and
 * a tap on the named star opens its story.
 */
export function GoalSky({ goals, emptyMessage = 'Your first star will rise here' }: GoalSkyProps) {
  const styles = useStyles();
  const width = useContentWidth() + 2 * spacing.md;
  const preferredHeight = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  const height = Math.min(Math.max(preferredHeight, MIN_HEIGHT), MAX_HEIGHT);
  const stars = useStars(goals, {
    left: spacing.xl,
    top: spacing.xl + spacing.sm,
    right: width - spacing.xl,
    bottom: height - HORIZON_HEIGHT - spacing.md,
  });
  const [namedGoalId, setNamedGoalId] = useState<Id | null>(null);
  const namedStar = stars.find(({ goal }) => goal.id === namedGoalId) ?? stars[0];

  // One gesture serves all stars, because their touch targets overlap in a full sky.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.ms)
    .withTestId('sky-tap')
    .onStart(({ x, y }) => {
      const star = findTappedStar(stars, [x, y]);
      if (!star) return;
      playHaptic('selection');
      if (star === namedStar) openStory(star);
      else setNamedGoalId(star.goal.id);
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
            <StarLabel star={namedStar} stars={stars} skyWidth={width} />
          </>
        ) : (
          <StarPlaceholder message={emptyMessage} />
        )}
      </DarkThemeScope>
    </NightSky>
  );
}

type StarLabelProps = { star: Star; stars: readonly Star[]; skyWidth: number };

/** Of the sides of `star` with enough room, takes the one on which the label covers fewer stars. */
function placeLabel({ star, stars, skyWidth }: StarLabelProps) {
  const [x, y] = star.center;
  const gap = star.radius + spacing.xs;

  function measureSide(direction: 1 | -1) {
    const room = (direction > 0 ? skyWidth - x : x) - gap - spacing.sm;
    const maxWidth = Math.min(room, MAX_LABEL_WIDTH);
    const coveredStars = stars.filter(({ center }) => {
      const offset = (center[0] - x) * direction;
      return offset > 0 && offset < gap + maxWidth && Math.abs(center[1] - y) < spacing.xl;
    });
    return { maxWidth, cost: room < MIN_LABEL_WIDTH ? Infinity : coveredStars.length };
  }

  const leftSide = measureSide(-1);
  const rightSide = measureSide(1);
  const top = y - sizes.touchTarget / 2;
  return leftSide.cost < rightSide.cost
    ? { top, right: skyWidth - x + gap, maxWidth: leftSide.maxWidth }
    : { top, left: x + gap, maxWidth: rightSide.maxWidth };
}

function StarLabel(props: StarLabelProps) {
  const styles = useStyles();
  const { star } = props;
  return (
    <Touchable
      aria-label={`Star: ${star.goal.title}`}
      onPress={() => openStory(star)}
      style={[styles.label, placeLabel(props)]}
    >
      <View style={styles.labelPlate}>
        <Text
          variant="quote"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.labelText}
        >
          {star.goal.title}
        </Text>
        <Icon icon={ChevronRight} size={sizes.iconSmall} color={darkVisionColors[star.color]} />
      </View>
    </Touchable>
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
  label: { position: 'absolute', minHeight: sizes.touchTarget, justifyContent: 'center' },
  labelPlate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: applyOpacity(darkColors.page, 0.5),
  },
  labelText: { flexShrink: 1, fontSize: 14, lineHeight: 18 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingBottom: HORIZON_HEIGHT,
  },
}));
