import ChevronRight from '@lucide/icons/icons/chevron-right';
import { StyleSheet, View, type FlexAlignType } from 'react-native';

import type { Star } from '@/shared/art/sky/Constellations';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { applyOpacity, darkColors, darkVisionColors } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/tokens';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { sumBy } from '@domain/collections';

const FRAME_WIDTH = 216;
const FRAME_HEIGHT = sizes.touchTarget;

/** The area that the longest label takes, and the edge that a shorter one keeps to. */
type Frame = { left: number; top: number; alignItems: FlexAlignType };

/** Of the frames around `star` that fit `skyWidth`, the first that overlaps other stars least. */
function placeLabel(star: Star, stars: readonly Star[], skyWidth: number): Frame {
  const [x, y] = star.center;
  const otherStars = stars.filter(({ goal }) => goal.id !== star.goal.id);
  const gap = star.radius + spacing.xs;
  const frames: Frame[] = [
    { left: x + gap, top: y - FRAME_HEIGHT / 2, alignItems: 'flex-start' },
    { left: x - gap - FRAME_WIDTH, top: y - FRAME_HEIGHT / 2, alignItems: 'flex-end' },
    ...[y + star.radius, y - star.radius - FRAME_HEIGHT].flatMap((top): Frame[] => [
      { left: x - FRAME_WIDTH / 2, top, alignItems: 'center' },
      { left: x - spacing.lg, top, alignItems: 'flex-start' },
      { left: x + spacing.lg - FRAME_WIDTH, top, alignItems: 'flex-end' },
    ]),
  ];

  function getCost({ left, top }: Frame): number {
    if (left < 0 || top < 0 || left + FRAME_WIDTH > skyWidth) return Infinity;
    return sumBy(otherStars, ({ center: [starX, starY], radius: starRadius }) => {
      const depthX = FRAME_WIDTH / 2 - Math.abs(left + FRAME_WIDTH / 2 - starX);
      const depthY = FRAME_HEIGHT / 2 - Math.abs(top + FRAME_HEIGHT / 2 - starY);
      return Math.max(0, Math.min(depthX, depthY) + starRadius);
    });
  }

  return frames.reduce((best, frame) => (getCost(frame) < getCost(best) ? frame : best));
}

type StarLabelProps = { star: Star; stars: readonly Star[]; skyWidth: number; onPress: () => void };

export function StarLabel({ star, stars, skyWidth, onPress }: StarLabelProps) {
  const color = darkVisionColors[star.color];
  return (
    <View style={[styles.frame, placeLabel(star, stars, skyWidth)]}>
      <Touchable aria-label={`Star: ${star.goal.title}`} onPress={onPress} style={styles.control}>
        <View style={[styles.plate, { borderColor: applyOpacity(color, 0.35) }]}>
          <Text
            variant="quote"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.text}
          >
            {star.goal.title}
          </Text>
          <Icon icon={ChevronRight} size={sizes.iconSmall} color={color} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', width: FRAME_WIDTH, pointerEvents: 'box-none' },
  control: { maxWidth: FRAME_WIDTH, height: FRAME_HEIGHT, justifyContent: 'center' },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    backgroundColor: applyOpacity(darkColors.page, 0.66),
  },
  text: { flexShrink: 1, paddingHorizontal: spacing.xxs, fontSize: 14, lineHeight: 18 },
});
